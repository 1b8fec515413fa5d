from collections.abc import Mapping
from typing import Any

from rest_framework import serializers
from rest_framework.fields import empty


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()), required=False
    )


def validate_input(serializer_class: type[serializers.Serializer[Any]], data: Any) -> dict[str, Any]:
    """Return the validated `data`, or raise ValidationError."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def validate_field(
    data: Mapping[str, Any], field_name: str, field: serializers.Field[Any, Any, Any, Any]
) -> Any:
    """Return the validated `data[field_name]`, or raise a ValidationError that names the field."""
    try:
        return field.run_validation(data.get(field_name, empty))
    except serializers.ValidationError as error:
        raise serializers.ValidationError({field_name: error.detail}) from error
