from dataclasses import dataclass

from apps.compliance.models import Feature, FeatureRule
from apps.partners.models import Partner, PartnerRole, PartnerStatus

_REQUEST_FEATURES = {Feature.PLAN_SWITCH, Feature.WHITE_LABEL, Feature.SPONSORSHIP}
BLOCKED_FEATURES_BY_STATUS: dict[str, set[Feature]] = {
    PartnerStatus.ACTIVE: set(),
    PartnerStatus.UNDER_REVIEW: _REQUEST_FEATURES,
    PartnerStatus.SUSPENDED: _REQUEST_FEATURES | {Feature.LINK_SHARING},
}


@dataclass(frozen=True)
class FeatureDecision:
    feature: Feature
    enabled: bool
    reason: str


def resolve_features(*, partner: Partner) -> list[FeatureDecision]:
    """Decide each feature from, in order of precedence: status, role, country rule, default."""
    rules = FeatureRule.objects.filter(country__in=["", partner.country]).order_by("country")
    # The programme default has an empty country, so a country's rule overwrites it.
    rules_by_feature = {rule.feature: rule for rule in rules}
    return [
        _resolve_feature(feature, partner, rules_by_feature.get(feature)) for feature in Feature
    ]


def list_enabled_features(*, partner: Partner) -> list[Feature]:
    return [decision.feature for decision in resolve_features(partner=partner) if decision.enabled]


def _resolve_feature(
    feature: Feature, partner: Partner, rule: FeatureRule | None
) -> FeatureDecision:
    if feature in BLOCKED_FEATURES_BY_STATUS[partner.status]:
        return FeatureDecision(feature, False, f"Account status: {partner.get_status_display()}")
    if feature == Feature.NETWORK and partner.role != PartnerRole.MASTER:
        return FeatureDecision(feature, False, "Role: not a master")
    if feature == Feature.NETWORK and partner.master_id is not None:
        return FeatureDecision(feature, False, "Role: a sub-partner cannot recruit")
    if rule is not None and rule.country:
        return FeatureDecision(feature, rule.enabled, f"Country rule: {rule.get_country_display()}")
    return FeatureDecision(feature, rule is None or rule.enabled, "Programme default")
