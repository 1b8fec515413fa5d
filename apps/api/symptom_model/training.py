"""Fitting both logistic regressions."""

from collections.abc import Sequence

import numpy as np
from django.core.management import CommandError
from sklearn.linear_model import LogisticRegression

from epidemiology.symptom_forecast.features import FeatureName, Features
from epidemiology.symptom_forecast.parameters import LogisticModel, ModelParameters, Term
from epidemiology.symptom_forecast.prediction import has_scouting_features
from symptom_model.examples import Example

# A typical farm. The scouting model is also trained on groups of this size, because in production
# the group is one farm, while the groups of the training data hold up to 120 fields.
FARM_FIELD_COUNT = 5
WEATHER_FEATURE_NAMES = (
    FeatureName.INFECTION_DAYS,
    FeatureName.RAIN,
    FeatureName.CANOPY_GROWTH,
    FeatureName.CANOPY_AGE,
)
# Stronger than scikit-learn's default, because the visits of one site and week are not independent.
_INVERSE_REGULARIZATION = 0.3
_DECIMAL_COUNT = 4


def fit_parameters(examples: Sequence[Example], farm_examples: Sequence[Example]) -> ModelParameters:
    """Fit on `examples`, and on the same visits in groups of `FARM_FIELD_COUNT` (`farm_examples`)."""
    weather_rows = _extract_rows(examples)
    scouting_rows = [
        row for row in weather_rows + _extract_rows(farm_examples) if has_scouting_features(row[0])
    ]
    return ModelParameters(
        weather_only=_fit_model(weather_rows, WEATHER_FEATURE_NAMES),
        weather_and_scouting=_fit_model(scouting_rows, tuple(FeatureName)),
        base_rate=round(sum(label for _, label in weather_rows) / len(weather_rows), _DECIMAL_COUNT),
    )


class InsufficientDataError(CommandError):
    """The training rows lack one of the two outcomes."""


def _extract_rows(examples: Sequence[Example]) -> list[tuple[Features, bool]]:
    return [(example.features, example.visit.has_symptoms) for example in examples if example.features]


def _fit_model(rows: list[tuple[Features, bool]], feature_names: Sequence[FeatureName]) -> LogisticModel:
    labels = [label for _, label in rows]
    if len(set(labels)) < 2:
        raise InsufficientDataError(
            f"Training needs eligible visits with and without symptoms; {sum(labels)} of {len(labels)} "
            "have symptoms."
        )

    matrix = np.array([[features[name].value for name in feature_names] for features, _ in rows])
    means = matrix.mean(axis=0).round(_DECIMAL_COUNT)
    regression = LogisticRegression(C=_INVERSE_REGULARIZATION, solver="newton-cholesky")
    regression.fit(matrix - means, labels)
    coefficients = regression.coef_[0].round(_DECIMAL_COUNT)
    return LogisticModel(
        intercept=round(float(regression.intercept_[0]), _DECIMAL_COUNT),
        terms={
            name: Term(float(coefficient), float(mean))
            for name, coefficient, mean in zip(feature_names, coefficients, means, strict=True)
        },
    )
