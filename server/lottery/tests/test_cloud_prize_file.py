import io

import pytest

from core.imports import ImportFileError
from lottery.cloud_prize_file import ReadProgress, read_cloud_prize_file
from lottery.tests.cloud_prize_files import build_pdf

NUMBERS = [f"AB{index * 7919:08}" for index in range(1000)]


def read_numbers(content, report_progress=lambda progress: None):
    suffixes_by_prefix = read_cloud_prize_file(
        io.BytesIO(content), period_id="2026-09", report_progress=report_progress
    )
    return [
        f"{prefix}{suffix:05}"
        for prefix, suffixes in suffixes_by_prefix.items()
        for suffix in suffixes
    ]


def test_every_page_is_read_across_document_handles(monkeypatch):
    monkeypatch.setattr("lottery.cloud_prize_file.PDF_PAGES_PER_HANDLE", 2)

    assert read_numbers(build_pdf(NUMBERS, heading="115年09-10月")) == NUMBERS


def test_no_number_is_split_between_text_chunks(monkeypatch):
    monkeypatch.setattr("lottery.cloud_prize_file.TEXT_CHUNK_LENGTH", 25)

    assert read_numbers(" ".join(NUMBERS).encode()) == NUMBERS


@pytest.mark.parametrize(
    "content",
    [
        b"LB90412386\r\n\r\nAB00000005\r\nLB90412386",
        b"lb-90412386,AB 00000005",
        b"1\tLB\t90412386\n2\tAB\t00000005",
        b"LB90412386AB00000005",
        "ＬＢ９０４１２３８６、AB00000005".encode("utf-8-sig"),
        "LB90412386\nAB00000005".encode("utf-16"),
        "115年09-10月 雲端發票專屬獎中獎號碼\nLB90412386\nAB00000005".encode("cp950"),
    ],
    ids=["duplicate", "typed", "columns", "unseparated", "full width", "UTF-16", "Big5"],
)
def test_text_variant_gives_the_same_numbers(content):
    assert read_numbers(content) == ["AB00000005", "LB90412386"]


def test_progress_is_reported_after_each_page():
    reports = []

    read_numbers(build_pdf(NUMBERS), reports.append)

    assert reports == [ReadProgress(33, 400), ReadProgress(66, 800), ReadProgress(100, 1000)]


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"", "no invoice number"),
        (build_pdf(["A scanned page"]), "no invoice number"),
        (b"LB90412386\nAB1234567", "AB1234567 does not have exactly 8 digits"),
        (b"AB123456789", "AB123456789 does not have exactly 8 digits"),
        (build_pdf(NUMBERS)[:-2000], "incomplete"),
        (b"%PDF-1.4 damaged %%EOF", "damaged"),
        (build_pdf(NUMBERS, heading="115年07-08月"), "is for Jul–Aug 2026"),
        (b"\x89PNG\r\n\x1a\n\xff\xd8\xff", "neither a PDF nor plain text"),
    ],
    ids=["empty", "no text", "short", "long", "truncated", "damaged", "other period", "image"],
)
def test_unusable_file_is_rejected_with_its_cause(content, expected_cause):
    with pytest.raises(ImportFileError, match=expected_cause):
        read_numbers(content)
