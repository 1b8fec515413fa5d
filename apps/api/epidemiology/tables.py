"""Operations on *tables*: named tuples whose fields are arrays of equal length."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any, NamedTuple, TypeVar

import numpy as np

from epidemiology.arrays import BoolArray, IntArray

TableT = TypeVar("TableT", bound=NamedTuple)
ValueT = TypeVar("ValueT")


def select_rows(table: TableT, indices: IntArray) -> TableT:
    return table._make([column[indices] for column in table])


def concatenate_tables(tables: Sequence[TableT]) -> TableT:
    return tables[0]._make(map(np.concatenate, zip(*tables, strict=True)))


def classify_rows(conditions: Mapping[ValueT, BoolArray], default: ValueT) -> list[ValueT]:
    """Return, for each row, the key of the first of `conditions` that holds, or else `default`."""
    values = [*conditions, default]
    holds = np.array(list(conditions.values()))
    indices = np.where(holds.any(axis=0), holds.argmax(axis=0), len(conditions))
    return [values[index] for index in indices.tolist()]


def build_dataclass_rows(record_type: type[ValueT], **columns: Iterable[Any]) -> list[ValueT]:
    """Return one instance of the dataclass `record_type` per row. `columns` names each of its fields."""
    ordered_columns = (columns[name] for name in record_type.__annotations__)
    lists = (column.tolist() if isinstance(column, np.ndarray) else column for column in ordered_columns)
    return list(map(record_type, *lists))
