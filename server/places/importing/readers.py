"""Reads each supported file format into numbered rows of text."""

import json
import re
from collections.abc import Iterator
from typing import Any

from core.imports import BYTES_PER_MEGABYTE, ImportFileError
from core.table_cells import decode_text
from core.tables import Aliases, TableRow, match_headers, read_table
from places.importing.columns import COLUMN_ALIASES, REQUIRED_FIELDS

MAX_FILE_MEGABYTES = 50
MAX_ROW_COUNT = 500_000
# Byte-order marks, white space and the zero bytes of UTF-16.
NON_CONTENT_BYTES = b"\xef\xbb\xbf\xff\xfe \t\r\n\0"
# Includes JSON after a comment or a code fence, which would otherwise be read as a table.
JSON_START_PATTERN = re.compile(rb'\[?\{|(//|/\*|#|.*```).*\{"')


def read_place_rows(*, content: bytes, name_column: str) -> Iterator[TableRow]:
    """Return the rows of a table, or one row per JSON feature or element, numbered from 1."""
    aliases = {**COLUMN_ALIASES, "name": [name_column]} if name_column else COLUMN_ALIASES
    if JSON_START_PATTERN.match(content[:1024].translate(None, NON_CONTENT_BYTES)):
        return (
            TableRow(number, read_json_item(to_object(item), aliases), has_extra_cells=False)
            for number, item in enumerate(load_json_items(content), start=1)
        )
    table = read_table(
        content=content,
        aliases=aliases,
        required_fields=REQUIRED_FIELDS,
        max_size_bytes=MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE,
        max_row_count=MAX_ROW_COUNT,
    )
    return iter(table.rows)


def load_json_items(content: bytes) -> list[Any]:
    """Return the GeoJSON features or Overpass elements. Numbers stay text, as in a table."""
    try:
        document = to_object(json.loads(decode_text(content), parse_float=str, parse_int=str))
    except json.JSONDecodeError as error:
        raise ImportFileError(
            f"The file is not valid JSON: {error}. "
            "Check that it is complete and has no comment or code fence."
        ) from error
    except RecursionError as error:
        raise ImportFileError("The JSON is nested too deeply.") from error
    if document.get("type") == "Feature":
        return [document]
    items = document.get("features", document.get("elements"))
    if not isinstance(items, list):
        raise ImportFileError(
            'The JSON has no array "features" (GeoJSON) or "elements" (Overpass).'
        )
    if len(items) > MAX_ROW_COUNT:
        raise ImportFileError(f"The file has more than {MAX_ROW_COUNT:,} features. Split it.")
    return items


def read_json_item(item: dict[str, Any], aliases: Aliases) -> dict[str, str]:
    properties = {
        key: value.strip()
        for key, value in to_object(item.get("properties", item.get("tags"))).items()
        if isinstance(value, str)
    }
    texts = list(properties.values())
    values = dict.fromkeys(aliases, "") | {
        field: texts[index] for field, index in match_headers(list(properties), aliases).items()
    }
    if "tags" in item:
        values["osm_id"] = f"{item.get('type')}/{item.get('id')}"
    values["lng"], values["lat"] = read_json_coordinates(item)
    return values


def read_json_coordinates(item: dict[str, Any]) -> tuple[str, str]:
    """Return x and y of a point, or of the center of a line's or polygon's bounds."""
    point = to_object(item.get("center", item))
    if "lon" in point:
        return str(point["lon"] or ""), str(point.get("lat") or "")
    if bounds := to_object(item.get("bounds")):
        coordinates = [[bounds.get(f"{end}lon"), bounds.get(f"{end}lat")] for end in ("min", "max")]
    else:
        coordinates = to_object(item.get("geometry")).get("coordinates", [])
    vertices = list_vertices(coordinates)
    if len(vertices) == 1:
        return vertices[0]
    try:
        x_values, y_values = ([float(vertex[axis]) for vertex in vertices] for axis in (0, 1))
        return str((min(x_values) + max(x_values)) / 2), str((min(y_values) + max(y_values)) / 2)
    except ValueError:
        return "", ""


def list_vertices(coordinates: object) -> list[tuple[str, str]]:
    """Flatten the nested coordinate arrays of any GeoJSON geometry."""
    vertices = []
    pending = [coordinates]
    while pending:
        match pending.pop():
            case [str(x), str(y), *_]:
                vertices.append((x, y))
            case list(children):
                pending.extend(children)
    return vertices


def to_object(value: object) -> dict[str, Any]:
    return value if isinstance(value, dict) else {}
