"""Step 6: chooses the characters, and marks those that the photo does not show clearly."""

from collections.abc import Iterator
from itertools import combinations

import numpy as np

from keyrack.integrations.scanner.mrz.check_digits import verify_check_digits
from keyrack.integrations.scanner.mrz.glyphs import FloatArray
from keyrack.integrations.scanner.mrz.layouts import ALPHABET, Layout
from keyrack.integrations.scanner.mrz.parsing import Zone

MIN_MEAN_SCORE = 0.75
MIN_LEGIBLE_SCORE = 0.8
# A damaged character can match another one well, but not as well as intact ones match.
MAX_SCORE_DEFICIT = 0.09

# A margin is the difference between a cell's two best scores.
MIN_CERTAIN_MARGIN = 0.012
# No check digit or code list verifies a name, so its characters need a larger margin.
MIN_CERTAIN_NAME_MARGIN = 0.05
# A close match needs less: this multiple of its distance from a perfect score.
NAME_MARGIN_FACTOR = 0.8
MAX_SUBSTITUTION_MARGIN = 0.04
MAX_SUBSTITUTION_CELL_COUNT = 8
MAX_SUBSTITUTION_COUNT = 2
# Most issuers leave the letter O out of numbers, because it resembles the digit.
LETTER_O_PENALTY = 0.02


def compute_margins(scores: FloatArray) -> FloatArray:
    sorted_scores = np.sort(scores, axis=1)
    return sorted_scores[:, -1] - sorted_scores[:, -2]


def generate_readings(scores: FloatArray, layout: Layout) -> Iterator[tuple[float, str]]:
    """Yield (score loss, text): the best text, then those with second-best characters."""
    rankings = np.argsort(-scores, axis=1)
    margins = compute_margins(scores)
    # The composite check digit follows the last character that it covers.
    checked_indexes = range(layout.composite[0], layout.composite[-1] + 2)
    close_indexes = [index for index in checked_indexes if margins[index] < MAX_SUBSTITUTION_MARGIN]
    close_indexes.sort(key=lambda index: margins[index])
    for count in range(MAX_SUBSTITUTION_COUNT + 1):
        for indexes in combinations(close_indexes[:MAX_SUBSTITUTION_CELL_COUNT], count):
            characters = [ALPHABET[best] for best in rankings[:, 0]]
            for index in indexes:
                characters[index] = ALPHABET[rankings[index, 1]]
            yield float(margins[list(indexes)].sum()), "".join(characters)


def find_differences(text: str, other_text: str) -> set[int]:
    return {index for index, character in enumerate(text) if character != other_text[index]}


def choose_text(scores: FloatArray, layout: Layout) -> tuple[str, set[int]]:
    """Return the best text that passes the check digits, if any, and its ambiguous indexes."""
    readings = list(generate_readings(scores, layout))
    _, best_text = readings[0]
    close_indexes = set(np.flatnonzero(compute_margins(scores) < MIN_CERTAIN_MARGIN).tolist())
    valid_readings = [item for item in readings if all(verify_check_digits(item[1], layout))]
    if not valid_readings:
        return best_text, close_indexes

    loss, text = min(valid_readings)
    ambiguous_indexes = close_indexes - {*layout.number, *layout.birth_date}
    # One in ten wrong substitutions also passes a check digit, so `loss` must be small too.
    if loss >= MIN_CERTAIN_MARGIN:
        ambiguous_indexes |= find_differences(text, best_text)
    for other_loss, other_text in valid_readings:
        differences = find_differences(text, other_text)
        if other_loss - loss < MIN_CERTAIN_MARGIN * len(differences):
            ambiguous_indexes |= differences
    return text, ambiguous_indexes


def find_ambiguous_name_indexes(scores: FloatArray, layout: Layout) -> set[int]:
    min_margins = np.minimum(MIN_CERTAIN_NAME_MARGIN, NAME_MARGIN_FACTOR * (1 - scores.max(axis=1)))
    is_ambiguous = compute_margins(scores) < min_margins
    return {index for index in (*layout.name, *layout.given_names) if is_ambiguous[index]}


def find_illegible_indexes(scores: FloatArray, layout: Layout) -> set[int]:
    best_scores = scores.max(axis=1).reshape(layout.line_count, layout.line_length)
    min_score = max(MIN_LEGIBLE_SCORE, float(np.median(best_scores)) - MAX_SCORE_DEFICIT)
    is_illegible = best_scores < min_score
    # A line with a blank end may be misaligned by a cell, which shifts all of its characters.
    is_illegible[best_scores[:, [0, -1]].min(axis=1) < MIN_MEAN_SCORE] = True
    return set(np.flatnonzero(is_illegible).tolist())


def decode_zone(scores: FloatArray, layout: Layout) -> Zone | None:
    if scores.max(axis=1).mean() < MIN_MEAN_SCORE:
        return None
    weighted_scores = scores.copy()
    is_alphanumeric = np.array([key == "*" for key in "".join(layout.line_patterns)])
    weighted_scores[is_alphanumeric, ALPHABET.index("O")] -= LETTER_O_PENALTY
    text, ambiguous_indexes = choose_text(weighted_scores, layout)
    ambiguous_indexes |= find_ambiguous_name_indexes(scores, layout)
    zone = Zone(layout, text, ambiguous_indexes | find_illegible_indexes(scores, layout))
    return zone if zone.is_plausible() else None
