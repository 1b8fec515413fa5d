"""Configures the Redis transport of a worker. CELERY_IMPORTS names this module."""

from kombu.transport.redis import QoS

# Celery 5.7 exits with an AttributeError when it restores unacknowledged messages over a lost connection.
# They need no restoring: pending work is kept in tables that the periodic tasks sweep.
QoS.restore_at_shutdown = False
