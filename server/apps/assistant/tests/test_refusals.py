import pytest


@pytest.mark.parametrize(
    "question", ["can i give people $20 if they sign up", "can I say it's risk free"]
)
def test_forbidden_promotion_gets_direct_answer(chat, question):
    assert chat.ask(question).text.startswith("No. ")


@pytest.mark.parametrize(
    "question",
    ["will I hit gold this month", "can I buy ads on google", "how do I invite another partner"],
)
def test_programme_question_is_not_declined(chat, question):
    assert not chat.ask(question).text.startswith("I can’t")


@pytest.mark.parametrize(
    ("question", "intent"),
    [
        ("is the ema cross any use", "trading_advice"),
        ("payouts of priya please", "other_partner"),
        ("clicks for code X7K2P9", "other_partner"),
    ],
)
def test_jargon_name_or_foreign_code_is_declined(chat, question, intent):
    assert chat.ask(question).topics == [intent]


def test_own_name_in_greeting_is_not_declined(chat):
    assert chat.ask("this is Priya, how much did I earn last month").topics == ["earnings"]
