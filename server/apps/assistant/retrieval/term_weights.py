"""Fits a weight for each term and intent, by passive-aggressive updates over the examples."""

import heapq
from collections import defaultdict
from random import Random

EPOCH_COUNT = 5
RIVAL_COUNT = 3
TARGET_MARGIN = 1
MAX_STEP = 0.5

Vector = dict[str, float]
TermWeights = dict[str, Vector]


def fit_term_weights(examples: list[tuple[str, Vector]]) -> TermWeights:
    """`examples` pairs an intent with a unit vector. The same input gives the same weights."""
    weights: TermWeights = defaultdict(lambda: defaultdict(float))
    random = Random(0)
    for _ in range(EPOCH_COUNT):
        for intent, vector in random.sample(examples, len(examples)):
            scores = sum_term_weights(weights, vector)
            own_score = scores.pop(intent, 0)
            # The empty name is a rival while no other intent has a weight for these terms.
            for rival in heapq.nlargest(RIVAL_COUNT, scores, key=scores.__getitem__) or [""]:
                loss = TARGET_MARGIN - own_score + scores[rival]
                if loss > 0:
                    step = min(MAX_STEP, loss / 2) / RIVAL_COUNT
                    for feature, value in vector.items():
                        weights[feature][intent] += step * value
                        weights[feature][rival] -= step * value
    return weights


def sum_term_weights(weights: TermWeights, vector: Vector) -> Vector:
    scores: Vector = defaultdict(float)
    for feature, value in vector.items():
        for intent, weight in weights.get(feature, {}).items():
            scores[intent] += weight * value
    return scores
