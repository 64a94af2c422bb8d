from functools import partial
from typing import Any, Literal

from django.contrib import admin
from django.db import transaction
from django.db.models import URLField
from django.http import HttpRequest
from django.utils.text import Truncator
from unfold.admin import ModelAdmin
from unfold.decorators import action

from core.admin.labels import render_label
from operations.models import Feed
from operations.polling import poll_feed

RESULT_PREVIEW_LENGTH = 80
STATUS_LABEL_VARIANTS: dict[str, Literal["success", "info", "warning", "danger"]] = {
    Feed.Status.UNPOLLED: "info",
    Feed.Status.SUCCEEDED: "success",
    Feed.Status.INCOMPLETE: "warning",
    Feed.Status.FAILED: "danger",
}


@admin.register(Feed)
class FeedAdmin(ModelAdmin):
    list_display = ("name", "kind", "get_status", "get_result", "last_polled_at", "is_enabled")
    list_filter = ("kind", "last_status", "is_enabled")
    list_before_template = "operations/feed_introduction.html"
    search_fields = ("name", "url")
    readonly_fields = ("get_status", "last_polled_at", "last_result")
    formfield_overrides = {URLField: {"assume_scheme": "https"}}
    fieldsets = (
        ("Source", {"fields": ["name", "url", "kind", "is_enabled"]}),
        ("For a news feed", {"fields": ["language", "category"]}),
    )
    actions_submit_line = ["save_and_poll"]

    def get_fieldsets(self, request: HttpRequest, obj: Feed | None = None) -> Any:
        result_fieldset = ("Last check", {"fields": self.readonly_fields})
        return (result_fieldset, *self.fieldsets) if obj else self.fieldsets

    @admin.display(description="Status", ordering="last_status")
    def get_status(self, feed: Feed) -> str:
        return render_label(feed.get_last_status_display(), STATUS_LABEL_VARIANTS[feed.last_status])

    @admin.display(description="Last result")
    def get_result(self, feed: Feed) -> str:
        return Truncator(feed.last_result).chars(RESULT_PREVIEW_LENGTH)

    @action(description="Save and check now", permissions=["change"])
    def save_and_poll(self, request: HttpRequest, feed: Feed) -> None:
        transaction.on_commit(partial(poll_feed, feed=feed))
