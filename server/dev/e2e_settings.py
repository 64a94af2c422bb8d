"""Playwright settings: a separate database, no Celery worker and a fixed start time."""

import os
from datetime import UTC, datetime

import time_machine

# Set before `server/.env` is read, so that a reset never empties the development database.
# The cache prefix, the channel prefix and the media directory follow the database name.
os.environ.setdefault("DATABASE_URL", "postgres:///onglai_e2e")

from dev.settings import *

CELERY_TASK_ALWAYS_EAGER = True
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

# A timestamp, because a UTC datetime would also make time-machine change the process's time zone.
time_machine.travel(datetime(2027, 1, 8, 4, tzinfo=UTC).timestamp(), tick=True).start()
