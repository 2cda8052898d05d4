import pytest
from django.db import OperationalError, connection


@pytest.mark.parametrize("path", ["/health", "/ready"])
@pytest.mark.parametrize("method", ["get", "head"])
def test_probe_needs_neither_https_nor_the_public_host(client, db, settings, method, path):
    settings.SECURE_SSL_REDIRECT = True
    settings.ALLOWED_HOSTS = ["partners.example.com"]

    response = getattr(client, method)(path, headers={"host": "instance-7:8000"})

    assert response.status_code == 204


def test_health_does_not_query_the_database(client, db, django_assert_num_queries):
    with django_assert_num_queries(0):
        client.get("/health")


def test_readiness_fails_without_the_database(client, db):
    def refuse_query(*arguments):
        raise OperationalError("connection lost")

    with connection.execute_wrapper(refuse_query):
        assert client.get("/ready").status_code == 503


def test_readiness_fails_without_redis(client, db, settings, tmp_path):
    settings.CACHES = {
        "default": {
            "BACKEND": "django.core.cache.backends.redis.RedisCache",
            "LOCATION": f"unix://{tmp_path}/missing.sock",
        }
    }

    assert client.get("/ready").status_code == 503
