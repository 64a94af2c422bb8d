"""The model field that stores a text in several languages."""

from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.db import models

from core.forms import TranslationsFormField
from core.languages import LANGUAGE_CODES, Language


class TranslatedField(models.JSONField):
    """A JSON object that maps language codes to texts of at most `max_text_length` characters."""

    def __init__(
        self, *args: Any, max_text_length: int, is_multiline: bool = False, **kwargs: Any
    ) -> None:
        self.max_text_length = max_text_length
        self.is_multiline = is_multiline
        kwargs.setdefault("default", dict)
        super().__init__(*args, **kwargs)

    def deconstruct(self) -> Any:
        name, path, args, kwargs = super().deconstruct()
        kwargs.update(max_text_length=self.max_text_length, is_multiline=self.is_multiline)
        return name, path, args, kwargs

    def formfield(self, *args: Any, **kwargs: Any) -> forms.Field | None:
        # JSONField.formfield would add the `encoder` and `decoder` arguments.
        return models.Field.formfield(
            self,
            form_class=TranslationsFormField,
            is_multiline=self.is_multiline,
            show_hidden_initial=False,
            **kwargs,
        )

    def validate(self, value: Any, model_instance: models.Model | None) -> None:
        super().validate(value, model_instance)
        if unknown_codes := sorted(set(value) - set(LANGUAGE_CODES)):
            raise ValidationError(f"Unknown language codes: {', '.join(unknown_codes)}.")
        errors = [
            f"{Language(code).label} has {len(text):,} characters; "
            f"the limit is {self.max_text_length:,}."
            for code, text in value.items()
            if len(text) > self.max_text_length
        ]
        if errors:
            raise ValidationError(errors)
