from datetime import timedelta
from unittest.mock import patch

import pytest
from django.core.management import CommandError, call_command
from django.db import connection
from django.utils import timezone

from core.models import ImportRun
from lottery.models import CloudPrizeBucket, CloudPrizeList
from lottery.services.cloud_prize_loading import (
    ADVISORY_LOCK_NAMESPACE,
    MAX_ATTEMPT_COUNT,
    load_cloud_prize_list,
)
from lottery.tasks import resume_cloud_prize_loads
from lottery.tests.cloud_prize_files import (
    build_pdf,
    load_list,
    mark_complete,
    queue_list,
    read_version,
)


def list_stored_prefixes():
    return list(CloudPrizeBucket.objects.values_list("prefix", flat=True))


def interrupt_load(prize_list):
    """Exit at the last statement of the transaction that replaces the previous list."""
    with (
        patch("lottery.services.cloud_prize_loading.record_import_run", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        load_cloud_prize_list(list_id=prize_list.pk)


def test_loaded_list_counts_distinct_numbers(period):
    prize_list = load_list(period, b"AA11111111 BB22222222 AA11111111")

    assert (prize_list.status, prize_list.number_count) == ("active", 2)


def test_new_list_replaces_the_previous_one_and_changes_the_version(period):
    load_list(period, b"AA11111111")
    mark_complete(period)
    previous_version = read_version(period)

    load_list(period, b"BB22222222")

    assert list_stored_prefixes() == ["BB222"]
    assert read_version(period) not in ("", previous_version)


def test_repeated_load_of_the_same_numbers_keeps_the_version(period):
    load_list(period, b"AA11111111 BB22222222")
    mark_complete(period)
    previous_version = read_version(period)

    load_list(period, build_pdf(["BB22222222", "AA11111111"]))

    assert read_version(period) == previous_version


def test_failed_load_keeps_the_previous_list_and_is_recorded(period):
    load_list(period, b"AA11111111")

    prize_list = load_list(period, b"BB22222222 CC3333333")

    assert prize_list.status == "failed"
    assert list_stored_prefixes() == ["AA111"]
    assert "CC3333333" in ImportRun.objects.filter_unresolved_failures().get().message


@pytest.mark.parametrize("content", [b"AA11111111", b"no numbers"])
def test_uploaded_file_is_deleted_after_the_load(
    period, content, settings, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        load_list(period, content)

    assert list(settings.MEDIA_ROOT.glob("cloud-prize-lists/*")) == []


def test_earlier_upload_never_replaces_a_later_one(period):
    earlier_list = queue_list(period, b"AA11111111")

    load_cloud_prize_list(
        list_id=earlier_list.pk, on_progress=lambda progress: load_list(period, b"BB22222222")
    )

    assert list_stored_prefixes() == ["BB222"]


def test_interrupted_load_keeps_the_previous_list(period):
    load_list(period, b"AA11111111")

    interrupt_load(queue_list(period, b"BB22222222"))

    assert list_stored_prefixes() == ["AA111"]


def test_interrupted_load_is_resumed(period, time_machine):
    interrupt_load(queue_list(period, b"BB22222222"))
    time_machine.move_to((timezone.now() + timedelta(minutes=2)).timestamp())

    resume_cloud_prize_loads()

    assert list_stored_prefixes() == ["BB222"]


def test_repeatedly_interrupted_load_fails(period):
    prize_list = queue_list(period, b"BB22222222")
    for _ in range(MAX_ATTEMPT_COUNT):
        interrupt_load(prize_list)

    load_cloud_prize_list(list_id=prize_list.pk)

    assert CloudPrizeList.objects.get().status == "failed"


def test_list_locked_by_another_worker_is_skipped(period):
    prize_list = queue_list(period, b"AA11111111")

    with connection.get_new_connection(connection.get_connection_params()) as other_connection:
        lock_key = [ADVISORY_LOCK_NAMESPACE, prize_list.pk]
        other_connection.execute("SELECT pg_advisory_lock(%s, %s)", lock_key)
        load_cloud_prize_list(list_id=prize_list.pk)

    assert CloudPrizeList.objects.get().status == "queued"


def run_command(tmp_path, content, period_id="2026-09"):
    path = tmp_path / "list.pdf"
    path.write_bytes(content)
    call_command("import_cloud_prizes", path, "--period-id", period_id, "--amount-twd", "800")


def test_command_loads_a_pdf_and_prints_the_count(period, tmp_path, capsys):
    run_command(tmp_path, build_pdf(["AA11111111", "AA11122222"]))

    assert CloudPrizeList.objects.get(status="active").amount_twd == 800
    assert "Numbers found: 2." in capsys.readouterr().out


def test_command_fails_with_the_cause_of_a_rejected_file(period, tmp_path):
    with pytest.raises(CommandError, match="no invoice number"):
        run_command(tmp_path, b"no numbers")


def test_command_fails_for_a_period_without_winning_numbers(period, tmp_path):
    with pytest.raises(CommandError, match="--period-id 2026-11 has no winning numbers"):
        run_command(tmp_path, b"AA11111111", period_id="2026-11")
