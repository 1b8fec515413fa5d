from collections import Counter
from datetime import date

import numpy as np
import pytest

from symptom_model.dataset import Dataset, SiteWeather, VisitRecord
from symptom_model.examples import build_examples, partition_groups, select_eligible_visits


def build_visit(iso_date, has_symptoms=False, field_id="north", group_id="valley"):
    return VisitRecord(field_id, date.fromisoformat(iso_date), has_symptoms, group_id, "site")


def compute_features_for_15_may(other_visits=(), rain_date=None):
    start_date = date(2020, 1, 1)
    weather = SiteWeather(start_date, np.full(200, 18.0), np.zeros(200), np.full(200, 70.0))
    if rain_date:
        weather.rain_mm[(rain_date - start_date).days] = 25
    visits = [build_visit("2020-05-10"), build_visit("2020-05-15"), *other_visits]
    [example] = build_examples(Dataset(visits, {"site": weather}))
    return example.features


@pytest.mark.parametrize(
    ("previous_date", "visit_date", "expected_count"),
    [
        ("2020-05-14", "2020-05-15", 1),
        ("2020-05-01", "2020-05-15", 1),
        ("2020-04-30", "2020-05-15", 0),
        ("2020-05-15", "2020-05-15", 0),
        ("2020-02-25", "2020-03-01", 1),
        ("2020-08-25", "2020-09-01", 0),
    ],
)
def test_eligible_visit_is_in_season_and_follows_a_recent_visit(previous_date, visit_date, expected_count):
    assert (
        len(select_eligible_visits([build_visit(visit_date), build_visit(previous_date)])) == expected_count
    )


def test_field_is_ineligible_after_its_first_symptoms_until_the_next_year():
    visits = [
        build_visit("2020-05-01"),
        build_visit("2020-05-08", has_symptoms=True),
        build_visit("2020-05-15"),
        build_visit("2021-05-01"),
        build_visit("2021-05-08"),
    ]

    assert [str(visit.date) for visit in select_eligible_visits(visits)] == ["2020-05-08", "2021-05-08"]


@pytest.mark.parametrize(("day", "expected_rain_mm"), [(8, 25), (9, 0), (15, 0)])
def test_weather_younger_than_7_days_is_not_used(day, expected_rain_mm):
    features = compute_features_for_15_may(rain_date=date(2020, 5, day))

    assert features["rain"].observed_quantity == expected_rain_mm


@pytest.mark.parametrize(
    ("iso_date", "group_id", "is_used"),
    [("2020-05-08", "valley", True), ("2020-05-09", "valley", False), ("2020-05-08", "hills", False)],
)
def test_only_the_groups_visits_of_at_least_7_days_ago_are_used(iso_date, group_id, is_used):
    features = compute_features_for_15_may([build_visit(iso_date, True, "south", group_id)])

    assert ("symptom_share" in features) is is_used


def test_partition_limits_the_group_size():
    visits = [build_visit("2020-05-01", field_id=f"field-{index}") for index in range(12)]

    partitioned = partition_groups(Dataset(visits, {}), field_count=5)

    assert sorted(Counter(visit.group_id for visit in partitioned.visits).values()) == [2, 5, 5]
