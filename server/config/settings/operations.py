"""The dashboard, feeds, operator mails and scheduled publications."""

from typing import Any

OPERATIONS_DASHBOARD_CALLBACK = "operations.dashboard.context.build_dashboard_context"

OPERATIONS_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    # Also the polling interval of winning-number feeds on a draw afternoon.
    "poll-due-feeds": {
        "task": "operations.tasks.poll_due_feeds",
        "schedule": 120,
        "options": {"expires": 120},
    },
    "announce-due-publications": {
        "task": "operations.tasks.announce_due_publications",
        "schedule": 30,
        "options": {"expires": 30},
    },
    "send-due-alerts": {
        "task": "operations.tasks.send_due_alerts",
        "schedule": 60,
        "options": {"expires": 60},
    },
}
