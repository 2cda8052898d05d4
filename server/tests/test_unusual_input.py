"""Every field of every route gets either an answer or a 4xx that names it."""

import json
from datetime import timedelta

import pytest
from django.core.cache import cache
from django.db import transaction

from apps.core.periods import get_current_date
from apps.toolkit.tests.factories import AppTemplateFactory
from tests.clients import create_api_client
from tests.factories import PASSWORD, PartnerFactory
from tests.openapi import list_body_fields, list_query_parameters
from tests.route_table import OPERATIONS

TEXTS = {
    "NUL byte": "a\x00b",
    "emoji": "👩‍👩‍👧 🚀",
    "right-to-left": "\u202eمرحبا שלום",
    "long": "x" * 20_000,
    "earliest date": "0001-01-01",
    "latest date": "9999-12-31",
    "huge integer": "9" * 400,
    "huge exponent": "1e999999999",
    "not a number": "NaN",
    "non-ASCII digits": "²٣",
}
JSON_VALUES = TEXTS | {
    "lone surrogate": "\ud800",
    "null": None,
    "boolean": True,
    "negative number": -1,
    "huge number": 10**400,
    "infinity": float("inf"),
    "array": [[]],
    "object": {"a": {}},
}
WRITES = [route for route in OPERATIONS if list_body_fields(route)]
FILTERED_READS = [route for route in OPERATIONS if list_query_parameters(route)]


@pytest.fixture
def owner(db):
    return PartnerFactory(role="master", tier="gold")


@pytest.fixture
def send(owner):
    """Return a function that sends a request and undoes its effects, so no limit is reached."""
    client = create_api_client(owner.user)

    def send_and_roll_back(method, url, **options):
        cache.clear()
        with transaction.atomic():
            response = client.generic(method, url, content_type="application/json", **options)
            transaction.set_rollback(True)
        return response

    return send_and_roll_back


def build_url(route, owner):
    return route.path.format_map({"provider": "google"} | route.create_rows(owner))


def build_valid_body(route):
    """Return a body that is accepted, or `None` where that needs a secret such as a code."""
    match route.path:
        case "/auth/register":
            return {"email": "new@example.com", "password": PASSWORD}
        case "/plan-switch":
            return {"planId": "cpa"}
        case "/whitelabel":
            return {"appTemplateId": AppTemplateFactory().id, "appName": "Pips", "markupPct": "1"}
        case "/sponsorships":
            event_date = get_current_date() + timedelta(days=30)
            texts = {"eventName": "Meetup", "city": "Lagos", "description": "A meetup."}
            return texts | {"eventDate": str(event_date), "attendees": 40, "amount": "100"}
        case _:
            return None if route.path.startswith("/auth/") else route.body


@pytest.mark.parametrize("route", WRITES, ids=str)
def test_unusual_body_field(route, owner, send):
    url, valid_body = build_url(route, owner), build_valid_body(route)
    if valid_body is not None:
        assert send(route.method, url, data=json.dumps(valid_body)).status_code < 300

    for field in list_body_fields(route):
        for name, value in JSON_VALUES.items():
            response = send(route.method, url, data=json.dumps((valid_body or {}) | {field: value}))

            assert response.status_code < 500, (field, name)
            if valid_body is not None and response.status_code == 422:
                assert response.json()["field"] == field, (field, name)


@pytest.mark.parametrize("route", WRITES, ids=str)
def test_body_that_is_not_an_object_is_refused(route, owner, send):
    url = build_url(route, owner)

    statuses = {
        send(route.method, url, data=body).status_code for body in ("[]", "null", "1", '"a"')
    }

    assert statuses == {422}


@pytest.mark.parametrize("route", FILTERED_READS, ids=str)
def test_unusual_query_parameter(route, owner, send):
    url = build_url(route, owner)

    for parameter in list_query_parameters(route):
        for name, value in TEXTS.items():
            # `from` and `to` are valid only together.
            names = ["from", "to"] if parameter in ("from", "to") else [parameter]
            response = send(route.method, url, query_params=dict.fromkeys(names, value))

            assert response.status_code in (200, 422), (parameter, name)
            if response.status_code == 422:
                assert response.json()["field"] in names, (parameter, name)
