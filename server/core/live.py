"""The WebSocket at `/live`, which tells foreground apps which topic changed."""

import asyncio
import json
import logging
from collections.abc import Awaitable, Callable
from typing import Any

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from redis import RedisError

from core.topics import Topic

logger = logging.getLogger(__name__)

GROUP_NAME = "content"
BROADCAST_TIMEOUT_SECONDS = 2

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class LiveUpdatesApplication:
    """An ASGI application that serves all WebSockets of a process from one group subscription.

    A Channels consumer queues for one Redis connection and one thread on every connection and
    disconnection, so a few thousand disconnections at once would block all new sockets.
    """

    def __init__(self) -> None:
        self._senders: set[Send] = set()
        self._subscription_lock = asyncio.Lock()
        self._forwarding_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        await receive()
        try:
            await self._ensure_subscription()
        except RedisError as error:
            logger.warning("Refusing a WebSocket because Redis is unreachable: %s", error)
            await send({"type": "websocket.close"})
            return
        await send({"type": "websocket.accept"})
        self._senders.add(send)
        try:
            # Client frames are ignored: the protocol is one-way.
            while (await receive())["type"] != "websocket.disconnect":
                pass
        finally:
            self._senders.remove(send)

    async def _ensure_subscription(self) -> None:
        async with self._subscription_lock:
            if self._forwarding_task is None or self._forwarding_task.done():
                channel_name = await channel_layers["default"].new_channel()
                await channel_layers["default"].group_add(GROUP_NAME, channel_name)
                self._forwarding_task = asyncio.create_task(self._forward_events(channel_name))

    async def _forward_events(self, channel_name: str) -> None:
        while True:
            event = await channel_layers["default"].receive(channel_name)
            frame = {"type": "websocket.send", "text": json.dumps({"topic": event["topic"]})}
            # Sending to a socket that is closing raises an exception.
            await asyncio.gather(*(send(frame) for send in self._senders), return_exceptions=True)


def broadcast_topic(topic: Topic) -> None:
    """Send `topic` to the clients of every instance. A Redis failure is logged, not raised."""
    try:
        async_to_sync(_send_to_group)({"type": "topic.changed", "topic": topic.value})
    except (RedisError, OSError) as error:
        logger.warning("Broadcast of topic %s failed: %r", topic, error)


async def _send_to_group(event: dict[str, str]) -> None:
    async with asyncio.timeout(BROADCAST_TIMEOUT_SECONDS):
        await channel_layers["default"].group_send(GROUP_NAME, event)
