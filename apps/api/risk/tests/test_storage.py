from datetime import UTC, datetime, timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from farms.tests.factories import FarmFactory, VineyardUnitFactory
from field_logs.tests.factories import ScanFactory, ScoutingFactory, TreatmentFactory
from risk.models import RiskSummary
from risk.recomputation import recompute_farm
from risk.storage import delete_old_events
from risk.tests.helpers import (
    NOW,
    build_readings,
    build_shower,
    link_station,
    post_readings,
    run_hourly_jobs,
    script_showers,
)
from sync.tests.helpers import pull_page, pull_records
from weather.tests.factories import create_linked_station

pytestmark = pytest.mark.usefixtures("forecast_service")


def pull_downy_events(client):
    return [event for event in pull_records(client, "infectionEvent") if event["disease"] == "downy_mildew"]


def count_recomputation_queries(unit_count):
    farm = FarmFactory()
    for index in range(unit_count):
        unit = VineyardUnitFactory(farm=farm, lat=44 + index / 10, lon=unit_count)
        create_linked_station(unit, external_id=unit.name)
        script_showers(unit, build_shower(12))
        TreatmentFactory(unit=unit, applied_at=NOW - timedelta(days=20))
        ScoutingFactory(unit=unit)
        ScanFactory(unit=unit)
    with CaptureQueriesContext(connection) as queries:
        recompute_farm(farm.id, wait=True)
    return len(queries)


def test_query_count_does_not_grow_with_the_units(db):
    assert count_recomputation_queries(6) == count_recomputation_queries(1)


def test_unchanged_events_and_summaries_are_not_published_again(owner_client, unit):
    script_showers(unit, build_shower(-100), build_shower(12))
    recompute_farm(unit.farm_id, wait=True)
    cursor = pull_page(owner_client)["cursor"]

    recompute_farm(unit.farm_id, wait=True)

    assert [change["entity"] for change in pull_page(owner_client, cursor)["changes"]] == ["riskSnapshot"]


def test_event_keeps_its_id_and_first_warning_when_the_forecast_shifts(owner_client, unit, clock):
    script_showers(unit, build_shower(12))
    run_hourly_jobs(clock, 1)
    [first_event] = pull_downy_events(owner_client)
    script_showers(unit, build_shower(18))

    run_hourly_jobs(clock, 1)

    [event] = pull_downy_events(owner_client)
    assert (event["id"], event["firstWarnedAt"], event["startedAt"]) == (
        first_event["id"],
        "2026-06-10T09:00:00Z",
        "2026-06-11T02:00:00Z",
    )


def test_event_is_cancelled_and_reopened_with_its_rain(owner_client, unit, clock):
    outcomes = []
    for showers in ([build_shower(12)], [], [build_shower(12)]):
        script_showers(unit, *showers)
        run_hourly_jobs(clock, 1)
        outcomes += [event["outcome"] for event in pull_downy_events(owner_client)]

    assert outcomes == [None, "cancelled", None]


@pytest.mark.parametrize("year", [2026, 2025], ids=["this season", "last season"])
def test_late_readings_recompute_the_day_that_they_cover(owner_client, unit, year):
    script_showers(unit)
    station = link_station(owner_client, unit)
    recompute_farm(unit.farm_id, wait=True)
    cursor = pull_page(owner_client)["cursor"]

    post_readings(
        station, build_readings(20, rain_mm=12, wet_hour_count=10, end=datetime(year, 5, 20, 18, tzinfo=UTC))
    )
    recompute_farm(unit.farm_id, wait=True)

    summaries = {summary["month"]: summary for summary in pull_records(owner_client, "riskSummary", cursor)}
    rain_by_date = {day["date"]: day["rainMm"] for day in summaries[f"{year}-05"]["days"]}
    assert rain_by_date[f"{year}-05-20"] == 12
    assert "2026-04" not in summaries


def test_summary_older_than_the_stored_weather_is_not_rewritten(owner_client, unit):
    station = link_station(owner_client, unit)
    for rain_mm in (12, 5):
        post_readings(
            station, build_readings(20, rain_mm, wet_hour_count=10, end=datetime(2024, 5, 20, 18, tzinfo=UTC))
        )
        recompute_farm(unit.farm_id, wait=True)

    days = RiskSummary.objects.get(month="2024-05-01").record["days"]
    assert [day["rain_mm"] for day in days if day["date"] == "2024-05-20"] == [12]


@pytest.mark.parametrize(
    "positions",
    [
        [(20.0, 73.8, "Asia/Kolkata")],
        [(41.0, -6.93, "Europe/Madrid"), (41.0, -6.931, "Europe/Lisbon")],
        [(-0.001, 37.0, "Africa/Nairobi"), (0.001, 37.0, "Africa/Nairobi")],
        [(-41.5, 173.9, "Pacific/Auckland"), (44.6, 7.9, "Europe/Rome")],
    ],
    ids=["half-hour time zone", "cell on a time zone border", "cell on the equator", "both hemispheres"],
)
def test_turn_of_the_season_summarizes_each_day_once(farm, clock, positions):
    clock.move_to(datetime(2027, 1, 2, 6, tzinfo=UTC), tick=False)
    units = [
        VineyardUnitFactory(farm=farm, name=str(index), lat=lat, lon=lon, time_zone=time_zone)
        for index, (lat, lon, time_zone) in enumerate(positions)
    ]

    recompute_farm(farm.id, wait=True)

    for unit in units:
        summaries = RiskSummary.objects.filter(unit=unit, month__gte="2026-12-01").order_by("month")
        assert [len(summary.record["days"]) for summary in summaries] == [31, 2]


def test_new_season_expires_open_events_and_keeps_the_summaries(owner_client, unit, clock):
    script_showers(unit, build_shower(12))
    run_hourly_jobs(clock, 1)
    clock.move_to(datetime(2027, 1, 2, tzinfo=UTC), tick=False)

    run_hourly_jobs(clock, 1)

    assert [event["outcome"] for event in pull_downy_events(owner_client)] == ["expired"]
    assert "2026-06" in [summary["month"] for summary in pull_records(owner_client, "riskSummary")]


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 2), (32, 1), (740, 0)])
def test_events_are_kept_for_two_years_and_cancelled_ones_for_30_days(
    owner, create_client, unit, clock, age_days, expected_count
):
    script_showers(unit, build_shower(-30), build_shower(12))
    run_hourly_jobs(clock, 1)
    script_showers(unit, build_shower(-30))
    run_hourly_jobs(clock, 1)
    clock.shift(timedelta(days=age_days))

    delete_old_events()

    assert len(pull_downy_events(create_client(owner))) == expected_count
