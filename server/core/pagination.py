"""Keyset pagination of published content.

DRF's CursorPagination separates equal timestamps by an offset capped at 1,000. A bulk publication
gives every row the same timestamp, so this cursor also holds the primary key.
"""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import Q
from rest_framework.exceptions import ValidationError
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response

PAGE_SIZE = 20
EPOCH = datetime.fromtimestamp(0, UTC)
MICROSECOND = timedelta(microseconds=1)


class NewestFirstPagination(BasePagination):
    next_cursor: str | None = None

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        if cursor := request.query_params.get("cursor"):
            published_at, row_id = decode_cursor(cursor)
            queryset = queryset.filter(
                Q(published_at__lt=published_at) | Q(id__lt=row_id), published_at__lte=published_at
            )
        rows = list(queryset.order_by("-published_at", "-id")[: PAGE_SIZE + 1])
        page = rows[:PAGE_SIZE]
        if len(rows) > PAGE_SIZE:
            self.next_cursor = encode_cursor(page[-1].published_at, page[-1].id)
        return page

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        next_schema = {
            "type": "string",
            "nullable": True,
            "description": "The `cursor` of the next page; null on the last page.",
        }
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": next_schema},
        }

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        return [
            {
                "name": "cursor",
                "in": "query",
                "description": "The `next` value of the previous page.",
                "schema": {"type": "string"},
            }
        ]


def encode_cursor(published_at: datetime, row_id: UUID) -> str:
    return f"{(published_at - EPOCH) // MICROSECOND}_{row_id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, _, row_id = cursor.partition("_")
    try:
        return EPOCH + int(microseconds) * MICROSECOND, UUID(row_id)
    except (ValueError, OverflowError) as error:
        raise ValidationError({"cursor": ["Pass the `next` value of a page."]}) from error
