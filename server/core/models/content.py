import uuid

from django.db import models

from core.fields import TranslatedField
from core.languages import Language, Translations, get_translated_text
from core.models.publishing import PublishableModel
from core.search import SearchIndexField


class ContentModel(PublishableModel):
    """Translated, searchable content that the API lists newest first."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    title = TranslatedField(max_text_length=300)
    original_language = models.CharField(
        max_length=7,
        choices=Language,
        default=Language.ENGLISH,
        help_text="Shown when there is no text in the reader's language or in English.",
    )
    search_index = SearchIndexField(default=dict, blank=True, editable=False)

    class Meta(PublishableModel.Meta):
        abstract = True
        ordering = ["-published_at", "-created_at"]
        indexes = [models.Index(name="%(class)s_newest_first", fields=["-published_at", "-id"])]

    def __str__(self) -> str:
        return self.get_text(self.title, Language.ENGLISH)

    def get_text(self, translations: Translations, language: str) -> str:
        return get_translated_text(translations, language, self.original_language)

    def get_searchable_text(self, language: str) -> str:
        """Return all the text that a reader of `language` sees."""
        raise NotImplementedError
