"""Converts the engine's dataclasses to JSON values."""

import hashlib
from typing import Any

import msgspec
import numpy as np


def _encode_numpy_scalar(value: object) -> object:
    if isinstance(value, np.generic):
        return value.item()
    raise NotImplementedError(f"Cannot encode a value of type {type(value).__name__} as JSON")


_ENCODER = msgspec.json.Encoder(enc_hook=_encode_numpy_scalar)


def encode_json(value: object) -> str:
    return _ENCODER.encode(value).decode()


def convert_to_json(value: object) -> dict[str, Any]:
    """Return a dataclass or dictionary as it will be read back from a JSON column."""
    return msgspec.json.decode(_ENCODER.encode(value), type=dict)


def compute_digest(value: object) -> str:
    """Return a 32-character hash of the JSON form of `value`."""
    return hashlib.blake2b(_ENCODER.encode(value), digest_size=16).hexdigest()
