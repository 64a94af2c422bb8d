from django.core.validators import URLValidator
from django.db import models

from core.fields import TranslatedField
from core.models.content import ContentModel
from core.topics import Topic

MAX_SOURCE_NAME_LENGTH = 120
MAX_URL_LENGTH = 2000

validate_web_url = URLValidator(schemes=["http", "https"])


class NewsCategory(models.TextChoices):
    LABOR = "labor", "Labor"
    EVENTS = "events", "Events"
    GENERAL = "general", "General"


class NewsItem(ContentModel):
    content_topic = Topic.NEWS

    category = models.CharField(max_length=10, choices=NewsCategory)
    body = TranslatedField(
        max_text_length=20_000,
        is_multiline=True,
        blank=True,
        help_text="Plain text. Leave an empty line between paragraphs.",
    )
    source_name = models.CharField(max_length=MAX_SOURCE_NAME_LENGTH, blank=True)
    source_url = models.URLField(
        "source address", max_length=MAX_URL_LENGTH, blank=True, validators=[validate_web_url]
    )
    # Identifies the feed entry of an imported article; empty for one written in the admin.
    import_key = models.CharField(max_length=64, blank=True, editable=False)

    class Meta(ContentModel.Meta):
        verbose_name = "article"
        constraints = [
            *ContentModel.Meta.constraints,
            models.UniqueConstraint(
                name="news_item_import_key_unique",
                fields=["import_key"],
                condition=~models.Q(import_key=""),
            ),
        ]

    def get_searchable_text(self, language: str) -> str:
        return f"{self.get_text(self.title, language)}\n{self.get_text(self.body, language)}\n"
