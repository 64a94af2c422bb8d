import pytest

from places.importing import services
from places.models import Place
from places.tests.factories import PlaceFactory, import_json, import_text

pytestmark = pytest.mark.django_db

CSV_TEXT = "name,lat,lng,address\nShop,25,121.5,Old Rd.\n"


def import_osm_node(name, lat):
    node = {"type": "node", "id": 7, "lat": lat, "lon": 121.5, "tags": {"name": name}}
    return import_json({"elements": [node]})


def test_second_import_changes_nothing():
    import_text(CSV_TEXT)
    stored_rows = list(Place.objects.values())

    report = import_text(CSV_TEXT)

    assert list(Place.objects.values()) == stored_rows
    assert (report.created_count, report.updated_count, report.unchanged_count) == (0, 0, 1)


def test_changed_row_updates_the_place_under_its_id():
    import_text(CSV_TEXT)
    place_id = Place.objects.get().id

    import_text(CSV_TEXT.replace("Old", "New"))

    assert Place.objects.values_list("id", "address").get() == (place_id, "New Rd.")


def test_slightly_moved_place_keeps_its_id():
    import_text(CSV_TEXT)
    place_id = Place.objects.get().id

    import_text(CSV_TEXT.replace("25,", "24.9999,"))

    assert Place.objects.values_list("id", "lat").get() == (place_id, 24.9999)


@pytest.mark.parametrize(
    "rows",
    [
        pytest.param("Shop,25.001,121.5", id="farther than a move"),
        pytest.param("Shop,25.0001,121.5\nShop,25,121.5", id="listed beside the stored one"),
    ],
)
def test_second_place_of_a_name_is_added(rows):
    import_text(CSV_TEXT)
    place = Place.objects.get()

    report = import_text(f"name,lat,lng\n{rows}")

    assert report.created_count == 1
    assert Place.objects.get(lat=25) == place


def test_renamed_and_moved_osm_element_keeps_its_id():
    import_osm_node("Old name", lat=25)
    place_id = Place.objects.get().id

    import_osm_node("New name", lat=25.001)

    assert Place.objects.values_list("id", "name", "lat").get() == (place_id, "New name", 25.001)


def test_operator_edits_survive_a_change_of_another_field():
    import_text(CSV_TEXT)
    place = Place.objects.get()
    place.name, place.lat = "Corrected", 25.001
    place.save()

    import_text(CSV_TEXT.replace("Old", "New"))

    assert Place.objects.values_list("name", "lat", "address").get() == (
        "Corrected",
        25.001,
        "New Rd.",
    )


def test_empty_cell_does_not_erase_a_stored_value():
    import_text(CSV_TEXT)

    import_text(CSV_TEXT.replace("Old Rd.", ""))

    assert Place.objects.get().address == "Old Rd."


def test_place_added_in_the_admin_is_not_duplicated():
    place = PlaceFactory(name="Shop", lat=25, lng=121.5)

    import_text(CSV_TEXT)

    assert Place.objects.get() == place


def test_general_restaurant_list_leaves_a_certified_place_in_halal_food():
    import_text("name,lat,lng,certification\nShop,25,121.5,MR\n", category="halalFood")

    import_text(CSV_TEXT, category="restaurant")

    assert Place.objects.get().category == "halalFood"


def test_failure_in_a_later_batch_saves_nothing(monkeypatch):
    parse_place_record = services.parse_place_record
    monkeypatch.setattr(services, "BATCH_SIZE", 1)
    monkeypatch.setattr(
        services,
        "parse_place_record",
        lambda row: parse_place_record(row) if row.number == 2 else 1 / 0,
    )

    with pytest.raises(ZeroDivisionError):
        import_text(CSV_TEXT + "Second,25,121.6,\n")

    assert not Place.objects.exists()
