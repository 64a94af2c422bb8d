from django.core.management.base import CommandParser

from core.management.import_command import ImportCommand
from deals.importing.services import deal_importer


class Command(ImportCommand):
    help = "Import deals from a CSV or XLSX file as drafts. One invalid row rejects the file."
    importer = deal_importer
    option_names = ("publish",)

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument(
            "--publish", action="store_true", help="Publish the deals and update published ones."
        )
