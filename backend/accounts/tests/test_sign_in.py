from testing.assertions import assert_error
from testing.factories import NEW_PASSWORD, PASSWORD, UserFactory


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/signin", {"email": email, "password": password})


def test_returns_own_farm_id(client, other_account, device):
    assert sign_in(client, device.user.email).json()["farmId"] == device.farm_id


def test_ignores_case_and_padding_of_email(client, user):
    assert sign_in(client, f" {user.email.upper()} ").status_code == 200


def test_keeps_padding_of_password(client):
    user = UserFactory(password=f" {PASSWORD} ")

    assert sign_in(client, user.email, f" {PASSWORD} ").status_code == 200


def test_ignores_stale_authorization_header(client, user):
    client.credentials(HTTP_AUTHORIZATION="Bearer expired")

    assert sign_in(client, user.email).status_code == 200


def test_rejects_password_of_other_account(client, user):
    UserFactory(password=NEW_PASSWORD)

    assert_error(sign_in(client, user.email, NEW_PASSWORD), 401, "invalid_credentials")


def test_unknown_email_and_wrong_password_get_same_response(client, user):
    unknown_email_response = sign_in(client, "unknown@example.com")

    assert unknown_email_response.content == sign_in(client, user.email, "wrong").content
