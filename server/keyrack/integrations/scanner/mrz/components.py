"""Step 1: separates the print from the background and finds its connected components.

Points and vectors are complex numbers, x + yj, so multiplying by 1j turns "right" into "down".
"""

from dataclasses import dataclass
from heapq import nlargest

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

# Wider than any stroke, and narrower than a shadow.
BACKGROUND_KERNEL = np.ones((25, 25), np.uint8)
MIN_DARKNESS = 20
MIN_DIAMETER = 7
MAX_DIAMETER = 90
# Bounds the time spent on a photo of a fine pattern.
MAX_COMPONENT_COUNT = 3000


@dataclass(frozen=True)
class Components:
    """The enclosing circles, which do not depend on the document's rotation."""

    centers: NDArray[np.complex128]
    diameters: NDArray[np.float64]


def resize_image(image: MatLike, long_side: int) -> MatLike:
    height, width = image.shape[:2]
    scale = long_side / max(height, width)
    size = (max(1, round(width * scale)), max(1, round(height * scale)))
    return cv2.resize(image, size, interpolation=cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC)


def compute_darkness(image: MatLike) -> MatLike:
    """Return each pixel's darkness, from 0 to 255, relative to the background around it."""
    smoothed = cv2.GaussianBlur(image, (0, 0), 0.8)
    background = cv2.morphologyEx(smoothed, cv2.MORPH_CLOSE, BACKGROUND_KERNEL)
    return cv2.bitwise_not(cv2.divide(smoothed, background, scale=255))


def find_components(darkness: MatLike, threshold_ratio: float) -> Components:
    """A pixel is print if it exceeds `threshold_ratio` times the darkest pixel near it."""
    threshold = cv2.convertScaleAbs(cv2.dilate(darkness, BACKGROUND_KERNEL), alpha=threshold_ratio)
    mask = (darkness > np.maximum(threshold, MIN_DARKNESS)).view(np.uint8)
    contours, _ = cv2.findContours(mask, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
    # The contour of a hole runs in the opposite direction.
    outlines = [contour for contour in contours if cv2.contourArea(contour, oriented=True) < 0]
    circles = [
        (complex(*center), 2 * radius)
        for center, radius in map(cv2.minEnclosingCircle, outlines)
        if MIN_DIAMETER <= 2 * radius <= MAX_DIAMETER
    ]
    largest_circles = nlargest(MAX_COMPONENT_COUNT, circles, key=lambda circle: circle[1])
    return Components(
        centers=np.array([center for center, _ in largest_circles], np.complex128),
        diameters=np.array([diameter for _, diameter in largest_circles]),
    )
