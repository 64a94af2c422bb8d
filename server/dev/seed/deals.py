"""Sample deals. The merchants are fictional; the artwork and translations are model-made."""

import json
from datetime import date, datetime, time, timedelta
from pathlib import Path
from typing import Any

from django.utils import timezone

from core.languages import Language
from deals.images import attach_image
from deals.models import Deal
from dev.seed.samples import Sample, seed_samples

DATA_DIRECTORY = Path(__file__).parent / "deal_data"


def seed_deals() -> None:
    data = json.loads((DATA_DIRECTORY / "deals.json").read_bytes())

    def build_deal(sample: Sample, field_values: dict[str, Any]) -> Deal:
        terms = {
            language: "\n".join(data["terms"][key][language] for key in sample["term_keys"])
            for language in Language.values
        }
        deal = Deal(**sample["fields"], **field_values, terms=terms)
        attach_image(deal=deal, data=(DATA_DIRECTORY / f"{sample['slug']}.webp").read_bytes())
        return deal

    seed_samples(model=Deal, samples=data["deals"], build_row=build_deal, get_dates=get_deal_dates)


def get_deal_dates(sample: Sample, today: date) -> dict[str, date]:
    midnight = timezone.make_aware(datetime.combine(today, time()))
    return {
        "valid_from": today + timedelta(days=sample["start_day_offset"]),
        "valid_to": today + timedelta(days=sample["end_day_offset"]),
        "published_at": midnight - timedelta(hours=sample["age_hours"]),
    }
