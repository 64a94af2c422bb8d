"""Reads CSV and XLSX files into rows of text keyed by field name."""

import io
import unicodedata
from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import chain, islice

from core.imports import ImportFileError
from core.table_cells import MAX_COLUMN_COUNT, decode_text, open_xlsx_sheets, read_csv_cells

CSV_SEPARATORS = ",;\t|"
HEADER_SEARCH_ROW_COUNT = 30
# The row count of an Excel sheet. It bounds the time spent on empty rows.
MAX_ROW_NUMBER = 1_048_576
MAX_XLSX_EXPANSION_FACTOR = 10
XLSX_SIGNATURE = b"PK\x03\x04"

Aliases = Mapping[str, Sequence[str]]


@dataclass(frozen=True, slots=True)
class TableRow:
    """`number` is the one that a spreadsheet shows. A field without a column has the value ""."""

    number: int
    values: dict[str, str]
    # An unquoted separator inside a CSV value shifts the cells after it beyond the header.
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    rows: list[TableRow]
    ignored_headers: list[str]


@dataclass(frozen=True)
class Header:
    row_number: int
    cells: list[str]
    column_indexes: dict[str, int]


def read_table(
    *,
    content: bytes,
    aliases: Aliases,
    required_fields: Collection[str],
    max_size_bytes: int,
    max_row_count: int,
) -> Table:
    """Return the non-empty rows below the header, or raise `ImportFileError`.

    `aliases` maps each field to its accepted headers in order of preference. The header is the
    row that matches the most fields; it also selects the CSV separator and the XLSX sheet.
    """
    if len(content) > max_size_bytes:
        raise ImportFileError(f"The file exceeds the limit of {max_size_bytes / 2**20:g} MB.")
    is_xlsx = content.startswith(XLSX_SIGNATURE)
    if is_xlsx:
        sheets = open_xlsx_sheets(content, max_size_bytes * MAX_XLSX_EXPANSION_FACTOR)
    elif content.count(b"\n") > MAX_ROW_NUMBER:
        raise ImportFileError(f"The file has more than {MAX_ROW_NUMBER:,} lines. Split it.")
    else:
        lines = io.StringIO(decode_text(content), newline=None).readlines()
        sheets = [read_csv_cells(lines, select_separator(lines, aliases))]
    header, cell_rows = select_sheet(sheets, aliases, required_fields)

    rows: list[TableRow] = []
    for number, cells in enumerate(cell_rows, start=header.row_number + 1):
        if any(cells) and cells != header.cells:
            values = dict.fromkeys(aliases, "") | {
                field: cells[index]
                for field, index in header.column_indexes.items()
                if index < len(cells)
            }
            rows.append(TableRow(number, values, not is_xlsx and any(cells[len(header.cells) :])))
        if len(rows) > max_row_count or number > MAX_ROW_NUMBER:
            raise ImportFileError(f"The file has more than {max_row_count:,} rows. Split it.")
    used_indexes = header.column_indexes.values()
    return Table(
        rows,
        [cell for index, cell in enumerate(header.cells) if cell and index not in used_indexes],
    )


@lru_cache(maxsize=4096)
def normalize_header(header: str) -> str:
    """Remove the differences of case, character width, spacing and punctuation."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", header).casefold()))


def match_headers(headers: Sequence[str], aliases: Aliases) -> dict[str, int]:
    """Map each field that has a column to the index of its most preferred header.

    An alias `*text*` also matches, as a last resort, the only unused header that contains `text`.
    """
    indexes = {normalize_header(header): index for index, header in enumerate(headers) if header}
    column_indexes: dict[str, int] = {}
    for field, field_aliases in aliases.items():
        for alias in map(normalize_header, field_aliases):
            if alias in indexes:
                column_indexes.setdefault(field, indexes[alias])
    unused_headers = [
        header for header in indexes if indexes[header] not in column_indexes.values()
    ]
    for field, field_aliases in aliases.items():
        for text in (normalize_header(alias) for alias in field_aliases if alias.startswith("*")):
            matching_headers = [header for header in unused_headers if text in header]
            if len(matching_headers) == 1 and field not in column_indexes:
                column_indexes[field] = indexes[matching_headers[0]]
                unused_headers.remove(matching_headers[0])
    return column_indexes


def select_separator(lines: list[str], aliases: Aliases) -> str:
    def rank_separator(separator: str) -> tuple[int, int]:
        header, _ = split_header(
            (line.split(separator, MAX_COLUMN_COUNT) for line in lines), aliases
        )
        return rank_header(header)

    return max(CSV_SEPARATORS, key=rank_separator)


def select_sheet(
    sheets: list[Iterator[list[str]]], aliases: Aliases, required_fields: Collection[str]
) -> tuple[Header, Iterator[list[str]]]:
    """Return the best header among `sheets`, and the cell rows below it."""
    tables = [split_header(cell_rows, aliases) for cell_rows in sheets]
    if sum(set(required_fields) <= set(header.column_indexes) for header, _ in tables) > 1:
        raise ImportFileError("Several sheets have the required columns. Keep one sheet per file.")
    header, cell_rows = max(tables, key=lambda table: rank_header(table[0]))
    validate_header(header, aliases, required_fields)
    return header, cell_rows


def split_header(
    cell_rows: Iterator[list[str]], aliases: Aliases
) -> tuple[Header, Iterator[list[str]]]:
    first_rows = list(islice(cell_rows, HEADER_SEARCH_ROW_COUNT))
    headers = [
        Header(number, cells, match_headers(cells, aliases))
        for number, cells in enumerate(first_rows, start=1)
    ]
    header = max(headers, key=rank_header, default=Header(0, [], {}))
    return header, chain(first_rows[header.row_number :], cell_rows)


def rank_header(header: Header) -> tuple[int, int]:
    return len(header.column_indexes), sum(map(bool, header.cells))


def validate_header(header: Header, aliases: Aliases, required_fields: Collection[str]) -> None:
    if not any(header.cells):
        raise ImportFileError(f"The first {HEADER_SEARCH_ROW_COUNT} rows of the file are empty.")
    missing_columns = [
        f"{field} (such as {', '.join(aliases[field][:3])})"
        for field in required_fields
        if field not in header.column_indexes
    ]
    if missing_columns:
        raise ImportFileError(
            f"Missing columns: {'; '.join(missing_columns)}. "
            f"Row {header.row_number} has: {', '.join(filter(None, header.cells)):.300}."
        )
    normalized_headers = [normalize_header(cell) for cell in header.cells]
    for index in header.column_indexes.values():
        if normalized_headers.count(normalized_headers[index]) > 1:
            raise ImportFileError(
                f'Row {header.row_number} has two columns "{header.cells[index]}".'
            )
