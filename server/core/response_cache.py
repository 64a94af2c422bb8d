"""A Redis cache of compressed responses, invalidated by topic.

Each topic has a random version. An entry is valid while it carries the version that was current
before its view ran, so a response computed during a change is never served after that change.
"""

import hashlib
import uuid
from collections.abc import Callable
from datetime import datetime, timedelta
from functools import lru_cache
from typing import Any, ClassVar, NamedTuple

from django.core.cache import cache
from django.http import HttpRequest, HttpResponse
from django.urls import Resolver404, resolve
from django.utils import timezone
from django.utils.cache import set_response_etag
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.topics import Topic

# Bounds staleness when an invalidation is lost during a Redis outage.
MAX_ENTRY_AGE = timedelta(seconds=60)
# Other parameters, such as `search`, have too many distinct values to produce hits.
CACHEABLE_PARAMETERS = frozenset({"category", "cursor", "language"})
# The host is among them because image URLs are absolute.
VARYING_META_KEYS = ("HTTP_HOST", "QUERY_STRING", "HTTP_ACCEPT", "HTTP_ACCEPT_ENCODING")


class CachedResponseMixin(APIView):
    # No docstring: drf-spectacular would publish it as the description of each subclass.
    cache_topic: ClassVar[Topic]

    @classmethod
    def get_next_change_time(cls, now: datetime) -> datetime | None:
        """Return when the response next changes without a write, apart from midnight."""
        return None

    def finalize_response(
        self, request: Request, response: Response, *args: Any, **kwargs: Any
    ) -> Response:
        response = super().finalize_response(request, response, *args, **kwargs)
        if response.status_code == 200:
            response["Cache-Control"] = "no-cache"
            # The ETag is computed before compression, whose output includes random padding.
            response.add_post_render_callback(set_response_etag)
        return response


class CacheEntry(NamedTuple):
    topic_version: str | None
    expires_at: datetime
    headers: dict[str, str]
    content: bytes


class ResponseCacheMiddleware:
    """Caches `CachedResponseMixin` views. Belongs between ConditionalGet and GZip middleware."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        view_class = _find_cached_view(request.path_info) if request.method == "GET" else None
        if view_class is None:
            return self.get_response(request)

        now = timezone.now()
        version_key, entry_key = _get_version_key(view_class.cache_topic), _get_entry_key(request)
        values = cache.get_many([version_key, entry_key]) or {}
        topic_version, entry = values.get(version_key), values.get(entry_key)
        if entry and entry.topic_version == topic_version and now < entry.expires_at:
            return HttpResponse(entry.content, headers=entry.headers)

        response = self.get_response(request)
        if response.status_code == 200 and CACHEABLE_PARAMETERS.issuperset(request.GET):
            expires_at = _get_expiry_time(view_class, now)
            entry = CacheEntry(topic_version, expires_at, dict(response.headers), response.content)
            cache.set(entry_key, entry, MAX_ENTRY_AGE.total_seconds())
        return response


def invalidate_topic(topic: Topic) -> None:
    cache.set(_get_version_key(topic), uuid.uuid4().hex, timeout=None)


@lru_cache(maxsize=1024)
def _find_cached_view(path: str) -> type[CachedResponseMixin] | None:
    try:
        view_class: type = getattr(resolve(path).func, "cls", object)
    except Resolver404:
        return None
    return view_class if issubclass(view_class, CachedResponseMixin) else None


def _get_version_key(topic: Topic) -> str:
    return f"topic-version:{topic}"


def _get_entry_key(request: HttpRequest) -> str:
    variant = (request.scheme, request.path, *map(request.META.get, VARYING_META_KEYS))
    return f"response:{hashlib.sha256(repr(variant).encode()).hexdigest()}"


def _get_expiry_time(view_class: type[CachedResponseMixin], now: datetime) -> datetime:
    start_of_day = timezone.localtime(now).replace(hour=0, minute=0, second=0, microsecond=0)
    expires_at = min(now + MAX_ENTRY_AGE, start_of_day + timedelta(days=1))
    return min(expires_at, view_class.get_next_change_time(now) or expires_at)
