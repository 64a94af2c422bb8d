import pytest
from django.core.exceptions import ValidationError
from django.forms import modelform_factory

from core.languages import Language
from news.models import NewsItem

TitleForm = modelform_factory(NewsItem, fields=["title"])
TITLE_FIELD = NewsItem._meta.get_field("title")

pytestmark = pytest.mark.django_db


def test_form_has_a_labeled_input_per_language():
    html = str(TitleForm(instance=NewsItem(title={"th": "ข่าว"}))["title"])

    assert html.count("<input") == html.count("<label") == len(Language)
    assert 'name="title_th" value="ข่าว"' in html


def test_form_strips_texts_and_drops_empty_languages():
    form = TitleForm({"title_en": " Wage ", "title_zh-Hant": "工資", "title_th": "  "})

    form.full_clean()

    assert form.cleaned_data["title"] == {"en": "Wage", "zh-Hant": "工資"}


@pytest.mark.parametrize("text", ["", "   "])
def test_form_requires_one_language(text):
    form = TitleForm({"title_en": text})

    assert form.errors["title"] == ["Enter the text in at least one language."]


def test_length_error_names_the_language():
    form = TitleForm({"title_en": "Wage", "title_th": "ก" * (TITLE_FIELD.max_text_length + 1)})

    assert form.errors["title"][0].startswith("Thai has ")


def test_unknown_language_code_is_rejected():
    with pytest.raises(ValidationError, match="Unknown language codes: fr"):
        TITLE_FIELD.clean({"fr": "Salaire"}, None)
