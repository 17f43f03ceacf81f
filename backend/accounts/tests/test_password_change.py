from accounts.models import PasswordResetCode
from accounts.reset_codes import create_reset_code
from testing.assertions import assert_error
from testing.factories import NEW_PASSWORD, PASSWORD


def change_password(client, **overrides):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD, **overrides}
    return client.post("/auth/password-change", body)


def test_sets_password(user, device):
    change_password(device.client)

    user.refresh_from_db()
    assert user.check_password(NEW_PASSWORD)


def test_returns_usable_session(client, device):
    session = change_password(device.client).json()

    assert client.post("/auth/refresh", session).status_code == 200


def test_revokes_refresh_token_of_second_device(device, second_device):
    change_password(device.client)

    assert_error(second_device.refresh(), 401, "invalid_token")


def test_revokes_access_token_of_second_device(device, second_device):
    change_password(device.client)

    assert_error(second_device.client.get("/sync/pull"), 401, "invalid_token")


def test_deletes_pending_reset_code(user, device):
    create_reset_code(user=user)

    change_password(device.client)

    assert not PasswordResetCode.objects.exists()


def test_rejects_wrong_current_password(device):
    response = change_password(device.client, currentPassword="wrong")

    assert_error(response, 400, "wrong_password", "currentPassword")


def test_rejects_weak_new_password(device):
    response = change_password(device.client, newPassword="password123")

    assert_error(response, 400, "password_too_common", "newPassword")


def test_requires_access_token(client):
    assert_error(change_password(client), 401, "not_authenticated")


def test_keeps_other_account_signed_in(device, other_account):
    change_password(device.client)

    assert other_account.refresh().status_code == 200
