from django.urls import path

from dev.server.oauth import apple, facebook, google, views

urlpatterns = [
    path("return", views.return_to_app),
    path("google/authorize", google.FakeGoogleConsentPage.as_view()),
    path("google/token", google.FakeGoogleToken.as_view()),
    path("apple/authorize", apple.FakeAppleConsentPage.as_view()),
    path("apple/token", apple.FakeAppleToken.as_view()),
    path("apple/keys", apple.FakeAppleKeys.as_view()),
    path("apple/revoke", apple.FakeAppleRevocation.as_view()),
    path("apple/authorizations", apple.list_authorized_emails),
    path("facebook/authorize", facebook.FakeFacebookConsentPage.as_view()),
    path("facebook/oauth/access_token", facebook.FakeFacebookToken.as_view()),
    path("facebook/me", facebook.FakeFacebookProfile.as_view()),
]
