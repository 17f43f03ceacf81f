from datetime import datetime
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from django.utils import timezone
from rest_framework import serializers

from common.fields import MAX_SAFE_INTEGER, format_instant
from farms.limits import FUTURE_TOLERANCE, MAX_NAME_LENGTH, MAX_NOTES_LENGTH
from farms.names import normalize_name

# zoneinfo lists these, but JavaScript's Intl throws on them.
UNSUPPORTED_TIME_ZONES = {"Factory", "localtime"}


class NameField(serializers.CharField):
    """A name or a label, normalized before its length is checked."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_NAME_LENGTH, trim_whitespace=False, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation(normalize_name(data) if isinstance(data, str) else data)


class OptionalNameField(NameField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_blank=True, allow_null=True, default=None, **kwargs)


class NotesField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(
            max_length=MAX_NOTES_LENGTH, trim_whitespace=False, allow_blank=True, default=""
        )


class AmountField(serializers.IntegerField):
    """An optional amount of money in minor units."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            min_value=0, max_value=MAX_SAFE_INTEGER, allow_null=True, default=None, **kwargs
        )


def validate_positive(value: float) -> None:
    if value <= 0:
        raise serializers.ValidationError("Must be greater than 0.", code="min_value")


def validate_time_zone(name: str) -> None:
    if name.lower() not in _load_time_zone_names():
        raise serializers.ValidationError("Must be an IANA time zone name.")


def validate_not_in_future(instant: datetime, *, field: str) -> None:
    now = timezone.now()
    if instant > now + FUTURE_TOLERANCE:
        message = f"Must not be in the future. The server's time is {format_instant(now)}."
        raise serializers.ValidationError({field: message}, code="in_future")


@cache
def _load_time_zone_names() -> frozenset[str]:
    return frozenset(name.lower() for name in available_timezones() - UNSUPPORTED_TIME_ZONES)
