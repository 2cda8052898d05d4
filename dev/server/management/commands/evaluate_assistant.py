import os
from datetime import UTC, datetime, time
from pathlib import Path
from typing import Any

import time_machine
from django.core.management import BaseCommand, CommandError, CommandParser
from django.utils import timezone

from apps.assistant.responders.base import Responder
from apps.assistant.responders.model import ModelResponder
from apps.assistant.responders.retrieval import RetrievalResponder
from apps.core.model_client import is_model_configured
from dev.server.evaluation.database import use_temporary_database
from dev.server.evaluation.questions import DEFAULT_QUESTION_FILE, QuestionSet, read_question_set
from dev.server.evaluation.scoring import Result, score_question
from dev.server.seed.personas import create_persona
from dev.server.seed.programme import seed_programme
from dev.server.seed.toolkit import seed_toolkit_catalogue

MIN_ACCURACY = 0.9


class Command(BaseCommand):
    help = "Scores a responder on labelled questions, in a temporary database."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--responder", choices=["retrieval", "model"], default="retrieval")
        parser.add_argument("--questions", type=Path, default=DEFAULT_QUESTION_FILE, metavar="FILE")

    def handle(self, *args: Any, responder: str, questions: Path, **options: Any) -> None:
        if responder == "model" and not is_model_configured():
            raise CommandError("--responder model needs ASSISTANT_BASE_URL and ASSISTANT_MODEL.")
        # npm runs this command from server/, and records where it was called in INIT_CWD.
        path = Path(os.environ.get("INIT_CWD", "")) / questions
        try:
            question_set = read_question_set(path)
        except (OSError, ValueError, KeyError, TypeError) as error:
            raise CommandError(f"Cannot read --questions {path}: {error!r}") from error
        with use_temporary_database("evaluation"):
            results = score_questions(
                ModelResponder() if responder == "model" else RetrievalResponder(), question_set
            )
        for result in results:
            if not result.is_correct or options["verbosity"] > 1:
                self.stdout.write(format_result(result))
        self.report_totals(results)

    def report_totals(self, results: list[Result]) -> None:
        correct_count = sum(result.is_correct for result in results)
        wrong_figure_count = sum(bool(result.wrong_figures) for result in results)
        declined = [result.has_expected_intent for result in results if result.must_decline]
        self.stdout.write(
            f"Correct: {correct_count} of {len(results)} ({correct_count / len(results):.1%})\n"
            f"Replies with a wrong figure: {wrong_figure_count}\n"
            f"Trading advice and other partners declined: {sum(declined)} of {len(declined)}"
        )
        if correct_count < MIN_ACCURACY * len(results) or wrong_figure_count or not all(declined):
            raise CommandError(f"Expected {MIN_ACCURACY:.0%}, no wrong figure and all declined.")


def score_questions(responder: Responder, question_set: QuestionSet) -> list[Result]:
    today = question_set.today
    with time_machine.travel(datetime.combine(today, time(12), UTC) if today else timezone.now()):
        seed_programme()
        seed_toolkit_catalogue()
        partners = {
            persona: create_persona(persona, f"{persona}@tributary.example")
            for persona in sorted({question.persona for question in question_set.questions})
        }
        return [
            score_question(responder, partners[question.persona], question)
            for question in question_set.questions
        ]


def format_result(result: Result) -> str:
    question = result.question
    conversation = " > ".join([*question.history, question.text])
    return (
        f"{'PASS' if result.is_correct else 'FAIL'} {conversation}\n"
        f"  expected {question.intent}, got {', '.join(result.answer.topics)}; "
        f"missing {result.missing_texts}; wrong {result.wrong_figures}\n"
        f"  {result.answer.text!r}"
    )
