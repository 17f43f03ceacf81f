import pytest

from farms.models import Farm, IrrigationEvent, Zone
from sync.models import Revision
from testing.records import (
    EARLIER,
    LATEST,
    build_base_changes,
    build_change,
    build_event,
    build_update,
    create_id,
)


def test_applies_change_of_every_table(device):
    results = device.push(*build_base_changes(device.farm_id))

    assert [(result["status"], result["outcome"]) for result in results] == [(200, "applied")] * 7


def test_applies_children_that_precede_their_parents(device):
    results = device.push(*reversed(build_base_changes(device.farm_id)))

    assert {result["status"] for result in results} == {200}


def test_returns_results_in_request_order(device):
    changes = build_base_changes(device.farm_id)[::-1]

    results = device.push(*changes)

    assert [result["changeId"] for result in results] == [change["changeId"] for change in changes]


def test_fills_defaults_of_optional_fields(device):
    change = build_change("pump")
    for key in ["flowUnit", "meterFactorM3", "waterSourceId"]:
        del change["record"][key]

    [result] = device.push(change)

    defaults = {"flowUnit": "cubicMetersPerHour", "meterFactorM3": 1, "waterSourceId": None}
    assert defaults.items() <= result["record"].items()


def test_omits_record_that_is_stored_as_pushed(device):
    change = build_change("zone", farmId=device.farm_id, createdBy=str(device.user.id))

    [result] = device.push(change)

    assert result == {"changeId": change["changeId"], "status": 200, "outcome": "applied"}


def test_returns_instants_in_utc_with_milliseconds(device):
    [result] = device.push(build_change("zone", updatedAt="2026-01-15T18:00:00.123456+10:00"))

    assert result["record"]["updatedAt"] == "2026-01-15T08:00:00.123Z"


def test_later_update_wins(device, zone):
    device.push(build_update(zone, notes="Later"))

    assert Zone.objects.get().notes == "Later"


def test_later_farm_update_wins(device):
    farm = build_change("farm", id=device.farm_id)
    device.push(build_update(farm, name="Later"))

    device.push(farm)

    assert Farm.objects.get().name == "Later"


@pytest.mark.parametrize("updated_at", [EARLIER, "2026-01-15T08:00:00.000Z"])
def test_earlier_or_equal_update_is_superseded(device, zone, updated_at):
    [result] = device.push(build_update(zone, notes="Stale", updatedAt=updated_at))

    assert (result["outcome"], result["record"]["notes"]) == ("superseded", "")


def test_does_not_clamp_updated_at_to_server_clock(device):
    device.push(build_change("zone", updatedAt="2999-01-01T00:00:00.000Z"))

    assert Zone.objects.get().updated_at.year == 2999


def test_applies_several_changes_of_one_row_in_order(device, zone):
    results = device.push(build_update(zone, notes="Latest", updatedAt=LATEST), build_update(zone))

    assert [result["outcome"] for result in results] == ["applied", "superseded"]
    assert Zone.objects.get().notes == "Latest"


def test_delete_operation_marks_row_deleted(device, zone):
    device.push({**build_update(zone, deleted=False), "op": "delete"})

    assert Zone.objects.get().deleted


def test_upsert_keeps_deleted_flag_of_record(device):
    device.push(build_change("zone", deleted=True))

    assert Zone.objects.get().deleted


def test_replay_writes_nothing(device, zone, pump):
    event = build_event(zone, pump)
    device.push(event)
    stored_rows = list(IrrigationEvent.objects.values())

    device.push(event)

    assert list(IrrigationEvent.objects.values()) == stored_rows
    assert Revision.objects.filter(record_id=event["id"]).count() == 1


def test_replay_returns_original_outcome_and_current_row(device, zone):
    device.push(build_update(zone, notes="Current"))

    [result] = device.push(zone)

    assert (result["outcome"], result["record"]["notes"]) == ("applied", "Current")


def test_accepts_event_before_its_photo(device, zone, pump):
    [result] = device.push(build_event(zone, pump, photoId=create_id()))

    assert result["outcome"] == "applied"


def test_server_timestamps_increase_when_clock_is_behind_last_value(device):
    Farm.objects.update(last_server_updated_at="2999-01-01T00:00:00Z")

    device.push(build_change("zone", name="First"), build_change("zone", name="Second"))
    device.push(build_change("zone", name="Third"))

    assert [zone.server_updated_at.isoformat() for zone in Zone.objects.order_by("name")] == [
        "2999-01-01T00:00:00.001000+00:00",
        "2999-01-01T00:00:00.002000+00:00",
        "2999-01-01T00:00:00.003000+00:00",
    ]
