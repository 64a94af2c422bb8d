from typing import Any

import psycopg
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser

from dev.database import create_database_if_missing, drop_database


class Command(BaseCommand):
    help = "Create the database if it is missing, then migrate and seed it."
    # The checks run in `migrate`, once the database exists.
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            if options["recreate"]:
                drop_database()
            create_database_if_missing()
        except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
            cause = " ".join(str(error).splitlines()[0].split())
            raise CommandError(
                f"PostgreSQL: {cause}. Check DATABASE_URL; its role needs CREATEDB."
            ) from error
        call_command("migrate", verbosity=0)
        call_command("seed", reset=options["recreate"], stdout=self.stdout)
