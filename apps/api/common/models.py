from collections.abc import Mapping
from typing import Any

from django.db.models import Model


def save_fields(instance: Model, fields: Mapping[str, Any]) -> None:
    """Assign `fields` to `instance` and write only those columns."""
    for field_name, value in fields.items():
        setattr(instance, field_name, value)
    instance.save(update_fields=list(fields))
