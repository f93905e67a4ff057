"""Draws the page or card of an invented identity."""

import math

from PIL import Image, ImageDraw, ImageFont

from dev.server.sample_documents.identities import Identity, build_mrz_lines
from keyrack.integrations.scanner.mrz.glyphs import load_font

PIXELS_PER_MM = 12
MRZ_PITCH = 2.54 * PIXELS_PER_MM
# Width, height and the spacing of the MRZ lines, in millimeters.
DIMENSIONS = {"TD1": (85.6, 54, 4.23), "TD2": (105, 74, 6.35), "TD3": (125, 88, 6.35)}
PAPER_COLOR = (232, 236, 226)
PATTERN_COLOR = (196, 214, 208)
INK_COLOR = (34, 36, 44)


def locate_character(identity: Identity, line_index: int, column: int) -> tuple[float, float]:
    """Return the left end of an MRZ character's baseline, in pixels."""
    width, height, spacing = (length * PIXELS_PER_MM for length in DIMENSIONS[identity.format])
    lines = build_mrz_lines(identity)
    left = (width - len(lines[0]) * MRZ_PITCH) / 2
    return left + column * MRZ_PITCH, height - (len(lines) - line_index) * spacing


def draw_page(identity: Identity) -> Image.Image:
    width, height, _ = (round(length * PIXELS_PER_MM) for length in DIMENSIONS[identity.format])
    page = Image.new("RGB", (width, height), PAPER_COLOR)
    draw = ImageDraw.Draw(page)
    for top in range(0, height, 16):
        wave = [(x, top + 14 * math.sin(x / 45 + top / 60)) for x in range(0, width + 8, 8)]
        draw.line(wave, PATTERN_COLOR, 2)

    unit = height / 20
    draw.rounded_rectangle((unit, 3 * unit, 8 * unit, 12 * unit), 12, (176, 188, 196))
    draw.ellipse((3 * unit, 4.5 * unit, 6 * unit, 8 * unit), (112, 124, 138))
    draw.pieslice((1.5 * unit, 8.5 * unit, 7.5 * unit, 15.5 * unit), 180, 360, (112, 124, 138))
    label_font = ImageFont.load_default(unit)
    draw.text((unit, unit), "SPECIMEN, NOT A TRAVEL DOCUMENT", INK_COLOR, label_font)
    for index, value in enumerate((identity.surname, identity.given_names, identity.number)):
        draw.text((9.5 * unit, (4 + 2.5 * index) * unit), value, INK_COLOR, label_font)

    mrz_font = load_font(MRZ_PITCH)
    for line_index, line in enumerate(build_mrz_lines(identity)):
        for column, character in enumerate(line):
            position = locate_character(identity, line_index, column)
            draw.text(position, character, INK_COLOR, mrz_font, anchor="ls")
    return page
