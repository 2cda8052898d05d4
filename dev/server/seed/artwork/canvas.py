"""A drawing surface of 1200 by 600 points. Pillow does not antialias shapes, so it supersamples."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from io import BytesIO
from itertools import pairwise
from pathlib import Path

from django.core.files.base import ContentFile
from PIL import Image, ImageChops, ImageColor, ImageDraw, ImageFilter, ImageFont

WIDTH, HEIGHT = 1200, 600
SCALE = 2
FONT_DIRECTORY = Path(__file__).resolve().parents[4] / "assets" / "fonts"
WHITE = "#FFFFFF"

Point = tuple[float, float]
Box = tuple[float, float, float, float]
Color = str | tuple[int, ...]


@dataclass(frozen=True)
class Palette:
    dark: str
    bright: str
    accent: str


def with_opacity(color: str, opacity: float) -> Color:
    return (*ImageColor.getrgb(color), round(255 * opacity))


def interpolate_curve(points: Sequence[Point], step_count: int = 16) -> list[Point]:
    """Join `points` with smoothstep segments, which are level at each point."""
    curve = []
    for (x0, y0), (x1, y1) in pairwise(points):
        for step in range(step_count):
            t = step / step_count
            curve.append((x0 + (x1 - x0) * t, y0 + (y1 - y0) * t * t * (3 - 2 * t)))
    return [*curve, points[-1]]


@cache
def _load_font(weight: str, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / f"NotoSans-{weight}.ttf", size * SCALE)


def _scale(values: Sequence[float]) -> list[float]:
    return [value * SCALE for value in values]


def _create_background(palette: Palette) -> Image.Image:
    size = (WIDTH // 8, HEIGHT // 8)
    gradient = Image.linear_gradient("L")
    horizontal, vertical = gradient.rotate(90).resize(size), gradient.resize(size)
    mask = ImageChops.blend(horizontal, vertical, 0.3)
    bright, dark = (Image.new("RGB", size, color) for color in (palette.bright, palette.dark))
    background = Image.composite(bright, dark, mask)
    return background.resize((WIDTH * SCALE, HEIGHT * SCALE), Image.Resampling.BILINEAR)


class Canvas:
    def __init__(self, palette: Palette) -> None:
        self.palette = palette
        self._image = _create_background(palette)
        self._draw = ImageDraw.Draw(self._image, "RGBA")

    def draw_box(self, box: Box, color: Color, radius: float = 24) -> None:
        self._draw.rounded_rectangle(_scale(box), radius * SCALE, color)

    def draw_card(self, box: Box, color: Color = WHITE, radius: float = 28) -> None:
        """Draw a box above a soft shadow."""
        left, top, right, bottom = (value / 4 for value in box)
        mask = Image.new("L", (WIDTH // 4, HEIGHT // 4))
        ImageDraw.Draw(mask).rounded_rectangle((left, top + 5, right, bottom + 5), radius / 4, 120)
        mask = mask.filter(ImageFilter.GaussianBlur(5))
        if bounds := mask.getbbox():
            factor = 4 * SCALE
            shadow = mask.crop(bounds)
            size = (shadow.width * factor, shadow.height * factor)
            origin = (bounds[0] * factor, bounds[1] * factor)
            self._image.paste(
                self.palette.dark, origin, shadow.resize(size, Image.Resampling.BILINEAR)
            )
        self.draw_box(box, color, radius)

    def draw_circle(self, center: Point, radius: float, color: Color) -> None:
        self._draw.circle(_scale(center), radius * SCALE, color)

    def draw_arc(
        self, center: Point, radius: float, color: Color, width: int, angles: Point = (0, 360)
    ) -> None:
        """`angles` are degrees, clockwise from three o'clock."""
        x, y = center
        box = _scale((x - radius, y - radius, x + radius, y + radius))
        self._draw.arc(box, *angles, color, width * SCALE)

    def draw_polygon(self, points: Sequence[Point], color: Color) -> None:
        self._draw.polygon([tuple(_scale(point)) for point in points], color)

    def draw_line(self, points: Sequence[Point], color: Color, width: int) -> None:
        """Draw a line with round caps and joins. A translucent `color` darkens at the joins."""
        self._draw.line([tuple(_scale(point)) for point in points], color, width * SCALE)
        for point in points:
            self.draw_circle(point, width / 2 - 0.25, color)

    def draw_dashes(self, left: int, right: int, y: float, color: Color) -> None:
        for x in range(left, right, 26):
            self.draw_box((x, y - 2, x + 14, y + 2), color, 2)

    def draw_text(
        self,
        at: Point,
        text: str,
        size: int,
        color: Color,
        anchor: str = "lm",
        weight: str = "Bold",
    ) -> None:
        x, y = _scale(at)
        self._draw.text((x, y), text, color, _load_font(weight, size), anchor)

    def draw_check(self, center: Point, radius: float, color: Color, mark_color: Color) -> None:
        x, y = center
        self.draw_circle(center, radius, color)
        offsets = [(-0.4, 0.02), (-0.12, 0.32), (0.42, -0.28)]
        mark = [(x + dx * radius, y + dy * radius) for dx, dy in offsets]
        self.draw_line(mark, mark_color, round(radius / 4.5))

    def draw_candle(self, x: float, top: float, bottom: float, width: float, color: Color) -> None:
        wick = width * 0.6
        self.draw_line([(x, top - wick), (x, bottom + wick)], color, max(2, round(width / 9)))
        self.draw_box((x - width / 2, top, x + width / 2, bottom), color, width / 5)

    def encode(self, crop: Box | None = None) -> "ContentFile[bytes]":
        output = BytesIO()
        self._image.reduce(SCALE).crop(crop).save(output, "JPEG", quality=90, subsampling=0)
        return ContentFile(output.getvalue(), name="artwork.jpeg")
