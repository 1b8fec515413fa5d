from dataclasses import replace

import pytest

from alerts.decision import AlertAction, decide_alert
from alerts.tests.factories import build_event, build_risk
from epidemiology.diseases import Disease
from epidemiology.results.assessment import RiskLevel

HIGH, MEDIUM = RiskLevel.HIGH, RiskLevel.MEDIUM


def apply_risks(*risks, state=None, threshold=HIGH):
    """Return the alert's state after one recomputation per risk."""
    for risk in risks:
        if decision := decide_alert(state, risk, threshold):
            state = decision.state
    return state


def acknowledge_alert(risk, threshold=HIGH):
    return replace(apply_risks(risk, threshold=threshold), is_acknowledged=True)


@pytest.mark.parametrize(
    ("level", "threshold", "is_alerted"),
    [
        ("high", HIGH, True),
        ("medium", HIGH, False),
        ("medium", MEDIUM, True),
        ("high", MEDIUM, True),
        ("low", MEDIUM, False),
    ],
)
def test_score_alerts_from_the_users_threshold(level, threshold, is_alerted):
    assert (decide_alert(None, build_risk(level), threshold) is not None) == is_alerted


def test_event_counts_as_high_while_the_score_is_low():
    decision = decide_alert(None, build_risk("low", [build_event()]), HIGH)

    assert (decision.state.level, decision.state.cause.code) == ("high", "infection_forecast")


@pytest.mark.parametrize(
    ("event", "is_alerted"),
    [
        (build_event("forecast", 48), True),
        (build_event("forecast", 49), False),
        (build_event("in_progress", -2), True),
        (build_event("incubating", -58), True),
        (build_event("incubating", -59), False),
    ],
)
def test_event_triggers_from_48_hours_before_its_wet_period_to_48_hours_after(event, is_alerted):
    assert (decide_alert(None, build_risk(events=[event]), HIGH) is not None) == is_alerted


@pytest.mark.parametrize(
    "overrides", [{"actionable": False}, {"protected": True}, {"predates_unit": True}, {"outcome": "cured"}]
)
def test_event_that_needs_no_action_raises_no_alert(overrides):
    assert decide_alert(None, build_risk(events=[build_event(**overrides)]), HIGH) is None


@pytest.mark.parametrize(("level", "is_alerted"), [("low", False), ("high", True)])
def test_powdery_mildew_alerts_on_its_level_only(level, is_alerted):
    risk = build_risk(level, [build_event(disease=Disease.POWDERY_MILDEW)], disease=Disease.POWDERY_MILDEW)

    assert (decide_alert(None, risk, HIGH) is not None) == is_alerted


@pytest.mark.parametrize("overrides", [{"monitored": False}, {"susceptible": False}])
def test_unmonitored_disease_or_leafless_vine_raises_no_alert(overrides):
    assert decide_alert(None, build_risk("high", **overrides), HIGH) is None


def test_alert_resolves_when_its_disease_is_no_longer_monitored():
    decision = decide_alert(apply_risks(build_risk("high")), build_risk("high", monitored=False), HIGH)

    assert decision.action is AlertAction.RESOLVE


@pytest.mark.parametrize(
    ("protection", "expected_level", "is_audible"),
    [
        ("untreated", "high", True),
        ("effective", "medium", False),
        ("compromised", "medium", True),
        ("expired", "high", True),
    ],
)
def test_protection_days_lower_the_level_and_effective_protection_mutes_the_push(
    protection, expected_level, is_audible
):
    decision = decide_alert(None, build_risk("high", protection=protection), HIGH)

    assert (decision.state.level, decision.is_push_audible) == (expected_level, is_audible)


def test_push_is_audible_when_protection_will_end_before_the_event():
    assert decide_alert(None, build_risk("low", [build_event()], "effective"), HIGH).is_push_audible


def test_protected_alert_names_the_infection_that_the_spray_covers():
    event = build_event(protected=True)

    cause = apply_risks(build_risk("high", [event], "effective")).cause

    assert (cause.code, cause.event) == ("score_protected", event)


def test_recomputation_that_changes_nothing_decides_nothing():
    state = apply_risks(build_risk("high", [build_event()]))

    assert decide_alert(state, build_risk("high", [build_event()], offset_hours=1), HIGH) is None


@pytest.mark.parametrize(
    ("stage", "expected_code"),
    [("in_progress", "infection_in_progress"), ("incubating", "infection_incubating")],
)
def test_open_alert_follows_the_infection_with_a_silent_push(stage, expected_code):
    state = apply_risks(build_risk(events=[build_event()]))

    decision = decide_alert(state, build_risk(events=[build_event(stage)], offset_hours=15), HIGH)

    assert (decision.action, decision.is_push_audible) == (AlertAction.UPDATE, False)
    assert decision.state.cause.code == decision.push_cause.code == expected_code


def test_progress_within_a_stage_updates_the_cause_without_a_push():
    state = apply_risks(build_risk(events=[build_event("in_progress", -1, wetness_progress_pct=30)]))

    decision = decide_alert(state, build_risk(events=[build_event("in_progress", -1)]), HIGH)

    assert (decision.state.cause.event.wetness_progress_pct, decision.push_cause) == (70, None)


