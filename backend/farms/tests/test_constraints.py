import pytest
from django.db import IntegrityError, connection
from django.db.models import F

from farms.models import IrrigationEvent, Pump, Zone
from testing.records import build_change, build_event


@pytest.mark.parametrize(("table", "model"), [("zone", Zone), ("pump", Pump)])
def test_database_rejects_duplicate_name_key(device, table, model):
    device.push(build_change(table, name="First"), build_change(table, name="Second"))
    connection.cursor().execute("SET CONSTRAINTS ALL IMMEDIATE")

    with pytest.raises(IntegrityError, match="unique_name"):
        model.objects.update(name_key="first")


def test_database_rejects_active_row_without_name_key(zone):
    with pytest.raises(IntegrityError, match="name_key_if_active"):
        Zone.objects.update(name_key=None)


def test_database_rejects_event_without_duration(device, zone, pump):
    device.push(build_event(zone, pump))

    with pytest.raises(IntegrityError, match="event_end_after_start"):
        IrrigationEvent.objects.update(end=F("start"))
