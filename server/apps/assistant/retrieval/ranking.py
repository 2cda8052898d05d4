"""Ranks intents by the similarity of a question to their example questions."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import chain, pairwise

from apps.assistant.retrieval.lexicon import STOP_WORDS, Term, stem_word
from apps.assistant.retrieval.term_weights import Vector, fit_term_weights, sum_term_weights

# Concepts that also count as a broader one, so that one example covers its siblings.
BROADER_CONCEPTS = {
    **dict.fromkeys(
        ["clicks", "signups", "kyc", "deposits", "first_trades", "active_clients", "volume"],
        "metric",
    ),
    **dict.fromkeys(["revshare", "turnover", "cpa"], "plan_type"),
    **dict.fromkeys(["best", "worst", "ranking"], "order"),
    **dict.fromkeys(["pending", "failed", "credited"], "payout_status"),
    **dict.fromkeys(["payout", "payment"], "pay"),
    **dict.fromkeys(["link", "campaign"], "source"),
    **dict.fromkeys(["method", "advice", "improvement"], "help"),
    **dict.fromkeys(["comparison", "trend"], "contrast"),
    **dict.fromkeys(["@link", "@platform"], "filter"),
    **dict.fromkeys(["market", "trade_action", "trading_jargon"], "trading"),
    "@previous": "@period",
}
BROADER_CONCEPT_WEIGHT = 0.8
WORD_WEIGHT = 0.9
WORD_IN_CONCEPT_WEIGHT = 0.35
STOP_WORD_WEIGHT = 0.4
BIGRAM_WEIGHT = 0.4
PHRASING_WEIGHT = 0.3
UNKNOWN_WORD_WEIGHT = 0.7
NEIGHBOUR_WEIGHTS = (0.3, 0.15, 0.1)
CENTROID_WEIGHT = 0.45
TERM_WEIGHT_SHARE = 0.8
MIN_EXAMPLE_COUNT = 12
RANKING_CACHE_SIZE = 1024


@dataclass(frozen=True)
class IntentScore:
    """`score` orders intents. `similarity`, from 0 to 1, is how near the intent's examples are."""

    intent: str
    score: float
    similarity: float


class IntentRanker:
    """Scores an intent by cosine similarity to its nearest examples and to their centroid.

    Similarity cannot count a word against an intent, so term weights fitted to the same examples
    separate neighbours such as "what is CPA" and "my CPA last month".
    """

    def __init__(self, examples: Mapping[str, Sequence[Sequence[Term]]]) -> None:
        features = {
            intent: [_extract_features(terms) for terms in questions]
            for intent, questions in examples.items()
        }
        self.weights = _compute_feature_weights(features)
        self.max_weight = max(self.weights.values())
        self.example_intents: list[str] = []
        self.example_postings: dict[str, list[tuple[int, float]]] = defaultdict(list)
        self.centroid_postings: dict[str, list[tuple[str, float]]] = defaultdict(list)
        for intent, questions in features.items():
            self._add_intent(intent, [self._create_vector(question) for question in questions])
        # Repeating the examples of a small intent keeps the large intents from outweighing it.
        self.term_weights = fit_term_weights(
            [
                (intent, _create_phrasing_vector(item))
                for intent, items in examples.items()
                for item in [*items] * math.ceil(MIN_EXAMPLE_COUNT / len(items))
            ]
        )
        # Every question replays the ones before it, so most rankings are repeats.
        self.rank_intents = lru_cache(RANKING_CACHE_SIZE)(self._compute_ranking)

    def _compute_ranking(self, terms: tuple[Term, ...]) -> list[IntentScore]:
        features = _extract_features(terms)
        margins = sum_term_weights(self.term_weights, _create_phrasing_vector(terms))
        ranking = [
            IntentScore(intent, similarity + TERM_WEIGHT_SHARE * margins[intent], similarity)
            for intent, similarity in self._measure_similarities(features).items()
        ]
        return _sort_ranking(ranking)

    def _measure_similarities(self, features: Vector) -> Vector:
        similarities: dict[int, float] = defaultdict(float)
        scores: dict[str, float] = defaultdict(float)
        for feature, value in self._create_vector(features).items():
            for index, example_value in self.example_postings.get(feature, ()):
                similarities[index] += value * example_value
            for intent, centroid_value in self.centroid_postings.get(feature, ()):
                scores[intent] += CENTROID_WEIGHT * value * centroid_value
        neighbour_counts: Counter[str] = Counter()
        for index in sorted(similarities, key=similarities.__getitem__, reverse=True):
            intent = self.example_intents[index]
            if neighbour_counts[intent] < len(NEIGHBOUR_WEIGHTS):
                scores[intent] += NEIGHBOUR_WEIGHTS[neighbour_counts[intent]] * similarities[index]
                neighbour_counts[intent] += 1
        return scores

    def _add_intent(self, intent: str, vectors: list[Vector]) -> None:
        centroid: Vector = defaultdict(float)
        for vector in vectors:
            for feature, value in vector.items():
                self.example_postings[feature].append((len(self.example_intents), value))
                centroid[feature] += value
            self.example_intents.append(intent)
        for feature, value in _normalize(centroid).items():
            self.centroid_postings[feature].append((intent, value))

    def _create_vector(self, features: Vector) -> Vector:
        """A word that no example has lowers every similarity, which keeps off-topic text out."""
        unknown_weight = UNKNOWN_WORD_WEIGHT * self.max_weight
        return _normalize(
            {
                feature: value * self.weights.get(feature, unknown_weight)
                for feature, value in features.items()
                if feature in self.weights or " " not in feature
            }
        )


