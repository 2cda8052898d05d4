from collections.abc import Callable

from django.core.files.base import ContentFile

from apps.toolkit.models import AppLayout
from dev.server.seed.artwork.canvas import WHITE, Canvas, Palette, interpolate_curve, with_opacity
from dev.server.seed.artwork.motifs import PLACEHOLDER

BLUE = Palette("#0B1550", "#2447FF", "#7DF0D8")
TEAL = Palette("#05332F", "#0FAE9E", "#FFD66B")
VIOLET = Palette("#25105C", "#9457F7", "#FFD1F0")
CORAL = Palette("#5A1022", "#F2603D", "#FFE08A")
SKY = Palette("#062A4D", "#1495E0", "#C6F76B")
ROSE = Palette("#43093A", "#E0408C", "#FFE3A3")
SLATE = Palette("#0B1020", "#3B4A6E", "#FBC343")

HEADLINE_LINE_HEIGHT = 88
PHONE_WIDTH = 300


def draw_content_image(
    headline: str, palette: Palette, draw_motif: Callable[[Canvas], None]
) -> "ContentFile[bytes]":
    canvas = Canvas(palette)
    _draw_halo(canvas, 900)
    draw_motif(canvas)
    lines = headline.split("\n")
    top = 316 - (len(lines) - 1) * HEADLINE_LINE_HEIGHT / 2
    canvas.draw_box((66, top - 92, 146, top - 80), palette.accent, 6)
    for index, line in enumerate(lines):
        at = (62, top + index * HEADLINE_LINE_HEIGHT)
        canvas.draw_text(at, line, 76, WHITE, weight="ExtraBold")
    return canvas.encode()


def draw_template_image(layout: AppLayout, palette: Palette) -> "ContentFile[bytes]":
    """Draw three phones, with `layout` on the middle one."""
    canvas = Canvas(palette)
    _draw_halo(canvas, 600)
    left_layout, right_layout = (other for other in AppLayout if other != layout)
    for screen, left, top in [(left_layout, 110, 170), (right_layout, 790, 170), (layout, 450, 64)]:
        _draw_phone(canvas, left, top)
        SCREEN_PAINTERS[screen](canvas, left + 34, top + 130)
    return canvas.encode()


def draw_logo(initials: str) -> "ContentFile[bytes]":
    canvas = Canvas(CORAL)
    canvas.draw_text((600, 294), initials, 280, WHITE, "mm", "ExtraBold")
    return canvas.encode(crop=(300, 0, 900, 600))


def _draw_halo(canvas: Canvas, x: int) -> None:
    for radius in (290, 400, 520):
        canvas.draw_circle((x, 300), radius, with_opacity(WHITE, 0.04))


def _draw_phone(canvas: Canvas, left: int, top: int) -> None:
    dark = canvas.palette.dark
    canvas.draw_card((left, top, left + PHONE_WIDTH, 700), dark, 50)
    canvas.draw_box((left + 10, top + 10, left + PHONE_WIDTH - 10, 700), WHITE, 42)
    canvas.draw_box((left + 112, top + 24, left + 188, top + 44), dark, 10)
    canvas.draw_box((left + 34, top + 66, left + 74, top + 106), canvas.palette.bright, 12)
    canvas.draw_text((left + 86, top + 85), "Your brand", 24, dark)


def _draw_chart_screen(canvas: Canvas, left: int, top: int) -> None:
    dark, bright = canvas.palette.dark, canvas.palette.bright
    canvas.draw_text((left, top + 12), "EUR/USD", 18, "#5B6980")
    canvas.draw_text((left, top + 52), "1.0852", 48, dark, weight="ExtraBold")
    bodies = [(210, 250), (170, 225), (180, 210), (145, 205), (155, 190), (175, 215), (125, 185)]
    for index, (high, low) in enumerate(bodies):
        color = dark if index in (2, 4, 5) else bright
        canvas.draw_candle(left + 14 + index * 34, top + high, top + low, 22, color)
    for offset, label, color in [(0, "Sell", dark), (122, "Buy", bright)]:
        canvas.draw_box((left + offset, top + 310, left + offset + 110, top + 364), color, 27)
        canvas.draw_text((left + offset + 55, top + 336), label, 22, WHITE, "mm")


def _draw_watchlist_screen(canvas: Canvas, left: int, top: int) -> None:
    dark, bright = canvas.palette.dark, canvas.palette.bright
    for index, symbol in enumerate(["Gold", "EUR", "Oil", "GBP", "JPY"]):
        y = top + index * 78
        canvas.draw_box((left, y, left + 232, y + 66), "#F1F4FA", 16)
        canvas.draw_text((left + 16, y + 32), symbol, 22, dark)
        heights = [20 + (index * 11 + step * 17) % 29 for step in range(5)]
        points = [(left + 110 + step * 26, y + height) for step, height in enumerate(heights)]
        canvas.draw_line(interpolate_curve(points), bright, 4)


def _draw_portfolio_screen(canvas: Canvas, left: int, top: int) -> None:
    palette = canvas.palette
    shares = [(palette.bright, (-90, 96)), (palette.dark, (100, 200)), (PLACEHOLDER, (204, 266))]
    for index, (color, angles) in enumerate(shares):
        canvas.draw_arc((left + 116, top + 104), 100, color, 34, angles)
        y = top + 244 + index * 46
        canvas.draw_circle((left + 12, y), 12, color)
        canvas.draw_box((left + 38, y - 8, left + 150 - index * 20, y + 8), PLACEHOLDER, 8)
        canvas.draw_text((left + 232, y), f"{(52, 30, 18)[index]}%", 22, palette.dark, "rm")


SCREEN_PAINTERS = {
    AppLayout.CHART: _draw_chart_screen,
    AppLayout.WATCHLIST: _draw_watchlist_screen,
    AppLayout.PORTFOLIO: _draw_portfolio_screen,
}
