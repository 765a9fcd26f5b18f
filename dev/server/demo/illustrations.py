"""Draws the demo stories' pictures, since the repository holds no photographs."""

import math
from collections.abc import Callable
from functools import cache
from io import BytesIO
from random import Random

from PIL import Image
from PIL.ImageDraw import Draw, ImageDraw

WIDTH, HEIGHT = 2000, 1400
# Pillow draws without antialiasing, so a picture is drawn large and reduced.
_REDUCTION_FACTOR = 2

_NAVY, _CREAM, _GREEN, _RED = "#2D3648", "#FDFBF7", "#46706C", "#C4574E"


def _get_circle_point(x: float, y: float, radius: float, turns: float) -> tuple[float, float]:
    return x + radius * math.cos(turns * math.tau), y + radius * math.sin(turns * math.tau)


def _draw_hills(draw: ImageDraw, sky: str, far_hill: str, near_hill: str) -> None:
    draw.rectangle((0, 0, WIDTH, HEIGHT), sky)
    draw.circle((1560, 400), 150, "#FFF4D6")
    draw.ellipse((-700, 620, 1300, 2000), far_hill)
    draw.ellipse((900, 720, 2700, 2000), far_hill)
    draw.ellipse((-900, 960, 2900, 2200), near_hill)


def _draw_plate(draw: ImageDraw, cloth: str, stripe: str) -> None:
    draw.rectangle((0, 0, WIDTH, HEIGHT), cloth)
    for offset in range(100, WIDTH, 200):
        draw.line((offset, 0, offset, HEIGHT), stripe, 70)
        draw.line((0, offset, WIDTH, offset), stripe, 70)
    draw.circle((1000, 700), 500, _CREAM)
    draw.circle((1000, 700), 472, outline=_GREEN, width=10)


def _draw_pie(draw: ImageDraw) -> None:
    _draw_plate(draw, "#FFE8DA", "#F8D3BE")
    draw.circle((1000, 700), 390, "#A9622F")
    strips = [(offset, math.sqrt(390**2 - offset**2)) for offset in range(-280, 281, 140)]
    for x, reach in strips:
        draw.line((1000 + x, 700 - reach, 1000 + x, 700 + reach), "#DFA55B", 70)
    for y, reach in strips:
        draw.line((1000 - reach, 700 + y, 1000 + reach, 700 + y), "#EDBD78", 70)
    for index in range(30):
        draw.circle(_get_circle_point(1000, 700, 385, index / 30), 50, "#E5B068", "#CF934A", 6)


def _draw_apple_pie(draw: ImageDraw) -> None:
    _draw_pie(draw)
    for x, y in [(290, 480), (380, 860), (1700, 830)]:
        draw.circle((x, y), 115, _RED)
        draw.circle((x - 45, y - 35), 22, "#DB8077")
        draw.ellipse((x, y - 140, x + 110, y - 90), _GREEN)


def _draw_dumplings(draw: ImageDraw) -> None:
    _draw_plate(draw, "#E0ECF3", "#CBDEEA")
    for x, y in [(1000, 700), *(_get_circle_point(1000, 700, 300, i / 7) for i in range(7))]:
        draw.circle((x, y), 112, "#F3E2C0", "#DDC497", 7)
        for index in range(12):
            draw.line([(x, y), _get_circle_point(x, y, 72, index / 12)], "#DDC497", 7)
        draw.circle((x, y), 20, "#F3E2C0", "#DDC497", 6)
    draw.circle((1720, 560), 140, _CREAM)
    draw.circle((1720, 560), 105, "#A9622F")


def _draw_bicycle(draw: ImageDraw) -> None:
    _draw_hills(draw, "#E0ECF3", "#B5D0C0", "#8FB39B")
    rear_hub, front_hub, crank = (700, 880), (1290, 880), (950, 880)
    saddle, stem = (870, 570), (1200, 590)
    for hub in (rear_hub, front_hub):
        for index in range(16):
            draw.line([hub, _get_circle_point(*hub, 180, index / 16)], _CREAM, 5)
        draw.circle(hub, 195, outline=_NAVY, width=28)
    draw.line([crank, saddle, rear_hub, crank, stem, (880, 610)], _RED, 28, joint="curve")
    draw.line([front_hub, (1170, 490)], _RED, 28)
    draw.line([(1175, 500), (1150, 450), (1060, 450)], _NAVY, 24, joint="curve")
    draw.rounded_rectangle((780, 520, 950, 568), 24, _NAVY)
    draw.circle(crank, 42, _NAVY)


def _draw_snow(draw: ImageDraw) -> None:
    _draw_hills(draw, "#8DA9C0", "#DDE8F0", _CREAM)
    draw.rectangle((720, 740, 1280, 1040), "#E9C9A4")
    draw.polygon([(670, 750), (1000, 480), (1330, 750)], "#A8435A")
    draw.rounded_rectangle((945, 850, 1055, 1040), 50, _NAVY, corners=(True, True, False, False))
    for x in (780, 1130):
        draw.rounded_rectangle((x, 820, x + 90, 940), 14, "#FFF4D6")
    for x, y in [(260, 620), (480, 700), (1560, 660), (1780, 720)]:
        for top in range(y, y + 240, 80):
            half_width = 80 + (top - y) // 3
            draw.polygon(
                [(x, top), (x - half_width, top + 200), (x + half_width, top + 200)], _GREEN
            )
    random = Random(0)
    for _ in range(160):
        draw.circle(
            (random.randrange(WIDTH), random.randrange(1000)), random.randint(5, 11), _CREAM
        )


_SCENES: dict[str, Callable[[ImageDraw], None]] = {
    "pie": _draw_pie,
    "apple_pie": _draw_apple_pie,
    "dumplings": _draw_dumplings,
    "bicycle": _draw_bicycle,
    "snow": _draw_snow,
}


@cache
def draw_illustration(scene: str) -> bytes:
    """Return the picture named `scene` as a BMP file."""
    image = Image.new("RGB", (WIDTH, HEIGHT))
    _SCENES[scene](Draw(image))
    output = BytesIO()
    image.reduce(_REDUCTION_FACTOR).save(output, "BMP")
    return output.getvalue()
