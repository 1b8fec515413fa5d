"""A device's position in the change feed, as opaque text."""

import base64
import json
from dataclasses import dataclass, field
from uuid import UUID

from common.errors import ApiError


class InvalidCursorError(ApiError):
    default_code = "invalid_cursor"
    default_detail = "The since parameter is not a cursor that GET /sync returned."


@dataclass
class Cursor:
    scope_versions: dict[UUID, int] = field(default_factory=dict)
    reference_digests: dict[str, str] = field(default_factory=dict)
    reader_id: UUID | None = None
    sequence: int = 0


def encode_cursor(cursor: Cursor) -> str:
    scope_versions = {scope_id.hex: version for scope_id, version in cursor.scope_versions.items()}
    reader_id = cursor.reader_id.hex if cursor.reader_id else None
    values = [scope_versions, cursor.reference_digests, reader_id, cursor.sequence]
    text = json.dumps(values, separators=(",", ":"), sort_keys=True)
    return base64.urlsafe_b64encode(text.encode()).decode().rstrip("=")


def decode_cursor(encoded_cursor: str) -> Cursor:
    """Decode `encoded_cursor`. The empty string is the start of the feed."""
    if not encoded_cursor:
        return Cursor()
    try:
        text = base64.urlsafe_b64decode(f"{encoded_cursor}==")
        scope_versions, reference_digests, reader_id, sequence = json.loads(text)
        return Cursor(
            scope_versions={UUID(scope_id): int(version) for scope_id, version in scope_versions.items()},
            reference_digests=dict(reference_digests),
            reader_id=UUID(reader_id) if reader_id else None,
            sequence=int(sequence),
        )
    except (AttributeError, OverflowError, RecursionError, TypeError, ValueError) as error:
        raise InvalidCursorError from error
