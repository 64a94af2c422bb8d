"""Reader of a cloud prize list, which is a text PDF or plain text with millions of numbers."""

import os
import re
import unicodedata
from array import array
from collections import defaultdict
from collections.abc import Callable, Iterator, Mapping, MutableSequence, Sequence
from contextlib import closing
from dataclasses import dataclass
from typing import IO

import pypdfium2

from core.imports import ImportFileError
from core.table_cells import decode_text
from lottery.periods import find_period_id, format_period

# Also matches one digit too few or any too many, so that a damaged number is reported.
NUMBER_PATTERN = re.compile(r"(?<![A-Z])([A-Z]{2})[- \t]?([0-9]{7,})")
PDF_SIGNATURE = b"%PDF-"
PDF_TRAILER_BYTE_COUNT = 1024
PDF_PAGES_PER_HANDLE = 500
TEXT_CHUNK_LENGTH = 1_000_000

SuffixesByPrefix = Mapping[str, Sequence[int]]


@dataclass(frozen=True)
class ReadProgress:
    percent: int
    number_count: int


def read_cloud_prize_file(
    file: IO[bytes], *, period_id: str, report_progress: Callable[[ReadProgress], None]
) -> SuffixesByPrefix:
    """Return the distinct numbers of `file` in ascending order, grouped by prefix."""
    # Arrays take 4 bytes per number; a list of strings would take 67.
    suffixes_by_prefix: dict[str, MutableSequence[int]] = defaultdict(lambda: array("I"))
    number_count = reported_percent = 0

    for chunk, percent in _read_chunks(file):
        text = unicodedata.normalize("NFKC", chunk).upper()
        if number_count == 0:
            _validate_heading(text, expected_period_id=period_id)
        for letters, digits in NUMBER_PATTERN.findall(text):
            if len(digits) != 8:
                raise ImportFileError(f"{letters}{digits:.20} does not have exactly 8 digits.")
            suffixes_by_prefix[letters + digits[:3]].append(int(digits[3:]))
            number_count += 1
        if percent > reported_percent:
            report_progress(ReadProgress(percent, number_count))
            reported_percent = percent

    if number_count == 0:
        raise ImportFileError(
            "The file has no invoice number such as AB12345678. A scanned PDF cannot be read."
        )
    return {
        prefix: array("I", sorted(set(suffixes_by_prefix.pop(prefix))))
        for prefix in sorted(suffixes_by_prefix)
    }


def _validate_heading(text: str, *, expected_period_id: str) -> None:
    period_id = find_period_id(text)
    if period_id and period_id != expected_period_id:
        raise ImportFileError(
            f"The file is for {format_period(period_id)}, not {format_period(expected_period_id)}."
        )


def _read_chunks(file: IO[bytes]) -> Iterator[tuple[str, int]]:
    """Yield consecutive parts of the text, each with the percentage read so far."""
    is_pdf = file.read(len(PDF_SIGNATURE)) == PDF_SIGNATURE
    file.seek(0)
    try:
        yield from _read_pdf_pages(file) if is_pdf else _read_text_chunks(file)
    except pypdfium2.PdfiumError as error:
        raise ImportFileError(f"The PDF is damaged or encrypted. {error}") from error


def _read_pdf_pages(file: IO[bytes]) -> Iterator[tuple[str, int]]:
    # PDFium repairs a truncated file and returns the missing pages empty.
    file.seek(max(0, file.seek(0, os.SEEK_END) - PDF_TRAILER_BYTE_COUNT))
    if b"%%EOF" not in file.read():
        raise ImportFileError("The PDF is incomplete. Download it again.")
    with closing(pypdfium2.PdfDocument(file)) as document:
        page_count = len(document)
    # PDFium retains every parsed object until the document is closed.
    for start in range(0, page_count, PDF_PAGES_PER_HANDLE):
        with closing(pypdfium2.PdfDocument(file)) as document:
            for index in range(start, min(start + PDF_PAGES_PER_HANDLE, page_count)):
                with closing(document[index]) as page, closing(page.get_textpage()) as text_page:
                    yield text_page.get_text_range(), (index + 1) * 100 // page_count


def _read_text_chunks(file: IO[bytes]) -> Iterator[tuple[str, int]]:
    try:
        text = decode_text(file.read())
    except ImportFileError as error:
        raise ImportFileError("The file is neither a PDF nor plain text.") from error
    start = 0
    while start < len(text):
        next_number = NUMBER_PATTERN.search(text, start + TEXT_CHUNK_LENGTH)
        end = next_number.start() if next_number else len(text)
        yield text[start:end], end * 100 // len(text)
        start = end
