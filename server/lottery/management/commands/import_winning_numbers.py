from django.core.management.base import CommandParser

from core.management.import_command import ImportCommand
from lottery.services.winning_numbers import winning_number_importer


class Command(ImportCommand):
    help = "Import winning numbers from the Ministry of Finance's RSS feed."
    importer = winning_number_importer
    option_names = ("publish",)

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument(
            "--publish", action="store_true", help="Publish the periods instead of saving drafts."
        )
