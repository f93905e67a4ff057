"""Flat shapes on a grid of 1200 by 800 points."""

from collections.abc import Sequence

from PIL import Image, ImageColor, ImageDraw

WIDTH, HEIGHT = 1200, 800
# Pillow draws without antialiasing, so the image is drawn larger and then reduced.
SCALE = 2

type Box = tuple[float, float, float, float]


def mix_colors(first: str, second: str, share: float) -> str:
    """`share` of `second`, from 0 to 1."""
    channels = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True)
    return "#" + "".join(f"{round(a + (b - a) * share):02x}" for a, b in channels)


def darken_color(color: str, share: float = 0.15) -> str:
    return mix_colors(color, "#1c1a2e", share)


def scale_values(values: Sequence[float]) -> list[int]:
    return [round(value * SCALE) for value in values]


class Canvas:
    """A colour with eight hexadecimal digits is translucent."""

    def __init__(self, color: str = "white") -> None:
        self.image = Image.new("RGB", (WIDTH * SCALE, HEIGHT * SCALE), color)
        self.draw = ImageDraw.Draw(self.image, "RGBA")

    def fill_box(self, box: Box, color: str, radius: float = 0) -> None:
        self.draw.rounded_rectangle(scale_values(box), radius * SCALE, color)

    def fill_ellipse(self, box: Box, color: str) -> None:
        self.draw.ellipse(scale_values(box), color)

    def fill_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self.fill_ellipse((x - radius, y - radius, x + radius, y + radius), color)

    def fill_polygon(self, coordinates: Sequence[float], color: str) -> None:
        """`coordinates` alternate between x and y."""
        self.draw.polygon(scale_values(coordinates), color)

    def fill_gradient(self, top: int, bottom: int, top_color: str, bottom_color: str) -> None:
        for y in range(top, bottom, 4):
            color = mix_colors(top_color, bottom_color, (y - top) / (bottom - top))
            self.fill_box((0, y, WIDTH, y + 4), color)

    def paste_picture(self, picture: Image.Image, box: Box) -> None:
        """Fill `box` with the middle of `picture`."""
        left, top, right, bottom = scale_values(box)
        ratio = min(picture.width / (right - left), picture.height / (bottom - top))
        x, y = (
            (picture.width - (right - left) * ratio) / 2,
            (picture.height - (bottom - top) * ratio) / 2,
        )
        region = (x, y, picture.width - x, picture.height - y)
        size = (right - left, bottom - top)
        self.image.paste(picture.resize(size, Image.Resampling.BILINEAR, region), (left, top))

    def finish_picture(self) -> Image.Image:
        return self.image.reduce(SCALE)
