"""Serializer fields and the error shape that all endpoints share."""

from collections.abc import Iterable
from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.languages import Translations, select_translation


@extend_schema_field(
    {
        "type": "object",
        "additionalProperties": {"type": "string"},
        "description": "Texts by language code; at most one entry when `language` is given.",
    }
)
class TranslationsField(serializers.ReadOnlyField):
    """A translation map, reduced to one entry when the context has a `language`."""

    def get_attribute(self, instance: Any) -> Translations:
        translations: Translations = super().get_attribute(instance) or {}
        language = self.context.get("language")
        if language is None:
            return translations
        return select_translation(translations, language, instance.original_language)


class OpenEnumField(serializers.ReadOnlyField):
    """An enum typed as a string, so that an older client accepts values added later."""

    def __init__(self, *, choices: Iterable[tuple[str, Any]], **kwargs: Any) -> None:
        self.known_values = [value for value, _ in choices]
        super().__init__(**kwargs)

    def to_representation(self, value: str) -> str | None:
        return None if self.allow_null and not value else str(value)


class OpenEnumFieldExtension(OpenApiSerializerFieldExtension):
    target_class = OpenEnumField

    def map_serializer_field(self, auto_schema: Any, direction: Any) -> dict[str, Any]:
        return {"type": "string", "x-extensible-enum": self.target.known_values}


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(help_text="A stable identifier, such as `not_found`.")
    detail = serializers.CharField(help_text="The cause, in English.")
    fields = serializers.DictField(  # type: ignore[assignment]
        child=serializers.ListField(child=serializers.CharField()),
        help_text="Validation messages by parameter name or field path.",
    )
