"""The cache, the channel layer and Celery, which share one Redis database."""

from redis import ConnectionError as RedisConnectionError

from config.environment import env
from config.settings.accounts import ACCOUNTS_BEAT_SCHEDULE
from config.settings.base import DATABASES, TIME_ZONE
from config.settings.lottery import LOTTERY_BEAT_SCHEDULE
from config.settings.operations import OPERATIONS_BEAT_SCHEDULE

REDIS_URL = env.str("REDIS_URL")
# Separates deployments on one Redis server, whose pub/sub channels ignore the database index.
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default=DATABASES["default"]["NAME"])
REDIS_TIMEOUT_SECONDS = 0.5

CACHES = {
    "default": {
        "BACKEND": "django_redis.cache.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
        "OPTIONS": {
            "IGNORE_EXCEPTIONS": True,
            "SOCKET_CONNECT_TIMEOUT": REDIS_TIMEOUT_SECONDS,
            "SOCKET_TIMEOUT": REDIS_TIMEOUT_SECONDS,
        },
    },
}

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [
                {
                    "address": REDIS_URL,
                    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
                    # Reconnects once when Redis has restarted under an idle connection.
                    "retry_on_error": [RedisConnectionError],
                    # Seconds between pings, which keep an idle subscription's connection open.
                    "health_check_interval": 30,
                },
            ],
            "prefix": REDIS_KEY_PREFIX,
        },
    },
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:celery:",
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    # A request that enqueues a task must not wait for Redis. Workers reconnect as set below.
    "max_retries": 0,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_TASK_IGNORE_RESULT = True
# Every task is idempotent, so the task of a killed worker is delivered again.
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_TIMEZONE = TIME_ZONE
CELERY_BEAT_SCHEDULE = {
    **ACCOUNTS_BEAT_SCHEDULE,
    **LOTTERY_BEAT_SCHEDULE,
    **OPERATIONS_BEAT_SCHEDULE,
}
