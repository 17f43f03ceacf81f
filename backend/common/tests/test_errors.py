import pytest

from testing.assertions import assert_error


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b'{"email": NaN}', b"1" * 5000, b"[" * 100_000],
    ids=["incomplete", "not UTF-8", "NaN", "5,000 digits", "deep nesting"],
)
def test_unparsable_body_is_400(client, body):
    response = client.post("/auth/signin", body, content_type="application/json")

    assert_error(response, 400, "parse_error")


@pytest.mark.parametrize(("body", "expected_code"), [("[]", "invalid"), ("null", "null")])
def test_body_that_is_no_object_is_400(client, body, expected_code):
    response = client.post("/auth/signin", body, content_type="application/json")

    assert_error(response, 400, expected_code)


def test_form_body_is_415(client):
    response = client.post("/auth/signin", {"email": "a"}, format="multipart")

    assert_error(response, 415, "unsupported_media_type")


def test_unknown_route_is_404(client):
    assert_error(client.get("/sync/pull/"), 404, "not_found")


def test_unsupported_method_is_405(client):
    assert_error(client.get("/auth/signin"), 405, "method_not_allowed")


def test_message_names_path_of_nested_field(device):
    response = device.client.post("/sync/push", {"changes": [{}]})

    assert response.json()["errors"][0] == {
        "field": "changes",
        "code": "required",
        "message": "changes.0.changeId: This field is required.",
    }


def test_too_many_query_parameters_is_400(device):
    assert_error(device.client.get("/sync/pull", {"since": [""] * 1001}), 400, "parse_error")
