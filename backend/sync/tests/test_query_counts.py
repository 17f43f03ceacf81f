import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from testing.records import build_change, build_delete, build_event, build_update

pytestmark = pytest.mark.usefixtures("committed_db")


def count_queries(function, *args):
    with CaptureQueriesContext(connection) as queries:
        function(*args)
    assert len(queries) > 0
    return len(queries)


def build_batch(event_count):
    """Return events that each have their own zone and pump, with conflicts in both tables."""
    changes = []
    for _ in range(event_count):
        zone, pump = build_change("zone"), build_change("pump")
        changes += [zone, build_delete(zone), pump, build_event(zone, pump)]
    return changes


def test_insert_query_count_does_not_grow_with_batch(device):
    expected_count = count_queries(device.push, *build_batch(1))

    assert count_queries(device.push, *build_batch(125)) == expected_count


def test_update_query_count_does_not_grow_with_batch(device, zone, pump):
    first_event, *other_events = [build_event(zone, pump) for _ in range(50)]
    device.push(first_event, *other_events)

    expected_count = count_queries(device.push, build_update(first_event))

    assert count_queries(device.push, *map(build_update, other_events)) == expected_count


def test_pull_query_count_does_not_grow_with_page(device):
    device.push(*build_batch(1))
    expected_count = count_queries(device.pull)

    device.push(*build_batch(30))

    assert count_queries(device.pull) == expected_count


def test_pull_without_changes_reads_only_user_and_farm(device, zone):
    cursor = device.pull()["pulledAt"]

    assert count_queries(device.pull, cursor) == 2
