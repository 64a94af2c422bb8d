"""Generated cloud prize lists. No real list is part of the project."""

import io

from django.core.files.base import ContentFile

from dev.cloud_prize_pdf import write_cloud_prize_pdf
from lottery.models import CloudPrizeList
from lottery.services.cloud_prize_lists import create_cloud_prize_list, mark_cloud_prizes_complete
from lottery.services.cloud_prize_loading import load_cloud_prize_list


def build_pdf(numbers, heading=""):
    file = io.BytesIO()
    write_cloud_prize_pdf(file, numbers=numbers, heading=heading)
    return file.getvalue()


def queue_list(period, content, amount_twd=500):
    file = ContentFile(content, name="list.txt")
    return create_cloud_prize_list(period=period, amount_twd=amount_twd, file=file)


def load_list(period, content, amount_twd=500):
    list_id = queue_list(period, content, amount_twd).pk
    load_cloud_prize_list(list_id=list_id)
    return CloudPrizeList.objects.get(pk=list_id)


def mark_complete(period):
    mark_cloud_prizes_complete(period_id=period.period_id, allow_missing_amounts=True)


def read_version(period):
    period.refresh_from_db()
    return period.cloud_prize_version
