from functools import partial

from django.contrib import admin
from django.db import transaction
from django.http import HttpRequest
from django.utils.text import Truncator
from unfold.admin import ModelAdmin
from unfold.decorators import action, display

from operations.models import Feed
from operations.polling import poll_feed

RESULT_PREVIEW_LENGTH = 80
STATUS_LABEL_VARIANTS = {
    Feed.Status.SUCCEEDED: "success",
    Feed.Status.INCOMPLETE: "warning",
    Feed.Status.FAILED: "danger",
}


@admin.register(Feed)
class FeedAdmin(ModelAdmin):
    list_display = ("name", "kind", "get_status", "get_result", "last_polled_at", "is_enabled")
    list_filter = ("kind", "last_status", "is_enabled")
    search_fields = ("name", "url")
    readonly_fields = ("get_status", "last_polled_at", "last_result")
    fieldsets = (
        ("Source", {"fields": ["name", "url", "kind", "language", "category", "is_enabled"]}),
        ("Last check", {"fields": readonly_fields}),
    )
    conditional_fields = dict.fromkeys(("language", "category"), f"kind == '{Feed.Kind.NEWS}'")
    actions_submit_line = ["save_and_poll"]

    @display(description="Status", ordering="last_status", label=STATUS_LABEL_VARIANTS)
    def get_status(self, feed: Feed) -> tuple[str, str]:
        return feed.last_status, feed.get_last_status_display()

    @display(description="Last result")
    def get_result(self, feed: Feed) -> str:
        return Truncator(feed.last_result).chars(RESULT_PREVIEW_LENGTH)

    @action(description="Save and check now", permissions=["change"])
    def save_and_poll(self, request: HttpRequest, feed: Feed) -> None:
        transaction.on_commit(partial(poll_feed, feed=feed))
