"""Sign-in, device sessions and backups. docs/sign-in.md describes the chain."""

from datetime import timedelta
from typing import Any

from config.environment import env

SOCIALACCOUNT_PROVIDERS: dict[str, dict[str, Any]] = {}

if env.str("GOOGLE_CLIENT_ID", default=""):
    SOCIALACCOUNT_PROVIDERS["google"] = {
        "APP": {
            "client_id": env.str("GOOGLE_CLIENT_ID"),
            "secret": env.str("GOOGLE_CLIENT_SECRET"),
        },
        "SCOPE": ["openid", "email"],
        # Offline access yields the refresh token that account deletion revokes.
        "AUTH_PARAMS": {"access_type": "offline", "prompt": "select_account"},
        "OAUTH_PKCE_ENABLED": True,
    }

if env.str("APPLE_SERVICES_ID", default=""):
    SOCIALACCOUNT_PROVIDERS["apple"] = {
        "APP": {
            "client_id": env.str("APPLE_SERVICES_ID"),
            "secret": env.str("APPLE_KEY_ID"),
            "key": env.str("APPLE_TEAM_ID"),
            "settings": {"certificate_key": env.str("APPLE_PRIVATE_KEY", multiline=True)},
        },
        "SCOPE": ["email"],
    }

if env.str("LINE_CHANNEL_ID", default=""):
    SOCIALACCOUNT_PROVIDERS["line"] = {
        "APP": {
            "name": "LINE",
            "client_id": env.str("LINE_CHANNEL_ID"),
            "secret": env.str("LINE_CHANNEL_SECRET"),
        },
        "SCOPE": ["openid", "email"],
    }

# Mounts the providers' callbacks without allauth's sign-up and account management pages.
HEADLESS_ONLY = True
SOCIALACCOUNT_ONLY = True
SOCIALACCOUNT_ADAPTER = "accounts.allauth_adapters.SocialAccountAdapter"
SOCIALACCOUNT_QUERY_EMAIL = True
SOCIALACCOUNT_STORE_TOKENS = True
ACCOUNT_ADAPTER = "accounts.allauth_adapters.AccountAdapter"
ACCOUNT_EMAIL_VERIFICATION = "none"
ACCOUNT_UNIQUE_EMAIL = False

OAUTH_CLIENT_ID = "onglai-app"
OAUTH_REDIRECT_URIS = ["onglai://sign-in"]

OAUTH2_PROVIDER: dict[str, Any] = {
    "SCOPES": {"session": "Start a device session"},
    "ALLOWED_REDIRECT_URI_SCHEMES": ["onglai"],
    # The access token only lives until `POST /auth/session` consumes it.
    "ACCESS_TOKEN_EXPIRE_SECONDS": 120,
    "REFRESH_TOKEN_EXPIRE_SECONDS": 1,
    "REFRESH_TOKEN_REUSE_PROTECTION": True,
    "COMPLIANT_BCP_RFC9700_ACCESS_TOKEN_TRANSPORT": True,
    "COMPLIANT_BCP_RFC9700_AUTHZ_RESPONSE_ISS": True,
    "COMPLIANT_BCP_RFC9700_IMPLICIT_GRANT": True,
    "COMPLIANT_BCP_RFC9700_PASSWORD_GRANT": True,
    "COMPLIANT_BCP_RFC9700_PKCE_METHOD": True,
    "COMPLIANT_BCP_RFC9700_TOKEN_STORAGE": True,
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(hours=1),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=365),
}

ACCOUNTS_APPS = [
    "allauth",
    "allauth.account",
    "allauth.socialaccount",
    *(f"allauth.socialaccount.providers.{provider_id}" for provider_id in SOCIALACCOUNT_PROVIDERS),
    "oauth2_provider",
]
ACCOUNTS_MIDDLEWARE = ["allauth.account.middleware.AccountMiddleware"]
ACCOUNTS_THROTTLE_RATES = {
    # Per client address. A sign-in takes five requests, and a dormitory shares one address.
    "authentication": "600/minute",
    # Per user.
    "backup": "120/hour",
}
ACCOUNTS_BEAT_SCHEDULE = {
    "purge-deleted-accounts": {
        "task": "accounts.tasks.purge_deleted_accounts",
        "schedule": timedelta(minutes=15),
    },
    "delete-expired-credentials": {
        "task": "accounts.tasks.delete_expired_credentials",
        "schedule": timedelta(hours=6),
    },
}
