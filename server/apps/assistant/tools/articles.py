from apps.assistant.answers import ARTICLE_PREFIX, Action, Answer, merge_answers
from apps.assistant.formatting import join_paragraphs
from apps.assistant.models import ArticleCategory, HelpArticle
from apps.assistant.screens import Screen
from apps.assistant.selectors.articles import rank_articles
from apps.assistant.selectors.placeholders import fill_placeholders
from apps.assistant.tools.context import Filters, ToolContext
from apps.compliance.selectors.warnings import get_promotional_warning

SEARCH_RESULT_COUNT = 2
RELATED_QUESTION_COUNT = 2


def search_articles(context: ToolContext, filters: Filters) -> Answer:
    articles = rank_articles(context.articles, filters.query)[:SEARCH_RESULT_COUNT]
    if not articles:
        return Answer("No help article covers that.")
    return merge_answers([summarize_article(context, article) for article in articles])


def summarize_article(context: ToolContext, article: HelpArticle) -> Answer:
    is_campaign = article.category == ArticleCategory.CAMPAIGNS
    return Answer(
        text=join_paragraphs(
            fill_placeholders(article.summary, partner=context.partner),
            describe_risk_warning(context) if is_campaign else None,
        ),
        topics=[ARTICLE_PREFIX + article.slug],
        actions=[Action(Screen(article.screen))] if article.screen else [],
        source_slugs=[article.slug],
        suggestions=_list_related_questions(context, article),
    )


def describe_risk_warning(context: ToolContext) -> str:
    warning = get_promotional_warning(country=context.partner.country)
    return f"Every post needs this risk warning: “{warning.standard}”"


def _list_related_questions(context: ToolContext, article: HelpArticle) -> list[str]:
    """Return the lead questions of the next articles in the category, in a cycle."""
    candidates = context.articles.filter(
        category=article.category, audience__in=["", context.partner.audience]
    )
    rows = candidates.exclude(slug=article.slug).exclude(example_questions="")
    ordered_rows = sorted(
        rows.values_list("slug", "example_questions"), key=lambda row: row[0] < article.slug
    )
    return [questions.splitlines()[0] for _, questions in ordered_rows[:RELATED_QUESTION_COUNT]]
