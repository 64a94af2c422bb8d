import datetime
import io
import zipfile

import openpyxl
import pytest

from core.imports import ImportFileError
from core.tables import read_table

ALIASES = {"name": ["name", "名稱", "*名稱*"], "city": ["city", "縣市名稱"], "note": ["note"]}
CLEAN_CSV = "name,city\n台北清真寺,臺北市\n"
EXPECTED_VALUES = [{"name": "台北清真寺", "city": "臺北市", "note": ""}]


def read_content(content, max_size_bytes=2**20, max_row_count=100):
    return read_table(
        content=content.encode() if isinstance(content, str) else content,
        aliases=ALIASES,
        required_fields=["name", "city"],
        max_size_bytes=max_size_bytes,
        max_row_count=max_row_count,
    )


def read_values(content):
    return [row.values for row in read_content(content).rows]


def build_workbook(*sheets):
    workbook = openpyxl.Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp950"])
def test_reads_each_encoding(encoding):
    assert read_values(CLEAN_CSV.encode(encoding)) == EXPECTED_VALUES


@pytest.mark.parametrize("separator", [";", "\t", "|", " , "])
def test_detects_the_separator(separator):
    assert read_values(CLEAN_CSV.replace(",", separator)) == EXPECTED_VALUES


@pytest.mark.parametrize("line_ending", ["\r\n", "\r"])
def test_reads_each_line_ending(line_ending):
    assert read_values(CLEAN_CSV.replace("\n", line_ending)) == EXPECTED_VALUES


@pytest.mark.parametrize("header", [" NAME ,City:", "ｎａｍｅ,city", "寺院名稱,縣市名稱"])
def test_matches_header_spellings(header):
    assert read_values(CLEAN_CSV.replace("name,city", header)) == EXPECTED_VALUES


def test_partial_alias_does_not_choose_between_two_headers():
    with pytest.raises(ImportFileError, match="Missing columns: name"):
        read_content("寺院名稱,團體名稱,city\na,b,c\n")


def test_row_numbers_count_the_title_and_empty_rows():
    table = read_content('Mosques, 2027\n\nname,city\n"A\nB",x\n,\nC,y\n')

    assert [row.number for row in table.rows] == [4, 6]


def test_repeated_header_is_not_a_row():
    assert read_values(CLEAN_CSV + CLEAN_CSV) == EXPECTED_VALUES * 2


def test_flags_a_row_with_an_unquoted_separator():
    table = read_content("name,city\nA,x,\nB, Inc.,y\n")

    assert [row.has_extra_cells for row in table.rows] == [False, True]


def test_lists_headers_without_an_alias():
    assert read_content("name,phone,city\n").ignored_headers == ["phone"]


def test_xlsx_values_become_text():
    content = build_workbook([["name", "city", "note"], [7.0, " x ", datetime.date(2027, 1, 8)]])

    assert read_values(content) == [{"name": "7", "city": "x", "note": "2027-01-08"}]


def test_selects_the_xlsx_sheet_that_has_the_header():
    content = build_workbook([["Read me"]], [["Title"], [], ["name", "city"], ["A", "x"]])

    assert [row.number for row in read_content(content).rows] == [4]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("", "empty"),
        ("name,phone\nA,1\n", "Missing columns: city .* Row 1 has: name, phone"),
        ("name,city,Name\n", 'two columns "Name"'),
        ('name,city\nA,x\n"B,y\nC,z\n', "Row 3 opens a quotation mark"),
        (b"PK\x03\x04 truncated", "not a valid XLSX"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\xff", "neither XLSX nor text"),
    ],
)
def test_unreadable_file_names_the_cause(content, expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        read_content(content)


def test_refuses_two_sheets_with_data_instead_of_dropping_one():
    sheet = [["name", "city"], ["A", "x"]]

    with pytest.raises(ImportFileError, match="Several sheets"):
        read_content(build_workbook(sheet, sheet))


def test_refuses_a_file_above_the_size_limit():
    with pytest.raises(ImportFileError, match="limit of 1 MB"):
        read_content(b"x" * (2**20 + 1))


def test_refuses_more_rows_than_the_limit():
    with pytest.raises(ImportFileError, match="more than 2 rows"):
        read_content("name,city\n" + "A,x\n" * 3, max_row_count=2)


def test_refuses_millions_of_empty_lines():
    with pytest.raises(ImportFileError, match="more than 1,048,576 lines"):
        read_content("name,city" + "\n" * 2**21, max_size_bytes=2**22)


def test_refuses_an_xlsx_that_unpacks_beyond_the_limit():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", " " * 11 * 2**20)

    with pytest.raises(ImportFileError, match="unpacks to over 10 MB"):
        read_content(output.getvalue())
