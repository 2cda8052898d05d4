import re
import uuid
from decimal import Decimal
from typing import Any

from django.contrib.postgres.functions import RandomUUID
from django.core.exceptions import ValidationError
from django.db import models
from django.db.models.functions import Now
from django_countries import countries

AMOUNT_LIMIT = 10**15
MAX_DECIMAL_PLACES = 8
CURRENCY_CODE_PATTERN = r"^[A-Z0-9]+$"


class UUIDModel(models.Model):
    id = models.UUIDField(
        primary_key=True, default=uuid.uuid4, db_default=RandomUUID(), editable=False
    )
    created_at = models.DateTimeField(db_default=Now(), editable=False)

    class Meta:
        abstract = True


def list_country_choices() -> list[tuple[str, str]]:
    return list(countries)


def create_country_field(**options: Any) -> "models.CharField[str, str]":
    """Return a column for an ISO 3166-1 alpha-2 code."""
    return models.CharField(max_length=2, choices=list_country_choices, **options)


def create_amount_field(**options: Any) -> "models.DecimalField[Decimal, Decimal]":
    return models.DecimalField(max_digits=28, decimal_places=MAX_DECIMAL_PLACES, **options)


def create_amount_constraint(table: str) -> models.CheckConstraint:
    """Bound `amount` on both sides, which also refuses `NaN`."""
    return models.CheckConstraint(
        name=f"{table}_amount_is_in_range",
        condition=models.Q(amount__gte=-AMOUNT_LIMIT, amount__lte=AMOUNT_LIMIT),
    )


def create_choice_constraint(
    table: str, field: str, choices_class: type[models.TextChoices]
) -> models.CheckConstraint:
    return models.CheckConstraint(
        name=f"{table}_{field}_is_known",
        condition=models.Q(**{f"{field}__in": choices_class.values}),
    )


class Currency(models.Model):
    code = models.CharField(primary_key=True, max_length=10)
    name = models.CharField(max_length=80)
    decimal_places = models.PositiveSmallIntegerField()

    class Meta:
        db_table = "currency"
        ordering = ["code"]
        verbose_name_plural = "currencies"
        constraints = [
            models.CheckConstraint(
                name="currency_code_is_upper_case",
                condition=models.Q(code__regex=CURRENCY_CODE_PATTERN),
            ),
            models.CheckConstraint(
                name="currency_has_at_most_8_decimal_places",
                condition=models.Q(decimal_places__lte=MAX_DECIMAL_PLACES),
            ),
        ]

    def __str__(self) -> str:
        return self.code

    def clean(self) -> None:
        if self.code and not re.match(CURRENCY_CODE_PATTERN, self.code):
            raise ValidationError({"code": "Use upper-case letters and digits."})
        if (self.decimal_places or 0) > MAX_DECIMAL_PLACES:
            raise ValidationError({"decimal_places": f"Enter at most {MAX_DECIMAL_PLACES}."})
