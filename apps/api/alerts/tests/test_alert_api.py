"""Alerts as a device sees them, from station readings to acknowledgement."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier
from uuid import uuid4

import pytest
from django.db import IntegrityError, connection
from django.utils import timezone

from alerts.cleanup import delete_old_alerts
from alerts.models import Alert, PendingPush
from alerts.tests.factories import PushTokenFactory
from farms.tests.actors import NON_MEMBERS, ROLES
from risk.recomputation import recompute_farm
from risk.tests.helpers import build_readings, fetch_risk, link_station, post_readings
from sync.tests.helpers import (
    build_treatment_record,
    pull_deleted_ids,
    pull_page,
    pull_records,
    push_delete,
    push_upsert,
)

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def station(owner_client, unit):
    return link_station(owner_client, unit)


@pytest.fixture
def alert(owner_client, station):
    post_high_risk_readings(station)
    return pull_records(owner_client, "alert")[0]


def post_high_risk_readings(station):
    post_readings(station, build_readings(air_temp_c=20, rain_mm=12, wet_hour_count=10))


def list_alert_fields(client, *field_names):
    return [tuple(alert[name] for name in field_names) for alert in pull_records(client, "alert")]


def acknowledge_alert(client, alert, **overrides):
    return push_upsert(
        client, "alert", alert | {"status": "acknowledged", "updatedAt": timezone.now()} | overrides
    )


def test_acceptance_5_high_assessment_opens_one_alert_and_a_second_adds_none(
    owner_client, unit, station, clock
):
    for _ in range(2):
        post_high_risk_readings(station)

        assessment = fetch_risk(owner_client, unit)["assessments"][0]
        assert assessment["level"] == "high"
        assert list_alert_fields(owner_client, "status", "level", "disease", "unitId") == [
            ("open", "high", "downy_mildew", str(unit.id))
        ]
        clock.shift(timedelta(hours=1))


def test_acceptance_6_high_risk_on_a_treated_unit_is_shown_as_medium(owner_client, unit, station):
    push_upsert(owner_client, "treatment", build_treatment_record(unit, protectionDays=10))

    post_high_risk_readings(station)

    assessment = fetch_risk(owner_client, unit)["assessments"][0]
    assert (assessment["score"], assessment["level"], assessment["protected"]) == (75, "high", True)
    assert list_alert_fields(owner_client, "level", "riskAssessmentId") == [("medium", assessment["id"])]


@pytest.mark.parametrize(("treatment_count", "expected_level"), [(0, "high"), (1, "medium")])
def test_acceptance_5_and_6_with_two_workers_at_once(
    owner, owner_client, unit, station, push_service, monkeypatch, treatment_count, expected_level
):
    PushTokenFactory(user=owner)
    monkeypatch.setattr("risk.tasks.enqueue_on_commit", lambda *_: None)
    for _ in range(treatment_count):
        push_upsert(owner_client, "treatment", build_treatment_record(unit))
    post_high_risk_readings(station)
    barrier = Barrier(2)

    def run_worker(_index):
        barrier.wait()
        try:
            return recompute_farm(unit.farm_id, wait=True)
        finally:
            connection.close()

    with ThreadPoolExecutor(2) as executor:
        assert list(executor.map(run_worker, range(2))) == [True, True]

    assert list_alert_fields(owner_client, "status", "level") == [("open", expected_level)]
    assert len(push_service.messages) == 1


def test_database_refuses_a_second_open_alert(alert):
    duplicate = Alert.objects.get()
    duplicate.id = uuid4()

    with pytest.raises(IntegrityError, match="one_open_alert_per_user_unit_disease"):
        duplicate.save(force_insert=True)


def test_primary_infection_at_14_degrees_alerts_on_default_settings(owner_client, station):
    post_readings(station, build_readings(air_temp_c=14, rain_mm=12, wet_hour_count=10))

    [alert] = pull_records(owner_client, "alert")
    assert (alert["level"], alert["cause"]["code"], alert["cause"]["score"]) == (
        "high",
        "infection_incubating",
        60,
    )


def test_lowering_the_threshold_alerts_only_that_user(
    owner, owner_client, station, technician, create_client
):
    post_readings(station, build_readings(air_temp_c=20, wet_hour_count=10))
    user = {"id": owner.id, "displayName": "Owner", "unitSystem": "metric"}

    push_upsert(owner_client, "user", user | {"alertThreshold": "medium"})

    assert list_alert_fields(owner_client, "level") == [("medium",)]
    assert list_alert_fields(create_client(technician), "level") == []


@pytest.mark.parametrize("actor", ROLES + NON_MEMBERS, indirect=True)
def test_every_member_and_nobody_else_gets_an_alert(request, actor, station, create_client):
    post_high_risk_readings(station)

    expected_count = 1 if request.node.callspec.params["actor"] in ROLES else 0
    assert len(pull_records(create_client(actor), "alert")) == expected_count


@pytest.mark.parametrize("actor", ROLES, indirect=True)
def test_member_acknowledges_only_their_own_alert(actor, agronomist, technician, alert, create_client):
    client = create_client(actor)

    acknowledge_alert(client, pull_records(client, "alert")[0])

    assert [stored.user for stored in Alert.objects.filter(status="acknowledged")] == [actor]


@pytest.mark.parametrize("actor", ["agronomist", "technician", *NON_MEMBERS], indirect=True)
def test_another_users_alert_is_not_found(actor, alert, create_client):
    result = acknowledge_alert(create_client(actor), alert)

    assert (result["status"], result["record"]) == (404, None)


def test_offline_acknowledgement_applies_after_the_cause_has_changed(owner_client, station, alert, clock):
    acknowledged_at = timezone.now()
    clock.shift(timedelta(hours=2))
    post_high_risk_readings(station)

    result = acknowledge_alert(owner_client, alert, updatedAt=acknowledged_at)

    assert result["record"]["status"] == "acknowledged"


def test_device_changes_nothing_but_the_status(owner_client, alert):
    record = acknowledge_alert(owner_client, alert, level="low", cause={})["record"]

    assert record == alert | {"status": "acknowledged"}


def test_acknowledged_alert_cannot_be_reopened(owner_client, alert):
    acknowledge_alert(owner_client, alert)

    result = push_upsert(owner_client, "alert", alert)

    assert (result["status"], result["record"]["status"]) == (400, "acknowledged")


def test_device_cannot_create_or_delete_an_alert(owner_client, alert):
    assert acknowledge_alert(owner_client, alert, id=uuid4())["status"] == 404
    assert push_delete(owner_client, "alert", alert["id"])["status"] == 403


def test_unchanged_alert_is_not_published_again(owner_client, unit, alert):
    cursor = pull_page(owner_client)["cursor"]

    recompute_farm(unit.farm_id, wait=True)

    assert pull_records(owner_client, "alert", cursor) == []


def test_removed_member_loses_alerts_and_pending_pushes(owner_client, technician, station, create_client):
    PushTokenFactory(user=technician)
    post_high_risk_readings(station)
    assert PendingPush.objects.count() == 1

    push_delete(owner_client, "membership", technician.memberships.get().id)

    assert len(pull_deleted_ids(create_client(technician), "alert")) == 1
    assert PendingPush.objects.count() == 0


@pytest.mark.parametrize(("age_days", "expected_count"), [(364, 1), (366, 0)])
def test_resolved_alert_is_kept_for_a_year(owner_client, alert, age_days, expected_count):
    Alert.objects.update(status="resolved", resolved_at=timezone.now() - timedelta(days=age_days))

    delete_old_alerts()

    assert len(pull_records(owner_client, "alert")) == expected_count
