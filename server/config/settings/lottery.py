"""Winning numbers and cloud prizes."""

from typing import Any

from celery.schedules import crontab

# Per client address. A dormitory or a mobile network puts many phones behind one address.
LOTTERY_THROTTLE_RATES = {"cloud_prize_lookup": "1200/minute"}

LOTTERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "resume-cloud-prize-loads": {
        "task": "lottery.tasks.resume_cloud_prize_loads",
        "schedule": 60,
        "options": {"expires": 60},
    },
    "delete-expired-cloud-prize-lists": {
        "task": "lottery.tasks.delete_expired_cloud_prize_lists",
        "schedule": crontab(hour=3, minute=30),
    },
}
