"""The stand-ins must refuse what the real gateways refuse, or the senders' tests prove nothing."""

import time

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from django.conf import settings

from dev.server.push.fcm import access_token_signer
from dev.server.push.gateways import handle_gateway_request

APNS_TOKEN = "ab" * 32
FCM_TOKEN = "instance:" + "x" * 140


@pytest.fixture
def gateway_client():
    return httpx.Client(transport=httpx.MockTransport(handle_gateway_request))


def sign_provider_token(*, key=None, key_id=None, age_seconds=0):
    claims = {"iss": settings.APNS_TEAM_ID, "iat": int(time.time()) - age_seconds}
    headers = {"kid": key_id or settings.APNS_KEY_ID}
    return jwt.encode(
        claims, jwt.Key.load(key or settings.APNS_PRIVATE_KEY, "ES256"), "ES256", headers
    )


def post_to_apns(client, *, provider_token=None, headers=None, alert="Hello"):
    valid_headers = {
        "authorization": f"bearer {provider_token or sign_provider_token()}",
        "apns-push-type": "alert",
        "apns-topic": settings.APNS_TOPIC,
    }
    return client.post(
        f"{settings.APNS_BASE_URL}/3/device/{APNS_TOKEN}",
        headers=valid_headers | (headers or {}),
        json={"aps": {"alert": alert}},
    )


def post_to_fcm(client, **message):
    return client.post(
        f"{settings.FCM_BASE_URL}/v1/projects/tributary-dev/messages:send",
        headers={"authorization": f"Bearer {access_token_signer.sign('test')}"},
        json={"message": {"token": FCM_TOKEN, **message}},
    )


@pytest.mark.parametrize(
    ("options", "expected_reason"),
    [
        ({"key": ec.generate_private_key(ec.SECP256R1())}, "InvalidProviderToken"),
        ({"key_id": "OTHERKEY01"}, "InvalidProviderToken"),
        ({"age_seconds": 3700}, "ExpiredProviderToken"),
    ],
)
def test_apns_refuses_invalid_provider_token(gateway_client, options, expected_reason):
    response = post_to_apns(gateway_client, provider_token=sign_provider_token(**options))

    assert (response.status_code, response.json()["reason"]) == (403, expected_reason)


@pytest.mark.parametrize(
    ("headers", "expected_reason"),
    [
        ({"apns-topic": "com.example.other"}, "DeviceTokenNotForTopic"),
        ({"apns-push-type": "banner"}, "InvalidPushType"),
        ({"apns-priority": "high"}, "BadPriority"),
        ({"apns-expiration": "1700000000.5"}, "BadExpirationDate"),
        ({"apns-collapse-id": "x" * 65}, "BadCollapseId"),
    ],
)
def test_apns_refuses_invalid_header(gateway_client, headers, expected_reason):
    response = post_to_apns(gateway_client, headers=headers)

    assert (response.status_code, response.json()["reason"]) == (400, expected_reason)


def test_apns_refuses_oversized_payload(gateway_client):
    assert post_to_apns(gateway_client, alert="x" * 4096).status_code == 413


@pytest.mark.parametrize(
    ("message", "expected_field"),
    [
        ({"data": {"targetId": 7}}, "message.data"),
        ({"data": {"from": "Tributary"}}, "message.data"),
        ({"data": {"body": "x" * 4096}}, "message.data"),
        ({"android": {"ttl": 60}}, "message.android.ttl"),
        ({"android": {"priority": "urgent"}}, "message.android.priority"),
        ({"priority": "high"}, "message"),
    ],
)
def test_fcm_refuses_invalid_message(gateway_client, message, expected_field):
    response = post_to_fcm(gateway_client, **message)

    assert response.json()["error"]["details"][1]["fieldViolations"] == [{"field": expected_field}]


def test_token_endpoint_refuses_assertion_signed_with_another_key(gateway_client):
    account = settings.FCM_SERVICE_ACCOUNT
    claims = {
        "iss": account["client_email"],
        "aud": account["token_uri"],
        "scope": "https://www.googleapis.com/auth/firebase.messaging",
        "iat": int(time.time()),
        "exp": int(time.time()) + 600,
    }
    other_key = jwt.Key.load(rsa.generate_private_key(65537, 2048), "RS256")
    form = {
        "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
        "assertion": jwt.encode(claims, other_key, "RS256"),
    }

    assert gateway_client.post(account["token_uri"], data=form).json() == {"error": "invalid_grant"}


def test_device_route_lists_what_the_gateway_route_accepted(client):
    device_token = "cd" * 32
    client.post(
        f"/dev/push/apns/3/device/{device_token}",
        {"aps": {"alert": "Hello"}},
        content_type="application/json",
        headers={
            "authorization": f"bearer {sign_provider_token()}",
            "apns-push-type": "alert",
            "apns-topic": settings.APNS_TOPIC,
        },
    )

    response = client.get(f"/dev/push/devices/{device_token}")

    assert response.json() == {"payloads": [{"aps": {"alert": "Hello"}}]}
