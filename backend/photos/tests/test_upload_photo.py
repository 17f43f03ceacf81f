import struct
from shutil import rmtree
from unittest.mock import patch

import pytest
from django.db import transaction
from kombu.exceptions import OperationalError
from PIL import ExifTags, Image, TiffTags

from photos.tasks import create_thumbnail
from testing.assertions import assert_error
from testing.images import build_image, open_image
from testing.records import create_id


def upload_and_download(device, content):
    photo_id = create_id()
    assert device.upload_photo(photo_id, content).status_code == 204
    return device.client.get(f"/photos/{photo_id}")


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "CMYK"), ("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB")]
)
def test_stores_image_as_jpeg(device, image_format, mode):
    response = upload_and_download(device, build_image(image_format=image_format, mode=mode))

    assert open_image(response).format == "JPEG"


def test_strips_metadata(device):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private"}
    content = build_image(exif=exif, comment="private", xmp=b"private", icc_profile=b"private")
    assert content.count(b"private") == 4

    assert b"private" not in upload_and_download(device, content).content


def test_applies_exif_orientation(device):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = upload_and_download(device, build_image((64, 48), exif=exif))

    assert open_image(response).size == (48, 64)


def test_rotates_image_whose_exif_has_tag_of_wrong_type(device):
    entries = [
        struct.pack("<HHII", ExifTags.Base.Orientation, TiffTags.SHORT, 1, 6),
        struct.pack("<HHI4s", ExifTags.Base.XResolution, TiffTags.ASCII, 3, b"72"),
    ]
    header = b"Exif\0\0II*\0" + struct.pack("<IH", 8, len(entries))
    exif = header + b"".join(entries) + bytes(4)

    response = upload_and_download(device, build_image((64, 48), exif=exif))

    assert open_image(response).size == (48, 64)


def test_fills_transparent_pixels_with_white(device):
    response = upload_and_download(device, build_image(image_format="PNG", mode="RGBA"))

    assert open_image(response).getpixel((0, 0)) == (255, 255, 255)


def test_scales_16_bit_grey_values(device):
    content = build_image(image_format="PNG", mode="I;16", color=128 * 256)

    assert open_image(upload_and_download(device, content)).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize("route_suffix", ["", "/thumbnail"])
def test_repeated_upload_restores_missing_file(device, photo_id, media_root, route_suffix):
    rmtree(media_root)

    device.upload_photo(photo_id, build_image())

    assert device.client.get(f"/photos/{photo_id}{route_suffix}").status_code == 200


def test_limits_longest_side(device):
    assert open_image(upload_and_download(device, build_image((8192, 64)))).size == (4096, 32)


def test_repeated_upload_stores_no_second_copy(device, photo_id, media_root):
    stored_paths = set(media_root.rglob("*.jpg"))

    response = device.upload_photo(photo_id, build_image())

    assert response.status_code == 204
    assert set(media_root.rglob("*.jpg")) == stored_paths


def test_retry_after_rollback_leaves_no_orphaned_file(device, media_root):
    photo_id = create_id()
    with transaction.atomic():
        device.upload_photo(photo_id, build_image())
        transaction.set_rollback(True)

    device.upload_photo(photo_id, build_image())

    assert len(list(media_root.glob("photos/*"))) == 1


def test_succeeds_when_broker_is_unreachable(device):
    with patch.object(create_thumbnail, "delay", side_effect=OperationalError):
        assert upload_and_download(device, build_image()).status_code == 200


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_image((640, 480))[:2000], build_image(image_format="TIFF")],
    ids=["empty", "text", "truncated", "unsupported format"],
)
def test_rejects_invalid_image(device, content):
    assert_error(device.upload_photo(create_id(), content), 400, "invalid_image")


def test_rejects_more_than_50_megapixels(device):
    content = build_image((10_000, 5001), image_format="PNG", mode="1")

    assert_error(device.upload_photo(create_id(), content), 400, "too_many_pixels")


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 204), (1, 413)])
def test_limits_body_to_10_megabytes(device, excess_bytes, expected_status):
    content = build_image().ljust(10 * 1024 * 1024 + excess_bytes)

    assert device.upload_photo(create_id(), content).status_code == expected_status


def test_requires_access_token(client):
    response = client.put(f"/photos/{create_id()}", build_image(), content_type="image/jpeg")

    assert_error(response, 401, "not_authenticated")


def test_other_account_cannot_replace_photo(device, other_account, photo_id):
    other_account.upload_photo(photo_id, build_image((10, 10)))

    assert open_image(device.client.get(f"/photos/{photo_id}")).size == (960, 720)
