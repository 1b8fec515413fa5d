"""Limits of each class of deposit. They are rules of advisory practice, not label values."""

from epidemiology.ingredients.types import DepositLimits

MINERAL_RAIN_LIMIT_MM = 20.0
CONTACT_RAIN_LIMIT_MM = 30.0

MINERAL_LIMITS = DepositLimits(rain_limit_mm=MINERAL_RAIN_LIMIT_MM, new_leaf_limit=3.0)  # Copper and sulphur.
CONTACT_LIMITS = DepositLimits(rain_limit_mm=CONTACT_RAIN_LIMIT_MM, new_leaf_limit=3.0)
PENETRANT_LIMITS = DepositLimits(rain_limit_mm=50.0, new_leaf_limit=3.0)
SYSTEMIC_LIMITS = DepositLimits(rain_limit_mm=None, new_leaf_limit=4.5)
UNKNOWN_LIMITS = DepositLimits(rain_limit_mm=25.0, new_leaf_limit=3.0)
