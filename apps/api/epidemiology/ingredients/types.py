"""Types of the ingredient catalogue, which the app also holds for its offline form warnings."""

from dataclasses import dataclass
from enum import StrEnum

from epidemiology.diseases import Disease


class IngredientMobility(StrEnum):
    CONTACT = "contact"  # Stays on the surface.
    PENETRANT = "penetrant"  # Wax-bound or translaminar.
    SYSTEMIC = "systemic"  # Moves into new growth.


@dataclass(frozen=True, slots=True)
class DepositLimits:
    """What ends effective protection before the treatment's `protection_days` have passed."""

    rain_limit_mm: float | None  # Rain since the application; None is no limit.
    new_leaf_limit: float | None  # New leaves per shoot, before fruit set; None is no limit.


@dataclass(frozen=True, slots=True)
class CurativeAction:
    disease: Disease
    window_hours: int  # Longest time from infection to an application that still cures it.


@dataclass(frozen=True, slots=True, kw_only=True)
class ActiveIngredient:
    name: str  # English display name, unique in the catalogue.
    # Lowercase ASCII words with single spaces. Typed text is normalised the same way (NFKD, marks
    # removed, lowercase, each run of characters outside a-z replaced by one space), and contains
    # the ingredient if it contains an alias as whole words.
    aliases: tuple[str, ...]
    frac_code: str  # Mode of action, by the Fungicide Resistance Action Committee.
    mobility: IngredientMobility
    deposit_limits: DepositLimits
    targets: tuple[Disease, ...]  # Protected against, whatever the treatment's target.
    partial_targets: tuple[Disease, ...] = ()  # Protected against only as the treatment's target.
    typical_protection_days: int  # A hint for the form; the label decides.
    curative_actions: tuple[CurativeAction, ...] = ()
    contains_copper: bool = False  # Counts towards the copper limits.
    withdrawn_in_eu: bool = False  # Recognised in records and never suggested.


@dataclass(frozen=True, slots=True, kw_only=True)
class ResistanceGroup:
    """Single-site modes of action whose uses are counted together per unit and season."""

    name: str  # English display name.
    frac_codes: tuple[str, ...]  # An ingredient whose code is in no group has no limit.
    season_limit: int  # Warn on a use beyond this count, and on two consecutive uses.


@dataclass(frozen=True, slots=True, kw_only=True)
class IngredientCatalogue:
    ingredients: tuple[ActiveIngredient, ...]
    resistance_groups: tuple[ResistanceGroup, ...]
    # Text without any recognised ingredient protects against its target within these limits.
    unknown_deposit_limits: DepositLimits
    min_covered_area_pct: float  # Share of the unit that effective protection needs.
    copper_annual_limit_kg_ha: float  # Copper metal: the yearly mean of the EU limit.
    copper_period_limit_kg_ha: float  # Copper metal over `copper_period_years`.
    copper_period_years: int
