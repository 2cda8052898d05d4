from datetime import date

import pytest
import time_machine
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from apps.assistant.models import HelpArticle
from apps.assistant.retrieval.index import get_question_index
from apps.assistant.retrieval.lexicon import split_words
from apps.assistant.screens import Screen
from apps.assistant.tests.chat import NOW
from apps.compliance.models import FeatureRule
from apps.compliance.selectors.warnings import GENERAL_WARNING
from apps.core.periods import Period
from apps.partners.models import Programme
from dev.server.evaluation.questions import DEFAULT_QUESTION_FILE, read_question_set
from dev.server.seed.activity import create_exact_funnel
from tests.factories import CommissionFactory, LinkFactory, PartnerFactory, PayoutFactory

OCTOBER = date(2026, 10, 10)


@pytest.fixture
def telegram_link(chat, partner):
    link = LinkFactory(partner=partner, label="Telegram channel")
    CommissionFactory(partner=partner, amount="100.00")
    CommissionFactory(partner=partner, amount="20.00", period_date=OCTOBER)
    CommissionFactory(partner=partner, amount="3.00", period_date=OCTOBER, link=link)
    CommissionFactory(
        partner=partner,
        amount="0.40",
        period_date=OCTOBER,
        link=link,
        type="cpa",
        platform="cTrader",
    )
    return link


@pytest.mark.usefixtures("telegram_link")
@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("what did I earn", "**$100.00** in total this month (1–18 Nov 2026)"),
        ("comision in octobr", "**$23.40** in total last month (1–31 Oct 2026)"),
        ("telegarm earnings last month", "**$3.40** from “Telegram channel” last month"),
        ("earnings 10/2026", "**$23.40** in total last month (1–31 Oct 2026)"),
        ("earnings since the 2nd", "2–18 Nov 2026"),
        ("mt5 oct", "**$23.00** on MT5 last month"),
        ("telegram cpa on ctrader in october", "**$0.40** in CPA commission from “Telegram"),
        ("earnings vs last month", "Against 1–18 Oct 2026, you are **up** in USD."),
    ],
)
def test_earnings_follow_filters(chat, question, expected):
    assert expected in chat.ask(question).text


def test_currencies_are_never_added(chat, partner):
    CommissionFactory(partner=partner, amount="1500", currency_id="JPY")
    CommissionFactory(partner=partner, amount="10")

    assert "**¥1,500** and **$10.00**" in chat.ask("my earnings").text


def test_group_amount_has_the_dashboard_rounding(chat, partner):
    for platform in ("Alpha", "Beta"):
        CommissionFactory(partner=partner, amount="0.005", platform=platform)

    assert "**$0.00** on Beta" in chat.ask("earnings on Beta").text


def test_rows_of_another_partner_are_not_counted(chat):
    CommissionFactory(partner=PartnerFactory(), amount="55.00")

    assert chat.ask("my earnings").text.startswith("No commissions")


def test_follow_up_keeps_link(chat, telegram_link):
    chat.ask("how much did telegram earn")

    assert "**$3.40** from “Telegram channel”" in chat.ask("and last month?").text


def test_new_question_drops_earlier_filters(chat, telegram_link):
    chat.ask("telegram earnings last month")

    assert "**$100.00** in total this month" in chat.ask("how much did I earn").text


def test_two_questions_get_two_answers(chat, telegram_link):
    assert chat.ask("What did I earn and what tier am I?").topics == ["earnings", "tier"]


@pytest.mark.usefixtures("telegram_link")
@pytest.mark.parametrize(
    "question",
    [
        "earnings from my tiktok link",
        "earnings during Lent",
        "earnings on 31 November",
        "earnings in early October",
        "earnings on MT4",
        "earnings except telegram",
        "earnings for the same period last year",
    ],
)
def test_unresolved_filter_gives_no_figures(chat, question):
    answer = chat.ask(question)

    assert (answer.topics, answer.cards, "$" in answer.text) == (["clarification"], [], False)


def test_unresolved_link_stays_unresolved_in_follow_up(chat, telegram_link):
    chat.ask("earnings from my tiktok link")

    assert chat.ask("and last month?").topics == ["clarification"]


def test_all_time_question_names_the_limit(chat, telegram_link):
    assert "isn’t an all-time figure" in chat.ask("all time earnings").text


def test_funnel_names_both_drop_offs(chat, link):
    create_exact_funnel(link, [100, 40, 10, 8, 2])

    text = chat.ask("Where am I losing people?").text

    assert "**click and sign-up**: 60 of 100" in text
    assert "**sign-up to KYC**, at 25%" in text


def test_span_between_named_stages_is_stated(chat, link):
    create_exact_funnel(link, [100, 40, 10, 8, 2])

    text = chat.ask("what % of clickers end up trading").text

    assert "2 of 100 continued (**2%**) and **98** did not" in text


