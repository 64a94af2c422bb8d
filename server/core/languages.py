"""The app's languages and the fallback between translations."""

from django.db import models

Translations = dict[str, str]
"""Non-empty texts keyed by language code."""


class Language(models.TextChoices):
    ENGLISH = "en", "English"
    TRADITIONAL_CHINESE = "zh-Hant", "Traditional Chinese"
    SIMPLIFIED_CHINESE = "zh-Hans", "Simplified Chinese"
    VIETNAMESE = "vi", "Vietnamese"
    THAI = "th", "Thai"
    INDONESIAN = "id", "Indonesian"
    FILIPINO = "fil", "Filipino"
    KHMER = "km", "Khmer"
    HINDI = "hi", "Hindi"
    JAPANESE = "ja", "Japanese"
    KOREAN = "ko", "Korean"
    MALAY = "ms", "Malay"


# `Language.values` builds a new list on every access, which is too slow for per-row code.
LANGUAGE_CODES: tuple[str, ...] = tuple(Language.values)


def select_translation(
    translations: Translations, language: str, original_language: str
) -> Translations:
    """Return the entry of `language`, else English, else `original_language`, else any."""
    for code in (language, Language.ENGLISH.value, original_language, *translations):
        if translations.get(code):
            return {code: translations[code]}
    return {}


def get_translated_text(translations: Translations, language: str, original_language: str) -> str:
    """Return the text that `select_translation` selects, or "" if `translations` is empty."""
    return next(iter(select_translation(translations, language, original_language).values()), "")
