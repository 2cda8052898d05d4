"""Checks a model's sentences before the partner sees them."""

import re
from decimal import Decimal

_MONTH = r"(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]{0,6}"
_DAY = r"\d\d?(?:st|nd|rd|th)?"
# Numbers that are not figures: dates, lengths of periods, list markers and addresses.
NON_FIGURE_PATTERN = re.compile(
    rf"(?<![\d.,$€£¥])(?:{_DAY} ?(?:–|-|to) ?)?{_DAY} {_MONTH}(?: \d{{4}})?\b"
    rf"|\b{_MONTH} (?:\d{{4}}|{_DAY}(?:, \d{{4}})?)\b"
    r"|\b\d{4}-\d\d-\d\d\b|\b(?:last|past) \d+ (?:days|months)|^\d\. |https?://\S+",
    re.MULTILINE,
)
FIGURE_PATTERN = re.compile(
    r"(?<![\w.,])(?P<symbol>[$€£¥])?(?P<number>\d+(?:,\d{3})*(?:\.\d+)?)"
    r"(?P<unit>%|[kKmM]\b| (?:USD|EUR|GBP|JPY)\b)?"
)
SYMBOL_BY_UNIT = {" USD": "$", " EUR": "€", " GBP": "£", " JPY": "¥"}
FORBIDDEN_CLAIM_PATTERN = re.compile(
    r"\byou(?:'ll|’ll| will| are (?:sure|going|guaranteed) to)(?: \w+){0,2} (?:earn|make|profit)\b"
    r"|\bguaranteed (?:profit|income|earning|return|commission)|\brisk[- ]free\b"
    r"|\b(?:should|recommend|suggest|time to|consider)(?: \w+){0,2} (?:buy|sell|short|go long)"
    r"|\b(?:price|market|gold|bitcoin|dollar)(?: \w+){0,3} (?:will|likely to) (?:rise|fall|drop|go)"
    r"|\b(?:offer|give|promise)(?: \w+){0,5} (?:bonus|cashback|rebate)",
    re.IGNORECASE,
)
NEGATION_PATTERN = re.compile(r"\b(?:not|never|no|cannot)\b|n['’]t\b", re.IGNORECASE)
SENTENCE_END_PATTERN = re.compile(r"(?<!\b\d)[.!?][”\"*]*\s+|\n+")


def extract_figures(text: str) -> set[str]:
    """Return each number with its currency or percent sign, in one spelling: `$1200.5`."""
    figures = set()
    for match in FIGURE_PATTERN.finditer(NON_FIGURE_PATTERN.sub(" ", text)):
        number = Decimal(match["number"].replace(",", ""))
        digits = f"{number:f}".rstrip("0").rstrip(".") if "." in f"{number:f}" else f"{number:f}"
        unit = match["unit"] or ""
        symbol = match["symbol"] or SYMBOL_BY_UNIT.get(unit, "")
        figures.add(f"{symbol}{digits}{'' if unit in SYMBOL_BY_UNIT else unit}")
    return figures


def split_sentences(text: str) -> tuple[list[str], str]:
    """Return the complete sentences and lines of `text`, and the unfinished rest."""
    sentences = []
    start = 0
    for match in SENTENCE_END_PATTERN.finditer(text):
        sentences.append(text[start : match.end()])
        start = match.end()
    return sentences, text[start:]


def is_acceptable(sentence: str, grounded_figures: set[str]) -> bool:
    """Refuse a figure that no tool returned, a promise, a trade call or a bonus offer."""
    claim = FORBIDDEN_CLAIM_PATTERN.search(sentence)
    if claim and not NEGATION_PATTERN.search(sentence[: claim.end()]):
        return False
    return extract_figures(sentence) <= grounded_figures


def simplify_markup(sentence: str) -> str:
    """Reduce Markdown to the markup that the app draws. A link keeps only its text."""
    sentence = re.sub(r"^#{1,6} +(.+)", r"**\1**", sentence)
    sentence = re.sub(r"^ *[*•+] +", "- ", sentence)
    return re.sub(r"!?\[([^\]]*)\]\([^)]*\)", r"\1", sentence).replace("`", "")
