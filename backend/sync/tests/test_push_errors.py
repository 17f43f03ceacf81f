import json

import pytest

from farms.models import Pump
from sync.models import Revision
from testing.assertions import assert_error, list_error_codes
from testing.records import (
    BASE_RECORDS,
    build_base_changes,
    build_change,
    build_delete,
    build_event,
    build_update,
    create_id,
)

UNUSUAL_VALUES = [
    *[None, True, -1, 0.5, 5e-324, 1e308, 10**400, [], [None], [[{}]], {}, {"\ud83c": "\x00"}],
    *["", "NaN", "Infinity", "a\x00", "\ud83c", "../UTC", "2026-02-30T00:00:00Z"],
    *["0001-01-01T00:00:00Z", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00"],
]


def test_invalid_record_does_not_fail_others(device):
    invalid, valid = build_change("pump", flowRateM3h=0), build_change("pump")

    results = device.push(invalid, valid)

    assert [result["status"] for result in results] == [422, 200]
    assert str(Pump.objects.get().id) == valid["id"]


def test_invalid_record_has_no_revision(device):
    device.push(build_change("pump", flowRateM3h=0))

    assert not Revision.objects.exists()


def test_rejected_update_returns_stored_row(device, pump):
    [result] = device.push(build_update(pump, flowRateM3h=0))

    assert result["record"]["flowRateM3h"] == 100


def test_rejected_farm_setup_returns_no_row(device):
    [result] = device.push(build_change("farm", id=device.farm_id, name=""))

    assert result.keys() == {"changeId", "status", "errors"}


def test_reports_missing_parent(device, zone):
    [result] = device.push(build_event(zone, build_change("pump")))

    assert list_error_codes(result) == [("pumpId", "parent_missing")]


def test_change_succeeds_once_its_parent_exists(device, zone):
    pump = build_change("pump")
    event = build_event(zone, pump)
    device.push(event)

    _, result = device.push(pump, event)

    assert result["outcome"] == "applied"


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"notes": "a\x00"}, ("notes", "null_characters_not_allowed")),
        ({"notes": "\ud83c"}, ("notes", "surrogate_characters_not_allowed")),
        ({"volumeM3": "NaN"}, ("volumeM3", "invalid")),
        ({"volumeM3": 10**400}, ("volumeM3", "out_of_range")),
        ({"cost": 2**63}, ("cost", "max_value")),
        ({"start": "2026-01-15T05:00:00"}, ("start", "invalid")),
        ({"updatedAt": "9999-12-31T23:59:59-14:00"}, ("updatedAt", "invalid")),
        ({"start": "2999-01-01T05:00:00Z", "end": "2999-01-01T08:00:00Z"}, ("end", "in_future")),
    ],
)
def test_names_invalid_field(device, zone, pump, overrides, expected_error):
    [result] = device.push(build_event(zone, pump, **overrides))

    assert list_error_codes(result) == [expected_error]


def test_rejects_number_that_overflows_to_infinity(device):
    body = json.dumps({"changes": [build_change("zone", areaHa="AREA")]}).replace('"AREA"', "1e999")

    response = device.client.post("/sync/push", body, content_type="application/json")

    assert list_error_codes(response.json()["results"][0]) == [("areaHa", "out_of_range")]


@pytest.mark.parametrize("table", BASE_RECORDS)
def test_no_field_value_breaks_push_or_pull(committed_db, device, table):
    base_changes = {change["table"]: change for change in build_base_changes(device.farm_id)}
    device.push(*base_changes.values())

    for minute, key in enumerate(BASE_RECORDS[table]):
        overrides = [
            {"updatedAt": f"2026-02-01T00:{minute:02}:{second:02}Z", key: value}
            for second, value in enumerate(UNUSUAL_VALUES)
        ]
        changes = [build_update(base_changes[table], **values) for values in overrides]
        device.push(*({**change, "id": base_changes[table]["id"]} for change in changes))

    assert len(device.pull()["changes"][table]) == 1


def test_rejects_record_id_that_differs_from_change_id(device):
    [result] = device.push({**build_change("zone"), "id": create_id()})

    assert list_error_codes(result) == [("id", "invalid")]


def test_rejects_farm_delete(device):
    [result] = device.push(build_delete(build_change("farm", id=device.farm_id)))

    assert list_error_codes(result) == [("op", "invalid")]


def test_invalid_changed_by_fails_only_its_change(device):
    results = device.push({**build_change("zone"), "changedBy": "a" * 61}, build_change("pump"))

    assert list(map(list_error_codes, results)) == [[("changedBy", "max_length")], []]


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"changeId": "1"}, "invalid"),
        ({"id": None}, "null"),
        ({"table": "user"}, "invalid_choice"),
        ({"op": "insert"}, "invalid_choice"),
        ({"record": []}, "not_a_dict"),
    ],
)
def test_rejects_malformed_envelope(device, overrides, expected_code):
    response = device.client.post("/sync/push", {"changes": [build_change("zone") | overrides]})

    assert_error(response, 400, expected_code, "changes")


def test_rejects_repeated_change_id(device):
    response = device.client.post("/sync/push", {"changes": [build_change("zone")] * 2})

    assert_error(response, 400, "duplicate_change_id", "changes")


def test_rejects_more_than_500_changes(device):
    changes = [build_change("pump") for _ in range(501)]

    response = device.client.post("/sync/push", {"changes": changes})

    assert_error(response, 400, "max_length", "changes")


def test_rejects_body_over_5_megabytes(device):
    change = build_change("pump", notes="a" * 5 * 1024 * 1024)

    assert_error(device.client.post("/sync/push", {"changes": [change]}), 413, "too_large")
