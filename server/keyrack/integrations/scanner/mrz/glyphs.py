"""The OCR-B templates that cells are compared with."""

from functools import cache
from itertools import product
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray
from PIL import Image, ImageDraw, ImageFont

from keyrack.integrations.scanner.mrz.layouts import ALPHABET

type FloatArray = NDArray[np.float32]

FONT_PATH = Path(__file__).parent / "fonts" / "OCRB.otf"
CELL_WIDTH = 20
CELL_HEIGHT = 28
SUPERSAMPLING = 8

# A style is a blur sigma and an added stroke width, in cell pixels. A line has one style.
STYLES = tuple(product((0.8, 1.4, 2.0, 2.7), (0.0, 0.5)))
DEFAULT_STYLE_INDEX = STYLES.index((1.4, 0.0))
# Scales of width and height. Printers' versions of OCR-B differ from glyph to glyph.
PROPORTIONS = tuple(product((1.0, 0.92, 1.08), (1.0, 0.95, 1.05)))


def normalize_patches(patches: FloatArray) -> FloatArray:
    """Flatten the last two axes, so that a dot product is a normalized cross-correlation."""
    vectors = patches.reshape(*patches.shape[:-2], -1)
    vectors = vectors - vectors.mean(axis=-1, keepdims=True)
    norms = np.sqrt(np.vecdot(vectors, vectors))[..., np.newaxis]
    return np.asarray(vectors / np.maximum(norms, 1), np.float32)


@cache
def render_glyph(character: str, stroke_width: float) -> MatLike:
    """Draw `character` in a supersampled cell, on the baseline that centers a digit."""
    width, height = CELL_WIDTH * SUPERSAMPLING, CELL_HEIGHT * SUPERSAMPLING
    font = load_font(pitch=width)
    digit_height = -font.getbbox("0", anchor="ls")[1]
    image = Image.new("L", (width, height))
    ImageDraw.Draw(image).text(
        (0, (height + digit_height) / 2),
        character,
        fill=255,
        font=font,
        anchor="ls",
        stroke_width=stroke_width * SUPERSAMPLING,
    )
    return np.asarray(image.reduce(SUPERSAMPLING // 2), np.float32)


def load_font(pitch: float) -> ImageFont.FreeTypeFont:
    """Load OCR-B at the size whose characters are `pitch` pixels apart."""
    font = ImageFont.truetype(FONT_PATH, 1000)
    return font.font_variant(size=font.size * pitch / font.getlength("0"))


def build_template(
    character: str, style: tuple[float, float], proportions: tuple[float, float]
) -> MatLike:
    blur_sigma, stroke_width = style
    glyph = render_glyph(character, stroke_width)
    center = (np.array(glyph.shape[::-1]) - 1) / 2
    transform = np.column_stack([np.diag(proportions), center * (1 - np.array(proportions))])
    scaled = cv2.warpAffine(glyph, transform, glyph.shape[::-1])
    cell = cv2.resize(scaled, (CELL_WIDTH, CELL_HEIGHT), interpolation=cv2.INTER_AREA)
    return cv2.GaussianBlur(cell, (0, 0), blur_sigma)


@cache
def build_templates(style_index: int) -> FloatArray:
    """Return normalized templates with the axes (proportions, character, pixel)."""
    templates = [
        [build_template(character, STYLES[style_index], proportions) for character in ALPHABET]
        for proportions in PROPORTIONS
    ]
    return normalize_patches(np.array(templates, np.float32))
