from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.urls import reverse

# Each group's pages: model label, title and Material Symbols icon.
PAGES_BY_GROUP = {
    "Partners": [
        ("partners.partner", "Partners", "group"),
        ("referrals.referrallink", "Links", "link"),
        ("referrals.funnelevent", "Events", "conversion_path"),
    ],
    "Money": [
        ("earnings.payout", "Payouts", "payments"),
        ("earnings.commission", "Commissions", "receipt_long"),
        ("core.currency", "Currencies", "currency_exchange"),
    ],
    "Requests": [
        ("toolkit.sponsorshiprequest", "Sponsorships", "volunteer_activism"),
        ("toolkit.whitelabelrequest", "White-label apps", "smartphone"),
    ],
    "Compliance": [
        ("compliance.featurerule", "Feature rules", "toggle_on"),
        ("compliance.riskwarning", "Risk warnings", "warning"),
        ("compliance.closedcountry", "Closed countries", "public_off"),
    ],
    "Programme": [
        ("partners.programme", "Contact and texts", "tune"),
        ("partners.plan", "Plans", "contract"),
        ("partners.tierrule", "Tiers", "workspace_premium"),
    ],
    "Content": [
        ("toolkit.contentitem", "Content feed", "newspaper"),
        ("toolkit.apptemplate", "App templates", "apps"),
        ("assistant.helparticle", "Help articles", "help"),
    ],
    "Administration": [
        ("accounts.user", "Staff", "badge"),
        ("auth.group", "Staff groups", "lock"),
        ("admin.logentry", "Change history", "history"),
        ("notifications.pushdelivery", "Unsent notifications", "notifications"),
    ],
}


def get_page_urls(request: HttpRequest) -> dict[str, str]:
    """Return, by model label, the list pages that the signed-in user may open."""
    return {
        model["model"]._meta.label_lower: model["admin_url"]
        for app in admin.site.get_app_list(request)
        for model in app["models"]
        if model["admin_url"]
    }


def build_navigation(request: HttpRequest) -> list[dict[str, Any]]:
    urls = get_page_urls(request)
    dashboard = {"title": "Dashboard", "icon": "dashboard", "link": reverse("admin:index")}
    groups = [
        {
            "title": group_title,
            "items": [
                {"title": title, "icon": icon, "link": urls[label]}
                for label, title, icon in pages
                if label in urls
            ],
        }
        for group_title, pages in PAGES_BY_GROUP.items()
    ]
    return [{"items": [dashboard]}, *groups]
