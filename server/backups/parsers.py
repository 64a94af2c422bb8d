import json
from collections.abc import Mapping
from typing import IO, Any

from rest_framework import status
from rest_framework.exceptions import APIException, ParseError
from rest_framework.parsers import BaseParser

MAX_BODY_BYTES = 10 * 1024 * 1024


class BackupTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_detail = f"The request body exceeds {MAX_BODY_BYTES} bytes."
    default_code = "backup_too_large"


class BackupParser(BaseParser):
    """Parses JSON with its own size limit and without converting keys to snake case.

    DRF applies `DATA_UPLOAD_MAX_MEMORY_SIZE` to every subclass of its `JSONParser`.
    """

    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(MAX_BODY_BYTES + 1)
        if len(body) > MAX_BODY_BYTES:
            raise BackupTooLargeError
        try:
            return json.loads(body)
        except (ValueError, RecursionError) as error:
            raise ParseError(f"The request body is not valid JSON: {error}") from error
