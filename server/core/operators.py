"""The Operator group, which manages content and has no access to accounts or backups."""

from typing import Any

from django.apps import apps
from django.contrib.auth.management import create_permissions
from django.contrib.auth.models import Group, Permission

OPERATOR_GROUP_NAME = "Operator"
CONTENT_APP_LABELS = ("core", "deals", "lottery", "news", "operations", "places")


def synchronize_operator_group(**kwargs: Any) -> None:
    """Receive `post_migrate` and grant the group exactly the content permissions."""
    for app_label in CONTENT_APP_LABELS:
        # Django creates an application's permissions in its own, possibly later, post_migrate.
        create_permissions(apps.get_app_config(app_label), verbosity=0)
    group, _ = Group.objects.get_or_create(name=OPERATOR_GROUP_NAME)
    group.permissions.set(Permission.objects.filter(content_type__app_label__in=CONTENT_APP_LABELS))
