"""The wire form of each record, with the rules that need no other row."""

from datetime import timedelta
from typing import Any
from uuid import uuid5

from rest_framework import serializers
from rest_framework.exceptions import ValidationError

from common.fields import InstantField, NumberField
from farms import limits
from farms.fields import (
    AmountField,
    NameField,
    NotesField,
    OptionalNameField,
    validate_not_in_future,
    validate_positive,
    validate_time_zone,
)
from farms.geometry import Ring, validate_shape
from farms.models import ArchiveStatus, CostSource, FlowUnit, VolumeSource

Values = dict[str, Any]

OPTIONAL: Values = {"allow_null": True, "default": None}
POSITIVE: Values = {"validators": [validate_positive]}


class FarmSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    ownerId = serializers.UUIDField(source="owner_id", read_only=True)
    name = NameField()
    currency = serializers.RegexField(r"^[A-Z]{3}$", help_text="ISO 4217 code.")
    defaultCostPerM3 = NumberField(source="default_cost_per_m3", min_value=0, **OPTIONAL)
    timeZone = serializers.CharField(
        source="time_zone", validators=[validate_time_zone], default="UTC"
    )
    seasonStartMonth = serializers.IntegerField(
        source="season_start_month", min_value=1, max_value=12, default=1
    )
    createdAt = InstantField(source="created_at", required=False)
    updatedAt = InstantField(source="updated_at")


class FarmRowSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    farmId = serializers.UUIDField(source="farm_id", read_only=True)
    createdBy = serializers.UUIDField(source="created_by", read_only=True)
    updatedAt = InstantField(source="updated_at")
    deleted = serializers.BooleanField(default=False)


class AllocationSerializer(serializers.Serializer[Any]):
    seasonStartYear = serializers.IntegerField(min_value=1, max_value=9999)
    volumeM3 = NumberField(min_value=0)


class WaterSourceSerializer(FarmRowSerializer):
    name = NameField()
    licenseNumber = OptionalNameField(source="license_number")
    allocations = AllocationSerializer(many=True, default=list)

    def validate_allocations(self, allocations: list[Values]) -> list[Values]:
        if len({allocation["seasonStartYear"] for allocation in allocations}) < len(allocations):
            raise ValidationError("Each seasonStartYear may occur once.", code="duplicate_season")
        return allocations


class VertexSerializer(serializers.Serializer[Any]):
    lat = NumberField(min_value=-90, max_value=90)
    lng = NumberField(min_value=-180, max_value=180)


class ZoneSerializer(FarmRowSerializer):
    name = NameField()
    boundary = serializers.ListField(
        child=VertexSerializer(),
        min_length=limits.MIN_VERTEX_COUNT,
        max_length=limits.MAX_VERTEX_COUNT,
    )
    holes = serializers.ListField(
        child=serializers.ListField(child=VertexSerializer()),
        max_length=limits.MAX_HOLE_COUNT,
        default=list,
    )
    areaHa = NumberField(source="area_ha", min_value=limits.MIN_AREA_HA)
    crop = OptionalNameField()
    fieldLabels = serializers.ListField(
        source="field_labels",
        child=NameField(allow_blank=True),
        max_length=limits.MAX_FIELD_LABEL_COUNT,
        default=list,
    )
    notes = NotesField()
    status = serializers.ChoiceField(ArchiveStatus.choices, default=ArchiveStatus.ACTIVE.value)

    def validate_holes(self, holes: list[Ring]) -> list[Ring]:
        if sum(map(len, holes)) > limits.MAX_HOLE_VERTEX_COUNT:
            message = f"Holes may have at most {limits.MAX_HOLE_VERTEX_COUNT} vertices in total."
            raise ValidationError(message, code="max_length")
        return holes

    def validate(self, attrs: Values) -> Values:
        validate_shape(boundary=attrs["boundary"], holes=attrs["holes"])
        return attrs


