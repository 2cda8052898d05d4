from decimal import Decimal

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory, Password

from apps.accounts.models import User
from apps.core.codes import generate_base32_code
from apps.core.periods import get_current_date
from apps.earnings.models import Commission, Payout
from apps.partners.models import INVITE_CODE_LENGTH, Partner
from apps.referrals.models import LINK_CODE_LENGTH, FunnelEvent, ReferralLink

PASSWORD = "correct-horse-battery"


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"partner{index}@example.com")
    password = Password(PASSWORD)


class LinkFactory(DjangoModelFactory):
    class Meta:
        model = ReferralLink

    code = factory.LazyFunction(lambda: generate_base32_code(LINK_CODE_LENGTH))
    label = factory.Sequence(lambda index: f"Link {index}")


class PartnerFactory(DjangoModelFactory):
    """Creates an onboarded partner with a default link."""

    class Meta:
        model = Partner
        skip_postgeneration_save = True

    user = factory.SubFactory(UserFactory)
    display_name = factory.Sequence(lambda index: f"Partner {index}")
    country = "NG"
    audience = "creator"
    plan_id = "revshare"
    invite_code = factory.LazyFunction(lambda: generate_base32_code(INVITE_CODE_LENGTH))
    default_link = factory.RelatedFactory(LinkFactory, "partner", is_default=True)


class FunnelEventFactory(DjangoModelFactory):
    """Requires `link`."""

    class Meta:
        model = FunnelEvent

    external_id = factory.Sequence(lambda index: f"event-{index}")
    partner = factory.SelfAttribute("link.partner")
    client_ref = factory.Sequence(lambda index: f"client-{index}")
    stage = "click"
    at = factory.LazyFunction(timezone.now)


class CommissionFactory(DjangoModelFactory):
    """Requires `partner`."""

    class Meta:
        model = Commission

    external_id = factory.Sequence(lambda index: f"commission-{index}")
    type = "revshare"
    platform = "MT5"
    amount = Decimal(10)
    currency_id = "USD"
    period_date = factory.LazyFunction(get_current_date)


class PayoutFactory(DjangoModelFactory):
    """Requires `partner`."""

    class Meta:
        model = Payout

    external_id = factory.Sequence(lambda index: f"payout-{index}")
    amount = Decimal(10)
    currency_id = "USD"
    status = "pending"
    account_id_last4 = "4821"
