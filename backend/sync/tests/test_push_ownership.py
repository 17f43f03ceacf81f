import pytest
from django.db import transaction

from farms.models import Zone
from testing.assertions import assert_error, list_error_codes
from testing.concurrency import has_blocked_query, start_thread, wait_until
from testing.records import build_base_changes, build_change, build_event, build_update, create_id

NOT_OWNED = [("id", "not_owned")]


def test_requires_access_token(client):
    assert_error(client.post("/sync/push", {"changes": []}), 401, "not_authenticated")


def test_takes_farm_id_and_created_by_from_token(device, other_account):
    change = build_change("zone", farmId=other_account.farm_id, createdBy=create_id())

    [result] = device.push(change)

    assert result["record"]["farmId"] == device.farm_id
    assert result["record"]["createdBy"] == str(device.user.id)


def test_takes_owner_id_from_token(device, other_account):
    change = build_change("farm", id=device.farm_id, ownerId=str(other_account.user.id))

    [result] = device.push(change)

    assert result["record"]["ownerId"] == str(device.user.id)


def test_update_keeps_created_by(device, zone):
    creator_id = create_id()
    Zone.objects.update(created_by=creator_id)

    [result] = device.push(build_update(zone))

    assert result["record"]["createdBy"] == creator_id


def test_rejects_second_farm(device):
    [result] = device.push(build_change("farm"))

    assert list_error_codes(result) == NOT_OWNED


@pytest.fixture
def foreign_update_results(device, other_account):
    changes = build_base_changes(device.farm_id)
    device.push(*changes)
    return other_account.push(*map(build_update, changes))


def test_other_account_cannot_write_rows(foreign_update_results):
    assert list(map(list_error_codes, foreign_update_results)) == [NOT_OWNED] * 7


def test_other_account_receives_no_record(foreign_update_results):
    assert [result.get("record") for result in foreign_update_results] == [None] * 7


def test_other_account_cannot_use_parents(other_account, zone, pump):
    [result] = other_account.push(build_event(zone, pump))

    assert list_error_codes(result) == [("zoneId", "parent_missing"), ("pumpId", "parent_missing")]


def test_other_account_cannot_replay_change(other_account, zone):
    [result] = other_account.push(zone)

    assert list_error_codes(result) == NOT_OWNED


def test_other_account_cannot_overwrite_row_in_race(committed_db, device, other_account):
    change = build_change("zone", name="Original")

    with transaction.atomic():
        device.push(change)
        racing_push = start_thread(other_account.push, build_update(change, name="Overwritten"))
        wait_until(has_blocked_query)

    assert list_error_codes(racing_push.result()[0]) == NOT_OWNED
    assert Zone.objects.get().name == "Original"
