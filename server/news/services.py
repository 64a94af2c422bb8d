from collections.abc import Collection

from django.db import transaction

from core.imports import FileImporter, ImportReport
from news.feed_parser import ParsedFeed, parse_news_feed
from news.models import NewsItem

BATCH_SIZE = 500


def import_news(
    *, data: bytes, language: str, category: str, publish: bool = False
) -> ImportReport:
    parsed_feed = parse_news_feed(data=data, language=language, category=category)
    return save_articles(parsed_feed=parsed_feed, publish=publish)


@transaction.atomic
def save_articles(
    *, parsed_feed: ParsedFeed, publish: bool = False, ignored_keys: Collection[str] = ()
) -> ImportReport:
    """Create the articles whose `import_key` is neither stored nor in `ignored_keys`.

    A stored article keeps its text, which the operator may have edited or translated.
    """
    articles = parsed_feed.articles
    stored_articles = NewsItem.objects.exclude(import_key="").filter(
        import_key__in=[article.import_key for article in articles]
    )
    known_keys = {*stored_articles.values_list("import_key", flat=True), *ignored_keys}
    new_articles: dict[str, NewsItem] = {}
    for article in articles:
        if article.import_key not in known_keys:
            new_articles.setdefault(article.import_key, article)
    updated_count = stored_articles.filter_drafts().count() if publish else 0
    # A conflict means that a concurrent import has just created the article.
    NewsItem.objects.bulk_create(new_articles.values(), BATCH_SIZE, ignore_conflicts=True)
    if publish:
        stored_articles.publish()
    return ImportReport(
        created_count=len(new_articles),
        updated_count=updated_count,
        unchanged_count=len(articles) - len(new_articles) - updated_count,
        skipped_rows=parsed_feed.skipped_entries,
    )


news_importer = FileImporter(kind="news", max_file_megabytes=5, import_data=import_news)
