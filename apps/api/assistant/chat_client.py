"""Streaming client of an OpenAI-compatible chat server, such as Ollama, llama.cpp or vLLM."""

import time
from collections.abc import Generator, Iterable, Iterator
from dataclasses import dataclass
from typing import TypedDict

import httpx
import msgspec
from django.conf import settings

CONNECT_TIMEOUT_S = 5.0
# A self-hosted server loads the model and reads the whole prompt before it sends the first token.
READ_TIMEOUT_S = 60.0
STREAM_TIMEOUT_S = 240.0
MAX_ANSWER_TOKENS = 1024
MAX_RESPONSE_BYTES = 2 * 1024 * 1024

_REASONING_START_TAG = "<think>"
_REASONING_END_TAG = "</think>"


class ChatServiceError(Exception):
    """The server gave no complete answer. The message never quotes its response, so it may be logged."""


class PromptMessage(TypedDict):
    role: str
    content: str


@dataclass(frozen=True)
class CompletionDelta:
    """The next part of the answer. `text` is empty while the server reasons or sends keep-alives."""

    text: str
    is_truncated: bool


class _Delta(msgspec.Struct):
    content: str | None = None


class _Choice(msgspec.Struct):
    delta: _Delta | None = None
    finish_reason: str | None = None


class _Chunk(msgspec.Struct):
    choices: list[_Choice] | None = None
    error: object = None


def stream_completion(messages: list[PromptMessage]) -> Generator[CompletionDelta, None, None]:
    """Yield the answer as it is produced; raise ChatServiceError, possibly after some text, if it fails."""
    request_body = {
        "model": settings.ASSISTANT_MODEL,
        "messages": messages,
        "stream": True,
        "max_tokens": MAX_ANSWER_TOKENS,
    }
    headers = {"Authorization": f"Bearer {settings.ASSISTANT_API_KEY}"} if settings.ASSISTANT_API_KEY else {}
    timeout = httpx.Timeout(READ_TIMEOUT_S, connect=CONNECT_TIMEOUT_S)
    try:
        with httpx.stream(
            "POST", _get_completions_url(), json=request_body, headers=headers, timeout=timeout
        ) as response:
            if not response.is_success:
                raise ChatServiceError(f"HTTP status {response.status_code}")
            yield from _parse_completion(_split_lines(response.iter_bytes()))
    except (httpx.HTTPError, msgspec.DecodeError) as error:
        raise ChatServiceError(type(error).__name__) from error


def _get_completions_url() -> httpx.URL:
    """ASSISTANT_API_URL is the API's base URL; one without a path means `/v1` on that host."""
    base_url = httpx.URL(settings.ASSISTANT_API_URL)
    return base_url.copy_with(path=f"{base_url.path.rstrip('/') or '/v1'}/chat/completions")


def _split_lines(byte_chunks: Iterable[bytes]) -> Iterator[bytes]:
    """Split before decoding, because a network chunk can end inside a multi-byte character."""
    deadline = time.monotonic() + STREAM_TIMEOUT_S
    byte_count = 0
    partial_line = b""
    for byte_chunk in byte_chunks:
        byte_count += len(byte_chunk)
        if byte_count > MAX_RESPONSE_BYTES:
            raise ChatServiceError(f"response exceeded {MAX_RESPONSE_BYTES} bytes")
        if time.monotonic() > deadline:
            raise ChatServiceError(f"stream exceeded {STREAM_TIMEOUT_S} s")
        *lines, partial_line = (partial_line + byte_chunk).split(b"\n")
        yield from lines
    yield partial_line


def _parse_completion(lines: Iterable[bytes]) -> Iterator[CompletionDelta]:
    """Success needs a finish reason and no error event; neither [DONE] nor the end of the body proves it."""
    content = answer_text = ""
    finish_reason = None
    for line in filter(bytes.strip, lines):
        field_name, _, value = line.partition(b":")
        if value.strip() == b"[DONE]":
            break
        choice = _parse_choice(field_name, value)
        finish_reason = choice.finish_reason or finish_reason
        if choice.delta and choice.delta.content:
            # PostgreSQL cannot store NUL.
            content += choice.delta.content.replace("\0", "")
        new_text = _strip_reasoning(content).removeprefix(answer_text)
        answer_text += new_text
        yield CompletionDelta(new_text, is_truncated=finish_reason == "length")

    if finish_reason in (None, "abort", "content_filter", "error"):
        raise ChatServiceError(f"stream ended with finish_reason {finish_reason}")
    if not answer_text:
        raise ChatServiceError("stream ended without content")


def _parse_choice(field_name: bytes, value: bytes) -> _Choice:
    """Return an empty choice for a comment, a usage chunk or any field other than `data`."""
    chunk = msgspec.json.decode(value, type=_Chunk) if field_name == b"data" and value.strip() else _Chunk()
    if field_name == b"error" or chunk.error is not None:
        raise ChatServiceError("error event in the stream")
    return chunk.choices[0] if chunk.choices else _Choice()


def _strip_reasoning(content: str) -> str:
    """Remove the leading <think> block that some servers leave in `content`, even if it is incomplete."""
    content = content.lstrip()
    if content.startswith(_REASONING_START_TAG) or _REASONING_START_TAG.startswith(content):
        return content.partition(_REASONING_END_TAG)[2].lstrip()
    return content
