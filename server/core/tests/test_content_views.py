import gzip
from datetime import timedelta

import pytest
from django.utils import timezone

from core.pagination import PAGE_SIZE
from deals.tests.factories import DealFactory
from news.tests.factories import NewsItemFactory

pytestmark = pytest.mark.django_db

FACTORIES_BY_PATH = {"/deals": DealFactory, "/news": NewsItemFactory}


@pytest.fixture(params=FACTORIES_BY_PATH)
def path(request):
    return request.param


@pytest.fixture
def factory(path):
    return FACTORIES_BY_PATH[path]


@pytest.fixture
def list_ids(client, path):
    return lambda **query: [row["id"] for row in client.get(path, query).json()["results"]]


def test_lists_newest_first(factory, list_ids):
    newer_row = factory()
    older_row = factory(published_at=timezone.now() - timedelta(days=1))

    assert list_ids() == [str(newer_row.id), str(older_row.id)]


def test_hides_a_draft(client, path, factory, list_ids):
    draft = factory(is_published=False)

    assert list_ids() == []
    assert client.get(f"{path}/{draft.id}").status_code == 404


def test_hides_a_future_publication(client, path, factory, list_ids):
    scheduled_row = factory(published_at=timezone.now() + timedelta(hours=1))

    assert list_ids() == []
    assert client.get(f"{path}/{scheduled_row.id}").status_code == 404


def test_detail_equals_the_list_row(client, path, factory):
    row = factory()

    assert client.get(path).json() == {
        "results": [client.get(f"{path}/{row.id}").json()],
        "next": None,
    }


def test_pages_cover_rows_published_at_the_same_time(client, path, factory, list_ids):
    rows = factory.create_batch(PAGE_SIZE + 5, published_at=timezone.now())

    ids = list_ids() + list_ids(cursor=client.get(path).json()["next"])

    assert sorted(ids) == sorted(str(row.id) for row in rows)


def test_deleting_a_listed_row_does_not_shift_the_next_page(client, path, factory, list_ids):
    rows = factory.create_batch(PAGE_SIZE + 1)
    cursor = client.get(path).json()["next"]

    rows[1].delete()

    assert list_ids(cursor=cursor) == [str(rows[0].id)]


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [
        ({"th": "ชา", "en": "Tea", "ja": "お茶"}, {"th": "ชา"}),
        ({"en": "Tea", "ja": "お茶"}, {"en": "Tea"}),
        ({"id": "Teh", "ja": "お茶"}, {"ja": "お茶"}),
    ],
)
def test_language_selects_one_translation(client, path, factory, title, expected_title):
    factory(title=title, original_language="ja")

    assert client.get(path, {"language": "th"}).json()["results"][0]["title"] == expected_title


@pytest.mark.parametrize(
    "query",
    [
        {"search": "TEA brown"},
        {"search": "奶茶"},
        {"search": "ｔｅａ", "language": "en"},
        {"search": "tra sua duong", "language": "vi"},
        {"search": "tea", "language": "km"},
    ],
)
def test_search_finds_the_text_that_the_reader_sees(factory, list_ids, query):
    row = factory(title={"en": "Brown sugar tea", "vi": "Trà sữa đường đen", "zh-Hant": "黑糖奶茶"})
    factory(title={"en": "Brown rice"})

    assert list_ids(**query) == [str(row.id)]


@pytest.mark.parametrize(
    "query", [{"search": "%"}, {"search": "hant"}, {"search": "gas", "language": "en"}]
)
def test_search_ignores_wildcards_codes_and_other_languages(factory, list_ids, query):
    factory(title={"en": "Rice", "fil": "Bigas", "zh-Hant": "米"})

    assert list_ids(**query) == []


def test_search_follows_an_edit(factory, list_ids):
    row = factory(title={"en": "Rice"})

    row.title = {"en": "Noodles"}
    row.save()

    assert list_ids(search="noodles") == [str(row.id)]


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("category", "unknown"),
        ("language", "fr"),
        ("cursor", "garbage"),
        ("cursor", f"{'9' * 30}_{'0' * 32}"),
        ("search", "x" * 101),
        ("search", "\0"),
    ],
)
def test_invalid_parameter_is_named(client, path, parameter, value):
    response = client.get(path, {parameter: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [parameter])


@pytest.mark.parametrize("row_count", [1, PAGE_SIZE + 5])
def test_query_count_is_constant(client, path, factory, django_assert_num_queries, row_count):
    factory.create_batch(row_count)

    # The page, and the next scheduled publication, which bounds the cache entry.
    with django_assert_num_queries(2):
        client.get(path)


@pytest.mark.parametrize("query", [{}, {"search": "e"}])
def test_unchanged_refresh_transfers_no_body(client, path, factory, query):
    factory()
    etag = client.get(path, query, headers={"Accept-Encoding": "gzip"})["ETag"]

    response = client.get(path, query, headers={"Accept-Encoding": "gzip", "If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_response_is_compressed(client, path, factory):
    factory.create_batch(3)

    response = client.get(path, headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.content) == client.get(path).content


def test_deletion_shows_on_the_next_request(factory, list_ids, django_capture_on_commit_callbacks):
    row = factory()
    list_ids()

    with django_capture_on_commit_callbacks(execute=True):
        row.delete()

    assert list_ids() == []
