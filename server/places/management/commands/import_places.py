from django.core.management.base import CommandParser

from core.management.import_command import ImportCommand
from places.importing.services import PLACE_IMPORTER
from places.models import PlaceCategory


class Command(ImportCommand):
    help = "Import places from a CSV, XLSX, GeoJSON or Overpass JSON file."
    importer = PLACE_IMPORTER
    option_names = ("category", "source", "name_column")

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("--category", required=True, choices=PlaceCategory.values)
        parser.add_argument("--source", default="", help="Credit that the app shows per place.")
        parser.add_argument("--name-column", default="", help="Header or property of the names.")
