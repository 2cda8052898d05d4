"""The text of each notification. It shows on a locked phone, so it omits the operator's notes."""

from dataclasses import dataclass

from apps.core.formatting import format_amount_with_code
from apps.earnings.models import Payout, PayoutStatus
from apps.toolkit.models import (
    SponsorshipRequest,
    SponsorshipStatus,
    WhiteLabelRequest,
    WhiteLabelStatus,
)

Target = Payout | WhiteLabelRequest | SponsorshipRequest


@dataclass(frozen=True)
class NotificationText:
    title: str
    body: str


PAYOUT_TEMPLATES: dict[str, NotificationText] = {
    PayoutStatus.CREDITED: NotificationText(
        "Payout credited", "{subject} is now in your trading account."
    ),
    PayoutStatus.FAILED: NotificationText(
        "Payout failed", "We couldn’t credit {subject}. Tap to see why."
    ),
}
WHITE_LABEL_TEMPLATES: dict[str, NotificationText] = {
    WhiteLabelStatus.IN_REVIEW: NotificationText(
        "App request in review", "We’re reviewing your request for {subject}."
    ),
    WhiteLabelStatus.APPROVED: NotificationText(
        "App request approved", "{subject} is approved. We’ll tell you when it’s live."
    ),
    WhiteLabelStatus.REJECTED: NotificationText(
        "App request not approved", "We couldn’t approve {subject}. Tap for details."
    ),
    WhiteLabelStatus.LIVE: NotificationText(
        "Your app is live", "{subject} is ready for your clients."
    ),
}
SPONSORSHIP_TEMPLATES: dict[str, NotificationText] = {
    SponsorshipStatus.IN_REVIEW: NotificationText(
        "Sponsorship in review", "We’re reviewing your request for {subject}."
    ),
    SponsorshipStatus.APPROVED: NotificationText(
        "Sponsorship approved", "We’re sponsoring {subject}."
    ),
    SponsorshipStatus.REJECTED: NotificationText(
        "Sponsorship not approved", "We couldn’t sponsor {subject}. Tap for details."
    ),
    SponsorshipStatus.PAID: NotificationText(
        "Sponsorship paid", "We’ve paid the funding for {subject}."
    ),
}


def build_notification_text(target: Target) -> NotificationText | None:
    """Return the text for the current status of `target`, or None if that status is silent."""
    match target:
        case Payout():
            # A clawback or an empty payout puts no money in the account.
            templates = PAYOUT_TEMPLATES if target.rounded_amount > 0 else {}
            subject = format_amount_with_code(target.amount, target.currency)
        case WhiteLabelRequest():
            templates, subject = WHITE_LABEL_TEMPLATES, f"“{target.app_name}”"
        case SponsorshipRequest():
            templates, subject = SPONSORSHIP_TEMPLATES, f"“{target.event_name}”"
    template = templates.get(target.status)
    return template and NotificationText(template.title, template.body.format(subject=subject))
