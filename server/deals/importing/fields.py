"""django-import-export fields that convert a deal's cells. Each raises `ValueError`."""

from collections.abc import Callable
from functools import lru_cache
from typing import Any

from django.db.models import TextChoices
from import_export.fields import Field

from core.tables import normalize_header
from deals.models import Deal, DealCategory, DealKind

Row = dict[str, Any]

CHOICE_SYNONYMS = {
    DealCategory.CONVENIENCE_STORE.value: ["convenience", "便利商店", "超商"],
    DealCategory.RESTAURANT.value: ["restaurants", "餐廳"],
    DealCategory.DRINK.value: ["drinks", "drink shop", "飲料", "飲料店"],
    DealCategory.OTHER.value: ["其他"],
    DealKind.BOGO.value: ["買一送一"],
    DealKind.DISCOUNT.value: ["折扣"],
}


class ParsedField(Field):
    def __init__(self, name: str, parse_cell: Callable[[str], Any]) -> None:
        super().__init__(attribute=name, column_name=name)
        self.parse_cell = parse_cell

    def clean(self, row: Row, **kwargs: Any) -> Any:
        return self.parse_cell(row[self.column_name])


class TranslationField(Field):
    """One language's entry in a translation map."""

    def __init__(self, name: str, language: str) -> None:
        super().__init__(attribute=name, column_name=f"{name}_{language}")
        self.language = language

    def get_value(self, instance: Deal) -> str:
        return str(getattr(instance, self.attribute).get(self.language, ""))

    def save(self, instance: Deal, row: Row, is_m2m: bool = False, **kwargs: Any) -> None:
        text = row[self.column_name]
        translations = getattr(instance, self.attribute)
        translations[self.language] = join_lines(text) if self.attribute == "title" else text


def join_lines(text: str) -> str:
    return " ".join(text.split())


@lru_cache
def parse_choice(choices: type[TextChoices], text: str) -> str:
    for value, label in choices.choices:
        spellings = (value, label, *CHOICE_SYNONYMS[value])
        if normalize_header(text) in map(normalize_header, spellings):
            return value
    raise ValueError(f'"{text:.60}" is not one of {", ".join(choices.values)}.')
