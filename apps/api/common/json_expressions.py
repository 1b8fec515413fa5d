"""Makes PostgreSQL write a serializer's JSON, which is several times faster than loading the columns."""

from typing import Any

from django.db.models import F, Func, TextField, Value
from django.db.models.functions import Cast, Replace
from djangorestframework_camel_case.util import camelize
from rest_framework import serializers

# Django sets the connection's time zone to UTC.
DATETIME_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


def build_json_expression(serializer: serializers.Serializer[Any]) -> Cast:
    """Return a row's JSON text as the API renders it. Every field of `serializer` must be a column."""
    arguments: list[F | Func | Value] = []
    for key, field in zip(
        camelize(dict.fromkeys(serializer.fields)), serializer.fields.values(), strict=True
    ):
        column = F("__".join(field.source_attrs))
        arguments += [
            Value(key),
            _format_datetime(column) if isinstance(field, serializers.DateTimeField) else column,
        ]
    # Django's JSONObject builds jsonb, which is slower to print.
    return Cast(Func(*arguments, function="json_build_object", output_field=TextField()), TextField())


def _format_datetime(column: F) -> Func:
    """Match DRF, which omits a fraction of zero."""
    text = Func(column, Value(DATETIME_FORMAT), function="to_char", output_field=TextField())
    return Replace(text, Value(".000000"), output_field=TextField())
