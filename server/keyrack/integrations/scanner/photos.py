"""Decodes uploaded photos within fixed memory bounds."""

from io import SEEK_END, BytesIO
from typing import BinaryIO

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL.ImageFile import ImageFile
from PIL.JpegImagePlugin import get_sampling

from keyrack.core.errors import PayloadTooLargeError
from keyrack.core.images import InvalidImageError, read_image_header
from keyrack.integrations.scanner.mrz.components import resize_image

MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 40_000_000
MAX_PROGRESSIVE_PIXEL_COUNT = 6_000_000
MAX_SUBSAMPLED_PROGRESSIVE_PIXEL_COUNT = 13_000_000
# Pillow's code for 4:2:0.
CHROMA_SUBSAMPLING = 2

MAX_DECODED_PIXEL_COUNT = 5_000_000
# By reduction factor.
GRAYSCALE_FLAGS = {
    1: cv2.IMREAD_GRAYSCALE,
    2: cv2.IMREAD_REDUCED_GRAYSCALE_2,
    4: cv2.IMREAD_REDUCED_GRAYSCALE_4,
}
COLOR_FLAGS = {1: cv2.IMREAD_COLOR, 2: cv2.IMREAD_REDUCED_COLOR_2, 4: cv2.IMREAD_REDUCED_COLOR_4}

COPY_LONG_SIDE = 1600
COPY_JPEG_QUALITY = 80


def get_pixel_limit(header: ImageFile) -> int:
    """A progressive JPEG is held in memory at full size, whatever the output size."""
    if "progressive" not in header.info:
        return MAX_PIXEL_COUNT
    if get_sampling(header) == CHROMA_SUBSAMPLING:
        return MAX_SUBSAMPLED_PROGRESSIVE_PIXEL_COUNT
    return MAX_PROGRESSIVE_PIXEL_COUNT


def validate_photo(file: BinaryIO) -> None:
    if file.seek(0, SEEK_END) > MAX_FILE_SIZE_BYTES:
        raise PayloadTooLargeError(f"file exceeds {MAX_FILE_SIZE_BYTES} bytes.")
    file.seek(0)
    header = read_image_header(file)
    limit = get_pixel_limit(header)
    if header.width * header.height > limit:
        raise PayloadTooLargeError(f"file exceeds {limit} pixels.")


def decode_photo(content: bytes, *, keeps_color: bool = False) -> MatLike:
    """Decode a validated photo upright, and reduce a large one while decoding it."""
    header = read_image_header(BytesIO(content))
    pixel_count = header.width * header.height
    reduction = min(
        factor for factor in GRAYSCALE_FLAGS if pixel_count / factor**2 <= MAX_DECODED_PIXEL_COUNT
    )
    # A PNG is decoded at full size before it is reduced, which takes too much memory in color.
    is_reduced_png = reduction > 1 and header.format == "PNG"
    flags = (COLOR_FLAGS if keeps_color and not is_reduced_png else GRAYSCALE_FLAGS)[reduction]
    try:
        photo = cv2.imdecode(np.frombuffer(content, np.uint8), flags)
    except cv2.error:
        raise InvalidImageError from None
    if photo is None:
        raise InvalidImageError
    return photo


def encode_copy(content: bytes) -> bytes:
    """Return a small JPEG without the photo's metadata, which can include its location."""
    photo = decode_photo(content, keeps_color=True)
    copy = resize_image(photo, min(COPY_LONG_SIDE, max(photo.shape[:2])))
    _, jpeg = cv2.imencode(".jpg", copy, [cv2.IMWRITE_JPEG_QUALITY, COPY_JPEG_QUALITY])
    return jpeg.tobytes()
