from django.db import connection, transaction

from core.bulk_save import save_in_bulk
from core.changes import notify_content_changed
from core.imports import FileImporter, ImportReport
from deals.importing.preview import MAX_FILE_MEGABYTES, preview_deal_import
from deals.models import Deal


@transaction.atomic
def import_deals(*, data: bytes, publish: bool = False) -> ImportReport:
    """Create or update a deal per row. Without `publish`, nothing that the app shows changes."""
    with connection.cursor() as cursor:
        # Blocks other writers but no reader, so the preview still holds when it is saved.
        cursor.execute(f"LOCK TABLE {Deal._meta.db_table} IN SHARE ROW EXCLUSIVE MODE")
    preview = preview_deal_import(data=data, publish=publish)
    deals = preview.list_changed_deals()
    save_in_bulk(Deal, deals)
    if publish and deals:
        Deal.objects.filter(id__in=[deal.id for deal in deals]).publish()
        notify_content_changed(Deal.content_topic)
    return preview.build_report()


deal_importer = FileImporter(
    kind="deals", max_file_megabytes=MAX_FILE_MEGABYTES, import_data=import_deals
)
