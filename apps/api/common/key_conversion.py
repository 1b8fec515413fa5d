from collections.abc import Callable
from typing import Any

CONTAINER_TYPES = (dict, list, tuple)


def convert_keys(data: Any, convert_key: Callable[[Any], Any]) -> Any:
    """Return a copy of the JSON value `data` with `convert_key` applied to the keys at every depth."""
    if isinstance(data, dict):
        return {
            convert_key(key): convert_keys(value, convert_key)
            if isinstance(value, CONTAINER_TYPES)
            else value
            for key, value in data.items()
        }
    if isinstance(data, CONTAINER_TYPES):
        return [convert_keys(item, convert_key) for item in data]
    return data
