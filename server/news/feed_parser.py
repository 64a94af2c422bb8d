"""Converts an RSS or Atom document into unsaved articles with plain-text bodies."""

import hashlib
import html
import io
import re
from collections import Counter
from contextlib import suppress
from dataclasses import dataclass
from typing import Any
from urllib.parse import urljoin, urlsplit
from xml.parsers.expat import errors as expat_errors
from xml.sax import SAXParseException

import feedparser
import html_text
from django.core.exceptions import ValidationError
from django.core.validators import ProhibitNullCharactersValidator
from django.utils.text import Truncator

from core.dates import parse_datetime
from core.imports import ImportFileError
from news.models import MAX_SOURCE_NAME_LENGTH, NewsItem, validate_web_url

MAX_ENTRY_COUNT = 5000
# Below the depth at which lxml silently discards the rest of a document.
MAX_HTML_DEPTH = 200
ENTRY_TAG_PATTERN = re.compile(rb"<(?:item|entry)[\s/>]", re.IGNORECASE)
TRUNCATION_MESSAGES = {
    expat_errors.XML_ERROR_NO_ELEMENTS,
    expat_errors.XML_ERROR_PARTIAL_CHAR,
    expat_errors.XML_ERROR_UNCLOSED_CDATA_SECTION,
    expat_errors.XML_ERROR_UNCLOSED_TOKEN,
}
HTML_TAG_PATTERN = re.compile(r"</[a-z][a-z0-9:]*>|<(?:br|hr|img|li|p)[\s/>]", re.IGNORECASE)
# html-text puts spaces around these tags, which would split Chinese words and numbers.
INLINE_TAG_PATTERN = re.compile(r"</?(?:a|b|em|font|i|span|strong|u)(?:\s[^<>]*)?>", re.IGNORECASE)
CONTROL_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0e-\x1f\ud800-\udfff]")


@dataclass(frozen=True)
class ParsedFeed:
    articles: list[NewsItem]
    skipped_entries: list[str]


def parse_news_feed(*, data: bytes, language: str, category: str) -> ParsedFeed:
    """Raise `ImportFileError` if `data` is not a complete feed, or if no entry is valid."""
    document = _parse_document(data)
    link_counts = Counter(entry.get("link") for entry in document.entries)
    articles, skipped_entries = [], []
    for number, entry in enumerate(document.entries, start=1):
        try:
            article = _build_article(document.feed, entry, language, category)
        except ValueError as error:
            skipped_entries.append(f"Item {number}: {error}")
        except ValidationError as error:
            field_name, messages = next(iter(error.message_dict.items()))
            skipped_entries.append(f"Item {number}, {field_name}: {messages[0]}")
        else:
            has_own_link = link_counts[entry.get("link")] == 1
            article.import_key = _build_import_key(article, entry.get("id"), has_own_link)
            articles.append(article)
    if skipped_entries and not articles:
        raise ImportFileError("\n".join(skipped_entries))
    return ParsedFeed(articles, skipped_entries)


def _parse_document(data: bytes) -> Any:
    # Without its null bytes, UTF-16 markup reads as ASCII.
    markup = data.replace(b"\0", b"")
    if len(ENTRY_TAG_PATTERN.findall(markup)) > MAX_ENTRY_COUNT:
        raise ImportFileError(f"The feed has more than {MAX_ENTRY_COUNT:,} items.")
    # feedparser expands entities without a size limit.
    if b"<!ENTITY" in markup:
        raise ImportFileError("The file declares XML entities, which a feed must not do.")
    try:
        # Given bytes instead of a stream, feedparser would first try them as a file path.
        document = feedparser.parse(
            io.BytesIO(data), sanitize_html=False, resolve_relative_uris=False
        )
    except (ValueError, OverflowError) as error:
        raise ImportFileError(f"The file is not valid XML: {error}.") from error
    if not document.get("version"):
        raise ImportFileError(
            "The file is not an RSS or Atom feed: it has no <rss> or <feed> root."
        )
    xml_error = document.get("bozo_exception")
    if isinstance(xml_error, SAXParseException) and xml_error.getMessage() in TRUNCATION_MESSAGES:
        raise ImportFileError("The feed is cut off before its end. Download it again.")
    return document


def _build_article(channel: Any, entry: Any, language: str, category: str) -> NewsItem:
    title = _extract_title(entry)
    if not title:
        raise ValueError("The title is empty.")
    contents = (*entry.get("content", []), entry.get("summary_detail"))
    body = max(map(_extract_text, contents), key=len)
    # dict() bypasses feedparser's deprecated fallback from "updated" to "published".
    date_text = entry.get("published") or dict(entry).get("updated")
    article = NewsItem(
        category=category,
        original_language=language,
        title={language: title},
        body={language: body} if body else {},
        published_at=parse_datetime(date_text) if date_text else None,
        source_name=Truncator(_extract_title(channel)).chars(MAX_SOURCE_NAME_LENGTH),
        source_url=_resolve_link(channel.get("link", ""), entry.get("link", "")),
    )
    article.clean_fields()
    return article


def _extract_title(element: Any) -> str:
    return " ".join(_extract_text(element.get("title_detail")).split())


def _extract_text(content: Any) -> str:
    """Return a feedparser text construct as plain text, keeping its line breaks."""
    if not content:
        return ""
    text = CONTROL_CHARACTER_PATTERN.sub("", content["value"])
    if content["type"] != "text/plain" and HTML_TAG_PATTERN.search(text):
        text = _convert_html(text)
    elif content["type"] != "text/plain":
        text = html.unescape(text)
    text = "\n".join(line.strip() for line in text.splitlines())
    return re.sub(r"\n{3,}", "\n\n", text).strip()


def _convert_html(markup: str) -> str:
    tree = html_text.parse_html(INLINE_TAG_PATTERN.sub("", markup))
    if tree.xpath("/*" * MAX_HTML_DEPTH):
        raise ValueError(f"The HTML is nested {MAX_HTML_DEPTH} or more levels deep.")
    return html_text.extract_text(tree)


def _resolve_link(base_url: str, link: str) -> str:
    """Return `link` as an absolute http(s) URL, or "" if it is anything else."""
    with suppress(ValueError, ValidationError):
        url = link if urlsplit(link).scheme or not link else urljoin(base_url, link)
        validate_web_url(url)
        ProhibitNullCharactersValidator()(url)
        return url
    return ""


def _build_import_key(article: NewsItem, entry_id: str | None, has_own_link: bool) -> str:
    if entry_id:
        # An id such as "6999" is unique only within its site.
        identity = f"{urlsplit(article.source_url).hostname or article.source_name} {entry_id}"
    elif article.source_url and has_own_link:
        identity = article.source_url
    else:
        identity = f"{article.source_name} {article} {article.published_at}"
    return hashlib.sha256(identity.encode()).hexdigest()
