from datetime import date

import pytest
from django.utils import timezone

from core.imports import ImportFileError
from news.feed_parser import parse_news_feed
from news.tests.factories import build_rss, build_rss_item

ATOM_FEED = b"""<feed xmlns="http://www.w3.org/2005/Atom"><title>City</title><entry>
  <id>tag:news.example,2026:1</id><title type="html">Food &amp;amp; lanterns</title>
  <link href="https://news.example/1"/><updated>2026-10-05T16:30:00Z</updated>
  <summary>Short.</summary><content type="text">Type &lt;br&gt; for a break.</content>
</entry></feed>"""


def parse_feed(data):
    return parse_news_feed(data=data, language="en", category="general")


def parse_item(**elements):
    (article,) = parse_feed(build_rss(build_rss_item(**elements))).articles
    return article


def test_reads_atom():
    (article,) = parse_feed(ATOM_FEED).articles

    assert (article.title["en"], article.body["en"]) == (
        "Food & lanterns",
        "Type <br> for a break.",
    )
    assert (article.source_name, article.source_url) == ("City", "https://news.example/1")
    assert timezone.localdate(article.published_at) == date(2026, 10, 6)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16", "big5"])
def test_reads_the_declared_encoding(encoding):
    (article,) = parse_feed(build_rss(build_rss_item(), encoding=encoding)).articles

    assert article.title == {"en": "基本工資調整"}


@pytest.mark.parametrize(
    ("description", "expected_body"),
    [
        ("<p>One &amp; two</p><p>&nbsp;</p><p>Three<br>Four</p>", "One & two\n\nThree\nFour"),
        ("<style>p {}</style><p>Text</p><script>alert(1)</script>", "Text"),
        ("<p>基本<b>工資</b>為<span>29,</span><span>500</span>元</p>", "基本工資為29,500元"),
        ("<p>Pay is <b>due</b> <i>today</i>.</p>", "Pay is due today."),
        ("One.\n\nTwo: 1 < 2&hellip;", "One.\n\nTwo: 1 < 2…"),
    ],
)
def test_body_is_plain_text(description, expected_body):
    assert parse_item(description=description).body == {"en": expected_body}


def test_empty_description_gives_no_body():
    assert parse_item(description=" ").body == {}


@pytest.mark.parametrize("text", ["2026/10/6", "115-10-06", "Mon, 05 Oct 2026 16:00:00 GMT"])
def test_reads_the_date_in_taiwan_time(text):
    assert timezone.localdate(parse_item(pubDate=text).published_at) == date(2026, 10, 6)


@pytest.mark.parametrize(
    ("link", "expected_url"),
    [
        ("/2", "https://news.example/2"),
        ("javascript:alert(1)", ""),
        ("http://[", ""),
        ("https://news.example/\0", ""),
        (None, ""),
    ],
)
def test_source_is_an_absolute_web_address_or_empty(link, expected_url):
    assert parse_item(link=link).source_url == expected_url


def test_tolerates_an_unescaped_ampersand():
    data = build_rss("<item><title>Q & A</title></item>", build_rss_item())

    assert [str(article) for article in parse_feed(data).articles] == ["Q & A", "基本工資調整"]


@pytest.mark.parametrize(
    ("elements", "expected_message"),
    [
        ({"title": " "}, "Item 2: The title is empty."),
        ({"pubDate": "01/02/2027"}, 'Item 2: "01/02/2027" is ambiguous.'),
        ({"description": "<div>" * 300 + "<p>Text"}, "Item 2: The HTML is nested 200"),
        ({"description": "x" * 20_001}, "Item 2, body: English has 20,001 characters"),
    ],
)
def test_invalid_item_is_skipped_with_its_cause(elements, expected_message):
    feed = parse_feed(build_rss(build_rss_item(), build_rss_item(**elements)))

    assert len(feed.articles) == 1
    assert feed.skipped_entries[0].startswith(expected_message)


@pytest.mark.parametrize(
    ("data", "expected_message"),
    [
        (b"", "not an RSS or Atom feed"),
        (b"<Datas><Data>1</Data></Datas>", "not an RSS or Atom feed"),
        (b"<!doctype html><html><body>Sign in</body></html>", "not an RSS or Atom feed"),
        (build_rss(build_rss_item(description="x" * 99))[:-80], "cut off"),
        (b'<!DOCTYPE rss [<!ENTITY a "b">]><rss version="2.0"/>', "declares XML entities"),
        (build_rss(build_rss_item(title="")), "Item 1: The title is empty"),
    ],
)
def test_refuses_a_file_and_names_the_cause(data, expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        parse_feed(data)


def test_refuses_more_items_than_the_limit():
    with pytest.raises(ImportFileError, match="more than 5,000 items"):
        parse_feed(build_rss(build_rss_item() * 5001))


def test_content_is_never_opened_as_a_path(tmp_path):
    path = tmp_path / "feed.xml"
    path.write_bytes(ATOM_FEED)

    with pytest.raises(ImportFileError, match="not an RSS or Atom feed"):
        parse_feed(bytes(path))
