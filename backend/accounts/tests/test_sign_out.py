from testing.assertions import assert_error


def sign_out(client, device):
    return client.post("/auth/signout", {"refreshToken": device.session.refresh_token})


def test_revokes_refresh_token(client, device):
    sign_out(client, device)

    assert_error(device.refresh(), 401, "invalid_token")


def test_is_idempotent(client, device):
    assert [sign_out(client, device).status_code for _ in range(2)] == [204, 204]


def test_keeps_second_device_signed_in(client, device, second_device):
    sign_out(client, device)

    assert second_device.refresh().status_code == 200


def test_keeps_other_account_signed_in(client, device, other_account):
    sign_out(client, device)

    assert other_account.refresh().status_code == 200
