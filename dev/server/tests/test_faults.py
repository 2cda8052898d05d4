from unittest.mock import AsyncMock

import httpx
import pytest

from dev.server import faults
from dev.server.faults import SCOPE_COOKIE, Fault, FaultInjector, active_faults

DELTA = b"event: delta\ndata: {}\n\n"


class FakeApplication:
    """Streams five delta events and counts the requests that reach it."""

    request_count = 0

    async def __call__(self, scope, receive, send):
        self.request_count += 1
        await send({"type": "http.response.start", "status": 200, "headers": []})
        for _ in range(5):
            await send({"type": "http.response.body", "body": DELTA, "more_body": True})
        await send({"type": "http.response.body", "body": b"event: done\n\n"})


@pytest.fixture(autouse=True)
def clear_active_faults():
    yield
    active_faults.clear()


@pytest.fixture
def application():
    return FakeApplication()


@pytest.fixture
async def asgi_client(application):
    transport = httpx.ASGITransport(FaultInjector(application))
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


def add_fault(kind, scope=None, **fields):
    active_faults.append(Fault(kind=kind, scope=scope, **fields))


@pytest.mark.parametrize("kind", ["401", "422", "503"])
async def test_status_fault_answers_in_place_of_the_application(asgi_client, application, kind):
    add_fault(kind)

    response = await asgi_client.get("/links")

    assert (response.status_code, application.request_count) == (int(kind), 0)


async def test_fault_has_the_error_shape(asgi_client):
    add_fault("422", field="label")

    body = (await asgi_client.post("/links")).json()

    assert (body["field"], body["code"]) == ("label", "injected_fault")


async def test_lost_response_runs_the_request_and_answers_503(asgi_client, application):
    add_fault("lose_response")

    response = await asgi_client.post("/links")

    assert (response.status_code, application.request_count) == (503, 1)


async def test_delay_waits_and_then_runs_the_request(asgi_client, monkeypatch):
    sleep = AsyncMock()
    monkeypatch.setattr(faults.asyncio, "sleep", sleep)
    add_fault("delay", delay_ms=1500)

    assert (await asgi_client.get("/links")).status_code == 200
    sleep.assert_awaited_once_with(1.5)


async def test_cut_stream_ends_after_the_given_deltas(asgi_client):
    add_fault("cut_stream", delta_count=2)

    assert (await asgi_client.post("/assistant/messages")).content == DELTA * 2


@pytest.mark.parametrize(
    ("method", "path", "expected_status"),
    [("POST", "/links/1", 503), ("GET", "/links", 200), ("POST", "/sponsorships", 200)],
)
async def test_fault_matches_its_method_and_path_prefix(asgi_client, method, path, expected_status):
    add_fault("503", method="POST", path="/links")

    assert (await asgi_client.request(method, path)).status_code == expected_status


async def test_fault_stops_after_its_count(asgi_client):
    add_fault("503", remaining_count=2)

    assert [(await asgi_client.get("/me")).status_code for _ in range(3)] == [503, 503, 200]


@pytest.mark.parametrize(("scope", "expected_status"), [("mine", 503), ("other", 200)])
async def test_fault_applies_only_to_its_scope(asgi_client, scope, expected_status):
    add_fault("503", scope="mine")
    asgi_client.cookies[SCOPE_COOKIE] = scope

    assert (await asgi_client.get("/me")).status_code == expected_status


@pytest.mark.parametrize("path", ["/dev/faults", "/admin/", "/health"])
async def test_tooling_paths_never_fail(asgi_client, path):
    add_fault("503")

    assert (await asgi_client.get(path)).status_code == 200


def test_post_adds_a_fault_in_the_scope_of_its_cookie(anonymous_api):
    anonymous_api.cookies[SCOPE_COOKIE] = "mine"

    anonymous_api.post("/dev/faults", {"kind": "delay", "delayMs": 50})

    assert active_faults == [Fault(kind="delay", scope="mine", delay_ms=50)]


def test_delete_keeps_the_faults_of_other_scopes(anonymous_api):
    add_fault("503", scope="mine")
    add_fault("503", scope="other")
    anonymous_api.cookies[SCOPE_COOKIE] = "mine"

    anonymous_api.delete("/dev/faults")

    assert [fault.scope for fault in active_faults] == ["other"]
