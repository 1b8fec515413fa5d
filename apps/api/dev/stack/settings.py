"""Production settings over plain HTTP, reachable from the browser preview."""

from config.settings import *  # noqa: F403
from dev.preview_settings import *  # noqa: F403
