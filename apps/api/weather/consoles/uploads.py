"""Parser of the parameters that Ecowitt, Ambient and Weather Underground uploads share."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime

from weather.consoles.rain_counters import BUCKET_COUNTERS, PIEZO_COUNTERS
from weather.conversions import FAHRENHEIT, INCHES
from weather.readings import AIR_TEMPERATURE, HUMIDITY

LEAF_WETNESS_NAMES = (*(f"leafwetness_ch{channel}" for channel in range(1, 9)), "leafwetness", "leafwetness1")
# Older Fine Offset firmware sends these in millimetres.
_METRIC_COUNTER_NAMES = {"yearlyrain", "monthlyrain", "weeklyrain", "dailyrain"}
# A counter at or above this value is a sentinel (9999, 32767, 65535).
_COUNTER_SENTINEL = 9999


class UploadTimeError(ValueError):
    """The `dateutc` parameter is not a time."""


@dataclass(frozen=True)
class ConsoleUpload:
    """One upload in metric units; NaN is an absent value. Sentinel temperatures are kept."""

    time: datetime
    air_temp_c: float
    rel_humidity_pct: float
    # Instantaneous, on the sensor's own scale.
    leaf_wetness_level: float
    rain_counters_mm: dict[str, float]

    @property
    def is_outdoor_sensor_lost(self) -> bool:
        return not (
            AIR_TEMPERATURE.minimum <= self.air_temp_c <= AIR_TEMPERATURE.maximum
            or HUMIDITY.minimum <= self.rel_humidity_pct <= HUMIDITY.maximum
        )


def parse_console_upload(parameters: Mapping[str, str], received_at: datetime) -> ConsoleUpload:
    """Raises `UploadTimeError` if `dateutc` is present and malformed."""
    air_temp_c = FAHRENHEIT.to_metric(_read_number(parameters, "tempf"))
    counters = {name: _read_number(parameters, name) for name in BUCKET_COUNTERS.names + PIEZO_COUNTERS.names}
    return ConsoleUpload(
        time=_parse_upload_time(parameters.get("dateutc", "").strip(), received_at),
        air_temp_c=_read_number(parameters, "outtemp") if math.isnan(air_temp_c) else air_temp_c,
        rel_humidity_pct=_read_number(parameters, "humidity", "outhumi"),
        leaf_wetness_level=_read_number(parameters, *LEAF_WETNESS_NAMES),
        rain_counters_mm={
            name: value if name in _METRIC_COUNTER_NAMES else round(INCHES.to_metric(value), 4)
            for name, value in counters.items()
            if 0 <= value < _COUNTER_SENTINEL
        },
    )


def _read_number(parameters: Mapping[str, str], *names: str) -> float:
    """Return the first numeric parameter among `names`, or NaN."""
    for name in names:
        try:
            return float(parameters[name])
        except (KeyError, ValueError):
            continue
    return math.nan


def _parse_upload_time(text: str, received_at: datetime) -> datetime:
    if text.lower() in {"", "now"}:
        return received_at.replace(microsecond=0)
    try:
        # strptime also accepts the unpadded fields that some firmware sends.
        return datetime.strptime(text.replace("+", " "), "%Y-%m-%d %H:%M:%S").replace(tzinfo=UTC)
    except ValueError as error:
        raise UploadTimeError('dateutc must be "now" or "YYYY-MM-DD HH:MM:SS" in UTC.') from error
