"""Parser of the Ministry of Finance's RSS feed of winning numbers."""

import io
import re
import unicodedata
from dataclasses import asdict

import feedparser
import html_text
from django.core.exceptions import ValidationError

from core.imports import ImportFileError
from lottery.models import WinningPeriod
from lottery.models.winning_periods import FIRST_NUMBER_COUNT
from lottery.periods import find_period_id, get_period_schedule

PRIZE_LABEL_PATTERN = re.compile(r"(特別獎|特獎|頭獎|增開六獎)\s*:")
NUMBER_SEPARATOR_PATTERN = re.compile(r"[、,;\s]+")


def parse_ministry_feed(data: bytes) -> list[WinningPeriod]:
    """Return an unsaved period per item. Raise `ImportFileError` naming every malformed item."""
    # A stream, because feedparser opens a bytes argument as a path.
    feed = feedparser.parse(io.BytesIO(data))
    if not feed.get("version"):
        raise ImportFileError("The file is not an RSS feed.")
    if feed.bozo and not isinstance(feed.bozo_exception, feedparser.CharacterEncodingOverride):
        raise ImportFileError(f"The feed is not well-formed XML: {feed.bozo_exception}.")
    if not feed.entries:
        raise ImportFileError("The feed has no items.")

    periods: dict[str, WinningPeriod] = {}
    error_lines = []
    for item_number, entry in enumerate(feed.entries, start=1):
        title = entry.get("title", "")
        try:
            period = _parse_item(title=title, description=entry.get("summary", ""))
            if period.period_id in periods:
                raise ValidationError("An earlier item has the same period.")
            periods[period.period_id] = period
        except ValidationError as error:
            error_lines.append(f"Item {item_number} ({title}): {' '.join(error.messages)}")
    if error_lines:
        raise ImportFileError("\n".join(error_lines))
    return list(periods.values())


def split_numbers(text: str) -> list[str]:
    return [number for number in NUMBER_SEPARATOR_PATTERN.split(text) if number]


def _parse_item(*, title: str, description: str) -> WinningPeriod:
    period_id = find_period_id(unicodedata.normalize("NFKC", title))
    if period_id is None:
        raise ValidationError("The title does not name a period such as 115年 07~08月.")

    text = unicodedata.normalize("NFKC", html_text.extract_text(description))
    _, *sections = PRIZE_LABEL_PATTERN.split(text)
    numbers_by_label: dict[str, list[str]] = {}
    for label, section in zip(sections[::2], sections[1::2], strict=True):
        first_line = section.strip().partition("\n")[0]
        numbers_by_label.setdefault(label, []).extend(split_numbers(first_line))

    period = WinningPeriod(
        period_id=period_id,
        special=_get_numbers(numbers_by_label, "特別獎", expected_count=1)[0],
        grand=_get_numbers(numbers_by_label, "特獎", expected_count=1)[0],
        first=_get_numbers(numbers_by_label, "頭獎", expected_count=FIRST_NUMBER_COUNT),
        extra_sixth=numbers_by_label.get("增開六獎", []),
        **asdict(get_period_schedule(period_id)),
    )
    period.clean_fields()
    return period


def _get_numbers(
    numbers_by_label: dict[str, list[str]], label: str, *, expected_count: int
) -> list[str]:
    numbers = numbers_by_label.get(label, [])
    if len(numbers) != expected_count:
        raise ValidationError(f"{label} has {len(numbers)} numbers; expected {expected_count}.")
    return numbers
