from functools import partial
from typing import Any

from django.contrib import admin, messages
from django.core.exceptions import PermissionDenied, ValidationError
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.template.loader import render_to_string
from django.urls import URLPattern, path
from django.views.decorators.http import require_POST
from kombu.exceptions import OperationalError
from unfold.admin import ModelAdmin

from lottery.admin.rendering import render_period
from lottery.forms import CloudPrizeListForm
from lottery.models import CloudPrizeList, WinningPeriod
from lottery.services.cloud_prize_lists import (
    delete_cloud_prize_lists,
    list_missing_amounts,
    mark_cloud_prizes_complete,
)
from lottery.tasks import load_cloud_prize_list


@admin.register(CloudPrizeList)
class CloudPrizeListAdmin(ModelAdmin):
    form = CloudPrizeListForm
    list_display = ["get_period", "amount_twd", "get_load_status", "file_name", "created_at"]
    list_display_links = None
    list_select_related = ["period"]
    list_filter = ["status", "amount_twd", ("period", admin.RelatedOnlyFieldListFilter)]
    list_before_template = "lottery/incomplete_periods.html"
    search_fields = ["period__period_id", "file_name"]
    ordering = ["-period_id", "-amount_twd", "-id"]

    class Media:
        css = {"all": ["lottery/admin.css"]}

    @admin.display(description="Period", ordering="period_id")
    def get_period(self, prize_list: CloudPrizeList) -> str:
        return render_period(prize_list.period_id)

    @admin.display(description="Status", ordering="status")
    def get_load_status(self, prize_list: CloudPrizeList) -> str:
        return render_to_string("lottery/load_status.html", {"prize_list": prize_list})

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        """A list is immutable; the permission covers marking a period complete."""
        return obj is None and super().has_change_permission(request)

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(require_POST(self.mark_complete))
        url_name = "lottery_cloudprizelist_mark_complete"
        return [path("mark-complete/<period_id>/", view, name=url_name), *super().get_urls()]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        pending_lists = CloudPrizeList.objects.filter(status__in=CloudPrizeList.PENDING_STATUSES)
        incomplete_periods = WinningPeriod.objects.filter(
            cloud_prize_version="", cloud_prize_lists__status=CloudPrizeList.Status.ACTIVE
        ).distinct()
        context: dict[str, Any] = {
            "pending_lists": pending_lists,
            "pending_period_ids": {prize_list.period_id for prize_list in pending_lists},
            "missing_amounts_by_period": {
                period: list_missing_amounts(period) for period in incomplete_periods
            },
        }
        return super().changelist_view(request, context)

    def mark_complete(self, request: HttpRequest, period_id: str) -> HttpResponse:
        if not self.has_change_permission(request):
            raise PermissionDenied
        period = get_object_or_404(WinningPeriod, period_id=period_id)
        try:
            mark_cloud_prizes_complete(
                period_id=period_id, allow_missing_amounts="allow_missing_amounts" in request.POST
            )
            messages.success(request, f"The cloud prize lists of {period} are complete.")
        except ValidationError as error:
            messages.error(request, error.message)
        return redirect("admin:lottery_cloudprizelist_changelist")

    def save_model(
        self, request: HttpRequest, obj: CloudPrizeList, form: Any, change: bool
    ) -> None:
        obj.file_name = form.cleaned_data["file"].name
        obj.save()
        transaction.on_commit(partial(_enqueue_load, request, obj))

    def delete_model(self, request: HttpRequest, obj: CloudPrizeList) -> None:
        delete_cloud_prize_lists(prize_lists=CloudPrizeList.objects.filter(pk=obj.pk))

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[CloudPrizeList]) -> None:
        delete_cloud_prize_lists(prize_lists=queryset)


def _enqueue_load(request: HttpRequest, prize_list: CloudPrizeList) -> None:
    try:
        load_cloud_prize_list.apply_async((prize_list.pk,), retry=False)
    except OperationalError:
        messages.warning(
            request,
            "The file is saved, but Redis (REDIS_URL) is unreachable. "
            "Loading starts by itself when Redis is back.",
        )
