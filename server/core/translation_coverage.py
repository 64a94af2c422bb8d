"""Which languages a row's translated fields cover. An entirely empty field needs none."""

from collections.abc import Sequence
from typing import Any, TypeVar

from django.db.models import Model, Q, QuerySet

from core.fields import TranslatedField
from core.languages import LANGUAGE_CODES, Language

QuerySetT = TypeVar("QuerySetT", bound=QuerySet[Any])


def get_missing_languages(instance: Model) -> list[Language]:
    values = [getattr(instance, name) for name in _get_translated_field_names(type(instance))]
    return [
        language
        for language in Language
        if any(translations and language not in translations for translations in values)
    ]


def filter_complete_translations(queryset: QuerySetT) -> QuerySetT:
    return queryset.filter(_build_coverage_condition(queryset.model, LANGUAGE_CODES))


def filter_incomplete_translations(
    queryset: QuerySetT, languages: Sequence[str] = LANGUAGE_CODES
) -> QuerySetT:
    """Return the rows that lack any of `languages`."""
    return queryset.exclude(_build_coverage_condition(queryset.model, languages))


def _get_translated_field_names(model: type[Model]) -> list[str]:
    return [field.name for field in model._meta.fields if isinstance(field, TranslatedField)]


def _build_coverage_condition(model: type[Model], languages: Sequence[str]) -> Q:
    condition = Q()
    for name in _get_translated_field_names(model):
        condition &= Q((name, {})) | Q((f"{name}__has_keys", list(languages)))
    return condition
