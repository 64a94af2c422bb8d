"""gunicorn configuration. gunicorn itself reads PORT, WEB_CONCURRENCY and GUNICORN_CMD_ARGS."""

from typing import Any

from core.logs import QueryStringRedactingFormatter

wsgi_app = "config.wsgi:application"
# An admin upload of places is imported within its request.
timeout = 300
# The control socket is a file in the home directory, which several instances would share.
control_socket_disable = True
# For --access-logfile: time, method, path without the query string, status and milliseconds.
access_log_format = "%(t)s %(m)s %(U)s %(s)s %(M)s"


def on_starting(server: Any) -> None:
    """Redact gunicorn's error log, which quotes the URI of a request that fails or times out."""
    for handler in server.log.error_log.handlers:
        handler.setFormatter(QueryStringRedactingFormatter())
