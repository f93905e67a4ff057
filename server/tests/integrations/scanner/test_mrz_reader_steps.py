import numpy as np
import pytest

from keyrack.integrations.scanner.mrz.blocks import align_block, find_blocks
from keyrack.integrations.scanner.mrz.components import (
    Components,
    compute_darkness,
    find_components,
)
from keyrack.integrations.scanner.mrz.decoding import decode_zone
from keyrack.integrations.scanner.mrz.layouts import ALPHABET, TD3
from keyrack.integrations.scanner.mrz.lines import find_lines
from keyrack.integrations.scanner.mrz.matching import ScoredLine, score_line
from keyrack.integrations.scanner.mrz.uncertainty import find_uncertain_fields
from keyrack.integrations.scanner.photos import decode_photo
from tests.support.documents import build_mrz_text, take_photo

NAME_LINE, DATA_LINE = build_mrz_text().split()


def build_scores(text):
    is_match = [[character == candidate for candidate in ALPHABET] for character in text]
    return np.where(is_match, 0.95, 0.5).astype(np.float32)


def build_scored_line(text, start):
    return ScoredLine(start + 20 * np.arange(len(text)), build_scores(text), slant=0)


def build_row(cell_indexes):
    centers = np.array(cell_indexes) * (12 + 16j)
    return Components(centers, np.full(len(centers), 22.0))


def test_darkness_ignores_a_shadow():
    image = np.full((100, 400), 240, np.uint8)
    image[40:60, 100:106] = image[40:60, 300:306] = 60
    image[:, 200:] //= 3

    darkness = compute_darkness(image)

    assert int(darkness[50, 303]) == pytest.approx(int(darkness[50, 103]), abs=3)


def test_line_spans_missing_components():
    [line] = find_lines(build_row([*range(20), *range(23, 44)]))

    assert line.cell_count == 44


def test_short_row_is_no_line():
    assert find_lines(build_row(range(20))) == []


def test_upside_down_line_is_scored_in_reading_order():
    darkness = compute_darkness(decode_photo(take_photo(rotation_degrees=180)))
    lines = [score_line(darkness, line) for line in find_lines(find_components(darkness, 0.55))]

    texts = [
        "".join(ALPHABET[index] for index in line.scores.argmax(axis=1)) for line in lines if line
    ]

    assert any("GRUBER<<ANNA" in text for text in texts)


def test_distant_lines_form_no_block():
    lines = [build_scored_line(NAME_LINE, 0j), build_scored_line(DATA_LINE, 200j)]

    assert find_blocks(lines, line_count=2) == []


def test_lines_that_are_a_column_apart_fit_no_layout():
    lines = [build_scored_line(NAME_LINE, 0j), build_scored_line(DATA_LINE, 20 + 50j)]

    assert align_block(lines, TD3) is None


def test_check_digit_selects_a_close_second_best_character():
    scores = build_scores(NAME_LINE + DATA_LINE)
    scores[len(NAME_LINE) + DATA_LINE.index("8"), ALPHABET.index("B")] = 0.955

    assert decode_zone(scores, TD3).text == NAME_LINE + DATA_LINE


def test_close_characters_with_the_same_check_digit_are_uncertain():
    scores = build_scores(NAME_LINE + DATA_LINE)
    scores[len(NAME_LINE) + DATA_LINE.index("8"), ALPHABET.index("S")] = 0.945

    assert find_uncertain_fields(decode_zone(scores, TD3)) == {"document_number"}


def test_name_character_with_a_small_margin_is_uncertain():
    scores = build_scores(NAME_LINE + DATA_LINE)
    scores[NAME_LINE.index("I"), ALPHABET.index("T")] = 0.92

    assert find_uncertain_fields(decode_zone(scores, TD3)) == {"first_name"}


def test_two_close_digits_whose_errors_cancel_out_are_uncertain():
    scores = build_scores(NAME_LINE + DATA_LINE)
    # The weights are 3 and 1, so these add 3 and -3 to the sum.
    for digit, close_digit in (("4", "5"), ("8", "5")):
        scores[len(NAME_LINE) + DATA_LINE.index(digit), ALPHABET.index(close_digit)] = 0.942

    assert find_uncertain_fields(decode_zone(scores, TD3)) == {"document_number"}
