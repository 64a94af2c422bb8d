import time

import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec


@pytest.fixture
def advance_clock(time_machine):
    return lambda duration: time_machine.move_to(time.time() + duration.total_seconds())


@pytest.fixture
def apple_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def provider_apps(settings, apple_key):
    certificate_key = apple_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    app = {"client_id": "client-id", "secret": "client-secret"}
    apple_app = {**app, "key": "team-id", "settings": {"certificate_key": certificate_key}}
    settings.SOCIALACCOUNT_PROVIDERS = {
        "google": {"APP": app},
        "apple": {"APP": apple_app},
        "line": {"APP": app, "SCOPE": ["openid", "email"]},
    }
