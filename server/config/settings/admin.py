"""The admin's brand and its sign-in rate limit."""

from config.settings.operations import OPERATIONS_DASHBOARD_CALLBACK

UNFOLD = {
    "SITE_TITLE": "Onglai",
    "SITE_HEADER": "Onglai",
    "DASHBOARD_CALLBACK": OPERATIONS_DASHBOARD_CALLBACK,
}
