"""The providers are `httpx.MockTransport` handlers; no request leaves the process."""

import json
from datetime import timedelta
from functools import partial
from types import SimpleNamespace
from urllib.parse import parse_qsl

import httpx
import jwt
import pytest
from allauth.socialaccount.models import SocialAccount, SocialToken

from accounts.deletion import RETRY_PERIOD
from accounts.models import User
from accounts.tasks import purge_deleted_accounts
from accounts.tests.factories import AppAccountFactory, create_device_client

pytestmark = pytest.mark.django_db


def parse_form(request):
    return dict(parse_qsl(request.content.decode()))


@pytest.fixture(autouse=True)
def provider(monkeypatch, provider_apps):
    mock = SimpleNamespace(requests=[], status_code=200)

    def handle_request(request):
        mock.requests.append(request)
        access_token = f"token-for-{parse_form(request).get('grant_type')}"
        return httpx.Response(mock.status_code, json={"access_token": access_token})

    transport = httpx.MockTransport(handle_request)
    monkeypatch.setattr(httpx, "Client", partial(httpx.Client, transport=transport))
    return mock


def delete_provider_account(provider_id):
    user = AppAccountFactory()
    account = SocialAccount.objects.create(user=user, provider=provider_id, uid="subject")
    SocialToken.objects.create(account=account, token="access-token", token_secret="refresh-token")
    create_device_client(user).delete("/account")
    purge_deleted_accounts()


def test_google_receives_the_refresh_token(provider):
    delete_provider_account("google")

    [request] = provider.requests
    assert request.url == "https://oauth2.googleapis.com/revoke"
    assert parse_form(request) == {"token": "refresh-token"}


def test_apple_receives_the_refresh_token_with_a_signed_client_secret(provider, apple_key):
    delete_provider_account("apple")

    [request] = provider.requests
    form = parse_form(request)
    claims = jwt.decode(
        form["client_secret"],
        apple_key.public_key(),
        ["ES256"],
        audience="https://appleid.apple.com",
    )
    assert request.url == "https://appleid.apple.com/auth/revoke"
    assert (form["token"], claims["iss"], claims["sub"]) == (
        "refresh-token",
        "team-id",
        "client-id",
    )


def test_line_is_deauthorized_with_a_renewed_user_token(provider):
    delete_provider_account("line")

    request = provider.requests[-1]
    assert request.url == "https://api.line.me/user/v1/deauthorize"
    assert request.headers["Authorization"] == "Bearer token-for-client_credentials"
    assert json.loads(request.content) == {"userAccessToken": "token-for-refresh_token"}


def test_already_revoked_token_does_not_postpone_the_purge(provider):
    provider.status_code = 400

    delete_provider_account("google")

    assert not User.objects.exists()


def test_provider_outage_keeps_the_token_for_the_next_run(provider, mailoutbox):
    provider.status_code = 503

    delete_provider_account("google")

    assert SocialToken.objects.exists()
    assert mailoutbox == []


def test_provider_outage_does_not_postpone_the_purge_past_the_retry_period(provider, advance_clock):
    provider.status_code = 503
    delete_provider_account("google")
    advance_clock(RETRY_PERIOD + timedelta(minutes=1))

    purge_deleted_accounts()

    assert not SocialToken.objects.exists()
