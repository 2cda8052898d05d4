from django.core.files.storage import default_storage
from django.db import transaction

from apps.partners.models import Partner
from apps.toolkit.models import SavedContent, SponsorshipStatus
from apps.toolkit.selectors.sponsorship import list_sponsorship_requests
from apps.toolkit.selectors.white_label import list_white_label_requests


@transaction.atomic
def delete_toolkit_data(*, partner: Partner) -> None:
    """Delete the partner's saved items, requests and logos.

    A paid sponsorship is a financial record, so its row stays without any of its text.
    """
    SavedContent.objects.filter(partner=partner).delete()

    white_label_requests = list_white_label_requests(partner=partner)
    for logo_name in white_label_requests.exclude(logo="").values_list("logo", flat=True):
        _delete_file_after_commit(logo_name)
    white_label_requests.delete()

    sponsorships = list_sponsorship_requests(partner=partner)
    sponsorships.exclude(status=SponsorshipStatus.PAID).delete()
    sponsorships.update(event_name="", city="", description="", note=None, idempotency_key=None)


def _delete_file_after_commit(name: str) -> None:
    """A storage failure is only logged. That needs a `__qualname__`, which `partial` lacks."""
    transaction.on_commit(lambda: default_storage.delete(name), robust=True)
