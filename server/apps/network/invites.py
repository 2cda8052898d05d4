from dataclasses import dataclass
from urllib.parse import urlencode

from django.conf import settings
from django.urls import reverse

from apps.compliance.models import Feature
from apps.compliance.selectors.features import list_enabled_features
from apps.core.codes import normalize_base32_code
from apps.partners.models import Partner, PartnerStatus


@dataclass(frozen=True)
class Invite:
    code: str

    @property
    def url(self) -> str:
        """The address of the public invite page."""
        return settings.PUBLIC_URL + reverse("invite-page", args=[self.code])

    @property
    def app_url(self) -> str:
        """The deep link that fills in the code at onboarding."""
        return f"{settings.APP_LINK_PREFIX}invite?{urlencode({'code': self.code})}"


def find_invite(*, partner: Partner) -> Invite | None:
    """Return the invite of `partner` if that partner may recruit."""
    can_recruit = (
        partner.status != PartnerStatus.SUSPENDED
        and Feature.NETWORK in list_enabled_features(partner=partner)
    )
    return Invite(partner.invite_code) if can_recruit and partner.invite_code else None


def find_inviting_master(*, invite_code: str) -> Partner | None:
    """Return the owner of `invite_code` if that partner may recruit."""
    master = Partner.objects.filter(invite_code=normalize_base32_code(invite_code)).first()
    return master if master and find_invite(partner=master) else None
