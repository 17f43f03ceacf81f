import pytest
from rest_framework.test import APIClient

from accounts.throttles import AtomicThrottle
from testing.assertions import assert_error
from testing.concurrency import run_in_parallel

CREDENTIALS = {"email": "unknown@example.com", "password": "wrong"}


@pytest.fixture
def limit_to_one_request(db, monkeypatch):
    return lambda scope: monkeypatch.setitem(AtomicThrottle.THROTTLE_RATES, scope, "1/hour")


@pytest.fixture
def behind_proxy(settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}


def sign_in(forwarded_for="192.0.2.1", **overrides):
    headers = {"X-Forwarded-For": forwarded_for}
    return APIClient().post("/auth/signin", {**CREDENTIALS, **overrides}, headers=headers)


@pytest.mark.parametrize(
    ("path", "scope"),
    [
        ("/auth/signup", "sign_up_by_address"),
        ("/auth/signin", "credentials_by_address"),
        ("/auth/signin", "sign_in_by_email"),
        ("/auth/refresh", "token_by_address"),
        ("/auth/signout", "token_by_address"),
        ("/auth/password-reset", "credentials_by_address"),
        ("/auth/password-reset", "password_reset_by_email"),
        ("/auth/password-reset/confirm", "credentials_by_address"),
        ("/auth/password-change", "password_check_by_user"),
        ("/auth/delete-account", "password_check_by_user"),
    ],
)
def test_route_is_throttled(device, limit_to_one_request, path, scope):
    limit_to_one_request(scope)
    device.client.post(path, CREDENTIALS)

    assert_error(device.client.post(path, CREDENTIALS), 429, "throttled")


def test_response_has_retry_after(limit_to_one_request):
    limit_to_one_request("credentials_by_address")
    sign_in()

    assert 0 < int(sign_in()["Retry-After"]) <= 3600


def test_counts_clients_behind_proxy_separately(behind_proxy, limit_to_one_request):
    limit_to_one_request("credentials_by_address")
    sign_in("192.0.2.1")

    assert sign_in("192.0.2.2").status_code == 401


def test_ignores_address_that_client_prepends(behind_proxy, limit_to_one_request):
    limit_to_one_request("credentials_by_address")
    sign_in("192.0.2.1")

    assert sign_in("192.0.2.2, 192.0.2.1").status_code == 429


def test_counts_one_email_across_addresses(behind_proxy, limit_to_one_request):
    limit_to_one_request("sign_in_by_email")
    sign_in("192.0.2.1")

    assert sign_in("192.0.2.2", email=" UNKNOWN@example.com").status_code == 429


def test_counts_parallel_requests(committed_db, limit_to_one_request):
    limit_to_one_request("credentials_by_address")

    responses = run_in_parallel(lambda _: sign_in(), range(4))

    assert sorted(response.status_code for response in responses) == [401, 429, 429, 429]
