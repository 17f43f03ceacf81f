"""Builders of valid records and changes, from the file that the app's tests also read."""

import json
from pathlib import Path
from uuid import uuid4

CASES_PATH = Path(__file__).resolve().parents[2] / "test/fixtures/recordValidationCases.json"
VALIDATION_CASES = json.loads(CASES_PATH.read_text(encoding="utf-8"))
BASE_RECORDS = VALIDATION_CASES["baseRecords"]

# Relative to the `updatedAt` of the base records.
EARLIER = "2026-01-15T07:00:00.000Z"
LATER = "2026-01-15T09:00:00.000Z"
LATEST = "2026-01-15T10:00:00.000Z"


def create_id():
    return str(uuid4())


def build_change(table, **overrides):
    """Return the upsert of a new record."""
    record = {**BASE_RECORDS[table], "id": create_id(), **overrides}
    return {
        "changeId": create_id(),
        "table": table,
        "id": record["id"],
        "op": "upsert",
        "record": record,
    }


def build_event(zone, pump, **overrides):
    return build_change("irrigationEvent", zoneId=zone["id"], pumpId=pump["id"], **overrides)


def build_update(change, **overrides):
    """Return a later upsert of the record of `change`."""
    return build_change(change["table"], **{**change["record"], "updatedAt": LATER, **overrides})


def build_delete(change, **overrides):
    return {**build_update(change, deleted=True, **overrides), "op": "delete"}


def build_base_changes(farm_id):
    """Return one change per table, with the ids by which the base records refer to each other."""
    return [
        build_change(table, id=farm_id if table == "farm" else record["id"])
        for table, record in BASE_RECORDS.items()
    ]
