"""Runs the steps that read an MRZ from a grayscale photo."""

from collections.abc import Iterator

import cv2
from cv2.typing import MatLike

from keyrack.integrations.scanner.mrz.blocks import align_block, find_blocks
from keyrack.integrations.scanner.mrz.components import (
    compute_darkness,
    find_components,
    resize_image,
)
from keyrack.integrations.scanner.mrz.decoding import decode_zone
from keyrack.integrations.scanner.mrz.layouts import LAYOUTS
from keyrack.integrations.scanner.mrz.lines import find_lines
from keyrack.integrations.scanner.mrz.matching import score_line
from keyrack.integrations.scanner.mrz.parsing import Zone
from keyrack.integrations.scanner.mrz.uncertainty import find_uncertain_fields

# (Long side in pixels, threshold ratio). The second attempt separates small or blurred
# characters, and the third joins large or faint ones.
ATTEMPTS = ((1600, 0.55), (2200, 0.7), (1000, 0.42))

# Limit OpenCV to one thread, which leaves the other cores to requests.
cv2.setNumThreads(1)


def find_zones(image: MatLike, threshold_ratio: float) -> Iterator[Zone]:
    darkness = compute_darkness(image)
    lines = find_lines(find_components(darkness, threshold_ratio))
    scored_lines = [scored for line in lines if (scored := score_line(darkness, line))]
    for layout in LAYOUTS:
        for block in find_blocks(scored_lines, layout.line_count):
            scores = align_block(block, layout)
            if scores is not None and (zone := decode_zone(scores, layout)):
                yield zone


def count_defects(zone: Zone) -> tuple[int, int]:
    return zone.count_failed_checks(), len(find_uncertain_fields(zone))


def read_zone(photo: MatLike) -> Zone | None:
    zones: list[Zone] = []
    for long_side, threshold_ratio in ATTEMPTS:
        zones += find_zones(resize_image(photo, long_side), threshold_ratio)
        if any(all(zone.checks) for zone in zones):
            break
    return min(zones, key=count_defects, default=None)
