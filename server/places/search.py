"""The nearest-place query."""

from django.db.models import QuerySet

from places.expressions import build_angular_distance, build_box_condition, build_planar_distance
from places.geography import BoundingBox, Position, clip_box_to_circle
from places.models import Place

# About 6 mm. Keeps the farthest candidate inside the clipped box despite rounding errors.
RADIUS_MARGIN_RADIANS = 1e-9


def find_nearest_places(*, bbox: BoundingBox, limit: int, category: str = "") -> list[Place]:
    """Return the places in `bbox` that are nearest to its center by great-circle distance."""
    places = Place.objects.filter(category=category) if category else Place.objects.all()
    return list(
        places.filter(build_box_condition(narrow_box(places, bbox, limit)))
        .defer("import_key", "osm_key", "imported_values")
        .order_by(build_angular_distance(bbox.center), "id")[:limit]
    )


def narrow_box(places: QuerySet[Place], box: BoundingBox, limit: int) -> BoundingBox:
    """Return a part of `box` that holds the nearest `limit` places and few others.

    The index yields `limit` candidates in planar order at a cost that is independent of density.
    That order is only approximate, but no true result is farther than the farthest candidate.
    """
    candidates = places.order_by(build_planar_distance(box.center)).values_list(
        "lat", "lng", build_angular_distance(box.center)
    )[:limit]
    distances = [
        distance for lat, lng, distance in candidates if box.contains_position(Position(lat, lng))
    ]
    if len(distances) < limit:
        return box
    return clip_box_to_circle(box, max(distances) + RADIUS_MARGIN_RADIANS)
