"""Creates each sample row once and keeps its dates relative to today."""

import uuid
from collections.abc import Callable
from datetime import date
from typing import Any

from django.db.models import Manager
from django.utils import timezone

from core.models.content import ContentModel
from dev.models import SeededSample

Sample = dict[str, Any]


def seed_samples(
    *,
    model: type[ContentModel],
    samples: list[Sample],
    build_row: Callable[[Sample, dict[str, Any]], ContentModel],
    get_dates: Callable[[Sample, date], dict[str, date]],
) -> None:
    """Create the samples never seeded before, and renew their unedited dates."""
    today = timezone.localdate()
    rows: Manager[Any] = model._default_manager
    reference_dates = dict(SeededSample.objects.values_list("id", "reference_date"))
    samples_by_id = {uuid.uuid5(uuid.NAMESPACE_URL, sample["slug"]): sample for sample in samples}
    new_rows = []
    for row_id, sample in samples_by_id.items():
        dates = get_dates(sample, today)
        if row_id not in reference_dates:
            new_rows.append(build_row(sample, {"id": row_id, "is_published": True, **dates}))
        elif reference_dates[row_id] != today:
            rows.filter(pk=row_id, **get_dates(sample, reference_dates[row_id])).update(**dates)
    rows.bulk_create(new_rows)
    SeededSample.objects.bulk_create(
        [SeededSample(id=row_id, reference_date=today) for row_id in samples_by_id],
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["reference_date"],
    )
