"""Push tokens, and engine results for the tests that need no database."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import factory

from accounts.models import SessionToken
from accounts.tests.factories import UserFactory
from alerts.models import PushToken
from alerts.triggers import DiseaseRisk
from epidemiology.diseases import Disease
from epidemiology.results.advice import AdviceState, SprayAdvice, SprayWindow
from epidemiology.results.assessment import RiskAssessment, RiskLevel
from epidemiology.results.infection import (
    Actionability,
    InfectionEvent,
    InfectionPath,
    InfectionStage,
    InfectionStrength,
)
from epidemiology.results.protection import (
    ProtectionLimit,
    ProtectionState,
    ProtectionStatus,
    ProtectionWindow,
)
from risk.tests.helpers import NOW

SCORES_BY_LEVEL = {"low": 10, "medium": 50, "high": 75}


class SessionTokenFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SessionToken

    digest = factory.Sequence(str)


class PushTokenFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PushToken

    user = factory.SubFactory(UserFactory)
    session_token = factory.SubFactory(SessionTokenFactory, user=factory.SelfAttribute("..user"))
    token = factory.Sequence(lambda index: f"ExponentPushToken[device-{index}]")


def get_time(offset_hours):
    return NOW + timedelta(hours=offset_hours)


def build_event(stage="forecast", start_offset_hours=12, event_number=1, **overrides):
    event = InfectionEvent(
        id=UUID(int=event_number),
        disease=Disease.DOWNY_MILDEW,
        stage=InfectionStage(stage),
        outcome=None,
        strength=InfectionStrength.MODERATE,
        paths=(InfectionPath.RAIN_SPLASH,),
        actionable=True,
        actionability=Actionability.ACTIONABLE,
        protected=False,
        predates_unit=False,
        first_warned_at=None,
        started_at=get_time(start_offset_hours),
        infected_at=get_time(start_offset_hours + 4),
        ended_at=get_time(start_offset_hours + 10),
        wetness_progress_pct=70,
        rain_mm=14.2,
        wet_hours=10,
        mean_temp_c=14,
        degree_hours=140,
        bbch_stage=15,
        incubation_pct=0,
        symptoms_from=get_time(start_offset_hours + 240),
        symptoms_to=get_time(start_offset_hours + 300),
        sporulation_at=None,
        curative_deadline=None,
        outcome_at=None,
        wetness_estimated=False,
        rain_substituted=False,
    )
    return replace(event, **overrides)


def build_risk(level="low", events=(), protection="untreated", offset_hours=0, **overrides):
    """Return one disease's results at NOW + `offset_hours`. `overrides` apply to the assessment."""
    assessment = RiskAssessment(
        disease=Disease.DOWNY_MILDEW,
        computed_at=get_time(offset_hours),
        score=SCORES_BY_LEVEL[level],
        level=RiskLevel(level),
        primary_infection=False,
        drivers=(),
        protected=protection in ("effective", "compromised"),
        driver_details=(),
        enough_data=True,
        susceptible=True,
        monitored=True,
        medium_from_score=35,
        high_from_score=65,
    )
    assessment = replace(assessment, **overrides)
    window = ProtectionWindow(
        disease=assessment.disease,
        treatment_id=None,
        starts_at=get_time(-48),
        ends_at=get_time(120),
        nominal_ends_at=get_time(192),
        limit=ProtectionLimit.RAIN,
    )
    status = ProtectionStatus(
        disease=assessment.disease,
        state=ProtectionState(protection),
        window=None if protection == "untreated" else window,
        rain_since_mm=32,
    )
    return DiseaseRisk(assessment, status, events)


def build_advice(state, deadline_offset_hours=None, window_offset_hours=None, **overrides):
    """The spray window, if any, lasts three hours."""
    advice = SprayAdvice(state=AdviceState(state), diseases=(Disease.DOWNY_MILDEW,), reasons=())
    if deadline_offset_hours is not None:
        overrides["deadline"] = get_time(deadline_offset_hours)
    if window_offset_hours is not None:
        overrides["best_window"] = SprayWindow(
            starts_at=get_time(window_offset_hours),
            ends_at=get_time(window_offset_hours + 3),
            max_wind_speed_kmh=7,
            max_temp_c=20,
        )
    return replace(advice, **overrides)
