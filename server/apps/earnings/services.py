"""Each function changes only a pending payout and returns whether it did."""

from django.utils import timezone

from apps.earnings.models import Payout, PayoutStatus


def mark_payout_credited(*, payout: Payout) -> bool:
    return _settle_payout(payout, status=PayoutStatus.CREDITED, credited_at=timezone.now())


def mark_payout_failed(*, payout: Payout, reason: str) -> bool:
    return _settle_payout(payout, status=PayoutStatus.FAILED, failure_reason=reason)


def _settle_payout(payout: Payout, **fields: object) -> bool:
    return Payout.objects.filter(id=payout.id, status=PayoutStatus.PENDING).update(**fields) == 1
