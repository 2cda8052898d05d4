from datetime import timedelta
from decimal import Decimal

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from apps.core.periods import get_current_date
from apps.toolkit.models import AppTemplate, ContentItem, SponsorshipRequest, WhiteLabelRequest


class ContentItemFactory(DjangoModelFactory):
    """Creates a published English item."""

    class Meta:
        model = ContentItem

    title = factory.Sequence(lambda index: f"Item {index}")
    body = "A short explainer."
    caption = "Practise on a demo account first."
    published_at = factory.LazyFunction(lambda: timezone.now() - timedelta(hours=1))


class AppTemplateFactory(DjangoModelFactory):
    class Meta:
        model = AppTemplate

    id = factory.Sequence(lambda index: f"template-{index}")
    name = factory.Sequence(lambda index: f"Template {index}")
    description = "Charts first."
    accent_color = "#1F3DF5"


class WhiteLabelRequestFactory(DjangoModelFactory):
    """Requires `partner`."""

    class Meta:
        model = WhiteLabelRequest

    app_template = factory.SubFactory(AppTemplateFactory)
    app_name = factory.Sequence(lambda index: f"Trader {index}")
    markup_pct = Decimal("1.50")


class SponsorshipRequestFactory(DjangoModelFactory):
    """Requires `partner`."""

    class Meta:
        model = SponsorshipRequest

    event_name = factory.Sequence(lambda index: f"Meetup {index}")
    event_date = factory.LazyFunction(lambda: get_current_date() + timedelta(days=30))
    attendees = 120
    city = "Lagos"
    amount = Decimal(400)
    description = "An evening workshop."
