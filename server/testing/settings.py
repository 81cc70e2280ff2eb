"""Settings for pytest. The environment must hold DATABASE_URL and REDIS_URL."""

import os

os.environ.update(
    ALLOWED_HOSTS="testserver,127.0.0.1",
    DEFAULT_FROM_EMAIL="Odoledger <no-reply@example.com>",
    EMAIL_URL="memorymail://",
    OPERATOR_NAME="Example Operator",
    SECRET_KEY="test-only-key-that-is-long-enough-for-hmac-sha256-signatures",
    SUPPORT_EMAIL="support@example.com",
)
# The `media_root` fixture gives each test its own directory.
os.environ.setdefault("MEDIA_ROOT", os.devnull)

from config.settings import *

SECURE_SSL_REDIRECT = False
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
