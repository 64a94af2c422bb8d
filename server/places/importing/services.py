"""Saves the valid rows of a file as places."""

import uuid
from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import islice

from django.db import connection, transaction
from django.db.models import Q

from core.imports import FileImporter, ImportFileError, ImportReport
from core.tables import TableRow
from places.importing.coordinates import RowError
from places.importing.readers import MAX_FILE_MEGABYTES, read_place_rows
from places.importing.records import PlaceRecord, parse_place_record
from places.models import MAX_TEXT_LENGTH, HalalCertification, Place, PlaceCategory

BATCH_SIZE = 2000
OSM_CREDIT = "OpenStreetMap contributors (ODbL)"
UPDATE_FIELDS = [field.name for field in Place._meta.fields if not field.primary_key]


@dataclass(frozen=True, kw_only=True)
class PlaceImportReport(ImportReport):
    """`skipped_rows` lists the invalid rows and the valid ones that repeat an earlier row."""

    repeated_count: int = 0

    @property
    def valid_count(self) -> int:
        return self.created_count + self.updated_count + self.unchanged_count + self.repeated_count

    def format_summary(self) -> str:
        return (
            f"Valid rows: {self.valid_count:,} ({self.created_count:,} created, "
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
    rows = read_place_rows(content=data, name_column=name_column)
    with connection.cursor() as cursor:
        # Serializes imports, so that two files that share a place cannot both create it.
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext('import_places'))")
    counts: Counter[str] = Counter()
    skipped_rows: list[str] = []
    records = parse_distinct_records(rows, counts, skipped_rows)
    while batch := list(islice(records, BATCH_SIZE)):
        counts.update(save_records(batch, category, source))
    report = PlaceImportReport(**counts, skipped_rows=skipped_rows)
    if not report.valid_count:
        raise ImportFileError("\n".join(["The file has no valid row.", *skipped_rows]))
    return report


PLACE_IMPORTER = FileImporter(
    kind="places", max_file_megabytes=MAX_FILE_MEGABYTES, import_data=import_places
)


def parse_distinct_records(
    rows: Iterable[TableRow], counts: Counter[str], skipped_rows: list[str]
) -> Iterator[PlaceRecord]:
    """Yield each place once, and add the invalid and repeated rows to `skipped_rows`."""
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
            yield record
        else:
            counts["repeated_count"] += 1
            skipped_rows.append(f"Row {row.number}: same place as row {first_row_number}.")


def save_records(records: list[PlaceRecord], category: str, source: str) -> Counter[str]:
    counts: Counter[str] = Counter()
    stored_places = lock_stored_places(records)
    changed_places = {}
    for record in records:
        stored_place = stored_places.get(record.import_key) or stored_places.get(record.osm_key)
        place = stored_place or Place()
        values = record.values | {"category": category}
        if credit := source or (OSM_CREDIT if record.osm_key else ""):
            values["source"] = credit
        if not apply_values(place, values):
            counts["unchanged_count"] += 1
            continue
        place.import_key = record.import_key
        if record.osm_key and record.osm_key not in stored_places:
            place.osm_key = record.osm_key
        changed_places[place.id] = place
        counts["updated_count" if stored_place else "created_count"] += 1
    Place.objects.bulk_create(
        changed_places.values(),
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=UPDATE_FIELDS,
    )
    return counts


def lock_stored_places(records: list[PlaceRecord]) -> dict[uuid.UUID | None, Place]:
    """Return the places that `records` identify, under each of their keys."""
    places = Place.objects.select_for_update().filter(
        Q(import_key__in=[record.import_key for record in records])
        | Q(osm_key__in=[record.osm_key for record in records if record.osm_key])
    )
    return {key: place for place in places for key in (place.import_key, place.osm_key) if key}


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
