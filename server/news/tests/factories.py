from xml.sax.saxutils import escape

import factory

from news.models import NewsItem


class NewsItemFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = NewsItem

    title = factory.Sequence(lambda index: {"en": f"Article {index}"})
    body = factory.Dict({"en": "Keep every payslip."})
    category = "labor"
    is_published = True


def build_rss_item(**elements):
    """Return an <item>. An element whose text is None is omitted."""
    elements = {"title": "基本工資調整", "link": "https://news.example/1", **elements}
    children = (
        f"<{tag}>{escape(text)}</{tag}>" for tag, text in elements.items() if text is not None
    )
    return f"<item>{''.join(children)}</item>"


def build_rss(*items, encoding="utf-8"):
    channel = f"<title>勞動新聞</title><link>https://news.example/</link>{''.join(items)}"
    declaration = f'<?xml version="1.0" encoding="{encoding}"?>'
    return f'{declaration}<rss version="2.0"><channel>{channel}</channel></rss>'.encode(encoding)
