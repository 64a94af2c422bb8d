from datetime import UTC, datetime

import pytest

from news.tests.factories import NewsItemFactory

pytestmark = pytest.mark.django_db


def test_serializes_every_field(client):
    article = NewsItemFactory(
        title={"zh-Hant": "薪資單"},
        body={},
        original_language="zh-Hant",
        published_at=datetime(2026, 1, 1, tzinfo=UTC),
        source_url="https://news.example/1",
    )

    assert client.get(f"/news/{article.id}").json() == {
        "id": str(article.id),
        "category": "labor",
        "title": {"zh-Hant": "薪資單"},
        "body": {},
        "originalLanguage": "zh-Hant",
        "publishedAt": "2026-01-01T00:00:00Z",
        "sourceName": "",
        "sourceUrl": "https://news.example/1",
    }


def test_filters_by_category(client):
    NewsItemFactory(category="labor")
    NewsItemFactory(category="events")

    results = client.get("/news", {"category": "events"}).json()["results"]

    assert [article["category"] for article in results] == ["events"]
