import gzip
from datetime import date, datetime, timedelta

import pytest
from django.core.cache import cache
from django.http import HttpResponse
from django.utils import timezone

from core.response_cache import MAX_ENTRY_AGE, ResponseCacheMiddleware, invalidate_topic
from core.topics import Topic
from deals.tests.factories import DealFactory
from news.models import NewsItem
from news.tests.factories import NewsItemFactory

pytestmark = pytest.mark.django_db


def count_results(client, path):
    return len(client.get(path).json()["results"])


@pytest.mark.parametrize("path", ["/periods", "/deals?language=th", "/news?category=labor"])
def test_hit_runs_no_sql(client, django_assert_num_queries, path):
    miss = client.get(path)

    with django_assert_num_queries(0):
        hit = client.get(path)

    assert (hit.content, hit.headers) == (miss.content, miss.headers)


def test_https_entry_is_not_served_over_http(client, settings):
    settings.SECURE_SSL_REDIRECT = True
    client.get("/news", secure=True)

    assert client.get("/news").status_code == 301


def test_client_must_revalidate(client):
    assert client.get("/news")["Cache-Control"] == "no-cache"


def test_compression_follows_the_request(client):
    NewsItemFactory.create_batch(5)

    compressed = client.get("/news", headers={"Accept-Encoding": "gzip"})
    uncompressed = client.get("/news")

    assert gzip.decompress(compressed.content) == uncompressed.content


def test_etag_of_unchanged_content_survives_an_invalidation(client):
    NewsItemFactory.create_batch(5)
    etag = client.get("/news", headers={"Accept-Encoding": "gzip"})["ETag"]
    invalidate_topic(Topic.NEWS)

    response = client.get("/news", headers={"Accept-Encoding": "gzip", "If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_conditional_request_fills_the_cache(client, django_assert_num_queries):
    headers = {"If-None-Match": client.get("/news")["ETag"]}
    cache.clear()
    client.get("/news", headers=headers)

    with django_assert_num_queries(0):
        assert client.get("/news", headers=headers).status_code == 304


def test_committed_change_shows_on_the_next_request(client, django_capture_on_commit_callbacks):
    client.get("/news")

    with django_capture_on_commit_callbacks(execute=True):
        NewsItemFactory()

    assert count_results(client, "/news") == 1


def test_response_computed_during_a_change_is_not_reused(rf):
    responses = []

    def respond_then_invalidate(request):
        responses.append(HttpResponse())
        invalidate_topic(Topic.NEWS)
        return responses[-1]

    middleware = ResponseCacheMiddleware(respond_then_invalidate)
    middleware(rf.get("/news"))
    middleware(rf.get("/news"))

    assert len(responses) == 2


def test_entry_expires_at_midnight_in_taiwan(client, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-08T23:59:59+08:00"), tick=False)
    DealFactory(valid_from=date(2027, 1, 1), valid_to=date(2027, 1, 8))
    assert count_results(client, "/deals") == 1

    time_machine.shift(timedelta(seconds=1))

    assert count_results(client, "/deals") == 0


def test_entry_expires_at_a_scheduled_publication(client, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    NewsItemFactory(published_at=timezone.now() + timedelta(seconds=1))
    assert count_results(client, "/news") == 0

    time_machine.shift(timedelta(seconds=1))

    assert count_results(client, "/news") == 1


def test_entry_expires_without_an_invalidation(client, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    NewsItemFactory()
    client.get("/news")
    NewsItem.objects.update(is_published=False)

    time_machine.shift(MAX_ENTRY_AGE)

    assert count_results(client, "/news") == 0


def test_place_search_never_reaches_the_cache(client, monkeypatch):
    monkeypatch.setattr("core.response_cache.cache", None)

    assert client.get("/places?bbox=121.5,25,121.6,25.1").status_code == 200


def test_text_search_is_not_cached(client):
    client.get("/news?search=wage")

    NewsItemFactory(title={"en": "Minimum wage"})

    assert count_results(client, "/news?search=wage") == 1


def test_error_is_not_cached(client):
    news_item = NewsItemFactory(is_published=False, published_at=timezone.now())
    assert client.get(f"/news/{news_item.pk}")["Cache-Control"] == "no-store"

    NewsItem.objects.update(is_published=True)

    assert client.get(f"/news/{news_item.pk}").status_code == 200
