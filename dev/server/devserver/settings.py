"""The production settings, with defaults that need no service but PostgreSQL."""

import os
from pathlib import Path

LOCAL_DIRECTORY = Path(__file__).resolve().parents[3] / ".local"

os.environ.setdefault("DATABASE_URL", "postgres:///seenthere_dev")
os.environ.setdefault("REDIS_URL", "")
os.environ.setdefault("SECRET_KEY", "development-only")
os.environ.setdefault("PUBLIC_URL", "http://localhost:8000")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("GEOCODER_URL", f"{os.environ['PUBLIC_URL']}/dev/geocoder")
os.environ.setdefault("OEMBED_URL", f"{os.environ['PUBLIC_URL']}/dev/oembed")
os.environ.setdefault("MEDIA_ROOT", str(LOCAL_DIRECTORY / "media"))

from config.logs import configure_logging  # noqa: E402
from config.settings import *  # noqa: E402, F403
from config.settings import (  # noqa: E402
    CACHES,
    INSTALLED_APPS,
    MIDDLEWARE,
    RATE_LIMITS,
    REDIS_URL,
    STORAGES,
)

INSTALLED_APPS += ["corsheaders", "devserver"]
ROOT_URLCONF = "devserver.urls"
LOGGING = configure_logging(as_json=False)
# A line per successful request would scroll the sign-in code and the QR code out of the terminal.
LOGGING["loggers"]["django_structlog"] = {"level": "WARNING"}

# Phones reach the server over plain HTTP, at whichever address this machine has on the network.
ALLOWED_HOSTS = ["*"]
SECURE_SSL_REDIRECT = False
SECURE_CROSS_ORIGIN_OPENER_POLICY = None
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

# The browser preview has its own origin, and shows articles in an iframe.
MIDDLEWARE.insert(0, "corsheaders.middleware.CorsMiddleware")
MIDDLEWARE.remove("django.middleware.clickjacking.XFrameOptionsMiddleware")
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|[\d.]+):\d+$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key", "if-none-match"]
CORS_EXPOSE_HEADERS = ["etag", "retry-after", "x-request-id"]

STORAGES["staticfiles"] = {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"}
# `devserver.urls` serves static files from their source directories instead.
STATIC_ROOT = None

# End-to-end tests sign in many times from one address.
for scope in (
    "request_code",
    "request_code_per_email",
    "verify_code",
    "invite_lookup",
    "console_login",
):
    RATE_LIMITS[scope] = "100000/hour"

if not REDIS_URL:
    CACHES["default"] = {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}
    CELERY_BROKER_URL = "memory://"
    CELERY_TASK_ALWAYS_EAGER = True
