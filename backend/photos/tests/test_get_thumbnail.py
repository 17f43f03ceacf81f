import pytest

from photos.models import Photo
from testing.assertions import assert_error
from testing.images import open_image


@pytest.fixture
def path(photo_id):
    return f"/photos/{photo_id}/thumbnail"


def test_returns_reduced_image(device, path):
    assert open_image(device.client.get(path)).size == (480, 360)


def test_returns_photo_until_thumbnail_exists(device, path):
    Photo.objects.update(thumbnail="")

    assert open_image(device.client.get(path)).size == (960, 720)


def test_requires_access_token(client, path):
    assert_error(client.get(path), 401, "not_authenticated")


def test_other_account_receives_nothing(other_account, path):
    assert_error(other_account.client.get(path), 404, "not_found")
