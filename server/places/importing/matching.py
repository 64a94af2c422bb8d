"""Finds the stored places that imported records describe."""

import math
import uuid
from collections import defaultdict
from dataclasses import replace
from itertools import product

from django.db.models import Q

from places.geography import Position
from places.importing.records import PlaceRecord
from places.models import Place

# About 20 m: more than rounding or a corrected entrance, less than the next store of a chain.
MAX_MOVE_DEGREES = 0.0002

GridCell = tuple[str, int, int]


def lock_stored_places(records: list[PlaceRecord]) -> dict[uuid.UUID | None, Place]:
    """Return the places that `records` identify, under each of their keys."""
    places = Place.objects.select_for_update().filter(
        Q(import_key__in=[record.lookup_key for record in records])
        | Q(osm_key__in=[record.osm_key for record in records if record.osm_key])
    )
    return {key: place for place in places for key in (place.import_key, place.osm_key) if key}


def match_moved_places(records: list[PlaceRecord], category: str) -> list[PlaceRecord]:
    """Set `previous_key` on each new record that lies beside an unmatched place of its name."""
    unmatched_places = index_unmatched_places(records, category)
    if not unmatched_places:
        return records
    nearby_records = [record for record in records if list_neighbors(unmatched_places, record)]
    stored_keys = lock_stored_places(nearby_records).keys()
    moved_places: set[Place] = set()
    moved_records = {}
    for record in nearby_records:
        neighbors = set(list_neighbors(unmatched_places, record)) - moved_places
        if neighbors and stored_keys.isdisjoint({record.import_key, record.osm_key}):
            place = min(neighbors, key=lambda place: math.dist(place.position, record.position))
            moved_records[record.import_key] = replace(record, previous_key=place.import_key)
            moved_places.add(place)
    return [moved_records.get(record.import_key, record) for record in records]


def index_unmatched_places(
    records: list[PlaceRecord], category: str
) -> dict[GridCell, list[Place]]:
    import_keys = {record.import_key for record in records}
    places = Place.objects.filter(
        category=category, osm_key=None, name__in={record.name for record in records}
    )
    places_by_cell = defaultdict(list)
    for place in places.only("import_key", "name", "lat", "lng").iterator():
        if place.import_key not in import_keys:
            places_by_cell[get_grid_cell(place.name, place.position)].append(place)
    return places_by_cell


def list_neighbors(places_by_cell: dict[GridCell, list[Place]], record: PlaceRecord) -> list[Place]:
    name, row, column = get_grid_cell(record.name, record.position)
    return [
        place
        for row_offset, column_offset in product((-1, 0, 1), repeat=2)
        for place in places_by_cell.get((name, row + row_offset, column + column_offset), [])
        if math.dist(place.position, record.position) <= MAX_MOVE_DEGREES
    ]


def get_grid_cell(name: str, position: Position) -> GridCell:
    return name, int(position.lat / MAX_MOVE_DEGREES), int(position.lng / MAX_MOVE_DEGREES)
