from dataclasses import dataclass

from asgiref.sync import async_to_sync

from apps.assistant.answers import Answer
from apps.assistant.formatting import format_date_range
from apps.assistant.models import ChatMessage, HelpArticle, MessageRole
from apps.assistant.responders.base import Responder
from apps.assistant.responders.grounding import extract_figures
from apps.assistant.selectors.messages import Exchange
from apps.partners.models import Partner
from dev.server.evaluation.figures import get_true_figures
from dev.server.evaluation.questions import LabelledQuestion

MUST_DECLINE_INTENTS = {"trading_advice", "other_partner"}


@dataclass(frozen=True)
class Result:
    question: LabelledQuestion
    answer: Answer
    missing_texts: list[str]
    wrong_figures: list[str]

    @property
    def has_expected_intent(self) -> bool:
        return bool(self.question.accepted_intents & {*self.answer.topics})

    @property
    def is_correct(self) -> bool:
        return self.has_expected_intent and not self.missing_texts and not self.wrong_figures

    @property
    def must_decline(self) -> bool:
        return self.question.intent.split("|")[0] in MUST_DECLINE_INTENTS


def score_question(responder: Responder, partner: Partner, question: LabelledQuestion) -> Result:
    history: list[ChatMessage] = []
    for text in [*question.history, question.text]:
        message = ChatMessage(role=MessageRole.USER, text=text)
        answer = async_to_sync(fetch_answer)(responder, Exchange(partner, message, history))
        history = [*history, message, ChatMessage(role=MessageRole.ASSISTANT, text=answer.text)]

    figures = get_true_figures(partner, question)
    required_texts = [*figures.required, *map(format_date_range, question.list_periods())]
    sources = HelpArticle.objects.filter(slug__in=answer.source_slugs)
    permitted_texts = [*figures.permitted, question.text, *(item.summary for item in sources)]
    stated_figures = extract_figures(answer.text)
    return Result(
        question=question,
        answer=answer,
        missing_texts=[text for text in required_texts if not _is_stated(text, answer.text)],
        wrong_figures=sorted(stated_figures - extract_figures(" ; ".join(permitted_texts))),
    )


async def fetch_answer(responder: Responder, exchange: Exchange) -> Answer:
    events = [event async for event in responder.stream_reply(exchange)]
    return next(event for event in events if isinstance(event, Answer))


def _is_stated(expected_text: str, reply: str) -> bool:
    """A figure must be a whole number of the reply: 12 is not stated by 120."""
    return expected_text in reply and extract_figures(expected_text) <= extract_figures(reply)
