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
            return refuse_animation(image_class(file), file)
        except (SyntaxError, OSError, ValueError):
            continue
        finally:
            file.seek(0)
    raise InvalidImageError


def refuse_animation(image: ImageFile, file: BinaryIO) -> ImageFile:
    """A decoder keeps several full-size frames for any PNG that has an `acTL` chunk."""
    if isinstance(image, PngImageFile) and image.tile:
        file.seek(0)
        if b"acTL" in file.read(image.tile[0].offset):
            raise InvalidImageError
    return image
