"""Problems found in a station file. Their messages are shown to the user."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum


class CsvErrorCode(StrEnum):
    """Why a file was rejected. Each ambiguity is resolved by one field of `CsvOptions`."""

    MALFORMED = "malformed"
    AMBIGUOUS_DATE_ORDER = "ambiguous_date_order"
    AMBIGUOUS_UNITS = "ambiguous_units"
    AMBIGUOUS_CLOCK = "ambiguous_clock"


@dataclass(frozen=True)
class LineProblem:
    """`line_number` is one-based, as in an editor; None refers to the whole file."""

    line_number: int | None
    message: str

    def __str__(self) -> str:
        return f"Line {self.line_number}: {self.message}" if self.line_number else self.message


class StationCsvError(Exception):
    def __init__(self, problems: Sequence[LineProblem], code: CsvErrorCode = CsvErrorCode.MALFORMED) -> None:
        super().__init__("\n".join(str(problem) for problem in problems))
        self.problems = problems
        self.code = code
