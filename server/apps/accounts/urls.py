from allauth.socialaccount.providers.apple import views as apple
from allauth.socialaccount.providers.facebook import views as facebook
from allauth.socialaccount.providers.google import views as google
from django.urls import path

from apps.accounts.models import Provider
from apps.accounts.selectors import list_offered_providers
from apps.accounts.views import credentials, oauth, sessions

# allauth reverses these names. Its other views would sign the browser in, so they are not routed.
CALLBACK_PATTERNS = {
    Provider.GOOGLE: [
        path("auth/oauth/google/callback", google.oauth2_callback, name="google_callback")
    ],
    Provider.APPLE: [
        path("auth/oauth/apple/callback", apple.oauth2_callback, name="apple_callback"),
        path("auth/oauth/apple/finish", apple.oauth2_finish_login, name="apple_finish_callback"),
    ],
    Provider.FACEBOOK: [
        path("auth/oauth/facebook/callback", facebook.oauth2_callback, name="facebook_callback")
    ],
}

urlpatterns = [
    path("auth/register", sessions.RegisterView.as_view()),
    path("auth/login", sessions.LoginView.as_view()),
    path("auth/refresh", sessions.RefreshView.as_view()),
    path("auth/logout", sessions.LogoutView.as_view()),
    path("auth/email/code", credentials.EmailCodeView.as_view()),
    path("auth/email/verify", credentials.EmailVerificationView.as_view()),
    path("auth/password", credentials.PasswordView.as_view()),
    path("auth/password/code", credentials.PasswordResetCodeView.as_view()),
    path("auth/reauthenticate/password", credentials.PasswordReauthenticationView.as_view()),
    path("auth/reauthenticate/oauth", oauth.OAuthReauthenticationView.as_view()),
    path("auth/providers", oauth.ProviderListView.as_view()),
    path("auth/browser", oauth.redirect_to_provider, name="oauth_start"),
    path("auth/oauth/<slug:provider>", oauth.OAuthAuthorizationView.as_view()),
    path("auth/oauth/<slug:provider>/token", oauth.OAuthTokenView.as_view()),
    *(pattern for provider in list_offered_providers() for pattern in CALLBACK_PATTERNS[provider]),
]
