from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers

# JavaScript's Number.MAX_SAFE_INTEGER: the app cannot hold a larger number exactly.
MAX_SAFE_INTEGER = 2**53 - 1

INVALID_INSTANT_MESSAGE = "Must be an ISO 8601 date-time with a UTC offset."


def truncate_to_milliseconds(instant: datetime) -> datetime:
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)


def parse_instant(text: str) -> datetime:
    """Return an ISO 8601 date-time in UTC and in whole milliseconds, or raise ValueError."""
    instant = datetime.fromisoformat(text)
    if instant.tzinfo is None:
        raise ValueError("text has no UTC offset.")
    try:
        return truncate_to_milliseconds(instant.astimezone(UTC))
    except OverflowError as error:
        raise ValueError("text is outside the years 1 to 9999 in UTC.") from error


def format_instant(instant: datetime) -> str:
    """Return `YYYY-MM-DDTHH:mm:ss.SSSZ`. The app compares instants as text."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class InstantField(serializers.DateTimeField):
    default_error_messages = {"invalid": INVALID_INSTANT_MESSAGE}

    def to_internal_value(self, value: Any) -> datetime:
        try:
            return parse_instant(value)
        except (TypeError, ValueError):
            self.fail("invalid")

    def to_representation(self, value: datetime) -> str:
        return format_instant(value)


class NumberField(serializers.FloatField):
    """A finite JSON number. FloatField also accepts text, "NaN" included."""

    default_error_messages = {"out_of_range": f"Magnitude must be at most {MAX_SAFE_INTEGER}."}

    def to_internal_value(self, data: Any) -> float:
        if isinstance(data, bool) or not isinstance(data, int | float):
            self.fail("invalid")
        if not abs(data) <= MAX_SAFE_INTEGER:
            self.fail("out_of_range")
        return float(data)
