from apps.compliance.models import Feature
from apps.compliance.selectors.features import list_enabled_features
from apps.core.codes import normalize_base32_code
from apps.partners.models import Partner, PartnerStatus


def find_inviting_master(*, invite_code: str) -> Partner | None:
    """Return the owner of `invite_code` if that partner may recruit."""
    master = Partner.objects.filter(invite_code=normalize_base32_code(invite_code)).first()
    if master is None or master.status == PartnerStatus.SUSPENDED:
        return None
    return master if Feature.NETWORK in list_enabled_features(partner=master) else None
