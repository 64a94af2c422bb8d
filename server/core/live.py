"""The WebSocket at `/live`, which tells foreground apps which topic changed."""

import asyncio
import logging
from typing import Any

from asgiref.sync import async_to_sync
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from channels.layers import channel_layers
from redis import RedisError

from core.topics import Topic

logger = logging.getLogger(__name__)

GROUP_NAME = "content"
BROADCAST_TIMEOUT_SECONDS = 2


class LiveUpdatesConsumer(AsyncJsonWebsocketConsumer):
    groups = [GROUP_NAME]

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except RedisError as error:
            logger.warning("Closing a WebSocket because Redis is unreachable: %s", error)
            await send({"type": "websocket.close"})

    async def receive(self, *args: object, **kwargs: object) -> None:
        """Ignore client frames: the protocol is one-way."""

    async def send_topic(self, event: dict[str, str]) -> None:
        await self.send_json({"topic": event["topic"]})


def broadcast_topic(topic: Topic) -> None:
    """Send `topic` to the clients of every instance. A Redis failure is logged, not raised."""
    try:
        async_to_sync(_send_to_group)({"type": "send.topic", "topic": topic.value})
    except (RedisError, OSError) as error:
        logger.warning("Broadcast of topic %s failed: %r", topic, error)


async def _send_to_group(event: dict[str, str]) -> None:
    async with asyncio.timeout(BROADCAST_TIMEOUT_SECONDS):
        await channel_layers["default"].group_send(GROUP_NAME, event)
