"""Settings for pytest. Only DATABASE_URL and REDIS_URL come from the environment."""

import os

os.environ.update(
    ALLOWED_HOSTS="testserver,127.0.0.1",
    DEFAULT_FROM_EMAIL="Odoledger <no-reply@example.com>",
    EMAIL_URL="memorymail://",
    MEDIA_ROOT=os.devnull,  # The `media_root` fixture gives each test its own directory.
    OPERATOR_NAME="Example Operator",
    SECRET_KEY="test-only-key-that-is-long-enough-for-hmac-sha256-signatures",
    SUPPORT_EMAIL="support@example.com",
)

from config.settings import *

SECURE_SSL_REDIRECT = False
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
