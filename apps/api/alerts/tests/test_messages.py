from uuid import UUID

import pytest

from alerts.decision import decide_alert
from alerts.messages import build_push_message
from alerts.notices import UnitNotice
from alerts.tests.factories import build_advice, build_event, build_risk, get_time
from epidemiology.diseases import Disease
from epidemiology.results.advice import AdviceReason, AdviceReasonCode
from epidemiology.results.assessment import RiskLevel
from epidemiology.results.protection import ProtectionLimit
from farms.models import Farm, VineyardUnit

FARM = Farm(id=UUID(int=1), name="Colle Alto")
SPRAY_ADVICE = build_advice("spray_preventive", 12, 3)
NO_ADVICE = build_advice("no_action")
FORECAST_RISK = build_risk(events=[build_event()])


def build_notice(risk=None, advice=NO_ADVICE, name="North slope", time_zone="Europe/Rome", is_audible=True):
    unit = VineyardUnit(id=UUID(int=2), name=name, time_zone=time_zone)
    if risk is None:
        return UnitNotice(unit, advice, is_audible)
    return UnitNotice(
        unit, advice, is_audible, decide_alert(None, risk, RiskLevel.HIGH).push_cause, UUID(int=3)
    )


def build_message(*notices, unit_system="metric", offset_hours=0):
    return build_push_message(FARM, notices, unit_system, get_time(offset_hours))


@pytest.mark.parametrize(
    ("notice", "expected_title", "expected_body"),
    [
        (
            build_notice(FORECAST_RISK, SPRAY_ADVICE),
            "North slope: downy mildew infection likely",
            "14 mm of rain is forecast from Wed 22:00 and the vines will be unprotected. "
            "Spray against downy mildew before Wed 16:00.",
        ),
        (
            build_notice(build_risk(events=[build_event("in_progress", -1)])),
            "North slope: downy mildew infection under way",
            "It has 70% of the wetness it needs and should be complete around Wed 13:00.",
        ),
        (
            build_notice(
                build_risk(events=[build_event("incubating", -6)]), build_advice("spray_curative", 30, 5)
            ),
            "North slope: downy mildew infection complete",
            "Unprotected vines were probably infected around Wed 08:00. Expect symptoms from Sat 20 Jun. "
            "A curative spray against downy mildew can still work before Thu 16:00.",
        ),
        (
            build_notice(build_risk("high", protection="effective")),
            "North slope: high downy mildew risk, but protected",
            "The score is 75. The last spray should hold until Mon 15 Jun.",
        ),
        (
            build_notice(build_risk("high", protection="compromised", disease=Disease.BOTRYTIS)),
            "North slope: high Botrytis risk",
            "The score is 75. 32 mm of rain has washed off the last spray.",
        ),
        (
            build_notice(
                advice=build_advice(
                    "spray_preventive", 12, diseases=(Disease.DOWNY_MILDEW, Disease.BLACK_ROT)
                )
            ),
            "North slope: spray against downy mildew and black rot",
            "A spray against downy mildew and black rot is needed before Wed 22:00, "
            "but no hour looks fit for it.",
        ),
        (
            build_notice(
                advice=build_advice(
                    "scouting_due", reasons=(AdviceReason(code=AdviceReasonCode.SYMPTOMS_DUE),)
                )
            ),
            "North slope: check for downy mildew",
            "Symptoms of downy mildew are due. Check the leaves and log a scouting.",
        ),
        (
            build_notice(advice=build_advice("scouting_due", re_entry_until=get_time(20))),
            "North slope: check for downy mildew",
            "Symptoms of downy mildew may appear this week. "
            "Scout once the re-entry interval ends, Thu 06:00.",
        ),
    ],
)
def test_push_names_unit_disease_cause_and_action(notice, expected_title, expected_body):
    message = build_message(notice)

    assert (message.title, message.body) == (expected_title, expected_body)


def test_push_uses_the_users_units_and_the_farms_time_zone():
    message = build_message(build_notice(FORECAST_RISK, time_zone="America/Los_Angeles"), unit_system="us")

    assert message.body.startswith("0.56 in of rain is forecast from Wed 13:00")


def test_push_for_several_units_counts_them_and_names_three():
    message = build_message(*(build_notice(build_risk("high"), name=name) for name in "ABCDE"))

    assert message.title == "Colle Alto, 5 units: high downy mildew risk"
    assert message.body == "A: The score is 75. The vines are unprotected. Also check B, C and 2 more."


def test_push_for_one_alert_opens_its_unit():
    assert build_message(build_notice(FORECAST_RISK)).data == {
        "screen": "unit",
        "farmId": str(UUID(int=1)),
        "unitId": str(UUID(int=2)),
        "alertId": str(UUID(int=3)),
    }


@pytest.mark.parametrize(("risk", "expected_screen"), [(FORECAST_RISK, "farmAlerts"), (None, "farmUnits")])
def test_push_for_several_units_opens_the_farm(risk, expected_screen):
    notice = build_notice(risk, SPRAY_ADVICE)

    assert build_message(notice, notice).data == {"screen": expected_screen, "farmId": str(UUID(int=1))}


@pytest.mark.parametrize(
    ("offset_hours", "expected_audible_until"),
    [(11.99, get_time(12)), (12, None), (19.99, None), (20, get_time(36))],
    ids=["21:59", "22:00", "05:59", "06:00"],
)
def test_push_is_silent_from_22_to_6_at_the_farm(offset_hours, expected_audible_until):
    message = build_message(build_notice(FORECAST_RISK), offset_hours=offset_hours)

    assert message.audible_until == expected_audible_until


def test_score_push_does_not_replace_a_call_to_spray():
    score_message = build_message(build_notice(build_risk("high", protection="effective")))

    assert score_message.collapse_id != build_message(build_notice(advice=SPRAY_ADVICE)).collapse_id


def test_push_names_the_start_of_a_window_that_follows_a_wash_off():
    reason = AdviceReason(
        code=AdviceReasonCode.PROTECTION_ENDING, limit=ProtectionLimit.RAIN, time=get_time(14)
    )
    advice = build_advice("spray_preventive", 36, 24, reasons=(reason,))

    assert build_message(build_notice(advice=advice)).body == (
        "Spray against downy mildew after the next rain, between Thu 10:00 and Thu 13:00."
    )


def test_preventive_push_gives_the_curative_deadline_of_a_recent_infection():
    reason = AdviceReason(code=AdviceReasonCode.INFECTION_CURABLE, end_time=get_time(8))
    advice = build_advice("spray_preventive", 36, 24, reasons=(reason,))

    assert build_message(build_notice(advice=advice)).body == (
        "Spray against downy mildew before Thu 13:00. "
        "Only a curative product, before Wed 18:00, also stops the recent infection."
    )
