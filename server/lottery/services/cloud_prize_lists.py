"""The lifecycle of cloud prize lists, apart from loading them."""

import hashlib

from dateutil.relativedelta import relativedelta
from django.core.exceptions import ValidationError
from django.core.files import File
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from core.imports import BYTES_PER_MEGABYTE
from lottery.models import CloudPrizeAmount, CloudPrizeList, WinningPeriod

MAX_FILE_MEGABYTES = 300
RETENTION_AFTER_CLAIM_END = relativedelta(years=1)


def validate_list_file_size(file: "File[bytes]") -> None:
    if file.size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE:
        raise ValidationError(f"The file exceeds the limit of {MAX_FILE_MEGABYTES} MB.")


def create_cloud_prize_list(
    *, period: WinningPeriod, amount_twd: int, file: "File[bytes]"
) -> CloudPrizeList:
    """Store `file` as a queued list, which `load_cloud_prize_list` then reads."""
    validate_list_file_size(file)
    return CloudPrizeList.objects.create(
        period=period, amount_twd=amount_twd, file=file, file_name=file.name or ""
    )


def list_missing_amounts(period: WinningPeriod) -> list[CloudPrizeAmount]:
    amounts = set(_filter_active_lists(period).values_list("amount_twd", flat=True))
    return [amount for amount in CloudPrizeAmount if amount not in amounts]


@transaction.atomic
def mark_cloud_prizes_complete(*, period_id: str, allow_missing_amounts: bool = False) -> None:
    """Start serving the period's lists. Phones then show every other cloud invoice as not won."""
    period = lock_period(period_id)
    if period.cloud_prize_lists.filter(status__in=CloudPrizeList.PENDING_STATUSES).exists():
        raise ValidationError("A list is still loading. Wait until it has finished.")
    missing_amounts = list_missing_amounts(period)
    if len(missing_amounts) == len(CloudPrizeAmount):
        raise ValidationError("No list has been loaded for this period.")
    if missing_amounts and not allow_missing_amounts:
        labels = " or ".join(str(amount.label) for amount in missing_amounts)
        raise ValidationError(f"No list has been loaded for {labels}.")
    save_cloud_prize_version(period, compute_cloud_prize_version(period))


@transaction.atomic
def delete_cloud_prize_lists(*, prize_lists: QuerySet[CloudPrizeList]) -> None:
    """Delete `prize_lists`. A period that loses an active list is no longer complete."""
    for period_id in sorted(set(prize_lists.values_list("period_id", flat=True))):
        period = lock_period(period_id)
        prize_lists.filter(period=period).delete()
        if period.cloud_prize_version not in ("", compute_cloud_prize_version(period)):
            save_cloud_prize_version(period, "")


def delete_expired_cloud_prize_lists() -> None:
    cutoff_date = timezone.localdate() - RETENTION_AFTER_CLAIM_END
    delete_cloud_prize_lists(
        prize_lists=CloudPrizeList.objects.filter(period__claim_end__lt=cutoff_date)
    )


def lock_period(period_id: str) -> WinningPeriod:
    """Serialize changes to the period's active lists until the transaction ends."""
    return WinningPeriod.objects.select_for_update(no_key=True).get(period_id=period_id)


def compute_cloud_prize_version(period: WinningPeriod) -> str:
    digest = hashlib.sha256()
    for prize_list in _filter_active_lists(period).order_by("amount_twd"):
        digest.update(f"{prize_list.amount_twd}:{prize_list.checksum}\n".encode())
    return digest.hexdigest()[:16]


def save_cloud_prize_version(period: WinningPeriod, version: str) -> None:
    period.cloud_prize_version = version
    period.save(update_fields=["cloud_prize_version", "updated_at"])


def _filter_active_lists(period: WinningPeriod) -> QuerySet[CloudPrizeList]:
    return period.cloud_prize_lists.filter(status=CloudPrizeList.Status.ACTIVE)
