"""Settings for pytest. No address that the developer has set is called, except DATABASE_URL."""

from dev.settings import *  # noqa: F403
from dev.settings import UNSET_SERVICE_URL

FORECAST_API_URL = UNSET_SERVICE_URL
ASSISTANT_API_URL = UNSET_SERVICE_URL
PUSH_API_URL = UNSET_SERVICE_URL

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_EAGER_PROPAGATES = True
