"""Validates a backup document in compiled code: nested serializers take seconds on a large one."""

from operator import itemgetter
from typing import Any

import jsonschema_rs
from rest_framework.exceptions import ValidationError

from backups.document_schema import DOCUMENT, UNIQUE_KEYS, Schema


def convert_to_json_schema(openapi_schema: Schema) -> Schema:
    """Replace OpenAPI 3.0's `nullable` keyword with a type union."""
    schema: Schema = {
        key: convert_to_json_schema(value) if isinstance(value, dict) else value
        for key, value in openapi_schema.items()
    }
    if schema.pop("nullable", False):
        schema["type"] = [schema["type"], "null"]
    return schema


# `mask` keeps the invalid value, which may be megabytes long, out of the error message.
DOCUMENT_VALIDATOR = jsonschema_rs.Draft202012Validator(
    convert_to_json_schema(DOCUMENT), validate_formats=True, mask="The value"
)


def validate_document(document: Any) -> None:
    """Raise `ValidationError` with the path of the first invalid or duplicate value."""
    try:
        DOCUMENT_VALIDATOR.validate(document)
    except jsonschema_rs.ValidationError as error:
        path = ".".join(map(str, error.instance_path))
        raise ValidationError({path: error.message} if path else error.message) from error
    except ValueError as error:
        raise ValidationError("Contains an unpaired surrogate or excessive nesting.") from error

    for list_name, unique_keys in UNIQUE_KEYS.items():
        for field_names in unique_keys:
            index = find_duplicate_index(document[list_name], field_names)
            if index is not None:
                message = f"Repeats the {' and '.join(field_names)} of an earlier item."
                raise ValidationError({f"{list_name}.{index}": message})


def find_duplicate_index(records: list[dict[str, Any]], field_names: tuple[str, ...]) -> int | None:
    seen_keys = set()
    for index, key in enumerate(map(itemgetter(*field_names), records)):
        if key in seen_keys:
            return index
        seen_keys.add(key)
    return None
