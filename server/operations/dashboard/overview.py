"""Figures about the content that the app shows now."""

from dataclasses import dataclass
from datetime import timedelta

from django.template.defaultfilters import pluralize
from django.utils import timezone

from core.languages import Language
from core.translation_coverage import filter_incomplete_translations
from deals.models import Deal
from lottery.models import WinningPeriod
from lottery.periods import get_latest_drawn_period_id, get_period_schedule, shift_period_id
from news.models import NewsItem
from operations.dashboard.action_items import build_list_url
from places.models import Place


@dataclass(frozen=True, kw_only=True)
class Statistic:
    icon: str
    label: str
    value: str
    url: str


@dataclass(frozen=True)
class LanguageCoverage:
    language: Language
    percent: int


def list_statistics() -> list[Statistic]:
    deals = Deal.objects.filter_visible().filter_unexpired()
    articles = NewsItem.objects.filter_visible()
    places = Place.objects.all()
    return [
        _build_next_draw_statistic(),
        Statistic(
            icon="sell",
            label="Deals",
            value=f"{deals.count():,}",
            url=build_list_url(deals, status="published", validity="unexpired"),
        ),
        Statistic(
            icon="newspaper",
            label="Articles",
            value=f"{articles.count():,}",
            url=build_list_url(articles, status="published"),
        ),
        Statistic(
            icon="location_on",
            label="Places",
            value=f"{places.count():,}",
            url=build_list_url(places),
        ),
    ]


def list_language_coverage() -> list[LanguageCoverage]:
    """Return the share of listed deals and articles that each language covers, rounded down."""
    querysets = (
        Deal.objects.filter_visible().filter_unexpired(),
        NewsItem.objects.filter_visible(),
    )
    row_count = sum(queryset.count() for queryset in querysets)
    if not row_count:
        return []
    coverage = []
    for language in Language:
        missing_count = sum(
            filter_incomplete_translations(queryset, [language]).count() for queryset in querysets
        )
        coverage.append(LanguageCoverage(language, 100 * (row_count - missing_count) // row_count))
    return coverage


def _build_next_draw_statistic() -> Statistic:
    today = timezone.localdate()
    period_id = shift_period_id(get_latest_drawn_period_id(today - timedelta(days=1)), 1)
    draw_date = get_period_schedule(period_id).draw_date
    day_count = (draw_date - today).days
    return Statistic(
        icon="trophy",
        label=f"Next draw, {draw_date:%d %B}",
        value=f"{day_count} day{pluralize(day_count)}" if day_count else "Today",
        url=build_list_url(WinningPeriod.objects.all()),
    )
