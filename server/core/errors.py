"""The JSON body of every API error; `ErrorSerializer` documents it."""

from collections.abc import Iterator
from itertools import islice
from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views import defaults
from djangorestframework_camel_case.util import camelize
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.views import exception_handler

MAX_VALIDATION_MESSAGE_COUNT = 20


class RequestTooLargeError(APIException):
    status_code = 413
    default_code = "request_too_large"


def build_error_response(*, status: int, code: str, detail: str) -> JsonResponse:
    """Build an error response outside a DRF view."""
    return JsonResponse({"code": code, "detail": detail, "fields": {}}, status=status)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, RequestDataTooBig):
        max_byte_count = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        exception = RequestTooLargeError(f"The request body exceeds {max_byte_count} bytes.")
    response = exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, ValidationError):
        response.data = _build_validation_body(exception)
    else:
        detail = response.data["detail"]
        response.data = {"code": detail.code, "detail": detail, "fields": {}}
    return response


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    """Answer an unknown route. Its `code` differs from `not_found`, which means removed content."""
    if request.get_preferred_type(["application/json", "text/html"]) == "text/html":
        return defaults.page_not_found(request, exception)
    return build_error_response(status=404, code="unknown_route", detail="No route matches.")


def _build_validation_body(exception: ValidationError) -> dict[str, Any]:
    errors = camelize(as_serializer_error(exception))
    messages = list(islice(_flatten_errors(errors), MAX_VALIDATION_MESSAGE_COUNT))
    fields: dict[str, list[str]] = {}
    for path, message in messages:
        fields.setdefault(path, []).append(message)
    detail = " ".join(f"{path}: {message}" for path, message in messages)
    return {"code": "invalid", "detail": detail, "fields": fields}


def _flatten_errors(errors: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield each message with its dotted path, such as `invoices.3.number`."""
    if isinstance(errors, dict):
        for key, child in errors.items():
            yield from _flatten_errors(child, (*path, str(key)))
    elif isinstance(errors, list):
        for index, child in enumerate(errors):
            child_path = path if isinstance(child, str) else (*path, str(index))
            yield from _flatten_errors(child, child_path)
    else:
        yield ".".join(path), str(errors)
