"""ORM expressions for PostgreSQL's built-in geometric types, which need no extension."""

import math
from typing import Any

from django.db.models import BooleanField, Expression, F, Field, FloatField, Func
from django.db.models.functions import ASin, Cos, Least, Radians, Sin, Sqrt

from places.geography import BoundingBox, Position

# The expression of the GiST indexes on `Place`. A query uses them only if it repeats it exactly.
PLACE_POINT = Func("lng", "lat", function="point", output_field=Field())


def build_box_condition(box: BoundingBox) -> Func:
    corners = build_point(box.min_lng, box.min_lat), build_point(box.max_lng, box.max_lat)
    return build_point_operation("<@", Func(*corners, function="box"), BooleanField())


def build_planar_distance(origin: Position) -> Func:
    """Distance in degrees as if the map were flat. A GiST index returns rows in this order."""
    return build_point_operation("<->", build_point(origin.lng, origin.lat), FloatField())


def build_angular_distance(origin: Position) -> Expression:
    """Great-circle distance in radians, by the haversine formula."""
    lat_term = Sin(Radians(F("lat") - origin.lat) / 2.0) ** 2.0
    lng_term = Sin(Radians(F("lng") - origin.lng) / 2.0) ** 2.0
    haversine = lat_term + math.cos(math.radians(origin.lat)) * Cos(Radians("lat")) * lng_term
    return 2.0 * ASin(Least(Sqrt(haversine), 1.0))


def build_point(lng: float, lat: float) -> Func:
    return Func(lng, lat, function="point", output_field=Field())


def build_point_operation(operator: str, operand: Func, output_field: "Field[Any, Any]") -> Func:
    return Func(
        PLACE_POINT,
        operand,
        template="(%(expressions)s)",
        arg_joiner=f" {operator} ",
        output_field=output_field,
    )
