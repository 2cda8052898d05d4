"""Loads the production settings in a new process, which inherits nothing from the dev settings."""

import os
import subprocess
import sys

import pytest
from django.conf import settings

VALID_ENVIRONMENT = {
    "DATABASE_URL": "postgres:///unused",
    "DEFAULT_FROM_EMAIL": "partners@example.com",
    "EMAIL_URL": "dummymail://",
    "JWT_SIGNING_KEY": "$" + "0123456789abcdef" * 4,
    "LANDING_URL": "https://broker.example/open?lang=en",
    "PUBLIC_URL": "https://partners.example.com/",
    "REDIS_URL": "redis://unused.invalid",
    "SECRET_KEY": "$" + "fedcba9876543210" * 4,
}


def run_python(code, **overrides):
    environment = {"DJANGO_SETTINGS_MODULE": "config.settings"} | VALID_ENVIRONMENT | overrides
    return subprocess.run(
        [sys.executable, "-c", f"import django; django.setup(); {code}"],
        cwd=settings.BASE_DIR,
        env={name: value for name, value in environment.items() if value is not None},
        capture_output=True,
        text=True,
    )


@pytest.mark.parametrize(
    ("name", "value"),
    [
        *((name, None) for name in VALID_ENVIRONMENT),
        ("SECRET_KEY", " "),
        ("LANDING_URL", "broker.example"),
        ("DATABASE_URL", "db.example/tributary"),
        ("REDIS_URL", "redis.example:6379"),
        ("ASSISTANT_BASE_URL", "model.example/v1"),
        ("AUTH_REQUESTS_PER_MINUTE", "20/min"),
        ("PUBLIC_URL", "http://partners.example.com"),
        ("PUBLIC_URL", "https://partners.example.com/api"),
        ("PROGRAMME_TIME_ZONE", "GMT+3"),
        ("TRUSTED_PROXY_COUNT", "yes"),
        ("STORAGE_OPTIONS", "bucket_name=uploads"),
        ("LOG_LEVEL", "verbose"),
        ("FCM_SERVICE_ACCOUNT", '{"project_id": "tributary"}'),
    ],
)
def test_missing_or_invalid_variable_is_named_in_one_line(name, value):
    result = run_python("", **{name: value})

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert name in line


def test_partial_apns_credentials_are_refused():
    result = run_python("", APNS_TEAM_ID="TEAM123456")

    assert "set APNS_KEY_ID, APNS_PRIVATE_KEY" in result.stderr


def test_apns_key_may_have_escaped_line_breaks():
    result = run_python(
        "",
        APNS_TEAM_ID="TEAM123456",
        APNS_KEY_ID="KEY1234567",
        APNS_PRIVATE_KEY=os.environ["APNS_PRIVATE_KEY"].replace("\n", "\\n"),
    )

    assert (result.returncode, result.stderr) == (0, "")


def test_storage_backend_and_options_come_from_the_environment():
    result = run_python(
        "from django.core.files.storage import storages; storage = storages['default'];"
        "print(type(storage).__name__, storage.url('logo.png'))",
        STORAGE_BACKEND="django.core.files.storage.InMemoryStorage",
        STORAGE_OPTIONS='{"base_url": "https://files.example.com/"}',
    )

    assert result.stdout == "InMemoryStorage https://files.example.com/logo.png\n"


@pytest.mark.parametrize(("proxy_count", "expected_scheme"), [("0", "http"), ("1", "https")])
def test_forwarded_protocol_is_trusted_only_behind_a_proxy(proxy_count, expected_scheme):
    result = run_python(
        "from django.test import RequestFactory;"
        "print(RequestFactory().get('/', headers={'x-forwarded-proto': 'https'}).scheme)",
        TRUSTED_PROXY_COUNT=proxy_count,
    )

    assert result.stdout.strip() == expected_scheme
