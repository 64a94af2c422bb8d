from datetime import timedelta

import pytest
from django.urls import reverse
from django.utils import timezone

from news.models import NewsItem
from news.tests.factories import NewsItemFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def rows_by_status():
    tomorrow = timezone.now() + timedelta(days=1)
    return {
        "draft": NewsItemFactory(is_published=False, published_at=None),
        "scheduled": NewsItemFactory(is_published=True, published_at=tomorrow),
        "published": NewsItemFactory(is_published=True, published_at=None),
    }


@pytest.mark.parametrize("status", ["draft", "scheduled", "published"])
def test_admin_filters_by_status(operator_client, rows_by_status, status):
    response = operator_client.get(reverse("admin:news_newsitem_changelist"), {"status": status})

    assert list(response.context["cl"].result_list) == [rows_by_status[status]]


def test_publish_makes_a_draft_visible(rows_by_status):
    assert NewsItem.objects.publish() == 1
    assert rows_by_status["draft"] in NewsItem.objects.filter_visible()


def test_publish_keeps_the_scheduled_time_of_a_draft():
    tomorrow = timezone.now() + timedelta(days=1)
    NewsItemFactory(is_published=False, published_at=tomorrow)

    NewsItem.objects.publish()

    assert NewsItem.objects.filter_scheduled().get().published_at == tomorrow


def test_admin_action_unpublishes_the_selection(operator_client, rows_by_status):
    data = {"action": "unpublish_selected", "_selected_action": rows_by_status["published"].pk}

    response = operator_client.post(reverse("admin:news_newsitem_changelist"), data, follow=True)

    assert "Unpublished 1 " in response.text
    assert not NewsItem.objects.filter_visible().exists()