def test_stage_that_falls_back_and_returns_is_not_pushed_again():
    started, postponed = (build_risk(events=[build_event(stage)]) for stage in ("in_progress", "forecast"))

    assert decide_alert(apply_risks(started, postponed), started, HIGH).push_cause is None


def test_completion_is_pushed_while_the_cause_moves_on_to_the_next_rain():
    next_event = build_event("forecast", 30, event_number=2)
    state = apply_risks(build_risk(events=[build_event("in_progress", -3), next_event]))

    decision = decide_alert(state, build_risk(events=[build_event("incubating", -3), next_event]), HIGH)

    assert (decision.push_cause.code, decision.state.cause.code) == (
        "infection_incubating",
        "infection_forecast",
    )


@pytest.mark.parametrize(
    "later_risk",
    [
        build_risk("low", [build_event("in_progress")]),
        build_risk("high", [build_event("incubating")]),
        build_risk("low", [build_event("forecast", 18, event_number=2)]),
    ],
    ids=["infection starts", "score rises in the same rain", "forecast splits the wet period"],
)
def test_acknowledged_alert_stays_silent_in_its_episode(later_risk):
    decision = decide_alert(acknowledge_alert(build_risk(events=[build_event()])), later_risk, HIGH)

    assert (decision.action, decision.state.is_acknowledged, decision.push_cause) == (
        AlertAction.UPDATE,
        True,
        None,
    )


def test_acknowledged_level_may_dip_and_return():
    state = apply_risks(build_risk("medium"), state=acknowledge_alert(build_risk("high")), threshold=MEDIUM)

    assert decide_alert(state, build_risk("high"), MEDIUM).action is AlertAction.UPDATE


@pytest.mark.parametrize(
    ("acknowledged_risk", "later_risk"),
    [
        (
            build_risk(events=[build_event()]),
            build_risk(events=[build_event("forecast", 40, event_number=2)]),
        ),
        (build_risk("medium"), build_risk("high")),
        (build_risk("high", protection="effective"), build_risk("high", protection="compromised")),
    ],
    ids=["new event", "higher level", "lost protection"],
)
def test_escalation_raises_a_new_alert_after_an_acknowledgement(acknowledged_risk, later_risk):
    decision = decide_alert(acknowledge_alert(acknowledged_risk, MEDIUM), later_risk, MEDIUM)

    assert (decision.action, decision.is_push_audible) == (AlertAction.CREATE, True)


def test_protection_gained_and_lost_after_an_acknowledgement_raises_a_new_alert():
    state = apply_risks(
        build_risk("low", protection="effective"),
        build_risk("low", protection="compromised"),
        state=acknowledge_alert(build_risk("high")),
    )

    assert (
        decide_alert(state, build_risk("high", protection="compromised"), HIGH).action is AlertAction.CREATE
    )


def test_alert_resolves_after_24_hours_without_a_trigger():
    state = apply_risks(build_risk("high"), build_risk("low", offset_hours=1))

    assert decide_alert(state, build_risk("low", offset_hours=24), HIGH) is None
    assert decide_alert(state, build_risk("low", offset_hours=25), HIGH).action is AlertAction.RESOLVE


def test_returning_trigger_restarts_the_24_hours():
    state = apply_risks(
        build_risk("high"), build_risk("low", offset_hours=1), build_risk("high", offset_hours=20)
    )

    assert decide_alert(state, build_risk("low", offset_hours=30), HIGH).action is AlertAction.UPDATE


def test_alert_stays_open_while_its_infection_incubates():
    state = apply_risks(
        *(build_risk(events=[build_event("incubating")], offset_hours=hours) for hours in (20, 80))
    )

    decision = decide_alert(
        state, build_risk(events=[build_event("incubating", incubation_pct=60)], offset_hours=150), HIGH
    )

    assert (decision.action, decision.state.cause.event.incubation_pct) == (AlertAction.UPDATE, 60)


@pytest.mark.parametrize(
    ("later_risk", "expected_code"),
    [
        (build_risk(), "infection_cancelled"),
        (build_risk(events=[build_event(protected=True)]), "infection_covered"),
        (build_risk(events=[build_event("incubating", outcome="cured")]), "infection_covered"),
        (build_risk(events=[build_event(actionable=False)]), "risk_eased"),
        (build_risk(events=[build_event("symptoms_due")], offset_hours=260), "symptoms_due"),
    ],
)
def test_open_alert_says_why_its_infection_no_longer_triggers(later_risk, expected_code):
    decision = decide_alert(apply_risks(build_risk(events=[build_event()])), later_risk, HIGH)

    assert (decision.state.cause.code, decision.push_cause) == (expected_code, None)


def test_eased_alert_keeps_the_score_that_raised_it():
    cause = apply_risks(build_risk("high"), build_risk("low")).cause

    assert (cause.code, cause.score) == ("risk_eased", 75)
