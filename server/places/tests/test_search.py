import math

import pytest
from django.db import transaction
from hypothesis import given
from hypothesis import strategies as st

from places.geography import BoundingBox, Position
from places.models import Place
from places.search import find_nearest_places, narrow_box
from places.tests.factories import PlaceFactory

pytestmark = pytest.mark.django_db

positions = st.builds(
    lambda lat_step, lng_step: Position(24.9 + lat_step / 1000, 121.4 + lng_step / 1000),
    st.integers(0, 200),
    st.integers(0, 200),
)
half_sides = st.floats(0.001, 0.3)


def get_distance_meters(start, end):
    """Great-circle distance from the chord, independently of the query's formula."""
    start_vector, end_vector = (
        (math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat))
        for lat, lng in (map(math.radians, start), map(math.radians, end))
    )
    return 2 * 6_371_000 * math.asin(math.dist(start_vector, end_vector) / 2)


@given(
    rows=st.lists(
        st.tuples(positions, st.sampled_from(["store", "mosque"])), min_size=20, max_size=60
    ),
    center=positions,
    half_width=half_sides,
    half_height=half_sides,
    limit=st.integers(1, 12),
    category=st.sampled_from(["", "store", "mosque"]),
)
def test_agrees_with_brute_force(rows, center, half_width, half_height, limit, category):
    box = BoundingBox(
        center.lng - half_width,
        center.lat - half_height,
        center.lng + half_width,
        center.lat + half_height,
    )
    expected_distances = sorted(
        get_distance_meters(center, position)
        for position, row_category in rows
        if box.contains_position(position) and category in ("", row_category)
    )[:limit]

    with transaction.atomic():
        Place.objects.bulk_create(
            Place(category=row_category, **position._asdict()) for position, row_category in rows
        )
        places = find_nearest_places(bbox=box, limit=limit, category=category)
        transaction.set_rollback(True)

    distances = [get_distance_meters(center, place.position) for place in places]
    assert distances == pytest.approx(expected_distances, abs=0.001)


def test_a_degree_of_longitude_is_shorter_than_one_of_latitude():
    PlaceFactory(name="North, 1,056 m", lat=25.0095, lng=121.5)
    nearest_place = PlaceFactory(name="East, 1,008 m", lat=25, lng=121.51)

    places = find_nearest_places(bbox=BoundingBox(121.4, 24.9, 121.6, 25.1), limit=1)

    assert places == [nearest_place]


def test_dense_box_is_narrowed_to_little_more_than_the_limit():
    Place.objects.bulk_create(
        Place(category="store", lat=24.98 + row / 1000, lng=121.48 + column / 1000)
        for row in range(40)
        for column in range(40)
    )

    box = narrow_box(Place.objects.all(), BoundingBox(121.45, 24.95, 121.55, 25.05), limit=50)

    assert 50 <= sum(box.contains_position(place.position) for place in Place.objects.all()) < 100
