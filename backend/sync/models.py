from django.db import models

from farms.models import Farm


class Operation(models.TextChoices):
    UPSERT = "upsert"
    DELETE = "delete"


class Outcome(models.TextChoices):
    APPLIED = "applied"
    SUPERSEDED = "superseded"
    CORRECTED = "corrected"


class Revision(models.Model):
    """One valid pushed change. The table is append-only, and `id` gives the order of arrival."""

    farm = models.ForeignKey(Farm, on_delete=models.CASCADE, db_index=False)
    change_id = models.UUIDField()
    table = models.TextField()
    record_id = models.UUIDField()
    operation = models.TextField(choices=Operation)
    outcome = models.TextField(choices=Outcome)
    record = models.JSONField(help_text="The pushed version, before any correction.")
    photo_id = models.UUIDField(null=True, help_text="The record's photoId, for the photo cleanup.")
    changed_by = models.TextField(null=True)
    received_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="revision_unique_change", fields=["farm", "change_id"])
        ]
        indexes = [
            models.Index(name="revision_record", fields=["record_id"]),
            models.Index(
                name="revision_photo",
                fields=["photo_id"],
                condition=models.Q(photo_id__isnull=False),
            ),
        ]
