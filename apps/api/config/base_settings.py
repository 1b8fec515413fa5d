"""Settings that do not depend on the environment. config.settings adds the rest."""

from pathlib import Path
from typing import Any

BASE_DIR = Path(__file__).resolve().parent.parent

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "alerts",
    "assistant",
    "farms",
    "field_logs",
    "replay",
    "risk",
    "symptom_model",
    "sync",
    "weather",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "common.middleware.disable_caching",
]

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
APPEND_SLASH = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

DATA_UPLOAD_MAX_MEMORY_SIZE = 8 * 1024 * 1024
FILE_UPLOAD_PERMISSIONS = 0o600

AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.JsonBodyParser"],
    "DEFAULT_RENDERER_CLASSES": ["common.renderers.JsonBodyRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "common.errors.handle_api_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "RowRose API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "CAMELIZE_NAMES": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "common.openapi.require_response_properties",
    ],
}

CELERY_BEAT_SCHEDULER = "config.celery:PeriodicTaskScheduler"
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_TIME_LIMIT = 15 * 60
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
# Tasks per PostgreSQL connection. By default, Celery reconnects for every task.
CELERY_DB_REUSE_MAX = 10_000
CELERY_WORKER_CANCEL_LONG_RUNNING_TASKS_ON_CONNECTION_LOSS = False
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# A request must not wait for an unreachable broker: the periodic sweeps pick up what was not enqueued.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "socket_connect_timeout": 2,
    "socket_timeout": 2,
    "max_retries": 0,
    # The sweeps also replace redelivery. With it, Celery 5.7 exits if it loses Redis during a task.
    "ack_emulation": False,
}
# Mail and push have their own queue and worker, so that a stalled service delays no recomputation.
# Screening also has its own, because it must keep up while recomputations wait.
# A worker that is started without --queues consumes all three.
CELERY_TASK_QUEUES = {
    name: {"exchange": name, "routing_key": name} for name in ("celery", "delivery", "screening")
}
CELERY_TASK_ROUTES = {
    "alerts.tasks.deliver_pushes": {"queue": "delivery"},
    # With Redis, 9 is the lowest priority.
    "alerts.tasks.process_push_receipts": {"queue": "delivery", "priority": 9},
    "farms.tasks.send_due_invitations": {"queue": "delivery", "priority": 9},
    "risk.tasks.screen_routine_request": {"queue": "screening"},
    # Behind rain readings and edits, because few promoted requests do raise an alert.
    "risk.tasks.process_promoted_request": {"queue": "celery", "priority": 3},
    # Other recomputations overtake these. They share one priority, so none starves another.
    "risk.tasks.process_routine_request": {"queue": "celery", "priority": 9},
    "risk.tasks.run_hourly_batch": {"queue": "celery", "priority": 9},
    "weather.tasks.publish_station_change": {"queue": "celery", "priority": 9},
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": "config.log_formatter.RedactingFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        "django.server": {"handlers": [], "level": "ERROR", "propagate": True},
    },
}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
