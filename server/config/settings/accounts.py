"""Sign-in, sessions and backups."""

from typing import Any

ACCOUNTS_APPS: list[str] = []
ACCOUNTS_MIDDLEWARE: list[str] = []
ACCOUNTS_AUTHENTICATION_BACKENDS: list[str] = []
ACCOUNTS_THROTTLE_RATES: dict[str, str] = {}
ACCOUNTS_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}
