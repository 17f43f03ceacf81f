import pytest

from sync.tables import TABLES_BY_NAME
from testing.records import LATEST, build_change, build_delete, build_event, build_update


@pytest.fixture(params=["zone", "pump"])
def table(request):
    return request.param


@pytest.fixture
def name_holder(device, table):
    change = build_change(table, name="Block 7")
    device.push(change)
    return change


@pytest.fixture
def parent(table, zone, pump):
    return zone if table == "zone" else pump


def get_row(change):
    return TABLES_BY_NAME[change["table"]].model.objects.get(id=change["id"])


def assert_archived(change):
    row = get_row(change)
    assert (row.status, row.deleted) == ("archived", False)


def test_duplicate_name_gets_suffix(device, table, name_holder):
    [result] = device.push(build_change(table, name=" BLOCK  7"))

    assert (result["outcome"], result["record"]["name"]) == ("corrected", "BLOCK 7 (2)")


def test_correction_keeps_updated_at(device, table, name_holder):
    [result] = device.push(build_change(table, name="Block 7", updatedAt=LATEST))

    assert result["record"]["updatedAt"] == LATEST


def test_replay_repeats_corrected_outcome(device, table, name_holder):
    duplicate = build_change(table, name="Block 7")

    assert device.push(duplicate) == device.push(duplicate)


def test_holder_keeps_name_when_edited_later_in_batch(device, table, name_holder):
    duplicate = build_change(table, name="Block 7")

    device.push(duplicate, build_update(name_holder, notes="Edited"))

    assert [get_row(name_holder).name, get_row(duplicate).name] == ["Block 7", "Block 7 (2)"]


def test_suffix_avoids_name_that_batch_requests(device, table):
    changes = [build_change(table, name=name) for name in ["Étang", "étang", "Étang (2)"]]

    device.push(*changes)

    assert [get_row(change).name for change in changes] == ["Étang", "étang (3)", "Étang (2)"]


def test_renamed_row_keeps_suffix_when_old_name_is_pushed_again(device, table, name_holder):
    duplicate = build_change(table, name="Block 7")
    device.push(duplicate)

    device.push(build_update(duplicate))

    assert get_row(duplicate).name == "Block 7 (2)"


def test_rows_swap_names_in_one_batch(device, table, name_holder):
    other = build_change(table, name="Block 8")
    device.push(other)

    device.push(build_update(name_holder, name="Block 8"), build_update(other, name="Block 7"))

    assert [get_row(name_holder).name, get_row(other).name] == ["Block 8", "Block 7"]


def test_intermediate_duplicate_is_not_corrected(device, table, name_holder):
    duplicate = build_change(table, name="Block 7")

    results = device.push(duplicate, build_update(duplicate, name="Block 8"))

    assert [result["outcome"] for result in results] == ["applied", "applied"]


@pytest.mark.parametrize("overrides", [{"status": "archived"}, {"deleted": True}])
def test_inactive_row_releases_name(device, table, name_holder, overrides):
    successor = build_change(table, name="Block 7")

    device.push(successor, build_update(name_holder, **overrides))

    assert get_row(successor).name == "Block 7"


def test_restored_row_gets_suffix(device, table, name_holder):
    archived = build_change(table, name="Block 7", status="archived")
    device.push(archived)

    device.push(build_update(archived, status="active"))

    assert get_row(archived).name == "Block 7 (2)"


def test_delete_of_parent_with_event_archives_it(device, zone, pump, parent):
    device.push(build_event(zone, pump))

    [result] = device.push(build_delete(parent))

    assert result["outcome"] == "corrected"
    assert_archived(parent)


def test_event_for_deleted_parent_archives_it(device, zone, pump, parent):
    device.push(build_delete(parent))

    device.push(build_event(zone, pump))

    assert_archived(parent)


def test_parent_archived_by_event_is_pulled_again(device, zone, pump, parent):
    device.push(build_delete(parent))
    cursor = get_row(parent).server_updated_at

    device.push(build_event(zone, pump))

    assert get_row(parent).server_updated_at > cursor


def test_parent_deleted_with_its_event_stays_deleted(device, zone, pump, parent):
    event = build_event(zone, pump)
    device.push(event)

    device.push(build_delete(parent), build_delete(event))

    assert get_row(parent).deleted
