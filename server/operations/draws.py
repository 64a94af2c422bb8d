"""The times of a draw day. The ministry announces the numbers between about 13:00 and 14:00."""

from datetime import datetime, time

from django.utils import timezone

from lottery.models import WinningPeriod
from lottery.periods import get_latest_drawn_period_id, get_period_schedule

DRAW_AFTERNOON_START = time(12)
DRAW_AFTERNOON_END = time(18)
NUMBERS_DUE_TIME = time(15)


def is_draw_afternoon() -> bool:
    start = _get_time_on_latest_draw_day(DRAW_AFTERNOON_START)
    return start <= timezone.now() < _get_time_on_latest_draw_day(DRAW_AFTERNOON_END)


def are_numbers_due() -> bool:
    return timezone.now() >= _get_time_on_latest_draw_day(NUMBERS_DUE_TIME)


def find_missing_period_id() -> str | None:
    """Return the id of the period drawn last, today included, if it has not even a draft."""
    period_id = get_latest_drawn_period_id(timezone.localdate())
    return None if WinningPeriod.objects.filter(period_id=period_id).exists() else period_id


def list_draft_period_ids() -> list[str]:
    drafts = WinningPeriod.objects.filter(is_published=False, draw_date__lte=timezone.localdate())
    return list(drafts.values_list("period_id", flat=True))


def _get_time_on_latest_draw_day(time_of_day: time) -> datetime:
    draw_date = get_period_schedule(get_latest_drawn_period_id(timezone.localdate())).draw_date
    return timezone.make_aware(datetime.combine(draw_date, time_of_day))
