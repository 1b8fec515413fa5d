"""Production settings, read from the environment. ops/rowrose.env.example lists the variables."""

import gc

import environ

from config.base_settings import *  # noqa: F403
from config.base_settings import BASE_DIR, REST_FRAMEWORK
from config.environment import validate_environment
from config.sentry import initialize_sentry

env = environ.Env()
env.read_env(BASE_DIR / ".env")
validate_environment()

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
MEDIA_ROOT = env.str("MEDIA_ROOT")

DATABASES = {"default": env.db_url("DATABASE_URL") | {"CONN_MAX_AGE": 300, "CONN_HEALTH_CHECKS": True}}
DATABASES["default"].setdefault("OPTIONS", {}).setdefault("connect_timeout", 5)

REDIS_URL = env.str("REDIS_URL")
CELERY_BROKER_URL = REDIS_URL
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {"socket_connect_timeout": 1, "socket_timeout": 1},
    }
}

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM")

FORECAST_API_URL = env.str("FORECAST_API_URL")
FORECAST_API_KEY = env.str("FORECAST_API_KEY", default="")
ASSISTANT_API_URL = env.str("ASSISTANT_API_URL")
ASSISTANT_MODEL = env.str("ASSISTANT_MODEL")
ASSISTANT_API_KEY = env.str("ASSISTANT_API_KEY", default="")
PUSH_API_URL = env.str("PUSH_API_URL", default="https://exp.host")
EXPO_ACCESS_TOKEN = env.str("EXPO_ACCESS_TOKEN", default="")

AUTH_RATE_LIMIT = env.str("AUTH_RATE_LIMIT", default="30/min")
REST_FRAMEWORK["NUM_PROXIES"] = env.int("PROXY_COUNT", default=1)

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
# Ecowitt and Weather Underground firmware cannot use TLS.
SECURE_REDIRECT_EXEMPT = [r"^ingest/", r"^weatherstation/"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# At the default of 700 allocations, the cycle collector takes a fifth of the time of a sync page.
gc.set_threshold(50_000)

if sentry_dsn := env.str("SENTRY_DSN", default=""):
    initialize_sentry(sentry_dsn)
