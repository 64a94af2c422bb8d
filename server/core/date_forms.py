from datetime import date
from typing import Any

from django import forms

from core.dates import parse_date


class TaiwanDateField(forms.DateField):
    """Accepts ROC years and refuses the ambiguous formats that `forms.DateField` guesses at."""

    def to_python(self, value: Any) -> date | None:
        if not isinstance(value, str) or not value.strip():
            return super().to_python(value)
        try:
            return parse_date(value)
        except ValueError as error:
            raise forms.ValidationError(str(error)) from error
