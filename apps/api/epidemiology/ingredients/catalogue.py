"""The ingredient catalogue. The product label and national law override it."""

from functools import cache

from epidemiology.diseases import Disease
from epidemiology.ingredients.contact import CONTACT_INGREDIENTS
from epidemiology.ingredients.deposit_limits import UNKNOWN_LIMITS
from epidemiology.ingredients.penetrant import PENETRANT_INGREDIENTS
from epidemiology.ingredients.systemic import SYSTEMIC_INGREDIENTS
from epidemiology.ingredients.types import IngredientCatalogue, ResistanceGroup

# Season limits of the French national resistance note (2018) and, for code 49, of FRAC.
RESISTANCE_GROUPS = (
    ResistanceGroup(name="DMI", frac_codes=("3",), season_limit=2),
    ResistanceGroup(name="Phenylamide", frac_codes=("4",), season_limit=2),
    ResistanceGroup(name="Spiroxamine", frac_codes=("5",), season_limit=2),
    ResistanceGroup(name="SDHI", frac_codes=("7",), season_limit=2),
    ResistanceGroup(name="Anilinopyrimidine", frac_codes=("9",), season_limit=1),
    ResistanceGroup(name="QoI", frac_codes=("11",), season_limit=1),
    ResistanceGroup(name="Phenylpyrrole", frac_codes=("12",), season_limit=1),
    ResistanceGroup(name="Azanaphthalene", frac_codes=("13",), season_limit=2),
    ResistanceGroup(name="Fenhexamid", frac_codes=("17",), season_limit=1),
    ResistanceGroup(name="QiI and QoSI", frac_codes=("21", "45"), season_limit=2),
    ResistanceGroup(name="Zoxamide", frac_codes=("22",), season_limit=2),
    ResistanceGroup(name="Cymoxanil", frac_codes=("27",), season_limit=2),
    ResistanceGroup(name="CAA", frac_codes=("40",), season_limit=2),
    ResistanceGroup(name="Fluopicolide", frac_codes=("43",), season_limit=1),
    ResistanceGroup(name="Oxathiapiprolin", frac_codes=("49",), season_limit=2),
    ResistanceGroup(name="Metrafenone", frac_codes=("50",), season_limit=2),
    ResistanceGroup(name="Cyflufenamid", frac_codes=("U06",), season_limit=2),
)

INGREDIENT_CATALOGUE = IngredientCatalogue(
    ingredients=(*CONTACT_INGREDIENTS, *PENETRANT_INGREDIENTS, *SYSTEMIC_INGREDIENTS),
    resistance_groups=RESISTANCE_GROUPS,
    unknown_deposit_limits=UNKNOWN_LIMITS,
    min_covered_area_pct=90.0,
    # Regulation (EU) 2018/1981.
    copper_annual_limit_kg_ha=4.0,
    copper_period_limit_kg_ha=28.0,
    copper_period_years=7,
)


@cache
def get_longest_curative_window_hours(disease: Disease) -> int | None:
    """Return the window of the best curative ingredient, or None if nothing cures `disease`."""
    windows_hours = [
        action.window_hours
        for ingredient in INGREDIENT_CATALOGUE.ingredients
        for action in ingredient.curative_actions
        if action.disease == disease
    ]
    return max(windows_hours, default=None)
