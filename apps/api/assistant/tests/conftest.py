import pytest

from dev.fake_chat import FakeChatHandler, FakeChatService
from dev.http_server import start_http_server


@pytest.fixture
def chat_service(settings, monkeypatch):
    monkeypatch.setattr(FakeChatHandler, "service", FakeChatService(chunk_interval_s=0))
    with start_http_server(FakeChatHandler) as server:
        settings.ASSISTANT_API_URL = f"{server.url}/v1"
        settings.ASSISTANT_API_KEY = ""
        yield FakeChatHandler.service
