"""A builder of weather and unit records. Every `hours` argument counts from the scenario's now."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import numpy as np

from epidemiology.diseases import Disease
from epidemiology.engine import evaluate_unit
from epidemiology.hourly_weather import HOUR, HourlyWeather, HourSource
from epidemiology.inputs import (
    AppliedTreatment,
    CanopyScan,
    GrowthObservation,
    PreviousEvent,
    ScoutingVisit,
    Site,
    UnitInputs,
    create_visit_history,
)
from epidemiology.season import get_local_date
from epidemiology.weather_analysis import WeatherAnalysis

# On this day the whole daylight hours at SITE run from 04:00 to 19:00 UTC, and the dark ones from
# 20:00 to 03:00.
NOW = datetime(2024, 6, 10, 8, tzinfo=UTC)
SITE = Site(46.4, 6.2, "Europe/Zurich")
SOUTHERN_SITE = Site(-34.9, 138.6, "Australia/Adelaide")
UNIT_ID = UUID(int=1)
UNIT_AREA_HA = 2.0
WEATHER_FIELDS = ("air_temp_c", "rel_humidity_pct", "rain_mm", "leaf_wetness_min", "wind_speed_kmh")


def shift_now(hours):
    return NOW + HOUR * hours


def create_array(*values):
    return np.array(values, dtype=np.float64)


class Scenario:
    """Dry, calm weather at a constant temperature, on a unit whose stage was entered a day ago."""

    def __init__(
        self,
        *,
        now=NOW,
        site=SITE,
        temp_c=15.0,
        bbch_stage=55,
        shoot_length_cm=None,
        past_days=60,
        monitored=(Disease.DOWNY_MILDEW,),
    ):
        self.now, self.site, self.monitored = now, site, monitored
        self.past_hours = past_days * 24
        hour_count = self.past_hours + 120
        defaults = zip(WEATHER_FIELDS, (temp_c, 60.0, 0.0, np.nan, 7.0), strict=True)
        self.series = {name: np.full(hour_count, float(value)) for name, value in defaults}
        self.series["substitute_rain_mm"] = np.full(hour_count, np.nan)
        is_past = np.arange(hour_count) < self.past_hours
        self.series["source"] = np.where(is_past, HourSource.STATION, HourSource.FORECAST)
        self.humidity_bias_pct = 0.0
        self.created_at = now - timedelta(days=365)
        self.observations = [GrowthObservation(now - timedelta(days=1), bbch_stage, shoot_length_cm)]
        self.treatments, self.scoutings, self.scans, self.previous_events = [], [], [], []

    def set_weather(self, hours, hour_count, **values):
        first_index = self.past_hours + hours
        for name, value in values.items():
            self.series[name][first_index : first_index + hour_count] = value
        return self

    def add_rain(self, hours, hour_count=10, rain_mm=10.0, **values):
        return self.set_weather(
            hours, hour_count, rain_mm=rain_mm / hour_count, rel_humidity_pct=97, **values
        )

    def add_dew(self, hours, hour_count, **values):
        return self.set_weather(hours, hour_count, rel_humidity_pct=95, **values)

    def remove_weather(self, hours, hour_count):
        return self.set_weather(
            hours, hour_count, source=HourSource.NONE, **dict.fromkeys(WEATHER_FIELDS, np.nan)
        )

    def add_treatment(self, hours, ingredient="copper hydroxide", target=Disease.DOWNY_MILDEW, **fields):
        fields = {"area_ha": UNIT_AREA_HA, "protection_days": 10} | fields
        self.treatments.append(AppliedTreatment(self.now + HOUR * hours, ingredient, target, **fields))
        return self

    def add_scouting(self, days_ago, *, symptoms, disease=Disease.DOWNY_MILDEW):
        scouting_date = get_local_date(self.site, self.now) - timedelta(days=days_ago)
        self.scoutings.append(ScoutingVisit(UNIT_ID, scouting_date, disease, symptoms))
        return self

    def add_scan(self, days_ago, *, stress_flag):
        self.scans.append(CanopyScan(self.now - timedelta(days=days_ago), stress_flag))
        return self

    def store_events(self, events):
        self.previous_events = [PreviousEvent.from_event(event) for event in events]
        return self

    def analyze_weather(self, hours=0):
        start = self.now - HOUR * self.past_hours
        hourly = HourlyWeather(start=start, humidity_bias_pct=self.humidity_bias_pct, **self.series)
        return WeatherAnalysis(hourly, self.site, self.now + HOUR * hours)

    def create_unit(self):
        return UnitInputs(
            unit_id=UNIT_ID,
            area_ha=UNIT_AREA_HA,
            created_at=self.created_at,
            growth_observations=self.observations,
            treatments=self.treatments,
            scoutings=self.scoutings,
            farm_visits=create_visit_history(self.scoutings),
            scans=self.scans,
            monitored_diseases=self.monitored,
            previous_events=self.previous_events,
        )

    def evaluate_unit(self, hours=0):
        return evaluate_unit(self.analyze_weather(hours), self.create_unit())

    def get_assessment(self, disease=Disease.DOWNY_MILDEW):
        return self.evaluate_unit().risk.assessments[list(Disease).index(disease)]

    def get_protection(self, disease=Disease.DOWNY_MILDEW):
        return self.evaluate_unit().risk.protection[list(Disease).index(disease)]

    def get_advice(self, hours=0):
        return self.evaluate_unit(hours).risk.advice

    def get_events(self, hours=0):
        return self.evaluate_unit(hours).infection_events

    def get_only_event(self, hours=0):
        [event] = self.get_events(hours)
        return event
