from typing import Any

from django.core.cache import caches
from django.core.management.base import BaseCommand, CommandParser
from django.db import connection, transaction
from django_redis.cache import RedisCache

from core.changes import notify_content_changed
from core.topics import Topic
from dev.seed.deals import seed_deals
from dev.seed.lottery import seed_lottery
from dev.seed.news import seed_news
from dev.seed.operator import OPERATOR_PASSWORD, OPERATOR_USERNAME, seed_operator
from dev.seed.places import seed_places

# `migrate` fills these tables, and a running server caches content type ids.
PRESERVED_TABLES = {
    "auth_group",
    "auth_group_permissions",
    "auth_permission",
    "django_content_type",
    "oauth2_provider_application",
}


class Command(BaseCommand):
    help = "Add the test operator and missing sample content. Existing edits are kept."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--reset", action="store_true", help="Delete all content and accounts first."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        with transaction.atomic():
            if options["reset"]:
                delete_all_rows()
                clear_cache()
            seed_operator()
            seed_lottery()
            seed_deals()
            seed_news()
            seed_places()
            for topic in Topic:
                notify_content_changed(topic)
        if options["verbosity"]:
            self.stdout.write(f"Seeded. Admin login: {OPERATOR_USERNAME} / {OPERATOR_PASSWORD}")


def delete_all_rows() -> None:
    tables = set(connection.introspection.django_table_names(only_existing=True))
    with connection.cursor() as cursor:
        # Foreign keys are checked on commit, so the order is irrelevant.
        for table in sorted(tables - PRESERVED_TABLES):
            cursor.execute(f"DELETE FROM {connection.ops.quote_name(table)}")


def clear_cache() -> None:
    cache = caches["default"]
    if isinstance(cache, RedisCache):
        # RedisCache.clear() would also delete the keys of other prefixes.
        cache.delete_pattern("*")
    else:
        cache.clear()
