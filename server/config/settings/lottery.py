"""Winning numbers and cloud prizes."""

from typing import Any

LOTTERY_THROTTLE_RATES: dict[str, str] = {}
LOTTERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}
