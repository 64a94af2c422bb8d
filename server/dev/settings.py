"""Development settings: the production settings with local defaults, plain HTTP and CORS."""

import os

from config.environment import BASE_DIR, env

os.environ.setdefault("DATABASE_URL", "postgres:///onglai")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379/0")
os.environ.setdefault("SECRET_KEY", "development-only-secret-key-that-protects-nothing")
os.environ.setdefault("PUBLIC_URL", "http://localhost:8000")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("DEFAULT_FROM_EMAIL", "onglai@localhost")
os.environ.setdefault("PROXY_COUNT", "0")
# runserver handles each request in a new thread, which cannot reuse a connection.
os.environ.setdefault("DATABASE_CONN_MAX_AGE", "0")
os.environ.setdefault("MEDIA_ROOT", str(BASE_DIR / "media" / env.db("DATABASE_URL")["NAME"]))

from config.settings import *
from dev.identity_provider.settings import *

DEBUG = True
# A phone on the LAN reaches the server by the development machine's address.
ALLOWED_HOSTS = ["*"]
SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
# The preview's sign-in popup needs `window.opener`.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None

INSTALLED_APPS = ["daphne", *INSTALLED_APPS, "corsheaders", "dev", *IDENTITY_PROVIDER_APPS]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
MIDDLEWARE.remove("whitenoise.middleware.WhiteNoiseMiddleware")
ROOT_URLCONF = "dev.urls"

CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "if-none-match"]
CORS_EXPOSE_HEADERS = ["etag", "retry-after"]

STORAGES["staticfiles"] = {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"}
