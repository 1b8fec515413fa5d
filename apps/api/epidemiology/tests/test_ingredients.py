import pytest

from epidemiology.diseases import Disease
from epidemiology.ingredients.catalogue import INGREDIENT_CATALOGUE
from epidemiology.ingredients.matching import (
    find_ingredient_effect,
    match_ingredients,
    normalize_ingredient_text,
)
from epidemiology.ingredients.types import DepositLimits


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Copper hydroxide 50%", ["Copper"]),
        ("copper sulphate", ["Copper"]),
        ("Bouillie bordelaise", ["Copper"]),
        ("SULFUR 80WG", ["Sulphur"]),
        ("Fosétyl-Al", ["Fosetyl-aluminium"]),
        ("Métalaxyl-M+folpel", ["Folpet", "Metalaxyl-M"]),
        ("cyprodinil / fludioxonil", ["Fludioxonil", "Cyprodinil"]),
        ("métirame", ["Metiram"]),
        ("orange oil", []),
        ("", []),
    ],
)
def test_common_spellings_and_mixtures_are_recognised(text, expected):
    assert [ingredient.name for ingredient in match_ingredients(text)] == expected


@pytest.mark.parametrize("ingredient", INGREDIENT_CATALOGUE.ingredients, ids=lambda entry: entry.name)
def test_a_name_and_its_aliases_match_only_their_own_ingredient(ingredient):
    assert {match_ingredients(text) for text in (ingredient.name, *ingredient.aliases)} == {(ingredient,)}


def test_every_alias_is_normalised():
    aliases = [alias for ingredient in INGREDIENT_CATALOGUE.ingredients for alias in ingredient.aliases]

    assert [alias for alias in aliases if alias != normalize_ingredient_text(alias)] == []


def test_only_multi_site_ingredients_and_phosphonates_lack_a_resistance_group():
    frac_codes = {ingredient.frac_code for ingredient in INGREDIENT_CATALOGUE.ingredients}
    grouped_codes = {code for group in INGREDIENT_CATALOGUE.resistance_groups for code in group.frac_codes}

    assert frac_codes - grouped_codes == {"M01", "M02", "M03", "M04", "M09", "NC", "P07"}


@pytest.mark.parametrize(
    ("text", "target", "expected"),
    [
        ("sulphur", Disease.DOWNY_MILDEW, ["powdery_mildew"]),
        ("copper", None, ["downy_mildew"]),
        ("copper", Disease.BLACK_ROT, ["downy_mildew", "black_rot"]),
        ("copper + sulphur", Disease.DOWNY_MILDEW, ["downy_mildew", "powdery_mildew"]),
        ("orange oil", Disease.BOTRYTIS, ["botrytis"]),
        ("orange oil", None, []),
    ],
)
def test_a_treatment_acts_on_what_its_ingredients_cover(text, target, expected):
    assert [disease for disease in Disease if find_ingredient_effect(text, target, disease)] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("copper + metalaxyl", DepositLimits(None, 4.5)),
        ("copper + penconazole", DepositLimits(20, 3)),
        ("orange oil", DepositLimits(25, 3)),
    ],
)
def test_the_limits_are_those_of_the_most_durable_ingredient_that_acts(text, expected):
    assert find_ingredient_effect(text, Disease.DOWNY_MILDEW, Disease.DOWNY_MILDEW).deposit_limits == expected
