"""Pictures of the lake and the house."""

import math
from dataclasses import dataclass
from random import Random

from PIL import Image

from dev.server.demo_booking_page.canvas import (
    HEIGHT,
    SCALE,
    WIDTH,
    Canvas,
    darken_color,
    mix_colors,
)

SHORE_Y = 480


@dataclass(frozen=True)
class Light:
    sky: str
    horizon: str
    rock: str
    forest: str
    water: str
    wall: str


MORNING = Light("#6fb1d6", "#fbeedb", "#6f8fb0", "#2f6b56", "#1f7f8c", "#fff8ea")
EVENING = Light("#4a4f8c", "#ffc08a", "#73608f", "#2b3f4d", "#35467a", "#ffe3c2")
AUTUMN = Light("#8fc0d4", "#fff3d9", "#8592ad", "#b5702f", "#2c7480", "#fffaf0")


def draw_mountains(canvas: Canvas, light: Light, random: Random) -> None:
    canvas.fill_gradient(0, SHORE_Y, light.sky, light.horizon)
    sun_x = random.uniform(200, 1000)
    for radius, color in [(110, "#fff6d822"), (76, "#fff6d844"), (46, "#fff8e0")]:
        canvas.fill_circle(sun_x, 150, radius, color)
    for x in range(-100, WIDTH + 200, 230):
        peak_x, peak_y = x + random.uniform(-50, 50), random.uniform(130, 260)
        color, width = mix_colors(light.rock, light.horizon, 0.3), (SHORE_Y - peak_y) * 1.25
        canvas.fill_polygon(
            [peak_x - width, SHORE_Y, peak_x, peak_y, peak_x + width, SHORE_Y], color
        )
        snow = [(0, 0), (85, 68), (40, 54), (12, 84), (-22, 52), (-80, 64)]
        canvas.fill_polygon([v for dx, dy in snow for v in (peak_x + dx, peak_y + dy)], light.wall)
        shadow = [peak_x, peak_y, peak_x + width, SHORE_Y, peak_x + 50, SHORE_Y]
        canvas.fill_polygon(shadow, f"{darken_color(light.rock)}44")
    for base_y, haze in [(385, 0.5), (430, 0.22)]:
        phase = random.uniform(0, 6)
        ridge = [
            v for x in range(0, WIDTH + 1, 10) for v in (x, base_y + 34 * math.sin(x / 170 + phase))
        ]
        color = mix_colors(light.forest, light.horizon, haze)
        canvas.fill_polygon([*ridge, WIDTH, SHORE_Y, 0, SHORE_Y], color)
    for x in range(0, WIDTH + 16, 16):
        color = mix_colors(light.forest, light.horizon, random.uniform(0, 0.15))
        draw_spruce(canvas, x, SHORE_Y + 4, random.uniform(28, 58), color)


def draw_spruce(canvas: Canvas, x: float, y: float, height: float, color: str) -> None:
    for top, bottom, width in [(1, 0.55, 0.16), (0.8, 0.28, 0.23), (0.55, 0, 0.3)]:
        base_y, half_width = y - height * bottom, height * width
        tip_y = y - height * top
        canvas.fill_polygon([x - half_width, base_y, x, tip_y, x + half_width, base_y], color)
        canvas.fill_polygon([x, base_y, x, tip_y, x + half_width, base_y], darken_color(color))


def draw_island(canvas: Canvas, light: Light, x: float, random: Random) -> None:
    y, roof = SHORE_Y, "#b8503c"
    canvas.fill_box((x - 90, y - 128, x + 20, y - 30), light.wall)
    canvas.fill_polygon([x - 100, y - 126, x - 76, y - 166, x + 22, y - 166, x + 22, y - 126], roof)
    canvas.fill_box((x + 18, y - 232, x + 62, y - 30), light.wall)
    canvas.fill_box((x + 48, y - 232, x + 62, y - 30), darken_color(light.wall))
    canvas.fill_polygon([x + 13, y - 232, x + 40, y - 310, x + 67, y - 232], "#3f4358")
    for left, top in [(28, 218), (28, 176), (-68, 116), (-40, 116), (-12, 116)]:
        canvas.fill_box((x + left, y - top, x + left + 12, y - top + 24), "#4a4a5e", 6)
    for offset in range(-170, 171, 17):
        color = mix_colors(light.forest, random.choice(["#d9d06a", "#14302c"]), random.random() / 3)
        rise = 52 * math.cos(offset / 125) * random.uniform(0.6, 1)
        canvas.fill_circle(x + offset, y - rise, random.uniform(26, 38), color)
        canvas.fill_circle(x + offset, y - 4, 26, darken_color(color))


