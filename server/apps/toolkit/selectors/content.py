from uuid import UUID

from django.db.models import (
    BigIntegerField,
    Case,
    Exists,
    F,
    OuterRef,
    Q,
    QuerySet,
    Subquery,
    Value,
    When,
)
from django.db.models.functions import Cast, Coalesce, Extract
from django.shortcuts import get_object_or_404
from django.utils import timezone

from apps.core.periods import Period
from apps.partners.models import Partner
from apps.referrals.selectors.funnel import get_funnel
from apps.toolkit.models import FALLBACK_LOCALE, ContentItem, SavedContent

FUNNEL_DAYS = 30
RANKED_ORDERING = ("-rank", "id")
SAVED_ORDERING = ("-saved_at", "id")

# Each weight exceeds any publication time in epoch seconds, which only breaks ties.
AUDIENCE_WEIGHT = 10**12
STAGE_WEIGHT = 2 * AUDIENCE_WEIGHT


def list_published_content() -> QuerySet[ContentItem]:
    return ContentItem.objects.filter(published_at__lte=timezone.now())


def get_published_content(*, content_id: UUID) -> ContentItem:
    return get_object_or_404(list_published_content(), id=content_id)


def list_ranked_content(
    *, partner: Partner, locale: str = FALLBACK_LOCALE
) -> QuerySet[ContentItem]:
    """Return the published items for `locale`, the most relevant first.

    Items for the partner's weakest funnel step come first, then items for the partner's audience,
    then the newest. Each carries `matched_stage` and `matched_audience`, which may be None.
    """
    items = _annotate_for_partner(_list_localized_content(locale), partner)
    rank = (
        Case(When(Q(matched_stage__isnull=False), then=STAGE_WEIGHT), default=0)
        + Case(When(Q(matched_audience__isnull=False), then=AUDIENCE_WEIGHT), default=0)
        + Cast(Extract(F("published_at"), "epoch"), BigIntegerField())
    )
    return items.annotate(rank=Cast(rank, BigIntegerField())).order_by(*RANKED_ORDERING)


def list_saved_content(*, partner: Partner) -> QuerySet[ContentItem]:
    """Return the partner's saved items in every locale, the last saved first."""
    items = _annotate_for_partner(list_published_content(), partner)
    return items.filter(Q(saved_at__isnull=False)).order_by(*SAVED_ORDERING)


def _list_locale_preferences(locale: str) -> list[str]:
    """Return `pt-br`, `pt`, `en` for `pt-br`."""
    subtags = locale.split("-")
    prefixes = ["-".join(subtags[:count]) for count in range(len(subtags), 0, -1)]
    return [*prefixes, FALLBACK_LOCALE]


def _list_localized_content(locale: str) -> QuerySet[ContentItem]:
    """Return one version of each item: the one whose locale is the closest to `locale`."""
    locales = _list_locale_preferences(locale)
    versions = (
        list_published_content()
        .filter(locale__in=locales)
        .annotate(
            group_id=Coalesce("original_id", "id"),
            distance=Case(*(When(locale=tag, then=index) for index, tag in enumerate(locales))),
        )
    )
    closer_versions = versions.filter(
        group_id=OuterRef("group_id"), distance__lt=OuterRef("distance")
    )
    return versions.exclude(Exists(closer_versions))


def _annotate_for_partner(items: QuerySet[ContentItem], partner: Partner) -> QuerySet[ContentItem]:
    step = get_funnel(partner=partner, period=Period.from_last_days(FUNNEL_DAYS)).weakest_step
    weakest_stages = [step.to_stage] if step else []
    saves = SavedContent.objects.filter(partner=partner, content=OuterRef("id"))
    return items.annotate(
        matched_stage=Case(When(target_stage__in=weakest_stages, then="target_stage")),
        matched_audience=Case(
            When(audiences__contains=[partner.audience], then=Value(partner.audience))
        ),
        saved_at=Subquery(saves.values("saved_at")),
    )
