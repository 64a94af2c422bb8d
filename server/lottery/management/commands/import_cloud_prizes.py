from pathlib import Path
from typing import Any

from django.core.exceptions import ValidationError
from django.core.files import File
from django.core.management.base import BaseCommand, CommandError, CommandParser

from lottery.cloud_prize_file import ReadProgress
from lottery.models import CloudPrizeAmount, CloudPrizeList, WinningPeriod
from lottery.services.cloud_prize_lists import create_cloud_prize_list
from lottery.services.cloud_prize_loading import load_cloud_prize_list


class Command(BaseCommand):
    help = "Load one amount's cloud prize list, a text PDF or plain text, in this process."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", metavar="FILE", type=Path, help="Path of the list.")
        parser.add_argument("--period-id", required=True, help="For example 2026-09.")
        parser.add_argument(
            "--amount-twd", required=True, type=int, choices=CloudPrizeAmount.values
        )

    def handle(self, *args: Any, **options: Any) -> None:
        prize_list = self._create_list(options["file"], options["period_id"], options["amount_twd"])
        load_cloud_prize_list(list_id=prize_list.pk, on_progress=self._write_progress)

        prize_list.refresh_from_db()
        if prize_list.status == CloudPrizeList.Status.FAILED:
            raise CommandError(f"{prize_list.error_message}\nNo list was replaced.")
        summary = f"Loaded {prize_list}. Numbers found: {prize_list.number_count:,}."
        self.stdout.write(self.style.SUCCESS(summary))
        if not prize_list.period.cloud_prize_version:
            self.stdout.write("Mark the period's lists complete in the admin to serve them.")

    def _create_list(self, path: Path, period_id: str, amount_twd: int) -> CloudPrizeList:
        period = WinningPeriod.objects.filter(period_id=period_id).first()
        if period is None:
            raise CommandError(f"--period-id {period_id} has no winning numbers. Add them first.")
        try:
            with path.open("rb") as file:
                return create_cloud_prize_list(
                    period=period, amount_twd=amount_twd, file=File(file, name=path.name)
                )
        except OSError as error:
            raise CommandError(f"Cannot copy {path} to the storage: {error}.") from error
        except ValidationError as error:
            raise CommandError(error.message) from error

    def _write_progress(self, progress: ReadProgress) -> None:
        if progress.percent % 10 == 0:
            self.stdout.write(f"Read {progress.percent}% ({progress.number_count:,} found)")
