import pytest

from seenthere.core.tests.responses import get_error


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"{", id="truncated"),
        pytest.param(b"[]", id="array"),
        pytest.param(b"null", id="null"),
        pytest.param(b"\xff\xfe", id="invalid UTF-8"),
        pytest.param(b'{"displayName": NaN}', id="NaN"),
        pytest.param(b'{"displayName": "Mi\\ud800"}', id="lone surrogate"),
        pytest.param(b"[" * 50_000 + b"]" * 50_000, id="deep nesting"),
    ],
)
def test_malformed_body_is_invalid(api_client, body):
    response = api_client.patch("/me", body, content_type="application/json")

    assert get_error(response) == (400, "invalid")


def test_form_body_is_unsupported(api_client):
    response = api_client.patch("/me", {"displayName": "Mina"}, format="multipart")

    assert get_error(response) == (415, "invalid")


def test_unsupported_method_has_the_error_shape(api_client):
    assert get_error(api_client.put("/me")) == (405, "invalid")


def test_unknown_route_has_the_error_shape(api_client):
    assert get_error(api_client.get("/plans/not-a-uuid")) == (404, "not_found")


def test_unknown_host_has_the_error_shape(api_client):
    assert get_error(api_client.get("/me", headers={"Host": "other.example"})) == (400, "invalid")
