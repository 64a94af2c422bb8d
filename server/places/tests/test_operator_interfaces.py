import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.management import CommandError, call_command
from django.urls import reverse

from places.models import Place
from places.tests.factories import PlaceFactory

pytestmark = pytest.mark.django_db

BIG5_CSV = "招牌,經度,緯度\n好吃餐廳,121.5,25\n顛倒餐廳,25,121.5\n".encode("cp950")
FORM_DATA = {
    "name": "Shop",
    "category": "store",
    "halal_certification": "none",
    "lat": 25,
    "lng": 121.5,
}


def test_command_applies_its_options(tmp_path):
    path = tmp_path / "places.csv"
    path.write_bytes(BIG5_CSV)

    call_command(
        "import_places", path, "--category=restaurant", "--name-column=招牌", "--source=City"
    )

    assert Place.objects.values_list("name", "category", "source").get() == (
        "好吃餐廳",
        "restaurant",
        "City",
    )


def test_command_refuses_a_file_above_50_mb(tmp_path):
    path = tmp_path / "places.geojson"
    with path.open("wb") as file:
        file.truncate(50 * 2**20 + 1)

    with pytest.raises(CommandError, match="50 MB"):
        call_command("import_places", path, "--category=store")


def test_upload_saves_valid_rows_and_shows_skipped_ones(operator_client):
    response = operator_client.post(
        reverse("admin:places_place_import_file"),
        {"file": SimpleUploadedFile("a.csv", BIG5_CSV), "category": "store", "name_column": "招牌"},
        follow=True,
    )

    assert Place.objects.get().name == "好吃餐廳"
    assert "Row 3: the position" in response.text


def test_form_refuses_a_position_outside_taiwan(operator_client):
    response = operator_client.post(
        reverse("admin:places_place_add"), FORM_DATA | {"lat": 24.87, "lng": 118.67}
    )

    assert "is outside Taiwan" in response.text
    assert not Place.objects.exists()


def test_form_refuses_a_duplicate(operator_client):
    PlaceFactory(**FORM_DATA)

    response = operator_client.post(reverse("admin:places_place_add"), FORM_DATA)

    assert "already exists" in response.text


def test_list_query_count_is_bounded(operator_client, django_assert_max_num_queries):
    Place.objects.bulk_create(PlaceFactory.build_batch(150))

    with django_assert_max_num_queries(8):
        response = operator_client.get(reverse("admin:places_place_changelist"))

    assert response.status_code == 200
