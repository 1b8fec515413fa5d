"""Rewrites context data in the user's units and the farm's local time, so the model converts nothing."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from accounts.models import UnitSystem
from sync.entities import Record
from weather.conversions import FAHRENHEIT, INCHES, MILES_PER_HOUR, Conversion


class Quantity(NamedTuple):
    metric_symbol: str
    us_symbol: str
    us_conversion: Conversion
    decimal_count: int


# A quantity's key ends in its metric unit. The first match wins, so "_kg_ha" precedes "_ha".
QUANTITIES_BY_SUFFIX = {
    "_kg_ha": Quantity("kg/ha", "lb/ac", Conversion(1.120851), 3),
    "_l_ha": Quantity("L/ha", "fl oz/ac", Conversion(0.073078), 3),
    "_ha": Quantity("ha", "ac", Conversion(0.404686), 2),
    "_c": Quantity("°C", "°F", FAHRENHEIT, 1),
    "_mm": Quantity("mm", "in", INCHES, 2),
    "_cm": Quantity("cm", "in", Conversion(2.54), 1),
    "_m": Quantity("m", "ft", Conversion(0.3048), 2),
    "_kmh": Quantity("km/h", "mph", MILES_PER_HOUR, 0),
}
TIME_SUFFIXES = ("_at", "_from", "_to", "_until", "time", "deadline")


@dataclass(frozen=True)
class Localizer:
    unit_system: str
    time_zone: ZoneInfo

    def localize_record(self, record: Record) -> Record:
        """Convert `record` recursively. Ids and empty values are dropped, to shorten the prompt."""
        return dict(
            self._localize_field(key, value)
            for key, value in record.items()
            if value not in (None, "", []) and key != "id" and not key.endswith("_id")
        )

    def _localize_field(self, key: str, value: Any) -> tuple[str, object]:
        if isinstance(value, dict):
            return key, self.localize_record(value)
        if isinstance(value, list):
            return key, [self.localize_record(item) if isinstance(item, dict) else item for item in value]
        if key.endswith(TIME_SUFFIXES):
            time = datetime.fromisoformat(value) if isinstance(value, str) else value
            return key, f"{time.astimezone(self.time_zone):%a %d %b %Y %H:%M}"
        if isinstance(value, date):
            return key, f"{value:%a %d %b %Y}"
        for suffix, quantity in QUANTITIES_BY_SUFFIX.items():
            if key.endswith(suffix):
                return key.removesuffix(suffix), self._format_quantity(value, quantity)
        return key, round(value, 3) if isinstance(value, float) else value

    def _format_quantity(self, metric_value: float, quantity: Quantity) -> str:
        if self.unit_system == UnitSystem.METRIC:
            return f"{round(metric_value, quantity.decimal_count):g} {quantity.metric_symbol}"
        us_value = metric_value / quantity.us_conversion.factor - quantity.us_conversion.offset
        return f"{round(us_value, quantity.decimal_count):g} {quantity.us_symbol}"
