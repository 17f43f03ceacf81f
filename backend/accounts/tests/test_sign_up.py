import pytest
from rest_framework.test import APIClient

from accounts.models import User
from config.settings import base
from farms.models import Farm
from testing.assertions import assert_error
from testing.concurrency import run_in_parallel
from testing.factories import PASSWORD

pytestmark = pytest.mark.usefixtures("db")


def sign_up(**overrides):
    body = {"email": "marguerite@example.com", "password": PASSWORD, **overrides}
    return APIClient().post("/auth/signup", body)


def test_returns_session():
    response = sign_up()

    assert response.status_code == 201
    assert response.json().keys() == {"accessToken", "refreshToken", "user", "farmId"}


def test_creates_farm_with_returned_id():
    session = sign_up().json()

    assert str(Farm.objects.get(owner=session["user"]["id"]).id) == session["farmId"]


def test_stores_display_name():
    assert sign_up(displayName=" Peña ").json()["user"]["displayName"] == "Peña"


def test_normalizes_email():
    assert sign_up(email=" Jo@Example.COM ").json()["user"]["email"] == "jo@example.com"


def test_hashes_password_with_argon2(settings):
    settings.PASSWORD_HASHERS = base.PASSWORD_HASHERS

    sign_up()

    assert User.objects.get().password.startswith("argon2$argon2id$")


def test_rejects_email_of_other_account(other_account):
    assert_error(sign_up(email=other_account.user.email.upper()), 400, "email_taken", "email")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "marguerite", "invalid"),
        ("email", None, "null"),
        ("email", f"{'a' * 250}@example.com", "max_length"),
        ("email", "a\x00@example.com", "null_characters_not_allowed"),
        ("password", "gate-71", "password_too_short"),
        ("password", "password123", "password_too_common"),
        ("password", "4815162342108", "password_entirely_numeric"),
        ("password", "marguerite1", "password_too_similar"),
        ("password", f"{PASSWORD}\ud83c", "surrogate_characters_not_allowed"),
        ("displayName", "a" * 61, "max_length"),
    ],
)
def test_rejects_invalid_field(field, value, expected_code):
    assert_error(sign_up(**{field: value}), 400, expected_code, field)


def test_parallel_requests_create_one_account(committed_db):
    responses = run_in_parallel(lambda _: sign_up(), range(4))

    assert sorted(response.status_code for response in responses) == [201, 400, 400, 400]


def test_failure_after_user_insert_leaves_no_user(monkeypatch):
    def fail(**kwargs):
        raise RuntimeError("Simulated failure")

    monkeypatch.setattr("accounts.services.create_session", fail)

    with pytest.raises(RuntimeError):
        sign_up()

    assert not User.objects.exists()
