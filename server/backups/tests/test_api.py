import json
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from django.db import connection
from rest_framework.throttling import ScopedRateThrottle

from accounts.device_sessions import SessionRevokedError
from accounts.tests.factories import AppAccountFactory, create_device_client
from backups.parsers import MAX_BODY_BYTES
from backups.services import save_backup
from backups.tests.factories import build_upload

pytestmark = pytest.mark.django_db


def test_account_without_a_backup_gets_404(device):
    assert device.get("/backup").json()["code"] == "not_found"


def test_get_returns_the_uploaded_document(device):
    upload = build_upload(invoice_count=3)
    saved = device.put("/backup", upload).json()

    assert device.get("/backup").json() == {
        **saved,
        "uploadId": upload["uploadId"],
        "document": upload["document"],
    }


def test_each_upload_increments_the_revision(device):
    responses = [device.put("/backup", build_upload(base_revision=base)) for base in range(3)]

    assert [response.json()["revision"] for response in responses] == [1, 2, 3]


@pytest.mark.parametrize("base_revision", [1, 3])
def test_stale_revision_gets_409_and_changes_nothing(device, base_revision):
    device.put("/backup", build_upload())
    device.put("/backup", build_upload(base_revision=1))
    expected = device.get("/backup").json()

    response = device.put("/backup", build_upload(base_revision=base_revision))

    assert (response.status_code, response.json()["code"]) == (409, "stale_revision")
    assert device.get("/backup").json() == expected


def test_empty_device_cannot_erase_a_backup():
    user = AppAccountFactory()
    create_device_client(user).put("/backup", build_upload(invoice_count=5))
    empty_device = create_device_client(user)

    response = empty_device.put("/backup", build_upload(carriers=[], invoices=[], favorites=[]))

    assert response.status_code == 409
    assert len(empty_device.get("/backup").json()["document"]["invoices"]) == 5


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("base_revision", [0, 1])
def test_exactly_one_of_two_concurrent_uploads_wins(base_revision):
    user = AppAccountFactory()
    devices = [create_device_client(user) for _ in range(2)]
    if base_revision:
        devices[0].put("/backup", build_upload())
    uploads = [build_upload(invoice_count=2000, base_revision=base_revision) for _ in devices]
    barrier = Barrier(2)

    def upload_backup(device, upload):
        barrier.wait()
        try:
            return device.put("/backup", upload).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(2) as executor:
        status_codes = list(executor.map(upload_backup, devices, uploads))

    assert sorted(status_codes) == [200, 409]
    expected = uploads[status_codes.index(200)]["document"]
    assert devices[0].get("/backup").json()["document"] == expected


def test_user_cannot_read_the_backup_of_another(device):
    device.put("/backup", build_upload())

    assert create_device_client().get("/backup").status_code == 404


@pytest.mark.parametrize("base_revision", [0, 1])
def test_user_cannot_overwrite_the_backup_of_another(device, base_revision):
    upload = build_upload()
    device.put("/backup", upload)

    create_device_client().put("/backup", build_upload(base_revision=base_revision))

    assert device.get("/backup").json()["document"] == upload["document"]


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_guest_gets_401(api_client, method):
    assert api_client.generic(method, "/backup").status_code == 401


def test_upload_authenticated_before_a_deletion_is_not_stored():
    user = AppAccountFactory()
    create_device_client(user).delete("/account")

    with pytest.raises(SessionRevokedError):
        save_backup(user=user, base_revision=0, document=build_upload()["document"])


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_BODY_BYTES, 200), (MAX_BODY_BYTES + 1, 413)]
)
def test_size_limit_is_10_megabytes(device, byte_count, expected_status):
    body = json.dumps(build_upload(invoice_count=20_000)).ljust(byte_count)

    response = device.put("/backup", body, content_type="application/json")

    assert response.status_code == expected_status


def test_rate_limit_applies_per_user_and_not_per_address(device, monkeypatch):
    monkeypatch.setitem(ScopedRateThrottle.THROTTLE_RATES, "backup", "1/hour")
    device.get("/backup")

    assert device.put("/backup", build_upload()).status_code == 429
    assert create_device_client().put("/backup", build_upload()).status_code == 200
