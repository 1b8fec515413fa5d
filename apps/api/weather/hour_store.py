"""Reads and writes ranges of hourly records in the packed day rows."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from typing import Any

import numpy as np

from epidemiology.hourly_weather import HOURS_PER_DAY
from weather.hours import FORECAST_HOUR, STATION_HOUR, HourRecords, create_unknown_hours
from weather.models import ForecastDay, StationDay

# The primary key of a `Station` or a `GridCell`.
SourceId = Any


@dataclass(frozen=True)
class HourStore:
    day_model: type[StationDay] | type[ForecastDay]
    record_type: np.dtype[np.void]

    def load_hours(self, source_ids: Collection[SourceId], hours: range) -> dict[SourceId, HourRecords]:
        """Return one record per hour for each source, in one query. Absent hours are unknown."""
        days, window = _align_to_days(hours)
        return {
            source_id: day_records.ravel()[window]
            for source_id, day_records in self._load_days(source_ids, days).items()
        }

    def store_hours(
        self, records: Mapping[SourceId, HourRecords], hours: range, revisions: Mapping[SourceId, int]
    ) -> None:
        """Overwrite `hours` of each source, writing only the days that change.

        The caller holds the row lock of every source.
        """
        days, window = _align_to_days(hours)
        rows: list[Any] = []
        for source_id, stored_days in self._load_days(records.keys(), days).items():
            new_days = stored_days.copy()
            new_days.ravel()[window] = records[source_id]
            rows += [
                self.day_model(
                    source_id=source_id,
                    day_number=day_number,
                    revision=revisions[source_id],
                    records=new_day.tobytes(),
                )
                for day_number, stored_day, new_day in zip(days, stored_days, new_days, strict=True)
                if new_day.tobytes() != stored_day.tobytes()
            ]
        self.day_model.objects.bulk_create(
            rows,
            batch_size=1000,
            update_conflicts=True,
            unique_fields=["source_id", "day_number"],
            update_fields=["revision", "records"],
        )

    def find_first_changed_hour(self, source_id: SourceId, revision: int, hours: range) -> int:
        """Return the first of `hours` whose day changed after `revision`, else the last of `hours`."""
        days, _ = _align_to_days(hours)
        changed_days = self.day_model.objects.filter(
            source_id=source_id, day_number__gte=days.start, revision__gt=revision
        )
        day_number = changed_days.order_by("day_number").values_list("day_number", flat=True).first()
        first_hour = hours[-1] if day_number is None else day_number * HOURS_PER_DAY
        return min(max(first_hour, hours.start), hours[-1])

    def _load_days(self, source_ids: Collection[SourceId], days: range) -> dict[SourceId, HourRecords]:
        """Return an array of shape (day, hour of day) for each source."""
        unknown_day = create_unknown_hours(HOURS_PER_DAY, self.record_type).tobytes()
        packed_days = {source_id: [unknown_day] * len(days) for source_id in source_ids}
        rows = self.day_model.objects.filter(
            source_id__in=source_ids, day_number__gte=days.start, day_number__lt=days.stop
        )
        for source_id, day_number, packed_day in rows.values_list("source_id", "day_number", "records"):
            packed_days[source_id][day_number - days.start] = bytes(packed_day)
        return {
            source_id: np.frombuffer(bytearray().join(parts), self.record_type).reshape(-1, HOURS_PER_DAY)
            for source_id, parts in packed_days.items()
        }


def _align_to_days(hours: range) -> tuple[range, slice]:
    """Return the day numbers that contain `hours`, and the position of `hours` within those days."""
    days = range(hours.start // HOURS_PER_DAY, (hours.stop - 1) // HOURS_PER_DAY + 1)
    offset = hours.start % HOURS_PER_DAY
    return days, slice(offset, offset + len(hours))


STATION_HOURS = HourStore(StationDay, STATION_HOUR)
FORECAST_HOURS = HourStore(ForecastDay, FORECAST_HOUR)
