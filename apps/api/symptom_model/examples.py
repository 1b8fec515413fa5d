"""The prediction task: which visits are predicted, and from which data."""

import datetime
import random
from collections import defaultdict
from dataclasses import dataclass, replace
from functools import cache

from epidemiology.symptom_forecast import VisitHistory
from epidemiology.symptom_forecast.features import LEAD_DAYS, Features, compute_features
from symptom_model.dataset import Dataset, VisitRecord

SEASON_MONTHS = range(3, 9)
MAX_VISIT_GAP_DAYS = 14
_PARTITION_SEED = 0


@dataclass(frozen=True)
class Example:
    """An eligible visit and its features, which are None if too little weather is known."""

    visit: VisitRecord
    features: Features | None


def select_eligible_visits(visits: list[VisitRecord]) -> list[VisitRecord]:
    """Return, in input order, the visits that could find a field's first symptoms of the year.

    Such a visit falls in `SEASON_MONTHS`, follows a visit to its field by 1 to `MAX_VISIT_GAP_DAYS`
    days, and follows no visit with symptoms to that field in the same year.
    """
    visited_days = {(visit.field_id, visit.date.toordinal()) for visit in visits}
    first_symptom_dates: dict[tuple[str, int], datetime.date] = defaultdict(lambda: datetime.date.max)
    for visit in visits:
        if visit.has_symptoms:
            key = (visit.field_id, visit.date.year)
            first_symptom_dates[key] = min(first_symptom_dates[key], visit.date)

    def has_recent_visit(visit: VisitRecord) -> bool:
        gaps = range(1, MAX_VISIT_GAP_DAYS + 1)
        return any((visit.field_id, visit.date.toordinal() - gap) in visited_days for gap in gaps)

    return [
        visit
        for visit in visits
        if visit.date.month in SEASON_MONTHS
        and visit.date <= first_symptom_dates[visit.field_id, visit.date.year]
        and has_recent_visit(visit)
    ]


def get_cutoff_date(visit: VisitRecord) -> datetime.date:
    """Return the last day whose data may be used to predict `visit`."""
    return visit.date - datetime.timedelta(days=LEAD_DAYS)


def build_examples(dataset: Dataset) -> list[Example]:
    visits_by_group: dict[str, list[VisitRecord]] = defaultdict(list)
    for visit in dataset.visits:
        visits_by_group[visit.group_id].append(visit)
    histories = {group_id: VisitHistory(visits) for group_id, visits in visits_by_group.items()}

    @cache
    def get_features(site_id: str, group_id: str, cutoff_date: datetime.date) -> Features | None:
        return compute_features(dataset.weather_by_site[site_id], histories[group_id], cutoff_date)

    return [
        Example(visit, get_features(visit.site_id, visit.group_id, get_cutoff_date(visit)))
        for visit in select_eligible_visits(dataset.visits)
    ]


def partition_groups(dataset: Dataset, field_count: int) -> Dataset:
    """Split each group's fields of each year into seeded random groups of at most `field_count`."""
    field_ids_by_season: dict[tuple[str, int], set[str]] = defaultdict(set)
    for visit in dataset.visits:
        field_ids_by_season[visit.group_id, visit.date.year].add(visit.field_id)

    generator = random.Random(_PARTITION_SEED)
    subgroup_ids = {}
    for (group_id, year), field_ids in sorted(field_ids_by_season.items()):
        for index, field_id in enumerate(generator.sample(sorted(field_ids), len(field_ids))):
            subgroup_ids[group_id, year, field_id] = f"{group_id}/{year}/{index // field_count}"

    visits = [
        replace(visit, group_id=subgroup_ids[visit.group_id, visit.date.year, visit.field_id])
        for visit in dataset.visits
    ]
    return replace(dataset, visits=visits)
