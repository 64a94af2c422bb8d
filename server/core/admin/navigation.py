"""The admin's sidebar, which lists only the models that the user may open."""

from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.urls import reverse

# Material Symbols names by model label, grouped by section title.
SECTIONS = {
    "Lottery": {
        "lottery.WinningPeriod": "trophy",
        "lottery.CloudPrizeList": "cloud",
    },
    "Content": {
        "deals.Deal": "sell",
        "news.NewsItem": "newspaper",
        "places.Place": "location_on",
    },
    "Sources": {
        "operations.Feed": "rss_feed",
        "core.ImportRun": "history",
    },
    "Access": {
        "accounts.User": "person",
        "auth.Group": "group",
    },
}


def build_sidebar(request: HttpRequest) -> list[dict[str, Any]]:
    links = {
        entry["model"]._meta.label: {"title": entry["name"], "link": entry["admin_url"]}
        for app in admin.site.get_app_list(request)
        for entry in app["models"]
    }
    dashboard_item = {"title": "Dashboard", "icon": "checklist", "link": reverse("admin:index")}
    sections: list[dict[str, Any]] = [{"items": [dashboard_item]}]
    for title, icons in SECTIONS.items():
        items = [{**links[label], "icon": icon} for label, icon in icons.items() if label in links]
        if items:
            sections.append({"title": title, "items": items})
    return sections
