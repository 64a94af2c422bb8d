import pytest

from places.geography import Position, is_in_taiwan
from places.importing.coordinates import RowError, parse_position

ISLAND_POSITIONS = {
    "Eluanbi": (21.902, 120.853),
    "Orchid Island": (22.04, 121.55),
    "Qimei": (23.2, 119.42),
    "Lieyu": (24.43, 118.24),
    "northern Kinmen": (24.525, 118.41),
    "Wuqiu": (24.99, 119.45),
    "Nangan": (26.15, 119.92),
    "Dongyin": (26.377, 120.479),
}
FOREIGN_POSITIONS = {
    "Xiamen": (24.48, 118.18),
    "Quanzhou": (24.87, 118.67),
    "Pingtan": (25.5, 119.79),
    "Huangqi": (26.32, 119.89),
    "Yonaguni": (24.46, 122.99),
}


@pytest.mark.parametrize("name", ISLAND_POSITIONS)
def test_boundary_includes_outlying_islands(name):
    assert is_in_taiwan(Position(*ISLAND_POSITIONS[name]))


@pytest.mark.parametrize("name", FOREIGN_POSITIONS)
def test_boundary_excludes_neighboring_coasts(name):
    assert not is_in_taiwan(Position(*FOREIGN_POSITIONS[name]))


@pytest.mark.parametrize(
    ("lat_text", "lng_text"),
    [
        ("25.028", "121.534"),
        ("25,028", "121,534"),
        ("２５.028", "+121.534"),
        ("25.028°N", "121.534° E"),
    ],
)
def test_reads_spellings_of_degrees(lat_text, lng_text):
    assert parse_position(lat_text=lat_text, lng_text=lng_text) == (25.028, 121.534)


@pytest.mark.parametrize(("y_text", "x_text"), [("2655023", "250000"), ("2,655,023", "250,000")])
def test_converts_twd97_meters(y_text, x_text):
    assert parse_position(lat_text=y_text, lng_text=x_text) == pytest.approx((24, 121), abs=1e-4)


@pytest.mark.parametrize(("y_text", "x_text"), [("2607000", "308000"), ("2607600", "103850")])
def test_penghu_is_placed_correctly_from_either_twd97_zone(y_text, x_text):
    position = parse_position(lat_text=y_text, lng_text=x_text, address="澎湖縣馬公市")

    assert position == pytest.approx((23.565, 119.568), abs=0.002)


@pytest.mark.parametrize(
    ("lat_text", "lng_text", "expected_cause"),
    [
        ("", "121.5", "missing"),
        ("25.05.", "121.5", "not a pair of numbers"),
        ("nan", "121.5", "not a pair of numbers"),
        ("121.5", "25.05", "swapped"),
        ("307986", "2765708", "swapped"),
        ("0", "0", "outside Taiwan"),
        ("25.06", "211.51", "outside Taiwan"),
    ],
)
def test_invalid_position_names_the_cause(lat_text, lng_text, expected_cause):
    with pytest.raises(RowError, match=expected_cause):
        parse_position(lat_text=lat_text, lng_text=lng_text)
