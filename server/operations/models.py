from django.contrib.postgres.fields import ArrayField
from django.db import models

from core.languages import Language
from news.models import MAX_URL_LENGTH, NewsCategory, validate_web_url


class Feed(models.Model):
    """An address that Beat polls, and the result of its latest poll."""

    class Kind(models.TextChoices):
        NEWS = "news", "News"
        WINNING_NUMBERS = "winningNumbers", "Winning numbers"

    class Status(models.TextChoices):
        UNPOLLED = "unpolled", "Not checked yet"
        SUCCEEDED = "succeeded", "OK"
        INCOMPLETE = "incomplete", "Items skipped"
        FAILED = "failed", "Failed"

    name = models.CharField(max_length=80)
    kind = models.CharField(max_length=20, choices=Kind, default=Kind.NEWS)
    url = models.URLField(
        "address",
        max_length=MAX_URL_LENGTH,
        unique=True,
        validators=[validate_web_url],
        help_text="The http or https address of an RSS or Atom feed on the public internet.",
    )
    language = models.CharField(
        max_length=7,
        choices=Language,
        default=Language.TRADITIONAL_CHINESE,
        help_text="The language that the feed is written in.",
    )
    category = models.CharField(max_length=10, choices=NewsCategory, default=NewsCategory.GENERAL)
    is_enabled = models.BooleanField(
        "enabled", default=True, help_text="Checked every hour. New items arrive as drafts."
    )
    last_polled_at = models.DateTimeField("last checked", null=True, editable=False)
    last_status = models.CharField(
        max_length=10, choices=Status, default=Status.UNPOLLED, editable=False
    )
    last_result = models.TextField(blank=True, editable=False)
    # Most recent first. Keeps a draft that the operator deleted from being imported again.
    seen_import_keys = ArrayField(models.CharField(max_length=64), default=list, editable=False)

    class Meta:
        ordering = ["name"]

    def __str__(self) -> str:
        return self.name


class SentAlert(models.Model):
    """Records a mail to the operators, so that each period causes one mail of each kind."""

    class Kind(models.TextChoices):
        DRAFT_NUMBERS = "draft_numbers", "Winning numbers are waiting to be published"
        MISSING_NUMBERS = "missing_numbers", "Winning numbers are missing"

    pk = models.CompositePrimaryKey("kind", "period_id")
    kind = models.CharField(max_length=20, choices=Kind)
    period_id = models.CharField(max_length=7)

    def __str__(self) -> str:
        return f"{self.kind} {self.period_id}"
