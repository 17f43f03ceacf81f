import logging
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from kombu.exceptions import OperationalError as BrokerError

from accounts.models import User
from common.errors import PayloadTooLarge
from farms.selectors import lock_farm
from photos.images import convert_to_jpeg
from photos.models import Photo
from photos.tasks import create_thumbnail

logger = logging.getLogger(__name__)

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_STORED_SIDE_PIXELS = 4096


def store_photo(*, user: User, photo_id: UUID, content: bytes) -> None:
    """Verify and store an upload. A repeated `photo_id` keeps its stored image."""
    if len(content) > MAX_PHOTO_BYTES:
        raise PayloadTooLarge(max_bytes=MAX_PHOTO_BYTES)
    jpeg = convert_to_jpeg(content, max_side_pixels=MAX_STORED_SIDE_PIXELS)

    with transaction.atomic():
        photo, is_new = Photo.objects.get_or_create(farm=lock_farm(owner=user), photo_id=photo_id)
        # A database can be restored without its files.
        if is_new or not default_storage.exists(photo.image.name):
            photo.image.save(photo.file_name, ContentFile(jpeg))
            photo.thumbnail.delete()

    try:
        create_thumbnail.delay(photo_pk=photo.pk)
    except BrokerError:
        logger.warning("The broker is unreachable, so photo %s gets its thumbnail later.", photo.pk)
