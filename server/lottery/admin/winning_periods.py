from typing import Any

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone

from core.admin.file_import import FileImportAdmin
from core.admin.labels import render_label
from lottery.admin.rendering import render_numbers, render_period
from lottery.forms import (
    DATE_FIELD_NAMES,
    NUMBER_FIELD_NAMES,
    WinningNumberImportForm,
    WinningPeriodForm,
)
from lottery.models import WinningPeriod
from lottery.services.winning_numbers import publish_periods, winning_number_importer


@admin.register(WinningPeriod)
class WinningPeriodAdmin(FileImportAdmin):
    form = WinningPeriodForm
    fieldsets = [
        (None, {"fields": ["period_id", *NUMBER_FIELD_NAMES]}),
        (
            "Second entry",
            {
                "description": (
                    "One wrong digit misinforms every user. Type each new or changed number again "
                    "from the ministry's announcement; do not copy it from above."
                ),
                "fields": [f"{name}_confirmation" for name in NUMBER_FIELD_NAMES],
            },
        ),
        (
            "Dates and publication",
            {
                "description": (
                    "An empty date is computed from the period. Enter the last day to claim "
                    "if a public holiday moves it."
                ),
                "fields": [*DATE_FIELD_NAMES, "is_published"],
            },
        ),
    ]
    list_display = [
        "get_period",
        "get_publication_status",
        "get_special",
        "get_grand",
        "get_first",
        "claim_end",
        "get_cloud_prize_status",
    ]
    list_filter = ["is_published"]
    search_fields = ["period_id", "special", "grand", "first"]
    actions = ["publish_selected"]
    warn_unsaved_form = True

    importer = winning_number_importer
    import_form_class = WinningNumberImportForm
    import_help_text = (
        "Upload the Ministry of Finance's RSS feed of winning numbers. "
        "A period that is already published is never changed."
    )

    class Media:
        css = {"all": ["lottery/admin.css"]}

    @admin.display(description="Period", ordering="period_id")
    def get_period(self, period: WinningPeriod) -> str:
        return render_period(period.period_id)

    @admin.display(description="Status", ordering="is_published")
    def get_publication_status(self, period: WinningPeriod) -> str:
        if period.is_published:
            return render_label("Published", "success")
        return render_label("Draft", "warning")

    @admin.display(description="Special")
    def get_special(self, period: WinningPeriod) -> str:
        return render_numbers([period.special])

    @admin.display(description="Grand")
    def get_grand(self, period: WinningPeriod) -> str:
        return render_numbers([period.grand])

    @admin.display(description="First and extra sixth")
    def get_first(self, period: WinningPeriod) -> str:
        return render_numbers([*period.first, *period.extra_sixth])

    @admin.display(description="Cloud prizes")
    def get_cloud_prize_status(self, period: WinningPeriod) -> str | None:
        return render_label("Complete", "success") if period.cloud_prize_version else None

    @admin.action(description="Publish selected winning numbers", permissions=["change"])
    def publish_selected(self, request: HttpRequest, queryset: QuerySet[WinningPeriod]) -> None:
        messages.success(request, f"Periods published: {publish_periods(periods=queryset)}.")

    def save_model(self, request: HttpRequest, obj: WinningPeriod, form: Any, change: bool) -> None:
        # Excludes cloud_prize_version, which a worker may be updating concurrently.
        field_names = [*NUMBER_FIELD_NAMES, *DATE_FIELD_NAMES, "is_published", "updated_at"]
        obj.save(update_fields=field_names if change else None)
        if obj.is_published and obj.draw_date > timezone.localdate():
            messages.warning(
                request, f"{obj} is not drawn until {obj.draw_date}. Check the selected period."
            )
