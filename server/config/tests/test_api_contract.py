"""Generated valid and invalid requests against openapi.yaml, through the WSGI application."""

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.device_sessions import create_device_session
from accounts.models import User
from config.environment import BASE_DIR
from config.wsgi import application
from deals.tests.factories import DealFactory
from lottery.tests.factories import WinningPeriodFactory
from news.tests.factories import NewsItemFactory
from places.tests.factories import PlaceFactory

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(
    BASE_DIR / "openapi.yaml", config=schemathesis.Config(seed=1)
)
schema.app = application


@pytest.fixture
def preserve_test_transaction(db):
    """Keep requests from closing the database connection, as Django's test client does."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def create_content(db):
    for factory in (WinningPeriodFactory, DealFactory, NewsItemFactory, PlaceFactory):
        factory()


@pytest.fixture
def access_token(db):
    user = User.objects.create(username="app-account", is_app_account=True)
    return create_device_session(user=user).access_token


@pytest.mark.usefixtures("preserve_test_transaction", "create_content")
@schema.parametrize()
@settings(max_examples=15, suppress_health_check=list(HealthCheck))
def test_response_conforms_to_the_schema(case, access_token):
    # The WSGI transport of schemathesis does not decompress responses.
    headers = {"Accept-Encoding": "identity", "Authorization": f"Bearer {access_token}"}

    case.call_and_validate(headers=headers, checks=CHECKS)
