"""Conversions to the metric units in which weather is stored."""

from typing import NamedTuple


class Conversion(NamedTuple):
    """A linear conversion: `(value + offset) * factor`."""

    factor: float = 1
    offset: float = 0

    def to_metric(self, value: float) -> float:
        return (value + self.offset) * self.factor


IDENTITY = Conversion()
FAHRENHEIT = Conversion(factor=5 / 9, offset=-32)
INCHES = Conversion(factor=25.4)
MILES_PER_HOUR = Conversion(factor=1.609344)
METRES_PER_SECOND = Conversion(factor=3.6)
KNOTS = Conversion(factor=1.852)
