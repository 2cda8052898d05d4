from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.contrib.admin.models import CHANGE, LogEntry
from django.core import mail, serializers
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from apps.account_lifecycle.tests.test_onboarding import PROFILE
from apps.accounts.models import AuthSession
from apps.accounts.tests.helpers import create_client_from_tokens, log_in
from apps.assistant.models import ChatMessage
from apps.compliance.models import DisclosureAcknowledgement
from apps.core.errors import SessionExpiredError
from apps.earnings.models import Commission, Payout
from apps.notifications.models import PushDelivery, PushToken, StatusChange
from apps.partners.models import Partner
from apps.referrals.models import FunnelEvent, ReferralLink
from apps.referrals.services import create_link
from apps.toolkit.models import SavedContent, SponsorshipRequest, WhiteLabelRequest
from apps.toolkit.tests.factories import (
    ContentItemFactory,
    SponsorshipRequestFactory,
    WhiteLabelRequestFactory,
)
from tests.clients import create_api_client, get_error
from tests.factories import (
    CommissionFactory,
    FunnelEventFactory,
    LinkFactory,
    PartnerFactory,
    PayoutFactory,
    UserFactory,
)

NAME = "Amara Okafor"

DELETED_ROW_FACTORIES = {
    ChatMessage: lambda partner: ChatMessage.objects.create(
        partner=partner, role="user", text=NAME
    ),
    DisclosureAcknowledgement: lambda partner: DisclosureAcknowledgement.objects.create(
        partner=partner, version=1
    ),
    SavedContent: lambda partner: SavedContent.objects.create(
        partner=partner, content=ContentItemFactory()
    ),
    SponsorshipRequest: lambda partner: SponsorshipRequestFactory(partner=partner),
    StatusChange: lambda partner: StatusChange.objects.create(
        partner=partner, kind="payout", target_id=partner.id, status="credited"
    ),
    WhiteLabelRequest: lambda partner: WhiteLabelRequestFactory(partner=partner),
}
KEPT_MODELS = {Commission, FunnelEvent, Partner, Payout, ReferralLink}


@pytest.fixture
def partner():
    return PartnerFactory(display_name=NAME, credit_account_id="CR90074821", role="master")


def test_every_model_that_references_partner_is_deleted_or_kept():
    relations = Partner._meta.get_fields(include_hidden=True)
    models = {
        field.related_model for field in relations if field.auto_created and field.is_relation
    }

    assert models == {*DELETED_ROW_FACTORIES, *KEPT_MODELS}


@pytest.mark.parametrize("model", DELETED_ROW_FACTORIES)
def test_deletion_removes_only_the_partners_own_rows(model, api, partner):
    DELETED_ROW_FACTORIES[model](partner)
    other_row = DELETED_ROW_FACTORIES[model](PartnerFactory())

    assert api.delete("/account").status_code == 204
    assert list(model.objects.all()) == [other_row]


def test_kept_rows_hold_nothing_that_identifies_the_person(api, partner):
    link = LinkFactory(partner=partner, label=NAME, campaign=NAME, idempotency_key=NAME)
    CommissionFactory(partner=partner, link=link, note=NAME)
    CommissionFactory(partner=PartnerFactory(), type="network", source_partner=partner, note=NAME)
    PayoutFactory(partner=partner, status="failed", failure_reason=NAME, account_id_last4="XY21")
    paid_request = SponsorshipRequestFactory(partner=partner, status="paid", event_name=NAME)
    for row in (partner, partner.user, link, paid_request):
        LogEntry.objects.log_actions(UserFactory(is_staff=True).id, [row], CHANGE)
    identifiers = [NAME, "CR90074821", "XY21", link.code, partner.invite_code, partner.user.email]

    api.delete("/account")

    models = [*KEPT_MODELS, SponsorshipRequest, LogEntry]
    dump = serializers.serialize("json", [row for model in models for row in model.objects.all()])
    assert [identifier for identifier in identifiers if identifier in dump] == []


