from typing import Any

from django.db import models, transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver
from django.utils import timezone

from farms.models import Farm


class Photo(models.Model):
    farm = models.ForeignKey(Farm, on_delete=models.CASCADE, db_index=False)
    photo_id = models.UUIDField(help_text="Chosen by the device, and unique within its farm.")
    image = models.FileField(upload_to="photos")
    thumbnail = models.FileField(upload_to="thumbnails", blank=True)
    uploaded_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(name="photo_unique_id", fields=["farm", "photo_id"])]

    @property
    def file_name(self) -> str:
        return f"{self.farm_id}_{self.photo_id}.jpg"

    def delete_files(self) -> None:
        self.image.delete(save=False)
        self.thumbnail.delete(save=False)


@receiver(post_delete, sender=Photo)
def delete_files_on_commit(instance: Photo, **kwargs: Any) -> None:
    """A signal, because the cascade from a deleted account calls no model method."""
    transaction.on_commit(instance.delete_files, robust=True)
