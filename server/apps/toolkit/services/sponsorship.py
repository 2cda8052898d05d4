from datetime import date
from decimal import Decimal

from django.db import transaction

from apps.core.errors import RuleError
from apps.core.formatting import format_date
from apps.core.periods import LATEST_DATE
from apps.partners.models import Partner
from apps.partners.selectors import find_by_idempotency_key
from apps.partners.services import lock_partner
from apps.toolkit.formatting import format_sponsorship_cap
from apps.toolkit.models import SponsorshipRequest
from apps.toolkit.selectors.sponsorship import (
    SponsorshipLimits,
    get_sponsorship_limits,
    list_sponsorship_requests,
)


@transaction.atomic
def create_sponsorship_request(
    *,
    partner: Partner,
    event_name: str,
    event_date: date,
    attendees: int,
    city: str,
    amount: Decimal,
    description: str,
    idempotency_key: str | None = None,
) -> SponsorshipRequest:
    partner = lock_partner(partner=partner)
    requests = list_sponsorship_requests(partner=partner)
    if existing_request := find_by_idempotency_key(requests, idempotency_key):
        return existing_request
    limits = get_sponsorship_limits(partner=partner)
    _check_eligibility(limits)
    _check_event_date(event_date, limits)
    _check_amount(amount, limits)
    return SponsorshipRequest.objects.create(
        partner=partner,
        event_name=event_name,
        event_date=event_date,
        attendees=attendees,
        city=city,
        amount=amount,
        description=description,
        idempotency_key=idempotency_key,
    )


def _check_eligibility(limits: SponsorshipLimits) -> None:
    if limits.is_locked:
        message = (
            f"Sponsorship unlocks at {limits.upgrade}."
            if limits.upgrade
            else "Your tier doesn’t include sponsorship."
        )
        raise RuleError(code="sponsorship_locked", message=message)
    if limits.open_count >= limits.max_open_count:
        message = (
            f"You can have {limits.max_open_count} open requests at a time. "
            "Send this one after we decide on another."
        )
        raise RuleError(code="too_many_open_requests", message=message)


def _check_event_date(event_date: date, limits: SponsorshipLimits) -> None:
    earliest_date = limits.earliest_event_date
    if event_date < earliest_date:
        message = (
            f"We need {limits.min_notice_days} days’ notice. "
            f"Choose {format_date(earliest_date)} or later."
        )
        raise RuleError(field="event_date", code="event_too_soon", message=message)
    if event_date > LATEST_DATE:
        message = f"Choose a date in {LATEST_DATE.year} or earlier."
        raise RuleError(field="event_date", code="date_out_of_range", message=message)


def _check_amount(amount: Decimal, limits: SponsorshipLimits) -> None:
    if amount <= limits.cap:
        return
    message = f"Your {limits.tier.label} limit is {format_sponsorship_cap(limits.cap)}."
    if upgrade := limits.upgrade:
        message += f" {upgrade} raises it to {format_sponsorship_cap(upgrade.sponsorship_cap)}."
    raise RuleError(field="amount", code="amount_over_cap", message=message)
