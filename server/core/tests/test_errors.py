import pytest

from core.error_handlers import flatten_field_errors
from testing.clients import get_error


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"{", id="truncated"),
        pytest.param(b'{"displayName": NaN}', id="nan"),
        pytest.param(b"[" * 30_000 + b"]" * 30_000, id="deeply-nested"),
        pytest.param(b'{"displayName": "\xff"}', id="invalid-utf-8"),
        pytest.param(b'{"displayName": ' + b"9" * 5000 + b"}", id="huge-integer"),
    ],
)
def test_malformed_json_is_a_client_error(api_client, body):
    response = api_client.generic("PATCH", "/account", body, "application/json")

    assert get_error(response) == (400, "malformed_request")


def test_compression_codec_as_charset_is_a_client_error(api_client):
    response = api_client.generic("PATCH", "/account", b"{}", "application/json; charset=bz2")

    assert response.status_code in (400, 415)


@pytest.mark.parametrize(
    "body", [b"[]", b"null", b'{"displayName": "\\u0000"}', b'{"displayName": "\\ud800"}']
)
def test_json_that_cannot_be_stored_fails_validation(api_client, body):
    response = api_client.generic("PATCH", "/account", body, "application/json")

    assert get_error(response) == (400, "validation_failed")


def test_other_media_type_is_refused(api_client):
    response = api_client.generic("PATCH", "/account", b"a=1", "text/plain")

    assert get_error(response) == (415, "unsupported_media_type")


def test_unknown_path_has_the_error_shape(anonymous_client):
    assert get_error(anonymous_client.get("/account/")) == (404, "not_found")


def test_unsupported_method_has_the_error_shape(api_client):
    assert get_error(api_client.put("/account")) == (405, "method_not_allowed")


def test_unknown_host_has_the_error_shape(anonymous_client):
    response = anonymous_client.get("/health", headers={"Host": "other.example.com"})

    assert get_error(response) == (400, "malformed_request")


def test_missing_token_is_a_bearer_challenge(anonymous_client):
    response = anonymous_client.get("/account")

    assert get_error(response) == (401, "not_authenticated")
    assert response["WWW-Authenticate"] == "Bearer"


def test_unexpected_exception_reveals_no_detail(anonymous_client, monkeypatch):
    def raise_error(*arguments):
        raise RuntimeError("internal detail")

    monkeypatch.setattr("core.views.HealthView.get", raise_error)
    anonymous_client.raise_request_exception = False

    response = anonymous_client.get("/health")

    assert response.status_code == 500
    assert response.json() == {"code": "server_error", "message": "An unexpected error occurred."}


def test_nested_errors_are_listed_by_dotted_path():
    errors = {"parts": [{}, {"name": ["Too long."]}], "notes": ["Required."]}

    assert flatten_field_errors(errors) == {"parts.1.name": ["Too long."], "notes": ["Required."]}
