import json

import pytest

from backups.models import Backup
from backups.tests.factories import (
    build_carrier,
    build_favorite,
    build_invoice,
    build_tombstone,
    build_upload,
)


def put_json(device, body):
    return device.put("/backup", body, content_type="application/json")


@pytest.mark.parametrize(
    ("overrides", "expected_path"),
    [
        ({"formatVersion": 2}, "document.formatVersion"),
        ({"settings": {}}, "document"),
        ({"invoices": None}, "document.invoices"),
        ({"invoices": [{}]}, "document.invoices.0"),
        ({"invoices": [build_invoice(number="AB12345678\n")]}, "document.invoices.0.number"),
        ({"invoices": [build_invoice(periodId="2026-10")]}, "document.invoices.0.periodId"),
        ({"invoices": [build_invoice(date="2026-02-30")]}, "document.invoices.0.date"),
        ({"invoices": [build_invoice(totalTwd=-1)]}, "document.invoices.0.totalTwd"),
        ({"invoices": [build_invoice(updatedAt="today")]}, "document.invoices.0.updatedAt"),
        ({"invoices": [build_invoice(number="\ud83d")]}, "document"),
        ({"invoices": [build_invoice(), build_invoice()]}, "document.invoices.1"),
        ({"carriers": [build_carrier(id="1")]}, "document.carriers.0.id"),
        ({"carriers": [build_carrier(code="AB1234")]}, "document.carriers.0.code"),
        ({"carriers": [build_carrier(index) for index in range(11)]}, "document.carriers"),
        ({"carriers": [build_carrier(), build_carrier()]}, "document.carriers.1"),
        ({"favorites": [build_favorite(kind="video")]}, "document.favorites.0.kind"),
        ({"favorites": [build_favorite(), build_favorite()]}, "document.favorites.1"),
        ({"tombstones": [build_tombstone(), build_tombstone()]}, "document.tombstones.1"),
    ],
)
def test_invalid_document_is_refused_with_the_path_of_the_error(device, overrides, expected_path):
    response = put_json(device, json.dumps(build_upload(**overrides)))

    assert (response.status_code, list(response.json()["fields"])) == (400, [expected_path])
    assert not Backup.objects.exists()


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("<html>", id="html"),
        pytest.param("[]", id="array"),
        pytest.param("null", id="null"),
        pytest.param(b"\xff\xfe\xfd", id="binary"),
        pytest.param("[" * 100_000, id="nesting above the parser's limit"),
        pytest.param(
            '{"baseRevision": 0, "document": ' + "[" * 500 + "]" * 500 + "}",
            id="nesting above the validator's limit",
        ),
        pytest.param(
            json.dumps(build_upload(invoices=[build_invoice(totalTwd=float("nan"))])), id="NaN"
        ),
        pytest.param(json.dumps(build_upload()).replace(": 85", ": 1e999"), id="overflow"),
    ],
)
def test_malformed_body_gets_400(device, body):
    assert put_json(device, body).status_code == 400


@pytest.mark.parametrize("store", ["", " padded ", "ร้าน 🍍", "a\x00b", "<b>'); --", "\ud83d"])
def test_user_text_is_returned_unchanged(device, store):
    put_json(device, json.dumps(build_upload(invoices=[build_invoice(store=store)])))

    assert device.get("/backup").json()["document"]["invoices"][0]["store"] == store
