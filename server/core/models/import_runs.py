from datetime import timedelta
from typing import Self

from django.db import models
from django.utils import timezone

FAILURE_RELEVANCE_PERIOD = timedelta(days=7)


class ImportRunQuerySet(models.QuerySet["ImportRun"]):
    def filter_unresolved_failures(self) -> Self:
        """Return recent failures whose source has not been imported successfully since."""
        later_successes = ImportRun.objects.filter(
            kind=models.OuterRef("kind"),
            source_name=models.OuterRef("source_name"),
            pk__gt=models.OuterRef("pk"),
            is_successful=True,
        )
        return self.filter(
            ~models.Exists(later_successes),
            is_successful=False,
            finished_at__gte=timezone.now() - FAILURE_RELEVANCE_PERIOD,
        )


class ImportRun(models.Model):
    """The outcome of one import, from the admin or from a command."""

    kind = models.CharField(max_length=40)
    source_name = models.TextField("source")
    is_successful = models.BooleanField("successful")
    message = models.TextField()
    finished_at = models.DateTimeField(auto_now_add=True, db_index=True)

    objects = ImportRunQuerySet.as_manager()

    class Meta:
        ordering = ["-finished_at"]

    def __str__(self) -> str:
        return f"Import of {self.kind} from {self.source_name}"
