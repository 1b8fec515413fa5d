"""What the training and evaluation commands share."""

from pathlib import Path

from django.core.management import BaseCommand, CommandError, CommandParser


class DatasetCommand(BaseCommand):
    """A command that reads a visits file and a weather file, and needs no database."""

    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--visits", type=Path, required=True, help="CSV with fieldId, groupId, siteId, date, symptoms"
        )
        parser.add_argument(
            "--weather",
            type=Path,
            required=True,
            help="CSV with siteId, date, meanTempC, meanRelHumidityPct, rainMm",
        )

    def write_file(self, path: Path, text: str) -> None:
        try:
            path.write_text(text, encoding="utf-8")
        except OSError as error:
            raise CommandError(f"{path} cannot be written: {error.strerror}.") from error
        self.stdout.write(f"Wrote {path}")
