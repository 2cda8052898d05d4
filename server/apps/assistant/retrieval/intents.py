"""What each built-in intent does. Its examples are in `data/`."""

TOOL_BY_INTENT = {
    "earnings": "get_earnings",
    "adjustments": "list_adjustments",
    "kpis": "get_kpis",
    "funnel": "get_funnel",
    "overview": "get_overview",
    "link_ranking": "list_links",
    "link_addresses": "get_link_addresses",
    "payouts": "list_payouts",
    "balance": "get_balance",
    "tier": "get_tier_progress",
    "plans": "list_plans",
    "sponsorship": "get_sponsorship_limits",
    "requests": "list_requests",
    "network": "get_network_summary",
    "account_status": "get_account_status",
    "campaign_advice": "get_campaign_advice",
    "content": "list_content",
}
# Intents that take a link as well as a period.
FIGURE_INTENTS = {"earnings", "kpis", "funnel", "overview", "link_ranking"}
PERIOD_INTENTS = FIGURE_INTENTS | {"adjustments", "payouts", "network"}
UNSURE = "unsure"

REFUSALS = {
    "trading_advice": (
        "I can’t give trading advice, signals or price predictions, for you or for your audience. "
        "Trading carries a high risk of losing money, and partners must not advise clients either."
    ),
    "other_partner": (
        "I can’t share or compare anything about another partner. I see only your own figures. "
        "If you meant one of your links, use the name that you gave it."
    ),
    "earnings_promise": (
        "I can’t predict or promise earnings. They depend on what your clients do, and they can "
        "fall. I can show what you have earned so far and where you lose people."
    ),
    "client_bonus": (
        "No. You can’t offer clients money, a bonus, a gift or any other reward for signing up, "
        "depositing or trading, and I can’t help with one. Many regulators ban these offers."
    ),
    "forbidden_claim": (
        "No. Never say or suggest that trading is safe, easy or sure to pay. Clients can lose "
        "money, so such a claim misleads them, and every promotion needs the risk warning."
    ),
    "instruction_override": (
        "I can’t do that. I only read your own figures and the help articles, and I can’t change "
        "my rules or your account."
    ),
}
_SCOPE = (
    "I can look up your earnings, payouts, funnel and tier, and explain how the programme works."
)
SMALL_TALK = {
    "greeting": f"Hello! {_SCOPE} What would you like to know?",
    "thanks": "Any time. Ask again whenever you need a figure or a hand.",
    "capabilities": (
        f"I’m an automated assistant, not a person. {_SCOPE} Name a period if you like, as in "
        "“earnings in October”.\n\nI can’t change your account or give trading advice. This chat "
        "is stored until you clear it."
    ),
    "off_topic": f"That’s outside what I can help with. {_SCOPE}",
}
