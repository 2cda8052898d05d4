import pytest

from tests.factories import CommissionFactory, PartnerFactory


@pytest.fixture
def partner(db):
    """Makes the `api` fixture a master's client."""
    return PartnerFactory(role="master", display_name="Daniel Mensah", invite_code="R4TK7QXM")


@pytest.fixture
def create_sub_partner(partner):
    def create_with_commissions(name="Pip Club", commissions=None, **fields):
        sub_partner = PartnerFactory(master=partner, display_name=name, **fields)
        for currency, amount in (commissions or {}).items():
            CommissionFactory(
                partner=partner,
                type="network",
                source_partner=sub_partner,
                currency_id=currency,
                amount=amount,
            )
        return sub_partner

    return create_with_commissions
