"""Serializer fields and validators that several apps share."""

from datetime import UTC, datetime, timedelta
from typing import Any

from django.core.mail.message import sanitize_address
from django.utils import timezone
from rest_framework import serializers

EARLIEST_RECORD_TIME = datetime(2000, 1, 1, tzinfo=UTC)
CLOCK_TOLERANCE = timedelta(days=1)


class OptionalTextField(serializers.CharField):
    """Text that may be missing, null or blank on input, and is then stored as the empty string."""

    def __init__(self, *, max_length: int) -> None:
        super().__init__(max_length=max_length, allow_blank=True, default="")

    def run_validation(self, data: Any = "") -> Any:
        return super().run_validation("" if data is None else data)


class NormalizedEmailField(serializers.EmailField):
    """An address in lower case, the form in which addresses are stored and compared."""

    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()

    def run_validators(self, value: str) -> None:
        super().run_validators(value)
        try:
            # EmailValidator accepts some domains that have no IDNA encoding.
            sanitize_address(value, "utf-8")
        except ValueError:
            self.fail("invalid")


class BbchStageField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=97, **kwargs)


class PercentField(serializers.FloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=100, **kwargs)


def validate_positive(value: float) -> None:
    if value <= 0:
        raise serializers.ValidationError("Enter a number above 0.")


def validate_past_time(value: datetime) -> None:
    if value < EARLIEST_RECORD_TIME:
        raise serializers.ValidationError(f"Enter a date from {EARLIEST_RECORD_TIME.year} onwards.")
    if value > timezone.now() + CLOCK_TOLERANCE:
        raise serializers.ValidationError("The date is in the future. Check it, and the phone's clock.")
