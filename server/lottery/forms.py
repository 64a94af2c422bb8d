import re
import unicodedata
from dataclasses import asdict
from typing import Any

from django import forms
from django.utils import timezone
from unfold.widgets import (
    UnfoldAdminFileFieldWidget,
    UnfoldAdminSelectWidget,
    UnfoldAdminTextInputWidget,
    UnfoldBooleanSwitchWidget,
)

from core.admin.file_import import FileImportForm
from core.date_forms import TaiwanDateField
from lottery.ministry_feed import split_numbers
from lottery.models import CloudPrizeList, WinningPeriod
from lottery.models.winning_periods import FIRST_NUMBER_COUNT, validate_eight_digits
from lottery.periods import (
    format_period,
    get_latest_drawn_period_id,
    get_period_id,
    get_period_schedule,
    shift_period_id,
)
from lottery.services.cloud_prize_lists import MAX_FILE_MEGABYTES, validate_list_file_size

NUMBER_FIELD_NAMES = ["special", "grand", "first", "extra_sixth"]
DATE_FIELD_NAMES = ["draw_date", "claim_start", "claim_end"]
SELECTABLE_PERIOD_COUNT = 60


class DigitsField(forms.Field):
    """Digits as text, which keeps leading zeros. Full-width digits become ASCII."""

    widget = UnfoldAdminTextInputWidget({"autocomplete": "off", "class": "winning-number"})

    def to_python(self, value: Any) -> Any:
        return unicodedata.normalize("NFKC", value or "").strip()


class NumberField(DigitsField):
    def to_python(self, value: Any) -> str:
        return "".join(super().to_python(value).split())


class NumberListField(DigitsField):
    def __init__(self, *, digit_count: int, **kwargs: Any) -> None:
        self.digit_count = digit_count
        super().__init__(**kwargs)

    def prepare_value(self, value: Any) -> Any:
        return " ".join(value) if isinstance(value, list) else value

    def to_python(self, value: Any) -> list[str]:
        numbers = split_numbers(super().to_python(value))
        for number in numbers:
            if not re.fullmatch("[0-9]" * self.digit_count, number):
                raise forms.ValidationError(f"“{number}” is not {self.digit_count} digits.")
        return numbers


def list_period_choices() -> list[tuple[str, str]]:
    current_id = get_period_id(timezone.localdate())
    period_ids = [shift_period_id(current_id, -index) for index in range(SELECTABLE_PERIOD_COUNT)]
    return [(period_id, format_period(period_id)) for period_id in period_ids]


class WinningPeriodForm(forms.ModelForm):  # type: ignore[type-arg]
    """Requires each new or changed number twice, and computes the dates that are left empty."""

    period_id = forms.ChoiceField(
        label="Period", choices=list_period_choices, widget=UnfoldAdminSelectWidget
    )
    special = NumberField(label="Special prize (特別獎)", validators=[validate_eight_digits])
    grand = NumberField(label="Grand prize (特獎)", validators=[validate_eight_digits])
    first = NumberListField(
        label="First prizes (頭獎)", digit_count=8, help_text="Three numbers, separated by spaces."
    )
    extra_sixth = NumberListField(
        label="Extra sixth prizes (增開六獎)",
        digit_count=3,
        required=False,
        help_text="Most draws have none.",
    )
    special_confirmation = NumberField(label="Special prize again", required=False)
    grand_confirmation = NumberField(label="Grand prize again", required=False)
    first_confirmation = NumberListField(label="First prizes again", digit_count=8, required=False)
    extra_sixth_confirmation = NumberListField(
        label="Extra sixth prizes again", digit_count=3, required=False
    )

    class Meta:
        model = WinningPeriod
        fields = ["period_id", *NUMBER_FIELD_NAMES, *DATE_FIELD_NAMES, "is_published"]
        field_classes = dict.fromkeys(DATE_FIELD_NAMES, TaiwanDateField)
        error_messages = {
            "period_id": {"unique": "This period already has numbers. Open it from the list."}
        }

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for name in DATE_FIELD_NAMES:
            self.fields[name].required = False
        period_field: Any = self.fields["period_id"]
        if self.instance.period_id:
            period_field.choices = [(self.instance.period_id, str(self.instance))]
            period_field.disabled = True
        else:
            period_field.initial = get_latest_drawn_period_id(timezone.localdate())

    def clean_first(self) -> list[str]:
        numbers: list[str] = self.cleaned_data["first"]
        if not len(numbers) == len(set(numbers)) == FIRST_NUMBER_COUNT:
            raise forms.ValidationError(f"Enter {FIRST_NUMBER_COUNT} different numbers.")
        return numbers

    def clean(self) -> dict[str, Any] | None:
        for name in NUMBER_FIELD_NAMES:
            self._validate_confirmation(name)
        if period_id := self.cleaned_data.get("period_id"):
            for name, computed_date in asdict(get_period_schedule(period_id)).items():
                self.cleaned_data[name] = self.cleaned_data.get(name) or computed_date
        return super().clean()

    def _validate_confirmation(self, name: str) -> None:
        confirmation_name = f"{name}_confirmation"
        if self.has_error(name) or self.has_error(confirmation_name):
            return
        confirmation = self.cleaned_data[confirmation_name]
        value = self.cleaned_data[name]
        if confirmation and confirmation != value:
            self.add_error(confirmation_name, "The two entries differ. Check both.")
        elif not confirmation and value and name in self.changed_data:
            self.add_error(confirmation_name, "Type it a second time.")


class WinningNumberImportForm(FileImportForm):
    publish = forms.BooleanField(
        label="Publish at once",
        required=False,
        widget=UnfoldBooleanSwitchWidget,
        help_text="Otherwise new periods are saved as drafts.",
    )


class CloudPrizeListForm(forms.ModelForm):  # type: ignore[type-arg]
    period = forms.ModelChoiceField(
        WinningPeriod.objects.all(),
        empty_label=None,
        widget=UnfoldAdminSelectWidget,
        help_text="A period is listed once its winning numbers are saved.",
    )
    file = forms.FileField(
        widget=UnfoldAdminFileFieldWidget,
        validators=[validate_list_file_size],
        help_text=(
            f"The ministry's PDF, or plain text, up to {MAX_FILE_MEGABYTES} MB. "
            "It replaces this prize's earlier list once it has loaded."
        ),
    )

    class Meta:
        model = CloudPrizeList
        fields = ["period", "amount_twd", "file"]
