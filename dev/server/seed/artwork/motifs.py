"""Illustrations for the right half of a content image, centred on (900, 300)."""

import math

from dev.server.seed.artwork.canvas import WHITE, Canvas, interpolate_curve, with_opacity

GLASS = with_opacity(WHITE, 0.16)
PLACEHOLDER = "#DDE3EE"


def draw_candles(canvas: Canvas) -> None:
    accent = canvas.palette.accent
    candles = [(400, 490, WHITE), (290, 420, WHITE), (300, 370, accent), (190, 340, WHITE)]
    for index, (top, bottom, color) in enumerate([*candles, (100, 230, WHITE)]):
        canvas.draw_candle(720 + index * 95, top, bottom, 58, color)


def draw_spread(canvas: Canvas) -> None:
    dark, accent = canvas.palette.dark, canvas.palette.accent
    for left, top, label, price, color in [
        (760, 70, "BUY", "1.0852", WHITE),
        (680, 370, "SELL", "1.0850", accent),
    ]:
        canvas.draw_card((left, top, left + 370, top + 160), color)
        canvas.draw_text((left + 36, top + 42), label, 26, dark)
        canvas.draw_text((left + 36, top + 104), price, 76, dark, weight="ExtraBold")
    canvas.draw_line([(905, 252), (905, 348)], WHITE, 8)
    canvas.draw_line([(883, 274), (905, 252), (927, 274)], WHITE, 8)
    canvas.draw_line([(883, 326), (905, 348), (927, 326)], WHITE, 8)


def draw_identity_card(canvas: Canvas) -> None:
    dark, bright = canvas.palette.dark, canvas.palette.bright
    canvas.draw_box((730, 120, 1140, 390), GLASS, 32)
    canvas.draw_card((680, 170, 1100, 450), radius=32)
    canvas.draw_box((716, 210, 856, 380), with_opacity(bright, 0.16), 20)
    canvas.draw_circle((786, 274), 34, bright)
    canvas.draw_arc((786, 380), 58, bright, 58, (180, 360))
    canvas.draw_box((886, 222, 1056, 246), dark, 12)
    for top, right in [(274, 1030), (314, 990), (354, 1010)]:
        canvas.draw_box((886, top, right, top + 16), PLACEHOLDER, 8)
    canvas.draw_check((1080, 440), 68, canvas.palette.accent, dark)


def draw_checklist(canvas: Canvas) -> None:
    dark, accent = canvas.palette.dark, canvas.palette.accent
    for index, (left, length) in enumerate([(690, 240), (730, 190), (690, 220)]):
        top = 96 + index * 144
        canvas.draw_card((left, top, left + 410, top + 120))
        canvas.draw_check((left + 64, top + 60), 34, accent, dark)
        canvas.draw_box((left + 124, top + 34, left + 124 + length, top + 54), dark, 10)
        canvas.draw_box((left + 124, top + 70, left + 60 + length, top + 86), PLACEHOLDER, 8)


def draw_stop_loss(canvas: Canvas) -> None:
    dark, accent = canvas.palette.dark, canvas.palette.accent
    prices = [(680, 290), (750, 190), (810, 250), (880, 130), (960, 310), (1010, 260), (1090, 420)]
    curve = interpolate_curve(prices)
    canvas.draw_polygon([*curve, (680, 420)], GLASS)
    canvas.draw_dashes(680, 1150, 420, accent)
    canvas.draw_line(curve, WHITE, 12)
    canvas.draw_circle((1090, 420), 40, with_opacity(accent, 0.35))
    canvas.draw_circle((1090, 420), 20, accent)
    canvas.draw_card((680, 448, 860, 516), accent, 34)
    canvas.draw_text((770, 481), "STOP", 34, dark, "mm", "ExtraBold")


def draw_demo_phone(canvas: Canvas) -> None:
    dark, bright, accent = canvas.palette.dark, canvas.palette.bright, canvas.palette.accent
    canvas.draw_card((760, 70, 1070, 680), dark, 52)
    canvas.draw_box((772, 82, 1058, 680), WHITE, 42)
    canvas.draw_box((875, 98, 955, 118), dark, 10)
    canvas.draw_text((802, 190), "10,000", 62, dark, weight="ExtraBold")
    canvas.draw_box((804, 238, 930, 254), PLACEHOLDER, 8)
    curve = interpolate_curve([(802, 400), (850, 340), (900, 390), (965, 310), (1028, 350)])
    canvas.draw_polygon([*curve, (1028, 470), (802, 470)], with_opacity(bright, 0.14))
    canvas.draw_line(curve, bright, 8)
    canvas.draw_box((802, 500, 908, 556), bright, 28)
    canvas.draw_box((922, 500, 1028, 556), dark, 28)
    canvas.draw_card((980, 236, 1156, 300), accent, 32)
    canvas.draw_text((1068, 267), "DEMO", 32, dark, "mm", "ExtraBold")


def draw_lever(canvas: Canvas) -> None:
    dark, accent = canvas.palette.dark, canvas.palette.accent
    canvas.draw_polygon([(960, 398), (900, 510), (1020, 510)], with_opacity(WHITE, 0.45))
    canvas.draw_line([(690, 450), (1130, 362)], WHITE, 18)
    canvas.draw_circle((730, 388), 44, WHITE)
    canvas.draw_text((730, 387), "1", 44, dark, "mm", "ExtraBold")
    canvas.draw_circle((1010, 250), 124, accent)
    canvas.draw_text((1010, 247), "×30", 88, dark, "mm", "ExtraBold")


