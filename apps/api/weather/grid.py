"""The grid of cells, about 2 km wide, whose units share one forecast."""

import math
from typing import NamedTuple

_ROWS_PER_DEGREE = 55
_MAX_COLUMN_COUNT = 360 * _ROWS_PER_DEGREE


class GridPosition(NamedTuple):
    cell_id: int
    center_lat: float
    center_lon: float


def locate_grid_cell(lat: float, lon: float) -> GridPosition:
    """Return the cell that contains a position. Rows hold fewer cells towards the poles."""
    row = round((lat + 90) * _ROWS_PER_DEGREE)
    center_lat = row / _ROWS_PER_DEGREE - 90
    column_count = max(1, round(_MAX_COLUMN_COUNT * math.cos(math.radians(center_lat))))
    column = round((lon + 180) / 360 * column_count) % column_count
    center_lon = column / column_count * 360 - 180
    return GridPosition(row * _MAX_COLUMN_COUNT + column, round(center_lat, 4), round(center_lon, 4))
