"""HTTP client for Expo's push service."""

from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any

import httpx
from django.conf import settings

from common.tls import get_ssl_context

MAX_MESSAGES_PER_REQUEST = 100
MAX_RECEIPTS_PER_REQUEST = 300
REQUEST_TIMEOUT_SECONDS = 15

DEVICE_NOT_REGISTERED = "DeviceNotRegistered"
MESSAGE_RATE_EXCEEDED = "MessageRateExceeded"
MIXED_PROJECTS = "PUSH_TOO_MANY_EXPERIENCE_IDS"


class PushServiceError(Exception):
    """The request failed as a whole: network error, error status or malformed response."""


class MixedProjectsError(PushServiceError):
    """The request held tokens of several Expo projects; `token_groups` lists them by project."""

    def __init__(self, token_groups: list[list[str]]) -> None:
        super().__init__(f"Push request contains tokens of {len(token_groups)} Expo projects")
        self.token_groups = token_groups


@dataclass(frozen=True)
class PushResult:
    """A ticket or a receipt. `error_code` is None on success; only a ticket has a `ticket_id`."""

    ticket_id: str = ""
    error_code: str | None = None


def send_messages(messages: Sequence[Mapping[str, object]]) -> list[PushResult]:
    """Send up to MAX_MESSAGES_PER_REQUEST messages and return their tickets in the same order."""
    with _translate_errors("send"):
        tickets = [_parse_ticket(ticket) for ticket in _post_json("send", messages)]
    if len(tickets) != len(messages):
        raise PushServiceError(f"Received {len(tickets)} tickets for {len(messages)} messages")
    return tickets


def fetch_receipts(ticket_ids: Sequence[str]) -> dict[str, PushResult]:
    """Return the receipts by ticket id. A ticket without a receipt yet is omitted."""
    with _translate_errors("getReceipts"):
        receipts = _post_json("getReceipts", {"ids": ticket_ids})
        return {
            ticket_id: PushResult(error_code=_parse_error_code(receipt))
            for ticket_id, receipt in receipts.items()
        }


@contextmanager
def _translate_errors(operation: str) -> Iterator[None]:
    try:
        yield
    except httpx.HTTPError as error:
        raise PushServiceError(f"Push request {operation} failed: {error}") from error
    except (AttributeError, LookupError, TypeError, ValueError) as error:
        raise PushServiceError(f"Malformed response to {operation}: {error!r}") from error


def _post_json(operation: str, payload: object) -> Any:
    """POST `payload` and return the `data` member of the response."""
    access_token = settings.EXPO_ACCESS_TOKEN
    response = httpx.post(
        f"{settings.PUSH_API_URL.rstrip('/')}/--/api/v2/push/{operation}",
        json=payload,
        headers={"Authorization": f"Bearer {access_token}"} if access_token else {},
        timeout=REQUEST_TIMEOUT_SECONDS,
        verify=get_ssl_context(),
    )
    if response.status_code == httpx.codes.BAD_REQUEST:
        first_error = response.json()["errors"][0]
        if first_error["code"] == MIXED_PROJECTS:
            raise MixedProjectsError(list(first_error["details"].values()))
    return response.raise_for_status().json()["data"]


def _parse_ticket(ticket: Mapping[str, Any]) -> PushResult:
    error_code = _parse_error_code(ticket)
    return PushResult(error_code=error_code) if error_code else PushResult(str(ticket["id"]))


def _parse_error_code(result: Mapping[str, Any]) -> str | None:
    if result["status"] == "ok":
        return None
    return str((result.get("details") or {}).get("error", "UnknownError"))
