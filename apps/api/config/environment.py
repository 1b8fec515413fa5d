import os

from django.core.exceptions import ImproperlyConfigured

REQUIRED_VARIABLES = (
    "SECRET_KEY",
    "ALLOWED_HOSTS",
    "DATABASE_URL",
    "REDIS_URL",
    "MEDIA_ROOT",
    "EMAIL_URL",
    "EMAIL_FROM",
    "FORECAST_API_URL",
    "ASSISTANT_API_URL",
    "ASSISTANT_MODEL",
)


def validate_environment() -> None:
    if missing_names := [name for name in REQUIRED_VARIABLES if not os.environ.get(name, "").strip()]:
        raise ImproperlyConfigured(f"Missing or empty environment variables: {', '.join(missing_names)}")
