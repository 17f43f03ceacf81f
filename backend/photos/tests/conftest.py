import pytest

from testing.images import build_image
from testing.records import create_id


@pytest.fixture
def photo_id(device):
    """The id of a stored photo of 960 by 720 pixels."""
    photo_id = create_id()
    assert device.upload_photo(photo_id, build_image((960, 720))).status_code == 204
    return photo_id
