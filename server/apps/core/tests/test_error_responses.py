import pytest
from django.db import OperationalError, connection

from tests.clients import get_error


def post_raw(api, body, content_type="application/json"):
    return api.generic("POST", "/links", body, content_type=content_type)


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\xfe", b"[" * 5000 + b"]" * 5000, b'{"label": ' + b"9" * 5000 + b"}"],
    ids=["truncated", "not UTF-8", "deeply nested", "5000 digits"],
)
def test_unreadable_json_is_a_bad_request(api, body):
    assert get_error(post_raw(api, body)) == (400, None, "parse_error")


def test_json_is_read_as_utf8_whatever_charset_is_declared(api):
    response = post_raw(api, '{"label": "Café"}'.encode(), "application/json; charset=hex")

    assert response.json()["label"] == "Café"


def test_other_media_type_is_refused(api):
    assert get_error(post_raw(api, "label=A", "text/plain")) == (
        415,
        None,
        "unsupported_media_type",
    )


def test_unknown_path_has_the_error_shape(api):
    assert get_error(api.get("/nothing")) == (404, None, "not_found")


def test_unknown_method_has_the_error_shape(api):
    assert get_error(api.delete("/funnel")) == (405, None, "method_not_allowed")


def test_field_name_is_camel_case(api):
    assert get_error(api.get("/funnel?linkId=1x")) == (422, "linkId", "invalid")


def test_database_outage_is_503(api):
    def fail_query(*arguments):
        raise OperationalError("server closed the connection unexpectedly")

    with connection.execute_wrapper(fail_query):
        assert get_error(api.get("/funnel")) == (503, None, "unavailable")


def test_response_forbids_http_caching(api):
    assert api.get("/funnel")["Cache-Control"] == "no-store"
