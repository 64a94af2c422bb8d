import logging

from celery import shared_task
from django.core.management import call_command

from accounts.deletion import purge_account
from accounts.device_sessions import delete_expired_device_sessions
from accounts.models import User

logger = logging.getLogger(__name__)


@shared_task
def purge_deleted_accounts() -> None:
    deleted_users = User.objects.filter(deletion_requested_at__isnull=False)
    for user_id in deleted_users.order_by("deletion_requested_at").values_list("id", flat=True):
        try:
            purge_account(user_id=user_id)
        except Exception:
            logger.warning("Purge of user_id=%s failed and will repeat.", user_id, exc_info=True)


@shared_task
def delete_expired_credentials() -> None:
    delete_expired_device_sessions()
    call_command("cleartokens")
    call_command("clearsessions")
