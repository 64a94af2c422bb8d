"""What the operator needs to do, most urgent first."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any, Literal

from django.contrib.admin.utils import model_ngettext
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils import timezone

from core.models import ImportRun
from core.translation_coverage import filter_incomplete_translations
from deals.models import ENDING_SOON_DAY_COUNT, Deal
from lottery.models import WinningPeriod
from lottery.periods import format_period
from news.models import NewsItem
from operations.draws import are_numbers_due, find_missing_period_id, list_draft_period_ids
from operations.models import Feed

SEVERITY_ORDER = ("urgent", "warning", "routine")


@dataclass(frozen=True, kw_only=True)
class ActionItem:
    severity: Literal["urgent", "warning", "routine"] = "routine"
    icon: str
    title: str
    detail: str
    link_label: str
    url: str


def list_action_items(request: HttpRequest) -> list[ActionItem]:
    items_by_permission = {
        "lottery.view_winningperiod": _find_lottery_items(),
        "operations.view_feed": _find_feed_items(),
        "core.view_importrun": _find_import_items(),
        "deals.view_deal": _find_deal_items(),
        "news.view_newsitem": _find_content_items(NewsItem.objects.all()),
    }
    items = [
        item
        for permission, permitted_items in items_by_permission.items()
        if request.user.has_perm(permission)
        for item in permitted_items
    ]
    return sorted(items, key=lambda item: SEVERITY_ORDER.index(item.severity))


def build_list_url(queryset: QuerySet[Any], **filters: str) -> str:
    options = queryset.model._meta
    return reverse(f"admin:{options.app_label}_{options.model_name}_changelist", query=filters)


def _find_lottery_items() -> Iterator[ActionItem]:
    if period_id := find_missing_period_id():
        is_overdue = are_numbers_due()
        yield ActionItem(
            severity="urgent" if is_overdue else "warning",
            icon="trophy",
            title="Winning numbers are overdue" if is_overdue else "The draw is this afternoon",
            detail=f"Invoices of {format_period(period_id)} stay pending until you publish them.",
            link_label="Enter numbers",
            url=reverse("admin:lottery_winningperiod_add"),
        )
    if draft_period_ids := list_draft_period_ids():
        yield ActionItem(
            severity="urgent",
            icon="trophy",
            title="Winning numbers are waiting as a draft",
            detail=", ".join(map(format_period, draft_period_ids)),
            link_label="Check and publish",
            url=build_list_url(WinningPeriod.objects.all(), is_published__exact="0"),
        )
    today = timezone.localdate()
    for period in WinningPeriod.objects.filter(
        is_published=True, cloud_prize_version="", draw_date__lte=today, claim_end__gte=today
    ):
        yield ActionItem(
            severity="warning",
            icon="cloud",
            title=f"Cloud prize lists are not complete for {period}",
            detail="Carrier invoices cannot be checked for cloud prizes until they are.",
            link_label="Open lists",
            url=reverse("admin:lottery_cloudprizelist_changelist"),
        )


def _find_feed_items() -> Iterator[ActionItem]:
    statuses = (Feed.Status.FAILED, Feed.Status.INCOMPLETE)
    for feed in Feed.objects.filter(is_enabled=True, last_status__in=statuses):
        status_text = "failed" if feed.last_status == Feed.Status.FAILED else "skipped items"
        yield ActionItem(
            severity="warning",
            icon="rss_feed",
            title=f"The feed “{feed}” {status_text}",
            detail=feed.last_result,
            link_label="Open feed",
            url=reverse("admin:operations_feed_change", args=[feed.id]),
        )


def _find_import_items() -> Iterator[ActionItem]:
    failures = ImportRun.objects.filter_unresolved_failures()
    if latest_failure := failures.first():
        yield ActionItem(
            severity="warning",
            icon="upload_file",
            title=f"{_format_row_count(failures)} failed",
            detail=f"{latest_failure.source_name}: {latest_failure.message}",
            link_label="See why",
            url=build_list_url(failures, is_successful__exact="0"),
        )


def _find_deal_items() -> Iterator[ActionItem]:
    ending_deals = Deal.objects.filter_visible().filter_ending_soon()
    if row_count := _format_row_count(ending_deals):
        yield ActionItem(
            icon="hourglass_bottom",
            title=f"{row_count} ending within {ENDING_SOON_DAY_COUNT} days",
            detail="Extend a deal, or duplicate it for its next run.",
            link_label="Review",
            url=build_list_url(ending_deals, status="published", validity="ending"),
        )
    yield from _find_content_items(Deal.objects.filter_unexpired(), validity="unexpired")


def _find_content_items(queryset: Any, **filters: str) -> Iterator[ActionItem]:
    if row_count := _format_row_count(queryset.filter_drafts()):
        yield ActionItem(
            icon="edit_note",
            title=f"{row_count} waiting to be published",
            detail="Drafts are not shown in the app.",
            link_label="Review",
            url=build_list_url(queryset, status="draft", **filters),
        )
    if row_count := _format_row_count(filter_incomplete_translations(queryset.filter_visible())):
        yield ActionItem(
            icon="translate",
            title=f"{row_count} with missing translations",
            detail="Readers of those languages see English or the original text.",
            link_label="Translate",
            url=build_list_url(queryset, status="published", translations="incomplete", **filters),
        )


def _format_row_count(queryset: QuerySet[Any]) -> str:
    """Return text such as "2 deals", or "" if `queryset` is empty."""
    row_count = queryset.count()
    return f"{row_count:,} {model_ngettext(queryset.model._meta, row_count)}" if row_count else ""
