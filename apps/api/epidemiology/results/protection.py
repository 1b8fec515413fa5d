"""How well the logged treatments protect a unit."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from epidemiology.diseases import Disease


class ProtectionLimit(StrEnum):
    TIME = "time"  # The treatment's `protection_days`.
    RAIN = "rain"  # Wash-off.
    GROWTH = "growth"  # New, unsprayed leaves.
    AREA = "area"  # Under 90 % of the unit was treated, so protection was never effective.


class ProtectionState(StrEnum):
    UNTREATED = "untreated"  # No treatment of this season acts on the disease.
    EFFECTIVE = "effective"
    COMPROMISED = "compromised"  # Inside `protection_days`, but another limit has passed: amber.
    EXPIRED = "expired"  # `protection_days` have passed.


@dataclass(frozen=True, slots=True, kw_only=True)
class ProtectionWindow:
    """The time during which one treatment protects against one disease."""

    disease: Disease
    treatment_id: UUID | None
    starts_at: datetime  # The application.
    ends_at: datetime  # End of effective protection, by the forecast; `starts_at` for AREA.
    nominal_ends_at: datetime  # `starts_at` plus `protection_days`.
    limit: ProtectionLimit  # The limit that sets `ends_at`.


@dataclass(frozen=True, slots=True, kw_only=True)
class ProtectionStatus:
    """Protection against one disease now. If UNTREATED, every optional field is None."""

    disease: Disease
    state: ProtectionState
    window: ProtectionWindow | None = None  # Its `limit` will come first, or has passed.
    days_left: float | None = None  # Until `window.nominal_ends_at`; at least 0.
    rain_since_mm: float | None = None  # From the application to now.
    rain_limit_mm: float | None = None  # None if rain does not remove the ingredient.
    rain_left_mm: float | None = None  # At least 0; None without a rain limit.
    new_leaves: float | None = None  # Per shoot, from the application to now.
    new_leaf_limit: float | None = None  # None from fruit set, and for Botrytis.
    new_leaves_left: float | None = None  # At least 0; None without a leaf limit.
    covered_area_pct: int | None = None  # Share of the unit, adding passes within 48 h.
