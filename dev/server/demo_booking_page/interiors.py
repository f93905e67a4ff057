"""Pictures of rooms, each with a landscape in its window."""

from dataclasses import dataclass

from PIL import Image

from dev.server.demo_booking_page.canvas import HEIGHT, WIDTH, Box, Canvas, darken_color, mix_colors

FLOOR_Y = 610
LINEN = "#fffaf2"
WOOD = "#a87448"
SHADOW = "#1c1a2e22"


@dataclass(frozen=True)
class Decor:
    wall: str
    fabric: str
    accent: str


def draw_room(decor: Decor, view: Image.Image, window: Box) -> Canvas:
    canvas = Canvas()
    canvas.fill_gradient(0, FLOOR_Y, darken_color(decor.wall, 0.06), decor.wall)
    canvas.fill_gradient(FLOOR_Y, HEIGHT, "#c99d6e", "#deb98b")
    for x in range(-600, WIDTH + 600, 90):
        near_x = x + (x - WIDTH / 2) * 0.5
        canvas.fill_polygon(
            [x, FLOOR_Y, x + 2, FLOOR_Y, near_x + 3, HEIGHT, near_x, HEIGHT], SHADOW
        )
    canvas.fill_box((0, FLOOR_Y - 18, WIDTH, FLOOR_Y), LINEN)
    left, top, right, bottom = window
    canvas.fill_box((left - 14, top - 14, right + 14, bottom + 14), LINEN, 4)
    canvas.paste_picture(view, window)
    for x in (left + (right - left) / 4, right - (right - left) / 4):
        canvas.fill_box((x - 3, top, x + 3, bottom), LINEN)
    canvas.fill_box((left - 80, top - 40, right + 80, top - 33), darken_color(WOOD, 0.4), 3)
    curtain = mix_colors(decor.fabric, LINEN, 0.6)
    for x in (left - 66, right - 6):
        for index in range(4):
            color = darken_color(curtain, 0.07 * (index % 2))
            canvas.fill_box((x + 18 * index, top - 36, x + 18 * index + 20, FLOOR_Y - 6), color, 8)
    canvas.fill_polygon(
        [left, FLOOR_Y, right, FLOOR_Y, right - 40, HEIGHT, left - 260, HEIGHT], "#fff6d833"
    )
    return canvas


def draw_plant(canvas: Canvas, x: float, y: float, pot_color: str) -> None:
    for index, (dx, rise) in enumerate([(-46, 120), (44, 132), (-24, 180), (22, 196), (0, 130)]):
        color = ["#3f7d58", "#5a9a6a"][index % 2]
        canvas.fill_polygon([x - 2, y - 60, x + dx, y - rise, x + 3, y - 60], "#35654a")
        canvas.fill_ellipse((x + dx - 20, y - rise - 42, x + dx + 20, y - rise + 30), color)
    canvas.fill_ellipse((x - 46, y - 10, x + 46, y + 10), SHADOW)
    canvas.fill_polygon([x - 40, y - 72, x + 40, y - 72, x + 29, y, x - 29, y], pot_color)


def draw_lamp(canvas: Canvas, x: float, y: float, color: str) -> None:
    canvas.fill_circle(x, y + 30, 74, "#fff3c433")
    canvas.fill_box((x - 1.5, 0, x + 1.5, y), "#3f3a44")
    canvas.fill_circle(x, y + 44, 13, "#fff3c4")
    canvas.fill_polygon([x - 14, y, x + 14, y, x + 40, y + 44, x - 40, y + 44], color)


def draw_wall_picture(canvas: Canvas, x: float, y: float, decor: Decor) -> None:
    canvas.fill_box((x - 56, y, x + 56, y + 136), WOOD, 3)
    canvas.fill_box((x - 50, y + 6, x + 50, y + 130), LINEN)
    canvas.fill_circle(x + 16, y + 44, 15, decor.accent)
    canvas.fill_polygon(
        [x - 38, y + 114, x - 10, y + 58, x + 10, y + 92, x + 20, y + 80, x + 38, y + 114],
        decor.fabric,
    )


def draw_bedroom(decor: Decor, view: Image.Image) -> Image.Image:
    canvas = draw_room(decor, view, (760, 130, 1090, 500))
    canvas.fill_ellipse((40, 660, 820, 790), mix_colors(decor.accent, LINEN, 0.65))
    draw_wall_picture(canvas, 400, 150, decor)
    for x in (120, 664):
        draw_lamp(canvas, x, 300, decor.accent)
        canvas.fill_box((x - 46, 520, x + 46, 630), darken_color(WOOD, 0.08), 6)
        canvas.fill_box((x - 36, 534, x + 36, 568), mix_colors(WOOD, LINEN, 0.2), 4)
    canvas.fill_box((182, 350, 604, 600), WOOD, 22)
    canvas.fill_ellipse((110, 700, 680, 752), SHADOW)
    canvas.fill_polygon([190, 490, 596, 490, 664, 620, 664, 700, 122, 700, 122, 620], LINEN)
    for x in (214, 404):
        canvas.fill_box((x, 418, x + 168, 508), darken_color(LINEN, 0.05), 28)
        canvas.fill_box((x + 40, 452, x + 128, 524), decor.accent, 18)
    canvas.fill_polygon([158, 548, 628, 548, 668, 620, 118, 620], decor.fabric)
    canvas.fill_box((116, 612, 670, 722), darken_color(decor.fabric), 14)
    canvas.fill_polygon(
        [164, 536, 622, 536, 636, 562, 150, 562], mix_colors(decor.fabric, LINEN, 0.55)
    )
    draw_plant(canvas, 1090, 720, decor.accent)
    return canvas.finish_picture()


def draw_sitting_room(decor: Decor, view: Image.Image) -> Image.Image:
    canvas = draw_room(decor, view, (330, 90, 870, 470))
    canvas.fill_ellipse((190, 650, 1010, 792), mix_colors(decor.fabric, LINEN, 0.72))
    draw_wall_picture(canvas, 130, 200, decor)
    draw_lamp(canvas, 1070, 220, decor.accent)
    canvas.fill_ellipse((300, 640, 900, 690), SHADOW)
    canvas.fill_box((340, 470, 860, 620), darken_color(decor.fabric), 34)
    canvas.fill_box((330, 570, 870, 660), decor.fabric, 20)
    for x in (296, 838):
        canvas.fill_box((x, 530, x + 66, 664), darken_color(decor.fabric, 0.07), 28)
    for x, color in [(384, decor.accent), (462, LINEN), (724, decor.accent)]:
        canvas.fill_box((x, 498, x + 92, 580), color, 20)
    for x in (510, 682):
        canvas.fill_box((x, 690, x + 10, 760), darken_color(WOOD, 0.3), 4)
    canvas.fill_ellipse((460, 660, 740, 716), WOOD)
    for x in (550, 630):
        canvas.fill_box((x, 660, x + 26, 688), LINEN, 8)
    draw_plant(canvas, 130, 700, LINEN)
    draw_plant(canvas, 1070, 680, decor.accent)
    return canvas.finish_picture()
