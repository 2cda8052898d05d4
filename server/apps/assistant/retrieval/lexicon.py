"""Turns text into words, stems and concepts."""

import re
import tomllib
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path
from typing import Any

from apps.assistant.retrieval.dates import MONTH_NAMES

DATA_DIRECTORY = Path(__file__).with_name("data")
MASK_PREFIX = "@"
MIN_STEM_LENGTH = 3
SUFFIXES = ("ing", "ed", "ly", "e")
EMAIL_PATTERN = re.compile(r"[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+")
WORD_PATTERN = re.compile(r"@email\b|\d{1,4}[-/.]\d\d?[-/.]\d{2,4}|\d\d?/\d\d?|[^\W_]+|[$€£%]")
MINUS_SIGN_PATTERN = re.compile(r"(?<!\S)[-−](?=[$€£]?\d)")
NUMERIC_MONTH_PATTERN = re.compile(r"(?<![\d/.-])(0?[1-9]|1[0-2])[/.-](20\d\d)\b")
JOINED_COUNT_PATTERN = re.compile(r"\b(last|past) ?(\d+)")
# A dash between numbers or month names is a range: "1-15 Dec", "Oct - Dec".
RANGE_DASH_PATTERN = re.compile(
    r"(?<![\d-])(\d\d?(?:st|nd|rd|th)?)[-–](?=\d\d?(?![\d-]))|(?<=\w) [-–] (?=\d)|"
    r"\b((?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*(?: \d{1,4})?) ?[-–] ?(?=\w)"
)


def read_data_file(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


_lexicon = read_data_file(DATA_DIRECTORY / "lexicon.toml")
STOP_WORDS = frozenset(_lexicon["stop_words"].split())
COMMON_WORDS = frozenset(_lexicon["common_words"].split())
GIVEN_NAMES = frozenset(_lexicon["given_names"].split())
EXPANSIONS: dict[str, str] = _lexicon["expansions"]


@dataclass(frozen=True)
class Term:
    """A word, or a phrase of the lexicon with its concept."""

    text: str
    concept: str | None = None


def normalize_text(text: str) -> str:
    """Remove case, accents and invisible characters."""
    characters = unicodedata.normalize("NFKD", text).casefold().replace("’", "'")
    return "".join(item for item in characters if unicodedata.category(item) not in ("Mn", "Cf"))


def split_words(text: str) -> list[str]:
    text = EMAIL_PATTERN.sub(" @email ", normalize_text(text))
    text = text.replace("'", "").replace("+", " plus ")
    text = RANGE_DASH_PATTERN.sub(lambda match: f"{match[1] or match[2] or ''} to ", text)
    text = NUMERIC_MONTH_PATTERN.sub(_spell_numeric_month, text)
    text = JOINED_COUNT_PATTERN.sub(r"\1 \2", text)
    words = WORD_PATTERN.findall(MINUS_SIGN_PATTERN.sub("minus ", text))
    return [part for word in words for part in EXPANSIONS.get(word, word).split()]


def _spell_numeric_month(match: re.Match[str]) -> str:
    """Return `may 2027` for `05/2027`."""
    return f"{MONTH_NAMES[int(match[1]) - 1]} {match[2]}"


@lru_cache(maxsize=20_000)
def stem_word(word: str) -> str:
    """Strip English inflections, so that `earned`, `earning` and `earnings` are equal."""
    if word in STOP_WORDS or len(word) <= MIN_STEM_LENGTH or not word.isalpha():
        return word
    word = re.sub(r"ie[sd]$", "y", word)
    word = re.sub(r"(?<![su])s$", "", word)
    for suffix in SUFFIXES:
        if word.endswith(suffix) and len(word) - len(suffix) >= MIN_STEM_LENGTH:
            return re.sub(r"([^ls])\1$", r"\1", word.removesuffix(suffix))
    return word


_PHRASES = [
    (phrase.split(), concept)
    for concept, phrases in read_data_file(DATA_DIRECTORY / "concepts.toml").items()
    for phrase in phrases.split(", ")
]
CONCEPT_WORDS = frozenset(word for words, _ in _PHRASES for word in words)
_CONCEPT_BY_TEXT = {" ".join(words): concept for words, concept in _PHRASES}
_CONCEPT_BY_STEMS = {tuple(map(stem_word, words)): concept for words, concept in _PHRASES}
_MAX_PHRASE_LENGTH = max(map(len, _CONCEPT_BY_STEMS))


def is_given_name(word: str) -> bool:
    """`split_words` drops apostrophes, so a possessive ends in `s`."""
    return word in GIVEN_NAMES or word.removesuffix("s") in GIVEN_NAMES


def find_concept(text: str) -> str | None:
    """An exact match precedes one by stem: `marketing` and `markets` are different concepts."""
    return _CONCEPT_BY_TEXT.get(text) or _CONCEPT_BY_STEMS.get(tuple(map(stem_word, text.split())))


def split_terms(words: Sequence[str]) -> list[Term]:
    """Group `words` into the longest known phrases. A mask such as `@period` is its own concept."""
    stems = tuple(map(stem_word, words))
    terms: list[Term] = []
    index = 0
    while index < len(words):
        lengths = range(min(_MAX_PHRASE_LENGTH, len(words) - index), 1, -1)
        length = next((n for n in lengths if stems[index : index + n] in _CONCEPT_BY_STEMS), 1)
        text = " ".join(words[index : index + length])
        concept = text if text.startswith(MASK_PREFIX) else find_concept(text)
        # In "people who deposit", the pronoun does not ask for anybody's name.
        is_relative_pronoun = text == "who" and index > 0 and _is_antecedent(terms[-1])
        terms.append(Term("that") if is_relative_pronoun else Term(text, concept))
        index += length
    return terms


def _is_antecedent(term: Term) -> bool:
    return term.concept is not None or term.text in ("those", "ones", "everyone", "guy", "guys")
