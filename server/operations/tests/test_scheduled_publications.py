from datetime import timedelta

import pytest
from django.utils import timezone

from deals.tests.factories import DealFactory
from news.models import NewsItem
from news.tests.factories import NewsItemFactory
from operations.tasks import announce_due_publications

pytestmark = pytest.mark.django_db(transaction=True)

DELAY = timedelta(hours=1)


@pytest.mark.parametrize(("factory", "topic"), [(DealFactory, "deals"), (NewsItemFactory, "news")])
def test_due_publication_is_broadcast_once(broadcast_topics, time_machine, factory, topic):
    row = factory(published_at=timezone.now() + DELAY)
    broadcast_topics.clear()
    time_machine.move_to(row.published_at.timestamp() + 1)

    announce_due_publications()
    announce_due_publications()

    assert broadcast_topics == [topic]


def test_future_publication_is_not_broadcast(broadcast_topics):
    NewsItemFactory(published_at=timezone.now() + DELAY)
    broadcast_topics.clear()

    announce_due_publications()

    assert broadcast_topics == []


def test_immediate_publication_is_not_broadcast_again(broadcast_topics):
    NewsItemFactory(is_published=False, published_at=None)
    NewsItem.objects.publish()
    broadcast_topics.clear()

    announce_due_publications()

    assert broadcast_topics == []
