from dataclasses import dataclass

import numpy as np

from epidemiology.tables import build_dataclass_rows, classify_rows


@dataclass
class Sample:
    name: str
    count: int


def test_a_row_takes_the_first_condition_that_holds_or_the_default():
    conditions = {"first": np.array([True, False, False]), "second": np.array([True, True, False])}

    assert classify_rows(conditions, "default") == ["first", "second", "default"]


def test_records_take_their_columns_by_name():
    assert build_dataclass_rows(Sample, count=np.array([1, 2]), name=["a", "b"]) == [
        Sample("a", 1),
        Sample("b", 2),
    ]


def test_records_hold_python_numbers():
    [sample] = build_dataclass_rows(Sample, name=["a"], count=np.array([1]))

    assert type(sample.count) is int
