import uuid

from django.contrib.auth.models import AbstractUser
from django.db import models
from django.utils import timezone


class User(AbstractUser):
    """An operator (username and password) or an app account (identity provider only)."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    is_app_account = models.BooleanField(default=False, editable=False)
    # The language of the mail that confirms a deletion; empty until one is requested.
    language = models.CharField(max_length=7, blank=True, editable=False)
    deletion_requested_at = models.DateTimeField(null=True, blank=True, editable=False)

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="app_account_is_not_staff",
                condition=models.Q(is_app_account=False)
                | models.Q(is_staff=False, is_superuser=False),
                violation_error_message="An app account cannot be staff or a superuser.",
            ),
        )
        indexes = (
            models.Index(
                name="user_pending_deletion",
                fields=("deletion_requested_at",),
                condition=models.Q(deletion_requested_at__isnull=False),
            ),
        )


class DeviceSession(models.Model):
    """One signed-in device. Its tokens carry `id`, so deleting the row revokes them."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_sessions")
    refreshed_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return str(self.id)
