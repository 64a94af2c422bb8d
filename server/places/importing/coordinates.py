"""Parses a pair of coordinate cells, in WGS 84 degrees or TWD97 meters."""

import re
import unicodedata
from functools import cache

from pyproj import Transformer

from places.geography import Position, is_in_taiwan

# Keyed by the decimal mark; the other mark may group thousands.
NUMBER_PATTERNS = {
    ".": re.compile(r"[+-]?(\d+|\d{1,3}([, ']\d{3})+)(\.\d+)?([eE]\+?\d{1,2})?"),
    ",": re.compile(r"[+-]?(\d+|\d{1,3}([. ']\d{3})+)(,\d+)?"),
}
TWD97_X_RANGE = (-100_000, 500_000)
TWD97_Y_RANGE = (2_300_000, 3_000_000)
WESTERN_COUNTY_PATTERN = re.compile("澎湖縣|金門縣|連江縣")


class RowError(Exception):
    """The row cannot be imported. The message names the cause."""


def parse_position(*, lat_text: str, lng_text: str, address: str = "") -> Position:
    """Return the position to six decimals, or raise `RowError`.

    "121,534" has a decimal comma and "307,986" a thousands separator. Both readings are tried;
    they differ by a factor of 1,000, so at most one lies in Taiwan.
    """
    if not lat_text or not lng_text:
        raise RowError("the position is missing")
    cause = "is not a pair of numbers"
    for decimal_mark in NUMBER_PATTERNS:
        y, x = parse_number(lat_text, decimal_mark), parse_number(lng_text, decimal_mark)
        if y is None or x is None:
            continue
        position = convert_to_degrees(x, y, address)
        if is_in_taiwan(position):
            return position
        if is_in_taiwan(convert_to_degrees(y, x, address)):
            cause = "is swapped"
            break
        cause = "is outside Taiwan"
    raise RowError(f'the position (latitude "{lat_text:.30}", longitude "{lng_text:.30}") {cause}')


def parse_number(text: str, decimal_mark: str) -> float | None:
    number = unicodedata.normalize("NFKC", text).strip("°NE ")
    if not NUMBER_PATTERNS[decimal_mark].fullmatch(number):
        return None
    integer, _, fraction = number.partition(decimal_mark)
    return float(re.sub("[., ']", "", integer) + (f".{fraction}" if fraction else ""))


def convert_to_degrees(x: float, y: float, address: str) -> Position:
    lng, lat = x, y
    if TWD97_X_RANGE[0] < x < TWD97_X_RANGE[1] and TWD97_Y_RANGE[0] < y < TWD97_Y_RANGE[1]:
        lng, lat = get_twd97_transformer().transform(x, y)
        # The western counties may use EPSG:3825, whose central meridian is 2 degrees farther west.
        is_in_western_county = lng < 119.9 or (lat > 25.9 and lng < 120.6)
        if WESTERN_COUNTY_PATTERN.search(address) and not is_in_western_county:
            lng -= 2
    return Position(round(lat, 6), round(lng, 6))


@cache
def get_twd97_transformer() -> Transformer:
    return Transformer.from_crs("EPSG:3826", "EPSG:4326", always_xy=True)
