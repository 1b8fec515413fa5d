"""Streaming client of an OpenAI-compatible chat server, such as Ollama, llama.cpp or vLLM."""

import time
from collections.abc import AsyncIterator, Generator, Iterable, Iterator
from contextlib import closing
from dataclasses import dataclass
from typing import TypedDict

import httpx
import msgspec
from django.conf import settings

from assistant.polling import poll_items
from common.tls import get_ssl_context

CONNECT_TIMEOUT_S = 5.0
# A self-hosted server loads the model and reads the whole prompt before it sends the first token.
READ_TIMEOUT_S = 60.0
# Applies once the answer's text has started.
STALL_TIMEOUT_S = 15.0
STREAM_TIMEOUT_S = 240.0
HEARTBEAT_INTERVAL_S = 1.0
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
    """The next part of the answer. `text` is empty while the server reasons or sends no text."""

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
    """Yield the answer as it is produced; raise ChatServiceError, possibly after some text, if it fails.

    An empty delta follows every HEARTBEAT_INTERVAL_S without data, so that the caller can close the
    generator, and with it the connection, while the server is silent.
    """
    try:
        with closing(poll_items(_fetch_response_body(messages), HEARTBEAT_INTERVAL_S)) as byte_chunks:
            yield from _parse_completion(_split_lines(byte_chunks))
    except (httpx.HTTPError, msgspec.DecodeError) as error:
        raise ChatServiceError(type(error).__name__) from error


async def _fetch_response_body(messages: list[PromptMessage]) -> AsyncIterator[bytes]:
    request_body = {
        "model": settings.ASSISTANT_MODEL,
        "messages": messages,
        "stream": True,
        "max_tokens": MAX_ANSWER_TOKENS,
    }
    headers = {"Authorization": f"Bearer {settings.ASSISTANT_API_KEY}"} if settings.ASSISTANT_API_KEY else {}
    timeout = httpx.Timeout(READ_TIMEOUT_S, connect=CONNECT_TIMEOUT_S)
    async with (
        httpx.AsyncClient(headers=headers, timeout=timeout, verify=get_ssl_context()) as client,
        client.stream("POST", _get_completions_url(), json=request_body) as response,
    ):
        if not response.is_success:
            raise ChatServiceError(f"HTTP status {response.status_code}")
        async for byte_chunk in response.aiter_bytes():
            yield byte_chunk


def _get_completions_url() -> httpx.URL:
    """ASSISTANT_API_URL is the API's base URL; one without a path means `/v1` on that host."""
    base_url = httpx.URL(settings.ASSISTANT_API_URL)
    return base_url.copy_with(path=f"{base_url.path.rstrip('/') or '/v1'}/chat/completions")


def _split_lines(byte_chunks: Iterable[bytes | None]) -> Iterator[bytes | None]:
    """Yield the lines that are not blank, and None for each None in `byte_chunks`.

    Split before decoding, because a network chunk can end inside a multi-byte character.
    """
    deadline = time.monotonic() + STREAM_TIMEOUT_S
    byte_count = 0
    partial_line = b""
    for byte_chunk in byte_chunks:
        if byte_chunk is None:
            yield None
            continue
        byte_count += len(byte_chunk)
        if byte_count > MAX_RESPONSE_BYTES:
            raise ChatServiceError(f"response exceeded {MAX_RESPONSE_BYTES} bytes")
        if time.monotonic() > deadline:
            raise ChatServiceError(f"stream exceeded {STREAM_TIMEOUT_S} s")
        *lines, partial_line = (partial_line + byte_chunk).split(b"\n")
        yield from filter(bytes.strip, lines)
    if partial_line.strip():
        yield partial_line


def _parse_completion(lines: Iterable[bytes | None]) -> Iterator[CompletionDelta]:
    """Success needs a finish reason and no error event; neither [DONE] nor the end of the body proves it."""
    content = answer_text = ""
    finish_reason = None
    last_line_time_s = time.monotonic()
    for line in lines:
        if line is None:
            if answer_text and time.monotonic() - last_line_time_s > STALL_TIMEOUT_S:
                raise ChatServiceError(f"answer stalled for {STALL_TIMEOUT_S} s")
            yield CompletionDelta("", is_truncated=finish_reason == "length")
            continue
        last_line_time_s = time.monotonic()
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
