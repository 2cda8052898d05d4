from apps.compliance.models import Feature
from tests.factories import CommissionFactory, PartnerFactory
from tests.route import Route


def create_sub_partner_with_commission(owner):
    sub_partner = PartnerFactory(master=owner, display_name="Pip Club")
    CommissionFactory(partner=owner, type="network", source_partner=sub_partner, amount="7654.32")
    return {
        "subPartnerId": sub_partner.id,
        "name": sub_partner.display_name,
        "inviteCode": owner.invite_code,
        "amount": "7654.32",
    }


ROUTES = [
    Route("GET", "/network", create_sub_partner_with_commission, feature=Feature.NETWORK),
    Route(
        "GET",
        "/network/{subPartnerId}",
        create_sub_partner_with_commission,
        feature=Feature.NETWORK,
    ),
]
