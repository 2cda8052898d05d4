from apps.partners.models import Partner


def lock_partner(*, partner: Partner) -> Partner:
    """Reload `partner` under a row lock, which serialises its writes until the transaction ends.

    The lock leaves the key unlocked, so the operator's inserts that reference it do not wait.
    """
    return Partner.objects.select_for_update(no_key=True).get(id=partner.id)
