import pytest

from tests.test_production_settings import run_python


@pytest.mark.parametrize(
    ("variables", "expected_name"),
    [
        ({"EMAIL_URL": "mail.example.com"}, "EMAIL_URL"),
        ({"GOOGLE_CLIENT_ID": "client"}, "GOOGLE_CLIENT_SECRET"),
        ({"APPLE_SERVICES_ID": "service"}, "APPLE_PRIVATE_KEY"),
        ({"FACEBOOK_APP_ID": "app"}, "FACEBOOK_GRAPH_API_VERSION"),
    ],
)
def test_incomplete_configuration_is_named_in_one_line(variables, expected_name):
    [line] = run_python("", **variables).stderr.splitlines()

    assert expected_name in line


def test_only_configured_providers_have_a_callback_route():
    code = "from apps.accounts.urls import urlpatterns as p; print([u.name for u in p if u.name])"

    result = run_python(code, GOOGLE_CLIENT_ID="client", GOOGLE_CLIENT_SECRET="secret")

    assert result.stdout.strip() == "['oauth_start', 'google_callback']"
