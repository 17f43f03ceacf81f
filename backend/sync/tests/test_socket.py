from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from rest_framework_simplejwt.tokens import AccessToken

from config.asgi import application
from testing.records import build_change

pytestmark = pytest.mark.usefixtures("committed_db")

TIMEOUT_SECONDS = 10


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/sync/socket")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


async def authenticate_socket(socket, access_token):
    await socket.send_json_to({"type": "authenticate", "accessToken": access_token})
    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}


async def push_change(device, change):
    await database_sync_to_async(device.push)(change)


async def assert_closed_as_unauthorized(socket):
    assert await socket.receive_output(TIMEOUT_SECONDS) == {"type": "websocket.close", "code": 4401}


async def test_push_notifies_second_device_without_farm_data(socket, device, second_device):
    await authenticate_socket(socket, second_device.session.access_token)

    await push_change(device, build_change("zone"))

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "changed"}


async def test_push_that_writes_no_row_does_not_notify(socket, device, zone):
    await authenticate_socket(socket, device.session.access_token)

    await push_change(device, zone)

    assert await socket.receive_nothing()


async def test_other_account_receives_nothing(socket, device, other_account):
    await authenticate_socket(socket, other_account.session.access_token)

    await push_change(device, build_change("zone"))

    assert await socket.receive_nothing()


async def test_unauthenticated_socket_receives_nothing(socket, device):
    await push_change(device, build_change("zone"))

    assert await socket.receive_nothing()


@pytest.mark.parametrize(
    "frame",
    [
        {"text_data": '{"type": "authenticate", "accessToken": "invalid"}'},
        {"text_data": '{"type": "authenticate", "accessToken": null}'},
        {"text_data": "null"},
        {"text_data": "not JSON"},
        {"text_data": "[" * 100_000},
        {"bytes_data": b"\xff"},
    ],
)
async def test_closes_on_invalid_first_message(socket, frame):
    await socket.send_to(**frame)

    await assert_closed_as_unauthorized(socket)


async def test_closes_on_refresh_token(socket, device):
    await socket.send_json_to({"type": "authenticate", "accessToken": device.session.refresh_token})

    await assert_closed_as_unauthorized(socket)


async def test_closes_when_token_expires(socket, user):
    token = AccessToken.for_user(user)
    token.set_exp(lifetime=timedelta(seconds=3))

    await authenticate_socket(socket, str(token))

    await assert_closed_as_unauthorized(socket)


async def test_closes_without_authentication_in_time(monkeypatch):
    monkeypatch.setattr("sync.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0)
    socket = WebsocketCommunicator(application, "/sync/socket")

    await socket.connect(TIMEOUT_SECONDS)

    await assert_closed_as_unauthorized(socket)
    await socket.disconnect(timeout=TIMEOUT_SECONDS)


async def test_refuses_unknown_path():
    socket = WebsocketCommunicator(application, "/sync/socket/")

    is_connected, _ = await socket.connect(TIMEOUT_SECONDS)

    assert not is_connected
    await socket.disconnect(timeout=TIMEOUT_SECONDS)
