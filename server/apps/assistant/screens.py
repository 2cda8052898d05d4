from django.db import models

from apps.compliance.models import Feature


class Screen(models.TextChoices):
    """The screens that a reply can open. The label is the text of the button."""

    HOME = "home", "Open Home"
    LINKS = "links", "Open Links"
    LINK = "link", "Open link"
    PERFORMANCE = "performance", "Open Performance"
    LINK_COMPARISON = "link_comparison", "Compare links"
    EARNINGS = "earnings", "Open Earnings"
    PAYOUTS = "payouts", "See all payouts"
    PAYOUT = "payout", "Open payout"
    PLANS = "plans", "Open Plans"
    TIERS = "tiers", "Open Tiers"
    NETWORK = "network", "Open Network"
    CONTENT = "content", "See approved content"
    WHITE_LABEL = "white_label", "Open White-label"
    SPONSORSHIP = "sponsorship", "Open Sponsorship"
    PROFILE = "profile", "Open Profile"
    RISK_DISCLOSURE = "risk_disclosure", "Read the disclosure"


FEATURE_BY_SCREEN: dict[str, Feature] = {
    Screen.LINKS: Feature.LINK_SHARING,
    Screen.LINK: Feature.LINK_SHARING,
    Screen.LINK_COMPARISON: Feature.LINK_SHARING,
    Screen.PLANS: Feature.PLAN_SWITCH,
    Screen.NETWORK: Feature.NETWORK,
    Screen.CONTENT: Feature.CONTENT_FEED,
    Screen.WHITE_LABEL: Feature.WHITE_LABEL,
    Screen.SPONSORSHIP: Feature.SPONSORSHIP,
}


def is_screen_available(screen: str, features: list[Feature]) -> bool:
    return screen not in FEATURE_BY_SCREEN or FEATURE_BY_SCREEN[screen] in features


def list_article_screen_choices() -> list[tuple[str, str]]:
    """Return the screens that open without the id of a row."""
    return [choice for choice in Screen.choices if choice[0] not in (Screen.LINK, Screen.PAYOUT)]
