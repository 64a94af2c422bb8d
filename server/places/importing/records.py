"""Validates a row of text and converts it to the field values of a place."""

import re
import unicodedata
import uuid
from dataclasses import dataclass

from core.tables import TableRow
from places.geography import Position
from places.importing.coordinates import RowError, parse_position
from places.models import MAX_TEXT_LENGTH, HalalCertification, build_import_key

HAN_PATTERN = re.compile("[\u3400-\u9fff]")
OSM_ID_PATTERN = re.compile(r"(node|way|relation)/\d{1,20}")
# White space, and the control characters and lone surrogates that PostgreSQL cannot store.
BLANK_PATTERN = re.compile(r"[\s\x00-\x1f\ud800-\udfff]+")
# Muslim-friendly is tested first: a cell that names both must not promise a fully halal menu.
CERTIFICATION_PATTERNS = {
    HalalCertification.MUSLIM_FRIENDLY: re.compile(r"(?ai)\bMFR\b|muslim\W?friendly|穆斯林友善"),
    HalalCertification.MUSLIM_RESTAURANT: re.compile(
        r"(?ai)^(MR\b|muslim\W?restaurant|穆斯林餐廳)"
    ),
}


@dataclass(frozen=True, slots=True)
class PlaceRecord:
    import_key: uuid.UUID
    osm_key: uuid.UUID | None
    name: str
    position: Position
    # Only the fields that the row states, so that an empty cell never erases a stored value.
    optional_values: dict[str, str]
    # The import key under which the place is stored, if it has moved since.
    previous_key: uuid.UUID | None = None

    @property
    def lookup_key(self) -> uuid.UUID:
        return self.previous_key or self.import_key


def parse_place_record(row: TableRow) -> PlaceRecord:
    """Return the row's record, or raise `RowError`."""
    if row.has_extra_cells:
        raise RowError("it has more cells than the header; quote values that contain the separator")
    cells = {field: text and clean_text(text) for field, text in row.values.items()}
    if not cells["name"]:
        raise RowError("the name is missing")
    texts = select_names(cells) | select_addresses(cells)
    for field, text in texts.items():
        if len(text) > MAX_TEXT_LENGTH:
            raise RowError(f"{field} has {len(text)} characters; the limit is {MAX_TEXT_LENGTH}")
    position = parse_position(
        lat_text=cells["lat"],
        lng_text=cells["lng"],
        address=cells["city"] + texts["chinese_address"],
    )
    texts["halal_certification"] = parse_certification(cells["halal_certification"])
    return PlaceRecord(
        import_key=build_import_key(cells["name"], position),
        osm_key=build_osm_key(cells["osm_id"]),
        name=texts.pop("name"),
        position=position,
        optional_values={field: text for field, text in texts.items() if text},
    )


def build_osm_key(osm_id: str) -> uuid.UUID | None:
    return uuid.uuid5(uuid.NAMESPACE_OID, osm_id) if OSM_ID_PATTERN.fullmatch(osm_id) else None


def clean_text(text: str) -> str:
    return unicodedata.normalize("NFC", BLANK_PATTERN.sub(" ", text).strip())


def select_names(cells: dict[str, str]) -> dict[str, str]:
    """Prefer a name that a reader without Chinese can read, and keep the Chinese one beside it."""
    name, chinese_name = cells["name"], cells["chinese_name"]
    if HAN_PATTERN.search(name):
        chinese_name = chinese_name or name
        latin_brand = "" if HAN_PATTERN.search(cells["brand"]) else cells["brand"]
        name = cells["english_name"] or latin_brand or name
    return {"name": name, "chinese_name": "" if chinese_name == name else chinese_name}


def select_addresses(cells: dict[str, str]) -> dict[str, str]:
    address = cells["address"] or compose_address(cells)
    chinese_address = cells["chinese_address"] or (address if HAN_PATTERN.search(address) else "")
    return {
        "address": cells["english_address"] or address or chinese_address,
        "chinese_address": chinese_address,
    }


def compose_address(cells: dict[str, str]) -> str:
    """Join OpenStreetMap's address tags, in Chinese or in Western order."""
    city, district, street = cells["city"], cells["district"], cells["street"]
    house_number = cells["house_number"]
    if not HAN_PATTERN.search(street):
        return street and ", ".join(filter(None, (house_number, street, district, city)))
    suffix = "號" if house_number and "號" not in house_number else ""
    return f"{city}{district}{street}{house_number}{suffix}"


def parse_certification(text: str) -> str:
    for certification, pattern in CERTIFICATION_PATTERNS.items():
        if pattern.search(text):
            return certification.value
    return ""
