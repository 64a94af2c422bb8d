"""The form field that edits a translation map with one input per language."""

from typing import Any

from django import forms
from unfold.widgets import UnfoldAdminTextareaWidget, UnfoldAdminTextInputWidget

from core.languages import Language, Translations


class TranslationsWidget(forms.MultiWidget):
    template_name = "core/translations_widget.html"

    def __init__(self, *, is_multiline: bool) -> None:
        super().__init__(
            {
                code: UnfoldAdminTextareaWidget({"lang": code, "rows": 5})
                if is_multiline
                else UnfoldAdminTextInputWidget({"lang": code})
                for code in Language.values
            }
        )

    def decompress(self, value: Translations | None) -> list[str]:
        return [(value or {}).get(code, "") for code in Language.values]

    def get_context(self, name: str, value: Any, attrs: dict[str, Any] | None) -> dict[str, Any]:
        context = super().get_context(name, value, attrs)
        for subwidget, label in zip(context["widget"]["subwidgets"], Language.labels, strict=True):
            subwidget["language_label"] = label
        return context


class TranslationsFormField(forms.MultiValueField):
    default_error_messages = {"required": "Enter the text in at least one language."}

    def __init__(self, *, is_multiline: bool, **kwargs: Any) -> None:
        # The admin passes its JSONField textarea as `widget`.
        kwargs["widget"] = TranslationsWidget(is_multiline=is_multiline)
        fields = [forms.CharField(required=False) for _ in Language]
        super().__init__(fields, require_all_fields=False, **kwargs)

    def compress(self, data_list: list[str]) -> Translations:
        return {
            code: text.replace("\r\n", "\n")
            for code, text in zip(Language.values, data_list, strict=False)
            if text
        }

    def validate(self, value: Translations) -> None:
        # MultiValueField checks `required` before whitespace is stripped.
        forms.Field.validate(self, value)
