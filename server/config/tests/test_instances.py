"""Two gunicorn instances and daphne on one database and a Redis server of their own."""

import json
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from functools import partial

import httpx
import pytest
import redis
from django.urls import reverse
from websockets import InvalidStatus
from websockets.sync.client import connect

from deals.tests.factories import DealFactory
from dev.processes import (
    LOOPBACK_HOST,
    PUBLIC_URL,
    build_http_client,
    build_production_environment,
    find_free_port,
    run_daphne,
    run_gunicorn,
    run_server,
    wait_until,
)

TIMEOUT_SECONDS = 30

pytestmark = pytest.mark.django_db(transaction=True)


class RedisServer:
    """A Redis server that keeps its data across a restart."""

    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"redis://{LOOPBACK_HOST}:{self.port}"
        self.exit_stack = ExitStack()

    def start(self):
        command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(self.port)]
        command += ["--dir", str(self.directory)]
        log_path = self.directory / "redis.log"
        self.exit_stack.enter_context(run_server(command, port=self.port, log_path=log_path))

    def stop(self):
        self.exit_stack.close()

    def has_group_subscriber(self):
        with redis.from_url(self.url) as client:
            return bool(client.pubsub_channels("*__group__*"))


def connect_websocket(port):
    return connect(f"ws://{LOOPBACK_HOST}:{port}/live", proxy=None, open_timeout=TIMEOUT_SECONDS)


@dataclass
class Deployment:
    redis_server: RedisServer
    first_instance: httpx.Client
    second_instance: httpx.Client
    live_port: int

    def connect_websocket(self):
        return connect_websocket(self.live_port)

    def count_deals(self):
        return len(self.second_instance.get("/deals").json()["results"])

    @contextmanager
    def interrupt_redis(self):
        self.redis_server.stop()
        try:
            yield
        finally:
            self.redis_server.start()


@pytest.fixture(scope="module")
def running_deployment(django_db_setup, tmp_path_factory):
    directory = tmp_path_factory.mktemp("instances")
    redis_server = RedisServer(directory)
    environment = build_production_environment(redis_url=redis_server.url, data_directory=directory)
    with ExitStack() as stack:
        redis_server.start()
        stack.callback(redis_server.stop)
        *http_ports, live_port = (
            stack.enter_context(run(environment, directory / "server.log"))
            for run in (run_gunicorn, run_gunicorn, run_daphne)
        )
        instances = [stack.enter_context(build_http_client(port)) for port in http_ports]
        yield Deployment(redis_server, *instances, live_port)


@pytest.fixture
def deployment(running_deployment):
    with redis.from_url(running_deployment.redis_server.url) as client:
        client.flushdb()
    return running_deployment


@pytest.fixture
def publish_deal(deployment, operator_client):
    """Publish a draft through the admin of the first instance."""
    csrf_token = "a" * 32
    session_id = operator_client.cookies["sessionid"].value
    return partial(
        deployment.first_instance.post,
        reverse("admin:deals_deal_changelist"),
        data={"action": "publish_selected", "_selected_action": DealFactory(is_published=False).pk},
        headers={
            "Cookie": f"sessionid={session_id}; csrftoken={csrf_token}",
            "Origin": PUBLIC_URL,
            "X-CSRFToken": csrf_token,
        },
    )


def test_change_reaches_http_clients_of_another_instance(deployment, publish_deal):
    assert deployment.count_deals() == 0

    publish_deal()

    assert deployment.count_deals() == 1


def test_change_reaches_websocket_clients_of_another_instance(deployment, publish_deal):
    with deployment.connect_websocket() as websocket:
        publish_deal()

        assert json.loads(websocket.recv(TIMEOUT_SECONDS)) == {"topic": "deals"}


def test_publishing_and_reading_work_without_redis(deployment, publish_deal):
    with deployment.interrupt_redis():
        assert publish_deal().status_code == 302
        assert deployment.count_deals() == 1


def test_health_check_passes_without_redis(deployment):
    with deployment.interrupt_redis():
        response = deployment.first_instance.get("/health")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": False})


def test_websocket_is_refused_by_an_instance_that_never_reached_redis(deployment, tmp_path):
    redis_url = deployment.redis_server.url
    environment = build_production_environment(redis_url=redis_url, data_directory=tmp_path)

    with (
        deployment.interrupt_redis(),
        run_daphne(environment, tmp_path / "server.log") as port,
        pytest.raises(InvalidStatus, match="403"),
    ):
        connect_websocket(port)


def test_websockets_of_an_instance_share_one_subscription(deployment):
    with redis.from_url(deployment.redis_server.url) as client, deployment.connect_websocket():
        wait_until(deployment.redis_server.has_group_subscriber)
        channels = set(client.pubsub_channels())

        with deployment.connect_websocket():
            assert set(client.pubsub_channels()) == channels


def test_stale_entry_expires_within_60_seconds_after_redis_returns(deployment, publish_deal):
    deployment.count_deals()

    with deployment.interrupt_redis():
        publish_deal()

    with redis.from_url(deployment.redis_server.url) as client:
        (entry_key,) = client.keys("*:response:*")
        assert 0 < client.ttl(entry_key) <= 60


def test_open_websocket_receives_changes_after_redis_returns(deployment, publish_deal):
    with deployment.connect_websocket() as websocket:
        with deployment.interrupt_redis():
            deployment.count_deals()
        wait_until(deployment.redis_server.has_group_subscriber)

        publish_deal()

        assert json.loads(websocket.recv(TIMEOUT_SECONDS)) == {"topic": "deals"}
