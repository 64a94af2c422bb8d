import logging

from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, HttpResponse
from django.utils.deprecation import MiddlewareMixin

from core.errors import build_error_response

logger = logging.getLogger(__name__)

RETRY_AFTER_SECONDS = 10


class DatabaseUnavailableMiddleware(MiddlewareMixin):
    """Answers 503 instead of 500 when PostgreSQL is unreachable."""

    def process_exception(self, request: HttpRequest, exception: Exception) -> HttpResponse | None:
        if not isinstance(exception, OperationalError | InterfaceError):
            return None
        logger.warning("PostgreSQL is unavailable: %s", exception)
        response = build_error_response(
            status=503, code="service_unavailable", detail="The database is unreachable."
        )
        response["Retry-After"] = RETRY_AFTER_SECONDS
        return response


class DefaultNoStoreMiddleware(MiddlewareMixin):
    """Keeps responses without a Cache-Control header, such as backups, out of HTTP caches."""

    def process_response(self, request: HttpRequest, response: HttpResponse) -> HttpResponse:
        response.headers.setdefault("Cache-Control", "no-store")
        return response
