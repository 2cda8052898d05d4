from django.contrib.admin.models import LogEntry
from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from apps.accounts.models import LOGIN_RETENTION_DAYS, CodePurpose, User
from apps.accounts.selectors import is_login_retained_on_deletion
from apps.accounts.services.codes import consume_code
from apps.accounts.services.logins import delete_login, lock_user
from apps.accounts.services.mail import queue_notice
from apps.assistant.models import ChatMessage
from apps.compliance.models import DisclosureAcknowledgement
from apps.earnings.models import Commission, Payout
from apps.notifications.services.tokens import delete_push_data
from apps.partners.models import Partner
from apps.partners.selectors import find_partner
from apps.partners.services import lock_partner
from apps.referrals.models import ReferralLink
from apps.toolkit.models import SponsorshipRequest, WhiteLabelRequest
from apps.toolkit.services.deletion import delete_toolkit_data

MASKED_ACCOUNT_ID = "****"


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Remove everything that identifies `user`.

    The partner and link rows stay as anonymous keys. No event is read or written, so the time
    does not depend on how many there are, and the operator's late loads still succeed.
    """
    user = lock_user(user=user)
    _queue_deletion_notice(user)
    if partner := find_partner(user=user):
        _delete_partner_data(lock_partner(partner=partner))
    _anonymize_admin_log([user.id])
    delete_login(user=user)


def delete_account_by_code(*, email: str, code: str) -> None:
    delete_account(user=consume_code(email=email, purpose=CodePurpose.ACCOUNT_DELETION, code=code))


def _delete_partner_data(partner: Partner) -> None:
    _anonymize_admin_log([partner.id])
    for model in (ReferralLink, WhiteLabelRequest, SponsorshipRequest):
        _anonymize_admin_log(
            list(model.objects.filter(partner=partner).values_list("id", flat=True))
        )
    delete_toolkit_data(partner=partner)
    delete_push_data(partner=partner)
    ChatMessage.objects.filter(partner=partner).delete()
    DisclosureAcknowledgement.objects.filter(partner=partner).delete()
    _anonymize_operator_records(partner)
    partner.sub_partners.update(master=None)
    Partner.objects.filter(id=partner.id).update(
        user=None,
        display_name="",
        country="",
        invite_code=None,
        credit_account_id=None,
        pending_plan=None,
        pending_plan_from=None,
        deleted_at=timezone.now(),
    )


def _anonymize_operator_records(partner: Partner) -> None:
    """Keep every amount and date. Clear the free text, which can name the person."""
    ReferralLink.objects.filter(partner=partner).update(
        code=None, label="", campaign=None, idempotency_key=None, is_default=False, archived=True
    )
    Payout.objects.filter(partner=partner).update(
        account_id_last4=MASKED_ACCOUNT_ID, failure_reason=None
    )
    commissions = Commission.objects.filter(Q(partner=partner) | Q(source_partner=partner))
    commissions.filter(note__isnull=False).update(note=None)


def _anonymize_admin_log(object_ids: list[object]) -> None:
    """Django's admin log keeps a copy of each edited row's name."""
    entries = LogEntry.objects.filter(object_id__in=[str(object_id) for object_id in object_ids])
    entries.update(object_repr="Deleted account")


def _queue_deletion_notice(user: User) -> None:
    paragraphs = [
        "Your Tributary account is deleted, and your referral links no longer earn. "
        "Financial records stay with the broker, with nothing that identifies you."
    ]
    if is_login_retained_on_deletion(user=user):
        paragraphs.append(
            f"Your email and password work for another {LOGIN_RETENTION_DAYS} days, in case you "
            "want to start again. After that they are erased too."
        )
    queue_notice(user=user, subject="Your account was deleted", paragraphs=paragraphs)
