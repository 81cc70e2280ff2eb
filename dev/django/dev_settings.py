"""The production settings, changed for plain HTTP and the browser preview."""

import warnings

from config.settings import *

ROOT_URLCONF = "dev_urls"

SECURE_SSL_REDIRECT = False
CSRF_COOKIE_SECURE = False

MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["Retry-After"]

if env.str("EMAIL_URL") == "consolemail://":
    EMAIL_BACKEND = "dev_mail.SubjectConsoleBackend"
# Otherwise Celery turns what the e-mail backend prints into log records.
CELERY_WORKER_REDIRECT_STDOUTS = False

# Containers and CI machines often run as root.
warnings.filterwarnings("ignore", "You're running the worker with superuser privileges")

# Keeps servers that share one Redis apart.
REDIS_KEY_PREFIX = DATABASES["default"]["NAME"]
CACHES["default"]["KEY_PREFIX"] = REDIS_KEY_PREFIX
CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = REDIS_KEY_PREFIX
CELERY_BROKER_TRANSPORT_OPTIONS["global_keyprefix"] = f"{REDIS_KEY_PREFIX}:"
