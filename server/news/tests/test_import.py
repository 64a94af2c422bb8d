import pytest
from django.core.management import call_command

from core.imports import ImportReport
from news.models import NewsItem
from news.services import import_news
from news.tests.factories import build_rss, build_rss_item

pytestmark = pytest.mark.django_db


def import_items(*items, publish=False):
    return import_news(
        data=build_rss(*items), language="zh-Hant", category="labor", publish=publish
    )


@pytest.mark.parametrize(("flags", "is_published"), [([], False), (["--publish"], True)])
def test_command_imports_drafts_unless_told_to_publish(tmp_path, flags, is_published):
    path = tmp_path / "feed.xml"
    path.write_bytes(build_rss(build_rss_item()))

    call_command("import_news", path, "--language=zh-Hant", "--category=labor", *flags)

    article = NewsItem.objects.get(category="labor", original_language="zh-Hant")
    assert article.is_published == is_published


@pytest.mark.parametrize("elements", [{}, {"guid": "7"}, {"link": None}])
def test_second_import_adds_nothing(elements):
    import_items(build_rss_item(**elements))

    assert import_items(build_rss_item(**elements)) == ImportReport(unchanged_count=1)


def test_second_import_keeps_the_edits_of_the_operator():
    import_items(build_rss_item())
    NewsItem.objects.update(title={"en": "Minimum wage"})

    import_items(build_rss_item(title="更正"))

    assert NewsItem.objects.get().title == {"en": "Minimum wage"}


def test_items_that_share_a_link_are_distinct():
    assert import_items(build_rss_item(title="一"), build_rss_item(title="二")).created_count == 2


def test_repeated_item_is_imported_once():
    assert import_items(build_rss_item(), build_rss_item()) == ImportReport(
        created_count=1, unchanged_count=1
    )


def test_equal_ids_of_two_sites_are_distinct():
    import_items(build_rss_item(guid="7"))

    assert import_items(build_rss_item(guid="7", link="https://other.example/7")).created_count == 1


def test_publish_applies_to_an_earlier_draft(broadcast_topics, django_capture_on_commit_callbacks):
    import_items(build_rss_item())

    with django_capture_on_commit_callbacks(execute=True):
        report = import_items(build_rss_item(), publish=True)

    assert (report, broadcast_topics) == (ImportReport(updated_count=1), ["news"])
