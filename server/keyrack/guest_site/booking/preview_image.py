"""The picture that a shared link shows while a page has no photo: its name on its colour."""

import textwrap
from functools import lru_cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

from keyrack.guest_site.assets import FONT_NAME, load_asset

IMAGE_SIZE = (1200, 630)
FONT_SIZE = 72
LINE_LENGTH = 22


@lru_cache(maxsize=100)
def draw_preview_image(name: str, color: str) -> bytes:
    """Return a PNG. This blocks."""
    image = Image.new("RGB", IMAGE_SIZE, color)
    ImageDraw.Draw(image).multiline_text(
        (image.width / 2, image.height / 2),
        textwrap.fill(name, LINE_LENGTH),
        fill="white",
        font=ImageFont.truetype(BytesIO(load_asset(FONT_NAME).content), FONT_SIZE),
        anchor="mm",
        align="center",
        spacing=FONT_SIZE / 4,
    )
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
