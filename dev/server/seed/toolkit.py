from datetime import timedelta
from decimal import Decimal
from typing import Any

from django.utils import timezone

from apps.core.periods import get_current_date
from apps.partners.models import Partner
from apps.toolkit.models import (
    AppLayout,
    AppTemplate,
    ContentItem,
    SponsorshipRequest,
    WhiteLabelRequest,
)
from dev.server.seed.artwork import images
from dev.server.seed.content_items import SAMPLE_ITEMS, Copy, SampleItem

SAMPLE_TEMPLATES = [
    (
        "Pulse",
        "A chart-first app for active traders, with one-tap orders.",
        ["Live charts", "Price alerts", "Demo mode"],
        AppLayout.CHART,
        images.BLUE,
        "#1F3DF5",
    ),
    (
        "Scout",
        "Opens on a watchlist, for communities that follow the same markets.",
        ["Watchlists", "Calendar", "News"],
        AppLayout.WATCHLIST,
        images.TEAL,
        "#0A7A6F",
    ),
    (
        "Compass",
        "A calm portfolio view with guided lessons, for people who are still learning.",
        ["Portfolio", "Lessons", "Risk limits"],
        AppLayout.PORTFOLIO,
        images.VIOLET,
        "#6D35D6",
    ),
]


def seed_toolkit_catalogue() -> None:
    for days_ago, sample in enumerate(SAMPLE_ITEMS):
        original = _create_content_item(sample, sample.english, days_ago)
        if sample.spanish:
            _create_content_item(sample, sample.spanish, days_ago, locale="es", original=original)
    for position, template in enumerate(SAMPLE_TEMPLATES):
        name, description, highlights, layout, palette, accent_color = template
        AppTemplate.objects.create(
            id=name.lower(),
            name=name,
            description=description,
            highlights=highlights,
            layout=layout,
            accent_color=accent_color,
            image=images.draw_template_image(layout, palette),
            position=position,
        )


def seed_toolkit_requests(partner: Partner) -> None:
    _create_sponsorship_requests(partner)
    if template := AppTemplate.objects.first():
        _create_white_label_request(partner, template)


def _create_white_label_request(partner: Partner, template: AppTemplate) -> None:
    WhiteLabelRequest.objects.create(
        partner=partner,
        app_template=template,
        app_name="Amara Trades",
        markup_pct=Decimal("1.50"),
        logo=images.draw_logo("AT"),
        note="Approved. We’re preparing your store listing and will tell you when it is live.",
        **_build_history(submitted=12, in_review=10, approved=3),
    )


def _create_sponsorship_requests(partner: Partner) -> None:
    SponsorshipRequest.objects.create(
        partner=partner,
        event_name="Abuja risk workshop",
        event_date=get_current_date() - timedelta(days=20),
        attendees=60,
        city="Abuja",
        amount=Decimal(350),
        description="A Saturday class on position sizing. The amount covers the room and printing.",
        note="Paid to your trading account. Thank you for the photos.",
        **_build_history(submitted=58, in_review=56, approved=51, paid=17),
    )
    SponsorshipRequest.objects.create(
        partner=partner,
        event_name="Lagos traders’ meetup",
        event_date=get_current_date() + timedelta(days=40),
        attendees=120,
        city="Lagos",
        amount=Decimal(480),
        description="An evening workshop on risk management for our community.",
        **_build_history(submitted=4, in_review=2),
    )


def _create_content_item(
    sample: SampleItem, copy: Copy, days_ago: int, **fields: Any
) -> ContentItem:
    return ContentItem.objects.create(
        title=copy.title,
        body=copy.body,
        caption=copy.caption,
        image=images.draw_content_image(copy.headline, sample.palette, sample.draw_motif),
        audiences=list(sample.audiences),
        target_stage=sample.target_stage,
        published_at=timezone.now() - timedelta(days=days_ago + 1),
        **fields,
    )


def _build_history(**days_ago_by_status: int) -> dict[str, Any]:
    times = {
        status: timezone.now() - timedelta(days=days_ago, minutes=days_ago * 47)
        for status, days_ago in days_ago_by_status.items()
    }
    return {
        "created_at": times["submitted"],
        "status": list(times)[-1],
        "status_history": [
            {"status": status, "at": at.isoformat()} for status, at in times.items()
        ],
    }
