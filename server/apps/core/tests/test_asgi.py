import httpx
import pytest
from django.core.asgi import get_asgi_application

from apps.core.asgi import MAX_MULTIPART_BYTES, BodySizeLimiter

CHUNK = b"x" * 64 * 1024
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=part"}


class CountingBody:
    """A request body of `chunk_count` chunks that records how many were read."""

    def __init__(self, chunk_count):
        self.chunk_count = chunk_count
        self.read_count = 0

    async def __aiter__(self):
        for _ in range(self.chunk_count):
            self.read_count += 1
            yield CHUNK


@pytest.fixture
async def asgi_client():
    transport = httpx.ASGITransport(BodySizeLimiter(get_asgi_application()))
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


async def test_declared_oversized_body_is_refused_unread(asgi_client):
    body = CountingBody(1000)
    headers = {"Content-Length": str(1000 * len(CHUNK))}

    response = await asgi_client.post("/links", content=body, headers=headers)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")
    assert body.read_count == 0


async def test_chunked_body_is_refused_once_it_passes_the_limit(asgi_client, settings):
    body = CountingBody(1000)

    response = await asgi_client.post("/links", content=body)

    assert response.status_code == 413
    assert body.read_count == settings.DATA_UPLOAD_MAX_MEMORY_SIZE // len(CHUNK) + 1


@pytest.mark.parametrize(
    ("size", "expected_status"), [(5 * 1024 * 1024 + 2000, 401), (MAX_MULTIPART_BYTES + 1, 413)]
)
async def test_multipart_limit_leaves_room_for_a_logo(asgi_client, size, expected_status):
    response = await asgi_client.post("/whitelabel", content=b"x" * size, headers=MULTIPART_HEADERS)

    assert response.status_code == expected_status
