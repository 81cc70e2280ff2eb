"""Production settings. docs/deployment.md describes each environment variable."""

from datetime import timedelta

import environ
from celery.schedules import crontab

env = environ.Env()

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE
GIGABYTE = 1024 * MEGABYTE

# Django

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DEBUG = False
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TIME_ZONE = "UTC"
USE_I18N = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "pages",
    "photos",
    "vehicles",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "core.middleware.prevent_response_caching",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {"context_processors": ["core.context_processors.get_operator_context"]},
    }
]

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="WARNING")},
    # Replaces Django's own handlers and level with those of the root logger.
    "loggers": {"django": {"handlers": [], "level": "NOTSET"}},
}

# HTTPS

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = int(timedelta(days=365).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# Operator, named in e-mail and on the web pages

OPERATOR_NAME = env.str("OPERATOR_NAME")
SUPPORT_EMAIL = env.str("SUPPORT_EMAIL")

# PostgreSQL

# The timeouts are shorter than the app's 10 s request timeout, so that an outage is a 503.
DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {}).update(
    connect_timeout=3,
    pool={
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": 5,
        # Caps the exponential backoff, so that the pool recovers within seconds of a long outage.
        "reconnect_timeout": 5,
    },
)

# Redis

REDIS_URL = env.str("REDIS_URL")
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}

CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": REDIS_TIMEOUTS,
    }
}

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # socket_timeout must exceed the layer's 5 s blocking read, or idle WebSockets are dropped.
        "CONFIG": {"hosts": [{"address": REDIS_URL, **REDIS_TIMEOUTS, "socket_timeout": 15}]},
    }
}

# Celery

CELERY_BROKER_URL = REDIS_URL
# A request that publishes a task fails at once while the broker is unreachable.
CELERY_BROKER_TRANSPORT_OPTIONS = {**REDIS_TIMEOUTS, "max_retries": 0}
CELERY_TASK_PUBLISH_RETRY = False
# Workers reconnect indefinitely, and a task that was interrupted is delivered again.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE = {
    "delete-expired-credentials": {
        "task": "accounts.tasks.delete_expired_credentials",
        "schedule": crontab(minute=0),
    },
    "delete-photo-files": {
        "task": "photos.tasks.delete_photo_files",
        "schedule": crontab(minute="*/15"),
    },
    "schedule-tombstone-erasure": {
        "task": "vehicles.tasks.schedule_tombstone_erasure",
        "schedule": crontab(hour=3, minute=30),
    },
}

# E-mail

vars().update(env.email("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# File storage

MEDIA_ROOT = env.str("MEDIA_ROOT")
STORAGES = {
    "default": {
        "BACKEND": env.str(
            "STORAGE_BACKEND", default="django.core.files.storage.FileSystemStorage"
        ),
        "OPTIONS": env.json("STORAGE_OPTIONS", default={}),
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

# Limits

MAX_PHOTO_BYTES = 10 * MEGABYTE
MAX_PHOTO_PIXELS = 50_000_000
MAX_ACCOUNT_PHOTO_BYTES = 5 * GIGABYTE
MAX_BODY_BYTES = 64 * KILOBYTE
MAX_BODY_BYTES_BY_PATH = {
    "/photos": MAX_PHOTO_BYTES + MAX_BODY_BYTES,
    "/sync": 5 * MEGABYTE,
}
DATA_UPLOAD_MAX_MEMORY_SIZE = MAX_BODY_BYTES_BY_PATH["/sync"]
DATA_UPLOAD_MAX_NUMBER_FILES = 1

# Authentication

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    # A refresh token is valid for as long as its session row, which expires much earlier.
    "REFRESH_TOKEN_LIFETIME": timedelta(days=3650),
    # Tolerates clock differences between API hosts.
    "LEEWAY": timedelta(seconds=5),
}

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.DepthSafeJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.negotiation.FirstRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "core.schema.DeleteBodySchema",
    "EXCEPTION_HANDLER": "core.error_handlers.handle_api_exception",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Odoledger API",
    "DESCRIPTION": "Accounts, backup and photo storage for the Odoledger app.",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": "core.errors.ERROR_CODE_VALUES",
        "RejectionCode": "vehicles.services.changes.RejectionCode",
        "RowType": "vehicles.models.RowType",
        "DistanceUnit": "vehicles.models.DistanceUnit",
        "IntervalSource": "vehicles.models.IntervalSource",
        "RecordCategory": "vehicles.models.RecordCategory",
    },
}
