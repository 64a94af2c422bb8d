from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lottery.periods import (
    PeriodSchedule,
    find_period_id,
    format_period,
    get_latest_drawn_period_id,
    get_period_id,
    get_period_schedule,
    shift_period_id,
)

dates = st.dates(date(2012, 1, 1), date(2098, 12, 31))


@pytest.mark.parametrize(
    ("period_id", "expected_dates"),
    [
        ("2026-09", ["2026-11-25", "2026-12-06", "2027-03-05"]),
        ("2025-11", ["2026-01-25", "2026-02-06", "2026-05-05"]),
        ("2026-01", ["2026-03-25", "2026-04-06", "2026-07-06"]),
        ("2026-03", ["2026-05-25", "2026-06-06", "2026-09-07"]),
    ],
)
def test_schedule_equals_the_published_dates(period_id, expected_dates):
    expected = PeriodSchedule(*map(date.fromisoformat, expected_dates))

    assert get_period_schedule(period_id) == expected


@given(dates)
def test_claim_window_ends_on_a_weekday(day):
    assert get_period_schedule(get_period_id(day)).claim_end.isoweekday() <= 5


@given(dates)
def test_latest_drawn_period_is_followed_by_an_undrawn_one(today):
    period_id = get_latest_drawn_period_id(today)
    next_period_id = shift_period_id(period_id, 1)

    assert get_period_schedule(period_id).draw_date <= today
    assert get_period_schedule(next_period_id).draw_date > today


@given(dates)
def test_formatted_period_is_parsed_back(day):
    assert find_period_id(format_period(get_period_id(day))) == get_period_id(day)


@pytest.mark.parametrize("text", ["115年 08~09月", "115年 07~10月", "2026年 07~08月", "July"])
def test_text_without_a_valid_period_gives_none(text):
    assert find_period_id(text) is None
