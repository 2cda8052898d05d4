"""Finds the partner's own names in a question: links, platforms and sub-partners."""

from collections.abc import Callable, Hashable, Iterable, Mapping, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from apps.assistant.retrieval.dates import DATE_WORDS
from apps.assistant.retrieval.lexicon import STOP_WORDS, find_concept, split_words, stem_word

Key = TypeVar("Key", bound=Hashable)

CHANNEL_CONCEPTS = {"social_media", "group_chat", "website", "paid_ads", "teaching"}
# Concepts that can also be a link's name, as in "clicks from the meetup".
LABEL_CONCEPTS = {
    *(None, "event", "tier_name", "content", "promotion"),
    *("market", "trade_action", "trading_jargon", "relation", "country"),
}
NAME_CONCEPTS = LABEL_CONCEPTS | CHANNEL_CONCEPTS
SOURCE_PREPOSITIONS = {"from", "via", "through", "on", "for", "of", "vs", "versus", "about"}
DETERMINERS = {"my", "the", "our", "that"}
FIGURE_CONCEPTS = {
    *("earnings", "clicks", "signups", "kyc", "deposits", "first_trades", "volume"),
    *("conversion", "funnel", "figures", "comparison"),
}


@dataclass(frozen=True)
class Mention(Generic[Key]):
    """The words from `start` to before `end`, and every row that they can mean.

    A mention that is not certain may be an ordinary word, as in "tips for YouTube".
    """

    start: int
    end: int
    keys: tuple[Key, ...]
    is_certain: bool


class NameMatcher(Generic[Key]):
    def __init__(self, names: Mapping[Key, Iterable[str]], nouns: Iterable[str]) -> None:
        """`names` has each row's names, the main one first. `nouns` mark a name: "gold link"."""
        self.nouns = {stem_word(noun) for noun in nouns}
        words = {key: [split_words(name) for name in texts] for key, texts in names.items()}
        self.words = {word for lists in words.values() for items in lists for word in items}
        self.stems = {
            key: [[*map(stem_word, items)] for items in lists] for key, lists in words.items()
        }
        self.main_stems = {key: lists[0] for key, lists in self.stems.items()}
        self.keys_by_stem: dict[str, set[Key]] = {}
        for key, lists in words.items():
            for word in (word for items in lists for word in items):
                self.keys_by_stem.setdefault(stem_word(word), set()).add(key)

    def find_mentions(
        self, words: Sequence[str], is_known: Callable[[str], bool]
    ) -> list[Mention[Key]]:
        """`is_known` tells whether a word is in the general vocabulary."""
        stems = [stem_word(word) for word in words]
        mentions = []
        start = 0
        while start < len(words):
            mention = self._match_longest(words, stems, start, is_known)
            if mention:
                mentions.append(mention)
            start = mention.end if mention else start + 1
        return mentions

    def _match_longest(
        self, words: Sequence[str], stems: list[str], start: int, is_known: Callable[[str], bool]
    ) -> Mention[Key] | None:
        end, keys = start, set(self.keys_by_stem.get(stems[start], ()))
        while end < len(words) and (remaining := keys & self.keys_by_stem.get(stems[end], set())):
            end, keys = end + 1, remaining
        exact_keys = [key for key in keys if self.main_stems[key] == stems[start:end]]
        if not exact_keys and (end == start or words[start] in STOP_WORDS):
            return None
        name_words = [
            word
            for word in words[start:end]
            if word not in STOP_WORDS and stem_word(word) not in self.nouns
        ]
        has_noun = bool(self.nouns & {*stems[start + 1 : end + 1]})
        is_distinctive = any(_can_be_name(word) for word in name_words)
        is_certain = bool(name_words) and (
            (has_noun and (is_distinctive or bool(exact_keys) or name_words[0] in DATE_WORDS))
            or (bool(exact_keys) and end - start > 1 and not {*name_words} & DATE_WORDS)
            or (bool(exact_keys) and end - start > 1 and is_distinctive)
        )
        # Part of a label can name a link. Part of a campaign tag is too weak.
        is_name = any(
            {*stems[start:end]} <= {*self.main_stems[key]} or stems[start:end] in self.stems[key]
            for key in keys
        )
        is_likely = (
            is_distinctive
            and is_name
            and (
                len(name_words) > 1
                or not is_known(name_words[0])
                or find_concept(name_words[0]) in CHANNEL_CONCEPTS
                or _is_used_as_source(words, start, end)
            )
        )
        if not is_certain and not is_likely:
            return None
        ordered_keys = tuple(key for key in self.main_stems if key in (exact_keys or keys))
        has_trailing_noun = end < len(words) and stems[end] in self.nouns
        return Mention(start, end + has_trailing_noun, ordered_keys, is_certain)


def mask_mentions(words: Sequence[str], mentions: Iterable[Mention[Key]], mask: str) -> list[str]:
    masked_words = list(words)
    for mention in sorted(mentions, key=lambda item: -item.start):
        masked_words[mention.start : mention.end] = [mask]
    return masked_words


def list_keys(mentions: Iterable[Mention[Key]]) -> tuple[Key, ...]:
    return tuple(dict.fromkeys(key for mention in mentions for key in mention.keys))


def _can_be_name(word: str) -> bool:
    is_number = word.isdigit()
    return word not in DATE_WORDS and not is_number and find_concept(word) in NAME_CONCEPTS


def _is_used_as_source(words: Sequence[str], start: int, end: int) -> bool:
    preceding_words = [word for word in words[:start] if word not in DETERMINERS]
    return bool(SOURCE_PREPOSITIONS & {*preceding_words[-1:]}) or any(
        find_concept(word) in FIGURE_CONCEPTS for word in words[end : end + 1]
    )
