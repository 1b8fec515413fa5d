"""Stand-in for an OpenAI-compatible chat server. It streams canned words and runs no model.

`POST /mode/fail` sets a `FakeChatMode` for all later requests. A question that ends in `#fail`
selects it for that request only.
"""

import json
import re
import time
from contextlib import suppress
from dataclasses import dataclass, field
from enum import StrEnum
from http import HTTPStatus
from typing import Any, ClassVar

from dev.http_server import FakeRequestHandler

COMPLETIONS_PATH = "/v1/chat/completions"
DONE_EVENT = b"data: [DONE]\n\n"
ERROR_BODY = b'{"error": {"message": "The fake chat server is set to fail.", "code": 503}}'
CANNED_ANSWER = """\
Downy mildew needs **three things at once**:

- green shoots of about 10 cm
- rain that keeps the leaves wet for a few hours
- a temperature above 10 °C

A preventive spray works only if it is on the leaves **before** that rain. Follow the advice on the \
unit's Risk tab, and take the dose from the product label.

*This is the development server's sample answer.*"""


class FakeChatMode(StrEnum):
    ANSWER = "answer"
    FAIL = "fail"  # HTTP 503.
    STALL = "stall"  # Half of the answer, then nothing until the client disconnects.
    BREAK = "break"  # Half of the answer, then the connection closes.
    ERROR = "error"  # Half of the answer, then an error event and [DONE].


@dataclass
class FakeChatService:
    """The received requests, and the behaviour that a developer or a test has configured."""

    mode: FakeChatMode = FakeChatMode.ANSWER
    chunk_interval_s: float = 0.03
    scripted_chunks: list[bytes] | None = None
    last_request: dict[str, Any] = field(default_factory=dict)
    last_authorization: str | None = None
    request_count: int = 0

    def build_chunks(self, mode: FakeChatMode) -> list[bytes]:
        if self.scripted_chunks is not None:
            return self.scripted_chunks
        chunks = [encode_delta({"content": word}) for word in re.findall(r"\S+\s*", CANNED_ANSWER)]
        if mode is FakeChatMode.ANSWER:
            return [*chunks, encode_delta({}, finish_reason="stop"), DONE_EVENT]
        ending = [b"data: " + ERROR_BODY + b"\n\n", DONE_EVENT] if mode is FakeChatMode.ERROR else []
        return chunks[: len(chunks) // 2] + ending


class FakeChatHandler(FakeRequestHandler):
    service: ClassVar[FakeChatService] = FakeChatService()
    disable_nagle_algorithm = True

    def do_POST(self) -> None:
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        modes_by_path = {f"/mode/{mode}": mode for mode in FakeChatMode}
        if self.path == COMPLETIONS_PATH:
            with suppress(ConnectionError):
                self._stream_completion(json.loads(body))
        elif self.path in modes_by_path:
            self.service.mode = modes_by_path[self.path]
            self._send_headers(HTTPStatus.NO_CONTENT, "text/plain")
        else:
            self.send_error(HTTPStatus.NOT_FOUND)

    def _stream_completion(self, request: dict[str, Any]) -> None:
        self.service.last_request = request
        self.service.last_authorization = self.headers["Authorization"]
        self.service.request_count += 1
        question = request["messages"][-1]["content"]
        mode = next((mode for mode in FakeChatMode if question.endswith(f"#{mode}")), self.service.mode)
        if mode is FakeChatMode.FAIL:
            self._send_headers(HTTPStatus.SERVICE_UNAVAILABLE, "application/json")
            self.wfile.write(ERROR_BODY)
            return

        self._send_headers(HTTPStatus.OK, "text/event-stream")
        for chunk in self.service.build_chunks(mode):
            self.wfile.write(chunk)
            time.sleep(self.service.chunk_interval_s)
        if mode is FakeChatMode.STALL:
            self.rfile.read()

    def _send_headers(self, status: HTTPStatus, content_type: str) -> None:
        self.send_response(status)
        self.send_header("Content-Type", content_type)
        self.end_headers()


def encode_delta(delta: dict[str, str | None], finish_reason: str | None = None) -> bytes:
    choice = {"index": 0, "delta": delta, "finish_reason": finish_reason}
    chunk = {"object": "chat.completion.chunk", "model": "fake", "choices": [choice]}
    return f"data: {json.dumps(chunk, ensure_ascii=False)}\n\n".encode()
