import pytest
from django.apps import apps

from testing.assertions import assert_error
from testing.factories import PASSWORD
from testing.images import build_image
from testing.records import build_base_changes, create_id

pytestmark = pytest.mark.usefixtures("committed_db")

APP_LABELS = ["accounts", "farms", "sync", "photos", "token_blacklist"]


def delete_account(client, password=PASSWORD):
    return client.post("/auth/delete-account", {"password": password})


def test_deletes_rows_of_every_table(device):
    device.push(*build_base_changes(device.farm_id))
    device.upload_photo(create_id(), build_image())

    response = delete_account(device.client)

    models = [model for label in APP_LABELS for model in apps.get_app_config(label).get_models()]
    assert response.status_code == 204
    assert [model for model in models if model.objects.exists()] == []


def test_deletes_photo_files(device, media_root):
    device.upload_photo(create_id(), build_image())
    assert len(list(media_root.rglob("*.jpg"))) == 2

    delete_account(device.client)

    assert list(media_root.rglob("*.jpg")) == []


def test_revokes_access_tokens(device, second_device):
    delete_account(device.client)

    assert_error(second_device.client.get("/sync/pull"), 401, "invalid_token")


def test_revokes_refresh_tokens(device, second_device):
    delete_account(device.client)

    assert_error(second_device.refresh(), 401, "invalid_token")


def test_rejects_wrong_password(device):
    assert_error(delete_account(device.client, "wrong"), 400, "wrong_password", "password")


def test_requires_access_token(client):
    assert_error(delete_account(client), 401, "not_authenticated")


def test_keeps_rows_of_other_account(device, other_account):
    other_account.push(*build_base_changes(other_account.farm_id))

    delete_account(device.client)

    assert all(other_account.pull()["changes"].values())


def test_keeps_photo_of_other_account_with_same_id(device, other_account):
    photo_id = create_id()
    device.upload_photo(photo_id, build_image())
    other_account.upload_photo(photo_id, build_image())

    delete_account(device.client)

    assert other_account.client.get(f"/photos/{photo_id}").status_code == 200
