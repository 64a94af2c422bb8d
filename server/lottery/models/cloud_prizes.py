from functools import partial
from typing import Any
from uuid import uuid4

from django.contrib.postgres.fields import ArrayField
from django.db import models, transaction
from django.db.models import Q
from django.db.models.signals import pre_delete
from django.dispatch import receiver

from lottery.models.winning_periods import WinningPeriod
from lottery.periods import format_period


class CloudPrizeAmount(models.IntegerChoices):
    TWD_1_000_000 = 1_000_000, "1,000,000 TWD"
    TWD_2_000 = 2_000, "2,000 TWD"
    TWD_800 = 800, "800 TWD"
    TWD_500 = 500, "500 TWD"


def generate_upload_path(instance: models.Model, file_name: str) -> str:
    """Discard `file_name`, whose extension would decide the stored file's content type."""
    return f"cloud-prize-lists/{uuid4().hex}"


class CloudPrizeList(models.Model):
    """One upload of the numbers that won one amount in one period. Only active lists are served."""

    class Status(models.TextChoices):
        QUEUED = "queued", "Waiting"
        LOADING = "loading", "Loading"
        ACTIVE = "active", "Loaded"
        FAILED = "failed", "Failed"

    PENDING_STATUSES = (Status.QUEUED, Status.LOADING)

    period = models.ForeignKey(
        WinningPeriod, on_delete=models.CASCADE, related_name="cloud_prize_lists"
    )
    amount_twd = models.PositiveIntegerField("prize", choices=CloudPrizeAmount)
    file = models.FileField(upload_to=generate_upload_path)
    file_name = models.CharField(max_length=255)
    status = models.CharField(max_length=8, choices=Status, default=Status.QUEUED)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    progress_percent = models.PositiveSmallIntegerField(default=0)
    number_count = models.PositiveIntegerField(default=0)
    # SHA-256 of the sorted numbers, so it does not depend on the file's format.
    checksum = models.CharField(max_length=64, blank=True)
    error_message = models.TextField("problem", blank=True)
    created_at = models.DateTimeField("uploaded", auto_now_add=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        ordering = ["-id"]
        constraints = [
            models.UniqueConstraint(
                name="cloud_prize_list_one_active",
                fields=["period", "amount_twd"],
                condition=Q(status="active"),
            )
        ]

    def __str__(self) -> str:
        return f"{self.get_amount_twd_display()}, {format_period(self.period_id)}"

    def delete_file_on_commit(self) -> None:
        if self.file.name:
            transaction.on_commit(partial(self.file.storage.delete, self.file.name), robust=True)


class CloudPrizeBucket(models.Model):
    """The numbers of a list that share a prefix: `AB12300045` is suffix 45 under `AB123`."""

    pk = models.CompositePrimaryKey("prize_list", "prefix")
    # Deleted by `delete_list_contents`: with CASCADE, the admin would load every row to list it.
    prize_list = models.ForeignKey(
        CloudPrizeList, on_delete=models.DO_NOTHING, related_name="buckets", db_index=False
    )
    prefix = models.CharField(max_length=5, db_collation="C")
    suffixes = ArrayField(models.IntegerField())

    def __str__(self) -> str:
        return self.prefix


@receiver(pre_delete, sender=CloudPrizeList)
def delete_list_contents(instance: CloudPrizeList, **kwargs: Any) -> None:
    instance.buckets.all().delete()
    instance.delete_file_on_commit()
