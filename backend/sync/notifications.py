import asyncio
import logging
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from redis import RedisError

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 1


def get_group_name(farm_id: UUID) -> str:
    return f"farm.{farm_id}"


def notify_farm_changed(*, farm_id: UUID) -> None:
    """Tell the farm's open sockets to pull. A failure only delays them until their next sync."""
    try:
        async_to_sync(_send_to_group)(farm_id)
    except (RedisError, OSError) as error:
        logger.warning("The channel layer is unreachable: %s.", type(error).__name__)


async def _send_to_group(farm_id: UUID) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
        await channel_layer.group_send(get_group_name(farm_id), {"type": "send.changed"})
