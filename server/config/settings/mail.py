"""Outgoing mail."""

from config.environment import env

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
EMAIL_SUBJECT_PREFIX = "[Onglai] "
DEFAULT_FROM_EMAIL = SERVER_EMAIL = env.str("DEFAULT_FROM_EMAIL")
ADMINS = [("", address) for address in env.list("ERROR_REPORT_EMAILS", default=[])]
