"""Settings of the stand-in identity provider, which `dev.settings` imports last."""

from config.settings import accounts

IDENTITY_PROVIDER_APPS = ["dev.identity_provider"]

# The browser preview is redirected to its own origin: a loopback address with any port.
OAUTH_REDIRECT_URIS = [*accounts.OAUTH_REDIRECT_URIS, "http://localhost", "http://127.0.0.1"]
OAUTH2_PROVIDER = {
    **accounts.OAUTH2_PROVIDER,
    "ALLOWED_REDIRECT_URI_SCHEMES": ["onglai", "http"],
    "ALLOW_LOCALHOST_LOOPBACK": True,
}
