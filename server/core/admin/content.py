"""The admin behavior that deals and news have in common."""

from typing import Any

from django.db.models import QuerySet
from django.http import HttpRequest

from core.admin.publishing import PublishableAdmin
from core.admin.translations import TranslationCoverageAdmin
from core.search import filter_by_search


class ContentAdmin(PublishableAdmin, TranslationCoverageAdmin):
    search_fields = ("search_index",)
    search_help_text = "Search in any language"
    list_per_page = 50
    warn_unsaved_form = True

    def formfield_for_choice_field(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        # django-unfold would preselect the first choice of a field without a default.
        kwargs["choices"] = db_field.get_choices(
            include_blank=not db_field.has_default(),
            blank_choice=[("", "None" if db_field.blank else "Choose one")],
        )
        return super().formfield_for_choice_field(db_field, request, **kwargs)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Any], search_term: str
    ) -> tuple[QuerySet[Any], bool]:
        return filter_by_search(queryset, search_term.replace("\0", "")), False
