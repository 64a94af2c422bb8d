"""Account deletion: the immediate part in the request, and the rest in the Beat job."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from allauth.socialaccount.models import SocialAccount, SocialToken
from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.tokens import Token

from accounts.device_sessions import SessionRevokedError, filter_device_sessions
from accounts.models import User
from accounts.provider_revocation import revoke_provider_token
from accounts.translations import DELETION_MAILS
from backups.models import Backup

logger = logging.getLogger(__name__)

# How long an unreachable identity provider or mail server may postpone a purge.
RETRY_PERIOD = timedelta(days=7)


@transaction.atomic
def request_account_deletion(*, token: Token, language: str) -> None:
    """Delete the backup and device sessions of the user of `token`, unless already done."""
    user = (
        User.objects.select_for_update()
        .filter(id=token["user_id"], deletion_requested_at__isnull=True)
        .first()
    )
    if user is None:
        return
    if not filter_device_sessions(token).exists():
        raise SessionRevokedError

    Backup.objects.filter(user=user).delete()
    user.device_sessions.all().delete()
    # Releases the provider's identity for a new account; the row keeps the token to revoke.
    SocialAccount.objects.filter(user=user).update(uid=f"deleted:{user.id}")
    user.is_active = False
    user.language = language
    user.deletion_requested_at = timezone.now()
    user.save()


@transaction.atomic
def purge_account(*, user_id: UUID) -> None:
    """Revoke the provider tokens of a deleted account, remove its rows and mail a confirmation.

    Any failure rolls the transaction back, so the next run repeats every step.
    """
    user = User.objects.select_for_update(skip_locked=True).filter(id=user_id).first()
    if user is None or user.deletion_requested_at is None:
        return
    is_overdue = timezone.now() - user.deletion_requested_at > RETRY_PERIOD

    for token in SocialToken.objects.filter(account__user=user).select_related("account"):
        with suppress_failure_if(is_overdue):
            revoke_provider_token(token)
    user.delete()
    if user.email:
        mail = DELETION_MAILS[user.language]
        with suppress_failure_if(is_overdue):
            user.email_user(mail.subject, mail.body)


@contextmanager
def suppress_failure_if(is_overdue: bool) -> Iterator[None]:
    try:
        yield
    except Exception:
        if not is_overdue:
            raise
        logger.exception("Skipped a purge step that still fails after %s.", RETRY_PERIOD)
