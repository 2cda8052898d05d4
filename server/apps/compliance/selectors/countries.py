from dataclasses import dataclass

from django_countries import countries

from apps.compliance.models import ClosedCountry


@dataclass(frozen=True)
class CountryOption:
    code: str
    name: str
    signup_open: bool


def list_countries() -> list[CountryOption]:
    closed_codes = set(ClosedCountry.objects.values_list("country", flat=True))
    return [CountryOption(code, name, code not in closed_codes) for code, name in countries]


def is_signup_open(*, country: str) -> bool:
    return not ClosedCountry.objects.filter(country=country).exists()
