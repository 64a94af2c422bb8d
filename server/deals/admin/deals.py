from typing import Any

from django import forms
from django.contrib import admin, messages
from django.contrib.admin.utils import model_ngettext
from django.db import transaction
from django.http import Http404, HttpRequest, HttpResponse
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone
from unfold.decorators import action

from core.admin.content import ContentAdmin
from core.admin.labels import render_label
from core.admin.publishing import PublicationStatusFilter
from core.admin.translations import TranslationCoverageFilter
from deals.admin.imports import DealImportAdmin
from deals.forms import DealForm
from deals.models import ENDING_SOON_DAY_COUNT, Deal, DealQuerySet
from deals.services import duplicate_deal


class ValidityFilter(admin.SimpleListFilter):
    title = "dates"
    parameter_name = "validity"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [
            ("unexpired", "Current or upcoming"),
            ("ending", f"Ending within {ENDING_SOON_DAY_COUNT} days"),
            ("expired", "Expired"),
        ]

    def queryset(self, request: HttpRequest, queryset: Any) -> Any:
        match self.value():
            case "unexpired":
                return queryset.filter_unexpired()
            case "ending":
                return queryset.filter_ending_soon()
            case "expired":
                return queryset.filter(valid_to__lt=timezone.localdate())
        return queryset


@admin.register(Deal)
class DealAdmin(ContentAdmin, DealImportAdmin):
    form = DealForm
    list_display = (
        "get_summary",
        "get_offer",
        "category",
        "get_validity",
        "get_translation_coverage",
        "get_status",
    )
    list_filter = (PublicationStatusFilter, ValidityFilter, "category", TranslationCoverageFilter)
    actions = [*ContentAdmin.actions, "duplicate_selected"]
    actions_detail = ["duplicate_for_next_run"]
    fieldsets = (
        ("Merchant", {"fields": ["merchant", "merchant_chinese_name", "category", "image"]}),
        (
            "Offer",
            {
                "fields": [
                    "offer_type",
                    "kind",
                    "buy_quantity",
                    "free_quantity",
                    "percent_off",
                    "valid_from",
                    "valid_to",
                    "weekdays",
                ]
            },
        ),
        ("Text", {"fields": ["title", "terms", "original_language"]}),
        ("Publication", {"fields": ["is_published", "published_at"]}),
    )

    class Media:
        css = {"all": ["deals/admin.css"]}

    @admin.display(description="Deal", ordering="merchant")
    def get_summary(self, deal: Deal) -> str:
        return render_to_string("deals/summary_cell.html", {"deal": deal})

    @admin.display(description="Offer")
    def get_offer(self, deal: Deal) -> str:
        return render_to_string("deals/offer_cell.html", {"deal": deal})

    @admin.display(description="Dates", ordering="valid_to")
    def get_validity(self, deal: Deal) -> str:
        return render_to_string("deals/validity_cell.html", {"deal": deal})

    @admin.display(description="Status", ordering="is_published")
    def get_status(self, deal: Deal) -> str:
        if deal.is_published and deal.valid_to < timezone.localdate():
            return render_label("Expired", "danger")
        return self.get_publication_status(deal)

    @admin.action(description="Duplicate selected deals for their next run", permissions=["add"])
    @transaction.atomic
    def duplicate_selected(self, request: HttpRequest, queryset: DealQuerySet) -> None:
        copies = [duplicate_deal(deal=deal) for deal in queryset]
        noun = model_ngettext(self.opts, len(copies))
        messages.success(request, f"Created {len(copies)} draft {noun}. Check the dates.")

    @action(
        description="Duplicate",
        icon="content_copy",
        permissions=["duplicate"],
        dialog={
            "title": "Duplicate for the next run",
            "description": "Creates a draft from the saved deal. It starts after this one ends.",
            "form_submit_text": "Create draft",
        },
    )
    def duplicate_for_next_run(
        self, request: HttpRequest, form: forms.Form, object_id: str
    ) -> HttpResponse:
        deal = self.get_object(request, object_id)
        if deal is None:
            raise Http404(f"No deal has object_id={object_id}.")
        copy = duplicate_deal(deal=deal)
        messages.success(request, "This is the new draft. Check its dates, then publish it.")
        copy_url = reverse("admin:deals_deal_change", args=[copy.id])
        return HttpResponse(headers={"HX-Redirect": copy_url})

    def has_duplicate_permission(self, request: HttpRequest, object_id: str | None = None) -> bool:
        return bool(self.has_add_permission(request))