def average_rankings(rankings: Sequence[Sequence[IntentScore]]) -> list[IntentScore]:
    """Return each intent's mean score and its highest similarity."""
    scores: Vector = defaultdict(float)
    similarities: Vector = defaultdict(float)
    for item in chain.from_iterable(rankings):
        scores[item.intent] += item.score / len(rankings)
        similarities[item.intent] = max(similarities[item.intent], item.similarity)
    return _sort_ranking(IntentScore(key, scores[key], similarities[key]) for key in scores)


def _sort_ranking(ranking: Iterable[IntentScore]) -> list[IntentScore]:
    return sorted(ranking, key=lambda item: (-item.score, item.intent))


def _extract_features(terms: Sequence[Term]) -> Vector:
    features: Vector = {}
    sequence = []
    for term in terms:
        stem = "_".join("0" if word[0].isdigit() else stem_word(word) for word in term.text.split())
        if term.concept:
            features[stem] = WORD_IN_CONCEPT_WEIGHT
            features[f"#{term.concept}"] = 1
            if broader_concept := BROADER_CONCEPTS.get(term.concept):
                features[f"#{broader_concept}"] = BROADER_CONCEPT_WEIGHT
            sequence.append(f"#{BROADER_CONCEPTS.get(term.concept, term.concept)}")
        elif term.text in STOP_WORDS:
            features[stem] = STOP_WORD_WEIGHT
            # "What is my ..." asks for a figure, and "what is a ..." for a definition.
            sequence += [stem] * (stem in ("my", "a"))
        else:
            features[stem] = WORD_WEIGHT
            sequence.append(stem)
    return features | {" ".join(pair): BIGRAM_WEIGHT for pair in pairwise(["^", *sequence, "$"])}


def _create_phrasing_vector(terms: Sequence[Term]) -> Vector:
    """Add the pairs with stop words, which separate "did I earn" from "did he earn"."""
    sequence = ["^", *(term.concept or term.text for term in terms)]
    pairs = {" ~ ".join(pair): PHRASING_WEIGHT for pair in pairwise(sequence)}
    return _normalize(_extract_features(terms) | pairs)


def _compute_feature_weights(features: Mapping[str, list[Vector]]) -> Vector:
    """Return an inverse document frequency in which each intent is one document.

    The frequency is the perplexity of the feature's spread over intents, so that a stray use
    under a second intent hardly lowers its weight.
    """
    shares: dict[str, Vector] = defaultdict(lambda: defaultdict(float))
    for intent, questions in features.items():
        for question in questions:
            for feature in question:
                shares[feature][intent] += 1 / len(questions)
    weights = {}
    for feature, shares_by_intent in shares.items():
        total = sum(shares_by_intent.values())
        entropy = -sum(item / total * math.log(item / total) for item in shares_by_intent.values())
        weights[feature] = 1 + math.log(len(features)) - entropy
    return weights


def _normalize(vector: Vector) -> Vector:
    length = math.hypot(*vector.values()) or 1
    return {feature: value / length for feature, value in vector.items()}
