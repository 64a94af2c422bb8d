from datetime import date

import pytest
from django.core.management import call_command

from core.imports import ImportFileError, ImportReport
from lottery.models import WinningPeriod
from lottery.services.winning_numbers import import_winning_numbers
from lottery.tests.factories import (
    FEED_DESCRIPTION,
    WinningPeriodFactory,
    build_feed_item,
    build_ministry_feed,
)

pytestmark = pytest.mark.django_db

FEED = build_ministry_feed(build_feed_item())


def import_description(description):
    import_winning_numbers(data=build_ministry_feed(build_feed_item(description=description)))
    return WinningPeriod.objects.get()


def test_item_becomes_a_draft_with_computed_dates():
    period = import_description(FEED_DESCRIPTION)

    assert (period.period_id, period.is_published) == ("2026-07", False)
    assert (period.special, period.grand) == ("89996565", "91098182")
    assert period.first == ["54348835", "44991397", "06595111"]
    assert period.claim_end == date(2027, 1, 5)


def test_extra_sixth_numbers_are_read():
    period = import_description(FEED_DESCRIPTION + "<p>增開六獎：651、041</p>")

    assert period.extra_sixth == ["651", "041"]


def test_full_width_digits_are_normalized():
    period = import_description(FEED_DESCRIPTION.replace("89996565", "８９９９６５６５"))

    assert period.special == "89996565"


def test_second_import_changes_nothing():
    import_winning_numbers(data=FEED)

    assert import_winning_numbers(data=FEED) == ImportReport(unchanged_count=1)


def test_published_period_is_kept_and_the_difference_reported():
    WinningPeriodFactory(period_id="2026-07", special="11111111")

    report = import_winning_numbers(data=FEED, publish=True)

    assert WinningPeriod.objects.get().special == "11111111"
    assert "115年07-08月" in report.skipped_rows[0]


def test_draft_takes_the_numbers_and_keeps_its_dates():
    WinningPeriodFactory(period_id="2026-07", is_published=False, claim_end=date(2027, 1, 6))

    period = import_description(FEED_DESCRIPTION)

    assert (period.special, period.claim_end) == ("89996565", date(2027, 1, 6))


@pytest.mark.parametrize(
    ("title", "description", "expected_cause"),
    [
        ("115年 05~06月", FEED_DESCRIPTION.replace("89996565", "8999656"), "“8999656” is not 8"),
        ("115年 05~06月", FEED_DESCRIPTION.replace("、06595111", ""), "頭獎 has 2 numbers"),
        ("115年 05~06月", FEED_DESCRIPTION + "<p>增開六獎：65</p>", "“65” is not 3"),
        ("115年 05~06月", "", "特別獎 has 0 numbers"),
        ("115年 06~07月", FEED_DESCRIPTION, "does not name a period"),
        ("115年 07~08月", FEED_DESCRIPTION, "same period"),
    ],
)
def test_malformed_item_is_named_and_nothing_is_saved(title, description, expected_cause):
    malformed_item = build_feed_item(title=title, description=description)

    with pytest.raises(ImportFileError, match=rf"Item 2 \({title}\): .*{expected_cause}"):
        import_winning_numbers(data=build_ministry_feed(build_feed_item(), malformed_item))

    assert not WinningPeriod.objects.exists()


@pytest.mark.parametrize(
    ("data", "expected_cause"),
    [
        (b"", "not an RSS feed"),
        (b"<html><body>Sign in</body></html>", "not an RSS feed"),
        (FEED[:-20], "not well-formed"),
        (build_ministry_feed(), "no items"),
    ],
    ids=["empty", "html", "truncated", "no items"],
)
def test_other_file_is_rejected_with_its_cause(data, expected_cause):
    with pytest.raises(ImportFileError, match=expected_cause):
        import_winning_numbers(data=data)


def test_command_publishes_a_draft_with_the_publish_option(tmp_path):
    import_winning_numbers(data=FEED)
    path = tmp_path / "invoice.xml"
    path.write_bytes(FEED)

    call_command("import_winning_numbers", path, "--publish")

    assert WinningPeriod.objects.get().is_published
