"""Positions, bounding boxes and the area in which places may lie."""

import math
from itertools import pairwise
from typing import NamedTuple


class Position(NamedTuple):
    lat: float
    lng: float


class BoundingBox(NamedTuple):
    min_lng: float
    min_lat: float
    max_lng: float
    max_lat: float

    @property
    def center(self) -> Position:
        return Position((self.min_lat + self.max_lat) / 2, (self.min_lng + self.max_lng) / 2)

    def contains_position(self, position: Position) -> bool:
        return (
            self.min_lat <= position.lat <= self.max_lat
            and self.min_lng <= position.lng <= self.max_lng
        )


# A closed ring at sea around Taiwan and its inhabited outlying islands. A rectangle would include
# the coast of Fujian, which is 2 km from Kinmen.
TAIWAN_BOUNDARY = (
    # Kinmen
    Position(24.36, 118.14),
    Position(24.41, 118.16),
    Position(24.46, 118.21),
    Position(24.51, 118.29),
    Position(24.54, 118.42),
    Position(24.49, 118.50),
    Position(24.42, 118.60),
    # Wuqiu
    Position(25.02, 119.42),
    Position(25.30, 120.05),
    # Matsu
    Position(25.85, 120.05),
    Position(25.93, 119.88),
    Position(26.18, 119.88),
    Position(26.29, 119.96),
    Position(26.42, 120.52),
    # Pengjia, Orchid Island, the Hengchun Peninsula and Penghu
    Position(25.70, 122.20),
    Position(21.80, 122.20),
    Position(21.70, 120.50),
    Position(23.10, 119.20),
    Position(24.36, 118.14),
)


def is_in_taiwan(position: Position) -> bool:
    """Test `position` against `TAIWAN_BOUNDARY` by ray casting."""
    is_inside = False
    for start, end in pairwise(TAIWAN_BOUNDARY):
        if (start.lat > position.lat) != (end.lat > position.lat):
            fraction = (position.lat - start.lat) / (end.lat - start.lat)
            if position.lng < start.lng + fraction * (end.lng - start.lng):
                is_inside = not is_inside
    return is_inside


def clip_box_to_circle(box: BoundingBox, radius_radians: float) -> BoundingBox:
    """Return the smallest part of `box` with every point within the radius of its center."""
    center = box.center
    lat_radius = math.degrees(radius_radians)
    lng_radius = math.degrees(
        math.asin(min(1, math.sin(radius_radians) / math.cos(math.radians(center.lat))))
    )
    return BoundingBox(
        max(box.min_lng, center.lng - lng_radius),
        max(box.min_lat, center.lat - lat_radius),
        min(box.max_lng, center.lng + lng_radius),
        min(box.max_lat, center.lat + lat_radius),
    )
