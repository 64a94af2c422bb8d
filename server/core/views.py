"""The `language` query parameter of translated endpoints."""

from typing import Any

from drf_spectacular.utils import OpenApiParameter
from rest_framework import serializers
from rest_framework.generics import GenericAPIView

from core.languages import Language

LANGUAGE_PARAMETER = OpenApiParameter(
    "language",
    enum=Language.values,
    description="Reduces each translation map to this language, else English, else the original.",
)


class LanguageQuerySerializer(serializers.Serializer[Any]):
    language = serializers.ChoiceField(Language.choices, required=False)


class TranslatedViewMixin(GenericAPIView[Any]):
    def get_serializer_context(self) -> dict[str, Any]:
        context = dict(super().get_serializer_context())
        # The schema generator has no request.
        if self.request is not None:
            query = LanguageQuerySerializer(data=self.request.query_params)
            query.is_valid(raise_exception=True)
            context.update(query.validated_data)
        return context
