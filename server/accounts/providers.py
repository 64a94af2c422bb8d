from allauth.socialaccount.adapter import get_adapter
from allauth.socialaccount.providers.base import Provider
from django.http import HttpRequest


def get_providers_by_id(request: HttpRequest) -> dict[str, Provider]:
    """Return the identity providers that this deployment configures in allauth."""
    return {provider.sub_id: provider for provider in get_adapter().list_providers(request)}


def get_provider_name(provider: Provider) -> str:
    return str((provider.app and provider.app.name) or provider.name)
