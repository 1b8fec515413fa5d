from pathlib import Path
from typing import Any

from django.core.management import CommandParser

from epidemiology.symptom_forecast.parameters import SHIPPED_PARAMETERS_PATH, serialize_parameters
from symptom_model.dataset import read_dataset
from symptom_model.examples import build_examples, partition_groups
from symptom_model.management.base import DatasetCommand
from symptom_model.training import FARM_FIELD_COUNT, InsufficientDataError, fit_parameters
from symptom_model.validation import build_validation_report


class Command(DatasetCommand):
    help = "Fit the symptom forecast, write its parameters as JSON and print its cross-validation."

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument(
            "--output",
            type=Path,
            default=SHIPPED_PARAMETERS_PATH,
            help="parameter file to write (default: the one that production loads)",
        )
        parser.add_argument(
            "--split-year",
            type=int,
            default=2018,
            help="last training year of the train-early-test-late split (default: %(default)s)",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        dataset = read_dataset(options["visits"], options["weather"])
        farm_examples = build_examples(partition_groups(dataset, FARM_FIELD_COUNT))
        parameters = fit_parameters(build_examples(dataset), farm_examples)
        self.write_file(options["output"], serialize_parameters(parameters))
        try:
            self.stdout.write(f"\n{build_validation_report(dataset, options['split_year'])}")
        except InsufficientDataError as error:
            self.stderr.write(f"Cross-validation was skipped because one fold cannot be fitted. {error}")
