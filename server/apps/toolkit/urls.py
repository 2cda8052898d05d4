from django.urls import path, re_path

from apps.toolkit.models import IMAGE_DIRECTORY
from apps.toolkit.views import content, images, sponsorship, white_label

urlpatterns = [
    path("content", content.ContentView.as_view()),
    path("saved", content.SavedContentListView.as_view()),
    path("saved/<uuid:content_id>", content.SavedContentView.as_view()),
    path("whitelabel", white_label.WhiteLabelListView.as_view()),
    path("whitelabel/templates", white_label.AppCatalogueView.as_view()),
    path("whitelabel/<uuid:request_id>", white_label.WhiteLabelView.as_view()),
    path("sponsorships", sponsorship.SponsorshipListView.as_view()),
    path("sponsorships/limits", sponsorship.SponsorshipLimitsView.as_view()),
    path("sponsorships/<uuid:request_id>", sponsorship.SponsorshipView.as_view()),
    re_path(
        rf"^media/{IMAGE_DIRECTORY}/(?P<name>[0-9a-f]{{32}})\.(?P<extension>png|jpeg)$",
        images.serve_image,
    ),
]
