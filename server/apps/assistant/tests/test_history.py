from datetime import timedelta

import time_machine

from apps.assistant.answers import Action, Answer
from apps.assistant.models import ChatMessage, MessageStatus
from apps.assistant.screens import Screen
from apps.assistant.services import create_question, store_reply
from apps.assistant.tests.chat import NOW
from apps.compliance.models import FeatureRule
from apps.core.pagination import PAGE_SIZE
from apps.core.periods import Period, PeriodPreset
from tests.clients import create_api_client
from tests.factories import PartnerFactory

PATH = "/assistant/messages"


def create_reply(question, **fields):
    answer = Answer(f"Reply to {question.text}", **fields)
    store_reply(
        partner=question.partner, question=question, answer=answer, status=MessageStatus.COMPLETE
    )


def test_history_pages_from_newest(api, partner):
    for index in range(PAGE_SIZE + 1):
        create_question(partner=partner, text=str(index))

    first_page = api.get(PATH).json()
    second_page = api.get(PATH, {"cursor": first_page["next"]}).json()

    assert first_page["results"][0]["text"] == str(PAGE_SIZE)
    assert [message["text"] for message in second_page["results"]] == ["0"]


def test_late_reply_stays_beside_its_question(api, partner):
    first_question = create_question(partner=partner, text="A")
    create_question(partner=partner, text="B")

    create_reply(first_question)

    assert [item["text"] for item in api.get(PATH).json()["results"]] == ["B", "Reply to A", "A"]


def test_reply_carries_key_of_its_question(api, partner):
    create_reply(create_question(partner=partner, text="A", idempotency_key="key"))

    assert [item["idempotencyKey"] for item in api.get(PATH).json()["results"]] == ["key", "key"]


def test_feature_disabled_later_loses_its_action_and_source(api, partner):
    question = create_question(partner=partner, text="A")
    create_reply(question, actions=[Action(Screen.SPONSORSHIP)], source_slugs=["sponsorship"])
    FeatureRule.objects.create(feature="sponsorship", enabled=False)

    reply = api.get(PATH).json()["results"][0]

    assert (reply["actions"], reply["sources"]) == ([], [])


def test_old_action_keeps_its_dates_and_loses_its_preset(fixed_date, partner):
    action = Action(Screen.EARNINGS, dates=Period.from_preset(PeriodPreset.LAST_MONTH))
    create_reply(create_question(partner=partner, text="A"), actions=[action])

    with time_machine.travel(NOW + timedelta(days=31)):
        reply = create_api_client(partner.user).get(PATH).json()["results"][0]

    assert reply["actions"][0]["period"] is None
    assert reply["actions"][0]["dates"] == {"from": "2026-10-01", "to": "2026-10-31"}


def test_clear_removes_only_own_messages(api, partner):
    create_reply(create_question(partner=partner, text="Mine"))
    create_question(partner=PartnerFactory(), text="Theirs")

    api.delete(PATH)

    assert [message.text for message in ChatMessage.objects.all()] == ["Theirs"]
