"""Keeps request data, such as a place search's bounding box, out of logs and error reports."""

import logging
import re
import traceback

from django.views.debug import ExceptionReporter

QUERY_STRING_PATTERN = re.compile(r"\?[^\s\"']+")


class QueryStringRedactingFormatter(logging.Formatter):
    def __init__(self) -> None:
        super().__init__("%(asctime)s %(levelname)s %(name)s %(message)s")

    def format(self, record: logging.LogRecord) -> str:
        return QUERY_STRING_PATTERN.sub("", super().format(record))


class TracebackOnlyReporter(ExceptionReporter):
    """Omits the parameters, headers, cookies and settings that Django's error mail lists."""

    def get_traceback_text(self) -> str:  # type: ignore[override]
        if self.exc_type is None:
            return ""
        return QUERY_STRING_PATTERN.sub("", "".join(traceback.format_exception(self.exc_value)))


class ReportableErrorFilter(logging.Filter):
    """Excludes 503 responses: during a database outage, each request would send a mail."""

    def filter(self, record: logging.LogRecord) -> bool:
        return getattr(record, "status_code", None) != 503
