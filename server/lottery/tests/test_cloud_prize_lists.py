from datetime import UTC, datetime

import pytest
from django.core.exceptions import ValidationError

from lottery.models import CloudPrizeAmount, CloudPrizeBucket
from lottery.services.cloud_prize_lists import mark_cloud_prizes_complete
from lottery.tasks import delete_expired_cloud_prize_lists
from lottery.tests.cloud_prize_files import load_list, mark_complete, queue_list, read_version


def test_period_with_every_amount_has_a_version_only_once_marked_complete(period):
    for amount_twd in CloudPrizeAmount.values:
        load_list(period, f"AA{amount_twd:08}".encode(), amount_twd)
    assert read_version(period) == ""

    mark_cloud_prizes_complete(period_id=period.period_id)

    assert read_version(period) != ""


def test_marking_complete_names_the_missing_amounts(period):
    load_list(period, b"AA11111111", 500)
    load_list(period, b"BB22222222", 2000)

    with pytest.raises(ValidationError, match="1,000,000 TWD or 800 TWD"):
        mark_cloud_prizes_complete(period_id=period.period_id)


def test_period_without_lists_cannot_be_marked_complete(period):
    with pytest.raises(ValidationError, match="No list"):
        mark_complete(period)


def test_period_with_a_pending_list_cannot_be_marked_complete(period):
    load_list(period, b"AA11111111", 500)
    queue_list(period, b"BB22222222", 800)

    with pytest.raises(ValidationError, match="still loading"):
        mark_complete(period)


def test_file_above_the_size_limit_is_rejected(period, monkeypatch):
    monkeypatch.setattr("lottery.services.cloud_prize_lists.MAX_FILE_MEGABYTES", 1)

    with pytest.raises(ValidationError, match="limit of 1 MB"):
        queue_list(period, b"AA11111111\n" * 100_000)


@pytest.mark.parametrize(("day", "expected_bucket_count"), [(5, 1), (6, 0)])
def test_lists_are_deleted_a_year_after_claim_end(period, time_machine, day, expected_bucket_count):
    load_list(period, b"AA11111111")
    mark_complete(period)
    time_machine.move_to(datetime(2028, 3, day, tzinfo=UTC).timestamp())

    delete_expired_cloud_prize_lists()

    assert CloudPrizeBucket.objects.count() == expected_bucket_count
    assert bool(read_version(period)) == bool(expected_bucket_count)
