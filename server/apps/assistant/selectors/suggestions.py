"""The questions that the app offers before the partner has typed one."""

from typing import Any

from apps.assistant.models import ArticleCategory
from apps.compliance.models import Feature
from apps.compliance.selectors.features import list_enabled_features
from apps.core.periods import Period
from apps.earnings.models import Commission, PayoutStatus
from apps.earnings.selectors.payouts import list_payouts
from apps.partners.models import Partner, PartnerStatus
from apps.partners.selectors import get_tier_progress
from apps.referrals.selectors.funnel import get_funnel
from apps.referrals.selectors.links import list_links

SUGGESTION_COUNT = 4
RECENT_DAYS = 30

# Each question with the feature that it needs.
TOPIC_QUESTIONS: dict[ArticleCategory, list[tuple[str, Feature | None]]] = {
    ArticleCategory.ONBOARDING: [
        ("How do I get started?", None),
        ("How do I share my link?", Feature.LINK_SHARING),
        ("How do I add my trading account?", None),
        ("How do tiers work?", None),
    ],
    ArticleCategory.COMMISSIONS: [
        ("How much have I earned this month?", None),
        ("When is my next payout?", None),
        ("What plan am I on?", None),
        ("How are commissions calculated?", None),
    ],
    ArticleCategory.CAMPAIGNS: [
        ("What should I improve first?", Feature.LINK_SHARING),
        ("Which link is doing best?", Feature.LINK_SHARING),
        ("Where am I losing people?", None),
        ("What am I allowed to say in a promotion?", None),
    ],
}


def get_suggestions(*, partner: Partner) -> dict[str, Any]:
    features = list_enabled_features(partner=partner)
    return {
        "suggestions": _list_situation_questions(partner, features)[:SUGGESTION_COUNT],
        "topics": [
            {
                "category": category,
                "questions": [text for text, feature in questions if feature in [None, *features]],
            }
            for category, questions in TOPIC_QUESTIONS.items()
        ],
    }


def _list_situation_questions(partner: Partner, features: list[Feature]) -> list[str]:
    """Return the questions that apply to `partner`, the most urgent first."""
    period = Period.from_last_days(RECENT_DAYS)
    funnel = get_funnel(partner=partner, period=period)
    recent_payouts = list_payouts(partner=partner).filter(created_at__gte=period.start)
    payout_statuses = set(recent_payouts.values_list("status", flat=True))
    has_commissions = Commission.objects.filter(partner=partner).exists()
    can_share = Feature.LINK_SHARING in features
    next_tier = get_tier_progress(partner=partner).next
    candidates = [
        ("Why is my account restricted?", partner.status != PartnerStatus.ACTIVE),
        ("Why did my payout fail?", PayoutStatus.FAILED in payout_statuses),
        ("How do I get started?", not funnel.has_events and not has_commissions),
        ("How do I add my trading account?", not partner.credit_account_id),
        ("How do I get my first clicks?", can_share and not funnel.has_events),
        ("Where am I losing people?", funnel.biggest_drop_off is not None),
        ("How is my network doing?", Feature.NETWORK in features),
        ("How much have I earned this month?", has_commissions),
        (
            "Which link is doing best?",
            can_share and funnel.has_events and list_links(partner=partner).count() > 1,
        ),
        (f"How far am I from {next_tier}?", next_tier is not None and partner.tier_points > 0),
        ("When is my next payout?", has_commissions),
        ("How are commissions calculated?", True),
        ("How do tiers work?", True),
        ("What am I allowed to say in a promotion?", True),
    ]
    return [question for question, is_relevant in candidates if is_relevant]
