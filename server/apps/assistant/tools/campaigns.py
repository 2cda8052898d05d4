from dataclasses import replace

from apps.assistant.answers import ARTICLE_PREFIX, Action, Answer, merge_answers
from apps.assistant.formatting import format_numbered_list, join_paragraphs, quote_text
from apps.assistant.models import HelpArticle
from apps.assistant.screens import Screen
from apps.assistant.selectors.placeholders import fill_placeholders
from apps.assistant.tools.articles import describe_risk_warning
from apps.assistant.tools.context import Filters, ToolContext
from apps.assistant.tools.performance import (
    STAGE_BY_METRIC,
    create_funnel_card,
    create_performance_action,
    describe_drop_off,
    get_funnel,
)
from apps.compliance.models import Feature
from apps.core.periods import PeriodPreset
from apps.referrals.models import FunnelStage
from apps.referrals.selectors import funnel as funnel_selectors
from apps.toolkit.selectors.content import list_ranked_content

LISTED_CONTENT_COUNT = 3


def get_campaign_advice(
    context: ToolContext, filters: Filters, playbook: HelpArticle | None = None
) -> Answer:
    """Start from the weakest funnel step, then give a stage playbook and an audience playbook.

    `playbook`, or a stage in `filters.metrics`, replaces the partner's own stage or audience.
    """
    link = filters.links[0] if filters.links else None
    period = filters.list_periods(PeriodPreset.LAST_30_DAYS)[0]
    funnel = funnel_selectors.get_funnel(partner=context.partner, period=period, link=link)
    weakest_stage = funnel.weakest_step.to_stage if funnel.weakest_step else FunnelStage.CLICK
    named_stages = [STAGE_BY_METRIC[item] for item in filters.metrics if item in STAGE_BY_METRIC]
    stage = (playbook and playbook.target_stage) or max(
        named_stages, key=FunnelStage.values.index, default=weakest_stage
    )
    audience = (playbook and playbook.audience) or context.partner.audience
    playbooks = [
        context.articles.filter(target_stage=stage).first(),
        context.articles.filter(audience=audience).first(),
    ]
    if playbook and playbook.audience:
        playbooks.reverse()
    articles = [article for article in playbooks if article]
    item = _list_content_titles(context)[:1]
    return Answer(
        text=join_paragraphs(
            describe_drop_off(funnel, (link, period)) if funnel.weakest_step else None,
            *(fill_placeholders(article.summary, partner=context.partner) for article in articles),
            f"Approved content to start with: {item[0]}." if item else None,
            describe_risk_warning(context),
        ),
        topics=["campaign_advice", *(ARTICLE_PREFIX + article.slug for article in articles)],
        cards=[create_funnel_card(funnel, link)] if funnel.weakest_step else [],
        actions=[Action(Screen.CONTENT), create_performance_action((link, period))],
        source_slugs=[article.slug for article in articles],
        suggestions=["Which link is doing best?", "What am I allowed to say in a promotion?"],
    )


def explain_funnel(context: ToolContext, filters: Filters) -> Answer:
    """Describe the funnel, and for a single funnel add the playbook of its weakest step."""
    answer = get_funnel(context, filters)
    can_promote = Feature.LINK_SHARING in context.features
    suggestions = ["Is that up or down?", *["What should I improve first?"] * can_promote]
    if len(answer.cards) != 1:
        return replace(answer, suggestions=suggestions[1:])
    funnel = answer.cards[0]["funnel"]
    step = funnel["lowest_conversion"] or funnel["biggest_drop_off"]
    playbook = step and context.articles.filter(target_stage=step["to_stage"]).first()
    if not playbook:
        return replace(answer, suggestions=suggestions)
    advice = fill_placeholders(playbook.summary, partner=context.partner)
    return merge_answers(
        [answer, Answer(advice, source_slugs=[playbook.slug], suggestions=suggestions)]
    )


def list_content(context: ToolContext, filters: Filters) -> Answer:
    titles = _list_content_titles(context)
    return Answer(
        text=join_paragraphs(
            "I don’t write promotions, because the broker has to approve what you publish. The "
            "Toolkit has approved posts and captions, and adds your link when you share one.",
            format_numbered_list("These fit your audience and funnel:", titles) if titles else None,
            describe_risk_warning(context),
        ),
        topics=["content"],
        actions=[Action(Screen.CONTENT)],
        suggestions=["What am I allowed to say in a promotion?"],
    )


def _list_content_titles(context: ToolContext) -> list[str]:
    if Feature.CONTENT_FEED not in context.features:
        return []
    items = list_ranked_content(partner=context.partner)[:LISTED_CONTENT_COUNT]
    return [quote_text(item.title) for item in items]
