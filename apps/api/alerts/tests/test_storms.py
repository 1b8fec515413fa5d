"""The pushes and alerts of a storm, hour by hour, through the real engine and both HTTP clients."""

from datetime import timedelta

import pytest
from django.utils import timezone

from alerts.models import Alert
from alerts.tests.factories import PushTokenFactory
from farms.tests.factories import VineyardUnitFactory
from field_logs.tests.factories import TreatmentFactory
from risk.tests.helpers import (
    build_readings,
    build_shower,
    link_station,
    post_readings,
    run_hourly_jobs,
    script_showers,
)

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("forecast_service")]


@pytest.fixture(autouse=True)
def push_token(owner, push_service):
    return PushTokenFactory(user=owner)


def list_pushes(push_service, push_token):
    """Return each push's headline, without the unit's name, and whether it made a sound."""
    return [
        (message["title"].partition(": ")[2], message["sound"] is not None)
        for message in push_service.messages
        if message["to"] == push_token.token
    ]


def list_alert_states():
    return [(alert.status, alert.cause["code"]) for alert in Alert.objects.order_by("created_at")]


def test_storm_over_30_units_sends_each_member_one_push_per_stage(
    farm, agronomist, technician, push_token, push_service, clock
):
    push_tokens = [push_token, PushTokenFactory(user=agronomist), PushTokenFactory(user=technician)]
    for cell_index in range(3):
        units = VineyardUnitFactory.create_batch(10, farm=farm, lat=44.61 + 0.02 * cell_index)
        # The rain reaches the first grid cell on Friday at 15:00, and each other cell an hour later.
        script_showers(units[0], build_shower(53 + cell_index))

    run_hourly_jobs(clock, 8)
    clock.shift(timedelta(hours=44))
    run_hourly_jobs(clock, 9)

    assert Alert.objects.filter(status="open").count() == 90
    for member_token in push_tokens:
        assert list_pushes(push_service, member_token) == [
            ("downy mildew infection likely", True),
            ("downy mildew infection under way", True),  # It brings new, curative spray advice.
            ("downy mildew infection complete", False),
        ]
    assert len({message["collapseId"] for message in push_service.messages}) == 1


def test_stations_that_report_one_storm_in_turn_replace_the_first_push_once(farm, owner_client, push_service):
    units = [VineyardUnitFactory(farm=farm, name=name) for name in "ABCD"]
    script_showers(units[0])

    for unit in units:
        post_readings(
            link_station(owner_client, unit, unit.name), build_readings(14, rain_mm=12, wet_hour_count=10)
        )

    assert [(message["data"]["screen"], message["sound"]) for message in push_service.messages] == [
        ("unit", "default"),
        ("farmAlerts", None),
    ]


@pytest.mark.parametrize("interlude", ["acknowledgement", "spray", "six hours"])
def test_unit_that_joins_a_storm_later_gets_its_own_push(
    farm, unit, push_token, push_service, clock, interlude
):
    script_showers(unit, build_shower(12))
    run_hourly_jobs(clock, 1)
    if interlude == "acknowledgement":
        Alert.objects.update(status="acknowledged")
    elif interlude == "spray":
        TreatmentFactory(unit=unit)
    else:
        clock.shift(timedelta(hours=6))
    VineyardUnitFactory(farm=farm)

    run_hourly_jobs(clock, 1)

    assert list_pushes(push_service, push_token) == [("downy mildew infection likely", True)] * 2


def test_one_alert_follows_an_infection_from_forecast_to_oil_spots(unit, push_token, push_service, clock):
    script_showers(unit, build_shower(12))
    states = []
    for step_hours in [1] * 18 + [12] * 30:
        run_hourly_jobs(clock, step_hours, step_hours)
        [state] = list_alert_states()
        states.append(state)

    assert list(dict.fromkeys(states)) == [
        ("open", "infection_forecast"),
        ("open", "infection_in_progress"),
        ("open", "infection_incubating"),
        ("open", "symptoms_due"),
        ("resolved", "symptoms_due"),
    ]
    assert list_pushes(push_service, push_token) == [
        ("downy mildew infection likely", True),
        ("downy mildew infection under way", False),
        ("downy mildew infection complete", False),
        ("spray against downy mildew", True),  # The curative advice of the night.
        ("check for downy mildew", True),
    ]


def test_acknowledged_alert_does_not_come_back_in_its_storm(unit, push_token, push_service, clock):
    script_showers(unit, build_shower(4), mean_temp_c=15)
    run_hourly_jobs(clock, 1)
    Alert.objects.update(status="acknowledged")

    run_hourly_jobs(clock, 24)

    assert list_alert_states() == [("acknowledged", "infection_forecast")]
    assert list_pushes(push_service, push_token) == [("downy mildew infection likely", True)]


def test_next_storm_raises_a_new_alert_after_an_acknowledgement(unit, push_token, push_service, clock):
    script_showers(unit, build_shower(4), build_shower(96))
    run_hourly_jobs(clock, 1)
    Alert.objects.update(status="acknowledged")

    run_hourly_jobs(clock, 48, step_hours=6)

    assert list_alert_states() == [("acknowledged", "infection_forecast"), ("open", "infection_forecast")]
    assert list_pushes(push_service, push_token) == [("downy mildew infection likely", True)] * 2


def test_spraying_in_time_ends_the_pushes_and_resolves_the_alert(unit, push_service, clock):
    script_showers(unit, build_shower(12))
    run_hourly_jobs(clock, 1)
    TreatmentFactory(unit=unit)

    run_hourly_jobs(clock, 27, step_hours=3)

    assert (list_alert_states(), len(push_service.messages)) == ([("resolved", "infection_covered")], 1)


def test_alert_says_that_the_rain_has_left_the_forecast(unit, clock):
    script_showers(unit, build_shower(12))
    run_hourly_jobs(clock, 1)
    script_showers(unit)

    run_hourly_jobs(clock, 1)

    assert list_alert_states() == [("open", "infection_cancelled")]
    assert Alert.objects.get().cause_changed_at == timezone.now()


def test_infection_from_before_the_unit_existed_raises_nothing(unit, push_service, clock):
    script_showers(unit, build_shower(-72))

    run_hourly_jobs(clock, 1)

    assert (list_alert_states(), push_service.messages) == ([], [])


def test_alert_raised_at_night_is_followed_by_an_audible_push_at_6(unit, push_token, push_service, clock):
    # The rain starts on Saturday at 04:00, so its alert is raised on Thursday at 04:00.
    script_showers(unit, build_shower(66))
    clock.shift(timedelta(hours=17))

    run_hourly_jobs(clock, 4)

    assert list_pushes(push_service, push_token) == [
        ("downy mildew infection likely", False),
        ("spray against downy mildew", True),
    ]
