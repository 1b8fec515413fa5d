"""Inputs of the symptom forecast: daily weather and the visits of one scouting group."""

import datetime
from bisect import bisect_right
from collections.abc import Iterable
from dataclasses import dataclass
from operator import attrgetter

from epidemiology.arrays import FloatArray


@dataclass(frozen=True)
class DailyWeather:
    """Consecutive local days from `start_date`. NaN marks an unknown value."""

    start_date: datetime.date
    mean_temp_c: FloatArray
    rain_mm: FloatArray


@dataclass(frozen=True)
class FieldVisit:
    """One scouting of one field for downy mildew."""

    field_id: str
    date: datetime.date
    has_symptoms: bool


class VisitHistory:
    """The visits of the fields that share scouting results, indexed by date."""

    def __init__(self, visits: Iterable[FieldVisit] = ()) -> None:
        self._visits = sorted(visits, key=attrgetter("date"))
        self._dates = [visit.date for visit in self._visits]

    def select_window(self, end_date: datetime.date, day_count: int) -> list[FieldVisit]:
        """Return the visits of the `day_count` days that end on `end_date`, oldest first."""
        start_index = bisect_right(self._dates, end_date - datetime.timedelta(days=day_count))
        return self._visits[start_index : bisect_right(self._dates, end_date)]
