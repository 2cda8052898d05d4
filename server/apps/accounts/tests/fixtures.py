import pytest
import requests
from django.db import transaction
from django.test import Client


@pytest.fixture(autouse=True)
def route_requests_to_stand_ins(monkeypatch):
    """Serve the server's calls to the providers from `dev.server.oauth`, without a socket."""

    def send_in_process(adapter, request, **options):
        django_response = Client().generic(
            request.method,
            request.path_url,
            request.body or "",
            request.headers.get("Content-Type"),
        )
        response = requests.Response()
        response.status_code = django_response.status_code
        response.headers.update(django_response.headers)
        response._content = django_response.content
        return response

    monkeypatch.setattr(requests.adapters.HTTPAdapter, "send", send_in_process)


@pytest.fixture(autouse=True)
def run_commit_hooks_at_once(request, db, monkeypatch):
    """Send mail in tests whose transaction never commits."""
    if "committing_db" not in request.fixturenames:
        monkeypatch.setattr(transaction, "on_commit", lambda callback, **options: callback())
