"""Applies a farm's new results to its members' alerts, and queues their pushes."""

from collections.abc import Iterable, Mapping
from datetime import datetime
from uuid import UUID

import msgspec
from django.db.models import F

from accounts.models import User
from alerts.advice_pushes import AdviceHistory, decide_advice_push
from alerts.changes import AlertChanges, read_alert_state
from alerts.decision import decide_alert
from alerts.messages import build_push_message
from alerts.models import AdviceAnnouncement, Alert
from alerts.notices import AlertTransition, UnitUpdate, collect_notices
from alerts.pushes import enqueue_user_pushes
from alerts.triggers import DiseaseRisk, split_by_disease
from epidemiology.diseases import Disease
from epidemiology.results.advice import SprayAdvice
from epidemiology.results.assessment import RiskLevel
from epidemiology.results.unit_risk import UnitEvaluation
from farms.models import Farm, VineyardUnit
from risk.encoding import convert_to_json
from sync.feed import lock_scopes


def update_farm_alerts(farm: Farm, evaluations: Mapping[VineyardUnit, UnitEvaluation], now: datetime) -> None:
    """Call this in the transaction that stores `evaluations`, with the farm's scope locked."""
    members = list(User.objects.filter(memberships__farm=farm))
    lock_scopes(member.id for member in members)
    changes = AlertChanges(Alert.objects.filter(unit__farm=farm, resolved_at=None), now)
    advised_unit_ids = _announce_advice(evaluations, now)
    risks_by_unit = {unit: split_by_disease(evaluation) for unit, evaluation in evaluations.items()}
    advice_by_unit = {unit: evaluation.risk.advice for unit, evaluation in evaluations.items()}
    # Pushes are grouped by the alerts of the whole farm, including units that were not recomputed.
    advice_by_unit |= _load_stored_advice(farm, excluded_units=evaluations)

    messages_by_user_id = {}
    for member in members:
        updates = [
            UnitUpdate(
                unit,
                advice,
                is_advice_push_due=unit.id in advised_unit_ids,
                transitions=_update_unit_alerts(changes, member, unit, risks_by_unit.get(unit, [])),
            )
            for unit, advice in advice_by_unit.items()
        ]
        if notices := collect_notices(updates, now):
            messages_by_user_id[member.id] = build_push_message(farm, notices, member.unit_system, now)
    changes.save_alerts()
    enqueue_user_pushes(messages_by_user_id)


def _load_stored_advice(
    farm: Farm, excluded_units: Iterable[VineyardUnit]
) -> dict[VineyardUnit, SprayAdvice]:
    units = farm.units.filter(risk_snapshot__isnull=False).exclude(
        id__in=[unit.id for unit in excluded_units]
    )
    return {
        unit: msgspec.convert(unit.advice, SprayAdvice)
        for unit in units.annotate(advice=F("risk_snapshot__record__advice"))
    }


def _update_unit_alerts(
    changes: AlertChanges, member: User, unit: VineyardUnit, risks: list[DiseaseRisk]
) -> list[AlertTransition]:
    risks_by_disease = {risk.assessment.disease: risk for risk in risks}
    transitions = []
    for disease in Disease:
        risk, alert = risks_by_disease.get(disease), changes.find_alert(member.id, unit.id, disease)
        previous = read_alert_state(alert) if alert else None
        if risk and (decision := decide_alert(previous, risk, RiskLevel(member.alert_threshold))):
            alert = changes.apply_decision(member.id, unit.id, risk.assessment, decision)
            transitions.append(AlertTransition(alert.id, previous, decision.state, decision))
        elif alert and previous:
            transitions.append(AlertTransition(alert.id, previous, previous, None))
    return transitions


def _announce_advice(evaluations: Mapping[VineyardUnit, UnitEvaluation], now: datetime) -> set[UUID]:
    """Update each unit's advice history, and return the ids of the units whose advice is to be pushed."""
    histories = {
        announcement.unit_id: msgspec.convert(announcement.history, AdviceHistory)
        for announcement in AdviceAnnouncement.objects.filter(unit__in=evaluations)
    }
    advised_unit_ids, changed_announcements = set(), []
    for unit, evaluation in evaluations.items():
        history = histories.get(unit.id, AdviceHistory())
        decision = decide_advice_push(history, evaluation.risk.advice, now, unit.time_zone)
        if decision.is_push_due:
            advised_unit_ids.add(unit.id)
        if decision.history != history:
            changed_announcements.append(
                AdviceAnnouncement(unit=unit, history=convert_to_json(decision.history))
            )
    AdviceAnnouncement.objects.bulk_create(
        changed_announcements, update_conflicts=True, unique_fields=["unit"], update_fields=["history"]
    )
    return advised_unit_ids
