"""Saves the valid rows of a file as places."""

import uuid
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass

from django.db import connection, transaction

from core.bulk_save import save_in_bulk
from core.imports import FileImporter, ImportFileError, ImportReport
from core.tables import TableRow
from places.importing.coordinates import RowError
from places.importing.matching import lock_stored_places, match_moved_places
from places.importing.readers import MAX_FILE_MEGABYTES, read_place_rows
from places.importing.records import PlaceRecord, parse_place_record
from places.models import MAX_TEXT_LENGTH, HalalCertification, Place, PlaceCategory

BATCH_SIZE = 2000
OSM_ATTRIBUTION = "OpenStreetMap contributors (ODbL)"


@dataclass(frozen=True, kw_only=True)
class PlaceImportReport(ImportReport):
    """`skipped_rows` lists the invalid rows and the valid ones that repeat an earlier row."""

    repeated_count: int = 0

    def format_summary(self) -> str:
        place_count = self.created_count + self.updated_count + self.unchanged_count
        return (
            f"Valid rows: {place_count + self.repeated_count:,} ({self.created_count:,} created, "
            f"{self.updated_count:,} updated, {self.unchanged_count:,} unchanged, "
            f"{self.repeated_count:,} repeated). "
            f"Invalid rows: {len(self.skipped_rows) - self.repeated_count:,}."
        )


@transaction.atomic
def import_places(
    *, data: bytes, category: str, source: str = "", name_column: str = ""
) -> ImportReport:
    """Create or update a place per valid row. Raise `ImportFileError` if there is no such row."""
    if len(source) > MAX_TEXT_LENGTH:
        raise ImportFileError(f"source is longer than {MAX_TEXT_LENGTH} characters.")
    records, skipped_rows, repeated_count = parse_rows(
        read_place_rows(content=data, name_column=name_column)
    )
    if not records:
        raise ImportFileError("\n".join(["The file has no valid row.", *skipped_rows]))

    with connection.cursor() as cursor:
        # Serializes imports, so that two files that share a place cannot both create it.
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext('import_places'))")
    records = match_moved_places(records, category)
    counts: Counter[str] = Counter()
    for start in range(0, len(records), BATCH_SIZE):
        counts += save_records(records[start : start + BATCH_SIZE], category, source)
    with connection.cursor() as cursor:
        # With stale statistics, the search would sort a whole category instead of using its index.
        cursor.execute(f"ANALYZE {Place._meta.db_table} (category)")
    return PlaceImportReport(
        created_count=counts["created"],
        updated_count=counts["updated"],
        unchanged_count=counts["unchanged"],
        repeated_count=repeated_count,
        skipped_rows=skipped_rows,
    )


PLACE_IMPORTER = FileImporter(
    kind="places", max_file_megabytes=MAX_FILE_MEGABYTES, import_data=import_places
)


def parse_rows(rows: Iterable[TableRow]) -> tuple[list[PlaceRecord], list[str], int]:
    """Return the distinct records, a line per skipped row, and the count of repeated rows."""
    records, skipped_rows, repeated_count = [], [], 0
    first_row_numbers: dict[uuid.UUID, int] = {}
    for row in rows:
        try:
            record = parse_place_record(row)
        except RowError as error:
            skipped_rows.append(f"Row {row.number}: {error}.")
            continue
        keys = filter(None, (record.import_key, record.osm_key))
        first_row_number = min(first_row_numbers.setdefault(key, row.number) for key in keys)
        if first_row_number == row.number:
            records.append(record)
        else:
            repeated_count += 1
            skipped_rows.append(f"Row {row.number}: same place as row {first_row_number}.")
    return records, skipped_rows, repeated_count


def save_records(records: list[PlaceRecord], category: str, source: str) -> Counter[str]:
    counts: Counter[str] = Counter()
    stored_places = lock_stored_places(records)
    changed_places = {}
    for record in records:
        stored_place = stored_places.get(record.lookup_key) or stored_places.get(record.osm_key)
        place = stored_place or Place()
        values: dict[str, str | float] = {
            "name": record.name,
            "category": category,
            **record.position._asdict(),
            **record.optional_values,
        }
        if attribution := source or (OSM_ATTRIBUTION if record.osm_key else ""):
            values["source"] = attribution
        if not apply_values(place, values):
            counts["unchanged"] += 1
            continue
        place.import_key = record.import_key
        if record.osm_key and record.osm_key not in stored_places:
            place.osm_key = record.osm_key
        changed_places[place.id] = place
        counts["updated" if stored_place else "created"] += 1
    save_in_bulk(Place, changed_places.values())
    return counts


def apply_values(place: Place, values: dict[str, str | float]) -> bool:
    """Set the fields that changed since the last import, and return whether there were any.

    An operator's edit therefore stays until the publisher changes that same field.
    """
    changes = {
        field: value for field, value in values.items() if place.imported_values.get(field) != value
    }
    is_certified = place.halal_certification != HalalCertification.NONE
    if is_certified and changes.get("category") == PlaceCategory.RESTAURANT:
        # A general restaurant list must not remove a certified place from the halal filter.
        del changes["category"]
    for field, value in changes.items():
        setattr(place, field, value)
    place.imported_values |= changes
    return bool(changes)
