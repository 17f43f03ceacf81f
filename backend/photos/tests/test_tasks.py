from datetime import timedelta

from django.utils import timezone

from photos.models import Photo
from photos.tasks import create_missing_thumbnails, create_thumbnail, delete_unreferenced_photos
from testing.records import build_event, build_update


def run_cleanup(*, days_after_upload):
    Photo.objects.update(uploaded_at=timezone.now() - timedelta(days=days_after_upload))
    delete_unreferenced_photos()


def test_cleanup_deletes_old_unreferenced_photo_with_files(committed_db, photo_id, media_root):
    run_cleanup(days_after_upload=31)

    assert not Photo.objects.exists()
    assert list(media_root.rglob("*.jpg")) == []


def test_cleanup_keeps_recent_unreferenced_photo(photo_id):
    run_cleanup(days_after_upload=29)

    assert Photo.objects.exists()


def test_cleanup_keeps_photo_of_event(device, zone, pump, photo_id):
    device.push(build_event(zone, pump, photoId=photo_id))

    run_cleanup(days_after_upload=31)

    assert Photo.objects.exists()


def test_cleanup_keeps_photo_of_earlier_revision(device, zone, pump, photo_id):
    event = build_event(zone, pump, photoId=photo_id)
    device.push(event, build_update(event, photoId=None))

    run_cleanup(days_after_upload=31)

    assert Photo.objects.exists()


def test_creates_missing_thumbnail(photo_id):
    Photo.objects.get().thumbnail.delete()

    create_missing_thumbnails()

    assert Photo.objects.get().thumbnail.size > 0


def test_thumbnail_task_ignores_deleted_photo(db):
    assert create_thumbnail.delay(photo_pk=0).successful()
