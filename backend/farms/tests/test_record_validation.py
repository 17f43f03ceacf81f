from datetime import datetime

import pytest

from testing.assertions import list_error_codes
from testing.records import VALIDATION_CASES, build_base_changes, build_change, build_update


def expand_override(value):
    match value:
        case {"repeat": str(text), "count": count}:
            return text * count
        case {"repeat": list(items), "count": count}:
            return [item for item in items for _ in range(count)]
    return value


@pytest.mark.parametrize(
    "case", VALIDATION_CASES["cases"], ids=lambda case: f"{case['table']}: {case['description']}"
)
def test_shared_case(device, monkeypatch, case):
    now = datetime.fromisoformat(VALIDATION_CASES["now"])
    monkeypatch.setattr("django.utils.timezone.now", lambda: now)
    base_changes = {change["table"]: change for change in build_base_changes(device.farm_id)}
    overrides = {key: expand_override(value) for key, value in case["overrides"].items()}

    change = build_update(base_changes[case["table"]], **overrides)
    *_, result = device.push(base_changes["zone"], base_changes["pump"], change)

    expected_fields = {case["invalidField"]} if case["invalidField"] else set()
    assert {field for field, _ in list_error_codes(result)} == expected_fields


def build_holes(*, hole_count, repeat_count):
    """Return a row of squares in the base zone, with each corner repeated `repeat_count` times."""
    return [
        [
            {"lat": -19.602 + row * 1e-5, "lng": 147.401 + (2 * index + column) * 1e-5}
            for row, column in [(0, 0), (0, 1), (1, 1), (1, 0)]
            for _ in range(repeat_count)
        ]
        for index in range(hole_count)
    ]


@pytest.mark.parametrize(
    ("hole_count", "repeat_count", "expected_errors"),
    [(50, 10, []), (51, 1, [("holes", "max_length")]), (3, 167, [("holes", "max_length")])],
)
def test_limits_holes(device, hole_count, repeat_count, expected_errors):
    holes = build_holes(hole_count=hole_count, repeat_count=repeat_count)

    [result] = device.push(build_change("zone", holes=holes))

    assert list_error_codes(result) == expected_errors


def test_zone_pump_id_must_be_derived_from_its_parents(device, zone, pump):
    [result] = device.push(build_change("zonePump", zoneId=zone["id"], pumpId=pump["id"]))

    assert list_error_codes(result) == [("id", "invalid")]


@pytest.mark.parametrize("time_zone", ["Factory", "localtime"])
def test_rejects_time_zone_that_only_the_server_knows(device, time_zone):
    [result] = device.push(build_change("farm", id=device.farm_id, timeZone=time_zone))

    assert list_error_codes(result) == [("timeZone", "invalid")]
