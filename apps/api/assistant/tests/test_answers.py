from itertools import islice
from threading import BoundedSemaphore
from uuid import uuid4

import pytest

from assistant import answers, chat_client
from assistant.models import ChatMessage
from assistant.tests.helpers import ask_question, build_answer_chunks, post_question, read_events
from dev.fake_chat import CANNED_ANSWER, FakeChatMode
from sync.tests.helpers import pull_records

pytestmark = pytest.mark.usefixtures("chat_service")

UNAVAILABLE_EVENT = (
    "error",
    {"code": "assistant_unavailable", "message": "Assistant unavailable, try again"},
)


def read_first_chunk(response):
    return next(part for part in response.streaming_content if part.startswith(b"event:"))


def test_answer_streams_as_chunks_and_ends_with_done(owner_client, unit, chat_service):
    chat_service.scripted_chunks = build_answer_chunks("Above ", "10 °C")

    response = post_question(owner_client, unitId=unit.id)

    *chunks, (last_name, answer) = read_events(response)
    assert response["Content-Type"] == "text/event-stream; charset=utf-8"
    assert chunks == [("chunk", {"text": "Above "}), ("chunk", {"text": "10 °C"})]
    assert (last_name, answer["text"], answer["isTruncated"]) == ("done", "Above 10 °C", False)


def test_question_and_answer_sync_with_their_sources(owner_client, unit):
    ask_question(owner_client, "What is NDVI?", unitId=unit.id)

    records = pull_records(owner_client, "chatMessage")
    assert [(record["role"], record["text"], record["sourceArticleIds"]) for record in records] == [
        ("user", "What is NDVI?", []),
        ("assistant", CANNED_ANSWER, ["ndvi-and-pri"]),
    ]
    assert {(record["farmId"], record["unitId"]) for record in records} == {(str(unit.farm_id), str(unit.id))}


def test_answer_at_the_token_limit_is_marked_truncated(owner_client, chat_service):
    chat_service.scripted_chunks = build_answer_chunks("Spray unless", finish_reason="length")

    assert ask_question(owner_client)[-1][1]["isTruncated"] is True


@pytest.mark.parametrize("mode", [FakeChatMode.FAIL, FakeChatMode.BREAK, FakeChatMode.ERROR])
def test_acceptance_10_service_failure_ends_with_error_and_stores_no_answer(owner_client, chat_service, mode):
    chat_service.mode = mode

    assert ask_question(owner_client)[-1] == UNAVAILABLE_EVENT
    assert not ChatMessage.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_first_chunk_arrives_while_the_service_stalls_and_a_disconnect_stores_nothing(
    owner_client, chat_service
):
    chat_service.mode = FakeChatMode.STALL
    response = post_question(owner_client)

    first_chunk = read_first_chunk(response)
    response.close()

    assert first_chunk == b'event: chunk\ndata: {"text":"Downy "}\n\n'
    assert not ChatMessage.objects.exists()


@pytest.fixture
def stalled_response(transactional_db, owner_client, chat_service, monkeypatch):
    """An open response after the only chunk that the chat server sends."""
    monkeypatch.setattr(answers, "_stream_semaphore", BoundedSemaphore(1))
    monkeypatch.setattr(chat_client, "HEARTBEAT_INTERVAL_S", 0.01)
    chat_service.mode = FakeChatMode.STALL
    chat_service.scripted_chunks = build_answer_chunks("Risk")[:1]
    response = post_question(owner_client)
    read_first_chunk(response)
    yield response
    response.close()


def test_heartbeats_are_sent_while_the_service_stalls(stalled_response):
    assert list(islice(stalled_response.streaming_content, 3)) == [b": keep-alive\n\n"] * 3


def test_disconnect_during_a_stall_logs_nothing(stalled_response, caplog):
    next(stalled_response.streaming_content)

    stalled_response.close()

    assert caplog.records == []


def test_disconnect_during_a_stall_frees_the_stream_slot(stalled_response, owner_client, chat_service):
    chat_service.scripted_chunks = build_answer_chunks("Low")
    next(stalled_response.streaming_content)

    stalled_response.close()

    assert ask_question(owner_client)[-1][0] == "done"


def test_retry_after_a_failure_stores_the_question_once(owner_client, chat_service):
    message_id = uuid4()
    chat_service.mode = FakeChatMode.BREAK
    ask_question(owner_client, clientMessageId=message_id)
    chat_service.mode = FakeChatMode.ANSWER

    ask_question(owner_client, clientMessageId=message_id)

    assert [record["role"] for record in pull_records(owner_client, "chatMessage")] == ["user", "assistant"]


def test_retry_after_a_lost_response_replays_the_stored_answer(owner_client, chat_service):
    message_id = uuid4()
    done_event = ask_question(owner_client, clientMessageId=message_id)[-1]

    assert ask_question(owner_client, clientMessageId=message_id) == [
        ("chunk", {"text": CANNED_ANSWER}),
        done_event,
    ]
    assert chat_service.request_count == 1


def test_overlapping_retries_store_one_exchange(owner_client):
    message_id = uuid4()
    first_response = post_question(owner_client, clientMessageId=message_id)
    read_first_chunk(first_response)

    done_event = ask_question(owner_client, clientMessageId=message_id)[-1]

    assert read_events(first_response)[-1] == done_event
    assert ChatMessage.objects.count() == 2


def test_stream_limit_refuses_a_question_until_a_stream_ends(owner_client, monkeypatch):
    monkeypatch.setattr(answers, "_stream_semaphore", BoundedSemaphore(1))
    open_response = post_question(owner_client)
    read_first_chunk(open_response)

    assert ask_question(owner_client) == [UNAVAILABLE_EVENT]
    read_events(open_response)
    assert ask_question(owner_client)[-1][0] == "done"


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"text": "  "}, "Type a question."),
        ({"text": "x" * 2001}, "Keep the question to 2,000 characters."),
        ({"text": "a\0b"}, "Null characters are not allowed."),
        ({"unitId": "north"}, "Must be a valid UUID."),
    ],
)
def test_invalid_question_is_refused(owner_client, fields, expected_message):
    response = post_question(owner_client, **fields)

    assert (response.status_code, response.json()["message"]) == (400, expected_message)


def test_questions_are_rate_limited_per_user(owner_client, create_client, agronomist):
    statuses = [post_question(owner_client).status_code for _ in range(21)]

    assert statuses == [200] * 20 + [429]
    assert post_question(create_client(agronomist)).status_code == 200
