from apps.compliance.models import DisclosureAcknowledgement
from apps.partners.models import Partner


def acknowledge_disclosure(*, partner: Partner, version: int) -> None:
    """Record the first time that `partner` acknowledged `version`."""
    DisclosureAcknowledgement.objects.get_or_create(partner=partner, version=version)
