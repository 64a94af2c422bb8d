"""The dashboard, feeds and operator mails."""

from typing import Any

OPERATIONS_DASHBOARD_CALLBACK = "operations.dashboard.context.build_dashboard_context"

OPERATIONS_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    # Also the polling interval of winning-number feeds on a draw afternoon.
    "poll-due-feeds": {
        "task": "operations.tasks.poll_due_feeds",
        "schedule": 120,
        "options": {"expires": 120},
    },
    "send-due-alerts": {
        "task": "operations.tasks.send_due_alerts",
        "schedule": 60,
        "options": {"expires": 60},
    },
}
