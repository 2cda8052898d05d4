"""The searchable form of the example questions in `data/examples/` and in the articles.

An intent's first example is offered as a suggestion. Any period in an example stands for every
period. The examples under `article:<slug>` count only while that article is published.
"""

from collections import Counter
from dataclasses import dataclass
from functools import lru_cache
from threading import Lock

from apps.assistant.answers import ARTICLE_PREFIX
from apps.assistant.retrieval.dates import DATE_WORDS, NUMBER_WORDS
from apps.assistant.retrieval.lexicon import (
    COMMON_WORDS,
    CONCEPT_WORDS,
    DATA_DIRECTORY,
    STOP_WORDS,
    Term,
    read_data_file,
    split_terms,
    split_words,
)
from apps.assistant.retrieval.periods import find_periods
from apps.assistant.retrieval.ranking import IntentRanker
from apps.assistant.retrieval.spelling import SpellingCorrector
from apps.assistant.selectors.articles import list_published_articles

# How an example writes a name that depends on the partner.
EXAMPLE_MASKS = {"xlink": "@link", "xplatform": "@platform", "xsubpartner": "@subpartner"}
DATE_WORD_FREQUENCY = 50

_build_lock = Lock()


@dataclass(frozen=True)
class QuestionIndex:
    examples: dict[str, list[str]]
    intent_by_words: dict[tuple[str, ...], str]
    ranker: IntentRanker
    corrector: SpellingCorrector


def get_question_index() -> QuestionIndex:
    """The articles are the cache key, so an edit by admin or SQL applies to the next question."""
    rows = list_published_articles().values_list("slug", "title", "example_questions")
    articles = tuple(rows)
    with _build_lock:
        return _build_index(articles)


@lru_cache(maxsize=1)
def _build_index(articles: tuple[tuple[str, str, str], ...]) -> QuestionIndex:
    texts: dict[str, str] = {}
    for path in sorted((DATA_DIRECTORY / "examples").glob("*.toml")):
        texts |= read_data_file(path)
    article_texts = {
        ARTICLE_PREFIX + slug: f"{questions}\n{title}\n{texts.get(ARTICLE_PREFIX + slug, '')}"
        for slug, title, questions in articles
    }
    texts = {key: text for key, text in texts.items() if not key.startswith(ARTICLE_PREFIX)}
    texts |= article_texts
    examples = {
        intent: [line.strip() for line in text.splitlines() if line.strip()]
        for intent, text in texts.items()
    }
    frequencies = Counter(word for text in texts.values() for word in split_words(text))
    frequencies.update([*STOP_WORDS, *COMMON_WORDS, *CONCEPT_WORDS, *NUMBER_WORDS])
    frequencies.update(dict.fromkeys(DATE_WORDS, DATE_WORD_FREQUENCY))
    terms = {intent: list(map(parse_example, lines)) for intent, lines in examples.items()}
    intent_by_words = {
        tuple(split_words(line)): intent for intent, lines in examples.items() for line in lines
    }
    return QuestionIndex(
        examples, intent_by_words, IntentRanker(terms), SpellingCorrector(frequencies)
    )


def parse_example(question: str) -> list[Term]:
    words = [EXAMPLE_MASKS.get(word, word) for word in split_words(question)]
    return split_terms(find_periods(words).words)
