"""Loads a queued cloud prize list and replaces its predecessor in one transaction."""

import hashlib
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from django.db import connection, transaction

from core.imports import ImportFileError, record_import_run
from lottery.cloud_prize_file import ReadProgress, SuffixesByPrefix, read_cloud_prize_file
from lottery.models import CloudPrizeBucket, CloudPrizeList
from lottery.services.cloud_prize_lists import (
    compute_cloud_prize_version,
    lock_period,
    save_cloud_prize_version,
)

MAX_ATTEMPT_COUNT = 3
ADVISORY_LOCK_NAMESPACE = 1


def load_cloud_prize_list(
    *, list_id: int, on_progress: Callable[[ReadProgress], None] | None = None
) -> None:
    """Make a pending list active or failed. Do nothing while another process is loading it."""
    pending_lists = CloudPrizeList.objects.filter(
        pk=list_id, status__in=CloudPrizeList.PENDING_STATUSES
    )

    def report_progress(progress: ReadProgress) -> None:
        pending_lists.update(progress_percent=progress.percent, number_count=progress.number_count)
        if on_progress:
            on_progress(progress)

    with _try_lock_list(list_id) as is_locked:
        prize_list = pending_lists.first()
        if not is_locked or prize_list is None:
            return
        if prize_list.attempt_count >= MAX_ATTEMPT_COUNT:
            _fail_list(
                prize_list,
                f"Loading was interrupted {MAX_ATTEMPT_COUNT} times. "
                "Check the worker's log and memory limit, then upload the file again.",
            )
            return
        pending_lists.update(
            status=CloudPrizeList.Status.LOADING, attempt_count=prize_list.attempt_count + 1
        )
        try:
            with prize_list.file.open("rb") as file:
                suffixes_by_prefix = read_cloud_prize_file(
                    file, period_id=prize_list.period_id, report_progress=report_progress
                )
        except ImportFileError as error:
            _fail_list(prize_list, str(error))
        else:
            _activate_list(prize_list, suffixes_by_prefix)


@contextmanager
def _try_lock_list(list_id: int) -> Iterator[bool]:
    """Yield whether the lock was acquired. PostgreSQL releases it if the process is killed."""
    lock_key = [ADVISORY_LOCK_NAMESPACE, list_id]
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_lock(%s, %s)", lock_key)
        (is_locked,) = cursor.fetchone()
        try:
            yield is_locked
        finally:
            if is_locked:
                cursor.execute("SELECT pg_advisory_unlock(%s, %s)", lock_key)


@transaction.atomic
def _activate_list(prize_list: CloudPrizeList, suffixes_by_prefix: SuffixesByPrefix) -> None:
    period = lock_period(prize_list.period_id)
    amount_lists = period.cloud_prize_lists.filter(amount_twd=prize_list.amount_twd)
    # The operator or a later upload may have deleted the list while its file was being read.
    if not amount_lists.filter(pk=prize_list.pk).exists():
        return
    amount_lists.filter(pk__lt=prize_list.pk).delete()

    number_count = sum(map(len, suffixes_by_prefix.values()))
    checksum = _copy_buckets(prize_list, suffixes_by_prefix)
    amount_lists.filter(pk=prize_list.pk).update(
        status=CloudPrizeList.Status.ACTIVE, number_count=number_count, checksum=checksum, file=""
    )
    if period.cloud_prize_version:
        save_cloud_prize_version(period, compute_cloud_prize_version(period))
    _finish_load(prize_list, is_successful=True, message=f"Numbers found: {number_count:,}.")


@transaction.atomic
def _fail_list(prize_list: CloudPrizeList, message: str) -> None:
    CloudPrizeList.objects.filter(pk=prize_list.pk).update(
        status=CloudPrizeList.Status.FAILED, error_message=message, file=""
    )
    _finish_load(prize_list, is_successful=False, message=message)


def _finish_load(prize_list: CloudPrizeList, *, is_successful: bool, message: str) -> None:
    prize_list.delete_file_on_commit()
    record_import_run(
        kind="cloud prizes",
        source_name=str(prize_list),
        is_successful=is_successful,
        message=message,
    )


def _copy_buckets(prize_list: CloudPrizeList, suffixes_by_prefix: SuffixesByPrefix) -> str:
    """Insert the buckets with COPY, which the ORM lacks, and return their checksum."""
    digest = hashlib.sha256()
    table_name = CloudPrizeBucket._meta.db_table
    statement = f"COPY {table_name} (prize_list_id, prefix, suffixes) FROM STDIN"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for prefix, suffixes in suffixes_by_prefix.items():
            array_literal = "{" + ",".join(map(str, suffixes)) + "}"
            copy.write_row((prize_list.pk, prefix, array_literal))
            digest.update((prefix + array_literal).encode())
    return digest.hexdigest()
