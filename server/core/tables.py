"""Reads CSV and XLSX files into rows of text keyed by field name."""

import csv
import datetime
import io
import unicodedata
import zipfile
import zlib
from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import chain, islice
from typing import Any

import charset_normalizer
import openpyxl

CSV_SEPARATORS = ",;\t|"
# Appended to the CSV lines; it ends up inside a value only if a quotation mark is left open.
END_OF_FILE_MARKER = "\uffff"
HEADER_SEARCH_ROW_COUNT = 30
MAX_COLUMN_COUNT = 1024
# The row count of an Excel sheet. It bounds the time spent on empty rows.
MAX_ROW_NUMBER = 1_048_576
MAX_XLSX_EXPANSION_FACTOR = 10
XLSX_SIGNATURE = b"PK\x03\x04"
XLSX_ERRORS = (zipfile.BadZipFile, zlib.error, LookupError, OSError, SyntaxError, ValueError)

Aliases = Mapping[str, Sequence[str]]


class TableError(Exception):
    """The file cannot be read as a whole. The message is written for the operator."""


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
    """Return the non-empty rows below the header, or raise `TableError`.

    `aliases` maps each field to its accepted headers in order of preference. The header is the
    row that matches the most fields; it also selects the CSV separator and the XLSX sheet.
    """
    validate_file_size(size_bytes=len(content), max_size_bytes=max_size_bytes)
    is_xlsx = content.startswith(XLSX_SIGNATURE)
    if is_xlsx:
        candidates = open_xlsx_sheets(content, max_size_bytes * MAX_XLSX_EXPANSION_FACTOR)
    else:
        lines = io.StringIO(decode_text(content), newline=None).readlines()
        candidates = [read_csv_cells(lines, separator) for separator in CSV_SEPARATORS]
    header, cell_rows = select_candidate(candidates, aliases, required_fields)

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
            raise TableError(f"The file has more than {max_row_count:,} rows. Split it.")
    used_indexes = header.column_indexes.values()
    return Table(
        rows, [cell for index, cell in enumerate(header.cells) if cell and index not in used_indexes]
    )


def validate_file_size(*, size_bytes: int, max_size_bytes: int) -> None:
    if size_bytes > max_size_bytes:
        raise TableError(f"The file is larger than the limit of {max_size_bytes / 2**20:g} MB.")


def decode_text(content: bytes) -> str:
    match = charset_normalizer.from_bytes(
        content, cp_isolation=["utf_8", "utf_16", "cp950"], threshold=1
    ).best()
    if match is None:
        raise TableError("The file is neither XLSX nor text in UTF-8, UTF-16 or Big5.")
    return str(match)


def normalize_header(header: str) -> str:
    """Remove the differences of case, character width, spacing and punctuation."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", header).casefold()))


def match_headers(headers: Sequence[str], aliases: Aliases) -> dict[str, int]:
    """Map each field that has a column to the index of its most preferred header."""
    indexes = {normalize_header(header): index for index, header in enumerate(headers) if header}
    column_indexes: dict[str, int] = {}
    for field, field_aliases in aliases.items():
        for alias in map(normalize_header, field_aliases):
            if alias in indexes:
                column_indexes.setdefault(field, indexes[alias])
    return column_indexes


def select_candidate(
    candidates: list[Iterator[list[str]]], aliases: Aliases, required_fields: Collection[str]
) -> tuple[Header, Iterator[list[str]]]:
    """Return the best header among the readings of a file, and the cell rows below it."""
    tables = [split_header(cell_rows, aliases) for cell_rows in candidates]
    if sum(set(required_fields) <= set(header.column_indexes) for header, _ in tables) > 1:
        raise TableError("Several sheets have the required columns. Keep one sheet per file.")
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
        raise TableError(f"The first {HEADER_SEARCH_ROW_COUNT} rows of the file are empty.")
    missing_columns = [
        f"{field} (such as {', '.join(aliases[field][:3])})"
        for field in required_fields
        if field not in header.column_indexes
    ]
    if missing_columns:
        raise TableError(
            f"Missing columns: {'; '.join(missing_columns)}. "
            f"Row {header.row_number} has: {', '.join(filter(None, header.cells)):.300}."
        )
    normalized_headers = [normalize_header(cell) for cell in header.cells]
    for index in header.column_indexes.values():
        if normalized_headers.count(normalized_headers[index]) > 1:
            raise TableError(f'Row {header.row_number} has two columns "{header.cells[index]}".')


def read_csv_cells(lines: list[str], separator: str) -> Iterator[list[str]]:
    """Yield each record. Strict parsing is not used because it rejects `"text" ,`."""
    reader = csv.reader(
        chain(lines, ["\n", END_OF_FILE_MARKER]), delimiter=separator, skipinitialspace=True
    )
    try:
        for number, cells in enumerate(reader, start=1):
            if cells == [END_OF_FILE_MARKER]:
                return
            if cells and cells[-1].endswith(END_OF_FILE_MARKER):
                raise TableError(f"Row {number} opens a quotation mark that is never closed.")
            yield [cell.strip() for cell in cells[:MAX_COLUMN_COUNT]]
    except csv.Error as error:
        raise TableError(f"Line {reader.line_num} is not valid CSV: {error}.") from error


def open_xlsx_sheets(content: bytes, max_unpacked_bytes: int) -> list[Iterator[list[str]]]:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            unpacked_bytes = sum(member.file_size for member in archive.infolist())
        if unpacked_bytes > max_unpacked_bytes:
            raise TableError(f"The XLSX file unpacks to over {max_unpacked_bytes / 2**20:g} MB.")
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    except XLSX_ERRORS as error:
        raise TableError(f"The file is not a valid XLSX workbook: {error}.") from error
    sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    if not sheets:
        raise TableError("The XLSX workbook has no visible sheet.")
    return [read_xlsx_cells(sheet) for sheet in sheets]


def read_xlsx_cells(sheet: Any) -> Iterator[list[str]]:
    # Some writers declare wrong dimensions, which would truncate the sheet.
    sheet.reset_dimensions()
    try:
        for values in sheet.iter_rows(values_only=True):
            if len(values) > MAX_COLUMN_COUNT:
                raise TableError(f'Sheet "{sheet.title}" has over {MAX_COLUMN_COUNT} columns.')
            yield [format_cell(value) for value in values]
    except XLSX_ERRORS as error:
        raise TableError(f'Sheet "{sheet.title}" cannot be read: {error}.') from error


def format_cell(value: object) -> str:
    """Return an XLSX value as text: dates in ISO format, whole numbers without a fraction."""
    if isinstance(value, datetime.datetime) and value.time() == datetime.time():
        return value.date().isoformat()
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return "" if value is None else str(value).strip()
