"""Step 5: groups adjacent lines and aligns them with a layout."""

from collections.abc import Sequence
from functools import cache
from itertools import pairwise, starmap

import numpy as np

from keyrack.integrations.scanner.mrz.glyphs import FloatArray
from keyrack.integrations.scanner.mrz.layouts import ALPHABET, CHARACTER_CLASSES, Layout
from keyrack.integrations.scanner.mrz.matching import ScoredLine

# In units of the pitch.
MIN_LINE_SPACING = 1.0
MAX_LINE_SPACING = 4.0
MAX_HORIZONTAL_OFFSET = 8.0
MAX_COLUMN_ERROR = 0.6
MAX_STEP_DIFFERENCE = 0.2

EXCLUDED_CHARACTER_PENALTY = 1.0


def compute_step(line: ScoredLine) -> complex:
    return complex(np.diff(line.centers).mean())


def compute_offset(line: ScoredLine, other: ScoredLine) -> complex:
    """Return how far `other` is right of (real part) and below `line`, in units of the pitch."""
    return complex(other.centers.mean() - line.centers.mean()) / compute_step(line)


def find_next_line(line: ScoredLine, lines: Sequence[ScoredLine]) -> ScoredLine | None:
    """Return the nearest line below `line` that has the same direction and pitch."""
    step = compute_step(line)
    lines_by_spacing = {}
    for other in lines:
        offset = compute_offset(line, other)
        if (
            abs(compute_step(other) / step - 1) < MAX_STEP_DIFFERENCE
            and abs(offset.real) < MAX_HORIZONTAL_OFFSET
            and MIN_LINE_SPACING < offset.imag < MAX_LINE_SPACING
        ):
            lines_by_spacing[offset.imag] = other
    return lines_by_spacing[min(lines_by_spacing)] if lines_by_spacing else None


def find_blocks(lines: Sequence[ScoredLine], line_count: int) -> list[list[ScoredLine]]:
    """Return every run of `line_count` adjacent lines, from top to bottom."""
    blocks = [[line] for line in lines]
    for _ in range(line_count - 1):
        blocks = [
            [*block, next_line]
            for block in blocks
            if (next_line := find_next_line(block[-1], lines))
        ]
    return blocks


@cache
def build_penalties(pattern: str) -> FloatArray:
    is_excluded = [
        [character not in CHARACTER_CLASSES[key] for character in ALPHABET] for key in pattern
    ]
    return np.array(is_excluded, np.float32) * np.float32(EXCLUDED_CHARACTER_PENALTY)


def align_line(line: ScoredLine, pattern: str) -> ScoredLine:
    """Return the consecutive cells that match `pattern` best."""
    start_count = len(line.scores) - len(pattern) + 1
    windows = [slice(start, start + len(pattern)) for start in range(start_count)]
    candidates = [
        ScoredLine(line.centers[window], line.scores[window] - build_penalties(pattern), line.slant)
        for window in windows
    ]
    return max(candidates, key=lambda candidate: candidate.scores.max(axis=1).sum())


def are_columns_aligned(line: ScoredLine, next_line: ScoredLine) -> bool:
    offset = compute_offset(line, next_line)
    slant = (line.slant + next_line.slant) / 2
    return abs(offset.real - slant * offset.imag) < MAX_COLUMN_ERROR


def align_block(block: Sequence[ScoredLine], layout: Layout) -> FloatArray | None:
    """Return the scores of the concatenated lines, or None if they do not fit `layout`."""
    if any(len(line.scores) < layout.line_length for line in block):
        return None
    lines = list(map(align_line, block, layout.line_patterns))
    if not all(starmap(are_columns_aligned, pairwise(lines))):
        return None
    return np.concatenate([line.scores for line in lines])
