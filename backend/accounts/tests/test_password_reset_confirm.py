import re

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import PasswordResetCode
from accounts.reset_codes import MAX_FAILED_ATTEMPT_COUNT, create_reset_code
from testing.assertions import assert_error
from testing.concurrency import run_in_parallel
from testing.factories import NEW_PASSWORD

WRONG_CODE = "0"


@pytest.fixture
def code(client, user, mailoutbox):
    client.post("/auth/password-reset", {"email": user.email})
    return re.search(r"\b\d{8}\b", mailoutbox[0].body).group()


def confirm_reset(user, code, new_password=NEW_PASSWORD):
    body = {"email": user.email, "code": code, "newPassword": new_password}
    return APIClient().post("/auth/password-reset/confirm", body)


def assert_invalid_code(response):
    assert_error(response, 400, "invalid_code", "code")


def test_sets_password(user, code):
    confirm_reset(user, code)

    user.refresh_from_db()
    assert user.check_password(NEW_PASSWORD)


def test_returns_usable_session(client, user, code):
    session = confirm_reset(user, code).json()

    assert client.post("/auth/refresh", session).status_code == 200


def test_revokes_earlier_refresh_tokens(device, code):
    confirm_reset(device.user, code)

    assert_error(device.refresh(), 401, "invalid_token")


def test_accepts_code_with_spaces(user, code):
    assert confirm_reset(user, f" {code[:4]} {code[4:]}\n").status_code == 200


def test_stores_no_plain_code(code):
    assert code not in PasswordResetCode.objects.get().code_hash


def test_code_works_once(user, code):
    confirm_reset(user, code)

    assert_invalid_code(confirm_reset(user, code))


def test_code_works_once_in_parallel_requests(committed_db, user, code):
    responses = run_in_parallel(lambda _: confirm_reset(user, code), range(3))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


def test_code_expires(user, code):
    PasswordResetCode.objects.update(expires_at=timezone.now())

    assert_invalid_code(confirm_reset(user, code))


def test_new_code_replaces_earlier_code(user, code):
    create_reset_code(user=user)

    assert_invalid_code(confirm_reset(user, code))


@pytest.mark.parametrize(
    ("failure_count", "expected_status"),
    [(MAX_FAILED_ATTEMPT_COUNT - 1, 200), (MAX_FAILED_ATTEMPT_COUNT, 400)],
)
def test_limits_failed_attempts(user, code, failure_count, expected_status):
    for _ in range(failure_count):
        confirm_reset(user, WRONG_CODE)

    assert confirm_reset(user, code).status_code == expected_status


def test_rejects_weak_password(user, code):
    assert_error(confirm_reset(user, code, "short"), 400, "password_too_short", "newPassword")


def test_weak_password_does_not_consume_code(user, code):
    confirm_reset(user, code, "short")

    assert confirm_reset(user, code).status_code == 200


def test_code_does_not_reset_other_account(other_account, code):
    create_reset_code(user=other_account.user)

    assert_invalid_code(confirm_reset(other_account.user, code))
