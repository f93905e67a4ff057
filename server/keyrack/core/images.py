"""Opens an uploaded JPEG or PNG file."""

from typing import BinaryIO

from PIL.ImageFile import ImageFile
from PIL.JpegImagePlugin import JpegImageFile
from PIL.PngImagePlugin import PngImageFile

from keyrack.core.errors import InvalidFieldError


class InvalidImageError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("file", "invalid_image", "file must be a JPEG or PNG image.")


def read_image_header(file: BinaryIO) -> ImageFile:
    """Decode no pixel, and leave `file` at its start."""
    for image_class in (JpegImageFile, PngImageFile):
        try:
            return image_class(file)
        except (SyntaxError, OSError, ValueError):
            continue
        finally:
            file.seek(0)
    raise InvalidImageError
