"""Development settings: production settings with local defaults, plain HTTP and no Redis."""

import os

import environ

from config.base_settings import BASE_DIR

# The dev entry point replaces this address with that of a fake server. Nothing listens on port 9.
UNSET_SERVICE_URL = "http://127.0.0.1:9"

ENVIRONMENT_DEFAULTS = {
    "SECRET_KEY": "development-only",
    "ALLOWED_HOSTS": "*",
    "MEDIA_ROOT": str(BASE_DIR / "media"),
    "DATABASE_URL": "postgres:///rowrose",
    "REDIS_URL": "memory://localhost",
    "EMAIL_URL": "consolemail://",
    "EMAIL_FROM": "RowRose <no-reply@rowrose.test>",
    "FORECAST_API_URL": UNSET_SERVICE_URL,
    "ASSISTANT_API_URL": UNSET_SERVICE_URL,
    "ASSISTANT_MODEL": "fake",
    "PUSH_API_URL": UNSET_SERVICE_URL,
    "AUTH_RATE_LIMIT": "1000/min",
    "PROXY_COUNT": "0",
}

environ.Env.read_env(BASE_DIR / ".env")
for variable_name, default_value in ENVIRONMENT_DEFAULTS.items():
    os.environ.setdefault(variable_name, default_value)

from config.settings import *  # noqa: E402, F403
from dev.preview_settings import *  # noqa: E402, F403

CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CELERY_TASK_ALWAYS_EAGER = True
