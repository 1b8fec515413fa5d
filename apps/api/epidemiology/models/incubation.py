"""The time from an infection to its first symptoms, for any disease."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
from msgspec import Struct

from epidemiology.arrays import CumulativeSeries, IntArray, create_rows
from epidemiology.hourly_weather import HOURS_PER_DAY

# Bounds the extrapolation in cold weather, where a rate may be 0. Design choice.
MAX_INCUBATION_HOURS = 60 * HOURS_PER_DAY
# Warm weather shortens the curative window to this share of the incubation. Design choice.
MAX_CURABLE_INCUBATION = 0.3


class IncubationSchedule(Struct, frozen=True):
    """When an infection that nothing stops passes each stage."""

    incurable_offset: int  # No ingredient cures it after this.
    earliest_symptom_offset: int
    latest_symptom_offset: int
    sporulation_offset: int  # `UNREACHED_OFFSET` if its lesions never bear spores.


@dataclass(frozen=True, slots=True)
class Incubation:
    """Symptoms are expected between the times at which the two series have each gained 1."""

    fastest: CumulativeSeries
    slowest: CumulativeSeries

    def create_schedules(
        self, infected_offsets: IntArray, find_sporulation_offsets: Callable[[IntArray], IntArray]
    ) -> list[IncubationSchedule]:
        """Return the schedule of an infection that completes at each of `infected_offsets`."""

        def find_progress_offsets(series: CumulativeSeries, progress: float) -> IntArray:
            offsets = series.find_offsets(infected_offsets, progress)
            return np.minimum(offsets, infected_offsets + MAX_INCUBATION_HOURS)

        earliest_symptom_offsets = find_progress_offsets(self.fastest, 1.0)
        return create_rows(
            IncubationSchedule,
            incurable_offset=find_progress_offsets(self.fastest, MAX_CURABLE_INCUBATION),
            earliest_symptom_offset=earliest_symptom_offsets,
            latest_symptom_offset=find_progress_offsets(self.slowest, 1.0),
            sporulation_offset=find_sporulation_offsets(earliest_symptom_offsets),
        )
