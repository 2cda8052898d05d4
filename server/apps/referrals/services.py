from typing import Any
from uuid import UUID

from django.db import transaction

from apps.core.codes import generate_base32_code
from apps.core.errors import RuleError
from apps.partners.models import Partner
from apps.partners.selectors import find_by_idempotency_key
from apps.partners.services import lock_partner
from apps.referrals.models import LINK_CODE_LENGTH, ReferralLink
from apps.referrals.selectors.links import get_link, list_links

MAX_LINKS_PER_PARTNER = 1000


@transaction.atomic
def create_link(
    *,
    partner: Partner,
    label: str,
    campaign: str | None = None,
    idempotency_key: str | None = None,
) -> ReferralLink:
    """The partner's first link becomes the default."""
    lock_partner(partner=partner)
    links = list_links(partner=partner)
    if existing_link := find_by_idempotency_key(links, idempotency_key):
        return existing_link
    link_count = links.count()
    if link_count >= MAX_LINKS_PER_PARTNER:
        message = f"You have {MAX_LINKS_PER_PARTNER:,} links, the most allowed. Reuse one of them."
        raise RuleError(code="link_limit_reached", message=message)
    return ReferralLink.objects.create(
        partner=partner,
        code=generate_base32_code(LINK_CODE_LENGTH),
        label=label,
        campaign=campaign,
        is_default=link_count == 0,
        idempotency_key=idempotency_key,
    )


@transaction.atomic
def update_link(*, partner: Partner, link_id: UUID, changes: dict[str, Any]) -> ReferralLink:
    lock_partner(partner=partner)
    link = get_link(partner=partner, link_id=link_id)
    was_default = link.is_default
    for field, value in changes.items():
        setattr(link, field, value)

    if was_default and (link.archived or not link.is_default):
        field = "archived" if link.archived else "is_default"
        message = "Make another link your default first."
        raise RuleError(field=field, code="default_link_required", message=message)
    if link.is_default and link.archived:
        message = "Restore this link before making it your default."
        raise RuleError(field="is_default", code="link_archived", message=message)

    if link.is_default and not was_default:
        list_links(partner=partner).filter(is_default=True).update(is_default=False)
    link.save()
    return link
