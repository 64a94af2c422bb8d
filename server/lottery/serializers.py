from typing import Any

from rest_framework import serializers

from lottery.models import WinningPeriod
from lottery.models.winning_periods import (
    EIGHT_DIGIT_PATTERN,
    FIRST_NUMBER_COUNT,
    THREE_DIGIT_PATTERN,
)
from lottery.periods import PERIOD_ID_PATTERN
from lottery.services.cloud_prize_lookup import CloudPrize, CloudPrizeLookupResult

MAX_PREFIX_COUNT = 100


class WinningPeriodSerializer(serializers.ModelSerializer[WinningPeriod]):
    period_id = serializers.RegexField(PERIOD_ID_PATTERN)
    special = serializers.RegexField(EIGHT_DIGIT_PATTERN)
    grand = serializers.RegexField(EIGHT_DIGIT_PATTERN)
    first = serializers.ListField(
        child=serializers.RegexField(EIGHT_DIGIT_PATTERN),
        min_length=FIRST_NUMBER_COUNT,
        max_length=FIRST_NUMBER_COUNT,
    )
    extra_sixth = serializers.ListField(child=serializers.RegexField(THREE_DIGIT_PATTERN))
    cloud_prize_version = serializers.SerializerMethodField()

    class Meta:
        model = WinningPeriod
        fields = [
            "period_id",
            "draw_date",
            "claim_start",
            "claim_end",
            "special",
            "grand",
            "first",
            "extra_sixth",
            "cloud_prize_version",
        ]

    def get_cloud_prize_version(self, period: WinningPeriod) -> str | None:
        """Null unless the cloud prize lists are complete. Changes when a list is replaced."""
        return period.cloud_prize_version or None


class PrefixListField(serializers.ListField):
    def run_child_validation(self, data: list[Any]) -> Any:
        # ListField checks max_length only after it has validated every item.
        self.run_validators(data)
        return super().run_child_validation(data)


class CloudPrizeLookupSerializer(serializers.Serializer[None]):
    period_id = serializers.RegexField(PERIOD_ID_PATTERN)
    prefixes = PrefixListField(
        child=serializers.RegexField(r"^[A-Z]{2}[0-9]{3}$"),
        min_length=1,
        max_length=MAX_PREFIX_COUNT,
        help_text="The 2 letters and the first 3 digits of each invoice number.",
    )


class CloudPrizeSerializer(serializers.Serializer[CloudPrize]):
    amount_twd = serializers.IntegerField(min_value=1)
    numbers = serializers.ListField(child=serializers.CharField())


class CloudPrizeLookupResultSerializer(serializers.Serializer[CloudPrizeLookupResult]):
    cloud_prize_version = serializers.CharField()
    prizes = CloudPrizeSerializer(many=True)
