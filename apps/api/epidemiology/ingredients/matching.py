"""Recognise the active ingredients in typed text, and what they do against a disease."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from epidemiology.diseases import Disease
from epidemiology.ingredients.catalogue import INGREDIENT_CATALOGUE
from epidemiology.ingredients.types import ActiveIngredient, DepositLimits


@dataclass(frozen=True, slots=True)
class IngredientEffect:
    """The combined action of a product's ingredients on one disease."""

    deposit_limits: DepositLimits
    curative_window_hours: int | None


def normalize_ingredient_text(text: str) -> str:
    """Return `text` as lowercase ASCII words separated by single spaces."""
    decomposed = unicodedata.normalize("NFKD", text)
    unmarked = "".join(letter for letter in decomposed if not unicodedata.combining(letter))
    return re.sub(r"[^a-z]+", " ", unmarked.lower()).strip()


def match_ingredients(text: str) -> tuple[ActiveIngredient, ...]:
    """Return the catalogue's ingredients that have an alias in `text` as whole words."""
    padded_text = f" {normalize_ingredient_text(text)} "
    return tuple(
        ingredient
        for ingredient in INGREDIENT_CATALOGUE.ingredients
        if any(f" {alias} " in padded_text for alias in ingredient.aliases)
    )


@lru_cache(maxsize=4096)
def find_ingredient_effect(
    text: str, target_disease: Disease | None, disease: Disease
) -> IngredientEffect | None:
    """Return the effect on `disease` of the ingredients in `text`, or None if there is none.

    Unrecognised text acts on `target_disease` only. A mixture lasts as long as its most durable
    component that acts on `disease`.
    """
    is_target = disease == target_disease
    ingredients = match_ingredients(text)
    if not ingredients and is_target:
        return IngredientEffect(INGREDIENT_CATALOGUE.unknown_deposit_limits, None)
    active_ingredients = [
        ingredient
        for ingredient in ingredients
        if disease in ingredient.targets or (is_target and disease in ingredient.partial_targets)
    ]
    if not active_ingredients:
        return None
    limits = [ingredient.deposit_limits for ingredient in active_ingredients]
    curative_windows_hours = [
        action.window_hours
        for ingredient in active_ingredients
        for action in ingredient.curative_actions
        if action.disease == disease
    ]
    return IngredientEffect(
        DepositLimits(
            rain_limit_mm=_select_highest_limit([limit.rain_limit_mm for limit in limits]),
            new_leaf_limit=_select_highest_limit([limit.new_leaf_limit for limit in limits]),
        ),
        max(curative_windows_hours, default=None),
    )


def _select_highest_limit(limits: Sequence[float | None]) -> float | None:
    """Return the highest of `limits`, where None is unlimited."""
    return None if None in limits else max(limit for limit in limits if limit is not None)
