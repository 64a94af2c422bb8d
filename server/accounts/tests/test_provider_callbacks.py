"""Runs allauth's own Google, Apple and LINE views against mocked provider responses."""

import json
import time
from io import BytesIO
from urllib.parse import urlsplit

import jwt
import pytest
import requests
from allauth.socialaccount.models import SocialToken
from allauth.socialaccount.providers import registry
from allauth.socialaccount.providers.apple.provider import AppleProvider
from allauth.socialaccount.providers.google.provider import GoogleProvider
from allauth.socialaccount.providers.line.provider import LineProvider
from cryptography.hazmat.primitives.asymmetric import rsa
from django.urls import include, path

from accounts.tests.factories import build_bearer_client
from accounts.tests.oauth_flow import exchange_code, parse_redirect_query, request_authorization

PROVIDER_CLASSES = [GoogleProvider, AppleProvider, LineProvider]
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)

urlpatterns = [
    path("", include("config.urls")),
    *(path("oauth/", include(f"{provider.get_package()}.urls")) for provider in PROVIDER_CLASSES),
]

pytestmark = [pytest.mark.django_db, pytest.mark.urls(__name__)]


@pytest.fixture
def profile():
    return {"sub": "subject", "email": "user@example.com", "email_verified": True}


def build_tokens(profile, issuer):
    claims = {**profile, "iss": issuer, "aud": "client-id", "exp": int(time.time()) + 60}
    id_token = jwt.encode(claims, SIGNING_KEY, "RS256", headers={"kid": "key-1"})
    return {"access_token": "access-token", "refresh_token": "refresh-token", "id_token": id_token}


@pytest.fixture(autouse=True)
def mock_providers(monkeypatch, provider_apps, profile):
    public_key = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
    bodies_by_url = {
        "https://oauth2.googleapis.com/token": build_tokens(profile, "https://accounts.google.com"),
        "https://appleid.apple.com/auth/token": build_tokens(profile, "https://appleid.apple.com"),
        "https://appleid.apple.com/auth/keys": {
            "keys": [{**public_key, "kid": "key-1", "alg": "RS256"}]
        },
        "https://api.line.me/oauth2/v2.1/token": build_tokens(profile, "https://access.line.me"),
        "https://api.line.me/oauth2/v2.1/verify": profile,
    }

    def send_request(session, request, **kwargs):
        response = requests.Response()
        response.status_code = 200
        response.headers["Content-Type"] = "application/json"
        response.raw = BytesIO(json.dumps(bodies_by_url[request.url]).encode())
        return response

    monkeypatch.setattr(requests.Session, "send", send_request)
    for provider in PROVIDER_CLASSES:
        monkeypatch.setitem(registry.provider_map, provider.id, provider)


def sign_in_with_provider(browser, provider_id):
    query = parse_redirect_query(request_authorization(browser, provider=provider_id))
    callback_path = urlsplit(query["redirect_uri"]).path
    send_callback = browser.post if query.get("response_mode") == "form_post" else browser.get
    response = send_callback(callback_path, {"code": "provider-code", "state": query["state"]})
    while not response["Location"].startswith("onglai:"):
        response = browser.get(response["Location"])
    oauth_token = exchange_code(parse_redirect_query(response)["code"]).json()["access_token"]
    return build_bearer_client(oauth_token).post("/auth/session").json()


@pytest.mark.parametrize("provider_id", ["google", "apple", "line"])
def test_callback_signs_in_and_stores_the_token_to_revoke(client, provider_id):
    session = sign_in_with_provider(client, provider_id)

    assert session["email"] == "user@example.com"
    assert SocialToken.objects.get().token_secret == "refresh-token"


@pytest.mark.parametrize("profile", [{"sub": "subject"}])
@pytest.mark.parametrize("provider_id", ["google", "apple", "line"])
def test_profile_without_an_email_signs_in(client, provider_id):
    assert sign_in_with_provider(client, provider_id)["email"] == ""


def test_equal_email_at_two_providers_makes_two_accounts(client):
    assert (
        sign_in_with_provider(client, "google")["userId"]
        != sign_in_with_provider(client, "apple")["userId"]
    )
