"""Cross-validation of the training procedure, beside the baselines."""

from collections.abc import Iterable
from itertools import compress

import numpy as np
from sklearn.linear_model import LogisticRegression

from epidemiology.arrays import BoolArray, FloatArray
from symptom_model.baselines import score_baselines
from symptom_model.dataset import Dataset
from symptom_model.examples import build_examples, partition_groups
from symptom_model.scoring import (
    GROUP_MODEL_LABEL,
    WEATHER_MODEL_LABEL,
    extract_labels,
    format_auc,
    format_calibration,
    format_table,
    predict_examples,
    predict_from_weather,
)
from symptom_model.training import FARM_FIELD_COUNT, fit_parameters

_FARM_MODEL_LABEL = f"Model, groups of {FARM_FIELD_COUNT} fields"

ScoresByPredictor = dict[str, FloatArray]


class CrossValidator:
    """Scores the eligible visits of a dataset with models that were fitted without them."""

    def __init__(self, dataset: Dataset) -> None:
        self._examples = build_examples(dataset)
        self._farm_examples = build_examples(partition_groups(dataset, FARM_FIELD_COUNT))
        self._field_examples = build_examples(partition_groups(dataset, 1))
        self.visits = [example.visit for example in self._examples]
        self.labels = extract_labels(self._examples)
        self._baseline_scores = score_baselines(dataset, self.visits)

    def score_folds(self, test_masks: Iterable[BoolArray]) -> ScoresByPredictor:
        """Fit on the complement of each mask and score the mask. Other visits get NaN."""
        scores = dict(self._baseline_scores)
        for test_mask in test_masks:
            for name, fold_scores in self._score_fold(test_mask).items():
                scores.setdefault(name, np.full(len(self.labels), np.nan))[test_mask] = fold_scores
        return scores

    def _score_fold(self, test_mask: BoolArray) -> ScoresByPredictor:
        parameters = fit_parameters(
            list(compress(self._examples, ~test_mask)), list(compress(self._farm_examples, ~test_mask))
        )
        examples = list(compress(self._examples, test_mask))
        return {
            "Date alone": self._predict_from_date(test_mask),
            WEATHER_MODEL_LABEL: predict_from_weather(examples, parameters),
            "Model, one field": predict_examples(list(compress(self._field_examples, test_mask)), parameters),
            _FARM_MODEL_LABEL: predict_examples(list(compress(self._farm_examples, test_mask)), parameters),
            GROUP_MODEL_LABEL: predict_examples(examples, parameters),
        }

    def _predict_from_date(self, test_mask: BoolArray) -> FloatArray:
        """Fit a logistic regression that is quadratic in the day of the year."""
        days = np.array([visit.date.timetuple().tm_yday for visit in self.visits])
        months_from_mean = (days - days.mean()) / 30
        matrix = np.column_stack([months_from_mean, months_from_mean**2])
        regression = LogisticRegression().fit(matrix[~test_mask], self.labels[~test_mask])
        return np.asarray(regression.predict_proba(matrix[test_mask])[:, 1])


def build_validation_report(dataset: Dataset, split_year: int) -> str:
    """Return AUC tables for held-out years, years after `split_year` and held-out sites."""
    validator = CrossValidator(dataset)
    labels = validator.labels
    years = np.array([visit.date.year for visit in validator.visits])
    site_ids = np.array([visit.site_id for visit in validator.visits])

    year_scores = validator.score_folds(years == year for year in np.unique(years))
    columns = {"Each year held out": (np.ones_like(labels), year_scores)}
    test_masks = {f"After {split_year}": years > split_year}
    test_masks |= {f"{site_id} held out": site_ids == site_id for site_id in np.unique(site_ids)}
    for title, test_mask in test_masks.items():
        if test_mask.any() and not test_mask.all():
            columns[title] = (test_mask, validator.score_folds([test_mask]))

    rows = [
        [name, *(format_auc(labels[mask], scores[name][mask]) for mask, scores in columns.values())]
        for name in year_scores
    ]
    rows.append(
        ["Positive visits", *(f"{labels[mask].sum()} of {mask.sum()}" for mask, _ in columns.values())]
    )
    calibrations = [
        f"{name}, each year held out:\n{format_calibration(labels, year_scores[name])}"
        for name in (WEATHER_MODEL_LABEL, _FARM_MODEL_LABEL, GROUP_MODEL_LABEL)
    ]
    return "\n\n".join([format_table(["AUC", *columns], rows), *calibrations])
