from typing import Any

from rest_framework import serializers


class FieldErrorSerializer(serializers.Serializer[Any]):
    field = serializers.CharField(allow_null=True)
    code = serializers.CharField()
    message = serializers.CharField()


class ErrorResponseSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        # A class attribute of this name would conflict with Serializer.errors.
        return {"errors": FieldErrorSerializer(many=True)}


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()


def describe_errors(*status_codes: int) -> dict[int, Any]:
    """Return the OpenAPI responses for `status_codes`."""
    return dict.fromkeys(status_codes, ErrorResponseSerializer)


def validate_input(
    serializer_class: type[serializers.Serializer[Any]], data: Any
) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
