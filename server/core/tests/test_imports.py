from datetime import timedelta
from io import BytesIO
from unittest.mock import Mock

import pytest
from django.core.exceptions import ValidationError
from django.core.management import CommandError, call_command
from django.utils import timezone

from core.imports import (
    BYTES_PER_MEGABYTE,
    FileImporter,
    ImportFileError,
    ImportReport,
    record_import_run,
)
from core.models import ImportRun

pytestmark = pytest.mark.django_db


def run_importer(import_data, data=b"name"):
    importer = FileImporter(kind="places", max_file_megabytes=1, import_data=import_data)
    return importer.import_file(BytesIO(data), source_name="stores.csv")


def record_run(source_name, *, is_successful):
    record_import_run(
        kind="places", source_name=source_name, is_successful=is_successful, message=""
    )


def test_success_is_recorded_with_its_summary():
    run_importer(Mock(return_value=ImportReport(created_count=1200, skipped_rows=["Row 3: Empty"])))

    assert ImportRun.objects.values_list("is_successful", "message").get() == (
        True,
        "1,200 created, 0 updated, 0 unchanged, 1 skipped.",
    )


@pytest.mark.parametrize("error_class", [ImportFileError, ValidationError])
def test_rejection_is_recorded_with_its_cause(error_class):
    with pytest.raises(ImportFileError):
        run_importer(Mock(side_effect=error_class("No header row.")))

    assert ImportRun.objects.filter_unresolved_failures().get().message == "No header row."


def test_rejection_that_quotes_a_nul_character_is_recorded():
    with pytest.raises(ImportFileError):
        run_importer(Mock(side_effect=ImportFileError("Row 1 has: a\0b.")))

    assert ImportRun.objects.get().message == "Row 1 has: ab."


def test_oversized_file_is_rejected_before_parsing():
    import_data = Mock()

    with pytest.raises(ImportFileError, match="limit of 1 MB"):
        run_importer(import_data, data=bytes(BYTES_PER_MEGABYTE + 1))

    import_data.assert_not_called()


def test_later_success_resolves_the_failure_of_the_same_source():
    record_run("stores.csv", is_successful=False)
    record_run("mosques.csv", is_successful=False)
    record_run("stores.csv", is_successful=True)

    assert ImportRun.objects.filter_unresolved_failures().get().source_name == "mosques.csv"


def test_failure_is_not_listed_after_a_week(time_machine):
    record_run("stores.csv", is_successful=False)

    time_machine.move_to(timezone.now() + timedelta(days=8))

    assert not ImportRun.objects.filter_unresolved_failures().exists()


def test_command_names_a_missing_file(tmp_path):
    with pytest.raises(CommandError, match=r"Cannot read .*missing\.csv: No such file"):
        call_command("import_places", tmp_path / "missing.csv", category="store")
