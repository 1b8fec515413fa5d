import numpy as np
import pytest

from dev.fake_forecast import FakeResponse, build_error_response
from dev.generated_weather import Scenario, ScenarioName, build_scenario
from farms.tests.factories import VineyardUnitFactory
from risk.models import RecomputationRequest
from weather.forecasts import refresh_forecasts
from weather.grid import locate_grid_cell
from weather.grid_maintenance import prune_forecasts, retry_unfetched_cells
from weather.loading import load_unit_weather
from weather.models import ForecastBackoff, GridCell
from weather.tests.factories import build_series, create_linked_station, store_series
from weather.tests.helpers import DAY, HOUR, MINUTE, NOW


def load_weather(unit, now=NOW):
    return load_unit_weather([unit], NOW - 92 * DAY, now)[unit.id]


def refresh_at(clock, unit, now):
    clock.move_to(now)
    refresh_forecasts([unit], now)


def test_a_new_unit_gets_92_past_days_and_5_forecast_days_with_wind(unit, forecast_service):
    refresh_forecasts([unit], NOW)

    assert np.isfinite(load_weather(unit).hourly.wind_speed_kmh).sum() == 97 * 24


def test_nearby_units_share_a_cell_and_cells_share_a_request(farm, forecast_service):
    units = [VineyardUnitFactory(farm=farm, lat=lat) for lat in (44.6, 44.601, 44.7)]

    refresh_forecasts(units, NOW)

    assert (GridCell.objects.exclude(fetched_at=None).count(), forecast_service.request_count) == (2, 1)


@pytest.mark.parametrize(("lat", "lon"), [(90, 180), (-90, -180), (0, 180), (-41.5, 173.9)])
def test_a_cell_centre_is_a_valid_position_in_its_own_cell(lat, lon):
    position = locate_grid_cell(lat, lon)

    assert locate_grid_cell(position.center_lat, position.center_lon) == position
    assert (abs(position.center_lat) <= 90, abs(position.center_lon) <= 180) == (True, True)


@pytest.mark.parametrize(("elapsed_minutes", "expected_request_count"), [(59, 1), (60, 2)])
def test_a_cell_is_fetched_once_an_hour(
    unit, forecast_service, clock, elapsed_minutes, expected_request_count
):
    refresh_forecasts([unit], NOW)
    refresh_at(clock, unit, NOW + elapsed_minutes * MINUTE)

    assert forecast_service.request_count == expected_request_count


def test_only_missing_skips_a_cell_that_is_merely_due(unit, forecast_service):
    refresh_forecasts([unit], NOW, only_missing=True)
    refresh_forecasts([unit], NOW + DAY, only_missing=True)

    assert forecast_service.request_count == 1


def test_only_missing_fetches_a_cell_that_was_unused_for_days(unit, forecast_service):
    refresh_forecasts([unit], NOW, only_missing=True)
    refresh_forecasts([unit], NOW + 2 * DAY, only_missing=True)

    assert forecast_service.request_count == 2


def test_a_refresh_after_an_outage_fills_the_gap(unit, forecast_service, clock):
    refresh_forecasts([unit], NOW)
    refresh_at(clock, unit, NOW + 10 * DAY)

    assert forecast_service.last_parameters["past_hours"] == "264"
    assert not np.isnan(load_weather(unit, NOW + 10 * DAY).hourly.rain_mm).any()


def test_the_api_key_is_sent_in_a_header(unit, forecast_service, settings):
    settings.FORECAST_API_KEY = forecast_service.required_api_key = "paid-plan"

    refresh_forecasts([unit], NOW)

    assert load_weather(unit).forecast_fetched_at == NOW
    assert "paid-plan" not in forecast_service.last_parameters.values()


@pytest.mark.parametrize(
    ("response", "expected_pause_minutes"),
    [
        (build_error_response(503, "Overloaded"), 1),
        (build_error_response(429, "Too many concurrent requests"), 1),
        (build_error_response(429, "Daily limit", {"Retry-After": "7200"}), 120),
        (build_error_response(403, "Quota spent"), 45),
        (FakeResponse(200, '{"latitude": 44.6,Unexpected error'), 1),
    ],
)
def test_a_failure_keeps_the_stored_forecast_and_pauses(
    unit, forecast_service, clock, response, expected_pause_minutes
):
    refresh_forecasts([unit], NOW)
    forecast_service.queued_responses.append(response)

    refresh_at(clock, unit, NOW + HOUR)
    refresh_forecasts([unit], NOW + HOUR)

    assert (load_weather(unit).forecast_fetched_at, forecast_service.request_count) == (NOW, 2)
    assert (ForecastBackoff.objects.get().retry_at - NOW - HOUR) // MINUTE == expected_pause_minutes


