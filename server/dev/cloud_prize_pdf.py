"""Generates cloud prize lists as text PDFs, for tests and the benchmark."""

from collections.abc import Iterable
from itertools import islice
from typing import IO

from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfgen.canvas import Canvas

COLUMN_COUNT = 8
NUMBERS_PER_PAGE = 400
CHINESE_FONT_NAME = "STSong-Light"


def write_cloud_prize_pdf(file: IO[bytes], *, numbers: Iterable[str], heading: str) -> None:
    registerFont(UnicodeCIDFont(CHINESE_FONT_NAME))
    canvas = Canvas(file)
    remaining_numbers = iter(numbers)
    while page_numbers := list(islice(remaining_numbers, NUMBERS_PER_PAGE)):
        text = canvas.beginText(36, 800)
        text.setFont(CHINESE_FONT_NAME, 12)
        text.textLine(f"{heading} 第{canvas.getPageNumber()}頁")
        text.setFont("Courier", 9, leading=14)
        for start in range(0, len(page_numbers), COLUMN_COUNT):
            text.textLine("  ".join(page_numbers[start : start + COLUMN_COUNT]))
        canvas.drawText(text)
        canvas.showPage()
    canvas.save()
