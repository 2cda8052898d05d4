from django.apps import AppConfig

from dev.server.environment.accounts import PROVIDER_API_URL, PROVIDER_PAGE_URL


class FakeOAuthConfig(AppConfig):
    name = "dev.server.oauth"

    def ready(self) -> None:
        """Point allauth at the Apple stand-in. It has no settings for these addresses."""
        from allauth.socialaccount.providers.apple.views import AppleOAuth2Adapter

        AppleOAuth2Adapter.authorize_url = f"{PROVIDER_PAGE_URL}/apple/authorize"
        AppleOAuth2Adapter.access_token_url = f"{PROVIDER_API_URL}/apple/token"
        AppleOAuth2Adapter.public_key_url = f"{PROVIDER_API_URL}/apple/keys"
