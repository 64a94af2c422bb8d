"""`GET /health`, for load balancers and monitoring."""

from django.core.cache import cache
from django.db import Error as DatabaseError
from django.db import connection
from django.http import HttpRequest, JsonResponse
from django.utils.deprecation import MiddlewareMixin


class HealthCheckMiddleware(MiddlewareMixin):
    """Answers before the host check and the HTTPS redirect, since probes use a plain address."""

    def process_request(self, request: HttpRequest) -> JsonResponse | None:
        if request.path_info != "/health":
            return None
        is_database_reachable = _is_database_reachable()
        return JsonResponse(
            {"database": is_database_reachable, "redis": _is_redis_reachable()},
            # An instance serves all content without Redis.
            status=200 if is_database_reachable else 503,
            headers={"Cache-Control": "no-store"},
        )


def _is_database_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return False
    return True


def _is_redis_reachable() -> bool:
    cache.set("health", True)
    return bool(cache.get("health"))