def test_financial_records_keep_their_amounts(api, partner, link):
    CommissionFactory(partner=partner, amount=25)
    PayoutFactory(partner=partner, amount=20)
    FunnelEventFactory(link=link, stage="deposit", amount=100, currency_id="USD")

    api.delete("/account")

    amounts = [model.objects.get().amount for model in (Commission, Payout, FunnelEvent)]
    assert amounts == [25, 20, 100]


def test_deletion_does_not_touch_the_event_table(api, link):
    FunnelEventFactory(link=link)

    with CaptureQueriesContext(connection) as queries:
        api.delete("/account")

    assert [query for query in queries if "funnel_event" in query["sql"]] == []


def test_late_load_succeeds_and_sends_no_push(api, partner, link):
    api.delete("/account")

    FunnelEventFactory(link=link)
    PayoutFactory(partner=partner, status="credited", credited_at=timezone.now())

    connection.check_constraints()
    assert (PushToken.objects.count(), PushDelivery.objects.count()) == (0, 0)


def test_uploaded_logo_is_deleted(api, partner):
    logo_name = default_storage.save("logos/logo.png", ContentFile(b"logo"))
    WhiteLabelRequestFactory(partner=partner, logo=logo_name)

    api.delete("/account")

    assert not default_storage.exists(logo_name)


def test_storage_outage_does_not_fail_the_deletion(committing_db, api, partner, monkeypatch):
    WhiteLabelRequestFactory(partner=partner, logo="toolkit/logo.png")
    monkeypatch.setattr(default_storage, "delete", Mock(side_effect=OSError))

    assert api.delete("/account").status_code == 204


def test_sessions_and_push_tokens_end_at_once(api, partner):
    other_device = create_api_client(partner.user)
    session = AuthSession.objects.first()
    PushToken.objects.create(
        session=session, platform="ios", token="a", registered_at=timezone.now()
    )

    api.delete("/account")

    assert (api.get("/me").status_code, other_device.get("/me").status_code) == (401, 401)
    assert not PushToken.objects.exists()


def test_sub_partners_keep_their_accounts(api, partner):
    sub_partner = PartnerFactory(master=partner)

    api.delete("/account")

    profile = create_api_client(sub_partner.user).get("/me").json()["partner"]
    assert (profile["id"], profile["masterName"]) == (str(sub_partner.id), None)


def test_onboarding_again_creates_a_partner_without_the_old_links(api, partner):
    LinkFactory(partner=partner)
    api.delete("/account")

    new_api = create_client_from_tokens(log_in(partner.user.email))

    assert new_api.get("/me").json()["partner"] is None
    assert new_api.put("/me", PROFILE).json()["partner"]["id"] != str(partner.id)
    assert [link["label"] for link in new_api.get("/links").json()["results"]] == ["Main link"]


def test_write_that_waited_for_the_deletion_is_refused(api, partner):
    api.delete("/account")

    with pytest.raises(SessionExpiredError):
        create_link(partner=partner, label=NAME)


def test_deletion_needs_a_fresh_sign_in(api):
    AuthSession.objects.update(authenticated_at=timezone.now() - timedelta(minutes=16))

    assert get_error(api.delete("/account")) == (403, None, "reauthentication_required")


def test_deletion_sends_a_confirmation(api):
    api.delete("/account")

    assert [message.subject for message in mail.outbox] == ["Your account was deleted"]


def test_summary_names_pending_payouts_unpaid_earnings_and_sub_partners(api, partner):
    PartnerFactory.create_batch(2, master=partner)
    PartnerFactory(master=partner, user=None, deleted_at=timezone.now())
    CommissionFactory(partner=partner, amount=100)
    PayoutFactory.create_batch(2, partner=partner, amount=30)
    PayoutFactory(partner=partner, amount=1500, currency_id="JPY")
    PayoutFactory(partner=partner, amount=15, status="credited")

    assert api.get("/account/deletion-summary").json() == {
        "loginRetentionDays": 30,
        "partner": {
            "linkCount": 1,
            "subPartnerCount": 2,
            "pendingPayoutCount": 3,
            "pendingPayoutTotals": [
                {"currency": "JPY", "amount": "1500"},
                {"currency": "USD", "amount": "60.00"},
            ],
            "unpaidEarnings": [{"currency": "USD", "amount": "25.00"}],
        },
    }
