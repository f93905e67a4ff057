"""Step 2: finds long rows of equally spaced components, in any direction."""

from collections.abc import Iterator
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from keyrack.integrations.scanner.mrz.components import Components

# In units of the pitch, which is the distance between two characters.
MIN_CHARACTER_DIAMETER = 0.6
MAX_CHARACTER_DIAMETER = 1.8
MAX_POSITION_ERROR = 0.3

# Merged, broken and overexposed characters leave gaps in a line.
MAX_GAP_LENGTH = 5
EXTRAPOLATION_POINT_COUNT = 8
MIN_COMPONENT_COUNT = 18
MIN_CELL_COUNT = 26
MAX_LINE_COUNT = 10


@dataclass(frozen=True)
class Line:
    """`coefficients` is a polynomial from a cell's index to its center in the image."""

    coefficients: NDArray[np.complex128]
    cell_count: int

    def compute_centers(self, padding: int) -> NDArray[np.complex128]:
        """Return the cell centers, with `padding` extrapolated cells at each end."""
        indexes = np.arange(-padding, self.cell_count + padding)
        return np.asarray(np.polyval(self.coefficients, indexes), np.complex128)


def has_character_size(diameter: float, step: complex) -> bool:
    return MIN_CHARACTER_DIAMETER * abs(step) <= diameter <= MAX_CHARACTER_DIAMETER * abs(step)


def find_seeds(components: Components) -> Iterator[tuple[int, complex]]:
    """Yield each component that lies midway between its two nearest neighbors, and their step."""
    if len(components.centers) < MIN_COMPONENT_COUNT:
        return
    centers: list[complex] = components.centers.tolist()
    points = np.column_stack([components.centers.real, components.centers.imag]).astype(np.float32)
    # A point's nearest match is the point itself.
    for index, (_, *neighbors) in enumerate(cv2.BFMatcher().knnMatch(points, points, k=3)):
        first, second = (centers[neighbor.trainIdx] - centers[index] for neighbor in neighbors)
        step = (first - second) / 2
        is_midway = abs(first + second) < MAX_POSITION_ERROR * abs(step)
        if is_midway and has_character_size(components.diameters[index], step):
            yield index, step


def trace_line(components: Components, seed_index: int, step: complex) -> dict[int, int]:
    """Follow a row in both directions. Return the component index for each occupied cell index."""
    matches = {0: seed_index}
    for direction in (1, -1):
        cell_index = last_match = 0
        while abs(cell_index - last_match) <= min(MAX_GAP_LENGTH, len(matches) // 2):
            cell_index += direction
            nearest_cells = sorted(matches, reverse=direction > 0)[:EXTRAPOLATION_POINT_COUNT]
            points = [complex(components.centers[matches[cell]]) for cell in nearest_cells]
            if len(points) > 2:
                step = (points[0] - points[-1]) / (nearest_cells[0] - nearest_cells[-1])
            mean_cell_index = sum(nearest_cells) / len(points)
            expected_center = sum(points) / len(points) + step * (cell_index - mean_cell_index)
            distances = np.abs(components.centers - expected_center)
            nearest = int(distances.argmin())
            is_aligned = distances[nearest] < MAX_POSITION_ERROR * abs(step)
            if is_aligned and has_character_size(components.diameters[nearest], step):
                matches[cell_index] = nearest
                last_match = cell_index
    return matches


def fit_line(components: Components, matches: dict[int, int]) -> Line:
    """A cubic absorbs perspective and the curve of a passport's page."""
    cell_indexes = np.array(list(matches)) - min(matches)
    centers = components.centers[list(matches.values())]
    coefficients = np.polyfit(cell_indexes, centers, 3).astype(np.complex128)
    return Line(coefficients, int(cell_indexes.max()) + 1)


def find_lines(components: Components) -> list[Line]:
    """Return the lines with the most components first."""
    traces = []
    traced_indexes: set[int] = set()
    for seed_index, step in find_seeds(components):
        if seed_index in traced_indexes:
            continue
        matches = trace_line(components, seed_index, step)
        new_indexes = set(matches.values()) - traced_indexes
        cell_count = max(matches) - min(matches) + 1
        if len(new_indexes) >= MIN_COMPONENT_COUNT and cell_count >= MIN_CELL_COUNT:
            traces.append(matches)
            traced_indexes |= new_indexes
    traces.sort(key=len, reverse=True)
    return [fit_line(components, matches) for matches in traces[:MAX_LINE_COUNT]]
