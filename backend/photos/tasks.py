from datetime import timedelta

from celery import shared_task
from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from farms.models import IrrigationEvent
from photos.images import convert_to_jpeg
from photos.models import Photo
from sync.models import Revision

THUMBNAIL_SIDE_PIXELS = 480
UNREFERENCED_PHOTO_RETENTION = timedelta(days=30)


@shared_task
def create_thumbnail(*, photo_pk: int) -> None:
    with transaction.atomic():
        # This also locks the farm, so the deletion of its account cannot miss the new file.
        photos = Photo.objects.select_related("farm").select_for_update(of=["farm", "self"])
        photo = photos.filter(pk=photo_pk, thumbnail="").first()
        if photo is None:
            return
        with photo.image.open() as image_file:
            jpeg = convert_to_jpeg(image_file.read(), max_side_pixels=THUMBNAIL_SIDE_PIXELS)
        photo.thumbnail.save(photo.file_name, ContentFile(jpeg))


@shared_task
def create_missing_thumbnails() -> None:
    """Queue the photos that were uploaded while the broker was down."""
    for photo_pk in Photo.objects.filter(thumbnail="").values_list("pk", flat=True):
        create_thumbnail.delay(photo_pk=photo_pk)


@shared_task
def delete_unreferenced_photos() -> None:
    """Revisions are never deleted, so an unreferenced photo has been so since its upload."""
    refers_to_photo = Q(farm=OuterRef("farm"), photo_id=OuterRef("photo_id"))
    Photo.objects.filter(
        ~Exists(Revision.objects.filter(refers_to_photo)),
        ~Exists(IrrigationEvent.objects.filter(refers_to_photo)),
        uploaded_at__lt=timezone.now() - UNREFERENCED_PHOTO_RETENTION,
    ).delete()
