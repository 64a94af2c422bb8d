from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from lottery.models import CloudPrizeList
from lottery.services import cloud_prize_lists, cloud_prize_loading

# Leaves a new list to the process that created it.
RESUME_DELAY = timedelta(minutes=1)


@shared_task
def load_cloud_prize_list(list_id: int) -> None:
    cloud_prize_loading.load_cloud_prize_list(list_id=list_id)


@shared_task
def resume_cloud_prize_loads() -> None:
    """Enqueue pending lists again: Redis may have been unreachable, or their worker killed."""
    pending_lists = CloudPrizeList.objects.filter(
        status__in=CloudPrizeList.PENDING_STATUSES, updated_at__lt=timezone.now() - RESUME_DELAY
    )
    for list_id in pending_lists.values_list("pk", flat=True):
        load_cloud_prize_list.delay(list_id)


@shared_task
def delete_expired_cloud_prize_lists() -> None:
    cloud_prize_lists.delete_expired_cloud_prize_lists()
