"""Applies spreadsheet rows to new or stored deals in memory."""

from contextlib import suppress
from datetime import date
from functools import partial
from typing import Any
from uuid import UUID

import tablib
from django.core.exceptions import ValidationError
from import_export.fields import Field
from import_export.instance_loaders import BaseInstanceLoader
from import_export.resources import Resource

from core.dates import parse_date
from core.languages import LANGUAGE_CODES, Language, Translations
from deals.importing.columns import REQUIRED_COLUMNS, TRANSLATED_FIELD_NAMES
from deals.importing.fields import ParsedField, Row, TranslationField, join_lines, parse_choice
from deals.models import Deal, DealCategory, DealKind
from deals.offers import parse_offer
from deals.weekdays import parse_weekdays

DealKey = tuple[str, date, str, str]


class DealResource(Resource):
    """A row is the same deal if it has its merchant, its first day and its title in any language.

    Besides the template's columns, a row has the `number` and `has_extra_cells` of its `TableRow`.
    """

    merchant = ParsedField("merchant", join_lines)
    merchant_chinese_name = ParsedField("merchant_chinese_name", join_lines)
    category = ParsedField("category", partial(parse_choice, DealCategory))
    offer = ParsedField("offer", parse_offer)
    kind = ParsedField("kind", partial(parse_choice, DealKind))
    weekdays = ParsedField("weekdays", parse_weekdays)
    valid_from = ParsedField("valid_from", parse_date)
    valid_to = ParsedField("valid_to", parse_date)

    class Meta:
        instance_loader_class = BaseInstanceLoader
        # The library's diff deep-copies every instance; `list_changed_columns` replaces it.
        skip_diff = True
        store_instance = True
        use_transactions = False

    def __init__(self) -> None:
        super().__init__()
        for field_name in TRANSLATED_FIELD_NAMES:
            for language in LANGUAGE_CODES:
                field = TranslationField(field_name, language)
                self.fields[field.column_name] = field
        self.stored_deals: dict[DealKey, Deal] = {}
        self.row_numbers: dict[DealKey | UUID, int] = {}
        self.stored_values: dict[UUID, Row] = {}

    def get_import_fields(self) -> list[Field]:
        return list(self.fields.values())

    def before_import(self, dataset: tablib.Dataset, **kwargs: Any) -> None:
        first_days = set()
        for text in dataset["valid_from"]:
            with suppress(ValueError):
                first_days.add(parse_date(text))
        for deal in Deal.objects.filter(valid_from__in=first_days):
            for key in build_deal_keys(deal.merchant, deal.valid_from, deal.title):
                self.stored_deals[key] = deal

    def get_instance(self, instance_loader: Any, row: Row) -> Deal | None:
        try:
            first_day = parse_date(row["valid_from"])
        except ValueError:
            return None
        titles = {language: row[f"title_{language}"] for language in LANGUAGE_CODES}
        keys = build_deal_keys(row["merchant"], first_day, titles)
        return next((self.stored_deals[key] for key in keys if key in self.stored_deals), None)

    def init_instance(self, row: Row) -> Deal:
        languages = (Language.TRADITIONAL_CHINESE.value, *LANGUAGE_CODES)
        titled_languages = (language for language in languages if row[f"title_{language}"])
        return Deal(original_language=next(titled_languages, Language.ENGLISH))

    def import_field(
        self, field: Field, instance: Deal, row: Row, is_m2m: bool = False, **kwargs: Any
    ) -> None:
        """An empty optional cell keeps the stored value."""
        text = row[field.column_name]
        if "\0" in text:
            raise ValueError("The cell contains a null character.")
        if text:
            field.save(instance, row)
        elif field.column_name in REQUIRED_COLUMNS:
            raise ValueError("The cell is empty.")

    def import_instance(self, instance: Deal, row: Row, **kwargs: Any) -> None:
        if row["has_extra_cells"]:
            raise ValidationError("More cells than the header. Quote text that holds a separator.")
        if not instance._state.adding:
            self.stored_values[instance.id] = self.get_column_values(instance)
        errors: dict[str, Any] = {}
        try:
            super().import_instance(instance, row)
        except ValidationError as error:
            error.update_error_dict(errors)
        if not instance.title:
            errors["title"] = "Enter a title in at least one language."
        if errors:
            raise ValidationError(errors)
        instance.full_clean(validate_unique=False, validate_constraints=False)
        self.validate_unique_row(instance, row["number"])

    def validate_unique_row(self, deal: Deal, row_number: int) -> None:
        keys: list[DealKey | UUID] = [deal.id]
        keys += build_deal_keys(deal.merchant, deal.valid_from, deal.title)
        for key in keys:
            if (first_number := self.row_numbers.setdefault(key, row_number)) != row_number:
                raise ValidationError(f"Same merchant, first day and title as row {first_number}.")

    def do_instance_save(self, instance: Deal, is_create: bool) -> None:
        """Write nothing: `import_deals` saves in bulk once every row is valid."""

    def get_column_values(self, deal: Deal) -> Row:
        return {column_name: field.get_value(deal) for column_name, field in self.fields.items()}

    def list_changed_columns(self, stored_deal: Deal) -> list[str]:
        return [
            column_name
            for column_name, value in self.get_column_values(stored_deal).items()
            if value != self.stored_values[stored_deal.id][column_name]
        ]


def build_deal_keys(merchant: str, first_day: date, titles: Translations) -> list[DealKey]:
    merchant_key = join_lines(merchant).casefold()
    return [
        (merchant_key, first_day, language, join_lines(title).casefold())
        for language, title in titles.items()
    ]
