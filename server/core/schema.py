"""drf-spectacular postprocessing."""

from typing import Any

UNAVAILABLE_RESPONSE = {
    "description": "The database is unreachable.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
}


def add_unavailable_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Document the 503 of `DatabaseUnavailableMiddleware` on every operation."""
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["503"] = UNAVAILABLE_RESPONSE
    return result
