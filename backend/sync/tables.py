"""The synced tables, and the conversion of their rows to records (the wire form)."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from functools import cached_property
from typing import Any
from uuid import UUID

from django.db.models import Model, QuerySet
from rest_framework.serializers import Serializer, UUIDField

from common.fields import InstantField, format_instant
from farms import models, serializers

Record = dict[str, Any]

FORMATTERS_BY_FIELD_CLASS: dict[type, Callable[[Any], str]] = {
    UUIDField: str,
    InstantField: format_instant,
}


@dataclass(eq=False)
class Table:
    name: str
    model: type[Model]
    serializer_class: type[Serializer[Any]]
    parents_by_key: dict[str, "Table"] = field(default_factory=dict)
    farm_id_column: str = "farm_id"

    @cached_property
    def serializer(self) -> Serializer[Any]:
        """One instance for all records: building its fields costs more than validating."""
        return self.serializer_class()

    @cached_property
    def columns_by_key(self) -> dict[str, str]:
        return {key: str(field.source) for key, field in self.serializer.fields.items()}

    def filter_rows(self, **lookups: Any) -> QuerySet[Any]:
        return self.model._default_manager.filter(**lookups)

    def filter_farm_rows(self, farm_id: UUID) -> QuerySet[Any]:
        return self.filter_rows(**{self.farm_id_column: farm_id})

    def build_record(self, row: Model) -> Record:
        return self._format_values(getattr(row, column) for column in self.columns_by_key.values())

    def fetch_records(self, rows: QuerySet[Any]) -> list[Record]:
        """Like `build_record` for each of `rows`, without the cost of model instances."""
        return list(map(self._format_values, rows.values_list(*self.columns_by_key.values())))

    @cached_property
    def _formatters_by_key(self) -> dict[str, Callable[[Any], str]]:
        return {
            key: FORMATTERS_BY_FIELD_CLASS[type(field)]
            for key, field in self.serializer.fields.items()
            if type(field) in FORMATTERS_BY_FIELD_CLASS
        }

    def _format_values(self, values: Iterable[Any]) -> Record:
        record = dict(zip(self.columns_by_key, values, strict=True))
        for key, format_value in self._formatters_by_key.items():
            if record[key] is not None:
                record[key] = format_value(record[key])
        return record


FARM = Table("farm", models.Farm, serializers.FarmSerializer, farm_id_column="id")
WATER_SOURCE = Table("waterSource", models.WaterSource, serializers.WaterSourceSerializer)
ZONE = Table("zone", models.Zone, serializers.ZoneSerializer)
PUMP = Table("pump", models.Pump, serializers.PumpSerializer, {"waterSourceId": WATER_SOURCE})
ZONE_PUMP = Table(
    "zonePump", models.ZonePump, serializers.ZonePumpSerializer, {"zoneId": ZONE, "pumpId": PUMP}
)
ACTIVE_RUN = Table(
    "activeRun", models.ActiveRun, serializers.ActiveRunSerializer, {"zoneId": ZONE, "pumpId": PUMP}
)
IRRIGATION_EVENT = Table(
    "irrigationEvent",
    models.IrrigationEvent,
    serializers.IrrigationEventSerializer,
    {"zoneId": ZONE, "pumpId": PUMP, "waterSourceId": WATER_SOURCE},
)

# Parents come before their children.
TABLES = [FARM, WATER_SOURCE, ZONE, PUMP, ZONE_PUMP, ACTIVE_RUN, IRRIGATION_EVENT]
TABLES_BY_NAME = {table.name: table for table in TABLES}
TABLE_NAMES = list(TABLES_BY_NAME)
