"""One unit's scoutings for one disease, on the time axis of the weather."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import date, timedelta

import numpy as np

from epidemiology.arrays import BoolArray
from epidemiology.diseases import Disease
from epidemiology.inputs import ScoutingVisit
from epidemiology.microclimate.season_weather import SeasonWeather

# Found symptoms count as a source of spores for this long. Design choice.
ACTIVE_SYMPTOM_DAYS = 21
# A device in a time zone east of the unit's dates today's scouting up to this much later.
TIME_ZONE_TOLERANCE = timedelta(days=1)


class ScoutingHistory:
    """The scoutings for `disease` up to today. Those for another disease say nothing about it."""

    def __init__(self, weather: SeasonWeather, scoutings: Iterable[ScoutingVisit], disease: Disease) -> None:
        visits = [
            replace(visit, date=weather.today) if visit.date > weather.today else visit
            for visit in scoutings
            if visit.disease == disease and visit.date <= weather.today + TIME_ZONE_TOLERANCE
        ]
        self._weather = weather
        self.symptom_dates = sorted({visit.date for visit in visits if visit.symptoms})
        self.clean_dates = sorted({visit.date for visit in visits if not visit.symptoms})
        self.last_date = max((visit.date for visit in visits), default=None)

    def find_recent_symptom_date(self, max_age_days: int) -> date | None:
        """Return the last date with symptoms, if it is at most `max_age_days` before today."""
        oldest_date = self._weather.today - timedelta(days=max_age_days)
        return max((found for found in self.symptom_dates if found >= oldest_date), default=None)

    def mark_symptom_hours(self, max_age_days: int) -> BoolArray:
        """Return the hours whose date is at most `max_age_days` after a date with symptoms."""
        days = self._weather.days
        has_symptoms = np.zeros(days.day_count, dtype=np.bool_)
        for symptom_date in self.symptom_dates:
            day_index = days.get_day_index(symptom_date)
            has_symptoms[max(day_index, 0) : max(day_index + max_age_days + 1, 0)] = True
        return np.repeat(has_symptoms, days.hour_counts)
