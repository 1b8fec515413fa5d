"""The forecast, mail, push and chat services fail, stall or send a malformed response."""

from contextlib import ExitStack
from uuid import uuid4

import pytest

from accounts.tests.factories import PASSWORD
from dev.stack.tests.deployment import RECOVERY_TIMEOUT_S, wait_for_recovery
from dev.stack.tests.fault_proxy import Fault
from sync.tests.helpers import build_membership_record

QUESTION = {"text": "Should I spray?"}

parametrize_faults = pytest.mark.parametrize("fault", list(Fault))


def fetch_forecast_readings(grower, unit):
    return grower.client.get(f"/units/{unit.id}/forecast").json()["readings"]


def invite_member(grower):
    email = f"{uuid4()}@example.com"
    grower.save_record("membership", build_membership_record(grower.farm, inviteEmail=email))
    return email


def fetch_last_answer_event(grower):
    response = grower.client.post("/assistant", json=QUESTION, timeout=RECOVERY_TIMEOUT_S)
    return [line for line in response.iter_lines() if line.startswith("event:")][-1]


@parametrize_faults
def test_unit_created_during_a_forecast_outage_gets_its_forecast_afterwards(deployment, grower, fault):
    proxy = deployment.proxies["FORECAST_API_URL"]
    with proxy.inject_fault(fault):
        unit = grower.create_unit()
        wait_for_recovery(proxy.has_failed_request, "the forecast request has failed")

    wait_for_recovery(lambda: fetch_forecast_readings(grower, unit), "the unit has a forecast")

    assert len(fetch_forecast_readings(grower, unit)) == 48


@parametrize_faults
def test_push_is_sent_once_after_an_outage(deployment, grower, fault):
    proxy = deployment.proxies["PUSH_API_URL"]
    with proxy.inject_fault(fault):
        grower.post_high_risk_readings()
        wait_for_recovery(proxy.has_failed_request, "the push request has failed")

    assert grower.count_alerts_and_pushes() == (1, 1)


@parametrize_faults
def test_invitation_is_mailed_once_after_an_outage(deployment, grower, fault):
    proxy = deployment.proxies["EMAIL_URL"]
    with proxy.inject_fault(fault):
        email = invite_member(grower)
        wait_for_recovery(proxy.has_failed_request, "the SMTP connection has failed")

    wait_for_recovery(
        lambda: not deployment.postgres.select_rows("SELECT 1 FROM farms_invitationmail"), "no mail is queued"
    )

    assert len(deployment.list_mail_bodies(email)) == 1


@parametrize_faults
def test_sign_up_reports_a_mail_outage_and_succeeds_afterwards(deployment, grower, fault):
    credentials = {"email": f"{uuid4()}@example.com", "password": PASSWORD}
    with deployment.proxies["EMAIL_URL"].inject_fault(fault):
        error_code = grower.client.post("/auth/signup", json=credentials).json()["code"]

    retry_status = grower.client.post("/auth/signup", json=credentials).status_code

    assert (error_code, retry_status) == ("mail_unavailable", 202)


def test_alert_is_pushed_while_the_mail_server_stalls(deployment, grower):
    with deployment.proxies["EMAIL_URL"].inject_fault(Fault.STALL):
        # Sent in order, their SMTP timeouts would exceed RECOVERY_TIMEOUT_S.
        for _ in range(50):
            invite_member(grower)
        grower.post_high_risk_readings()

        assert grower.count_alerts_and_pushes() == (1, 1)


@parametrize_faults
def test_assistant_reports_an_outage_and_answers_afterwards(deployment, grower, fault):
    with deployment.proxies["ASSISTANT_API_URL"].inject_fault(fault):
        outage_event = fetch_last_answer_event(grower)

    assert (outage_event, fetch_last_answer_event(grower)) == ("event: error", "event: done")


def test_sync_is_served_while_the_chat_server_stalls(deployment, grower):
    with deployment.proxies["ASSISTANT_API_URL"].inject_fault(Fault.STALL), ExitStack() as open_streams:
        for _ in range(20):
            open_streams.enter_context(grower.client.stream("POST", "/assistant", json=QUESTION))

        assert len(grower.pull_records("unit")) == 1
