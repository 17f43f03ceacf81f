import uuid
from typing import ClassVar

from django.conf import settings
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from farms.limits import MAX_FLOW_RATE_M3H, MIN_AREA_HA


class ArchiveStatus(models.TextChoices):
    ACTIVE = "active"
    ARCHIVED = "archived"


class FlowUnit(models.TextChoices):
    CUBIC_METERS_PER_HOUR = "cubicMetersPerHour"
    LITERS_PER_SECOND = "litersPerSecond"
    MEGALITERS_PER_DAY = "megalitersPerDay"


class VolumeSource(models.TextChoices):
    CALCULATED = "calculated"
    METER = "meter"


class CostSource(models.TextChoices):
    PUMP = "pump"
    DEFAULT = "default"
    MANUAL = "manual"
    NONE = "none"


class Farm(models.Model):
    """Created at sign-up. `updated_at` and `server_updated_at` are null until its first push."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.OneToOneField(settings.AUTH_USER_MODEL, on_delete=models.CASCADE)
    name = models.TextField()
    currency = models.CharField(max_length=3)
    default_cost_per_m3 = models.FloatField(null=True)
    time_zone = models.TextField(default="UTC")
    season_start_month = models.PositiveSmallIntegerField(default=1)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(null=True)
    server_updated_at = models.DateTimeField(null=True)
    last_server_updated_at = models.DateTimeField(
        default=timezone.now, help_text="The latest server_updated_at in all of the farm's tables."
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="farm_season_start_month_range", condition=Q(season_start_month__range=(1, 12))
            )
        ]


class FarmRow(models.Model):
    """A synced row of one farm.

    Rows are only soft-deleted, except all at once with their farm. So the foreign keys between
    them use DO_NOTHING, which leaves their enforcement to PostgreSQL at commit.
    """

    id = models.UUIDField(primary_key=True)
    farm = models.ForeignKey(Farm, on_delete=models.CASCADE, db_index=False)
    created_by = models.UUIDField(help_text="The id of the user.")
    updated_at = models.DateTimeField(help_text="From the device's clock. Decides conflicts.")
    server_updated_at = models.DateTimeField(help_text="Increases within a farm. Orders pulls.")
    deleted = models.BooleanField(default=False)

    class Meta:
        abstract = True
        constraints: ClassVar[list[models.BaseConstraint]] = [
            models.UniqueConstraint(name="%(class)s_farm_and_id", fields=["farm", "id"])
        ]
        indexes = [models.Index(name="%(class)s_pull", fields=["farm", "server_updated_at"])]


class ArchivableRow(FarmRow):
    """A zone or a pump: its name is unique, and it is archived once it has events."""

    name = models.TextField()
    name_key = models.TextField(null=True, help_text="Null while archived or deleted.")
    notes = models.TextField(blank=True)
    status = models.TextField(choices=ArchiveStatus, default=ArchiveStatus.ACTIVE)

    class Meta(FarmRow.Meta):
        abstract = True
        constraints = [
            *FarmRow.Meta.constraints,
            # Deferred, because two rows can swap names in one push.
            models.UniqueConstraint(
                name="%(class)s_unique_name",
                fields=["farm", "name_key"],
                deferrable=models.Deferrable.DEFERRED,
            ),
            models.CheckConstraint(
                name="%(class)s_name_key_if_active",
                condition=Q(status=ArchiveStatus.ACTIVE, deleted=False) ^ Q(name_key=None),
            ),
        ]

    @property
    def is_active(self) -> bool:
        return self.status == ArchiveStatus.ACTIVE and not self.deleted


class WaterSource(FarmRow):
    name = models.TextField()
    license_number = models.TextField(null=True)
    allocations = models.JSONField(default=list)


class Zone(ArchivableRow):
    boundary = models.JSONField()
    holes = models.JSONField(default=list)
    area_ha = models.FloatField()
    crop = models.TextField(null=True)
    field_labels = models.JSONField(default=list)

    class Meta(ArchivableRow.Meta):
        constraints = [
            *ArchivableRow.Meta.constraints,
            models.CheckConstraint(name="zone_min_area", condition=Q(area_ha__gte=MIN_AREA_HA)),
        ]


class Pump(ArchivableRow):
    flow_rate_m3h = models.FloatField()
    flow_unit = models.TextField(choices=FlowUnit, default=FlowUnit.CUBIC_METERS_PER_HOUR)
    cost_per_hour = models.PositiveBigIntegerField(null=True)
    meter_factor_m3 = models.FloatField(default=1)
    water_source = models.ForeignKey(WaterSource, null=True, on_delete=models.DO_NOTHING)

    class Meta(ArchivableRow.Meta):
        constraints = [
            *ArchivableRow.Meta.constraints,
            models.CheckConstraint(
                name="pump_flow_rate_range",
                condition=Q(flow_rate_m3h__gt=0, flow_rate_m3h__lte=MAX_FLOW_RATE_M3H),
            ),
        ]


class ZonePump(FarmRow):
    zone = models.ForeignKey(Zone, on_delete=models.DO_NOTHING)
    pump = models.ForeignKey(Pump, on_delete=models.DO_NOTHING)


class ActiveRun(FarmRow):
    zone = models.ForeignKey(Zone, on_delete=models.DO_NOTHING)
    pump = models.ForeignKey(Pump, on_delete=models.DO_NOTHING)
    start = models.DateTimeField()
    start_meter_reading = models.FloatField(null=True)
    recorded_by = models.TextField(null=True)


class IrrigationEvent(FarmRow):
    zone = models.ForeignKey(Zone, on_delete=models.DO_NOTHING)
    pump = models.ForeignKey(Pump, on_delete=models.DO_NOTHING)
    start = models.DateTimeField()
    end = models.DateTimeField()
    duration_h = models.FloatField()
    volume_m3 = models.FloatField()
    volume_source = models.TextField(choices=VolumeSource)
    cost = models.PositiveBigIntegerField(null=True)
    cost_source = models.TextField(choices=CostSource)
    crop = models.TextField(null=True)
    notes = models.TextField(blank=True)
    recorded_by = models.TextField(null=True)
    photo_id = models.UUIDField(null=True, help_text="No foreign key: photos are uploaded later.")
    start_meter_reading = models.FloatField(null=True)
    end_meter_reading = models.FloatField(null=True)

    # The values of the pump and the farm when the event was recorded.
    flow_rate_m3h = models.FloatField(null=True)
    cost_per_hour = models.PositiveBigIntegerField(null=True)
    default_cost_per_m3 = models.FloatField(null=True)
    meter_factor_m3 = models.FloatField(null=True)
    water_source = models.ForeignKey(WaterSource, null=True, on_delete=models.DO_NOTHING)

    class Meta(FarmRow.Meta):
        constraints = [
            *FarmRow.Meta.constraints,
            models.CheckConstraint(name="event_end_after_start", condition=Q(end__gt=F("start"))),
            models.CheckConstraint(name="event_min_volume", condition=Q(volume_m3__gte=0)),
        ]
