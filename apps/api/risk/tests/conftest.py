import pytest

from risk.tests.helpers import NOW
from weather.tests.conftest import forecast_service  # noqa: F401


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(NOW, tick=False)
    return time_machine
