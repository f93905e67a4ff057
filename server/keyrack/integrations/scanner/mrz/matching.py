"""Step 4: scores every cell of a line against every character."""

from dataclasses import asdict, dataclass, replace
from itertools import product

import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from keyrack.integrations.scanner.mrz.cells import Distortion, extract_cells
from keyrack.integrations.scanner.mrz.glyphs import (
    DEFAULT_STYLE_INDEX,
    STYLES,
    FloatArray,
    build_templates,
)
from keyrack.integrations.scanner.mrz.lines import Line

# The tracing can miss characters at the ends of a line.
PADDING_CELL_COUNT = 4
MAX_CELL_COUNT = 70
SAMPLE_CELLS = slice(PADDING_CELL_COUNT, -PADDING_CELL_COUNT, 4)
MIN_SAMPLE_SCORE = 0.6
DISTORTION_STEP = 0.08
MAX_DISTORTION_STEP_COUNT = 3


@dataclass(frozen=True)
class ScoredLine:
    """In reading order. `scores` has the axes (cell, character), and 1 is a perfect match."""

    centers: NDArray[np.complex128]
    scores: FloatArray
    slant: float


def score_sample(
    darkness: MatLike, centers: NDArray[np.complex128], distortion: Distortion
) -> float:
    """Estimate cheaply how well a line matches OCR-B."""
    cells = extract_cells(darkness, centers, distortion, SAMPLE_CELLS)
    scores = correlate_patches(cells, build_templates(DEFAULT_STYLE_INDEX)[0])
    return float(scores.max(axis=(1, 2)).mean())


def correlate_patches(patches: FloatArray, templates: FloatArray) -> FloatArray:
    return np.tensordot(patches, templates, axes=(-1, -1))


def estimate_distortion(darkness: MatLike, centers: NDArray[np.complex128]) -> Distortion:
    """Move one parameter at a time, for as long as the score improves."""
    best = Distortion()
    best_score = score_sample(darkness, centers, best)
    for name, step in product(asdict(best), (DISTORTION_STEP, -DISTORTION_STEP)):
        for _ in range(MAX_DISTORTION_STEP_COUNT):
            candidate = replace(best, **{name: getattr(best, name) + step})
            score = score_sample(darkness, centers, candidate)
            if score <= best_score:
                break
            best, best_score = candidate, score
    return best


def select_templates(cells: FloatArray) -> FloatArray:
    """Return the templates of the style that matches `cells` best."""
    scores = correlate_patches(cells, build_templates(DEFAULT_STYLE_INDEX)[0])
    aligned_cells = cells[np.arange(len(cells)), scores.max(axis=2).argmax(axis=1)]
    return max(
        map(build_templates, range(len(STYLES))),
        key=lambda templates: correlate_patches(aligned_cells, templates).max(axis=(1, 2)).mean(),
    )


def score_line(darkness: MatLike, line: Line) -> ScoredLine | None:
    """Return None for a line that is too long or is not OCR-B in either direction."""
    if line.cell_count > MAX_CELL_COUNT:
        return None
    centers = line.compute_centers(PADDING_CELL_COUNT)
    forward_score = score_sample(darkness, centers, Distortion())
    backward_score = score_sample(darkness, centers[::-1], Distortion())
    if max(forward_score, backward_score) < MIN_SAMPLE_SCORE:
        return None
    if backward_score > forward_score:
        centers = centers[::-1]
    distortion = estimate_distortion(darkness, centers)
    cells = extract_cells(darkness, centers, distortion)
    templates = select_templates(cells[PADDING_CELL_COUNT:-PADDING_CELL_COUNT])
    scores = correlate_patches(cells, templates).max(axis=1).max(axis=1)
    return ScoredLine(centers, scores, distortion.slant)
