import httpx

from dev.server.push.apns import handle_apns_request
from dev.server.push.fcm import handle_send_request, handle_token_request


def handle_gateway_request(request: httpx.Request) -> httpx.Response:
    """Route a request for either stand-in, whichever transport carried it."""
    if request.url.path.endswith("/fcm/token"):
        return handle_token_request(request)
    if "/fcm/" in request.url.path:
        return handle_send_request(request)
    return handle_apns_request(request)
