from datetime import timedelta
from typing import NamedTuple, Self

from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from core.fields import TranslatedField
from core.models import PublishableQuerySet
from core.models.content import ContentModel
from core.topics import Topic

ENDING_SOON_DAY_COUNT = 3
OFFER_NUMBER_VALIDATORS = [MinValueValidator(1), MaxValueValidator(99)]


class DealCategory(models.TextChoices):
    CONVENIENCE_STORE = "convenienceStore", "Convenience store"
    RESTAURANT = "restaurant", "Restaurant"
    DRINK = "drink", "Drink"
    OTHER = "other", "Other"


class DealKind(models.TextChoices):
    BOGO = "bogo", "Buy one, get one"
    DISCOUNT = "discount", "Discount"
    OTHER = "other", "Other"


class OfferType(models.TextChoices):
    BUY_GET = "buyGet", "Buy N, get M free"
    PERCENT_OFF = "percentOff", "Percent off"
    SECOND_ITEM_PERCENT_OFF = "secondItemPercentOff", "Second item percent off"


class Weekday(models.IntegerChoices):
    MONDAY = 1, "Mon"
    TUESDAY = 2, "Tue"
    WEDNESDAY = 3, "Wed"
    THURSDAY = 4, "Thu"
    FRIDAY = 5, "Fri"
    SATURDAY = 6, "Sat"
    SUNDAY = 7, "Sun"


class Offer(NamedTuple):
    offer_type: str
    buy_quantity: int | None = None
    free_quantity: int | None = None
    percent_off: int | None = None


OFFER_TYPES_BY_NUMBER_FIELD = {
    "buy_quantity": [OfferType.BUY_GET],
    "free_quantity": [OfferType.BUY_GET],
    "percent_off": [OfferType.PERCENT_OFF, OfferType.SECOND_ITEM_PERCENT_OFF],
}


class DealQuerySet(PublishableQuerySet["Deal"]):
    def filter_unexpired(self) -> Self:
        return self.filter(valid_to__gte=timezone.localdate())

    def filter_ending_soon(self) -> Self:
        last_date = timezone.localdate() + timedelta(days=ENDING_SOON_DAY_COUNT)
        return self.filter_unexpired().filter(valid_to__lte=last_date)


class Deal(ContentModel):
    content_topic = Topic.DEALS

    merchant = models.CharField(max_length=80)
    merchant_chinese_name = models.CharField(
        "Chinese name", max_length=80, blank=True, help_text="As on the shop's sign."
    )
    category = models.CharField(max_length=20, choices=DealCategory)
    kind = models.CharField(max_length=10, choices=DealKind, default=DealKind.OTHER)
    offer_type = models.CharField(
        max_length=20,
        choices=OfferType,
        blank=True,
        help_text="The app turns an offer into a badge in all 12 languages.",
    )
    buy_quantity = models.PositiveSmallIntegerField(
        null=True, blank=True, validators=OFFER_NUMBER_VALIDATORS, help_text="買2送1 is 2."
    )
    free_quantity = models.PositiveSmallIntegerField(
        null=True, blank=True, validators=OFFER_NUMBER_VALIDATORS, help_text="買2送1 is 1."
    )
    percent_off = models.PositiveSmallIntegerField(
        null=True,
        blank=True,
        validators=OFFER_NUMBER_VALIDATORS,
        help_text="What the customer saves: 79折 is 21, and 第二件6折 is 40.",
    )
    weekdays = ArrayField(
        models.PositiveSmallIntegerField(choices=Weekday), default=list, blank=True
    )
    valid_from = models.DateField()
    valid_to = models.DateField(help_text="The deal holds through the whole of this day.")
    terms = TranslatedField(max_text_length=2000, is_multiline=True, blank=True)
    # Both files are written by `deals.images` and may be shared by several deals.
    image = models.ImageField(blank=True)
    thumbnail = models.ImageField(blank=True, editable=False)

    objects = DealQuerySet.as_manager()  # type: ignore[misc]

    class Meta(ContentModel.Meta):
        constraints = [
            *ContentModel.Meta.constraints,
            models.CheckConstraint(
                name="deal_dates_ordered", condition=models.Q(valid_from__lte=models.F("valid_to"))
            ),
            *(
                models.CheckConstraint(
                    name=f"deal_offer_has_{field_name}",
                    condition=~models.Q(("offer_type__in", offer_types), (field_name, None)),
                )
                for field_name, offer_types in OFFER_TYPES_BY_NUMBER_FIELD.items()
            ),
        ]

    @property
    def offer(self) -> Offer:
        return Offer(self.offer_type, self.buy_quantity, self.free_quantity, self.percent_off)

    @offer.setter
    def offer(self, offer: Offer) -> None:
        self.offer_type, self.buy_quantity, self.free_quantity, self.percent_off = offer

    def clean(self) -> None:
        """Validate the dates and the offer, clear unused offer numbers and derive `kind`."""
        super().clean()
        errors = {}
        if self.valid_from and self.valid_to and self.valid_to < self.valid_from:
            errors["valid_to"] = f"{self.valid_to} is before the first day, {self.valid_from}."
        for field_name, offer_types in OFFER_TYPES_BY_NUMBER_FIELD.items():
            if self.offer_type not in offer_types:
                setattr(self, field_name, None)
            elif getattr(self, field_name) is None:
                errors[field_name] = "This offer type needs a number from 1 to 99."
        if errors:
            raise ValidationError(errors)
        if self.offer_type:
            self.kind = DealKind.BOGO if self.offer_type == OfferType.BUY_GET else DealKind.DISCOUNT

    def get_searchable_text(self, language: str) -> str:
        title, terms = self.get_text(self.title, language), self.get_text(self.terms, language)
        return f"{title}\n{terms}\n{self.merchant}\n{self.merchant_chinese_name}\n"
