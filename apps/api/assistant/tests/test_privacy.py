import json
import logging

import pytest
import sentry_sdk
from sentry_sdk.transport import Transport

from assistant import answers
from assistant.tests.helpers import ask_question, build_answer_chunks
from config.log_formatter import RedactingFormatter
from config.sentry import initialize_sentry
from dev.fake_chat import encode_delta
from field_logs.tests.factories import ScoutingFactory

PRIVATE_TEXT = "private-7f3a"


class RecordingTransport(Transport):
    def __init__(self):
        super().__init__()
        self.envelopes = []

    def capture_envelope(self, envelope):
        self.envelopes.append(envelope.serialize().decode())


@pytest.fixture
def capture_reports(owner_client, unit, caplog):
    """Returns a function that asks a private question and returns the Sentry payloads and the log."""
    transport = RecordingTransport()
    initialize_sentry("https://key@sentry.invalid/1", transport)
    caplog.set_level(logging.DEBUG)
    ScoutingFactory(unit=unit, notes=PRIVATE_TEXT)

    def ask_private_question():
        ask_question(owner_client, f"Is {PRIVATE_TEXT} mildew?", unitId=unit.id)
        sentry_sdk.flush()
        return "".join(transport.envelopes), "\n".join(map(RedactingFormatter().format, caplog.records))

    yield ask_private_question
    sentry_sdk.get_client().close()
    sentry_sdk.get_global_scope().set_client(None)


def test_service_error_that_quotes_the_chat_is_reported_without_it(chat_service, capture_reports):
    error_event = f"data: {json.dumps({'error': {'message': PRIVATE_TEXT}})}\n\n".encode()
    chat_service.scripted_chunks = [encode_delta({"content": PRIVATE_TEXT}), error_event]

    sentry_payload, log = capture_reports()

    assert "ChatServiceError" in sentry_payload
    assert "The chat server gave no answer: error event" in log
    assert PRIVATE_TEXT not in sentry_payload + log


def test_crash_that_quotes_the_chat_is_reported_without_it(chat_service, capture_reports, monkeypatch):
    def raise_with_chat_text(question, answer_text, *_args, **_kwargs):
        raise RuntimeError(question.text, answer_text)

    chat_service.scripted_chunks = build_answer_chunks(PRIVATE_TEXT)
    monkeypatch.setattr(answers, "store_exchange", raise_with_chat_text)

    sentry_payload, log = capture_reports()

    assert "RuntimeError" in sentry_payload
    assert "RuntimeError" in log
    assert PRIVATE_TEXT not in sentry_payload + log
