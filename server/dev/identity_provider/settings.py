"""Settings of the stand-in identity provider, which `dev.settings` imports last."""

IDENTITY_PROVIDER_APPS: list[str] = []
