import pytest

from apps.toolkit.models import ContentItem
from apps.toolkit.tests.factories import (
    ContentItemFactory,
    SponsorshipRequestFactory,
    WhiteLabelRequestFactory,
)
from apps.toolkit.tests.images import create_image_bytes, create_upload
from tests.back_office import get_admin_url

NEW_ITEM = {"title": "Spreads", "body": "For Stories.", "caption": "A cost.", "locale": "en"}


@pytest.fixture(params=[WhiteLabelRequestFactory, SponsorshipRequestFactory])
def create_request(request, partner):
    return lambda **fields: request.param(partner=partner, **fields)


@pytest.mark.parametrize(
    ("button", "expected_status"), [("approve", "approved"), ("reject", "rejected")]
)
def test_decision_button_saves_status_and_note(staff, create_request, button, expected_status):
    row = create_request()
    button_name = f"toolkit_{row._meta.model_name}_{button}_request"

    staff.post(
        get_admin_url(row, "change"), {"status": "submitted", "note": "Thank you.", button_name: ""}
    )

    row.refresh_from_db()
    assert (row.status, row.note) == (expected_status, "Thank you.")


def test_bulk_approval_leaves_decided_requests_unchanged(staff, create_request):
    rows = [create_request(status="in_review"), create_request(status="rejected")]

    staff.post(
        get_admin_url(type(rows[0]), "changelist"),
        {"action": "approve_selected", "_selected_action": [row.id for row in rows]},
    )

    for row in rows:
        row.refresh_from_db()
    assert [row.status for row in rows] == ["approved", "rejected"]


def test_uploaded_artwork_is_served_as_jpeg(staff):
    upload = create_upload(create_image_bytes(image_format="WEBP"), "art.webp")

    staff.post("/admin/toolkit/contentitem/add/", NEW_ITEM | {"image": upload})

    response = staff.get(ContentItem.objects.get().image.url)
    assert response["Content-Type"] == "image/jpeg"


def test_publish_button_publishes_a_new_item(staff):
    body = NEW_ITEM | {"audiences": ["creator"], "toolkit_contentitem_publish_item": ""}

    staff.post("/admin/toolkit/contentitem/add/", body)

    assert ContentItem.objects.get(audiences=["creator"]).published_at is not None


def test_upper_case_locale_gets_a_message(staff):
    response = staff.post("/admin/toolkit/contentitem/add/", NEW_ITEM | {"locale": "EN"})

    assert "Write the locale in lower case" in response.text


def test_withdrawal_returns_an_item_to_draft(staff):
    item = ContentItemFactory()

    staff.post(
        get_admin_url(ContentItem, "changelist"),
        {"action": "withdraw_selected", "_selected_action": item.id},
    )

    assert ContentItem.objects.get().published_at is None
