import uuid

import pytest

from places.models import Place
from places.tests.factories import PlaceFactory

pytestmark = pytest.mark.django_db

BBOX = "121.4812,24.9851,121.5788,25.0749"


def test_get_place_returns_every_field(api_client):
    place = PlaceFactory(
        name="Noodles",
        chinese_name="麵館",
        category="halalFood",
        address="No. 1",
        chinese_address="1號",
        halal_certification="muslimFriendly",
        source="Taipei City",
    )

    assert api_client.get(f"/places/{place.id}").json() == {
        "id": str(place.id),
        "name": "Noodles",
        "chineseName": "麵館",
        "category": "halalFood",
        "lat": 25.03,
        "lng": 121.53,
        "address": "No. 1",
        "chineseAddress": "1號",
        "halalCertification": "muslimFriendly",
        "source": "Taipei City",
    }


@pytest.mark.parametrize("place_id", [uuid.UUID(int=1), "p1"])
def test_unknown_id_is_not_found(api_client, place_id):
    assert api_client.get(f"/places/{place_id}").status_code == 404


def test_category_is_filtered_before_the_limit(api_client):
    PlaceFactory.create_batch(3)
    PlaceFactory(name="Mosque", category="mosque", lat=25.06)

    response = api_client.get("/places", {"bbox": BBOX, "limit": 2, "category": "mosque"})

    assert [place["name"] for place in response.json()] == ["Mosque"]


def test_returns_200_places_in_two_queries(api_client, django_assert_num_queries):
    Place.objects.bulk_create(PlaceFactory.build_batch(201))

    with django_assert_num_queries(2):
        response = api_client.get("/places", {"bbox": BBOX})

    assert len(response.json()) == 200


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("bbox", ""),
        ("bbox", "121,25,122"),
        ("bbox", "a,b,c,d"),
        ("bbox", "121,25,nan,25.1"),
        ("bbox", "25,121,25.1,121.1"),
        ("bbox", "121.6,25,121.5,25.1"),
        ("bbox", "118,21,123,26"),
        ("limit", "0"),
        ("limit", "201"),
        ("category", "temple"),
    ],
)
def test_invalid_parameter_is_named(api_client, parameter, value):
    response = api_client.get("/places", {"bbox": BBOX, parameter: value})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [parameter]


@pytest.mark.parametrize(
    "bbox", ["179,90,180,90", "-58.47,-25.03,-58.47,-25.03", "0,0,1e-320,1e-320"]
)
def test_box_far_from_taiwan_is_empty(api_client, bbox):
    PlaceFactory()

    assert api_client.get("/places", {"bbox": bbox, "limit": 1}).json() == []


def test_response_may_not_be_stored(api_client):
    assert "no-store" in api_client.get("/places", {"bbox": BBOX})["Cache-Control"]


def test_failure_reports_omit_the_box(api_client, monkeypatch, settings, mailoutbox, caplog):
    settings.ADMINS = [("", "admin@example.com")]
    monkeypatch.setattr("places.search.build_box_condition", lambda box: 1 / 0)
    api_client.raise_request_exception = False

    response = api_client.get("/places", {"bbox": BBOX})

    assert response.status_code == 500
    assert "121.4812" not in mailoutbox[0].subject + mailoutbox[0].body + caplog.text
