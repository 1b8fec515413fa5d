import socket
from select import select

import pytest

from assistant import chat_client
from assistant.chat_client import ChatServiceError, stream_completion
from assistant.tests.helpers import build_answer_chunks
from dev.fake_chat import DONE_EVENT, FakeChatMode, encode_delta

MESSAGES = [{"role": "user", "content": "Hello"}]
FIRST_CHUNK = encode_delta({"content": "Risk"})


def read_answer():
    return "".join(delta.text for delta in stream_completion(MESSAGES))


def test_request_names_the_model_and_carries_the_key(chat_service, settings):
    settings.ASSISTANT_MODEL = "vine-8b"
    settings.ASSISTANT_API_KEY = "chat-key"

    read_answer()

    assert chat_service.last_authorization == "Bearer chat-key"
    assert chat_service.last_request == {
        "model": "vine-8b",
        "messages": MESSAGES,
        "stream": True,
        "max_tokens": 1024,
    }


@pytest.mark.parametrize("path", ["", "/", "/v1", "/v1/"])
def test_base_url_works_with_or_without_its_version_path(chat_service, settings, path):
    settings.ASSISTANT_API_URL = settings.ASSISTANT_API_URL.removesuffix("/v1") + path

    assert read_answer().startswith("Downy mildew")


def test_degree_sign_survives_a_chunk_that_splits_it(chat_service):
    body = b"".join(build_answer_chunks("Above 10 °C"))
    split_index = body.index("°".encode()) + 1
    chat_service.scripted_chunks = [body[:split_index], body[split_index:]]
    chat_service.chunk_interval_s = 0.05

    assert read_answer() == "Above 10 °C"


def test_comments_reasoning_and_empty_choices_add_no_text(chat_service):
    chat_service.scripted_chunks = [
        b": keep-alive\r\n\r\n",
        encode_delta({"role": "assistant", "content": None}),
        encode_delta({"content": "", "reasoning": "Hmm", "reasoning_content": "Hmm"}),
        encode_delta({"content": "Low\u2028risk"}, "stop"),
        b'data:{"choices":[],"usage":{}}\r\n\r\n',
    ]

    assert read_answer() == "Low\u2028risk"


@pytest.mark.parametrize(
    ("texts", "expected_answer"),
    [(["<th", "ink>Hmm</thi", "nk>\n\nLow", " risk"], "Low risk"), (["<", "10 mm"], "<10 mm")],
)
def test_only_a_leading_think_block_is_removed(chat_service, texts, expected_answer):
    chat_service.scripted_chunks = build_answer_chunks(*texts)

    assert read_answer() == expected_answer


@pytest.mark.parametrize(
    ("chunks", "expected_message"),
    [
        ([FIRST_CHUNK], "finish_reason None"),
        ([FIRST_CHUNK, DONE_EVENT], "finish_reason None"),
        (build_answer_chunks("Risk", finish_reason="abort"), "finish_reason abort"),
        ([FIRST_CHUNK, b'data: {"error": "Out of memory"}\n\n'], "error event"),
        ([FIRST_CHUNK, b'error: {"code": 500}\n\n'], "error event"),
        ([encode_delta({"content": "Risk"}, "stop"), b'data: {"error": {}}\n\n'], "error event"),
        ([FIRST_CHUNK, b'data: {"choices": [{"del'], "DecodeError"),
        ([b'data: {"choices": 7}\n\n'], "ValidationError"),
        (build_answer_chunks("<think>Hmm", finish_reason="length"), "without content"),
    ],
)
def test_incomplete_stream_is_an_error(chat_service, chunks, expected_message):
    chat_service.scripted_chunks = chunks

    with pytest.raises(ChatServiceError, match=expected_message):
        read_answer()


@pytest.mark.parametrize(
    ("limit_name", "limit", "expected_message"),
    [
        ("READ_TIMEOUT_S", 0.1, "ReadTimeout"),
        ("STALL_TIMEOUT_S", 0.1, "stalled for 0.1 s"),
        ("STREAM_TIMEOUT_S", -1, "exceeded -1 s"),
        ("MAX_RESPONSE_BYTES", 500, "exceeded 500 bytes"),
    ],
)
def test_stream_that_never_finishes_hits_a_limit(
    chat_service, monkeypatch, limit_name, limit, expected_message
):
    chat_service.mode = FakeChatMode.STALL
    monkeypatch.setattr(chat_client, limit_name, limit)

    with pytest.raises(ChatServiceError, match=expected_message):
        read_answer()


def test_stall_timeout_does_not_apply_before_the_first_text(chat_service, monkeypatch):
    monkeypatch.setattr(chat_client, "HEARTBEAT_INTERVAL_S", 0.01)
    monkeypatch.setattr(chat_client, "STALL_TIMEOUT_S", 0)
    chat_service.scripted_chunks = [encode_delta({"role": "assistant"}), b"".join(build_answer_chunks("Low"))]
    chat_service.chunk_interval_s = 0.1

    assert read_answer() == "Low"


def test_closing_the_stream_disconnects_from_a_server_that_has_sent_no_headers(settings):
    with socket.create_server(("127.0.0.1", 0)) as server:
        settings.ASSISTANT_API_URL = f"http://127.0.0.1:{server.getsockname()[1]}"
        deltas = stream_completion(MESSAGES)
        while not select([server], [], [], 0)[0]:
            next(deltas)
        connection, _ = server.accept()
        next(deltas)

        deltas.close()

    connection.settimeout(10)
    with connection, connection.makefile("rb") as request:
        # Reading to the end raises TimeoutError if the client's socket is still open.
        assert request.read().startswith(b"POST /v1/chat/completions")
