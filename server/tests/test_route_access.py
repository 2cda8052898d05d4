"""Access rules for every route. Each app lists its own in `apps/<name>/tests/routes.py`."""

import pytest
from drf_spectacular.generators import SchemaGenerator

from apps.compliance.models import FeatureRule
from tests.clients import create_api_client, get_error, read_body
from tests.factories import PartnerFactory
from tests.route_table import PRIVATE_ROUTES, READ_ROUTES, ROUTES

FLAGGED_ROUTES = [route for route in ROUTES if route.feature]
UNFLAGGED_ROUTES = [route for route in PRIVATE_ROUTES if not route.feature]


@pytest.fixture
def owner(db):
    return PartnerFactory(role="master", tier="gold")


def test_table_lists_every_operation(db):
    paths = SchemaGenerator(urlconf="config.urls").get_schema(public=True)["paths"]
    operations = {(method.upper(), path) for path, methods in paths.items() for method in methods}

    assert {(route.method, route.path) for route in ROUTES} == operations


@pytest.mark.parametrize("route", PRIVATE_ROUTES, ids=str)
def test_route_requires_token(route, owner):
    response = route.send(create_api_client(), route.create_rows(owner))

    assert get_error(response) == (401, None, "session_expired")


@pytest.mark.parametrize("route", PRIVATE_ROUTES, ids=str)
def test_route_hides_rows_of_another_partner(route, owner):
    identifiers = route.create_rows(owner)
    other_partner = PartnerFactory(role="master", tier="gold")

    response = route.send(create_api_client(other_partner.user), identifiers)

    body = read_body(response)
    assert [value for value in identifiers.values() if str(value) in body] == []
    assert response.status_code < 500
    if "{" in route.path + route.query:
        assert response.status_code == 404


@pytest.mark.parametrize("route", READ_ROUTES, ids=str)
def test_read_route_serves_the_owner(route, owner):
    response = route.send(create_api_client(owner.user), route.create_rows(owner))

    assert response.status_code == 200


@pytest.mark.parametrize("route", FLAGGED_ROUTES, ids=str)
def test_route_refuses_disabled_feature(route, owner):
    identifiers = route.create_rows(owner)
    FeatureRule.objects.create(country=owner.country, feature=route.feature, enabled=False)

    response = route.send(create_api_client(owner.user), identifiers)

    assert get_error(response) == (403, None, "feature_unavailable")


@pytest.mark.parametrize("route", UNFLAGGED_ROUTES, ids=str)
def test_unflagged_route_stays_available_to_suspended_partner(route, db):
    partner = PartnerFactory(status="suspended")

    response = route.send(create_api_client(partner.user), route.create_rows(partner))

    assert "feature_unavailable" not in read_body(response)
