"""The dashboard, feeds and operator mails."""

from typing import Any

OPERATIONS_DASHBOARD_CALLBACK: str | None = None
OPERATIONS_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}
