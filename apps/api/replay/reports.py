"""The two output formats of `replay_season`. Every time is in UTC."""

import json
from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from itertools import groupby

from epidemiology.diseases import Disease
from epidemiology.results.assessment import RiskAssessment, RiskLevel
from epidemiology.results.infection import InfectionEvent
from replay.season_replay import UnsprayedSeason

COLUMN_WIDTH = 16


def format_json_report(sprays: Sequence[datetime], unsprayed: UnsprayedSeason) -> str:
    report = {
        "sprays": sprays,
        "infectionEvents": [
            {
                "disease": event.disease,
                "startedAt": event.started_at,
                "infectedAt": event.infected_at,
                "endedAt": event.ended_at,
                "strength": event.strength,
                "firstWarnedAt": event.first_warned_at,
                "symptomsFrom": event.symptoms_from,
                "symptomsTo": event.symptoms_to,
                "actionable": event.actionable,
                "paths": event.paths,
                "rainMm": event.rain_mm,
            }
            for event in unsprayed.infection_events
        ],
        "assessments": [
            {
                "disease": assessment.disease,
                "computedAt": assessment.computed_at,
                "score": assessment.score,
                "level": assessment.level,
                "primaryInfection": assessment.primary_infection,
                "enoughData": assessment.enough_data,
            }
            for assessment in unsprayed.assessments
        ],
    }
    return json.dumps(report, default=lambda time: f"{time:%Y-%m-%dT%H:%M:%SZ}")


def format_table_report(sprays: Sequence[datetime], unsprayed: UnsprayedSeason) -> str:
    """Return one row per day: the four scores, then that day's sprays and actionable infections."""
    actionable_events = [event for event in unsprayed.infection_events if event.actionable]
    notes: defaultdict[date, list[str]] = defaultdict(list)
    for spray in sprays:
        notes[spray.date()].append(f"SPRAY at {spray:%H:%M}")
    for event in actionable_events:
        notes[event.infected_at.date()].append(_describe_event(event))

    rows = [
        ["Date", *(_format_disease(disease).capitalize() for disease in Disease), "Sprays and infections"]
    ]
    for day, assessments in groupby(unsprayed.assessments, key=lambda entry: entry.computed_at.date()):
        rows.append([day.isoformat(), *map(_format_score, assessments), "; ".join(notes[day])])
    lines = ["".join(cell.ljust(COLUMN_WIDTH) for cell in row).rstrip() for row in rows]
    return "\n".join(
        [
            *lines,
            "",
            "Times are UTC. Scores are those of 12:00; infections are those of an unsprayed unit.",
            f"Downy mildew sprays: {len(sprays)}",
            f"Infection events: {len(unsprayed.infection_events)} ({len(actionable_events)} actionable)",
        ]
    )


def _format_disease(disease: Disease) -> str:
    return disease.replace("_", " ")


def _format_score(assessment: RiskAssessment) -> str:
    is_unknown = assessment.level is RiskLevel.LOW and not assessment.enough_data
    return "  - no data" if is_unknown else f"{assessment.score:3} {assessment.level}"


def _describe_event(event: InfectionEvent) -> str:
    description = f"{event.strength} {_format_disease(event.disease)}"
    return (
        f"{description} (symptoms from {event.symptoms_from:%m-%d})" if event.symptoms_from else description
    )
