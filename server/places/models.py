import unicodedata
import uuid
from typing import Any

from django.contrib.postgres.indexes import GistIndex
from django.core.exceptions import ValidationError
from django.db import models

from places.expressions import PLACE_POINT
from places.geography import Position, is_in_taiwan

MAX_TEXT_LENGTH = 200


class PlaceCategory(models.TextChoices):
    RESTAURANT = "restaurant"
    STORE = "store"
    MOSQUE = "mosque"
    HALAL_FOOD = "halalFood", "Halal food"
    OTHER = "other"


class HalalCertification(models.TextChoices):
    NONE = "none", "None or unknown"
    MUSLIM_RESTAURANT = "muslimRestaurant", "Muslim restaurant (MR): the whole menu is halal"
    MUSLIM_FRIENDLY = "muslimFriendly", "Muslim-friendly (MFR): part of the menu is halal"


def build_import_key(name: str, position: Position) -> uuid.UUID:
    """Identify a place by its name and its position to six decimals (0.1 m)."""
    normalized_name = unicodedata.normalize("NFKC", name).casefold()
    return uuid.uuid5(uuid.NAMESPACE_OID, f"{normalized_name}|{position.lat:f}|{position.lng:f}")


class Place(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(max_length=MAX_TEXT_LENGTH)
    chinese_name = models.CharField("Chinese name", max_length=MAX_TEXT_LENGTH, blank=True)
    category = models.CharField(max_length=20, choices=PlaceCategory)
    lat = models.FloatField("latitude", help_text="WGS 84 degrees, such as 25.027937.")
    lng = models.FloatField("longitude", help_text="WGS 84 degrees, such as 121.534212.")
    address = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    chinese_address = models.CharField(
        "Chinese address",
        max_length=MAX_TEXT_LENGTH,
        blank=True,
        help_text="Users show it to a taxi driver.",
    )
    halal_certification = models.CharField(
        max_length=20, choices=HalalCertification, default=HalalCertification.NONE
    )
    source = models.CharField(
        "data source",
        max_length=MAX_TEXT_LENGTH,
        blank=True,
        help_text="The credit that the app shows with the place.",
    )

    # Hashes of the original name and position, and of the OpenStreetMap id. A later import
    # recognizes the place by either, also after an operator has edited it.
    import_key = models.UUIDField(null=True, unique=True, editable=False)
    osm_key = models.UUIDField(null=True, unique=True, editable=False)
    # The last imported value of each field. An import writes only the fields that differ from it.
    imported_values = models.JSONField(default=dict, editable=False)

    class Meta:
        constraints = [
            # The rectangle around `TAIWAN_BOUNDARY`; `clean` and the importer test the boundary.
            models.CheckConstraint(
                name="place_near_taiwan",
                condition=models.Q(lat__range=(21.7, 26.42), lng__range=(118.14, 122.2)),
            ),
        ]
        indexes = [
            models.Index(name="place_name", fields=["name", "id"]),
            GistIndex(PLACE_POINT, name="place_point"),
            *(
                GistIndex(
                    PLACE_POINT,
                    name=f"place_point_{category.lower()}",
                    condition=models.Q(category=category),
                )
                for category in PlaceCategory.values
            ),
        ]

    def __str__(self) -> str:
        return self.name

    def save(self, *args: Any, **kwargs: Any) -> None:
        self.import_key = self.import_key or build_import_key(self.name, self.position)
        super().save(*args, **kwargs)

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)

    def clean(self) -> None:
        if self.lat is None or self.lng is None:
            return
        if not is_in_taiwan(self.position):
            raise ValidationError(
                {"lat": f"Latitude {self.lat}, longitude {self.lng} is outside Taiwan."}
            )
        import_key = build_import_key(self.name, self.position)
        if not self.import_key and Place.objects.filter(import_key=import_key).exists():
            raise ValidationError({"name": "A place with this name and position already exists."})