def draw_wallet(canvas: Canvas) -> None:
    dark, bright, accent = canvas.palette.dark, canvas.palette.bright, canvas.palette.accent
    canvas.draw_card((770, 120, 1060, 320), with_opacity(WHITE, 0.35))
    canvas.draw_card((730, 170, 1020, 360), accent)
    canvas.draw_box((760, 198, 816, 236), with_opacity(dark, 0.35), 8)
    canvas.draw_card((690, 256, 1090, 500), radius=40)
    canvas.draw_dashes(726, 1060, 290, PLACEHOLDER)
    canvas.draw_card((970, 340, 1120, 430), dark, 45)
    canvas.draw_circle((1016, 385), 18, accent)
    canvas.draw_line([(770, 430), (770, 350)], bright, 12)
    canvas.draw_line([(744, 374), (770, 348), (796, 374)], bright, 12)
    canvas.draw_line([(846, 348), (846, 428)], dark, 12)
    canvas.draw_line([(820, 404), (846, 430), (872, 404)], dark, 12)


def draw_risk_gauge(canvas: Canvas) -> None:
    canvas.draw_arc((900, 300), 210, with_opacity(WHITE, 0.28), 56, (-76, 266))
    canvas.draw_arc((900, 300), 232, canvas.palette.accent, 100, (-90, -80))
    canvas.draw_text((900, 296), "1%", 132, WHITE, "mm", "ExtraBold")


def draw_clock(canvas: Canvas) -> None:
    dark, accent = canvas.palette.dark, canvas.palette.accent
    canvas.draw_arc((900, 300), 240, accent, 20, (200, 340))
    canvas.draw_arc((900, 300), 210, WHITE, 20, (290, 70))
    canvas.draw_arc((900, 300), 240, with_opacity(WHITE, 0.45), 20, (30, 170))
    canvas.draw_card((735, 135, 1065, 465), radius=165)
    for hour in range(12):
        angle = hour * math.tau / 12
        center = (900 + 135 * math.cos(angle), 300 + 135 * math.sin(angle))
        canvas.draw_circle(center, 7, PLACEHOLDER if hour % 3 else dark)
    canvas.draw_line([(835, 262), (900, 300), (984, 222)], dark, 14)
    canvas.draw_circle((900, 300), 17, canvas.palette.bright)


def draw_shield(canvas: Canvas) -> None:
    dark, accent = canvas.palette.dark, canvas.palette.accent
    angles = [step * math.pi / 60 for step in range(31)]
    right_side = [
        *interpolate_curve([(0, -215), (180, -150)]),
        *((180 * math.cos(angle) ** 1.25, 230 * math.sin(angle)) for angle in angles[:-1]),
        (0, 232),
    ]
    outline = [*right_side, *((-x, y) for x, y in reversed(right_side))]
    for scale, color in [(1.16, GLASS), (1, WHITE)]:
        canvas.draw_polygon([(900 + x * scale, 296 + y * scale) for x, y in outline], color)
    canvas.draw_check((900, 286), 92, accent, dark)


def draw_calendar(canvas: Canvas) -> None:
    dark, bright, accent = canvas.palette.dark, canvas.palette.bright, canvas.palette.accent
    canvas.draw_card((700, 120, 1100, 500), radius=36)
    canvas.draw_box((724, 144, 1076, 214), dark, 20)
    for x in (800, 1000):
        canvas.draw_box((x - 12, 88, x + 12, 168), accent, 12)
    for index in range(15):
        left, top = 728 + index % 5 * 72, 244 + index // 5 * 80
        color = {3: bright, 6: accent, 14: bright}.get(index, PLACEHOLDER)
        canvas.draw_box((left, top, left + 56, top + 62), color, 14)


def draw_conversation(canvas: Canvas) -> None:
    dark, accent = canvas.palette.dark, canvas.palette.accent
    canvas.draw_card((690, 100, 980, 300), radius=48)
    canvas.draw_polygon([(740, 296), (740, 352), (806, 296)], WHITE)
    canvas.draw_text((835, 198), "?", 150, dark, "mm", "ExtraBold")
    canvas.draw_card((850, 320, 1130, 470), accent, 48)
    canvas.draw_polygon([(1080, 466), (1080, 520), (1016, 466)], accent)
    for x in (924, 990, 1056):
        canvas.draw_circle((x, 395), 18, dark)


def draw_gold_bars(canvas: Canvas) -> None:
    for x, y in [(680, 370), (915, 370), (798, 246)]:
        canvas.draw_polygon(
            [(x + 44, y), (x + 181, y), (x + 205, y + 30), (x + 20, y + 30)], "#FFF3C4"
        )
        front = [(x + 20, y + 30), (x + 205, y + 30), (x + 225, y + 116), (x, y + 116)]
        canvas.draw_polygon(front, canvas.palette.accent)
        canvas.draw_text((x + 112, y + 73), "XAU", 36, "#A66A08", "mm", "ExtraBold")
    for x, y, size in [(1070, 190, 56), (760, 170, 34), (990, 104, 22)]:
        radii = [size, size / 4] * 4
        star = [
            (x + radius * math.cos(index * math.pi / 4), y + radius * math.sin(index * math.pi / 4))
            for index, radius in enumerate(radii)
        ]
        canvas.draw_polygon(star, WHITE)
