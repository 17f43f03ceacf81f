from unittest.mock import patch

from django.db import OperationalError, connections

from testing.assertions import assert_error


def test_needs_no_token_and_holds_no_account_data(client, zone):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_reports_unreachable_database(client):
    with patch.object(connections["default"], "cursor", side_effect=OperationalError):
        response = client.get("/health")

    assert_error(response, 503, "service_unavailable")
