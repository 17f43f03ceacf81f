"""Schemathesis sends valid and invalid requests to each operation of openapi.yaml."""

import pytest
import schemathesis
from django.conf import settings
from django.core.cache import cache
from django.core.wsgi import get_wsgi_application
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from testing.records import build_base_changes

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

config = schemathesis.Config.from_dict({"seed": 1, "phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=config)
schema.app = get_wsgi_application()


@pytest.fixture
def base_changes(committed_db, device):
    changes = build_base_changes(device.farm_id)
    device.push(*changes)
    return changes


def call_and_validate(case, device):
    headers = {
        "Authorization": f"Bearer {device.session.access_token}",
        # Schemathesis's WSGI transport does not decompress.
        "Accept-Encoding": "identity",
    }
    return case.call_and_validate(headers=headers, checks=CHECKS)


@schema.parametrize()
@hypothesis_settings(max_examples=20)
def test_response_to_generated_request_conforms(case, device, base_changes):
    # Resets the throttles, so that each request reaches its view.
    cache.clear()

    call_and_validate(case, device)


def test_push_results_with_records_conform(device, base_changes):
    case = schema["/sync/push"]["POST"].Case(body={"changes": base_changes})

    assert call_and_validate(case, device).status_code == 200


def test_stored_revisions_conform(device, base_changes):
    case = schema["/sync/revisions"]["GET"].Case(query={"table": "farm", "id": device.farm_id})

    assert call_and_validate(case, device).json()["revisions"]
