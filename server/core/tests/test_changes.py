import pytest
from django.db import transaction

from core.changes import notify_content_changed
from core.topics import Topic
from news.tests.factories import NewsItemFactory

pytestmark = pytest.mark.django_db(transaction=True)


def test_transaction_broadcasts_each_topic_once_on_commit(broadcast_topics):
    with transaction.atomic():
        for topic in (Topic.NEWS, Topic.DEALS, Topic.NEWS):
            notify_content_changed(topic)
        assert broadcast_topics == []

    assert broadcast_topics == [Topic.NEWS, Topic.DEALS]


def test_rolled_back_change_is_not_broadcast(broadcast_topics):
    with transaction.atomic():
        notify_content_changed(Topic.NEWS)
        transaction.set_rollback(True)

    notify_content_changed(Topic.DEALS)

    assert broadcast_topics == [Topic.DEALS]


def test_save_and_delete_broadcast_the_topic_of_the_model(broadcast_topics):
    NewsItemFactory().delete()

    assert broadcast_topics == [Topic.NEWS, Topic.NEWS]
