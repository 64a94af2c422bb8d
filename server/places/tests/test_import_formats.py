import pytest
from hypothesis import given
from hypothesis import strategies as st

from core.imports import ImportFileError
from places.models import Place
from places.tests.factories import import_json, import_text

pytestmark = pytest.mark.django_db

POINT = {"type": "Point", "coordinates": [121.5, 25]}


def get_stored_values(*fields):
    return Place.objects.values_list(*fields).get()


def import_feature(properties, geometry=POINT, **options):
    return import_json({"features": [{"properties": properties, "geometry": geometry}]}, **options)


@pytest.mark.parametrize(
    "header",
    ["Name,Add,Px,Py", "名稱,地址,經度,緯度", "藥局名稱,營業地址,位置X座標,位置Y座標"],
)
def test_recognizes_publishers_headers(header):
    import_text(f"{header}\n好店,中山路1號,121.5,25\n")

    assert get_stored_values("name", "chinese_address", "lat", "lng") == (
        "好店",
        "中山路1號",
        25,
        121.5,
    )


def test_name_column_overrides_the_recognized_header():
    import_text("name,招牌,lat,lng\nOwner,Shop,25,121.5\n", name_column="招牌")

    assert Place.objects.get().name == "Shop"


def test_county_column_is_not_taken_for_the_name():
    with pytest.raises(ImportFileError, match="Missing columns: name"):
        import_text("縣市名稱,招牌,lat,lng\n臺北市,Shop,25,121.5\n")


def test_file_without_coordinates_names_both_columns():
    with pytest.raises(ImportFileError, match=r"Missing columns: lat .*; lng"):
        import_text("醫院名稱,地址\n醫院,中山路1號\n")


def test_reports_each_skipped_row_and_saves_the_rest():
    rows = ["A,25,121.5", ",25,121.5", "B,121.5,25", "a,25.0,121.50", f"{'C' * 201},25,121.5"]

    report = import_text("\n".join(["Title", "name,lat,lng", *rows]))

    assert Place.objects.get().name == "A"
    assert report.skipped_rows == [
        "Row 4: the name is missing.",
        'Row 5: the position (latitude "121.5", longitude "25") is swapped.',
        "Row 6: same place as row 3.",
        "Row 7: name has 201 characters; the limit is 200.",
    ]


def test_unquoted_comma_does_not_truncate_an_address():
    with pytest.raises(ImportFileError, match="Row 2: it has more cells than the header"):
        import_text("name,lat,lng,address\nA,25,121.5,No. 1, Main Rd.\n")


@pytest.mark.parametrize(
    ("text", "expected_certification"),
    [
        ("MR", "muslimRestaurant"),
        ("穆斯林餐廳", "muslimRestaurant"),
        ("mfr", "muslimFriendly"),
        ("Muslim-Friendly Restaurant", "muslimFriendly"),
        ("穆斯林友善餐廳(MFR)", "muslimFriendly"),
        ("非穆斯林餐廳", "none"),
        ("", "none"),
    ],
)
def test_reads_the_kind_of_halal_certification(text, expected_certification):
    import_text(f"name,lat,lng,認證類別\nA,25,121.5,{text}\n", category="halalFood")

    assert Place.objects.get().halal_certification == expected_certification


@pytest.mark.parametrize("english_property", ["name:en", "brand"])
def test_latin_name_is_primary_and_the_chinese_name_is_kept(english_property):
    import_feature({"name": "轉角超商", english_property: "Corner Mart"})

    assert get_stored_values("name", "chinese_name") == ("Corner Mart", "轉角超商")


def test_polygon_is_placed_at_its_center():
    ring = [[121.5, 25], [121.502, 25], [121.502, 25.004], [121.5, 25]]

    import_feature({"name": "Market"}, {"type": "Polygon", "coordinates": [ring]})

    assert get_stored_values("lat", "lng") == (25.002, 121.501)


def test_reads_an_overpass_way_with_its_address_and_attribution():
    tags = {"name": "A", "addr:city": "臺北市", "addr:street": "中山路", "addr:housenumber": "5"}

    import_json(
        {"elements": [{"type": "way", "id": 1, "center": {"lat": 25, "lon": 121.5}, "tags": tags}]}
    )

    assert get_stored_values("lat", "chinese_address", "source") == (
        25,
        "臺北市中山路5號",
        "OpenStreetMap contributors (ODbL)",
    )


def test_characters_that_postgresql_rejects_become_spaces():
    import_feature({"name": "A\0B\ud800C"})

    assert Place.objects.get().name == "A B C"


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ('{"features": [', "not valid JSON"),
        ('// Mosques\n{"features": []}', "comment or code fence"),
        ('/* Mosques */ {"features": []}', "comment or code fence"),
        ('```json\n{\n  "features": []\n}\n```', "comment or code fence"),
        ('[{"name": "A"}]', 'no array "features"'),
        ('{"features": []}', "no valid row"),
        pytest.param('{"a":' * 100_000, "nested too deeply", id="deep nesting"),
    ],
)
def test_unusable_json_names_the_cause(text, expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        import_text(text)


json_keys = st.sampled_from(
    ["properties", "tags", "geometry", "coordinates", "bounds", "lon", "name"]
)
json_values = st.recursive(
    st.none() | st.booleans() | st.floats() | st.text(max_size=3),
    lambda values: st.lists(values, max_size=3) | st.dictionaries(json_keys, values),
)


@given(feature=json_values)
def test_malformed_feature_is_skipped(feature):
    report = import_json(
        {"features": [{"properties": {"name": "Valid"}, "geometry": POINT}, feature]}
    )

    assert [row[:6] for row in report.skipped_rows] == ["Row 2:"]
