import pytest

from alerts.tests.conftest import push_service  # noqa: F401
from assistant.tests.conftest import chat_service  # noqa: F401
from weather.tests.conftest import clock, forecast_service, station  # noqa: F401


@pytest.fixture
def client(request, create_client):
    """The owner's device, registered for pushes, with a fake behind every outside service."""
    for fixture_name in ("chat_service", "forecast_service", "push_service"):
        request.getfixturevalue(fixture_name)
    client = create_client(request.getfixturevalue("owner"))
    client.post("/push-tokens", {"token": "ExponentPushToken[owner]"})
    return client
