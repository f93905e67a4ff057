"""Simulates a phone's photo of a page on a desk."""

from dataclasses import dataclass
from io import BytesIO
from random import Random

import cv2
import numpy as np
from PIL import ExifTags, Image

EXIF_ROTATE_CLOCKWISE = 6
# In page widths.
CAMERA_DISTANCE = 1.6


@dataclass(frozen=True)
class Conditions:
    size: tuple[int, int] = (1200, 1600)
    # The page's width as a share of the photo's width.
    coverage: float = 0.85
    rotation_degrees: float = 0
    tilt_degrees: tuple[float, float] = (0, 0)
    # In thousandths of the page's width.
    blur_sigma: float = 0.5
    shadow_strength: float = 0.1
    glare_strength: float = 0
    noise_sigma: float = 2
    seed: int = 0


def generate_conditions(random: Random) -> Conditions:
    return Conditions(
        size=(3024, 4032),
        coverage=random.uniform(0.4, 0.8),
        rotation_degrees=random.choice((0, 90, 180, 270)) + random.uniform(-20, 20),
        tilt_degrees=(random.uniform(-25, 25), random.uniform(-20, 20)),
        blur_sigma=random.uniform(0.4, 2.2),
        shadow_strength=random.uniform(0.1, 0.6),
        noise_sigma=random.uniform(2, 8),
        seed=random.randrange(2**31),
    )


def compute_homography(page: Image.Image, conditions: Conditions) -> np.ndarray:
    corners = np.array([(0, 0), (1, 0), (1, 1), (0, 1)]) * page.size
    centered = np.column_stack([(corners - corners.mean(axis=0)) / page.width, np.zeros(4)])
    tilt, _ = cv2.Rodrigues(np.radians([*conditions.tilt_degrees, 0]))
    rotation, _ = cv2.Rodrigues(np.radians([0, 0, conditions.rotation_degrees]))
    points = centered @ (rotation @ tilt).T
    projected = points[:, :2] / (1 + points[:, 2:] / CAMERA_DISTANCE)
    pixels = projected * conditions.coverage * conditions.size[0] + np.array(conditions.size) / 2
    return cv2.getPerspectiveTransform(corners.astype(np.float32), pixels.astype(np.float32))


def add_glare(page: Image.Image, strength: float, random: np.random.Generator) -> np.ndarray:
    """Overexpose a spot of the MRZ. A `strength` above 1 erases the print at its center."""
    rows, columns = np.ogrid[: page.height, : page.width]
    x, y = random.uniform((0.1, 0.75), (0.9, 0.95)) * page.size
    radius = random.uniform(0.02, 0.1) * page.width
    opacity = strength * np.exp(-((columns - x) ** 2 + (rows - y) ** 2) / radius**2)
    mask = Image.fromarray((255 * opacity.clip(0, 1)).astype(np.uint8))
    return np.asarray(Image.composite(Image.new("RGB", page.size, "white"), page, mask))


def photograph_page(page: Image.Image, conditions: Conditions) -> bytes:
    """Return a JPEG that is stored sideways with an EXIF orientation, as a phone's is."""
    random = np.random.default_rng(conditions.seed)
    size = conditions.size
    wood_grain = random.uniform(0.7, 1, (300, 12, 1)) * (150, 112, 78)
    photo = cv2.warpPerspective(
        add_glare(page, conditions.glare_strength, random),
        compute_homography(page, conditions),
        size,
        dst=cv2.resize(wood_grain.astype(np.uint8), size),
        borderMode=cv2.BORDER_TRANSPARENT,
    )
    light = 255 * random.uniform(1 - conditions.shadow_strength, 1, (6, 5, 1)).repeat(3, axis=2)
    photo = cv2.multiply(photo, cv2.resize(light.astype(np.uint8), size), scale=1 / 255)
    blur_sigma = conditions.blur_sigma * conditions.coverage * size[0] / 1000
    photo = cv2.GaussianBlur(photo, (0, 0), blur_sigma)
    noise = random.normal(0, conditions.noise_sigma, 1_000_003).astype(np.int8)
    photo = cv2.add(photo, np.resize(noise, photo.shape), dtype=cv2.CV_8U)

    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = EXIF_ROTATE_CLOCKWISE
    output = BytesIO()
    sideways_photo = Image.fromarray(cv2.rotate(photo, cv2.ROTATE_90_COUNTERCLOCKWISE))
    sideways_photo.save(output, "JPEG", quality=70, exif=exif)
    return output.getvalue()
