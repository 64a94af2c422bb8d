"""Reads the bytes of a CSV or XLSX file into rows of text cells."""

import csv
import datetime
import io
import zipfile
import zlib
from collections.abc import Iterator
from itertools import chain
from typing import Any

import charset_normalizer
import openpyxl

from core.imports import ImportFileError

# Appended to the CSV lines; it ends up inside a value only if a quotation mark is left open.
END_OF_FILE_MARKER = "\uffff"
MAX_COLUMN_COUNT = 1024
XLSX_ERRORS = (zipfile.BadZipFile, zlib.error, LookupError, OSError, SyntaxError, ValueError)


def decode_text(content: bytes) -> str:
    match = charset_normalizer.from_bytes(
        content, cp_isolation=["utf_8", "utf_16", "cp950"], threshold=1
    ).best()
    if match is None:
        raise ImportFileError("The file is neither XLSX nor text in UTF-8, UTF-16 or Big5.")
    return str(match)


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
                raise ImportFileError(f"Row {number} opens a quotation mark that is never closed.")
            yield [cell.strip() for cell in cells[:MAX_COLUMN_COUNT]]
    except csv.Error as error:
        raise ImportFileError(f"Line {reader.line_num} is not valid CSV: {error}.") from error


def open_xlsx_sheets(content: bytes, max_unpacked_bytes: int) -> list[Iterator[list[str]]]:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            unpacked_bytes = sum(member.file_size for member in archive.infolist())
        if unpacked_bytes > max_unpacked_bytes:
            raise ImportFileError(
                f"The XLSX file unpacks to over {max_unpacked_bytes / 2**20:g} MB."
            )
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    except XLSX_ERRORS as error:
        raise ImportFileError(f"The file is not a valid XLSX workbook: {error}.") from error
    sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    if not sheets:
        raise ImportFileError("The XLSX workbook has no visible sheet.")
    return [read_xlsx_cells(sheet) for sheet in sheets]


def read_xlsx_cells(sheet: Any) -> Iterator[list[str]]:
    # Some writers declare wrong dimensions, which would truncate the sheet.
    sheet.reset_dimensions()
    try:
        for values in sheet.iter_rows(values_only=True):
            if len(values) > MAX_COLUMN_COUNT:
                raise ImportFileError(f'Sheet "{sheet.title}" has over {MAX_COLUMN_COUNT} columns.')
            yield [format_cell(value) for value in values]
    except XLSX_ERRORS as error:
        raise ImportFileError(f'Sheet "{sheet.title}" cannot be read: {error}.') from error


def format_cell(value: object) -> str:
    """Return an XLSX value as text: dates in ISO format, whole numbers without a fraction."""
    if isinstance(value, datetime.datetime) and value.time() == datetime.time():
        return value.date().isoformat()
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return "" if value is None else str(value).strip()
