"""Step 3: resamples the characters of a line into upright cells of the templates' size."""

from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from keyrack.integrations.scanner.mrz.glyphs import (
    CELL_HEIGHT,
    CELL_WIDTH,
    FloatArray,
    normalize_patches,
)

MAX_SHIFT = 2
ALL_CELLS = slice(None)


@dataclass(frozen=True)
class Distortion:
    """What perspective does to the characters of a line, which their centers do not reveal."""

    slant: float = 0.0
    height_scale: float = 1.0
    # The slant added at the line's end and subtracted at its start.
    keystone: float = 0.0


def build_offsets(length: int) -> NDArray[np.float64]:
    """Return pixel offsets from a cell's center in units of the pitch, with room for shifts."""
    padded_length = length + 2 * MAX_SHIFT
    return (np.arange(padded_length, dtype=np.float64) - (padded_length - 1) / 2) / CELL_WIDTH


def extract_cells(
    darkness: MatLike,
    centers: NDArray[np.complex128],
    distortion: Distortion,
    selection: slice = ALL_CELLS,
) -> FloatArray:
    """Return normalized patches with the axes (cell, shift, pixel)."""
    right = np.gradient(centers)
    pitches = np.abs(right)
    # With distance, the pitch shrinks quadratically and the height linearly.
    height_scales = distortion.height_scale * np.sqrt(pitches.mean() / pitches)
    slants = distortion.slant + distortion.keystone * np.linspace(-1, 1, len(centers))
    down = right * height_scales * (1j + slants)
    points = (
        centers[selection, np.newaxis, np.newaxis]
        + right[selection, np.newaxis, np.newaxis] * build_offsets(CELL_WIDTH)
        + down[selection, np.newaxis, np.newaxis] * build_offsets(CELL_HEIGHT)[:, np.newaxis]
    )
    rows = points.reshape(len(points), -1)
    pixels = cv2.remap(
        darkness, rows.real.astype(np.float32), rows.imag.astype(np.float32), cv2.INTER_LINEAR
    )
    padded_cells = pixels.reshape(points.shape).astype(np.float32)
    shifted_cells = sliding_window_view(padded_cells, (1, CELL_HEIGHT, CELL_WIDTH))
    return normalize_patches(shifted_cells.reshape(len(points), -1, CELL_HEIGHT, CELL_WIDTH))
