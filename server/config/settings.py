"""Production settings. docs/deployment.md describes each environment variable."""

import logging
from importlib.resources import files
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import django_stubs_ext
import environ
from celery.schedules import crontab

from config.logs import configure_logging
from seenthere.console import theme as console_theme

django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parent.parent
env = environ.Env()

SECRET_KEY: str = env.str("SECRET_KEY")
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
REDIS_URL: str = env.str("REDIS_URL")
GEOCODER_URL: str = env.str("GEOCODER_URL")
OEMBED_URL: str = env.str("OEMBED_URL", "https://www.youtube.com/oembed")
GEOCODER_TIMEOUT_SECONDS = 4

INSTALLED_APPS = [
    "seenthere.console",
    "unfold",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "django_filters",
    "django_structlog",
    "drf_spectacular",
    "rest_framework",
    "seenthere.core",
    "seenthere.accounts",
    "seenthere.catalog",
    "seenthere.magazine",
    "seenthere.bookmarks",
    "seenthere.slot",
    "seenthere.geocoding",
    "seenthere.plans",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "django_structlog.middlewares.RequestMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]

ROOT_URLCONF = "config.urls"
LANGUAGE_CODE = "en"
USE_I18N = False
TIME_ZONE = "UTC"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

# Security. uvicorn takes the scheme and the client address from trusted proxies only.

ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
LOGIN_REDIRECT_URL = "admin:index"

# Database and caches

DATABASES = {"default": {**env.db("DATABASE_URL"), "CONN_HEALTH_CHECKS": True}}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", 10),
    "timeout": 5,
    # The pool's backoff doubles until this timeout, and would delay recovery from a long outage.
    "reconnect_timeout": 5,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# An unresponsive Redis must not hold a request for the client library's default timeouts.
REDIS_TIMEOUT_SECONDS = 1
REDIS_TIMEOUTS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}

CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": REDIS_TIMEOUTS,
    },
    # Per process. A full plan is about 20 kB gzipped.
    "rendered_plans": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "LOCATION": "rendered_plans",
        "TIMEOUT": None,
        "OPTIONS": {"MAX_ENTRIES": 200},
    },
}

# Files

STATIC_URL = "/static/"
STATIC_ROOT: Path | None = Path(env.str("STATIC_ROOT", str(BASE_DIR / "staticfiles")))
STATICFILES_DIRS = [
    ("fonts", str(files(package) / "files"))
    for package in ("fontpkg_cormorant_garamond", "fontpkg_jetbrains_mono", "fontpkg_jost")
]
MEDIA_URL = "/media/"
MEDIA_ROOT = Path(env.str("MEDIA_ROOT", str(BASE_DIR / "media")))
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "servestatic.storage.CompressedManifestStaticFilesStorage"},
}
if media_bucket := env.str("MEDIA_BUCKET", ""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": media_bucket,
            "custom_domain": env.str("MEDIA_DOMAIN", None),
            "file_overwrite": False,
            # The app caches image URLs for offline use, so they must not expire.
            "querystring_auth": False,
        },
    }

# Mail and tasks

vars().update(env.email("EMAIL_URL"))
EMAIL_TIMEOUT = 5
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", f"SeenThere <no-reply@{urlsplit(PUBLIC_URL).hostname}>")

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_RESULT_BACKEND = REDIS_URL
CELERY_RESULT_EXPIRES = 60
# A sign-in request waits for its task, so without Redis it must fail within seconds.
CELERY_BROKER_TRANSPORT_OPTIONS = REDIS_TIMEOUTS
CELERY_REDIS_SOCKET_CONNECT_TIMEOUT = CELERY_REDIS_SOCKET_TIMEOUT = REDIS_TIMEOUT_SECONDS
CELERY_RESULT_BACKEND_TRANSPORT_OPTIONS = {"retry_policy": {"max_retries": 1}}
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "delete-orphaned-pins": {
        "task": "seenthere.geocoding.tasks.delete_orphaned_pins",
        "schedule": crontab(hour=17, minute=50),
    },
    "check-video-availability": {
        "task": "seenthere.catalog.tasks.check_video_availability",
        "schedule": crontab(hour=19, minute=0),
    },
    "delete-expired-sign-in-codes": {
        "task": "seenthere.accounts.tasks.delete_expired_sign_in_codes",
        "schedule": crontab(hour=18, minute=0),
    },
    "delete-expired-request-counters": {
        "task": "seenthere.core.tasks.delete_expired_request_counters",
        "schedule": crontab(hour=18, minute=10),
    },
}

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["seenthere.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": ["seenthere.core.throttles.ScopedThrottle"],
    "DEFAULT_PARSER_CLASSES": ["seenthere.core.parsers.StrictCamelCaseParser"],
    "DEFAULT_RENDERER_CLASSES": ["seenthere.core.renderers.CamelCaseJSONRenderer"],
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "seenthere.core.pagination.CursorPagination",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "seenthere.core.error_responses.handle_api_exception",
    "URL_FORMAT_OVERRIDE": None,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

# Keyed by a view's `throttle_scope`. Counted per user, or per client address when signed out.
RATE_LIMITS = {
    "geocode": "60/minute",
    "create_place": "300/hour",
    "request_code": "30/hour",
    "request_code_per_email": "10/hour",
    "verify_code": "100/hour",
    "invite_lookup": "60/hour",
    # Higher, because a chat service fetches all its link previews from a few addresses.
    "invite_page": "600/hour",
    "console_login": "20/hour",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "SeenThere API",
    "DESCRIPTION": "Travel videos, the places in them, and shared trip plans.",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_PATCH": False,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "ArticleKind": "seenthere.magazine.models.ArticleKind",
        "BookmarkTargetType": "seenthere.bookmarks.models.BookmarkTargetType",
        "Mood": "seenthere.catalog.choices.Mood",
        "PlaceSource": "seenthere.catalog.choices.PlaceSource",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "seenthere.core.schema.require_response_fields",
        "seenthere.core.schema.add_error_responses",
    ],
}

# The phone app, for invite links

APP_ID = "app.seenthere.mobile"
APP_SCHEME = "seenthere"
APPLE_TEAM_ID: str = env.str("APPLE_TEAM_ID", "")
ANDROID_CERT_FINGERPRINTS: list[str] = env.list("ANDROID_CERT_FINGERPRINTS", default=[])

UNFOLD = console_theme.UNFOLD

LOGGING = configure_logging(as_json=True)
# The library reads the address from X-Forwarded-For, which a client can forge.
DJANGO_STRUCTLOG_IP_LOGGING_ENABLED = False
DJANGO_STRUCTLOG_REQUEST_STARTED_LOG_LEVEL = logging.DEBUG
