from typing import Any

from django.http import HttpRequest

from deals.models import Deal
from operations.dashboard.action_items import list_action_items
from operations.dashboard.overview import list_language_coverage, list_statistics

ENDING_DEAL_COUNT = 5


def build_dashboard_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    """django-unfold's `DASHBOARD_CALLBACK`."""
    deals = Deal.objects.filter_visible().filter_unexpired()
    return {
        **context,
        "title": "Dashboard",
        "action_items": list_action_items(request),
        "statistics": list_statistics(),
        "ending_deals": deals.order_by("valid_to")[:ENDING_DEAL_COUNT],
        "language_coverage": list_language_coverage(),
    }
