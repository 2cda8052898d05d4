import json

import pytest

from apps.toolkit.models import ContentItem
from apps.toolkit.tasks import draft_content_items
from dev.server.model.views import Scenario
from tests.back_office import create_staff_client

pytest_plugins = ["dev.server.model.fixtures"]
pytestmark = pytest.mark.django_db

DRAFT = {"title": "Know your spread", "body": "For Stories.", "caption": "The spread is a cost."}


def test_drafted_item_stays_hidden_until_approved(fake_model, api):
    draft_content_items()
    draft = ContentItem.objects.get(target_stage="kyc")
    assert api.get("/content").json()["results"] == []

    create_staff_client().post(
        "/admin/toolkit/contentitem/", {"action": "publish_selected", "_selected_action": draft.id}
    )

    assert [item["id"] for item in api.get("/content").json()["results"]] == [str(draft.id)]


def test_each_funnel_step_has_at_most_one_pending_draft(fake_model):
    draft_content_items()
    draft_content_items()

    stages = ContentItem.objects.values_list("target_stage", flat=True)
    assert sorted(stages) == ["deposit", "first_trade", "kyc", "signup"]


def test_reply_in_a_code_fence_is_read(fake_model):
    fake_model.scripted_text = f"Here it is:\n```json\n{json.dumps(DRAFT)}\n```"

    draft_content_items()

    assert ContentItem.objects.values(*DRAFT).first() == DRAFT


def test_reply_cannot_publish_itself(fake_model):
    fake_model.scripted_text = json.dumps(DRAFT | {"published_at": "2020-01-01T00:00:00Z"})

    draft_content_items()

    assert set(ContentItem.objects.values_list("published_at", flat=True)) == {None}


@pytest.mark.parametrize(
    "reply",
    ["I can’t help.", '{"title": "Only a title"}', json.dumps(DRAFT | {"title": "a" * 81})],
    ids=["prose", "missing fields", "long title"],
)
def test_invalid_reply_creates_no_draft(fake_model, reply):
    fake_model.scripted_text = reply

    draft_content_items()

    assert not ContentItem.objects.exists()


def test_model_failure_creates_no_draft(fake_model, settings):
    settings.ASSISTANT_MODEL = Scenario.ERROR_MID_STREAM

    draft_content_items()

    assert not ContentItem.objects.exists()


def test_no_request_is_sent_without_a_configured_model(fake_model, settings):
    settings.ASSISTANT_MODEL = ""

    draft_content_items()

    assert list(fake_model.requests) == []
