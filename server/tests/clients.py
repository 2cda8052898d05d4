from asgiref.sync import async_to_sync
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


def read_body(response):
    """Return the text of a plain or streaming response."""

    async def join_chunks():
        return b"".join([chunk async for chunk in response])

    return (async_to_sync(join_chunks)() if response.streaming else response.content).decode()


def fetch_all_pages(client, url, max_page_count=100):
    """Follow `next` and return the rows of every page."""
    rows, query = [], {}
    for _ in range(max_page_count):
        page = client.get(url, query).json()
        rows += page["results"]
        if page["next"] is None:
            return rows
        query = {"cursor": page["next"]}
    raise AssertionError(f"{url} has more than {max_page_count} pages")
