"""Corrects typing errors against a vocabulary, and leaves other unknown words alone."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from functools import cache

from apps.assistant.retrieval.lexicon import stem_word

MIN_CORRECTED_LENGTH = 4
MAX_CORRECTED_LENGTH = 20
MIN_SPLIT_FREQUENCY = 25
KEYBOARD_ROWS = ("qwertyuiop", "asdfghjkl", "zxcvbnm")
KEY_POSITIONS = {
    key: (row_index, column_index + row_index / 2)
    for row_index, row in enumerate(KEYBOARD_ROWS)
    for column_index, key in enumerate(row)
}
SIMILAR_SOUNDS = ("aeiouy", "cks", "sz")

DOUBLED_LETTER_COST = 0.4
TRANSPOSITION_COST = 0.6
OMISSION_COST = 0.8
LIKELY_SUBSTITUTION_COST = 1.0
INSERTION_COST = 1.0
SUBSTITUTION_COST = 1.6


class SpellingCorrector:
    def __init__(self, frequencies: Mapping[str, int]) -> None:
        """`frequencies` has the vocabulary; the more frequent of two equal candidates wins."""
        self.frequencies = frequencies
        self.stems = {stem_word(word) for word in frequencies}
        self.words_by_deletion: dict[str, set[str]] = defaultdict(set)
        for word in frequencies:
            for variant in _list_deletions(word):
                self.words_by_deletion[variant].add(word)

    def is_known(self, word: str) -> bool:
        return stem_word(word) in self.stems

    def correct_word(self, word: str, extra_words: Iterable[str] = ()) -> str:
        """`extra_words` extend the vocabulary for this call, such as the words of link labels."""
        is_correctable = (
            word.isalpha() and MIN_CORRECTED_LENGTH <= len(word) <= MAX_CORRECTED_LENGTH
        )
        if not is_correctable or word in self.frequencies or word in extra_words:
            return word
        if self.is_known(word):
            return word
        candidates = {item for item in extra_words if abs(len(item) - len(word)) <= 2}
        for variant in _list_deletions(word):
            candidates |= self.words_by_deletion.get(variant, set())
        # A different first letter is a different word, unless the first two are swapped.
        ranked_candidates = [
            (_measure_distance(word, item), -self.frequencies.get(item, 1), item)
            for item in candidates
            if item[0] == word[0] or item[:2] == word[1::-1]
        ]
        distance, _, candidate = min(ranked_candidates, default=(0, 0, word))
        if candidate != word and distance <= _get_max_distance(word):
            return candidate
        return self._split_joined_words(word)

    def _split_joined_words(self, word: str) -> str:
        """Return `last month` for `lastmonth`."""
        pairs = [(word[:index], word[index:]) for index in range(3, len(word) - 2)]
        known_pairs = [
            pair
            for pair in pairs
            if min(self.frequencies.get(p, 0) for p in pair) >= MIN_SPLIT_FREQUENCY
        ]
        return " ".join(known_pairs[0]) if known_pairs else word


def _get_max_distance(word: str) -> float:
    if len(word) == MIN_CORRECTED_LENGTH:
        return OMISSION_COST
    return 1.25 if len(word) < 8 else 2.0


def _list_deletions(word: str) -> set[str]:
    """Return `word` less up to two letters. Words within two edits share such a variant."""
    variants = {word}
    for _ in range(2):
        variants |= {item[:i] + item[i + 1 :] for item in variants for i in range(len(item))}
    return variants


@cache
def _get_substitution_cost(typed_letter: str, letter: str) -> float:
    if any(typed_letter in group and letter in group for group in SIMILAR_SOUNDS):
        return LIKELY_SUBSTITUTION_COST
    (row, column), (other_row, other_column) = KEY_POSITIONS[typed_letter], KEY_POSITIONS[letter]
    is_adjacent = abs(row - other_row) <= 1 and abs(column - other_column) <= 1
    return LIKELY_SUBSTITUTION_COST if is_adjacent else SUBSTITUTION_COST


def _measure_distance(typed: str, word: str) -> float:
    """Return the Damerau-Levenshtein distance, with the usual slips costing less."""
    costs = [[j * OMISSION_COST for j in range(len(word) + 1)]]
    for i, typed_letter in enumerate(typed, 1):
        row = [i * INSERTION_COST]
        insertion = DOUBLED_LETTER_COST if typed[i - 2 : i] == typed_letter * 2 else INSERTION_COST
        for j, letter in enumerate(word, 1):
            omission = DOUBLED_LETTER_COST if word[j - 2 : j] == letter * 2 else OMISSION_COST
            if typed_letter == letter:
                substitution = 0.0
            elif typed_letter in KEY_POSITIONS and letter in KEY_POSITIONS:
                substitution = _get_substitution_cost(typed_letter, letter)
            else:
                substitution = SUBSTITUTION_COST
            options = [
                costs[-1][j] + insertion,
                row[-1] + omission,
                costs[-1][j - 1] + substitution,
            ]
            if i > 1 and j > 1 and typed[i - 2 : i] == word[j - 2 : j][::-1]:
                options.append(costs[-2][j - 2] + TRANSPOSITION_COST)
            row.append(min(options))
        costs.append(row)
    return costs[-1][-1]
