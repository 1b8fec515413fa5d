"""Survival of downy mildew sporangia (Blaeser & Weltzien 1979).

Both lifetimes are parabolas in the dryness of the air. Each is held at its minimum beyond the
vertex, where it would otherwise let sporangia live longer in hotter, drier air.
"""

import numpy as np

from epidemiology.arrays import CumulativeSeries, FloatArray, replace_unknown
from epidemiology.hourly_weather import HOURS_PER_DAY

ATTACHED_VERTEX_DRYNESS = 14.0
DETACHED_VERTEX_DRYNESS = 23.5


def compute_dryness(temp_c: FloatArray, rel_humidity_pct: FloatArray) -> FloatArray:
    """Return Rossi's proxy of the saturation deficit; 0 in an unknown hour, which is not dry."""
    return replace_unknown(temp_c * (1.0 - rel_humidity_pct / 100.0), 0.0)


def compute_attached_lifetime_days(dryness: FloatArray) -> FloatArray:
    """Return the lifetime of sporangia on a lesion."""
    clamped = np.clip(dryness, 0.0, ATTACHED_VERTEX_DRYNESS)
    return 9.27 - 1.12 * clamped + 0.04 * clamped**2


def compute_detached_lifetime_days(dryness: FloatArray) -> FloatArray:
    """Return the lifetime of detached sporangia, which Rossi applies to those of oospores."""
    clamped = np.clip(dryness, 0.0, DETACHED_VERTEX_DRYNESS)
    return 5.67 - 0.47 * clamped + 0.01 * clamped**2


def accumulate_mortality(lifetime_days: FloatArray) -> CumulativeSeries:
    """Return a series in which a batch of sporangia is dead once it has gained 1."""
    return CumulativeSeries(1.0 / (HOURS_PER_DAY * lifetime_days))
