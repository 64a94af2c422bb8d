import pytest

from deals.weekdays import parse_weekdays


@pytest.mark.parametrize(
    ("text", "expected_weekdays"),
    [
        ("Mon-Fri", [1, 2, 3, 4, 5]),
        ("weekdays", [1, 2, 3, 4, 5]),
        ("週一至週五", [1, 2, 3, 4, 5]),
        ("平日", [1, 2, 3, 4, 5]),
        ("SUN, sat", [6, 7]),
        ("星期六、日", [6, 7]),
        ("Tuesdays and Thursdays", [2, 4]),
        ("每週三", [3]),
        ("Friday to Monday", [1, 5, 6, 7]),
        ("1,3,5", [1, 3, 5]),
        ("Every day", []),
        ("每日", []),
    ],
)
def test_reads_each_spelling(text, expected_weekdays):
    assert parse_weekdays(text) == expected_weekdays


@pytest.mark.parametrize("text", ["holidays", "except Mon", "0,6", "Mon-", "2027-01-05", "1月5日"])
def test_refuses_other_text(text):
    with pytest.raises(ValueError, match="is not a list of weekdays"):
        parse_weekdays(text)
