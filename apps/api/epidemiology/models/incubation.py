"""The time from an infection to its first symptoms and spores, for any disease."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from epidemiology.arrays import CumulativeSeries, FloatArray, IntArray
from epidemiology.hourly_weather import HOURS_PER_DAY

# Bounds the extrapolation in cold weather, where a rate may be 0. Design choice.
MAX_INCUBATION_HOURS = 60.0 * HOURS_PER_DAY
# Warm weather shortens the curative window to this share of the incubation. Design choice.
MAX_CURABLE_INCUBATION = 0.3


class IncubationSchedules(NamedTuple):
    """A table of when infections that nothing stops pass each stage. NaN is a stage that is never reached."""

    incurable_offsets: FloatArray  # No ingredient cures the infection after this.
    earliest_symptom_offsets: FloatArray
    latest_symptom_offsets: FloatArray


class Sporulations(NamedTuple):
    """A table of the nights on which any active lesion bears a batch of spores. Each column ascends."""

    start_offsets: IntArray  # The lesion must exist by then.
    completed_offsets: IntArray
    death_offsets: IntArray  # `UNREACHED_OFFSET` if the batch outlives the series.


@dataclass(frozen=True, slots=True)
class Incubation:
    """Symptoms are expected between the times at which the two series have each gained 1."""

    fastest: CumulativeSeries
    slowest: CumulativeSeries

    def create_schedules(self, infected_offsets: IntArray) -> IncubationSchedules:
        limits = infected_offsets + MAX_INCUBATION_HOURS

        def find_progress_offsets(series: CumulativeSeries, progress: float) -> FloatArray:
            return np.asarray(np.minimum(limits, series.find_offsets(infected_offsets, progress)))

        return IncubationSchedules(
            incurable_offsets=find_progress_offsets(self.fastest, MAX_CURABLE_INCUBATION),
            earliest_symptom_offsets=find_progress_offsets(self.fastest, 1.0),
            latest_symptom_offsets=find_progress_offsets(self.slowest, 1.0),
        )
