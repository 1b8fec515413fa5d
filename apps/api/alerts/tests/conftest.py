import pytest

from dev.fake_push import FakePushHandler, FakePushService
from dev.http_server import start_http_server
from risk.tests.conftest import clock, forecast_service  # noqa: F401


@pytest.fixture
def push_service(settings, monkeypatch):
    monkeypatch.setattr(FakePushHandler, "service", FakePushService())
    with start_http_server(FakePushHandler) as server:
        settings.PUSH_API_URL = server.url
        yield FakePushHandler.service
