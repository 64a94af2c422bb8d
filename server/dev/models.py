from django.db import models


class SeededSample(models.Model):
    """Records that a sample row was created, so that the seed does not undo its deletion."""

    id = models.UUIDField(primary_key=True)
    # The day that the row's dates were computed from.
    reference_date = models.DateField()

    def __str__(self) -> str:
        return str(self.id)
