"""gunicorn configuration. gunicorn itself reads PORT, WEB_CONCURRENCY and GUNICORN_CMD_ARGS."""

wsgi_app = "config.wsgi:application"
# An admin upload of places is imported within its request.
timeout = 300
# The control socket is a file in the home directory, which several instances would share.
control_socket_disable = True

# Method, path without the query string, status, bytes and milliseconds; no client address.
access_log_format = "%(m)s %(U)s %(s)s %(B)s %(M)s"
logconfig_dict = {
    "formatters": {"redacting": {"()": "core.logs.QueryStringRedactingFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"]},
    "loggers": {
        "gunicorn.access": {"level": "INFO", "handlers": [], "propagate": True},
        "gunicorn.error": {"level": "INFO", "handlers": [], "propagate": True},
    },
}
