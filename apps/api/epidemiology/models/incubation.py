"""The time from an infection to its first symptoms, for any disease."""

from dataclasses import dataclass

from epidemiology.arrays import CumulativeSeries
from epidemiology.hourly_weather import HOURS_PER_DAY

# Bounds the extrapolation in cold weather, where a rate may be 0. Design choice.
MAX_INCUBATION_HOURS = 60 * HOURS_PER_DAY


@dataclass(frozen=True, slots=True)
class Incubation:
    """Symptoms are expected between the times at which the two series have each gained 1."""

    fastest: CumulativeSeries
    slowest: CumulativeSeries

    def find_progress_offset(self, infected_offset: float, progress: float) -> float:
        """Return when the share `progress` of the shortest incubation has passed."""
        offset = self.fastest.find_offset(infected_offset, progress)
        return min(offset, infected_offset + MAX_INCUBATION_HOURS)

    def find_symptom_offsets(self, infected_offset: float) -> tuple[float, float]:
        """Return the earliest and the latest offset of the first symptoms."""
        latest_offset = self.slowest.find_offset(infected_offset, 1.0)
        return (
            self.find_progress_offset(infected_offset, 1.0),
            min(latest_offset, infected_offset + MAX_INCUBATION_HOURS),
        )
