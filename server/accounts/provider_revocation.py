"""Withdraws Onglai's authorization at the identity provider, which allauth does not do."""

from collections.abc import Callable
from http import HTTPStatus

import httpx
from allauth.socialaccount.adapter import get_adapter
from allauth.socialaccount.models import SocialApp, SocialToken
from allauth.socialaccount.providers.apple.client import AppleOAuth2Client

REQUEST_TIMEOUT_SECONDS = 10


def revoke_google_token(client: httpx.Client, app: SocialApp, token: str) -> None:
    client.post("https://oauth2.googleapis.com/revoke", data={"token": token}).raise_for_status()


def revoke_apple_token(client: httpx.Client, app: SocialApp, token: str) -> None:
    apple_client = AppleOAuth2Client(
        request=None,
        consumer_key=app.client_id,
        consumer_secret=app.secret,
        access_token_method="POST",
        access_token_url=None,
        callback_url=None,
    )
    client.post(
        "https://appleid.apple.com/auth/revoke",
        data={
            "client_id": apple_client.get_client_id(),
            "client_secret": apple_client.generate_client_secret(),
            "token": token,
        },
    ).raise_for_status()


def revoke_line_token(client: httpx.Client, app: SocialApp, token: str) -> None:
    def fetch_access_token(url: str, **grant: str) -> str:
        data = {"client_id": app.client_id, "client_secret": app.secret, **grant}
        return str(client.post(url, data=data).raise_for_status().json()["access_token"])

    # With the `email` scope, allauth stores LINE's ID token in place of the access token.
    user_token = fetch_access_token(
        "https://api.line.me/oauth2/v2.1/token", grant_type="refresh_token", refresh_token=token
    )
    channel_token = fetch_access_token(
        "https://api.line.me/oauth2/v3/token", grant_type="client_credentials"
    )
    client.post(
        "https://api.line.me/user/v1/deauthorize",
        headers={"Authorization": f"Bearer {channel_token}"},
        json={"userAccessToken": user_token},
    ).raise_for_status()


REVOCATION_FUNCTIONS: dict[str, Callable[[httpx.Client, SocialApp, str], None]] = {
    "google": revoke_google_token,
    "apple": revoke_apple_token,
    "line": revoke_line_token,
}


def revoke_provider_token(token: SocialToken) -> None:
    """Revoke `token`. Raises `httpx.HTTPError` for a failure that a retry may resolve."""
    provider_id = token.account.provider
    if provider_id not in REVOCATION_FUNCTIONS:
        return
    app = get_adapter().get_app(None, provider_id)
    try:
        with httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS) as client:
            # `token_secret` is allauth's column for the refresh token.
            REVOCATION_FUNCTIONS[provider_id](client, app, token.token_secret or token.token)
    except httpx.HTTPStatusError as error:
        # Status 400 means that the token has expired or is already revoked.
        if error.response.status_code != HTTPStatus.BAD_REQUEST:
            raise
