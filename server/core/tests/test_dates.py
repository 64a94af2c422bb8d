from datetime import UTC, date, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from core.dates import ROC_YEAR_OFFSET, parse_date, parse_datetime


@pytest.mark.parametrize(
    "text",
    [
        "2027-01-31",
        "2027/1/31",
        "2027.1.31",
        "20270131",
        "2027年1月31日",
        "2027/1/31（日）",
        "2027-01-31 00:00:00",
        "116/1/31",
        "0116-01-31",
        "1160131",
        "民國116年1月31日",
        "１１６／０１／３１",
        "31/1/2027",
        "1/31/2027",
        "31 Jan 2027",
        "January 31, 2027",
    ],
)
def test_reads_each_spelling(text):
    assert parse_date(text) == date(2027, 1, 31)


@given(st.dates(date(2011, 1, 1), date(2099, 12, 31)), st.sampled_from("/-."))
def test_roc_date_equals_its_gregorian_date(day, separator):
    parts = (day.year - ROC_YEAR_OFFSET, day.month, day.day)
    assert parse_date(separator.join(map(str, parts))) == day


@pytest.mark.parametrize("text", ["01/02/2027", "2027-01", "2027", "January 2027"])
def test_refuses_several_readings(text):
    with pytest.raises(ValueError, match="ambiguous"):
        parse_date(text)


@pytest.mark.parametrize(
    "text",
    ["16/1/31", "99/12/31", "1/31", "1/31/116", "116/2/30", "116/13/1", "1916-01-31", "x"],
)
def test_refuses_an_invalid_date(text):
    with pytest.raises(ValueError, match="not a valid date"):
        parse_date(text)


def test_names_a_spreadsheet_serial_number():
    with pytest.raises(ValueError, match="Format the column as dates"):
        parse_date("46418")


@pytest.mark.parametrize(
    "text",
    [
        "Tue, 06 Oct 2026 07:20:00 GMT",
        "Tue, 06 Oct 2026 15:20:00 +0800",
        "Tue, 06 Oct 2026 15:20:00 CST",
        "Tue, 06 Oct 2026 15:20:00 GMT+8",
        "Tue, 06 Oct 2026 03:20:00 EDT",
        "2026-10-06T07:20:00Z",
        "2026/10/6 15:20",
        "115/10/6 下午 03:20:00",
    ],
)
def test_time_is_taiwanese_unless_a_zone_is_named(text):
    assert parse_datetime(text) == datetime(2026, 10, 6, 7, 20, tzinfo=UTC)
