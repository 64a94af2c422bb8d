"""Period identifiers and the dates that follow from them. `2026-09` is September and October."""

import calendar
import re
from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from core.dates import ROC_YEAR_OFFSET

PERIOD_ID_PATTERN = r"^20[0-9]{2}-(01|03|05|07|09|11)$"
DRAW_DAY = 25

_ROC_PERIOD_PATTERN = re.compile(r"(?<!\d)(\d{3}) ?年 ?(\d{1,2}) ?月? ?[-~、至] ?(\d{1,2}) ?月")


@dataclass(frozen=True)
class PeriodSchedule:
    draw_date: date
    claim_start: date
    claim_end: date


def get_period_id(day: date) -> str:
    first_month = day.month - (day.month - 1) % 2
    return f"{day.year}-{first_month:02}"


def get_period_start(period_id: str) -> date:
    return date.fromisoformat(f"{period_id}-01")


def shift_period_id(period_id: str, period_count: int) -> str:
    return get_period_id(get_period_start(period_id) + relativedelta(months=2 * period_count))


def get_period_schedule(period_id: str) -> PeriodSchedule:
    """Compute the statutory dates. `claim_end` skips weekends, but not public holidays."""
    draw_date = get_period_start(period_id) + relativedelta(months=2, day=DRAW_DAY)
    claim_start = draw_date + relativedelta(months=1, day=6)
    claim_end = claim_start + relativedelta(months=3, day=5)
    while claim_end.weekday() >= calendar.SATURDAY:
        claim_end += timedelta(days=1)
    return PeriodSchedule(draw_date, claim_start, claim_end)


def get_latest_drawn_period_id(today: date) -> str:
    """Return the newest period whose draw date is `today` or earlier."""
    previous_period_id = shift_period_id(get_period_id(today), -1)
    if get_period_schedule(previous_period_id).draw_date <= today:
        return previous_period_id
    return shift_period_id(previous_period_id, -1)


def format_period(period_id: str) -> str:
    return "{} ({})".format(*get_period_names(period_id))


def get_period_names(period_id: str) -> tuple[str, str]:
    """Return `Sep–Oct 2026` and `115年09-10月` for `2026-09`."""
    start = get_period_start(period_id)
    month_names = f"{calendar.month_abbr[start.month]}–{calendar.month_abbr[start.month + 1]}"
    roc_period = f"{start.year - ROC_YEAR_OFFSET}年{start.month:02}-{start.month + 1:02}月"
    return f"{month_names} {start.year}", roc_period


def find_period_id(text: str) -> str | None:
    """Return the period that `text` names in ROC notation, such as `115年 07~08月`."""
    match = _ROC_PERIOD_PATTERN.search(text)
    if match is None:
        return None
    roc_year, first_month, last_month = map(int, match.groups())
    period_id = f"{roc_year + ROC_YEAR_OFFSET}-{first_month:02}"
    is_valid = last_month == first_month + 1 and re.match(PERIOD_ID_PATTERN, period_id)
    return period_id if is_valid else None
