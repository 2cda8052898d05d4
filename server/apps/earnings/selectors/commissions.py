from django.db.models import QuerySet, Sum

from apps.core.money import Money
from apps.core.periods import Period
from apps.core.selectors import get_decimal_places_by_currency, round_totals
from apps.earnings.models import Commission
from apps.partners.models import Partner


def filter_commissions(*, partner: Partner, period: Period) -> QuerySet[Commission]:
    return Commission.objects.filter(
        partner=partner, period_date__range=(period.first_day, period.last_day)
    )


def sum_commissions(commissions: QuerySet[Commission]) -> list[Money]:
    """Return one rounded total per currency."""
    totals = commissions.values_list("currency").annotate(Sum("amount"))
    return round_totals(dict(totals), get_decimal_places_by_currency())
