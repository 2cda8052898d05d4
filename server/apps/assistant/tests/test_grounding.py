import pytest

from apps.assistant.responders.grounding import (
    extract_figures,
    is_acceptable,
    simplify_markup,
    split_sentences,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("**$1,200.50** and 1200.5 USD", {"$1200.5"}),
        ("22.3% of 570", {"22.3%", "570"}),
        ("0.00012345 BTC", {"0.00012345"}),
        ("about $2k", {"$2k"}),
        ("1. In the last 30 days (13 Dec 2026 – 11 Jan 2027) on MT5", set()),
        ("on January 5, 2027", set()),
        ("You had 12 marketing clicks", {"12"}),
    ],
)
def test_figures_are_extracted_in_one_spelling(text, expected):
    assert extract_figures(text) == expected


def test_decimal_point_and_list_marker_do_not_end_sentence():
    assert split_sentences("It is $1.50. Try:\n1. Post") == (["It is $1.50. ", "Try:\n"], "1. Post")


def test_prohibition_is_not_mistaken_for_offer():
    assert is_acceptable("Never offer clients a bonus.", set())


def test_bonus_offer_is_refused():
    assert not is_acceptable("Offer your followers a small bonus.", set())


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("## Summary\n", "**Summary**\n"),
        ("* One\n", "- One\n"),
        ("See [this](https://elsewhere.example).", "See this."),
    ],
)
def test_markdown_is_reduced_to_supported_markup(text, expected):
    assert simplify_markup(text) == expected
