"""The list and detail endpoints that deals and news have in common."""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import Any

import django_filters
from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import serializers
from rest_framework.viewsets import ReadOnlyModelViewSet

from core.languages import Language
from core.pagination import NewestFirstPagination
from core.response_cache import CachedResponseMixin
from core.search import filter_by_search
from core.serializers import ErrorSerializer, OpenEnumField, TranslationsField
from core.views import LANGUAGE_PARAMETER, TranslatedViewMixin

MAX_SEARCH_LENGTH = 100


class ContentSerializer(serializers.ModelSerializer[Any]):
    title = TranslationsField()
    original_language = OpenEnumField(choices=Language.choices)
    published_at = serializers.DateTimeField(read_only=True, default_timezone=UTC)


class ContentFilterSet(django_filters.FilterSet):
    search = django_filters.CharFilter(
        method="filter_search",
        max_length=MAX_SEARCH_LENGTH,
        help_text=f"Words that must all occur; at most {MAX_SEARCH_LENGTH} characters.",
    )

    def filter_search(self, queryset: QuerySet[Any], name: str, query: str) -> QuerySet[Any]:
        return filter_by_search(queryset, query, self.data.get("language"))


class ContentViewSet(CachedResponseMixin, TranslatedViewMixin, ReadOnlyModelViewSet[Any]):
    queryset: Any
    pagination_class = NewestFirstPagination

    @classmethod
    def get_next_change_time(cls, now: datetime) -> datetime | None:
        next_time: datetime | None = cls.queryset.get_next_publication_time(now)
        return next_time

    def get_queryset(self) -> Any:
        return self.queryset.filter_visible().defer("search_index")


def extend_content_schema(
    serializer: type[ContentSerializer], *, list_operation_id: str, detail_operation_id: str
) -> Callable[[type[ContentViewSet]], type[ContentViewSet]]:
    return extend_schema_view(
        list=extend_schema(
            operation_id=list_operation_id,
            parameters=[LANGUAGE_PARAMETER],
            responses={200: serializer(many=True), 400: ErrorSerializer},
        ),
        retrieve=extend_schema(
            operation_id=detail_operation_id,
            parameters=[LANGUAGE_PARAMETER],
            responses={200: serializer, 400: ErrorSerializer, 404: ErrorSerializer},
        ),
    )
