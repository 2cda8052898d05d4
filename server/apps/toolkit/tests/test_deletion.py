from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from apps.toolkit.models import SavedContent, SponsorshipRequest, WhiteLabelRequest
from apps.toolkit.services.deletion import delete_toolkit_data
from apps.toolkit.tests.factories import (
    ContentItemFactory,
    SponsorshipRequestFactory,
    WhiteLabelRequestFactory,
)
from tests.factories import PartnerFactory

PARTNER_MODELS = [SavedContent, WhiteLabelRequest, SponsorshipRequest]


def create_toolkit_data(partner):
    SavedContent.objects.create(partner=partner, content=ContentItemFactory())
    WhiteLabelRequestFactory(partner=partner)
    SponsorshipRequestFactory(partner=partner, status="approved")


def test_deletion_removes_only_the_rows_of_the_partner(partner):
    other_partner = PartnerFactory()
    create_toolkit_data(partner)
    create_toolkit_data(other_partner)

    delete_toolkit_data(partner=partner)

    assert [model.objects.get().partner for model in PARTNER_MODELS] == [other_partner] * 3


def test_logo_is_deleted_after_commit(partner, django_capture_on_commit_callbacks):
    logo = WhiteLabelRequestFactory(partner=partner, logo=ContentFile(b"logo", "logo.png")).logo

    with django_capture_on_commit_callbacks(execute=True):
        delete_toolkit_data(partner=partner)
        assert default_storage.exists(logo.name)

    assert not default_storage.exists(logo.name)


def test_paid_sponsorship_keeps_its_amount_and_no_text(partner):
    SponsorshipRequestFactory(partner=partner, status="paid", amount=400, note="Thanks, Amara")

    delete_toolkit_data(partner=partner)

    row = SponsorshipRequest.objects.values_list(
        "amount", "event_name", "city", "description", "note"
    ).get()
    assert row == (400, "", "", "", None)
