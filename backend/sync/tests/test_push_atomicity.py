import httpx
import pytest
from django.db import connection, transaction

from farms.models import IrrigationEvent, Zone
from sync.models import Revision
from testing.concurrency import has_blocked_query, run_in_parallel, start_thread, wait_until
from testing.processes import build_test_environment, run_daphne
from testing.records import build_change, build_event
from testing.remote_device import RemoteDevice

pytestmark = pytest.mark.usefixtures("committed_db")


def test_parallel_pushes_of_one_name_get_distinct_names(device):
    run_in_parallel(device.push, [build_change("zone", name="Block") for _ in range(3)])

    assert set(Zone.objects.values_list("name", flat=True)) == {"Block", "Block (2)", "Block (3)"}


def test_parallel_retries_store_one_revision(device):
    run_in_parallel(device.push, [build_change("zone")] * 3)

    assert Revision.objects.count() == 1


def test_server_killed_during_push_loses_and_duplicates_nothing(device, zone, pump, tmp_path):
    events = [build_event(zone, pump) for _ in range(20)]
    daphne = run_daphne(environment=build_test_environment(), log_path=tmp_path / "daphne.log")

    with daphne as server, transaction.atomic():
        # This lock stops the push after it has written the events and before their revisions.
        connection.cursor().execute("LOCK TABLE sync_revision IN SHARE MODE")
        remote_device = RemoteDevice(server, {"accessToken": device.session.access_token})
        interrupted_push = start_thread(remote_device.push, *events)
        wait_until(has_blocked_query)
        server.process.kill()
        assert isinstance(interrupted_push.exception(), httpx.TransportError)

    results = device.push(*events)

    assert {result["outcome"] for result in results} == {"applied"}
    assert IrrigationEvent.objects.count() == 20
    assert Revision.objects.filter(table="irrigationEvent").count() == 20
