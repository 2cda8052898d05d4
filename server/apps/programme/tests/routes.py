from datetime import date

from apps.compliance.models import Feature
from apps.partners.models import Partner
from tests.route import Route


def create_pending_switch(owner):
    effective_date = date(2099, 7, 1)
    Partner.objects.filter(id=owner.id).update(pending_plan="cpa", pending_plan_from=effective_date)
    return {"effectiveDate": effective_date}


def award_points(owner):
    Partner.objects.filter(id=owner.id).update(tier_points=7654)
    return {"points": 7654}


ROUTES = [
    Route("GET", "/plans", create_pending_switch, feature=Feature.PLAN_SWITCH),
    Route("POST", "/plan-switch", body={"planId": "cpa"}, feature=Feature.PLAN_SWITCH),
    Route("DELETE", "/plan-switch", create_pending_switch, feature=Feature.PLAN_SWITCH),
    Route("GET", "/tiers", award_points),
]