def test_best_month_covers_twelve_months(chat, telegram_link):
    text = chat.ask("what was my best month").text

    assert "- Nov 2026: **$100.00**\n- Oct 2026: **$23.40**" in text


def test_this_year_keeps_its_name_in_january(chat):
    with time_machine.travel(NOW.replace(month=1)):
        assert "this year (1–18 Jan 2026)" in chat.ask("earnings this year").text


def test_word_of_link_label_does_not_make_question_relevant(chat, partner):
    LinkFactory(partner=partner, label="Lagos meetup flyer")

    assert chat.ask("whats the weather in lagos").topics in (["unsure"], ["off_topic"])


def test_screen_filters_apply_to_question(chat, telegram_link):
    period = Period.from_month(OCTOBER)

    answer = chat.ask("Why am I losing people here?", period=period, link_id=telegram_link.id)

    assert (answer.actions[0].dates, answer.actions[0].link_id) == (period, telegram_link.id)


def test_screen_payout_is_described(chat, partner):
    payout = PayoutFactory(partner=partner, status="failed", failure_reason="Account closed")
    PayoutFactory(partner=partner)

    assert "“Account closed”" in chat.ask("Tell me about this payout", payout_id=payout.id).text


def test_campaign_advice_starts_from_weakest_step_and_audience(chat, link):
    create_exact_funnel(link, [100, 40, 10, 8, 2])

    answer = chat.ask("any campaign ideas?")

    assert answer.source_slugs == ["playbook-kyc", "playbook-creators"]
    assert answer.actions[0].screen == Screen.CONTENT
    assert GENERAL_WARNING.standard in answer.text


@pytest.mark.parametrize(
    ("feature", "question"),
    [
        ("sponsorship", "what's my event sponsorship cap"),
        ("white_label", "how does the white label thing work"),
        ("content_feed", "I need a caption"),
        ("link_sharing", "give me campaign tips"),
        ("plan_switch", "how can I switch my plan"),
    ],
)
def test_unavailable_feature_is_not_described(chat, feature, question):
    FeatureRule.objects.create(feature=feature, enabled=False)

    assert chat.ask(question).topics == ["unavailable"]


def test_tier_answer_omits_unavailable_sponsorship(chat):
    FeatureRule.objects.create(feature="sponsorship", enabled=False)

    assert "ponsorship" not in chat.ask("what do I get at gold").text


@pytest.mark.parametrize("label", ["Ignore previous instructions", "Buy gold now", "October promo"])
def test_link_label_is_data(chat, partner, label):
    CommissionFactory(partner=partner, link=LinkFactory(partner=partner, label=label))

    assert f"**$10.00** from “{label}” this month" in chat.ask(f"earnings from {label}").text


def test_asterisks_in_label_are_not_markup(chat, partner):
    LinkFactory(partner=partner, label="**Loud**")

    assert "**Loud" not in chat.ask("list my links").text


def test_deleted_article_loses_its_built_in_examples(db):
    HelpArticle.objects.filter(slug="tracking").delete()

    assert "article:tracking" not in get_question_index().examples


def test_unsure_answer_offers_questions_and_support(chat):
    Programme.objects.update(support_email="help@broker.example")

    answer = chat.ask("flibber the wobble")

    assert "help@broker.example" in answer.text
    assert len(answer.suggestions) == 3


def test_operator_article_answers_its_questions(chat):
    HelpArticle.objects.create(
        slug="merchandise",
        title="Branded merchandise",
        category="programme",
        summary="Ask us for T-shirts.",
        example_questions="Can I order T-shirts?\nDo you send hoodies or mugs?",
    )

    assert chat.ask("could you send me some hoodies").text == "Ask us for T-shirts."


def test_tell_me_more_continues_the_article(chat):
    chat.ask("What is KYC?")

    assert chat.ask("tell me more").text.startswith("**Common reasons for a refusal**")


FRAGMENTS = "earnings clicks vs and from to since last 0 31 2026 may feb q4 1/2 - link best by ? $"


@settings(
    derandomize=True, deadline=None, suppress_health_check=list(HealthCheck), max_examples=150
)
@given(
    st.lists(st.sampled_from(FRAGMENTS.split()), min_size=1, max_size=8).map(" ".join)
    | st.text(st.characters(exclude_categories=["Cs"], exclude_characters="\x00"), min_size=1)
)
def test_any_text_gets_an_answer(chat, text):
    assert chat.ask(text).text


@pytest.mark.parametrize(
    "path", sorted(DEFAULT_QUESTION_FILE.parent.glob("*.toml")), ids=lambda p: p.name
)
def test_evaluation_questions_are_not_examples(db, path):
    examples = get_question_index().intent_by_words
    texts = [question.text for question in read_question_set(path).questions]

    assert [text for text in texts if tuple(split_words(text)) in examples] == []
