def list_error_codes(body):
    """Return `(field, code)` for each error of a response body or a push result."""
    return [(error["field"], error["code"]) for error in body.get("errors", [])]


def assert_error(response, status_code, code, field=None):
    assert response.status_code == status_code, response.content
    assert (field, code) in list_error_codes(response.json()), response.content
