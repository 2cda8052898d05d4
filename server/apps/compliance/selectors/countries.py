from dataclasses import dataclass

from django_countries import countries

from apps.compliance.models import ClosedCountry
from apps.partners.models import PartnerRole
from apps.partners.selectors import list_plans_for_role


@dataclass(frozen=True)
class CountryOption:
    code: str
    name: str
    signup_open: bool


def list_countries() -> list[CountryOption]:
    open_codes = list_open_country_codes()
    return [CountryOption(code, name, code in open_codes) for code, name in countries]


def list_open_country_codes() -> set[str]:
    """Return the countries that are not closed and that have a plan for a new partner."""
    all_codes = {code for code, _ in countries}
    plans = list_plans_for_role(role=PartnerRole.PARTNER)
    offered_codes = {code for plan in plans for code in plan.countries or all_codes}
    return offered_codes - set(ClosedCountry.objects.values_list("country", flat=True))
