"""Sample articles. The texts and translations are model-written."""

import json
from datetime import date, datetime, time, timedelta
from pathlib import Path

from django.utils import timezone

from dev.seed.samples import Sample, seed_samples
from news.models import NewsItem

ARTICLES_PATH = Path(__file__).parent / "news_data" / "articles.json"
PUBLICATION_TIME = time(9)


def seed_news() -> None:
    seed_samples(
        model=NewsItem,
        samples=json.loads(ARTICLES_PATH.read_bytes()),
        build_row=lambda sample, field_values: NewsItem(**sample["fields"], **field_values),
        get_dates=get_article_dates,
    )


def get_article_dates(sample: Sample, today: date) -> dict[str, date]:
    day = today - timedelta(days=sample["age_days"])
    return {"published_at": timezone.make_aware(datetime.combine(day, PUBLICATION_TIME))}
