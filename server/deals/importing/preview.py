"""What importing a deal spreadsheet would do, row by row. Nothing is written."""

from collections import Counter
from dataclasses import dataclass
from enum import StrEnum

import tablib
from django.core.exceptions import NON_FIELD_ERRORS
from import_export.results import RowResult

from core.imports import BYTES_PER_MEGABYTE, ImportFileError, ImportReport
from core.tables import Table, normalize_header, read_table
from deals.importing.columns import COLUMN_ALIASES, REQUIRED_COLUMNS, TRANSLATED_FIELD_NAMES
from deals.importing.resource import DealResource
from deals.models import Deal

MAX_FILE_MEGABYTES = 5
MAX_ROW_COUNT = 5000


class Outcome(StrEnum):
    NEW = "New"
    UPDATED = "Updated"
    UNCHANGED = "Unchanged"
    SKIPPED = "Skipped"


@dataclass(frozen=True)
class PreviewRow:
    number: int
    deal: Deal
    outcome: Outcome
    skip_reason: str = ""


@dataclass(frozen=True)
class DealImportPreview:
    rows: list[PreviewRow]
    ignored_headers: list[str]

    def list_changed_deals(self) -> list[Deal]:
        return [row.deal for row in self.rows if row.outcome in (Outcome.NEW, Outcome.UPDATED)]

    def build_report(self) -> ImportReport:
        counts = Counter(row.outcome for row in self.rows)
        skipped_rows = [row for row in self.rows if row.outcome == Outcome.SKIPPED]
        return ImportReport(
            created_count=counts[Outcome.NEW],
            updated_count=counts[Outcome.UPDATED],
            unchanged_count=counts[Outcome.UNCHANGED],
            skipped_rows=[f"Row {row.number}: {row.skip_reason}" for row in skipped_rows],
        )


def preview_deal_import(*, data: bytes, publish: bool) -> DealImportPreview:
    """Raise `ImportFileError`, with a line per invalid cell, unless every row is valid."""
    table = _read_deal_table(data)
    dataset = tablib.Dataset(
        *([row.number, row.has_extra_cells, *row.values.values()] for row in table.rows),
        headers=["number", "has_extra_cells", *COLUMN_ALIASES],
    )
    resource = DealResource()
    result = resource.import_data(dataset)
    # The library also collects unexpected exceptions, such as a lost database connection.
    for error in (*result.base_errors, *(row.errors[0] for row in result.error_rows)):
        raise error.error

    row_results = dict(zip(dataset["number"], result.rows, strict=True))
    if result.has_validation_errors():
        raise ImportFileError(_format_row_errors(row_results))
    rows = [
        PreviewRow(number, row_result.instance, *_get_outcome(resource, row_result, publish))
        for number, row_result in row_results.items()
    ]
    return DealImportPreview(rows, table.ignored_headers)


def _read_deal_table(data: bytes) -> Table:
    table = read_table(
        content=data,
        aliases=COLUMN_ALIASES,
        required_fields=REQUIRED_COLUMNS,
        max_size_bytes=MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE,
        max_row_count=MAX_ROW_COUNT,
    )
    for header in table.ignored_headers:
        if normalize_header(header).startswith(TRANSLATED_FIELD_NAMES):
            raise ImportFileError(
                f'The column "{header:.60}" names none of the 12 languages. '
                "Use the template's headers, such as title_en or terms_zh-Hant."
            )
    if not table.rows:
        raise ImportFileError("The file has no rows below its header.")
    return table


def _format_row_errors(row_results: dict[int, RowResult]) -> str:
    return "\n".join(
        f"Row {number}{'' if column == NON_FIELD_ERRORS else f', {column}'}: {message}"
        for number, row_result in row_results.items()
        if row_result.validation_error
        for column, messages in row_result.validation_error.message_dict.items()
        for message in messages
    )


def _get_outcome(
    resource: DealResource, row_result: RowResult, publish: bool
) -> tuple[Outcome, str]:
    deal = row_result.instance
    if row_result.is_new():
        return Outcome.NEW, ""
    columns = ", ".join(resource.list_changed_columns(deal))
    if not columns:
        if publish and not deal.is_published:
            return Outcome.UPDATED, "Publishes the draft."
        return Outcome.UNCHANGED, ""
    if deal.is_published and not publish:
        return Outcome.SKIPPED, f"The deal is published. Import with publish to change {columns}."
    return Outcome.UPDATED, f"Changes {columns}."
