import asyncio
from unittest.mock import patch

import pytest
import redis
from channels.layers import InMemoryChannelLayer
from django.db import transaction

from testing.records import build_change

pytestmark = pytest.mark.usefixtures("committed_db")


@pytest.fixture
def group_send():
    with patch.object(InMemoryChannelLayer, "group_send") as mock:
        yield mock


def test_notifies_only_after_commit(device, group_send):
    with transaction.atomic():
        device.push(build_change("zone"))
        group_send.assert_not_called()

    group_send.assert_called_once()


def test_push_succeeds_when_channel_layer_fails(device, group_send):
    group_send.side_effect = redis.ConnectionError

    assert device.push(build_change("zone"))[0]["outcome"] == "applied"


def test_push_succeeds_when_channel_layer_never_responds(device, group_send, monkeypatch):
    async def wait_forever(*args):
        await asyncio.Event().wait()

    group_send.side_effect = wait_forever
    monkeypatch.setattr("sync.notifications.SEND_TIMEOUT_SECONDS", 0.01)

    assert device.push(build_change("zone"))[0]["outcome"] == "applied"
