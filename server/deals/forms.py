from typing import Any

from django import forms
from django.core.files.uploadedfile import UploadedFile
from unfold.widgets import (
    UnfoldAdminCheckboxSelectMultipleWidget,
    UnfoldAdminImageFieldWidget,
    UnfoldBooleanSwitchWidget,
)

from core.admin.file_import import FileImportForm
from core.date_forms import TaiwanDateField
from core.imports import BYTES_PER_MEGABYTE
from deals.images import MAX_IMAGE_MEGABYTES, attach_image, decode_image
from deals.models import Deal, Weekday
from deals.weekdays import normalize_weekdays


class DealForm(forms.ModelForm):  # type: ignore[type-arg]
    weekdays = forms.TypedMultipleChoiceField(
        choices=Weekday.choices,
        coerce=int,
        required=False,
        widget=UnfoldAdminCheckboxSelectMultipleWidget,
        help_text="Select none for every day.",
    )

    class Meta:
        # `decode_image` validates the image, after checking its size.
        field_classes = {
            "valid_from": TaiwanDateField,
            "valid_to": TaiwanDateField,
            "image": forms.FileField,
        }
        widgets = {"image": UnfoldAdminImageFieldWidget({"accept": "image/*"})}
        help_texts = {
            "image": f"JPEG, PNG or WebP, up to {MAX_IMAGE_MEGABYTES} MB. "
            "Lists show the middle of it as a square."
        }

    def clean_weekdays(self) -> list[int]:
        return normalize_weekdays(self.cleaned_data["weekdays"])

    def clean_image(self) -> Any:
        image = self.cleaned_data["image"]
        if isinstance(image, UploadedFile):
            decode_image(_read_upload(image))
        return image

    def full_clean(self) -> None:
        super().full_clean()
        # A browser empties the file input when the form is shown again.
        if self.errors and "image" in self.files and "image" not in self.errors:
            self.add_error("image", "Choose the image again after correcting the other fields.")

    def save(self, commit: bool = True) -> Deal:
        image = self.cleaned_data["image"]
        if isinstance(image, UploadedFile):
            attach_image(deal=self.instance, data=_read_upload(image))
        elif not image:
            self.instance.thumbnail = ""
        deal: Deal = super().save(commit)
        return deal


class DealImportForm(FileImportForm):
    publish = forms.BooleanField(
        required=False,
        widget=UnfoldBooleanSwitchWidget,
        help_text="Shows the deals in the app at once. Otherwise they arrive as drafts.",
    )


def _read_upload(upload: "UploadedFile[bytes]") -> bytes:
    """Read enough of `upload` for `decode_image` to accept it or refuse its size."""
    upload.seek(0)
    return upload.read(MAX_IMAGE_MEGABYTES * BYTES_PER_MEGABYTE + 1)