def test_the_pause_doubles_with_each_failure(unit, forecast_service, clock):
    forecast_service.queued_responses += [build_error_response(503, "Overloaded")] * 3

    for hour_count in range(3):
        refresh_at(clock, unit, NOW + hour_count * HOUR)

    assert (ForecastBackoff.objects.get().retry_at - NOW - 2 * HOUR) // MINUTE == 4


def test_a_success_ends_the_backoff(unit, forecast_service, clock):
    forecast_service.queued_responses.append(build_error_response(503, "Overloaded"))
    refresh_forecasts([unit], NOW)

    refresh_at(clock, unit, NOW + 2 * MINUTE)

    assert not ForecastBackoff.objects.exists()


def test_one_refused_position_does_not_block_its_batch(farm, forecast_service):
    units = [VineyardUnitFactory(farm=farm, lat=lat) for lat in (10, 44)]
    forecast_service.queued_responses += [build_error_response(400, "No data for this location")] * 2

    refresh_forecasts(units, NOW)

    assert [load_weather(unit).forecast_fetched_at for unit in units] == [None, NOW]


def test_a_reply_of_nulls_neither_erases_nor_renews_the_forecast(unit, forecast_service, clock):
    refresh_forecasts([unit], NOW)
    forecast_service.weather.set_scenario(unit.lat, unit.lon, Scenario(NOW, has_data=False))

    refresh_at(clock, unit, NOW + HOUR)

    weather = load_weather(unit)
    assert (weather.forecast_fetched_at, np.isnan(weather.hourly.rain_mm).sum()) == (NOW, 0)


@pytest.mark.parametrize(("elapsed_minutes", "expected_request_count"), [(0, 0), (2, 1)])
def test_a_failed_backfill_is_retried_after_the_pause(
    unit, forecast_service, elapsed_minutes, expected_request_count
):
    forecast_service.queued_responses.append(build_error_response(503, "Overloaded"))
    refresh_forecasts([unit], NOW)

    retry_unfetched_cells(NOW + elapsed_minutes * MINUTE)

    assert RecomputationRequest.objects.count() == expected_request_count


def test_pruning_deletes_only_cells_without_units(unit, forecast_service):
    deleted_unit = VineyardUnitFactory(lat=10)
    refresh_forecasts([unit, deleted_unit], NOW)
    deleted_unit.delete()

    prune_forecasts(NOW + 31 * DAY)

    assert GridCell.objects.get().id == locate_grid_cell(unit.lat, unit.lon).cell_id


@pytest.mark.parametrize(
    ("name", "expected_past_mm", "expected_future_mm"),
    [
        (ScenarioName.RAIN_TONIGHT, 0, 14),
        (ScenarioName.RAIN_UNDER_WAY, 1.6, 14.4),
        (ScenarioName.RAIN_FIVE_DAYS_AGO, 18, 0),
        (ScenarioName.DRY_SPELL, 0, 0),
    ],
)
def test_rain_is_loaded_at_the_hours_that_the_service_gave(
    unit, forecast_service, name, expected_past_mm, expected_future_mm
):
    forecast_service.weather.set_scenario(unit.lat, unit.lon, build_scenario(name, unit.lon, NOW))
    refresh_forecasts([unit], NOW)

    rain_mm = load_unit_weather([unit], NOW - 7 * DAY, NOW)[unit.id].hourly.rain_mm

    assert (rain_mm[:168].sum(), rain_mm[168:].sum()) == pytest.approx((expected_past_mm, expected_future_mm))


def test_units_of_one_source_share_one_load(farm, forecast_service, django_assert_num_queries):
    units = [VineyardUnitFactory(farm=farm, lat=lat) for lat in (44.6, 44.6, 44.6, 44.7)]
    create_linked_station(*units[:2])

    with django_assert_num_queries(5):
        weather = load_unit_weather(units, NOW - DAY, NOW)

    assert weather[units[0].id] is weather[units[1].id]
    assert len({unit_weather.source_key for unit_weather in weather.values()}) == 3


def test_a_stale_station_keeps_its_hours_and_yields_to_the_forecast(unit, station, forecast_service):
    refresh_forecasts([unit], NOW)
    store_series(station, build_series(NOW - 3 * HOUR, 2), NOW)

    weather = load_unit_weather([unit], NOW - 5 * HOUR, NOW)[unit.id]

    assert (weather.source, weather.hourly.source[:5].tolist()) == ("forecast", [1, 1, 2, 2, 2])
