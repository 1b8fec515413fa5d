"""The diseases that the engine models."""

from enum import StrEnum


class Disease(StrEnum):
    DOWNY_MILDEW = "downy_mildew"  # Plasmopara viticola
    POWDERY_MILDEW = "powdery_mildew"  # Erysiphe necator
    BOTRYTIS = "botrytis"  # Botrytis cinerea
    BLACK_ROT = "black_rot"  # Phyllosticta ampelicida


DEFAULT_MONITORED_DISEASES = (Disease.DOWNY_MILDEW, Disease.POWDERY_MILDEW)
# Their infection events raise no alert.
DISEASES_ALERTED_BY_LEVEL_ONLY = frozenset({Disease.POWDERY_MILDEW})
