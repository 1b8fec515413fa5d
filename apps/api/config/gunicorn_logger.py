from gunicorn.config import Config
from gunicorn.glogging import Logger

from config.log_formatter import RedactingFormatter


class RedactingLogger(Logger):  # type: ignore[misc]
    """Gunicorn's own error log quotes request lines and exception messages, and bypasses LOGGING."""

    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        for handler in self.error_log.handlers:
            handler.setFormatter(RedactingFormatter())
