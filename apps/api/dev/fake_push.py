"""Stand-in for Expo's push service, built from its documented requests, limits and errors."""

import json
import logging
import uuid
from collections import defaultdict
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Any, ClassVar

from dev.http_server import FakeRequestHandler

logger = logging.getLogger(__name__)

SEND_PATH = "/--/api/v2/push/send"
RECEIPTS_PATH = "/--/api/v2/push/getReceipts"
MAX_MESSAGE_COUNT = 100
MAX_MESSAGE_BYTES = 4096
DEFAULT_PROJECT = "@rowrose/rowrose"

JsonObject = dict[str, Any]
JsonResponse = tuple[int, object]


@dataclass
class FakePushService:
    """The accepted messages, and the failures that a test has configured."""

    messages: list[JsonObject] = field(default_factory=list)
    batch_sizes: list[int] = field(default_factory=list)
    receipts: dict[str, JsonObject] = field(default_factory=dict)
    ticket_errors_by_token: dict[str, str] = field(default_factory=dict)
    receipt_errors_by_token: dict[str, str] = field(default_factory=dict)
    projects_by_token: dict[str, str] = field(default_factory=dict)
    queued_responses: list[JsonResponse] = field(default_factory=list)
    required_access_token: str | None = None

    def handle_request(self, path: str, authorization: str | None, payload: Any) -> JsonResponse:
        if self.queued_responses:
            return self.queued_responses.pop(0)
        if self.required_access_token and authorization != f"Bearer {self.required_access_token}":
            return HTTPStatus.UNAUTHORIZED, _build_request_error("UNAUTHORIZED")
        if path == SEND_PATH:
            return self._send_messages(payload)
        if path == RECEIPTS_PATH:
            known_ids = self.receipts.keys() & set(payload["ids"])
            return HTTPStatus.OK, {"data": {key: self.receipts[key] for key in known_ids}}
        return HTTPStatus.NOT_FOUND, _build_request_error("NOT_FOUND")

    def _send_messages(self, messages: list[JsonObject]) -> JsonResponse:
        if len(messages) > MAX_MESSAGE_COUNT:
            return HTTPStatus.BAD_REQUEST, _build_request_error("PUSH_TOO_MANY_NOTIFICATIONS")
        tokens_by_project = defaultdict(list)
        for token in (message["to"] for message in messages):
            tokens_by_project[self.projects_by_token.get(token, DEFAULT_PROJECT)].append(token)
        if len(tokens_by_project) > 1:
            error = _build_request_error("PUSH_TOO_MANY_EXPERIENCE_IDS", tokens_by_project)
            return HTTPStatus.BAD_REQUEST, error
        self.batch_sizes.append(len(messages))
        return HTTPStatus.OK, {"data": [self._create_ticket(message) for message in messages]}

    def _create_ticket(self, message: JsonObject) -> JsonObject:
        if len(json.dumps(message, ensure_ascii=False).encode()) > MAX_MESSAGE_BYTES:
            return _build_result("MessageTooBig")
        if error_code := self.ticket_errors_by_token.get(message["to"]):
            return _build_result(error_code)
        logger.info("Push to %s: %s | %s", message["to"], message["title"], message["body"])
        self.messages.append(message)
        ticket_id = str(uuid.uuid4())
        self.receipts[ticket_id] = _build_result(self.receipt_errors_by_token.get(message["to"]))
        return {"status": "ok", "id": ticket_id}


class FakePushHandler(FakeRequestHandler):
    """Serves `service`. Unlike the real service, it lists the accepted messages on GET."""

    service: ClassVar[FakePushService] = FakePushService()

    def do_GET(self) -> None:
        self.send_json(HTTPStatus.OK, json.dumps(self.service.messages))

    def do_POST(self) -> None:
        payload = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        status, body = self.service.handle_request(self.path, self.headers["Authorization"], payload)
        self.send_json(status, json.dumps(body))


def _build_result(error_code: str | None) -> JsonObject:
    if error_code is None:
        return {"status": "ok"}
    return {"status": "error", "message": error_code, "details": {"error": error_code}}


def _build_request_error(code: str, details: object = None) -> JsonObject:
    return {"errors": [{"code": code, "message": code, "details": details}]}
