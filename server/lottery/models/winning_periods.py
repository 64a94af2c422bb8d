from django.contrib.postgres.fields import ArrayField
from django.core.validators import RegexValidator
from django.db import models
from django.db.models import F, Q

from core.topics import Topic
from lottery.periods import PERIOD_ID_PATTERN, format_period

FIRST_NUMBER_COUNT = 3
EIGHT_DIGIT_PATTERN = r"^[0-9]{8}$"
THREE_DIGIT_PATTERN = r"^[0-9]{3}$"

validate_eight_digits = RegexValidator(EIGHT_DIGIT_PATTERN, "“%(value)s” is not 8 digits.")
validate_three_digits = RegexValidator(THREE_DIGIT_PATTERN, "“%(value)s” is not 3 digits.")


class WinningPeriod(models.Model):
    """The draw of one period. Numbers are text, because their leading zeros are significant."""

    content_topic = Topic.PERIODS

    period_id = models.CharField("period", max_length=7, primary_key=True)
    draw_date = models.DateField()
    claim_start = models.DateField("first day to claim")
    claim_end = models.DateField("last day to claim")
    special = models.CharField("special prize", max_length=8, validators=[validate_eight_digits])
    grand = models.CharField("grand prize", max_length=8, validators=[validate_eight_digits])
    first = ArrayField(
        models.CharField(max_length=8, validators=[validate_eight_digits]),
        verbose_name="first prizes",
    )
    extra_sixth = ArrayField(
        models.CharField(max_length=3, validators=[validate_three_digits]),
        verbose_name="extra sixth prizes",
        default=list,
        blank=True,
    )
    is_published = models.BooleanField(
        "published", default=False, help_text="Phones receive published periods only."
    )
    # Digest of the active cloud prize lists; empty until the operator marks them complete.
    cloud_prize_version = models.CharField(max_length=16, blank=True, editable=False)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        ordering = ["-period_id"]
        verbose_name = "winning numbers"
        verbose_name_plural = "winning numbers"
        constraints = [
            models.CheckConstraint(
                name="winning_period_id_format", condition=Q(period_id__regex=PERIOD_ID_PATTERN)
            ),
            models.CheckConstraint(
                name="winning_period_number_format",
                condition=Q(
                    special__regex=EIGHT_DIGIT_PATTERN,
                    grand__regex=EIGHT_DIGIT_PATTERN,
                    first__len=FIRST_NUMBER_COUNT,
                ),
            ),
            models.CheckConstraint(
                name="winning_period_date_order",
                condition=Q(draw_date__lte=F("claim_start"), claim_start__lte=F("claim_end")),
                violation_error_message=(
                    "The dates must be in order: the draw, the first day to claim, the last day."
                ),
            ),
        ]

    def __str__(self) -> str:
        return format_period(self.period_id)
