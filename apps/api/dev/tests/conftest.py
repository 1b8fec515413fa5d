from risk.tests.conftest import clock, forecast_service  # noqa: F401
