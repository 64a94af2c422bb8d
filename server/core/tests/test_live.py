import asyncio
from contextlib import asynccontextmanager
from unittest.mock import AsyncMock

from asgiref.sync import async_to_sync, sync_to_async
from channels.testing import WebsocketCommunicator

from core.live import LiveUpdatesApplication, broadcast_topic
from core.topics import Topic

TIMEOUT_SECONDS = 30


@asynccontextmanager
async def open_socket(application):
    socket = WebsocketCommunicator(application, "/live")
    await socket.connect(TIMEOUT_SECONDS)
    yield socket
    await socket.disconnect(timeout=TIMEOUT_SECONDS)


async def broadcast_and_receive(socket, topic):
    await sync_to_async(broadcast_topic)(topic)
    return await socket.receive_json_from(TIMEOUT_SECONDS)


def test_client_frame_is_ignored():
    async def run_scenario():
        async with open_socket(LiveUpdatesApplication()) as socket:
            await socket.send_to(text_data="not JSON")
            return await broadcast_and_receive(socket, Topic.DEALS)

    assert async_to_sync(run_scenario)() == {"topic": "deals"}


def test_failing_socket_does_not_interrupt_the_others():
    async def run_scenario():
        application, messages = LiveUpdatesApplication(), asyncio.Queue()
        messages.put_nowait({"type": "websocket.connect"})
        fail_after_accept = AsyncMock(side_effect=[None, ConnectionError, ConnectionError])
        failing_socket = asyncio.create_task(application({}, messages.get, fail_after_accept))
        async with open_socket(application) as socket:
            await broadcast_and_receive(socket, Topic.DEALS)
            frame = await broadcast_and_receive(socket, Topic.NEWS)
        failing_socket.cancel()
        return frame, fail_after_accept.await_count

    assert async_to_sync(run_scenario)() == ({"topic": "news"}, 3)
