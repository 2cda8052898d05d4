from rest_framework.test import APIClient

from apps.accounts.services.sessions import start_session


def create_api_client(user=None):
    """Return a JSON client, signed in as `user` if one is given."""
    client = APIClient()
    client.default_format = "json"
    if user is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user=user).access_token}")
    return client


def get_error(response):
    """Return the status, field and code of an error response."""
    body = response.json()
    return response.status_code, body["field"], body["code"]
