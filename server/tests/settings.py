"""The production settings, changed so that PostgreSQL is the only service that pytest shares."""

import os

os.environ.setdefault("DATABASE_URL", "postgres:///seenthere")
os.environ.update(
    SECRET_KEY="test-secret-key",
    PUBLIC_URL="https://seenthere.example",
    REDIS_URL="",
    EMAIL_URL="memorymail://",
    GEOCODER_URL="http://geocoder.invalid",
    OEMBED_URL="",
    DATABASE_POOL_SIZE="25",
)

from config.settings import *  # noqa: F403
from config.settings import CACHES, STORAGES

ALLOWED_HOSTS = ["testserver", "localhost", "127.0.0.1", "seenthere.example"]
SECURE_SSL_REDIRECT = False
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

CACHES["default"] = {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True

STORAGES["staticfiles"] = {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"}
STATIC_ROOT = None