class PumpSerializer(FarmRowSerializer):
    name = NameField()
    flowRateM3h = NumberField(
        source="flow_rate_m3h", max_value=limits.MAX_FLOW_RATE_M3H, **POSITIVE
    )
    flowUnit = serializers.ChoiceField(
        FlowUnit.choices, source="flow_unit", default=FlowUnit.CUBIC_METERS_PER_HOUR.value
    )
    costPerHour = AmountField(source="cost_per_hour")
    meterFactorM3 = NumberField(source="meter_factor_m3", default=1.0, **POSITIVE)
    waterSourceId = serializers.UUIDField(source="water_source_id", **OPTIONAL)
    notes = NotesField()
    status = serializers.ChoiceField(ArchiveStatus.choices, default=ArchiveStatus.ACTIVE.value)


class ZoneAndPumpRowSerializer(FarmRowSerializer):
    zoneId = serializers.UUIDField(source="zone_id")
    pumpId = serializers.UUIDField(source="pump_id")


class ZonePumpSerializer(ZoneAndPumpRowSerializer):
    def validate(self, attrs: Values) -> Values:
        if attrs["id"] != uuid5(attrs["zone_id"], str(attrs["pump_id"])):
            raise ValidationError({"id": "Must be the UUIDv5 of pumpId in the namespace zoneId."})
        return attrs


class ActiveRunSerializer(ZoneAndPumpRowSerializer):
    start = InstantField()
    startMeterReading = NumberField(source="start_meter_reading", min_value=0, **OPTIONAL)
    recordedBy = OptionalNameField(source="recorded_by")

    def validate(self, attrs: Values) -> Values:
        if not attrs["deleted"]:
            validate_not_in_future(attrs["start"], field="start")
        return attrs


class IrrigationEventSerializer(ZoneAndPumpRowSerializer):
    start = InstantField()
    end = InstantField()
    durationH = NumberField(source="duration_h", max_value=limits.MAX_DURATION_H, **POSITIVE)
    volumeM3 = NumberField(source="volume_m3", min_value=0)
    volumeSource = serializers.ChoiceField(VolumeSource.choices, source="volume_source")
    cost = AmountField()
    costSource = serializers.ChoiceField(CostSource.choices, source="cost_source")
    crop = OptionalNameField()
    notes = NotesField()
    recordedBy = OptionalNameField(source="recorded_by")
    photoId = serializers.UUIDField(source="photo_id", **OPTIONAL)
    startMeterReading = NumberField(source="start_meter_reading", min_value=0, **OPTIONAL)
    endMeterReading = NumberField(source="end_meter_reading", min_value=0, **OPTIONAL)
    flowRateM3h = NumberField(
        source="flow_rate_m3h", max_value=limits.MAX_FLOW_RATE_M3H, **POSITIVE, **OPTIONAL
    )
    costPerHour = AmountField(source="cost_per_hour")
    defaultCostPerM3 = NumberField(source="default_cost_per_m3", min_value=0, **OPTIONAL)
    meterFactorM3 = NumberField(source="meter_factor_m3", **POSITIVE, **OPTIONAL)
    waterSourceId = serializers.UUIDField(source="water_source_id", **OPTIONAL)

    def validate(self, attrs: Values) -> Values:
        if attrs["end"] <= attrs["start"]:
            raise ValidationError({"end": "Must be after start."}, code="end_not_after_start")
        if attrs["end"] - attrs["start"] > timedelta(hours=limits.MAX_DURATION_H):
            message = f"Must be at most {limits.MAX_DURATION_H} hours after start."
            raise ValidationError({"end": message}, code="duration_too_long")
        if attrs["volume_source"] == VolumeSource.METER and attrs["volume_m3"] == 0:
            message = "A metered volume must be greater than 0."
            raise ValidationError({"volumeM3": message}, code="min_value")
        # A device with a wrong clock must be able to delete its own rejected event.
        if not attrs["deleted"]:
            validate_not_in_future(attrs["end"], field="end")
        return attrs
