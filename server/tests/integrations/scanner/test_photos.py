import json
import os
from dataclasses import replace
from pathlib import Path

import pytest
from PIL import ImageDraw

from dev.server.sample_documents.pages import MRZ_PITCH, draw_page, locate_character
from tests.support.clients import read_body, read_error
from tests.support.documents import (
    PASSPORT,
    PASSPORT_GUEST,
    create_blank_image,
    encode_image,
    post_mrz_text,
    post_photo,
    take_photo,
)


def erase_character(line_index, column):
    page = draw_page(PASSPORT)
    left, baseline = locate_character(PASSPORT, line_index, column)
    box = (left, baseline - 1.2 * MRZ_PITCH, left + MRZ_PITCH, baseline + 2)
    ImageDraw.Draw(page).rectangle(box, "white")
    return encode_image(page)


@pytest.mark.parametrize("format_name", ["TD1", "TD2"])
def test_card_is_read(hotel, format_name):
    photo = take_photo(replace(PASSPORT, format=format_name, document_code="ID"))

    scan = read_body(post_photo(hotel, photo))

    assert scan["guest"] == PASSPORT_GUEST | {"documentType": "id_card"}


@pytest.mark.parametrize(
    "conditions",
    [
        {"rotation_degrees": 40},
        {"rotation_degrees": 90},
        {"rotation_degrees": 180},
        {"tilt_degrees": (25, -20)},
        {"blur_sigma": 1.8},
        {"shadow_strength": 0.7},
        {"size": (3024, 4032), "coverage": 0.4},
    ],
    ids=str,
)
def test_passport_is_read(hotel, conditions):
    scan = read_body(post_photo(hotel, take_photo(**conditions)))

    assert (scan["guest"], scan["uncertainFields"]) == (PASSPORT_GUEST, [])


@pytest.mark.parametrize(
    ("line_index", "column", "field"),
    [(0, 7, "lastName"), (0, 22, "firstName"), (1, 3, "documentNumber"), (1, 20, "sex")],
)
def test_field_under_glare_is_uncertain(hotel, line_index, column, field):
    scan = read_body(post_photo(hotel, erase_character(line_index, column)))

    assert field in scan["uncertainFields"]


def test_truncated_zone_is_unreadable(hotel):
    page = draw_page(PASSPORT)
    photo = encode_image(page.crop((0, 0, page.width * 3 // 4, page.height)))

    assert read_error(post_photo(hotel, photo)) == (422, "unreadable_document")


@pytest.mark.parametrize("size", [(1, 1), (3000, 1), (640, 480)], ids=str)
def test_blank_photo_is_unreadable(hotel, size):
    response = post_photo(hotel, create_blank_image(size, "PNG"))

    assert read_error(response) == (422, "unreadable_document")


@pytest.mark.skipif("SAMPLES_DIRECTORY" not in os.environ, reason="SAMPLES_DIRECTORY is not set.")
def test_specimens_match_their_labels(hotel):
    directory = Path(os.environ["SAMPLES_DIRECTORY"]) / "mrz"
    for name, lines in json.loads((directory / "expected.json").read_text()).items():
        expected = read_body(post_mrz_text(hotel, "\n".join(lines)))

        scan = read_body(post_photo(hotel, (directory / name).read_bytes()))

        assert scan["guest"] == expected["guest"], name
