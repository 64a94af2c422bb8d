from typing import Any

from django.db.models.fields.files import FieldFile
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.content_views import ContentSerializer
from core.serializers import OpenEnumField, TranslationsField
from deals.models import Deal, DealCategory, DealKind, Offer, OfferType, Weekday


@extend_schema_field({"type": "string", "description": "An absolute URL, or empty."})
class ImageUrlField(serializers.ReadOnlyField):
    def to_representation(self, value: FieldFile) -> str:
        return self.context["request"].build_absolute_uri(value.url) if value else ""


class DealOfferSerializer(serializers.Serializer[Any]):
    type = OpenEnumField(choices=OfferType.choices, source="offer_type")
    buy_quantity = serializers.IntegerField(allow_null=True, help_text="Set for `buyGet`.")
    free_quantity = serializers.IntegerField(allow_null=True, help_text="Set for `buyGet`.")
    percent_off = serializers.IntegerField(allow_null=True, help_text="Set for the other types.")

    def get_attribute(self, instance: Deal) -> Offer | None:
        return instance.offer if instance.offer_type else None


class DealSerializer(ContentSerializer):
    terms = TranslationsField()
    category = OpenEnumField(choices=DealCategory.choices)
    kind = OpenEnumField(choices=DealKind.choices)
    offer = DealOfferSerializer(read_only=True, allow_null=True)
    weekdays = serializers.ListField(
        child=serializers.IntegerField(min_value=1, max_value=len(Weekday)),
        read_only=True,
        help_text="ISO weekdays in ascending order, Monday being 1. Empty means every day.",
    )
    image_url = ImageUrlField(source="image")
    thumbnail_url = ImageUrlField(source="thumbnail")

    class Meta:
        model = Deal
        fields = read_only_fields = (
            "id",
            "title",
            "terms",
            "original_language",
            "merchant",
            "merchant_chinese_name",
            "category",
            "kind",
            "offer",
            "weekdays",
            "image_url",
            "thumbnail_url",
            "valid_from",
            "valid_to",
            "published_at",
        )
