"""Converts between alert rows and decisions, and saves a recomputation's changes together."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

import msgspec

from alerts.causes import AlertCause
from alerts.decision import AlertAction, AlertDecision, AlertState
from alerts.episodes import AlertEpisode
from alerts.models import Alert, AlertStatus
from epidemiology.results.assessment import RiskAssessment, RiskLevel
from risk.encoding import convert_to_json
from risk.identifiers import derive_assessment_id
from sync.feed import record_changes

UPDATED_FIELDS = [
    "status",
    "level",
    "risk_assessment_id",
    "cause",
    "cause_changed_at",
    "episode",
    "resolved_at",
]


def read_alert_state(alert: Alert) -> AlertState:
    return AlertState(
        RiskLevel(alert.level),
        msgspec.convert(alert.cause, AlertCause),
        msgspec.convert(alert.episode, AlertEpisode),
        is_acknowledged=alert.status == AlertStatus.ACKNOWLEDGED,
    )


class AlertChanges:
    def __init__(self, unresolved_alerts: Iterable[Alert], now: datetime) -> None:
        self._now = now
        self._alerts = {(alert.user_id, alert.unit_id, alert.disease): alert for alert in unresolved_alerts}
        self._changed_alerts: list[Alert] = []

    def find_alert(self, user_id: UUID, unit_id: UUID, disease: str) -> Alert | None:
        return self._alerts.get((user_id, unit_id, disease))

    def apply_decision(
        self, user_id: UUID, unit_id: UUID, assessment: RiskAssessment, decision: AlertDecision
    ) -> Alert:
        """Apply `decision` in memory and return the alert that it concerns."""
        alert = self.find_alert(user_id, unit_id, assessment.disease)
        if alert and decision.action is not AlertAction.UPDATE:
            self._resolve_alert(alert)
        if alert is None or decision.action is AlertAction.CREATE:
            alert = Alert(
                user_id=user_id,
                unit_id=unit_id,
                disease=assessment.disease,
                created_at=self._now,
                updated_at=self._now,
            )
        if decision.action is not AlertAction.RESOLVE:
            self._assign_state(alert, assessment, decision)
        return alert

    def save_alerts(self) -> None:
        Alert.objects.bulk_create(
            self._changed_alerts, update_conflicts=True, unique_fields=["id"], update_fields=UPDATED_FIELDS
        )
        alert_ids_by_user_id = defaultdict(list)
        for alert in self._changed_alerts:
            alert_ids_by_user_id[alert.user_id].append(alert.id)
        for user_id, alert_ids in alert_ids_by_user_id.items():
            record_changes(user_id, "alert", alert_ids)

    def _assign_state(self, alert: Alert, assessment: RiskAssessment, decision: AlertDecision) -> None:
        state = decision.state
        if decision.push_cause or state.cause.code != alert.cause["code"]:
            alert.cause_changed_at = self._now
        if not state.is_acknowledged:
            alert.risk_assessment_id = derive_assessment_id(alert.unit_id, assessment)
        alert.level = state.level
        alert.cause = convert_to_json(state.cause)
        alert.episode = convert_to_json(state.episode)
        self._changed_alerts.append(alert)

    def _resolve_alert(self, alert: Alert) -> None:
        alert.resolved_at = self._now
        if alert.status == AlertStatus.OPEN:
            alert.status = AlertStatus.RESOLVED
        self._changed_alerts.append(alert)
