from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.utils import timezone

from core.imports import ImportFileError
from lottery.models import WinningPeriod
from lottery.tests.factories import WinningPeriodFactory, build_feed_item, build_ministry_feed
from news.models import NewsItem
from news.tests.factories import build_rss, build_rss_item
from operations.models import Feed
from operations.polling import list_due_feed_ids
from operations.tasks import poll_due_feeds, poll_feed
from operations.tests.factories import FeedFactory

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def download_mock(monkeypatch):
    mock = Mock(return_value=build_rss(build_rss_item()))
    monkeypatch.setattr("operations.polling.download_feed", mock)
    return mock


def test_new_installation_sends_no_request(download_mock):
    poll_due_feeds()

    download_mock.assert_not_called()


def test_news_arrives_as_drafts():
    FeedFactory(category="labor")

    poll_due_feeds()

    assert NewsItem.objects.filter_drafts().get().category == "labor"
    assert Feed.objects.get(last_status=Feed.Status.SUCCEEDED).last_result.startswith("1 created")


def test_deleted_draft_does_not_return_after_an_empty_response(download_mock):
    feed = FeedFactory()
    poll_feed(feed.id)
    NewsItem.objects.get().delete()
    download_mock.side_effect = [build_rss(), download_mock.return_value]

    poll_feed(feed.id)
    poll_feed(feed.id)

    assert not NewsItem.objects.exists()


def test_winning_numbers_arrive_as_a_draft(download_mock):
    download_mock.return_value = build_ministry_feed(build_feed_item())

    poll_feed(FeedFactory(kind=Feed.Kind.WINNING_NUMBERS).id)

    assert not WinningPeriod.objects.get(period_id="2026-07").is_published


def test_feed_reports_but_never_changes_a_published_period(download_mock):
    WinningPeriodFactory(period_id="2026-07", special="11111111")
    download_mock.return_value = build_ministry_feed(build_feed_item())

    poll_feed(FeedFactory(kind=Feed.Kind.WINNING_NUMBERS).id)

    assert WinningPeriod.objects.get().special == "11111111"
    assert "differ" in Feed.objects.get(last_status=Feed.Status.INCOMPLETE).last_result


def test_failure_is_stored_and_other_feeds_are_still_polled(download_mock):
    FeedFactory.create_batch(2)
    download_mock.side_effect = [ImportFileError("Status 503."), download_mock.return_value]

    poll_due_feeds()

    assert Feed.objects.get(last_status=Feed.Status.FAILED).last_result == "Status 503."
    assert NewsItem.objects.count() == 1


def test_interrupted_poll_is_shown_and_loses_no_item(monkeypatch):
    feed = FeedFactory()
    with monkeypatch.context() as patch:
        patch.setattr("operations.polling.save_articles", Mock(side_effect=SystemExit))
        with pytest.raises(SystemExit):
            poll_feed(feed.id)
    assert Feed.objects.get().last_status == Feed.Status.FAILED

    poll_feed(feed.id)

    assert NewsItem.objects.count() == 1


def test_disabled_feed_is_not_due():
    FeedFactory(is_enabled=False)

    assert list_due_feed_ids() == []


@pytest.mark.parametrize(
    ("now", "kind", "age_minutes", "is_due"),
    [
        ("2027-01-08T13:30+08:00", Feed.Kind.NEWS, 60, True),
        ("2027-01-08T13:30+08:00", Feed.Kind.WINNING_NUMBERS, 30, False),
        ("2027-01-25T13:30+08:00", Feed.Kind.WINNING_NUMBERS, 2, True),
        ("2027-01-25T13:30+08:00", Feed.Kind.NEWS, 2, False),
        ("2027-01-25T09:00+08:00", Feed.Kind.WINNING_NUMBERS, 2, False),
        ("2027-02-25T13:30+08:00", Feed.Kind.WINNING_NUMBERS, 2, False),
    ],
)
def test_polls_hourly_and_often_on_a_draw_afternoon(time_machine, now, kind, age_minutes, is_due):
    time_machine.move_to(now)
    feed = FeedFactory(kind=kind, last_polled_at=timezone.now() - timedelta(minutes=age_minutes))

    assert (feed.id in list_due_feed_ids()) == is_due


def test_admin_polls_on_request_and_shows_the_result(
    operator_client, django_capture_on_commit_callbacks
):
    feed = FeedFactory()
    values = Feed.objects.values("name", "url", "kind", "language", "category").get()

    with django_capture_on_commit_callbacks(execute=True):
        operator_client.post(
            f"/admin/operations/feed/{feed.id}/change/",
            {**values, "operations_feed_save_and_poll": ""},
        )

    assert "1 created" in operator_client.get("/admin/operations/feed/").text
