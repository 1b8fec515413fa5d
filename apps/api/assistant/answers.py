"""The answer to a question as server-sent events: any number of `chunk`, then `done` or `error`."""

import logging
from collections.abc import Iterator, Mapping
from contextlib import closing, contextmanager
from threading import BoundedSemaphore

from assistant.chat_client import ChatServiceError, stream_completion
from assistant.history import find_answer, store_exchange
from assistant.library import search_articles
from assistant.prompt import build_prompt
from assistant.questions import Question
from assistant.serializers import ChatMessageSerializer
from common.renderers import JsonBodyRenderer

logger = logging.getLogger(__name__)

# Each stream occupies a thread of its process. The limit leaves threads for sync and station uploads
# while the chat server is slow.
MAX_STREAMS_PER_PROCESS = 4
KEEP_ALIVE_COMMENT = b": keep-alive\n\n"
UNAVAILABLE_ERROR = {"code": "assistant_unavailable", "message": "Assistant unavailable, try again"}

_stream_semaphore = BoundedSemaphore(MAX_STREAMS_PER_PROCESS)


def stream_answer_events(question: Question) -> Iterator[bytes]:
    """Nothing is stored unless the answer completes, so a failure or a disconnect can simply be retried."""
    # The WSGI server sends the response headers with the first bytes of the body.
    yield KEEP_ALIVE_COMMENT
    try:
        if stored_answer := find_answer(question):
            yield _encode_event("chunk", {"text": stored_answer.text})
            yield _encode_event("done", ChatMessageSerializer(stored_answer).data)
        else:
            yield from _generate_answer(question)
        return
    except ChatServiceError as error:
        logger.error("The chat server gave no answer: %s", error, exc_info=error)
    except Exception:
        # The status is already sent, so Django's error handling no longer applies.
        logger.exception("The assistant stream failed")
    yield _encode_event("error", UNAVAILABLE_ERROR)


def _generate_answer(question: Question) -> Iterator[bytes]:
    articles = search_articles(question.text)
    prompt = build_prompt(question, articles)
    text = ""
    is_truncated = False
    with _acquire_stream_slot(), closing(stream_completion(prompt)) as deltas:
        for delta in deltas:
            text += delta.text
            is_truncated = delta.is_truncated
            # A WSGI server detects a disconnect only when a write fails, so an empty delta writes too.
            yield _encode_event("chunk", {"text": delta.text}) if delta.text else KEEP_ALIVE_COMMENT
    answer = store_exchange(question, text, [article.id for article in articles], is_truncated=is_truncated)
    yield _encode_event("done", ChatMessageSerializer(answer).data)


@contextmanager
def _acquire_stream_slot() -> Iterator[None]:
    if not _stream_semaphore.acquire(blocking=False):
        raise ChatServiceError(f"{MAX_STREAMS_PER_PROCESS} streams are already open in this process")
    try:
        yield
    finally:
        _stream_semaphore.release()


def _encode_event(name: str, data: Mapping[str, object]) -> bytes:
    return b"event: %b\ndata: %b\n\n" % (name.encode(), JsonBodyRenderer().render(data))
