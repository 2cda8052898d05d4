"""The read-only tools that both responders call."""

from collections.abc import Callable
from dataclasses import dataclass

from apps.assistant.answers import Answer
from apps.assistant.selectors.placeholders import describe_support_contact
from apps.assistant.tools import articles, campaigns, earnings, links, payouts, programme
from apps.assistant.tools.context import Filters, ToolContext
from apps.assistant.tools.overview import get_overview
from apps.assistant.tools.performance import get_kpis
from apps.compliance.models import Feature

PERIOD_ARGUMENTS = ("period", "from", "to", "compare_with_previous")


@dataclass(frozen=True)
class Tool:
    """`description` and `arguments` are for the model; `status` is for the typing indicator."""

    function: Callable[[ToolContext, Filters], Answer]
    status: str
    description: str
    arguments: tuple[str, ...] = ()
    feature: Feature | None = None

    def is_available(self, context: ToolContext) -> bool:
        return self.feature is None or self.feature in context.features

    def run(self, context: ToolContext, filters: Filters) -> Answer:
        if not self.is_available(context):
            return create_unavailable_answer()
        return self.function(context, filters)


def create_unavailable_answer() -> Answer:
    return Answer(
        "That isn’t available on your account. What an account includes depends on its country, "
        f"status and programme terms. If that seems wrong, ask {describe_support_contact()}.",
        topics=["unavailable"],
    )


TOOLS = {
    "get_earnings": Tool(
        earnings.get_earnings,
        "Checking your earnings",
        "Commissions earned, optionally filtered or split. Default period: this month.",
        (*PERIOD_ARGUMENTS, "link", "platform", "commission_type", "group_by"),
    ),
    "list_adjustments": Tool(
        earnings.list_adjustments,
        "Checking your earnings",
        "Reversed (negative) commissions with the broker's notes.",
        PERIOD_ARGUMENTS[:3],
    ),
    "get_funnel": Tool(
        campaigns.explain_funnel,
        "Checking your funnel",
        "Where referred clients drop off. Set metric to conversion for every step's rate.",
        (*PERIOD_ARGUMENTS, "link", "metric"),
    ),
    "get_kpis": Tool(
        get_kpis,
        "Checking your figures",
        "Active clients, first-time traders, deposits and volume, or the one metric given.",
        (*PERIOD_ARGUMENTS, "link", "metric"),
    ),
    "get_overview": Tool(
        get_overview,
        "Checking your figures",
        "Earnings and the count at each funnel stage for one period.",
        (*PERIOD_ARGUMENTS, "link"),
    ),
    "list_links": Tool(
        links.list_links,
        "Comparing your links",
        "The partner's referral links, ranked by a metric.",
        (*PERIOD_ARGUMENTS[:3], "metric", "order"),
        Feature.LINK_SHARING,
    ),
    "get_link_addresses": Tool(
        links.get_link_addresses,
        "Finding your links",
        "The address of a referral link (default: the default link) and the names of the others.",
        ("link",),
        Feature.LINK_SHARING,
    ),
    "list_payouts": Tool(
        payouts.list_payouts,
        "Checking your payouts",
        "The latest payouts, with status and failure reason.",
        (*PERIOD_ARGUMENTS[:3], "payout_status"),
    ),
    "get_balance": Tool(
        payouts.get_balance,
        "Checking your payouts",
        "The payout schedule, pending payouts and what is earned but not yet in a payout.",
    ),
    "get_tier_progress": Tool(
        programme.get_tier_progress,
        "Checking your tier",
        "The partner's tier, points, benefits and distance to the next tier.",
        ("tier",),
    ),
    "list_plans": Tool(
        programme.list_plans,
        "Checking your plan",
        "The current commission plan, any pending switch, and the plans on offer with rates.",
    ),
    "get_sponsorship_limits": Tool(
        programme.get_sponsorship_limits,
        "Checking your limits",
        "The event sponsorship cap and conditions for the partner's tier.",
        ("tier",),
        Feature.SPONSORSHIP,
    ),
    "list_requests": Tool(
        programme.list_requests,
        "Checking your requests",
        "The status of the requests that the partner has sent to the programme team.",
    ),
    "get_network_summary": Tool(
        programme.get_network_summary,
        "Checking your network",
        "The number of sub-partners and the network commission that they brought.",
        (*PERIOD_ARGUMENTS, "order"),
        Feature.NETWORK,
    ),
    "get_account_status": Tool(
        programme.get_account_status,
        "Checking your account",
        "Whether the account is active, under review or suspended.",
    ),
    "get_campaign_advice": Tool(
        campaigns.get_campaign_advice,
        "Checking your funnel",
        "Campaign guidance for the partner's weakest funnel step and audience type.",
        (*PERIOD_ARGUMENTS[:3], "link", "metric"),
        Feature.LINK_SHARING,
    ),
    "list_content": Tool(
        campaigns.list_content,
        "Finding approved content",
        "Approved marketing content that suits the partner.",
        feature=Feature.CONTENT_FEED,
    ),
    "search_articles": Tool(
        articles.search_articles,
        "Searching the help articles",
        "Help articles on onboarding, commissions, campaigns and programme rules.",
        ("query",),
    ),
}