def draw_water(canvas: Canvas, light: Light, random: Random) -> None:
    """Mirror what is above the shore."""
    shore = SHORE_Y * SCALE
    reflection = canvas.image.crop((0, 0, WIDTH * SCALE, shore))
    reflection = reflection.transpose(Image.Transpose.FLIP_TOP_BOTTOM)
    canvas.image.paste(reflection, (0, shore))
    canvas.fill_box((0, SHORE_Y, WIDTH, HEIGHT), f"{light.water}b0")
    for _ in range(46):
        x, y = random.uniform(-50, WIDTH), random.uniform(SHORE_Y + 6, HEIGHT)
        canvas.fill_box((x, y, x + random.uniform(30, 150), y + 2.5), "#ffffff38", 1)


def draw_boat(canvas: Canvas, x: float, y: float, color: str) -> None:
    canvas.fill_ellipse((x - 125, y + 20, x + 125, y + 48), "#10203044")
    canvas.fill_polygon(
        [x - 130, y - 10, x + 135, y - 18, x + 92, y + 32, x - 104, y + 32], "#8a5632"
    )
    canvas.fill_polygon(
        [x - 130, y - 10, x + 135, y - 18, x + 126, y - 6, x - 124, y + 1], "#c58c55"
    )
    for offset in (-72, -2, 68):
        canvas.fill_box((x + offset, y - 68, x + offset + 4, y - 10), "#5d3b25")
    canvas.fill_box((x - 86, y - 88, x + 86, y - 62), "#fff6e6", 12)
    for offset in range(-72, 72, 32):
        canvas.fill_box((x + offset, y - 88, x + offset + 16, y - 62), color)


def draw_lake(light: Light, seed: int, island_x: float = 600) -> Image.Image:
    canvas, random = Canvas(), Random(seed)
    draw_mountains(canvas, light, random)
    draw_island(canvas, light, island_x, random)
    draw_water(canvas, light, random)
    draw_boat(canvas, island_x - 300, 670, "#c8553d")
    return canvas.finish_picture()


def draw_house(light: Light, seed: int, wall: str, shutter: str) -> Image.Image:
    canvas, random, wood = Canvas(), Random(seed), "#7a4b2e"
    draw_mountains(canvas, light, random)
    meadow = mix_colors("#9cc069", light.forest, 0.2)
    canvas.fill_gradient(SHORE_Y, HEIGHT, meadow, darken_color(meadow, 0.25))
    canvas.fill_polygon([570, 640, 630, 640, 760, HEIGHT, 500, HEIGHT], "#e9dcc0")
    canvas.fill_ellipse((330, 618, 900, 668), "#1c1a2e26")
    canvas.fill_box((712, 230, 752, 340), darken_color(wall))
    canvas.fill_polygon([380, 644, 380, 390, 600, 220, 820, 390, 820, 644], wall)
    canvas.fill_polygon([380, 400, 600, 220, 820, 400], mix_colors(wood, wall, 0.25))
    canvas.fill_polygon([330, 408, 600, 186, 870, 408, 846, 428, 600, 228, 354, 428], "#4b3a3c")
    for x, y in [(600, 310), (460, 424), (600, 424), (740, 424), (460, 550), (740, 550)]:
        canvas.fill_box((x - 42, y, x + 42, y + 58), shutter, 3)
        canvas.fill_box((x - 23, y, x + 23, y + 58), "#ffe7a8")
        canvas.fill_box((x - 1.5, y, x + 1.5, y + 58), wood)
    canvas.fill_box((570, 548, 630, 644), wood, 6)
    for x in range(366, 836, 14):
        canvas.fill_box((x, 482, x + 8, 522), wood)
    canvas.fill_box((358, 516, 842, 528), darken_color(wood))
    for x in range(368, 838, 11):
        canvas.fill_circle(x, 482 + random.uniform(-3, 5), 9, "#3f7a45")
        canvas.fill_circle(x, 478 + random.uniform(-6, 6), 5, "#e0485a")
    for x, y, height in [(240, 630, 300), (110, 700, 420), (970, 640, 280), (1110, 720, 440)]:
        draw_spruce(canvas, x, y, height, mix_colors("#2c6650", light.forest, 0.3))
    for _ in range(70):
        x, y = (
            random.choice([random.uniform(0, 480), random.uniform(780, WIDTH)]),
            random.uniform(700, HEIGHT),
        )
        canvas.fill_circle(x, y, random.uniform(2, 5), random.choice(["#fff8ea", "#f6d365"]))
    return canvas.finish_picture()
