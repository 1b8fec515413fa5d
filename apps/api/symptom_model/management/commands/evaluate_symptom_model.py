import csv
import io
from pathlib import Path
from typing import Any

from django.core.management import CommandError, CommandParser

from epidemiology.arrays import FloatArray
from epidemiology.symptom_forecast.parameters import SHIPPED_PARAMETERS
from symptom_model.baselines import score_baselines
from symptom_model.dataset import read_dataset
from symptom_model.examples import MAX_VISIT_GAP_DAYS, Example, build_examples
from symptom_model.management.base import DatasetCommand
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


class Command(DatasetCommand):
    help = "Score the shipped symptom forecast on field visits, beside the rule-based baselines."

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument(
            "--predictions", type=Path, help="CSV to write with fieldId, date, probability per eligible visit"
        )

    def handle(self, *args: Any, **options: Any) -> None:
        dataset = read_dataset(options["visits"], options["weather"])
        examples = build_examples(dataset)
        if not examples:
            raise CommandError(
                f"{options['visits']} has no eligible visit: one in March to August, 1 to "
                f"{MAX_VISIT_GAP_DAYS} days after a visit to a field without earlier symptoms that year."
            )

        labels = extract_labels(examples)
        probabilities = predict_examples(examples, SHIPPED_PARAMETERS)
        scores = score_baselines(dataset, [example.visit for example in examples])
        scores[WEATHER_MODEL_LABEL] = predict_from_weather(examples, SHIPPED_PARAMETERS)
        scores[GROUP_MODEL_LABEL] = probabilities

        self.stdout.write(f"{len(examples)} eligible visits, {labels.sum()} with symptoms.")
        if unknown_count := sum(example.features is None for example in examples):
            self.stdout.write(
                f"{unknown_count} visits have too little weather for a forecast and get the training "
                f"base rate, {SHIPPED_PARAMETERS.base_rate}."
            )
        rows = [[name, format_auc(labels, values)] for name, values in scores.items()]
        self.stdout.write(f"\n{format_table(['Predictor', 'AUC'], rows)}")
        self.stdout.write(f"\n{format_calibration(labels, probabilities)}")
        if options["predictions"]:
            self.write_file(options["predictions"], _format_predictions(examples, probabilities))


def _format_predictions(examples: list[Example], probabilities: FloatArray) -> str:
    buffer = io.StringIO()
    writer = csv.writer(buffer, lineterminator="\n")
    writer.writerow(["fieldId", "date", "probability"])
    for example, probability in zip(examples, probabilities, strict=True):
        writer.writerow([example.visit.field_id, example.visit.date, f"{probability:.6f}"])
    return buffer.getvalue()
