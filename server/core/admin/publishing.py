"""The status column, status filter and bulk actions of a `PublishableModel`."""

from typing import Any

from django.contrib import admin, messages
from django.contrib.admin.utils import model_ngettext
from django.http import HttpRequest
from django.utils import timezone
from unfold.admin import ModelAdmin

from core.admin.labels import render_label
from core.models import PublishableModel, PublishableQuerySet


class PublicationStatusFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("draft", "Draft"), ("scheduled", "Scheduled"), ("published", "Published")]

    def queryset(self, request: HttpRequest, queryset: Any) -> Any:
        match self.value():
            case "draft":
                return queryset.filter_drafts()
            case "scheduled":
                return queryset.filter_scheduled()
            case "published":
                return queryset.filter_visible()
        return queryset


class PublishableAdmin(ModelAdmin):
    actions = ["publish_selected", "unpublish_selected"]

    @admin.display(description="Status", ordering="is_published")
    def get_publication_status(self, instance: PublishableModel) -> str:
        if not instance.is_published:
            return render_label("Draft", "warning")
        if instance.published_at and instance.published_at > timezone.now():
            return render_label("Scheduled", "info")
        return render_label("Published", "success")

    @admin.action(description="Publish selected %(verbose_name_plural)s", permissions=["change"])
    def publish_selected(self, request: HttpRequest, queryset: PublishableQuerySet[Any]) -> None:
        self._report_action(request, "Published", queryset.publish())

    @admin.action(description="Unpublish selected %(verbose_name_plural)s", permissions=["change"])
    def unpublish_selected(self, request: HttpRequest, queryset: PublishableQuerySet[Any]) -> None:
        self._report_action(request, "Unpublished", queryset.unpublish())

    def _report_action(self, request: HttpRequest, verb: str, row_count: int) -> None:
        messages.success(request, f"{verb} {row_count} {model_ngettext(self.opts, row_count)}.")
