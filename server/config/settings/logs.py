"""Logs go to standard error, and unhandled errors to ERROR_REPORT_EMAILS."""

from typing import Any

from config.environment import env

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": "core.logs.QueryStringRedactingFormatter"}},
    "filters": {"reportable": {"()": "core.logs.ReportableErrorFilter"}},
    "handlers": {
        "console": {"class": "logging.StreamHandler", "formatter": "redacting"},
        "mail": {
            "class": "django.utils.log.AdminEmailHandler",
            "level": "ERROR",
            "filters": ["reportable"],
            "reporter_class": "core.logs.TracebackOnlyReporter",
        },
    },
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="WARNING")},
    "loggers": {
        # Replaces Django's default handlers, which record query strings.
        "django": {"handlers": [], "level": "NOTSET"},
        "django.request": {"handlers": ["mail"]},
    },
}

CELERY_WORKER_HIJACK_ROOT_LOGGER = False
