"""Server processes on loopback with the production settings, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager
from pathlib import Path
from urllib.parse import urlsplit

import httpx
from django.conf import settings
from django.db import connection

from config.environment import BASE_DIR

LOOPBACK_HOST = "127.0.0.1"
PUBLIC_URL = f"https://{LOOPBACK_HOST}"
# What the TLS-terminating reverse proxy adds in production.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}
POLL_INTERVAL_SECONDS = 0.05


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        return int(server.getsockname()[1])


def wait_until(condition: Callable[[], bool], *, timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition is still false after {timeout_seconds} seconds.")
        time.sleep(POLL_INTERVAL_SECONDS)


def build_production_environment(*, redis_url: str, data_directory: Path) -> dict[str, str]:
    """Return the variables of a deployment on the database that this process is connected to."""
    url = urlsplit(os.environ["DATABASE_URL"])
    database_name = connection.settings_dict["NAME"]
    return {
        **{name: value for name, value in os.environ.items() if name.startswith(("PG", "PATH"))},
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DATABASE_URL": f"{url.scheme}://{url.netloc}/{database_name}?{url.query}",
        "REDIS_URL": redis_url,
        # The servers accept the sessions and tokens that this process creates.
        "SECRET_KEY": settings.SECRET_KEY,
        "PUBLIC_URL": PUBLIC_URL,
        "EMAIL_URL": "consolemail://",
        "DEFAULT_FROM_EMAIL": "onglai@example.com",
        "MEDIA_ROOT": str(data_directory / "media"),
        "STATIC_ROOT": str(data_directory / "static"),
    }


@contextmanager
def run_server(
    command: Sequence[str],
    *,
    port: int,
    log_path: Path,
    environment: Mapping[str, str] | None = None,
) -> Iterator[int]:
    """Run `command`, yield `port` once it accepts connections, and stop the process on exit."""
    with (
        log_path.open("ab") as log_file,
        subprocess.Popen(
            command, cwd=BASE_DIR, env=environment, stdout=log_file, stderr=log_file
        ) as process,
    ):
        try:
            wait_until(lambda: process.poll() is not None or _is_port_open(port))
            if process.returncode is not None:
                raise RuntimeError(f"{' '.join(command)} exited:\n{log_path.read_text()}")
            yield port
        finally:
            process.terminate()


def run_gunicorn(environment: Mapping[str, str], log_path: Path) -> AbstractContextManager[int]:
    """Run gunicorn with one worker process."""
    port = find_free_port()
    arguments = ["--config=python:config.gunicorn", f"--bind={LOOPBACK_HOST}:{port}", "--preload"]
    command = [sys.executable, "-m", "gunicorn", *arguments]
    return run_server(command, port=port, log_path=log_path, environment=environment)


def run_daphne(environment: Mapping[str, str], log_path: Path) -> AbstractContextManager[int]:
    port = find_free_port()
    arguments = [f"--bind={LOOPBACK_HOST}", f"--port={port}", "config.asgi:application"]
    command = [sys.executable, "-m", "daphne", *arguments]
    return run_server(command, port=port, log_path=log_path, environment=environment)


def build_http_client(port: int) -> httpx.Client:
    base_url = f"http://{LOOPBACK_HOST}:{port}"
    return httpx.Client(base_url=base_url, headers=PROXY_HEADERS, timeout=60, trust_env=False)


def _is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0
