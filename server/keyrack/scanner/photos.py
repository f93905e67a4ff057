"""Decodes uploaded photos within fixed memory bounds."""

from io import SEEK_END, BytesIO
from typing import BinaryIO

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL.ImageFile import ImageFile
from PIL.JpegImagePlugin import JpegImageFile
from PIL.PngImagePlugin import PngImageFile

from keyrack.core.errors import InvalidFieldError, PayloadTooLargeError
from keyrack.mrz.components import resize_image

MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 40_000_000
# A progressive JPEG is held in memory at full size, whatever the output size.
MAX_PROGRESSIVE_PIXEL_COUNT = 13_000_000
MIN_HALVED_LONG_SIDE = 3600
COPY_LONG_SIDE = 1600
COPY_JPEG_QUALITY = 80


class InvalidImageError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("file", "invalid_image", "file must be a JPEG or PNG image.")


def read_header(file: BinaryIO) -> ImageFile:
    """Decode no pixel, and leave `file` at its start."""
    for image_class in (JpegImageFile, PngImageFile):
        try:
            return image_class(file)
        except (SyntaxError, OSError, ValueError):
            continue
        finally:
            file.seek(0)
    raise InvalidImageError


def validate_photo(file: BinaryIO) -> None:
    if file.seek(0, SEEK_END) > MAX_FILE_SIZE_BYTES:
        raise PayloadTooLargeError(f"file exceeds {MAX_FILE_SIZE_BYTES} bytes.")
    file.seek(0)
    header = read_header(file)
    limit = MAX_PROGRESSIVE_PIXEL_COUNT if "progressive" in header.info else MAX_PIXEL_COUNT
    if header.width * header.height > limit:
        raise PayloadTooLargeError(f"file exceeds {limit} pixels.")


def decode_photo(content: bytes, *, keeps_color: bool = False) -> MatLike:
    """Apply the EXIF orientation, and halve a large photo while decoding it."""
    header = read_header(BytesIO(content))
    is_large = max(header.size) >= MIN_HALVED_LONG_SIDE
    # A PNG is decoded at full size before it is halved, which takes too much memory in color.
    if keeps_color and not (is_large and header.format == "PNG"):
        flags = cv2.IMREAD_REDUCED_COLOR_2 if is_large else cv2.IMREAD_COLOR
    else:
        flags = cv2.IMREAD_REDUCED_GRAYSCALE_2 if is_large else cv2.IMREAD_GRAYSCALE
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
