from datetime import datetime
from typing import Any, ClassVar, Self, TypeVar

from django.db import models
from django.db.models.functions import Coalesce
from django.utils import timezone

from core.changes import notify_content_changed
from core.topics import Topic

ModelT = TypeVar("ModelT", bound="PublishableModel")


class PublishableQuerySet(models.QuerySet[ModelT]):
    def filter_visible(self) -> Self:
        return self.filter(is_published=True, published_at__lte=timezone.now())

    def filter_drafts(self) -> Self:
        return self.filter(is_published=False)

    def filter_scheduled(self) -> Self:
        return self.filter(is_published=True, published_at__gt=timezone.now())

    def get_next_publication_time(self, now: datetime) -> datetime | None:
        scheduled = self.filter(is_published=True, published_at__gt=now)
        next_time: datetime | None = scheduled.aggregate(time=models.Min("published_at"))["time"]
        return next_time

    def publish(self) -> int:
        """Publish the drafts, keeping a `published_at` that is set, and return their count."""
        published_at = Coalesce("published_at", models.Value(timezone.now()))
        return self.filter_drafts()._update_and_notify(is_published=True, published_at=published_at)

    def unpublish(self) -> int:
        """Turn published rows into drafts and return their count."""
        return self.filter(is_published=True)._update_and_notify(is_published=False)

    def announce_due_publications(self) -> None:
        """Notify of the rows that became visible after their last write, once per row."""
        self.filter_visible().filter(published_at__gt=models.F("updated_at"))._update_and_notify()

    def _update_and_notify(self, **values: Any) -> int:
        row_count = self.update(updated_at=timezone.now(), **values)
        if row_count:
            notify_content_changed(self.model.content_topic)
        return row_count


class PublishableModel(models.Model):
    """Content that is a draft, scheduled or visible."""

    content_topic: ClassVar[Topic]

    is_published = models.BooleanField(
        "published", default=False, help_text="Drafts are not shown in the app."
    )
    published_at = models.DateTimeField(
        null=True,
        blank=True,
        help_text="Taiwan time. Leave empty for now; a future time schedules the publication.",
    )
    created_at = models.DateTimeField(auto_now_add=True)
    updated_at = models.DateTimeField(auto_now=True)

    objects = PublishableQuerySet.as_manager()

    class Meta:
        abstract = True
        constraints = [
            models.CheckConstraint(
                name="%(app_label)s_%(class)s_published_has_time",
                condition=models.Q(is_published=False) | models.Q(published_at__isnull=False),
            ),
        ]

    def save(self, *args: Any, **kwargs: Any) -> None:
        self._set_default_publication_time()
        super().save(*args, **kwargs)

    def clean(self) -> None:
        self._set_default_publication_time()

    def _set_default_publication_time(self) -> None:
        if self.is_published and self.published_at is None:
            self.published_at = timezone.now()
