import pytest
from django.urls import reverse

from core.languages import Language
from core.translation_coverage import get_missing_languages
from news.tests.factories import NewsItemFactory

ALL_LANGUAGES = dict.fromkeys(Language.values, "Text")
WITHOUT_THAI = {code: text for code, text in ALL_LANGUAGES.items() if code != "th"}


def test_language_is_missing_when_one_field_lacks_it():
    news_item = NewsItemFactory.build(title=ALL_LANGUAGES, body=WITHOUT_THAI)

    assert get_missing_languages(news_item) == [Language.THAI]


def test_empty_field_needs_no_translation():
    assert get_missing_languages(NewsItemFactory.build(title=ALL_LANGUAGES, body={})) == []


@pytest.mark.parametrize(
    ("filter_value", "expected_bodies"),
    [("complete", [{}]), ("incomplete", [WITHOUT_THAI]), ("th", [WITHOUT_THAI]), ("km", [])],
)
def test_admin_filters_by_coverage(operator_client, filter_value, expected_bodies):
    NewsItemFactory(title=ALL_LANGUAGES, body={})
    NewsItemFactory(title=ALL_LANGUAGES, body=WITHOUT_THAI)

    response = operator_client.get(
        reverse("admin:news_newsitem_changelist"), {"translations": filter_value}
    )

    assert [row.body for row in response.context["cl"].result_list] == expected_bodies
