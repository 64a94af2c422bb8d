"""The translation coverage column and filter."""

from typing import Any

from django.contrib import admin
from django.db.models import Model, QuerySet
from django.http import HttpRequest
from django.utils.html import format_html
from unfold.admin import ModelAdmin

from core.admin.labels import render_label
from core.languages import Language
from core.translation_coverage import (
    filter_complete_translations,
    filter_incomplete_translations,
    get_missing_languages,
)


class TranslationCoverageFilter(admin.SimpleListFilter):
    title = "translations"
    parameter_name = "translations"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [
            ("complete", "Complete"),
            ("incomplete", "Incomplete"),
            *((code, f"Missing {label}") for code, label in Language.choices),
        ]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        match self.value():
            case "complete":
                return filter_complete_translations(queryset)
            case "incomplete":
                return filter_incomplete_translations(queryset)
            case str(code) if code in Language.values:
                return filter_incomplete_translations(queryset, [code])
        return queryset


class TranslationCoverageAdmin(ModelAdmin):
    @admin.display(description="Languages")
    def get_translation_coverage(self, instance: Model) -> str:
        missing_languages = get_missing_languages(instance)
        coverage = f"{len(Language) - len(missing_languages)}/{len(Language)}"
        if not missing_languages:
            return render_label(coverage, "success")
        return format_html(
            '<span title="Missing: {}">{}</span>',
            ", ".join(language.label for language in missing_languages),
            render_label(coverage, "warning"),
        )
