from datetime import timedelta

from django.utils import timezone

from deals.models import Deal

UNCOPIED_FIELD_NAMES = {"id", "is_published", "published_at", "valid_from", "valid_to"}


def duplicate_deal(*, deal: Deal) -> Deal:
    """Create a draft of the same duration that starts after `deal` ends, today at the earliest."""
    valid_from = max(deal.valid_to + timedelta(days=1), timezone.localdate())
    return Deal.objects.create(
        valid_from=valid_from,
        valid_to=valid_from + (deal.valid_to - deal.valid_from),
        **{
            field.name: getattr(deal, field.name)
            for field in Deal._meta.fields
            if field.name not in UNCOPIED_FIELD_NAMES
        },
    )
