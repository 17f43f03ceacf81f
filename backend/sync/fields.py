from collections.abc import Mapping
from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction, extend_schema_field
from rest_framework import serializers

from farms.limits import MAX_NAME_LENGTH
from sync.tables import TABLES, Record


class RecordField(serializers.DictField):
    """A record of any table. Its table's serializer validates the content later."""

    def run_child_validation(self, data: Mapping[str, Any]) -> Record:
        return dict(data)


class RecordFieldExtension(OpenApiSerializerFieldExtension):
    target_class = RecordField

    def map_serializer_field(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        return {
            "anyOf": [
                auto_schema.resolve_serializer(table.serializer_class, direction).ref
                for table in TABLES
            ]
        }


@extend_schema_field({"type": "string", "maxLength": MAX_NAME_LENGTH})
class DeferredNameField(serializers.Field[Any, Any, Any, Any]):
    """A name that is validated with its record, so that a bad one fails only its own change."""

    def to_internal_value(self, data: Any) -> Any:
        return data
