"""Prints, as JSON, the engine's thresholds that the app quotes in its explanations.

`npm run generate:api` writes the output to the app, and `npm run lint:generated` checks it.
"""

import json
import math
import sys

import numpy as np

from epidemiology.advice import spray_windows
from epidemiology.host.scouting_history import ACTIVE_SYMPTOM_DAYS
from epidemiology.hourly_weather import HOUR
from epidemiology.ingredients.catalogue import INGREDIENT_CATALOGUE
from epidemiology.microclimate.season_weather import COVERAGE_WINDOW_HOURS, WET_HUMIDITY_PCT
from epidemiology.models import black_rot, botrytis, powdery_mildew
from epidemiology.models.actionability import MIN_ACTIONABLE_RAIN_MM
from epidemiology.models.disease_model import HIGH_FROM_SCORE, MEDIUM_FROM_SCORE
from epidemiology.models.downy_mildew.infection import DEGREE_HOUR_SCALE

# The temperatures at which the app gives examples of the wet hours that an infection needs.
MILD_TEMP_C = 20.0
COOL_TEMP_C = 10.0


def compute_botrytis_wet_hours(temp_c: float) -> int:
    """Return the whole wet hours at `temp_c` after which an infection is moderate."""
    initial_index, first_hour_index = botrytis.compute_broome_index(
        np.array([0.0, 1.0]), np.full(2, temp_c)
    ).tolist()
    required_gain = botrytis.BotrytisModel.severity_scale.moderate - initial_index
    return math.ceil(float(required_gain / (first_hour_index - initial_index)))


def compute_black_rot_wet_hours(temp_c: float) -> int:
    """Return the whole wet hours at `temp_c` after which an infection is moderate."""
    light_wet_hours = black_rot.compute_required_wet_hours(np.array([temp_c])).item()
    return math.ceil(light_wet_hours * black_rot.BlackRotModel.severity_scale.moderate)


def build_engine_thresholds() -> dict[str, object]:
    return {
        "mediumFromScore": MEDIUM_FROM_SCORE,
        "highFromScore": HIGH_FROM_SCORE,
        "wetHumidityPct": WET_HUMIDITY_PCT,
        "coverageWindowHours": COVERAGE_WINDOW_HOURS,
        "minActionableRainMm": MIN_ACTIONABLE_RAIN_MM,
        "activeSymptomDays": ACTIVE_SYMPTOM_DAYS,
        "minCoveredAreaPct": INGREDIENT_CATALOGUE.min_covered_area_pct,
        "downyMildew": {
            "mild": {
                "tempC": MILD_TEMP_C,
                "wetHours": math.ceil(DEGREE_HOUR_SCALE.moderate / MILD_TEMP_C),
            },
            "cool": {
                "tempC": COOL_TEMP_C,
                "wetHours": math.ceil(DEGREE_HOUR_SCALE.moderate / COOL_TEMP_C),
            },
            "flowering": {
                "tempC": MILD_TEMP_C,
                "wetHours": math.ceil(DEGREE_HOUR_SCALE.weak / MILD_TEMP_C),
            },
        },
        "powderyMildew": {
            "continuousHours": powdery_mildew.FAVOURABLE_CONTINUOUS_HOURS,
            "tempRangeC": powdery_mildew.FAVOURABLE_TEMP_RANGE_C,
            "actionableIndex": powdery_mildew.HIGH_INDEX,
        },
        "botrytis": {"tempC": MILD_TEMP_C, "wetHours": compute_botrytis_wet_hours(MILD_TEMP_C)},
        "blackRot": {"tempC": MILD_TEMP_C, "wetHours": compute_black_rot_wet_hours(MILD_TEMP_C)},
        "sprayWindow": {
            "maxWindSpeedKmh": spray_windows.MAX_WIND_SPEED_KMH,
            "maxTempC": spray_windows.MAX_SPRAY_TEMP_C,
            "dryingHours": spray_windows.DRYING_HOURS,
            "rainTimingMarginHours": spray_windows.RAIN_TIMING_MARGIN / HOUR,
        },
    }


if __name__ == "__main__":
    json.dump(build_engine_thresholds(), sys.stdout, indent=2)
