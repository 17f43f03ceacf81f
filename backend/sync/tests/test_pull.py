import gzip
import json
from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from sync.tables import TABLE_NAMES, ZONE
from testing.assertions import assert_error
from testing.concurrency import start_thread
from testing.records import (
    EARLIER,
    build_base_changes,
    build_change,
    build_delete,
    build_event,
    build_update,
)

pytestmark = pytest.mark.usefixtures("committed_db")


def list_ids(page):
    return [record["id"] for records in page["changes"].values() for record in records]


def test_new_account_has_no_farm_and_no_rows(device):
    page = device.pull()

    assert page["changes"] == {name: [] for name in TABLE_NAMES}
    assert (page["pulledAt"], page["hasMore"]) == (None, False)


def test_returns_each_record_as_pushed_with_ownership(device):
    farm, *rows = build_base_changes(device.farm_id)
    device.push(farm, *rows)

    ownership = {"farmId": device.farm_id, "createdBy": str(device.user.id)}
    assert device.pull()["changes"] == {
        "farm": [{**farm["record"], "ownerId": str(device.user.id)}],
        **{row["table"]: [row["record"] | ownership] for row in rows},
    }


def test_includes_deleted_rows(device, zone):
    device.push(build_delete(zone))

    assert device.pull()["changes"]["zone"][0]["deleted"] is True


def test_since_filters_on_server_time_not_updated_at(device, zone, pump):
    cursor = device.pull()["pulledAt"]
    late_event = build_event(zone, pump, updatedAt=EARLIER)
    device.push(late_event)

    assert list_ids(device.pull(cursor)) == [late_event["id"]]


def test_empty_page_returns_since_as_cursor(device, zone):
    cursor = device.pull()["pulledAt"]

    page = device.pull(cursor)

    assert (list_ids(page), page["pulledAt"]) == ([], cursor)


def test_pages_merge_tables_in_write_order(device, monkeypatch):
    monkeypatch.setattr("sync.pull.PAGE_SIZE", 2)
    changes = [build_change(table) for table in ["zone", "pump", "waterSource", "zone"]]
    for change in changes:
        device.push(change)

    first_page = device.pull()
    second_page = device.pull(first_page["pulledAt"])

    ids = [change["id"] for change in changes]
    assert (list_ids(first_page), first_page["hasMore"]) == (ids[:2], True)
    assert (list_ids(second_page), second_page["hasMore"]) == (ids[2:], False)


def test_reads_page_from_one_snapshot(device, second_device, zone, monkeypatch):
    fetch_records = ZONE.fetch_records

    def fetch_after_concurrent_push(rows):
        start_thread(second_device.push, build_update(zone, name="Renamed")).result()
        return fetch_records(rows)

    monkeypatch.setattr(ZONE, "fetch_records", fetch_after_concurrent_push)

    assert [record["name"] for record in device.pull()["changes"]["zone"]] == ["North Block"]


def test_compresses_response(device, zone):
    response = device.client.get("/sync/pull", headers={"Accept-Encoding": "gzip"})

    assert list_ids(json.loads(gzip.decompress(response.content))) == [zone["id"]]


def test_returns_server_time(device):
    server_time = datetime.fromisoformat(device.pull()["serverTime"])

    assert abs(timezone.now() - server_time) < timedelta(minutes=1)


@pytest.mark.parametrize(
    "since", ["null", "\x00", "2026-02-30T00:00:00Z", "0001-01-01T00:00:00+14:00"]
)
def test_rejects_malformed_since(device, since):
    assert_error(device.client.get("/sync/pull", {"since": since}), 400, "invalid", "since")


def test_accepts_since_with_offset_beyond_range_of_postgresql(device):
    assert device.pull("2026-01-15T00:00:00-21:00")["pulledAt"] == "2026-01-15T21:00:00.000Z"


def test_requires_access_token(client):
    assert_error(client.get("/sync/pull"), 401, "not_authenticated")


def test_other_account_receives_nothing(device, other_account):
    device.push(*build_base_changes(device.farm_id))

    assert list_ids(other_account.pull()) == []
