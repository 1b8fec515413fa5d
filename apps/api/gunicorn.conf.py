"""Gunicorn reads this file from its working directory. GUNICORN_CMD_ARGS overrides any value."""

import os

wsgi_app = "config.wsgi"
# The port opens only once the application has loaded, and the workers share its memory.
preload_app = True
bind = "127.0.0.1:8000"
workers = min(os.cpu_count() or 1, 4)
# An assistant stream occupies one thread, and each thread keeps one PostgreSQL connection.
worker_class = "gthread"
threads = 8
# Longer than the proxy's upstream keepalive_timeout, so that the proxy closes idle connections first.
keepalive = 75
# Station keys are part of the URL on the plain-HTTP routes.
accesslog = None
logger_class = "config.gunicorn_logger.RedactingLogger"
# The cursor of GET /sync grows by about 55 bytes per farm. The proxy limits the request line instead.
limit_request_line = 0
# The socket would be created in the home directory, which the systemd unit makes read-only.
control_socket_disable = True
