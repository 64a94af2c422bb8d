"""Sets of weekdays as text, such as `Mon-Fri`, `Sat, Sun` or `週一至週五`."""

import re
import unicodedata
from collections.abc import Collection

from deals.models import Weekday

# Applied in order; the result holds only ISO weekday digits and range hyphens.
REPLACEMENTS = {
    r"every\s*day|daily|每天|每日": "1-7",
    r"weekdays?|平日": "1-5",
    r"weekends?|[週周]末": "6-7",
    r"mon(day)?s?|一": "1",
    r"tue(sday)?s?|二": "2",
    r"wed(nesday)?s?|三": "3",
    r"thu(rsday|r)?s?|四": "4",
    r"fri(day)?s?|五": "5",
    r"sat(urday)?s?|六": "6",
    r"sun(day)?s?|日|天": "7",
    r"to|[~–—至到]": "-",
    r"every|and|星期|禮拜|[每週周及和\s,;、/|&.]": "",
}
RANGE_PATTERN = re.compile(r"([1-7])(?:-([1-7]))?")


def parse_weekdays(text: str) -> list[int]:
    """Raise `ValueError` if any part of `text` is not a weekday. A range may wrap past Sunday."""
    ranges = unicodedata.normalize("NFKC", text).casefold()
    for pattern, replacement in REPLACEMENTS.items():
        ranges = re.sub(pattern, replacement, ranges)
    if RANGE_PATTERN.sub("", ranges):
        raise ValueError(f'"{text:.60}" is not a list of weekdays such as Mon-Fri or 週六、週日.')
    weekdays: set[int] = set()
    for first, last in RANGE_PATTERN.findall(ranges):
        day_count = (int(last or first) - int(first)) % len(Weekday) + 1
        weekdays.update((int(first) - 1 + offset) % len(Weekday) + 1 for offset in range(day_count))
    return normalize_weekdays(weekdays)


def normalize_weekdays(weekdays: Collection[int]) -> list[int]:
    """Return the stored form: ascending, and empty for every day."""
    return [] if set(weekdays) == set(Weekday) else sorted(set(weekdays))


def format_weekdays(weekdays: list[int]) -> str:
    return ", ".join(Weekday(weekday).label for weekday in weekdays)
