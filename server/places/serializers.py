from rest_framework import serializers

from core.serializers import OpenEnumField
from places.geography import BoundingBox
from places.models import HalalCertification, Place, PlaceCategory

MAX_BOX_SIDE_DEGREES = 4
MAX_PLACE_COUNT = 200


class PlaceSerializer(serializers.ModelSerializer[Place]):
    category = OpenEnumField(choices=PlaceCategory.choices)
    halalCertification = OpenEnumField(  # noqa: N815
        choices=HalalCertification.choices, source="halal_certification"
    )

    class Meta:
        model = Place
        fields = [
            "id",
            "name",
            "chineseName",
            "category",
            "lat",
            "lng",
            "address",
            "chineseAddress",
            "halalCertification",
            "source",
        ]
        read_only_fields = fields
        extra_kwargs = {
            "chineseName": {"source": "chinese_name"},
            "chineseAddress": {"source": "chinese_address"},
        }


class PlaceSearchSerializer(serializers.Serializer[None]):
    """Query parameters of the place search. No message repeats `bbox`, which reveals a position."""

    bbox = serializers.CharField(
        max_length=120,
        help_text=f"minLng,minLat,maxLng,maxLat; at most {MAX_BOX_SIDE_DEGREES} degrees a side.",
    )
    limit = serializers.IntegerField(
        min_value=1, max_value=MAX_PLACE_COUNT, default=MAX_PLACE_COUNT
    )
    category = serializers.ChoiceField(PlaceCategory.choices, required=False)

    def validate_bbox(self, text: str) -> BoundingBox:
        try:
            min_lng, min_lat, max_lng, max_lat = map(float, text.split(","))
        except ValueError:
            raise serializers.ValidationError(
                "Expected four numbers: minLng,minLat,maxLng,maxLat."
            ) from None
        if not all(
            abs(lat) <= 90 and abs(lng) <= 180
            for lat, lng in [(min_lat, min_lng), (max_lat, max_lng)]
        ):
            raise serializers.ValidationError(
                "Expected minLng,minLat,maxLng,maxLat with longitudes from -180 to 180 "
                "and latitudes from -90 to 90."
            )
        if min_lng > max_lng or min_lat > max_lat:
            raise serializers.ValidationError("minLng exceeds maxLng, or minLat exceeds maxLat.")
        if max(max_lng - min_lng, max_lat - min_lat) > MAX_BOX_SIDE_DEGREES:
            raise serializers.ValidationError(f"A side exceeds {MAX_BOX_SIDE_DEGREES} degrees.")
        return BoundingBox(min_lng, min_lat, max_lng, max_lat)
