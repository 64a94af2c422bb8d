"""Dates as operators, spreadsheets and Taiwanese feeds write them."""

import re
import unicodedata
from datetime import UTC, date, datetime
from functools import lru_cache

from dateutil import parser
from django.utils import timezone

ROC_YEAR_OFFSET = 1911
SUPPORTED_YEARS = range(2000, 2100)
MAX_TEXT_LENGTH = 64

YEAR_FIRST_PATTERNS = (
    re.compile(
        r"(?:中華)?(?:民國)?\s*(\d{3,4})\s*[-/.年]\s*(\d\d?)\s*[-/.月]\s*(\d\d?)(?!\d)\s*日?T?"
    ),
    re.compile(r"(\d{3,4})(\d\d)(\d\d)(?!\d)T?"),
)
GREGORIAN_YEAR_PATTERN = re.compile(r"(?<!\d)20\d\d(?!\d)")
SPREADSHEET_SERIAL_PATTERN = re.compile(r"[4-7]\d{4}(\.0+)?")
CHINESE_WEEKDAY_PATTERN = re.compile(
    r"\((?:星期|週)?[一二三四五六日]\)|(?:星期|週)[一二三四五六日]"
)
CHINESE_TIME_PATTERN = re.compile(r"(上午|下午)\s*([\d:]+)")
MERIDIEMS = {"上午": "AM", "下午": "PM"}
# dateutil would invert the sign of "GMT+8".
OFFSET_PREFIX_PATTERN = re.compile(r"(?:GMT|UTC)(?=[+-])")
# The zone names of RFC 822, except that Taiwanese servers mean their own zone by CST.
UTC_OFFSET_HOURS = {
    "CST": 8,
    "EDT": -4,
    "EST": -5,
    "CDT": -5,
    "MDT": -6,
    "MST": -7,
    "PDT": -7,
    "PST": -8,
}


def parse_date(text: str) -> date:
    return timezone.localdate(parse_datetime(text))


@lru_cache(maxsize=1024)
def parse_datetime(text: str) -> datetime:
    """Return an aware datetime, in Taiwan time unless `text` names a zone.

    A three-digit year is an ROC year. Raises `ValueError`, with a message for the operator, if
    `text` is no date or has several readings, as a two-digit year or `01/02/2027` does.
    """
    if SPREADSHEET_SERIAL_PATTERN.fullmatch(text):
        raise ValueError(f'"{text}" is a spreadsheet day number. Format the column as dates.')
    invalid_date_error = ValueError(
        f'"{text:.{MAX_TEXT_LENGTH}}" is not a valid date with a full year, '
        "such as 2027-01-31 or 116/01/31."
    )
    normalized_text = _normalize_date_text(text)
    if len(text) > MAX_TEXT_LENGTH or not GREGORIAN_YEAR_PATTERN.search(normalized_text):
        raise invalid_date_error
    is_year_first = bool(GREGORIAN_YEAR_PATTERN.match(normalized_text))
    try:
        # The two readings differ if the day and the month can be swapped, or if one is missing.
        value = _parse_with_default(normalized_text, is_day_first=False, default_number=1)
        alternative = _parse_with_default(
            normalized_text, is_day_first=not is_year_first, default_number=3
        )
        is_ambiguous = value.timestamp() != alternative.timestamp()
    except (ValueError, KeyError, ArithmeticError) as error:
        raise invalid_date_error from error
    if value.year not in SUPPORTED_YEARS:
        raise invalid_date_error
    if is_ambiguous:
        raise ValueError(f'"{text}" is ambiguous. Write the year, month and day: 2027-01-31.')
    return value


def _normalize_date_text(text: str) -> str:
    """Convert Chinese notation and a leading ROC date into what dateutil reads."""
    text = CHINESE_WEEKDAY_PATTERN.sub(" ", unicodedata.normalize("NFKC", text)).strip()
    text = CHINESE_TIME_PATTERN.sub(lambda match: f"{match[2]} {MERIDIEMS[match[1]]}", text)
    text = OFFSET_PREFIX_PATTERN.sub("", text)
    for pattern in YEAR_FIRST_PATTERNS:
        if match := pattern.match(text):
            year, month, day = map(int, match.groups())
            gregorian_year = year + ROC_YEAR_OFFSET if year < 1000 else year
            return f"{gregorian_year}-{month:02}-{day:02} {text[match.end() :]}"
    return text


def _parse_with_default(text: str, *, is_day_first: bool, default_number: int) -> datetime:
    default = datetime(1, default_number, default_number, tzinfo=UTC)
    return parser.parse(text, default=default, dayfirst=is_day_first, tzinfos=_get_offset_seconds)


def _get_offset_seconds(zone_name: str | None, offset_seconds: int | None) -> int:
    return UTC_OFFSET_HOURS[zone_name or "CST"] * 3600 if offset_seconds is None else offset_seconds
