from unittest.mock import patch

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from kombu.exceptions import OperationalError

from lottery.models import CloudPrizeBucket, CloudPrizeList
from lottery.tests.cloud_prize_files import (
    build_pdf,
    load_list,
    mark_complete,
    queue_list,
    read_version,
)

LIST_URL = "/admin/lottery/cloudprizelist/"
MARK_COMPLETE_URL = f"{LIST_URL}mark-complete/2026-09/"


def upload_list(client):
    file = SimpleUploadedFile("500.pdf", build_pdf(["AA11111111", "BB22222222"]))
    data = {"period": "2026-09", "amount_twd": 500, "file": file}
    return client.post(f"{LIST_URL}add/", data, follow=True)


@pytest.mark.django_db(transaction=True)
def test_uploaded_list_is_loaded_and_shows_its_count(operator_client, period):
    assert "2 numbers" in upload_list(operator_client).text


@pytest.mark.django_db(transaction=True)
def test_upload_stays_queued_with_a_message_when_redis_is_down(operator_client, period):
    with patch("lottery.tasks.load_cloud_prize_list.apply_async", side_effect=OperationalError):
        response = upload_list(operator_client)

    assert "Redis (REDIS_URL) is unreachable" in response.text
    assert CloudPrizeList.objects.get().status == "queued"


def test_loaded_list_is_read_only(operator_client, period):
    change_url = f"{LIST_URL}{load_list(period, b'AA11111111').pk}/change/"

    assert operator_client.get(change_url).status_code == 200
    assert operator_client.post(change_url, {"amount_twd": 800}).status_code == 403


def test_loading_list_shows_its_progress(operator_client, period):
    queue_list(period, b"AA11111111")
    CloudPrizeList.objects.update(status="loading", progress_percent=40, number_count=1_740_000)

    assert "40% read, 1,740,000 found" in operator_client.get(LIST_URL).text


@pytest.mark.parametrize(
    ("data", "is_complete"), [({}, False), ({"allow_missing_amounts": "on"}, True)]
)
def test_missing_amounts_must_be_confirmed(operator_client, period, data, is_complete):
    load_list(period, b"AA11111111")

    operator_client.post(MARK_COMPLETE_URL, data)

    assert bool(read_version(period)) == is_complete


def test_marking_complete_needs_the_change_permission(operator, operator_client, period):
    operator.groups.clear()

    assert operator_client.post(MARK_COMPLETE_URL).status_code == 403


def test_deleting_an_active_list_makes_the_period_incomplete(operator_client, period):
    prize_list = load_list(period, b"AA11111111")
    mark_complete(period)

    operator_client.post(f"{LIST_URL}{prize_list.pk}/delete/", {"post": "yes"})

    assert read_version(period) == ""


def test_deleting_a_failed_list_leaves_the_period_complete(operator_client, period):
    load_list(period, b"AA11111111")
    mark_complete(period)
    failed_list = load_list(period, b"no numbers")

    operator_client.post(
        LIST_URL, {"action": "delete_selected", "_selected_action": failed_list.pk, "post": "yes"}
    )

    assert CloudPrizeList.objects.get().status == "active"
    assert read_version(period) != ""


def test_deleting_a_period_deletes_its_numbers(operator_client, period):
    load_list(period, b"AA11111111")

    operator_client.post("/admin/lottery/winningperiod/2026-09/delete/", {"post": "yes"})

    assert not CloudPrizeBucket.objects.exists()
