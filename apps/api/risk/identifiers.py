"""Ids that are derived from a record's key, so that every computation produces the same one."""

from datetime import date
from uuid import UUID, uuid5

from epidemiology.results.assessment import RiskAssessment


def derive_assessment_id(unit_id: UUID, assessment: RiskAssessment) -> UUID:
    return uuid5(unit_id, f"assessment:{assessment.disease}:{assessment.computed_at.isoformat()}")


def derive_summary_id(unit_id: UUID, month: date) -> UUID:
    return uuid5(unit_id, f"summary:{month:%Y-%m}")
