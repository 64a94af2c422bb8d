from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework import status
from rest_framework.exceptions import APIException

from accounts.device_sessions import SessionRevokedError
from accounts.models import User
from backups.models import Backup, compress_document


class StaleRevisionError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "stale_revision"


@transaction.atomic
def save_backup(
    *, user: User, base_revision: int, document: dict[str, Any], upload_id: UUID | None = None
) -> Backup:
    """Store `document` as the next revision, if `base_revision` is the current one."""
    # The user's row lock serializes uploads with each other and with account deletion.
    if not User.objects.select_for_update().filter(id=user.id, is_active=True).exists():
        raise SessionRevokedError

    revision = Backup.objects.filter(user=user).values_list("revision", flat=True).first() or 0
    if base_revision != revision:
        raise StaleRevisionError(
            f"baseRevision is {base_revision}, but the revision is {revision}."
        )

    backup = Backup(
        user=user,
        revision=revision + 1,
        upload_id=upload_id,
        saved_at=timezone.now(),
        compressed_document=compress_document(document),
    )
    backup.save(force_insert=revision == 0)
    return backup
