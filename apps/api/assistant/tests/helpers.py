import json
import re

from dev.fake_chat import DONE_EVENT, encode_delta

EVENT_PATTERN = re.compile(r"event: (\w+)\ndata: (.*)\n\n")


def build_answer_chunks(*texts, finish_reason="stop"):
    return [*(encode_delta({"content": text}) for text in texts), encode_delta({}, finish_reason), DONE_EVENT]


def post_question(client, text="Should I spray?", **fields):
    return client.post("/assistant", {"text": text, **fields}, HTTP_ACCEPT="text/event-stream")


def read_events(response):
    """Return the remaining events as (name, data) pairs."""
    body = b"".join(response.streaming_content).decode()
    return [(name, json.loads(data)) for name, data in EVENT_PATTERN.findall(body)]


def ask_question(client, text="Should I spray?", **fields):
    return read_events(post_question(client, text, **fields))


def get_farm_data(chat_service):
    """Return the context of the last request that reached the chat server."""
    content = chat_service.last_request["messages"][-1]["content"]
    return json.loads(content.removeprefix("<farm_data>").partition("</farm_data>")[0])
