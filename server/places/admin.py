from django import forms
from django.contrib import admin
from unfold.widgets import UnfoldAdminSelectWidget, UnfoldAdminTextInputWidget

from core.admin.file_import import FileImportAdmin, FileImportForm
from places.importing.services import PLACE_IMPORTER
from places.models import MAX_TEXT_LENGTH, Place, PlaceCategory


class PlaceImportForm(FileImportForm):
    category = forms.ChoiceField(
        choices=[("", "Select a category"), *PlaceCategory.choices], widget=UnfoldAdminSelectWidget
    )
    source = forms.CharField(
        label="Data source",
        max_length=MAX_TEXT_LENGTH,
        required=False,
        widget=UnfoldAdminTextInputWidget,
        help_text="The credit that the app shows with each place, such as Taipei City Government.",
    )
    name_column = forms.CharField(
        required=False,
        widget=UnfoldAdminTextInputWidget,
        help_text="The header of the names. Needed only when it is not recognized.",
    )


@admin.register(Place)
class PlaceAdmin(FileImportAdmin):
    importer = PLACE_IMPORTER
    import_form_class = PlaceImportForm
    import_help_text = (
        "CSV, XLSX, GeoJSON or Overpass JSON with a name and a position (degrees or TWD97) per "
        "place. Importing a file again updates its places and keeps your edits."
    )

    list_display = ["name", "chinese_name", "category", "address", "source"]
    list_filter = ["category", "halal_certification"]
    list_per_page = 50
    search_fields = ["name", "chinese_name", "address", "chinese_address"]
    # The order of the index `place_name`. The two options below avoid counting the whole table.
    ordering = ["name", "id"]
    show_full_result_count = False
    show_facets = admin.ShowFacets.NEVER
    fields = [
        ("name", "chinese_name"),
        ("category", "halal_certification"),
        ("lat", "lng"),
        "address",
        "chinese_address",
        "source",
    ]
