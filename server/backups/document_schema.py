"""The OpenAPI 3.0 schema of a backup document, mirrored by src/domain/backupDocument.ts."""

from typing import Any

Schema = dict[str, Any]

FORMAT_VERSION = 1
MAX_CARRIER_COUNT = 10
MAX_SAFE_INTEGER = 2**53 - 1


def build_object_schema(**properties: Schema) -> Schema:
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }


def build_string_schema(**constraints: Any) -> Schema:
    return {"type": "string", **constraints}


BOOLEAN = {"type": "boolean"}
UUID = build_string_schema(format="uuid")
TIMESTAMP = build_string_schema(format="date-time")

CARRIER = build_object_schema(
    id=UUID,
    label=build_string_schema(minLength=1, maxLength=20),
    code=build_string_schema(pattern="^/[0-9A-Z.+-]{7}$"),
    isDefault=BOOLEAN,
    createdAt=TIMESTAMP,
    updatedAt=TIMESTAMP,
)

INVOICE = build_object_schema(
    id=UUID,
    carrierId={**UUID, "nullable": True},
    number=build_string_schema(pattern="^[A-Z]{2}[0-9]{8}$"),
    periodId=build_string_schema(pattern="^[0-9]{4}-(01|03|05|07|09|11)$"),
    date=build_string_schema(format="date", nullable=True),
    store=build_string_schema(maxLength=100, nullable=True),
    totalTwd={"type": "integer", "minimum": 0, "maximum": MAX_SAFE_INTEGER, "nullable": True},
    isPrizeEligible=BOOLEAN,
    ineligibleReason=build_string_schema(
        enum=["buyerTaxId", "zeroTotal", "voided", "donated", None], nullable=True
    ),
    isCloudInvoice=BOOLEAN,
    claimedAt={**TIMESTAMP, "nullable": True},
    updatedAt=TIMESTAMP,
)

FAVORITE = build_object_schema(
    id=UUID,
    kind=build_string_schema(enum=["deal", "news", "place"]),
    refId=build_string_schema(minLength=1),
    snapshotTitle=build_string_schema(),
    savedAt=TIMESTAMP,
    updatedAt=TIMESTAMP,
)

TOMBSTONE = build_object_schema(
    kind=build_string_schema(enum=["carrier", "invoice", "favorite"]),
    id=UUID,
    naturalKey=build_string_schema(minLength=1),
    deletedAt=TIMESTAMP,
)

DOCUMENT = build_object_schema(
    formatVersion={"type": "integer", "enum": [FORMAT_VERSION]},
    carriers={"type": "array", "items": CARRIER, "maxItems": MAX_CARRIER_COUNT},
    invoices={"type": "array", "items": INVOICE},
    favorites={"type": "array", "items": FAVORITE},
    tombstones={"type": "array", "items": TOMBSTONE},
)

# The unique indexes of the phone's tables. A document that violates one could not be restored.
UNIQUE_KEYS: dict[str, list[tuple[str, ...]]] = {
    "carriers": [("id",), ("code",)],
    "invoices": [("id",), ("periodId", "number")],
    "favorites": [("id",), ("kind", "refId")],
    "tombstones": [("kind", "naturalKey")],
}
