from django.utils.html import format_html

from lottery.periods import get_period_names


def render_period(period_id: str) -> str:
    return format_html(
        '<span class="period-name">{} <small>{}</small></span>', *get_period_names(period_id)
    )


def render_numbers(numbers: list[str]) -> str:
    return format_html('<span class="winning-number">{}</span>', " ".join(numbers))
