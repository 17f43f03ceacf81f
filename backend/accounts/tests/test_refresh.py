from datetime import timedelta

import pytest
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from testing.assertions import assert_error


def test_returns_access_token_of_own_user(other_account, device):
    token = AccessToken(device.refresh().json()["accessToken"])

    assert token["user_id"] == str(device.user.id)


def test_access_token_lasts_15_minutes(device):
    token = AccessToken(device.refresh().json()["accessToken"])

    assert token["exp"] - token["iat"] == pytest.approx(15 * 60, abs=5)


def test_refresh_token_lasts_180_days(device):
    token = RefreshToken(device.session.refresh_token)

    assert timedelta(seconds=token["exp"] - token["iat"]) == timedelta(days=180)


def test_does_not_rotate_refresh_token(device):
    device.refresh()

    assert device.refresh().status_code == 200


def test_rejects_expired_token(client, user):
    token = RefreshToken.for_user(user)
    token.set_exp(lifetime=timedelta(seconds=-1))

    assert_error(client.post("/auth/refresh", {"refreshToken": str(token)}), 401, "invalid_token")


def test_rejects_access_token(client, device):
    response = client.post("/auth/refresh", {"refreshToken": device.session.access_token})

    assert_error(response, 401, "invalid_token")


def test_rejects_malformed_token(client):
    assert_error(client.post("/auth/refresh", {"refreshToken": "é.é.é"}), 401, "invalid_token")
