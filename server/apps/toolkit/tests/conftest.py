import pytest

from apps.accounts.models import User


@pytest.fixture
def operator_client(client, db):
    client.force_login(User.objects.create_superuser("operator@example.com", "password"))
    return client
