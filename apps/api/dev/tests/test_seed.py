from datetime import datetime, timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from alerts.models import Alert
from dev.seed.samples import MAIN_FARM, OWNER, PASSWORD
from dev.seed.seeding import seed_database
from farms.models import Membership, VineyardUnit
from field_logs.models import Scouting, Treatment
from field_logs.tests.factories import TreatmentFactory
from risk.models import UnitRiskSnapshot
from weather.models import Station

pytestmark = pytest.mark.django_db(transaction=True)

EXPECTED_ADVICE = {
    "North slope": "spray_preventive",
    "River terrace": "protected",
    "Chapel field": "scouting_due",
    "Top ridge": "no_action",
    "Mill bend": "spray_curative",
    "Upper terraces": "monitor",
    "Old vines": "protected",
    "Far hollow": "insufficient_data",
    "Home block": "dormant",
    "Creek flat": "dormant",
}
EXPECTED_MAIN_FARM_ALERTS = [
    ("North slope", "high", "infection_forecast"),
    ("River terrace", "medium", "score_protected"),
]


def get_advice_by_unit_name():
    return dict(UnitRiskSnapshot.objects.values_list("unit__name", "record__advice__state"))


def list_main_farm_alerts():
    alerts = Alert.objects.filter(user__email=OWNER.email, unit__farm_id=MAIN_FARM.id, status="open")
    return sorted(alerts.values_list("unit__name", "level", "cause__code"))


@pytest.mark.parametrize(
    "now",
    [
        "2027-01-01T00:05Z",
        "2027-03-31T23:59Z",
        "2027-04-01T04:30Z",
        "2027-07-01T10:00Z",
        "2027-09-30T19:45Z",
        "2027-10-01T14:20Z",
    ],
)
def test_seed_shows_every_advice_state_on_any_date(clock, forecast_service, now):
    clock.move_to(datetime.fromisoformat(now), tick=False)

    seed_database(forecast_service.weather)

    assert get_advice_by_unit_name() == EXPECTED_ADVICE
    assert list_main_farm_alerts() == EXPECTED_MAIN_FARM_ALERTS
    assert sorted(Station.objects.values_list("status", flat=True)) == [
        "offline",
        "online",
        "online",
        "stale",
    ]


def test_every_role_has_a_login(forecast_service):
    seed_database(forecast_service.weather)

    for role in ("owner", "agronomist", "technician"):
        user = (
            APIClient()
            .post("/auth/login", {"email": f"{role}@rowrose.test", "password": PASSWORD})
            .json()["user"]
        )
        assert Membership.objects.get(farm_id=MAIN_FARM.id, user_id=user["id"]).role == role


def test_restart_within_hours_keeps_acknowledgements(clock, forecast_service):
    seed_database(forecast_service.weather)
    Alert.objects.update(status="acknowledged")
    clock.shift(timedelta(hours=1))

    seed_database(forecast_service.weather)

    assert list_main_farm_alerts() == []


@pytest.mark.parametrize("day_count", [3.4, 150])
def test_restart_days_later_shows_every_advice_state_again(clock, forecast_service, day_count):
    seed_database(forecast_service.weather)
    clock.shift(timedelta(days=day_count))

    seed_database(forecast_service.weather)

    assert get_advice_by_unit_name() == EXPECTED_ADVICE
    assert list_main_farm_alerts() == EXPECTED_MAIN_FARM_ALERTS


def test_restart_days_later_keeps_what_a_developer_added_edited_and_deleted(clock, forecast_service):
    seed_database(forecast_service.weather)
    treatment = TreatmentFactory(unit=VineyardUnit.objects.get(name="Top ridge"))
    VineyardUnit.objects.filter(name="Old vines").update(lat=45, updated_at=timezone.now())
    Scouting.objects.all().delete()
    clock.shift(timedelta(days=5))

    seed_database(forecast_service.weather)

    assert Treatment.objects.get(id=treatment.id).applied_at == treatment.applied_at
    assert VineyardUnit.objects.get(name="Old vines").lat == 45
    assert not Scouting.objects.exists()
