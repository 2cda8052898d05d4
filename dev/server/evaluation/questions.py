"""Reads a file of labelled questions. docs/assistant.md describes the format."""

import tomllib
from dataclasses import dataclass, field
from datetime import date
from pathlib import Path

from apps.core.periods import Period, PeriodPreset

DEFAULT_QUESTION_FILE = Path(__file__).with_name("questions.toml")


@dataclass(frozen=True)
class LabelledQuestion:
    text: str
    intent: str
    persona: str = "busy"
    history: list[str] = field(default_factory=list)
    periods: list[str] = field(default_factory=list)
    links: list[str] = field(default_factory=list)
    platform: str | None = None
    commission_type: str | None = None
    currency: str | None = None
    figures: list[str] = field(default_factory=list)

    @property
    def accepted_intents(self) -> set[str]:
        return set(self.intent.split("|"))

    def list_periods(self) -> list[Period]:
        return [_parse_period(text) for text in self.periods]


@dataclass(frozen=True)
class QuestionSet:
    """With `today` set, the evaluation runs on that date, so that labels can name fixed dates."""

    questions: list[LabelledQuestion]
    today: date | None


def read_question_set(path: Path) -> QuestionSet:
    data = tomllib.loads(path.read_text(encoding="utf-8"))
    return QuestionSet([LabelledQuestion(**item) for item in data["questions"]], data.get("today"))


def _parse_period(text: str) -> Period:
    if text in PeriodPreset.values:
        return Period.from_preset(PeriodPreset(text))
    first_day, _, last_day = text.partition("..")
    return Period(date.fromisoformat(first_day), date.fromisoformat(last_day or first_day))
