from typing import Any

from django.shortcuts import get_object_or_404

from apps.assistant.formatting import join_paragraphs
from apps.assistant.selectors.articles import list_visible_articles
from apps.assistant.selectors.messages import present_actions
from apps.assistant.selectors.placeholders import fill_placeholders
from apps.compliance.selectors.features import list_enabled_features
from apps.partners.models import Partner


def get_article_detail(*, partner: Partner, slug: str) -> dict[str, Any]:
    features = list_enabled_features(partner=partner)
    articles = list_visible_articles(partner=partner, features=features)
    article = get_object_or_404(articles, slug=slug)
    return {
        "slug": article.slug,
        "title": article.title,
        "category": article.category,
        "body": fill_placeholders(join_paragraphs(article.summary, article.body), partner=partner),
        "actions": present_actions(
            [{"screen": article.screen}] if article.screen else [], features
        ),
    }
