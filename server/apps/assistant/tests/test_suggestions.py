import pytest

from apps.assistant.selectors.suggestions import get_suggestions
from apps.assistant.tests.chat import Chat
from dev.server.seed.activity import create_exact_funnel
from tests.factories import PartnerFactory, PayoutFactory

UNHELPFUL_TOPICS = {"unsure", "unavailable", "clarification", "off_topic"}


def fetch_suggestions(api):
    return api.get("/assistant/suggestions").json()["suggestions"]


def test_new_partner_is_offered_first_steps(api):
    assert fetch_suggestions(api)[:2] == [
        "How do I get started?",
        "How do I add my trading account?",
    ]


def test_failed_payout_comes_first(api, partner):
    PayoutFactory(partner=partner, status="failed")

    assert fetch_suggestions(api)[0] == "Why did my payout fail?"


def test_drop_off_is_offered(api, link):
    create_exact_funnel(link, [100, 40, 10, 8, 2])

    assert "Where am I losing people?" in fetch_suggestions(api)


@pytest.mark.parametrize(
    "fields", [{}, {"status": "suspended"}, {"role": "master", "tier_points": 1200}], ids=str
)
def test_every_offered_question_is_answered(db, fields):
    chat = Chat(PartnerFactory(**fields))
    offered = get_suggestions(partner=chat.partner)
    questions = offered["suggestions"] + [
        q for topic in offered["topics"] for q in topic["questions"]
    ]
    unanswered = []

    for question in questions:
        for follow_up in chat.ask(question).suggestions:
            chat.ask(question)
            if UNHELPFUL_TOPICS & {*chat.ask(follow_up).topics}:
                unanswered.append(follow_up)
        if UNHELPFUL_TOPICS & {*chat.ask(question).topics}:
            unanswered.append(question)

    assert unanswered == []
