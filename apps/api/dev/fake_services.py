from django.conf import settings

from dev.fake_chat import FakeChatHandler
from dev.fake_forecast import FakeForecastHandler
from dev.fake_push import FakePushHandler
from dev.generated_weather import GeneratedWeather
from dev.http_server import start_http_server
from dev.settings import UNSET_SERVICE_URL

# Each setting with its fake's handler and the path that follows the server's origin.
FAKE_SERVICES = (
    ("FORECAST_API_URL", FakeForecastHandler, ""),
    ("ASSISTANT_API_URL", FakeChatHandler, "/v1"),
    ("PUSH_API_URL", FakePushHandler, ""),
)


def start_fake_services() -> GeneratedWeather:
    """Point each unset service setting at a new fake server, and return the fake forecast's weather."""
    for setting_name, handler_class, base_path in FAKE_SERVICES:
        if getattr(settings, setting_name) == UNSET_SERVICE_URL:
            setattr(settings, setting_name, start_http_server(handler_class).url + base_path)
    return FakeForecastHandler.service.weather
