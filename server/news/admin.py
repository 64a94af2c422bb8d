from django import forms
from django.contrib import admin
from django.db.models import URLField
from django.utils.text import Truncator
from unfold.widgets import UnfoldAdminSelectWidget

from core.admin.content import ContentAdmin
from core.admin.file_import import FileImportAdmin, FileImportForm
from core.admin.publishing import PublicationStatusFilter
from core.admin.translations import TranslationCoverageFilter
from core.languages import Language
from news.models import NewsCategory, NewsItem
from news.services import news_importer

TITLE_PREVIEW_LENGTH = 70


class NewsImportForm(FileImportForm):
    language = forms.ChoiceField(
        choices=Language.choices,
        initial=Language.TRADITIONAL_CHINESE,
        widget=UnfoldAdminSelectWidget,
        help_text="The language that the feed is written in.",
    )
    category = forms.ChoiceField(
        choices=NewsCategory.choices, initial=NewsCategory.GENERAL, widget=UnfoldAdminSelectWidget
    )


@admin.register(NewsItem)
class NewsItemAdmin(ContentAdmin, FileImportAdmin):
    importer = news_importer
    import_form_class = NewsImportForm
    import_help_text = "An RSS or Atom file. Its new items arrive as drafts."
    list_display = (
        "get_title",
        "category",
        "source_name",
        "published_at",
        "get_translation_coverage",
        "get_publication_status",
    )
    list_filter = (PublicationStatusFilter, "category", "source_name", TranslationCoverageFilter)
    formfield_overrides = {URLField: {"assume_scheme": "https"}}
    fieldsets = (
        ("Article", {"fields": ["category", "source_name", "source_url"]}),
        ("Text", {"fields": ["title", "body", "original_language"]}),
        ("Publication", {"fields": ["is_published", "published_at"]}),
    )

    @admin.display(description="Title")
    def get_title(self, article: NewsItem) -> str:
        return Truncator(str(article)).chars(TITLE_PREVIEW_LENGTH)
