from pathlib import Path
from typing import Any, ClassVar

from django.core.management.base import BaseCommand, CommandError, CommandParser

from core.imports import FileImporter, ImportFileError


class ImportCommand(BaseCommand):
    """Base of the `import_*` commands: passes FILE and the named options to `importer`."""

    importer: ClassVar[FileImporter]
    option_names: ClassVar[tuple[str, ...]] = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", metavar="FILE", type=Path, help="Path of the file to import.")

    def handle(self, *args: Any, **options: Any) -> None:
        path: Path = options["file"]
        import_options = {name: options[name] for name in self.option_names}
        try:
            with path.open("rb") as file:
                report = self.importer.import_file(file, source_name=path.name, **import_options)
        except OSError as error:
            raise CommandError(f"Cannot read {path}: {error.strerror}.") from error
        except ImportFileError as error:
            raise CommandError(f"{error}\nNothing was saved.") from error
        for skipped_row in report.skipped_rows:
            self.stdout.write(self.style.WARNING(skipped_row))
        self.stdout.write(self.style.SUCCESS(report.format_summary()))
