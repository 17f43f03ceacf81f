from shutil import rmtree

from testing.assertions import assert_error
from testing.records import create_id


def test_returns_jpeg_to_client_that_accepts_only_images(device, photo_id):
    response = device.client.get(f"/photos/{photo_id}", headers={"Accept": "image/*"})

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")


def test_forbids_shared_caching(device, photo_id):
    assert "private" in device.client.get(f"/photos/{photo_id}")["Cache-Control"]


def test_reports_unknown_id(device):
    assert_error(device.client.get(f"/photos/{create_id()}"), 404, "not_found")


def test_requires_access_token(client, photo_id):
    assert_error(client.get(f"/photos/{photo_id}"), 401, "not_authenticated")


def test_other_account_receives_nothing(other_account, photo_id):
    assert_error(other_account.client.get(f"/photos/{photo_id}"), 404, "not_found")


def test_reports_missing_file(device, photo_id, media_root):
    rmtree(media_root)

    assert_error(device.client.get(f"/photos/{photo_id}"), 404, "not_found")
