from datetime import date
from decimal import Decimal
from functools import cache
from typing import Any

from django.db.models import TextChoices
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.core.errors import RuleError
from apps.core.periods import EARLIEST_DATE, LATEST_DATE, MAX_PERIOD_DAYS, Period, PeriodPreset


class Serializer(serializers.Serializer[Any]):
    """The base of every input and output serializer."""


def create_enum_field(choices_class: type[TextChoices], **options: Any) -> serializers.ChoiceField:
    """Return a choice field whose OpenAPI component is named after `choices_class`."""
    return _get_enum_field_class(choices_class)(choices=choices_class.choices, **options)


@cache
def _get_enum_field_class(choices_class: type[TextChoices]) -> type[serializers.ChoiceField]:
    schema = {"type": "string", "enum": choices_class.values}

    @extend_schema_field(schema, component_name=choices_class.__name__)
    class EnumField(serializers.ChoiceField):
        # DRF's message repeats the input, which can be huge or not encodable as UTF-8.
        default_error_messages = {"invalid_choice": "Choose one of the listed options."}

    return EnumField


class SingleLineField(serializers.CharField):
    """Collapses each run of white space, such as a pasted line break, into one space."""

    def to_internal_value(self, data: str) -> str:
        return " ".join(super().to_internal_value(data).split())


def format_amount(amount: Decimal) -> str:
    """Write a rounded amount with all of its decimal places and without an exponent."""
    return f"{amount:f}"


@extend_schema_field({"type": "string", "format": "decimal"})
class AmountField(serializers.Field[Decimal, str, str, Any]):
    def to_representation(self, value: Decimal) -> str:
        return format_amount(value)


class ErrorBodySerializer(Serializer):
    field = serializers.CharField(allow_null=True)
    code = serializers.CharField()
    message = serializers.CharField()


class MoneySerializer(Serializer):
    currency = serializers.CharField()
    amount = AmountField()


class PeriodSerializer(Serializer):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # `from` is a Python keyword, so it cannot be a class attribute.
        return {
            "from": serializers.DateField(source="first_day"),
            "to": serializers.DateField(source="last_day"),
        }


class PeriodQuerySerializer(Serializer):
    """Resolves either `period` or `from` and `to` into a `Period` under the key `period`."""

    period = create_enum_field(
        PeriodPreset, required=False, help_text="Used without `from` and `to`. Default: 30 days."
    )

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        return super().get_fields() | {
            "from": serializers.DateField(required=False),
            "to": serializers.DateField(
                required=False, help_text=f"Inclusive. At most {MAX_PERIOD_DAYS} days."
            ),
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        first_day, last_day = attrs.pop("from", None), attrs.pop("to", None)
        if first_day is None and last_day is None:
            preset = PeriodPreset(attrs.get("period", PeriodPreset.LAST_30_DAYS))
            return attrs | {"period": Period.from_preset(preset)}
        if "period" in attrs:
            raise RuleError(
                field="period", code="period_conflict", message="Choose a period or dates."
            )
        return attrs | {"period": build_custom_period(first_day, last_day)}


def build_custom_period(first_day: date | None, last_day: date | None) -> Period:
    period = Period(_validate_day("from", first_day), _validate_day("to", last_day))
    if period.day_count < 1:
        message = "The end date can’t be before the start date."
        raise RuleError(field="to", code="period_reversed", message=message)
    if period.day_count > MAX_PERIOD_DAYS:
        message = f"Choose a period of {MAX_PERIOD_DAYS} days or fewer."
        raise RuleError(field="to", code="period_too_long", message=message)
    return period


def _validate_day(field: str, day: date | None) -> date:
    if day is None:
        raise RuleError(field=field, code="required", message="Choose a start and an end date.")
    if not EARLIEST_DATE <= day <= LATEST_DATE:
        message = f"Choose a date from {EARLIEST_DATE.year} to {LATEST_DATE.year}."
        raise RuleError(field=field, code="date_out_of_range", message=message)
    return day
