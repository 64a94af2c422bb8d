import io
from datetime import date

import openpyxl
from django.core.files.uploadedfile import SimpleUploadedFile

from core.languages import Language
from deals.models import Deal
from deals.tests.factories import build_deal_csv, build_deal_row

IMPORT_URL = "/admin/deals/deal/import_file/"


def upload_file(client, data, **options):
    return client.post(IMPORT_URL, {"file": SimpleUploadedFile("deals", data), **options})


def upload_row(client, **cells):
    return upload_file(client, build_deal_csv(build_deal_row(**cells)))


def confirm_preview(client, preview_response):
    return client.post(
        IMPORT_URL, {"upload_id": preview_response.context["upload"]["id"]}, follow=True
    )


def test_preview_shows_the_parsed_values_without_saving(operator_client):
    response = upload_row(operator_client, offer="79折", valid_to="116/2/28")

    assert "21% off" in response.text
    assert "Until 28 Feb 2027" in response.text
    assert not Deal.objects.exists()


def test_preview_names_ignored_columns(operator_client):
    assert "left out: buyer" in upload_row(operator_client, buyer="x").text


def test_preview_escapes_cells(operator_client):
    assert "&lt;i&gt;Tea" in upload_row(operator_client, title_en="<i>Tea").text


def test_confirmation_saves_with_the_previewed_option(operator_client):
    preview = upload_file(operator_client, build_deal_csv(build_deal_row()), publish="on")

    confirm_preview(operator_client, preview)

    assert Deal.objects.get().is_published


def test_replaced_preview_cannot_be_confirmed(operator_client):
    first_preview = upload_row(operator_client)
    upload_row(operator_client, title_en="Latte")

    response = confirm_preview(operator_client, first_preview)

    assert "already imported or replaced" in response.text
    assert not Deal.objects.exists()


def test_errors_are_listed_by_row(operator_client):
    assert (
        "<li>Row 2, merchant: The cell is empty." in upload_row(operator_client, merchant="").text
    )


def test_oversized_file_is_refused(operator_client):
    assert "exceeds the limit of 5 MB" in upload_file(operator_client, b"x" * (5 * 2**20 + 1)).text


def test_import_needs_permission(operator, operator_client):
    operator.groups.clear()

    assert upload_row(operator_client).status_code == 403


def test_csv_template_has_a_column_per_language(operator_client):
    template = operator_client.get("/admin/deals/deal/template.csv").getvalue()

    headers = template.decode("utf-8-sig").strip().split(",")

    assert {f"{name}_{code}" for name in ("title", "terms") for code in Language.values} < set(
        headers
    )


def test_filled_xlsx_template_is_imported(operator_client):
    template = operator_client.get("/admin/deals/deal/template.xlsx").getvalue()
    workbook = openpyxl.load_workbook(io.BytesIO(template))
    row = build_deal_row(valid_to=date(2027, 3, 4))
    workbook.active.append([row.get(cell.value) for cell in workbook.active[1]])
    file = io.BytesIO()
    workbook.save(file)

    confirm_preview(operator_client, upload_file(operator_client, file.getvalue()))

    assert Deal.objects.get().valid_to == date(2027, 3, 4)
