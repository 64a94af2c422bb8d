from datetime import date

import pytest

from core.imports import record_import_run
from core.languages import Language
from deals.tests.factories import DealFactory
from lottery.tests.factories import WinningPeriodFactory
from news.tests.factories import NewsItemFactory
from operations.models import Feed
from operations.tests.factories import FeedFactory

COMPLETE_TITLE = dict.fromkeys(Language.values, "Tea")


@pytest.fixture(autouse=True)
def publish_latest_period(db, time_machine):
    time_machine.move_to("2027-01-24T23:00+08:00")
    WinningPeriodFactory(period_id="2026-09", cloud_prize_version="1")


@pytest.fixture
def list_titles(operator_client):
    return lambda: [item.title for item in operator_client.get("/admin/").context["action_items"]]


def test_shows_the_empty_state_without_action_items(operator_client):
    assert "All up to date" in operator_client.get("/admin/").text


@pytest.mark.parametrize(
    ("now", "expected_title"),
    [
        ("2027-01-25T09:00+08:00", "The draw is this afternoon"),
        ("2027-01-25T15:00+08:00", "Winning numbers are overdue"),
    ],
)
def test_lists_missing_numbers(list_titles, time_machine, now, expected_title):
    time_machine.move_to(now)

    assert list_titles() == [expected_title]


def test_lists_draft_numbers_before_routine_items(list_titles):
    DealFactory(is_published=False)
    WinningPeriodFactory(period_id="2026-07", is_published=False)

    assert list_titles() == [
        "Winning numbers are waiting as a draft",
        "1 deal waiting to be published",
    ]


def test_lists_incomplete_cloud_prizes_only_while_claimable(list_titles, time_machine):
    time_machine.move_to("2027-01-25T15:00+08:00")
    WinningPeriodFactory(period_id="2026-11")
    WinningPeriodFactory(period_id="2026-01")

    assert list_titles() == ["Cloud prize lists are not complete for Nov–Dec 2026 (115年11-12月)"]


def test_lists_failed_feeds_and_imports(list_titles):
    FeedFactory(last_status=Feed.Status.FAILED)
    record_import_run(kind="news", source_name="feed.xml", is_successful=False, message="Cut off.")

    assert list_titles() == ["The feed “Labor news” failed", "1 import run failed"]


def test_expired_deal_has_no_action_item(list_titles):
    DealFactory(valid_to=date(2027, 1, 23))
    DealFactory(valid_to=date(2027, 1, 23), is_published=False)

    assert list_titles() == []


def test_each_content_item_links_to_exactly_its_rows(operator_client):
    DealFactory(title=COMPLETE_TITLE)
    expected_rows = {
        "1 deal ending within 3 days": [
            DealFactory(title=COMPLETE_TITLE, valid_to=date(2027, 1, 27))
        ],
        "1 deal waiting to be published": [DealFactory(is_published=False)],
        "1 deal with missing translations": [DealFactory()],
        "1 article waiting to be published": [NewsItemFactory(is_published=False)],
        "1 article with missing translations": [NewsItemFactory()],
    }

    linked_rows = {
        item.title: list(operator_client.get(item.url).context["cl"].result_list)
        for item in operator_client.get("/admin/").context["action_items"]
    }

    assert linked_rows == expected_rows


def test_coverage_is_the_share_of_visible_content(operator_client):
    DealFactory(title=COMPLETE_TITLE)
    NewsItemFactory()
    NewsItemFactory(is_published=False)

    coverage = operator_client.get("/admin/").context["language_coverage"]

    percents = {entry.language: entry.percent for entry in coverage}
    assert (percents["en"], percents["th"]) == (100, 50)


def test_omits_items_that_the_user_may_not_open(operator, list_titles):
    DealFactory(is_published=False)
    operator.groups.clear()

    assert list_titles() == []
