from celery import shared_task

from deals.models import Deal
from news.models import NewsItem
from operations import alerts, polling
from operations.models import Feed

# Stops the worker process if parsing a downloaded feed does not finish.
POLL_TIME_LIMIT_SECONDS = 120


@shared_task
def poll_due_feeds() -> None:
    for feed_id in polling.list_due_feed_ids():
        poll_feed.delay(feed_id)


@shared_task(time_limit=POLL_TIME_LIMIT_SECONDS)
def poll_feed(feed_id: int) -> None:
    if feed := Feed.objects.filter(id=feed_id, is_enabled=True).first():
        polling.poll_feed(feed=feed)


@shared_task
def send_due_alerts() -> None:
    alerts.send_due_alerts()


@shared_task
def announce_due_publications() -> None:
    Deal.objects.announce_due_publications()
    NewsItem.objects.announce_due_publications()
