"""What the `import_*` commands and the admin uploads share."""

import gc
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import IO, Any

from django.core.exceptions import ValidationError

from core.models import ImportRun

BYTES_PER_MEGABYTE = 1024 * 1024
IMPORT_GC_THRESHOLD = 50_000


class ImportFileError(Exception):
    """The file was rejected and nothing was saved. The message has one cause per line."""


@dataclass(frozen=True, kw_only=True)
class ImportReport:
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    skipped_rows: list[str] = field(default_factory=list)

    def format_summary(self) -> str:
        return (
            f"{self.created_count:,} created, {self.updated_count:,} updated, "
            f"{self.unchanged_count:,} unchanged, {len(self.skipped_rows):,} skipped."
        )


def record_import_run(*, kind: str, source_name: str, is_successful: bool, message: str) -> None:
    # A message may quote the file, and PostgreSQL's text type cannot store NUL.
    message = message.replace("\0", "")
    ImportRun.objects.create(
        kind=kind, source_name=source_name, is_successful=is_successful, message=message
    )


@dataclass(frozen=True, kw_only=True)
class FileImporter:
    """Wraps the atomic service `import_data(*, data, **options)` with a size limit and a record.

    The service rejects a file by raising `ImportFileError` or `ValidationError`.
    """

    kind: str
    max_file_megabytes: int
    import_data: Callable[..., ImportReport]

    def import_file(self, file: IO[bytes], *, source_name: str, **options: Any) -> ImportReport:
        try:
            report = self._read_and_import(file, options)
        except ImportFileError as error:
            record_import_run(
                kind=self.kind, source_name=source_name, is_successful=False, message=str(error)
            )
            raise
        summary = report.format_summary()
        record_import_run(
            kind=self.kind, source_name=source_name, is_successful=True, message=summary
        )
        return report

    def _read_and_import(self, file: IO[bytes], options: dict[str, Any]) -> ImportReport:
        max_byte_count = self.max_file_megabytes * BYTES_PER_MEGABYTE
        data = file.read(max_byte_count + 1)
        if len(data) > max_byte_count:
            raise ImportFileError(f"The file exceeds the limit of {self.max_file_megabytes} MB.")
        try:
            with _raise_gc_threshold():
                return self.import_data(data=data, **options)
        except ValidationError as error:
            raise ImportFileError("\n".join(error.messages)) from error


@contextmanager
def _raise_gc_threshold() -> Iterator[None]:
    """An import keeps every row in memory, and each full collection would traverse them all."""
    previous_thresholds = gc.get_threshold()
    gc.set_threshold(IMPORT_GC_THRESHOLD)
    try:
        yield
    finally:
        gc.set_threshold(*previous_thresholds)
