from apps.core.errors import SessionExpiredError
from apps.partners.models import Partner


def lock_partner(*, partner: Partner) -> Partner:
    """Reload `partner` under a row lock, which serialises its writes until the transaction ends.

    The lock leaves the key unlocked, so the operator's inserts that reference it do not wait.
    A write that waited behind the account's deletion is refused, so it leaves no personal data.
    """
    locked_partner = Partner.objects.select_for_update(no_key=True).get(id=partner.id)
    if locked_partner.deleted_at is not None:
        raise SessionExpiredError
    return locked_partner
