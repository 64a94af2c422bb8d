from typing import Any

from django.apps import apps as installed_apps
from django.apps.registry import Apps
from django.conf import settings


def register_oauth_application(*, using: str, apps: Apps = installed_apps, **kwargs: Any) -> None:
    """Create or update the phone app's public OAuth client. Receives `post_migrate`."""
    try:
        application_model = apps.get_model("oauth2_provider", "Application")
    except LookupError:
        # A partial `migrate` has not created the table.
        return
    application_model.objects.using(using).update_or_create(
        client_id=settings.OAUTH_CLIENT_ID,
        defaults={
            "name": "Onglai",
            "client_type": "public",
            "authorization_grant_type": "authorization-code",
            "redirect_uris": " ".join(settings.OAUTH_REDIRECT_URIS),
            "skip_authorization": True,
        },
    )
