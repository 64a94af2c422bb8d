import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from news.models import NewsItem
from news.tests.factories import build_rss, build_rss_item

LIST_URL = "/admin/news/newsitem/"
FORM_VALUES = {"category": "labor", "original_language": "en", "title_en": "Overtime"}


def test_published_article_reaches_the_api(operator_client):
    values = {**FORM_VALUES, "body_id": "Satu.\r\n\r\nDua.", "is_published": "on"}

    operator_client.post(f"{LIST_URL}add/", values)

    assert operator_client.get("/news").json()["results"][0]["body"] == {"id": "Satu.\n\nDua."}


@pytest.mark.parametrize("source_url", ["javascript:alert(1)", "ftp://news.example/1"])
def test_source_must_be_a_web_address(operator_client, source_url):
    response = operator_client.post(f"{LIST_URL}add/", {**FORM_VALUES, "source_url": source_url})

    assert list(response.context["adminform"].errors) == ["source_url"]


def test_source_without_a_scheme_becomes_https(operator_client):
    operator_client.post(f"{LIST_URL}add/", {**FORM_VALUES, "source_url": "news.example/1"})

    assert NewsItem.objects.get().source_url == "https://news.example/1"


def test_uploaded_feed_is_listed_as_drafts(operator_client):
    file = SimpleUploadedFile("feed.xml", build_rss(build_rss_item(title="Lanterns")))
    values = {"file": file, "language": "en", "category": "events"}

    response = operator_client.post(f"{LIST_URL}import_file/", values, follow=True)

    assert "Lanterns" in response.text
    assert NewsItem.objects.filter_drafts().get().category == "events"
