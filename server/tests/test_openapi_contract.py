"""Schemathesis sends seeded valid and invalid requests to the whole ASGI application."""

import copy
import socket
import threading

import pytest
import schemathesis
import uvicorn
from django.core.cache import cache
from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from schemathesis import GenerationMode, checks

from apps.accounts.services.sessions import start_session
from config.asgi import application
from tests.factories import PartnerFactory
from tests.openapi import OPENAPI
from tests.route_table import OPERATIONS

SEED = 2027
EXAMPLE_COUNT = 20
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture
def base_url(committing_db):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(application, lifespan="off", log_config=None))
        thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


def load_schema():
    document = copy.deepcopy(OPENAPI)
    # Our file describes each event's `data`, whereas Schemathesis validates the whole event.
    responses = document["paths"]["/assistant/messages"]["post"]["responses"]
    stream = responses["200"]["content"]["text/event-stream"]
    data = {"contentMediaType": "application/json", "contentSchema": stream["schema"]}
    stream["schema"] = {"type": "object", "properties": {"data": {"type": "string", **data}}}
    schema = schemathesis.openapi.from_dict(document)
    # Otherwise invalid requests lack the token, and get no further than a 401.
    schema.config.generation.update(with_security_parameters=False)
    return schema


def build_strategy(operation, identifiers):
    """Generate valid requests, for the owner's own rows too, and invalid ones."""
    owned_ids = {
        name: str(value) for name, value in identifiers.items() if f"{{{name}}}" in operation.path
    }
    options = [operation.as_strategy(path_parameters=owned_ids or None)]
    if list(operation.iter_parameters()) or operation.body:
        options += [operation.as_strategy(mode) for mode in GenerationMode]
    return strategies.one_of(options)


def check_operation(operation, route, base_url):
    owner = PartnerFactory(role="master", tier="gold")
    headers = {"Authorization": f"Bearer {start_session(user=owner.user).access_token}"}

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(build_strategy(operation, route.create_rows(owner)))
    def check_case(case):
        # Resets the throttles, which would otherwise answer most requests.
        cache.clear()
        case.call_and_validate(base_url=base_url, headers=headers, checks=CHECKS)

    check_case()


def test_no_response_is_a_server_error_or_outside_the_schema(base_url, subtests):
    schema = load_schema()

    for route in OPERATIONS:
        with subtests.test(f"{route.method} {route.path}"):
            check_operation(schema[route.path][route.method], route, base_url)
