"""Describes the tools to the model, and validates and runs its calls."""

import json
from functools import cache
from typing import Any

from rest_framework import serializers

from apps.assistant.answers import Answer
from apps.assistant.serializers import OptionalPeriodSerializer
from apps.assistant.tools.context import Filters, Metric, Order, ToolContext
from apps.assistant.tools.registry import TOOLS
from apps.core.error_responses import convert_validation_error
from apps.core.errors import RuleError
from apps.core.model_client import ToolCall
from apps.earnings.models import CommissionType, PayoutStatus
from apps.earnings.selectors.breakdown import GroupBy
from apps.partners.models import Tier
from apps.referrals.models import ReferralLink

MAX_LISTED_NAMES = 20
JSON_SCHEMAS: dict[type, dict[str, str]] = {
    serializers.BooleanField: {"type": "boolean"},
    serializers.DateField: {"type": "string", "format": "date"},
}


class ToolCallError(Exception):
    """The message is returned to the model, so that it can correct the call."""


class ToolArgumentsSerializer(OptionalPeriodSerializer):
    compare_with_previous = serializers.BooleanField(required=False)
    link = serializers.CharField(required=False, help_text="A link's label, or part of it.")
    platform = serializers.CharField(required=False, help_text="A trading platform's name.")
    commission_type = serializers.ChoiceField(CommissionType.values, required=False)
    group_by = serializers.ChoiceField(GroupBy.values, required=False)
    metric = serializers.ChoiceField([metric.value for metric in Metric], required=False)
    order = serializers.ChoiceField([order.value for order in Order], required=False)
    payout_status = serializers.ChoiceField(PayoutStatus.values, required=False)
    tier = serializers.ChoiceField(Tier.values, required=False)
    query = serializers.CharField(required=False, max_length=300, help_text="Words to search for.")


def describe_tools(context: ToolContext) -> list[dict[str, Any]]:
    return [_describe_tool(name) for name, tool in TOOLS.items() if tool.is_available(context)]


def run_tool_call(context: ToolContext, call: ToolCall) -> Answer:
    tool = TOOLS.get(call.name)
    if tool is None or not tool.is_available(context):
        raise ToolCallError(f"There is no tool named {call.name!r}.")
    return tool.run(context, _build_filters(context, _parse_arguments(call, tool.arguments)))


@cache
def _describe_tool(name: str) -> dict[str, Any]:
    tool, fields = TOOLS[name], ToolArgumentsSerializer().fields
    return {
        "type": "function",
        "function": {
            "name": name,
            "description": tool.description,
            "parameters": {
                "type": "object",
                "properties": {key: _describe_field(fields[key]) for key in tool.arguments},
                "additionalProperties": False,
            },
        },
    }


def _describe_field(field: serializers.Field[Any, Any, Any, Any]) -> dict[str, Any]:
    if isinstance(field, serializers.ChoiceField):
        return {"type": "string", "enum": list(field.choices)}
    description = {"description": str(field.help_text)} if field.help_text else {}
    return JSON_SCHEMAS.get(type(field), {"type": "string"}) | description


def _parse_arguments(call: ToolCall, accepted_names: tuple[str, ...]) -> dict[str, Any]:
    try:
        arguments = json.loads(call.arguments or "{}")
    except (ValueError, RecursionError) as error:
        raise ToolCallError("The arguments are not valid JSON.") from error
    if not isinstance(arguments, dict):
        raise ToolCallError("The arguments must be a JSON object.")
    arguments = {name: value for name, value in arguments.items() if value not in (None, "")}
    if unknown_names := sorted(arguments.keys() - accepted_names):
        raise ToolCallError(f"{call.name} does not take {', '.join(unknown_names)}.")
    serializer = ToolArgumentsSerializer(data=arguments)
    try:
        serializer.is_valid(raise_exception=True)
    except (serializers.ValidationError, RuleError) as error:
        rule_error = error if isinstance(error, RuleError) else convert_validation_error(error)
        raise ToolCallError(f"Invalid {rule_error.field}: {rule_error.message}") from error
    return dict(serializer.validated_data)


def _build_filters(context: ToolContext, arguments: dict[str, Any]) -> Filters:
    def read_all(name: str, convert: Any) -> tuple[Any, ...]:
        return (convert(arguments[name]),) if name in arguments else ()

    def read_one(name: str, convert: Any) -> Any:
        return convert(arguments[name]) if name in arguments else None

    return Filters(
        periods=read_all("period", lambda period: period),
        compare_with_previous=arguments.get("compare_with_previous", False),
        links=read_all("link", lambda label: _find_link(context, label)),
        platforms=read_all(
            "platform", lambda name: _match_name("platform", name, context.platforms)
        ),
        commission_types=read_all("commission_type", CommissionType),
        metrics=read_all("metric", Metric),
        group_by=read_one("group_by", GroupBy),
        order=read_one("order", Order),
        payout_status=read_one("payout_status", PayoutStatus),
        tier=read_one("tier", Tier),
        query=arguments.get("query", ""),
    )


def _find_link(context: ToolContext, text: str) -> ReferralLink:
    label = _match_name("link", text, [link.label for link in context.links])
    return next(link for link in context.links if link.label == label)


def _match_name(argument: str, text: str, names: list[str]) -> str:
    exact_matches = [name for name in names if name.casefold() == text.casefold()]
    matches = exact_matches or [name for name in names if text.casefold() in name.casefold()]
    if len(matches) != 1:
        choices = json.dumps((matches or names)[:MAX_LISTED_NAMES], ensure_ascii=False)
        raise ToolCallError(f"{argument} {text!r} matches {len(matches)} names. Choices: {choices}")
    return matches[0]
