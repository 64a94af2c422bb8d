"""Imports registered feeds as drafts."""

from datetime import timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from core.imports import ImportFileError, ImportReport
from lottery.services.winning_numbers import import_winning_numbers, winning_number_importer
from news.feed_parser import parse_news_feed
from news.services import news_importer, save_articles
from operations.download import download_feed
from operations.draws import is_draw_afternoon
from operations.models import Feed

# A minute short of an hour, so that the Beat run an hour after a poll finds the feed due.
POLL_INTERVAL = timedelta(minutes=59)
# Keys that have left a feed are remembered in case its server returns an older copy.
MAX_FORMER_KEY_COUNT = 1000
MAX_RESULT_LENGTH = 2000


def list_due_feed_ids() -> list[int]:
    is_due = Q(last_polled_at=None) | Q(last_polled_at__lte=timezone.now() - POLL_INTERVAL)
    if is_draw_afternoon():
        is_due |= Q(kind=Feed.Kind.WINNING_NUMBERS)
    return list(Feed.objects.filter(is_due, is_enabled=True).values_list("id", flat=True))


def poll_feed(*, feed: Feed) -> None:
    """Import the feed's new items and store the result, or the cause of a failure."""
    # This result remains if the worker is killed or the import raises an unexpected error.
    _store_result(feed, Feed.Status.FAILED, "The check has not finished.")
    try:
        report = _poll_news(feed) if feed.kind == Feed.Kind.NEWS else _poll_winning_numbers(feed)
    except ImportFileError as error:
        _store_result(feed, Feed.Status.FAILED, str(error))
    else:
        status = Feed.Status.INCOMPLETE if report.skipped_rows else Feed.Status.SUCCEEDED
        _store_result(feed, status, "\n".join([report.format_summary(), *report.skipped_rows]))


def _store_result(feed: Feed, status: Feed.Status, result: str) -> None:
    Feed.objects.filter(id=feed.id).update(
        last_polled_at=timezone.now(),
        last_status=status,
        # The result quotes the feed, and PostgreSQL rejects null characters.
        last_result=result[:MAX_RESULT_LENGTH].replace("\0", ""),
    )


def _poll_winning_numbers(feed: Feed) -> ImportReport:
    data = download_feed(url=feed.url, max_megabytes=winning_number_importer.max_file_megabytes)
    return import_winning_numbers(data=data)


def _poll_news(feed: Feed) -> ImportReport:
    data = download_feed(url=feed.url, max_megabytes=news_importer.max_file_megabytes)
    parsed_feed = parse_news_feed(data=data, language=feed.language, category=feed.category)
    current_keys = {article.import_key for article in parsed_feed.articles}
    former_keys = [key for key in feed.seen_import_keys if key not in current_keys]
    with transaction.atomic():
        Feed.objects.filter(id=feed.id).update(
            seen_import_keys=[*current_keys, *former_keys[:MAX_FORMER_KEY_COUNT]]
        )
        return save_articles(parsed_feed=parsed_feed, ignored_keys=feed.seen_import_keys)
