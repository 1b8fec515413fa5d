"""Crash reports built from an allowlist, so that no user content leaves the server."""

import logging
from collections.abc import Mapping
from typing import Any, cast

import sentry_sdk
from sentry_sdk.integrations.logging import LoggingIntegration
from sentry_sdk.transport import Transport
from sentry_sdk.types import Event, Hint

EVENT_KEYS = ("event_id", "timestamp", "level", "logger", "platform", "release", "environment", "sdk")
EXCEPTION_KEYS = ("type", "module", "mechanism")
FRAME_KEYS = ("filename", "abs_path", "module", "function", "lineno", "in_app")


def initialize_sentry(dsn: str, transport: Transport | None = None) -> None:
    sentry_sdk.init(
        dsn=dsn,
        transport=transport,
        before_send=scrub_event,
        max_breadcrumbs=0,
        integrations=[LoggingIntegration(level=None, event_level=logging.ERROR, breadcrumb_level=None)],
    )


def scrub_event(event: Event, _hint: Hint) -> Event:
    """Keep exception types, stack positions, the route pattern and the log message's template."""
    scrubbed_event = pick_keys(event, EVENT_KEYS)
    if event.get("transaction_info", {}).get("source") in ("route", "task"):
        scrubbed_event["transaction"] = event.get("transaction")
    if "logentry" in event:
        scrubbed_event["logentry"] = pick_keys(event["logentry"], ("message",))
    if "exception" in event:
        exceptions = event["exception"]["values"]
        scrubbed_event["exception"] = {"values": [scrub_exception(exception) for exception in exceptions]}
    return cast(Event, scrubbed_event)


def scrub_exception(exception: Mapping[str, Any]) -> dict[str, Any]:
    frames = [pick_keys(frame, FRAME_KEYS) for frame in exception.get("stacktrace", {}).get("frames", [])]
    return pick_keys(exception, EXCEPTION_KEYS) | {"stacktrace": {"frames": frames}}


def pick_keys(mapping: Mapping[str, Any], keys: tuple[str, ...]) -> dict[str, Any]:
    return {key: mapping[key] for key in keys if key in mapping}
