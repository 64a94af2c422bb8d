"""Propagation of content changes to the response cache and to connected apps."""

import threading
from functools import partial
from typing import Any

from django.db import transaction

from core.live import broadcast_topic
from core.response_cache import invalidate_topic
from core.topics import Topic


class _PendingChanges(threading.local):
    def __init__(self) -> None:
        self.topics: set[Topic] = set()


_pending_changes = _PendingChanges()


def notify_content_changed(topic: Topic) -> None:
    """Invalidate and broadcast `topic` on commit, once however often a transaction calls this."""
    _pending_changes.topics.add(topic)
    transaction.on_commit(partial(_propagate_change, topic))


def notify_model_changed(sender: Any, **kwargs: Any) -> None:
    """Receive `post_save` and `post_delete` from a model that declares `content_topic`."""
    notify_content_changed(sender.content_topic)


def _propagate_change(topic: Topic) -> None:
    if topic in _pending_changes.topics:
        _pending_changes.topics.remove(topic)
        invalidate_topic(topic)
        broadcast_topic(topic)
