from apps.compliance.models import Feature
from apps.toolkit.models import SavedContent
from apps.toolkit.tests.factories import (
    ContentItemFactory,
    SponsorshipRequestFactory,
    WhiteLabelRequestFactory,
)
from tests.route import Route


def create_saved_content(owner):
    saved = SavedContent.objects.create(partner=owner, content=ContentItemFactory())
    return {"contentId": saved.content_id}


def create_white_label_request(owner):
    request = WhiteLabelRequestFactory(partner=owner)
    return {"requestId": request.id, "appName": request.app_name}


def create_sponsorship_request(owner):
    request = SponsorshipRequestFactory(partner=owner)
    return {"requestId": request.id, "eventName": request.event_name}


CONTENT, WHITE_LABEL, SPONSORSHIP = Feature.CONTENT_FEED, Feature.WHITE_LABEL, Feature.SPONSORSHIP

ROUTES = [
    Route("GET", "/content", create_saved_content, query="?saved=true", feature=CONTENT),
    Route("POST", "/saved", feature=CONTENT),
    Route("DELETE", "/saved/{contentId}", create_saved_content, feature=CONTENT),
    Route("GET", "/whitelabel", create_white_label_request, feature=WHITE_LABEL),
    Route("POST", "/whitelabel", feature=WHITE_LABEL),
    Route("GET", "/whitelabel/templates", feature=WHITE_LABEL),
    Route("GET", "/whitelabel/{requestId}", create_white_label_request, feature=WHITE_LABEL),
    Route("GET", "/sponsorships", create_sponsorship_request, feature=SPONSORSHIP),
    Route("POST", "/sponsorships", feature=SPONSORSHIP),
    Route("GET", "/sponsorships/limits", feature=SPONSORSHIP),
    Route("GET", "/sponsorships/{requestId}", create_sponsorship_request, feature=SPONSORSHIP),
]
