import signal
from contextlib import contextmanager

import pytest
from websockets import ConnectionClosed

from production_check.mail import request_reset, wait_for_reset_code
from testing.assertions import assert_error
from testing.factories import PASSWORD
from testing.images import build_image
from testing.records import build_change, create_id
from testing.remote_device import receive_message


@contextmanager
def stop_redis(deployment):
    deployment.redis.process.kill()
    deployment.redis.process.wait()
    try:
        yield
    finally:
        deployment.start_redis(deployment.redis.port)


@contextmanager
def suspend_redis(deployment):
    """Redis accepts connections and never responds."""
    deployment.redis.process.send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        deployment.redis.process.send_signal(signal.SIGCONT)


@pytest.fixture(params=[stop_redis, suspend_redis])
def redis_outage(request, deployment):
    with request.param(deployment):
        yield


def test_sign_in_works(redis_outage, device):
    credentials = {"email": device.email, "password": PASSWORD}

    assert device.client.post("/auth/signin", json=credentials).status_code == 200


def test_sync_works(redis_outage, device, second_device):
    device.push(build_change("zone"))

    assert len(second_device.pull()["changes"]["zone"]) == 1


def test_photo_upload_works(redis_outage, device):
    assert device.client.put(f"/photos/{create_id()}", content=build_image()).status_code == 204


def test_reset_request_reports_outage(redis_outage, device):
    assert_error(request_reset(device), 503, "service_unavailable")


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_message(socket)
    return closure.value.rcvd.code


def test_all_open_sockets_close(deployment, device):
    with device.open_socket() as first, device.open_socket() as second, stop_redis(deployment):
        assert [receive_close_code(first), receive_close_code(second)] == [4503, 4503]


def test_notifications_resume_after_outage(deployment, device, second_device):
    with second_device.open_socket(), stop_redis(deployment):
        device.push(build_change("zone"))

    with second_device.open_socket() as socket:
        device.push(build_change("pump"))

        assert receive_message(socket) == {"type": "changed"}


def test_mail_resumes_after_outage(deployment, device):
    with stop_redis(deployment):
        request_reset(device)

    request_reset(device).raise_for_status()

    assert wait_for_reset_code(deployment, device)
