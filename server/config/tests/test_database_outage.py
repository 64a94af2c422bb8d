"""gunicorn with a DATABASE_URL whose port is closed."""

import pytest

from dev.processes import (
    LOOPBACK_HOST,
    build_http_client,
    build_production_environment,
    find_free_port,
    run_gunicorn,
    wait_until,
)

PLACE_SEARCH_PATH = "/places?bbox=121.511,25.011,121.599,25.099"


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("outage") / "gunicorn.log"


@pytest.fixture(scope="module")
def http_client(log_path):
    closed_address = f"{LOOPBACK_HOST}:{find_free_port()}"
    environment = build_production_environment(
        redis_url=f"redis://{closed_address}", data_directory=log_path.parent
    )
    environment["DATABASE_URL"] = f"postgres://{closed_address}/onglai"
    environment["GUNICORN_CMD_ARGS"] = "--access-logfile -"
    with run_gunicorn(environment, log_path) as port, build_http_client(port) as client:
        yield client


@pytest.mark.parametrize("path", ["/periods", "/deals", "/news", PLACE_SEARCH_PATH])
def test_api_answers_503(http_client, path):
    response = http_client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_health_check_fails(http_client):
    response = http_client.get("/health")

    assert (response.status_code, response.json()["database"]) == (503, False)


def test_logs_omit_the_query_string(http_client, log_path):
    http_client.get(PLACE_SEARCH_PATH)
    wait_until(lambda: "GET /places 503" in log_path.read_text())

    assert "121.511" not in log_path.read_text()
