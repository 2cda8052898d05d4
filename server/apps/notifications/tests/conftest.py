import httpx
import pytest

from apps.notifications.gateways import base
from apps.notifications.tests.helpers import register_device
from dev.server.push.gateways import handle_gateway_request


class FakeTransport(httpx.BaseTransport):
    """Answers from `scripted_results` (responses or exceptions), then from the stand-ins."""

    def __init__(self):
        self.requests = []
        self.scripted_results = []

    def handle_request(self, request):
        self.requests.append(request)
        if not self.scripted_results or request.url.path.endswith("/token"):
            return handle_gateway_request(request)
        result = self.scripted_results.pop(0)
        if isinstance(result, BaseException):
            raise result
        return result


@pytest.fixture
def transport(monkeypatch):
    fake_transport = FakeTransport()
    monkeypatch.setattr(base, "get_http_client", lambda: httpx.Client(transport=fake_transport))
    return fake_transport


@pytest.fixture
def device(partner, transport):
    return register_device(partner, "ios")


@pytest.fixture
def android_device(partner, transport):
    return register_device(partner, "android")


@pytest.fixture(params=["ios", "android"])
def any_device(request, partner, transport):
    return register_device(partner, request.param)
