from django.db import transaction
from django.db.models import QuerySet
from django.db.models.functions import Now

from core.changes import notify_content_changed
from core.imports import FileImporter, ImportReport
from lottery.ministry_feed import parse_ministry_feed
from lottery.models import WinningPeriod


@transaction.atomic
def import_winning_numbers(*, data: bytes, publish: bool = False) -> ImportReport:
    """Import the ministry's feed. A published period is never changed; a draft keeps its dates."""
    periods = parse_ministry_feed(data)
    stored_periods = WinningPeriod.objects.select_for_update().in_bulk(
        [period.period_id for period in periods]
    )
    created_count = updated_count = unchanged_count = 0
    conflicts = []

    for period in periods:
        period.is_published = publish
        stored_period = stored_periods.get(period.period_id)
        if stored_period is None:
            period.save(force_insert=True)
            created_count += 1
            continue
        has_same_numbers = _list_numbers(period) == _list_numbers(stored_period)
        if has_same_numbers and (stored_period.is_published or not publish):
            unchanged_count += 1
        elif stored_period.is_published:
            conflicts.append(f"{period}: the published numbers differ from the feed and were kept.")
        else:
            period.save(
                update_fields=[
                    "special",
                    "grand",
                    "first",
                    "extra_sixth",
                    "is_published",
                    "updated_at",
                ]
            )
            updated_count += 1

    return ImportReport(
        created_count=created_count,
        updated_count=updated_count,
        unchanged_count=unchanged_count,
        skipped_rows=conflicts,
    )


def publish_periods(*, periods: QuerySet[WinningPeriod]) -> int:
    """Publish the drafts among `periods` and return their count."""
    period_count = periods.filter(is_published=False).update(is_published=True, updated_at=Now())
    notify_content_changed(WinningPeriod.content_topic)
    return period_count


def _list_numbers(period: WinningPeriod) -> list[str]:
    return [period.special, period.grand, *sorted(period.first), *sorted(period.extra_sixth)]


winning_number_importer = FileImporter(
    kind="winning numbers", max_file_megabytes=1, import_data=import_winning_numbers
)
