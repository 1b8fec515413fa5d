"""Formats values for a push, in the user's units of measure and the farm's time zone."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from accounts.models import UnitSystem
from epidemiology.diseases import Disease
from weather.conversions import INCHES

DISEASE_NAMES = {
    Disease.DOWNY_MILDEW: "downy mildew",
    Disease.POWDERY_MILDEW: "powdery mildew",
    Disease.BOTRYTIS: "Botrytis",
    Disease.BLACK_ROT: "black rot",
}


@dataclass(frozen=True, slots=True)
class PushFormatter:
    unit_system: str
    time_zone: ZoneInfo

    def format_rain(self, rain_mm: float) -> str:
        if self.unit_system == UnitSystem.US:
            return f"{rain_mm / INCHES.factor:.2f} in"
        return f"{rain_mm:.0f} mm"

    def format_time(self, time: datetime) -> str:
        """Name the weekday instead of "today", because a notification may be read a day later."""
        return f"{time.astimezone(self.time_zone):%a %H:%M}"

    def format_date(self, time: datetime) -> str:
        local_time = time.astimezone(self.time_zone)
        return f"{local_time:%a} {local_time.day} {local_time:%b}"


def format_diseases(diseases: Iterable[Disease]) -> str:
    return join_names([DISEASE_NAMES[disease] for disease in diseases])


def join_names(names: Sequence[str]) -> str:
    """Return "A", "A and B" or "A, B and C"."""
    return " and ".join(filter(None, [", ".join(names[:-1]), *names[-1:]]))


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]
