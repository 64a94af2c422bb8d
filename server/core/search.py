"""Case- and accent-insensitive substring search in the text that a reader sees."""

import re
import unicodedata
from typing import Any

from django.db import models
from django.db.models.fields.json import KeyTextTransform
from django.db.models.functions import Coalesce, Concat

from core.languages import LANGUAGE_CODES, Language, Translations
from core.translation_coverage import QuerySetT

# Thai, Khmer and Devanagari marks lie outside this block and are kept: they distinguish words.
LATIN_DIACRITICS_PATTERN = re.compile("[\u0300-\u036f]")


def normalize_search_text(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", text).casefold().replace("đ", "d")
    return unicodedata.normalize("NFC", LATIN_DIACRITICS_PATTERN.sub("", decomposed_text))


class SearchIndexField(models.JSONField):
    """The normalized `instance.get_searchable_text(language)` by language, set on every save.

    English is always present. A language whose reader sees the same text is omitted.
    """

    def pre_save(self, model_instance: Any, add: bool) -> Translations:
        texts = {code: model_instance.get_searchable_text(code) for code in LANGUAGE_CODES}
        search_index = {
            code: normalize_search_text(text)
            for code, text in texts.items()
            if code == Language.ENGLISH or text != texts[Language.ENGLISH]
        }
        setattr(model_instance, self.attname, search_index)
        return search_index


class ContainsAll(models.Lookup):
    """Evaluates its text expression once, where a `contains` lookup per word would repeat it."""

    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        text_sql, parameters = self.process_lhs(compiler, connection)
        patterns = [f"%{connection.ops.prep_for_like_query(word)}%" for word in self.rhs]
        return f"{text_sql} LIKE ALL(%s)", [*parameters, patterns]


def filter_by_search(queryset: QuerySetT, query: str, language: str | None = None) -> QuerySetT:
    """Return the rows that contain every word of `query` in `language`, or in any language."""
    texts = {code: KeyTextTransform(code, "search_index") for code in LANGUAGE_CODES}
    text: models.Func
    if language in texts:
        text = Coalesce(texts[language], texts[Language.ENGLISH])
    else:
        text = Concat(*texts.values())
    words = normalize_search_text(query).split()
    return queryset.filter(ContainsAll(text, words)) if words else queryset
