from datetime import date, timedelta

import pytest
from django.utils import timezone

from core.translation_coverage import filter_incomplete_translations
from deals.models import Deal
from dev.seed.deals import seed_deals
from dev.seed.news import seed_news
from news.models import NewsItem

MILK_TEA = {"title__en": "Brown sugar milk tea, large"}


@pytest.fixture(autouse=True)
def seed_content(db, settings, tmp_path_factory, isolate_cache_and_media):
    # One media directory for all tests, so that the artwork is encoded once.
    settings.MEDIA_ROOT = tmp_path_factory.getbasetemp() / "seed-media"
    seed_deals()
    seed_news()


def test_samples_pass_model_validation():
    rows = [*Deal.objects.all(), *NewsItem.objects.all()]

    for row in rows:
        row.full_clean()

    assert len(rows) == 25


def test_one_deal_is_expired():
    assert Deal.objects.count() - Deal.objects.filter_visible().filter_unexpired().count() == 1


def test_only_one_english_article_lacks_translations():
    assert not filter_incomplete_translations(Deal.objects.all()).exists()
    assert list(filter_incomplete_translations(NewsItem.objects.all()).get().title) == ["en"]


def test_later_seed_renews_the_dates(time_machine):
    time_machine.move_to(timezone.now().timestamp() + timedelta(days=90).total_seconds())

    seed_deals()

    assert Deal.objects.get(**MILK_TEA).valid_to == timezone.localdate() + timedelta(days=1)


def test_later_seed_keeps_edits(time_machine):
    Deal.objects.filter(**MILK_TEA).update(merchant="Edited", valid_to=date(2090, 1, 1))
    time_machine.move_to(timezone.now().timestamp() + timedelta(days=90).total_seconds())

    seed_deals()

    assert Deal.objects.get(merchant="Edited").valid_to == date(2090, 1, 1)


def test_later_seed_keeps_deletions():
    NewsItem.objects.all().delete()

    seed_news()

    assert not NewsItem.objects.exists()


@pytest.mark.parametrize("path", ["/deals", "/news"])
@pytest.mark.parametrize("encoding", ["identity", "gzip"])
def test_sample_page_with_language_is_at_most_a_quarter_of_the_bytes(client, path, encoding):
    def get_byte_count(**query):
        return len(client.get(path, query, headers={"Accept-Encoding": encoding}).content)

    assert get_byte_count(language="km") <= get_byte_count() / 4
