"""Predictions for examples, and the Markdown tables that summarise them."""

from collections.abc import Sequence

import numpy as np
from sklearn.metrics import brier_score_loss, roc_auc_score

from epidemiology.arrays import BoolArray, FloatArray
from epidemiology.symptom_forecast import SymptomLevel
from epidemiology.symptom_forecast.parameters import ModelParameters
from epidemiology.symptom_forecast.prediction import classify_probability, predict_symptom_probability
from symptom_model.examples import Example

WEATHER_MODEL_LABEL = "Model, weather only"
GROUP_MODEL_LABEL = "Model, group scouting"


def extract_labels(examples: Sequence[Example]) -> BoolArray:
    return np.array([example.visit.has_symptoms for example in examples], dtype=np.bool_)


def predict_examples(examples: Sequence[Example], parameters: ModelParameters) -> FloatArray:
    """Predict as production does. An example without features gets `parameters.base_rate`."""
    return np.array(
        [
            predict_symptom_probability(example.features, parameters)
            if example.features
            else parameters.base_rate
            for example in examples
        ]
    )


def predict_from_weather(examples: Sequence[Example], parameters: ModelParameters) -> FloatArray:
    """Predict as if no group had been scouted."""
    weather_examples = [
        Example(example.visit, {name: example.features[name] for name in parameters.weather_only.terms})
        if example.features
        else example
        for example in examples
    ]
    return predict_examples(weather_examples, parameters)


def format_auc(labels: BoolArray, scores: FloatArray) -> str:
    """Return "n/a" unless `labels` holds both outcomes."""
    return f"{roc_auc_score(labels, scores):.3f}" if 0 < labels.sum() < len(labels) else "n/a"


def format_calibration(labels: BoolArray, probabilities: FloatArray) -> str:
    levels = np.array([classify_probability(probability) for probability in probabilities])
    rows = [
        [level, str(mask.sum()), f"{probabilities[mask].mean():.3f}", f"{labels[mask].mean():.3f}"]
        for level in SymptomLevel
        if (mask := levels == level).any()
    ]
    table = format_table(["Level", "Visits", "Mean probability", "Share with symptoms"], rows)
    return f"{table}\nBrier score: {brier_score_loss(labels, probabilities, pos_label=True):.4f}"


def format_table(headers: list[str], rows: list[list[str]]) -> str:
    return "\n".join(f"| {' | '.join(row)} |" for row in [headers, ["---"] * len(headers), *rows])
