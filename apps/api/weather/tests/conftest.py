import pytest

from dev.fake_forecast import FakeForecastHandler, FakeForecastService
from dev.http_server import start_http_server
from weather.tests.factories import create_linked_station
from weather.tests.helpers import NOW


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(NOW, tick=False)
    return time_machine


@pytest.fixture
def station(clock, unit):
    return create_linked_station(unit)


@pytest.fixture
def forecast_service(clock, settings, monkeypatch):
    monkeypatch.setattr(FakeForecastHandler, "service", FakeForecastService())
    with start_http_server(FakeForecastHandler) as server:
        settings.FORECAST_API_URL = server.url
        yield FakeForecastHandler.service
