import re
from functools import reduce
from operator import or_

from django.contrib.postgres.search import SearchQuery, SearchRank, TrigramWordSimilarity
from django.db.models import F, Q, QuerySet
from django.db.models.functions import Greatest

from apps.assistant.models import SEARCH_CONFIG, HelpArticle
from apps.compliance.models import Feature
from apps.partners.models import Partner
from apps.partners.selectors import get_current_plan, list_offered_plans

MAX_SEARCH_WORDS = 30
MIN_SEARCH_SCORE = 0.45


def list_published_articles() -> QuerySet[HelpArticle]:
    return HelpArticle.objects.filter(is_published=True).defer("search_vector")


def list_visible_articles(*, partner: Partner, features: list[Feature]) -> QuerySet[HelpArticle]:
    offered_types = list_offered_plans(country=partner.country, role=partner.role).values("type")
    current_type = get_current_plan(partner=partner).type
    return list_published_articles().filter(
        Q(plan_type__in=["", current_type]) | Q(plan_type__in=offered_types),
        feature__in=["", *features],
    )


def rank_articles(articles: QuerySet[HelpArticle], text: str) -> QuerySet[HelpArticle]:
    """Return the matches for `text`, best first.

    Full-text rank finds any of the words anywhere; trigram similarity covers misspellings.
    """
    words = re.findall(r"\w+", text)[:MAX_SEARCH_WORDS]
    if not words:
        return articles.none()
    query = reduce(or_, (SearchQuery(word, config=SEARCH_CONFIG) for word in words))
    phrase = " ".join(words)
    similarity = Greatest(
        TrigramWordSimilarity(phrase, "title"), TrigramWordSimilarity(phrase, "example_questions")
    )
    scored_articles = articles.annotate(score=SearchRank(F("search_vector"), query) + similarity)
    return scored_articles.filter(score__gte=MIN_SEARCH_SCORE).order_by("-score", "slug")
