from django.core.management.base import CommandParser

from core.languages import Language
from core.management.import_command import ImportCommand
from news.models import NewsCategory
from news.services import news_importer


class Command(ImportCommand):
    help = "Import the new items of an RSS or Atom file as draft articles."
    importer = news_importer
    option_names = ("language", "category", "publish")

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument(
            "--language", required=True, choices=Language.values, help="Language of the feed."
        )
        parser.add_argument("--category", required=True, choices=NewsCategory.values)
        parser.add_argument("--publish", action="store_true", help="Publish the feed's articles.")
