"""Reply text. Its only markup is `**bold**`, `- ` and `1. ` lists, and blank lines."""

from collections.abc import Iterable, Sequence
from datetime import timedelta
from decimal import Decimal

from apps.core.formatting import format_date, format_money
from apps.core.money import Money, round_amount
from apps.core.periods import ONE_DAY, Period, PeriodPreset, get_current_date

ZERO_WIDTH_SPACE = "\u200b"
PRESET_PHRASES = {
    PeriodPreset.THIS_MONTH: "this month",
    PeriodPreset.LAST_MONTH: "last month",
    PeriodPreset.THIS_YEAR: "this year",
    PeriodPreset.LAST_12_MONTHS: "in the last 12 months",
}


def escape_text(text: str) -> str:
    """Keep a label or note on one line, and keep its asterisks from forming markup."""
    return " ".join(text.split()).replace("*", f"{ZERO_WIDTH_SPACE}*{ZERO_WIDTH_SPACE}")


def quote_text(text: str) -> str:
    return f"“{escape_text(text)}”"


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def join_words(items: Iterable[str], conjunction: str = "and") -> str:
    *leading_items, last_item = items
    return f"{', '.join(leading_items)} {conjunction} {last_item}" if leading_items else last_item


def join_paragraphs(*paragraphs: str | None) -> str:
    return "\n\n".join(filter(None, paragraphs))


def format_list(heading: str, items: Iterable[str]) -> str:
    return "\n".join([heading, *(f"- {item}" for item in items)]).strip()


def format_numbered_list(heading: str, items: Iterable[str]) -> str:
    return "\n".join([heading, *(f"{number}. {item}" for number, item in enumerate(items, 1))])


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def format_percentage(percentage: float) -> str:
    """Match the app: one decimal place at most, and a partial figure is never 0% or 100%."""
    if 0 < percentage < 0.05:
        return "<0.1%"
    shown = Decimal(str(min(percentage, 99.9) if percentage < 100 else percentage))
    return f"{round_amount(shown, 1).normalize():,f}%"


def format_amounts(amounts: Sequence[Money], *, is_bold: bool = True) -> str:
    """List the currencies side by side, since they are never added up."""
    texts = [format_money(money) for money in amounts] or ["nothing"]
    return join_words(f"**{text}**" if is_bold else text for text in texts)


def format_date_range(period: Period) -> str:
    first_day, last_day = period.first_day, period.last_day
    if first_day == last_day:
        return format_date(first_day)
    if first_day.year != last_day.year:
        return f"{format_date(first_day)} – {format_date(last_day)}"
    if first_day.month != last_day.month:
        return f"{first_day.day} {first_day:%b} – {format_date(last_day)}"
    return f"{first_day.day}–{format_date(last_day)}"


def find_preset(period: Period) -> PeriodPreset | None:
    """Return the preset that covers the same days today."""
    presets = [preset for preset in PeriodPreset if Period.from_preset(preset) == period]
    # The month in progress can equal another preset: "this year" in January, "7 days" on the 7th.
    presets.sort(
        key=lambda preset: Period.from_preset(preset).is_calendar_month != period.is_calendar_month
    )
    return presets[0] if presets else None


def describe_period(period: Period) -> str:
    """Return an adverbial phrase that always has the dates, such as `today (5 Jan 2027)`."""
    dates = format_date_range(period)
    today = get_current_date()
    preset = find_preset(period)
    if preset in PRESET_PHRASES:
        return f"{PRESET_PHRASES[preset]} ({dates})"
    if period.day_count == 1:
        name = {today: "today", today - ONE_DAY: "yesterday"}.get(period.first_day)
        return f"{name} ({dates})" if name else f"on {dates}"
    monday = today - timedelta(days=today.weekday())
    if period == Period(monday - timedelta(days=7), monday - ONE_DAY):
        return f"last week ({dates})"
    if period == Period(monday, today) and preset is None:
        return f"this week ({dates})"
    if period.last_day == today:
        return f"in the last {period.day_count} days ({dates})"
    return f"over {dates}"
