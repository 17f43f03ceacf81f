import asyncio
import json
import logging
import time
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from redis import RedisError
from rest_framework.exceptions import APIException
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.sessions import authenticate_token
from common.serializers import validate_input
from farms.selectors import get_farm
from sync.notifications import get_group_name
from sync.serializers import AuthenticateMessageSerializer

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 30
CLOSE_CODE_UNAUTHORIZED = 4401
CLOSE_CODE_UNAVAILABLE = 4503


class SyncConsumer(AsyncJsonWebsocketConsumer):
    """Tells a device when its farm has changed. The device's first message holds its token."""

    close_task: asyncio.Task[None] | None = None

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        try:
            await super().__call__(*args, **kwargs)
        except RedisError as error:
            logger.warning("Closing a socket without a channel layer: %s.", type(error).__name__)
            await self.close(CLOSE_CODE_UNAVAILABLE)
        finally:
            self._cancel_scheduled_close()

    async def connect(self) -> None:
        await self.accept()
        self._schedule_close(delay_seconds=AUTHENTICATION_TIMEOUT_SECONDS)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        is_authenticated = bool(self.groups)
        if is_authenticated:
            return
        try:
            farm_id, expiry_timestamp = await _authenticate_message(text_data or "")
        except (ValueError, RecursionError, APIException, TokenError):
            await self.close(CLOSE_CODE_UNAUTHORIZED)
            return

        # The base class leaves these groups on disconnect.
        self.groups = [get_group_name(farm_id)]
        await self.channel_layer.group_add(get_group_name(farm_id), self.channel_name)
        self._schedule_close(delay_seconds=expiry_timestamp - time.time())
        await self.send_json({"type": "ready"})

    async def send_changed(self, event: dict[str, str]) -> None:
        await self.send_json({"type": "changed"})

    def _schedule_close(self, *, delay_seconds: float) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(CLOSE_CODE_UNAUTHORIZED)

        self._cancel_scheduled_close()
        self.close_task = asyncio.create_task(close_after_delay())

    def _cancel_scheduled_close(self) -> None:
        if self.close_task:
            self.close_task.cancel()


@database_sync_to_async
def _authenticate_message(text: str) -> tuple[UUID, float]:
    """Return the farm's id and the token's expiry as a Unix timestamp."""
    message = validate_input(AuthenticateMessageSerializer, json.loads(text))
    token = AccessToken(message["accessToken"])
    return get_farm(owner=authenticate_token(token)).id, token["exp"]
