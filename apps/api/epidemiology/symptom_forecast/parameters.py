"""The fitted logistic regressions and their JSON file."""

import json
import math
from dataclasses import asdict, dataclass
from pathlib import Path

from epidemiology.symptom_forecast.features import FeatureName, Features


@dataclass(frozen=True)
class Term:
    """One feature's coefficient, and its mean over the training visits."""

    coefficient: float
    training_mean: float


@dataclass(frozen=True)
class LogisticModel:
    """log-odds = intercept + Σ coefficient × (feature − training_mean)."""

    intercept: float
    terms: dict[FeatureName, Term]

    def compute_contributions(self, features: Features) -> dict[FeatureName, float]:
        """Return each feature's shift of the log-odds from those of the average training visit."""
        return {
            name: term.coefficient * (features[name].value - term.training_mean)
            for name, term in self.terms.items()
        }

    def predict_probability(self, features: Features) -> float:
        log_odds = self.intercept + sum(self.compute_contributions(features).values())
        return 1 / (1 + math.exp(-log_odds))


@dataclass(frozen=True)
class ModelParameters:
    """Both models, and the share of training visits that found first symptoms (`base_rate`)."""

    base_rate: float
    weather_only: LogisticModel
    weather_and_scouting: LogisticModel


def serialize_parameters(parameters: ModelParameters) -> str:
    return json.dumps(asdict(parameters), indent=2) + "\n"


def parse_parameters(text: str) -> ModelParameters:
    document = json.loads(text)

    def parse_model(key: str) -> LogisticModel:
        terms = {FeatureName(name): Term(**term) for name, term in document[key]["terms"].items()}
        return LogisticModel(document[key]["intercept"], terms)

    return ModelParameters(
        document["base_rate"], parse_model("weather_only"), parse_model("weather_and_scouting")
    )


SHIPPED_PARAMETERS_PATH = Path(__file__).with_name("parameters.json")
SHIPPED_PARAMETERS = parse_parameters(SHIPPED_PARAMETERS_PATH.read_text(encoding="utf-8"))
