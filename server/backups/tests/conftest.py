import pytest

from accounts.tests.factories import create_device_client


@pytest.fixture
def device(db):
    return create_device_client()
