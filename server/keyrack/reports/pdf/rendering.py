"""Typesets a PDF and scales a logo, off the event loop."""

import asyncio
import json
import struct
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from importlib.resources import files
from io import BytesIO
from typing import BinaryIO

import typst
from PIL import ImageOps

from keyrack.core.errors import InvalidFieldError
from keyrack.core.images import InvalidImageError, read_image_header
from keyrack.core.mail.outbox import Attachment
from keyrack.reports.pdf.content import build_content
from keyrack.reports.pdf.document import BillDocument

# The Japanese file of Noto Sans CJK also has the Chinese and Korean characters.
FONT_PACKAGES = ("fontpkg_inter", "noto_cjk_sans_jp_regular")
MAX_LOGO_FILE_SIZE_BYTES = 5 * 1024 * 1024
MAX_LOGO_PIXEL_COUNT = 13_000_000
LOGO_BOUNDS = (660, 165)

# One thread bounds the memory that Typst and Pillow use.
EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf")


async def render_pdf(document: BillDocument) -> bytes:
    return await asyncio.wrap_future(EXECUTOR.submit(compile_document, document))


async def render_attachment(document: BillDocument) -> Attachment:
    return Attachment(document.file_name, await render_pdf(document))


async def convert_logo(file: BinaryIO) -> bytes:
    return await asyncio.wrap_future(EXECUTOR.submit(scale_logo, file))


@cache
def load_fonts() -> typst.Fonts:
    font_paths = [str(files(package)) for package in FONT_PACKAGES]
    return typst.Fonts(include_system_fonts=False, font_paths=font_paths)


def compile_document(document: BillDocument) -> bytes:
    return typst.compile(
        str(files(__package__) / "bill.typ"),
        font_paths=load_fonts(),
        sys_inputs={"data": json.dumps(build_content(document))},
    )


def scale_logo(file: BinaryIO) -> bytes:
    """Return a PNG within LOGO_BOUNDS, without the metadata of `file`."""
    image = read_image_header(file)
    if image.width * image.height > MAX_LOGO_PIXEL_COUNT:
        raise InvalidFieldError(
            "file", "logo_too_large", f"file has more than {MAX_LOGO_PIXEL_COUNT} pixels."
        )
    try:
        ImageOps.exif_transpose(image, in_place=True)
        logo = image.convert("RGBA")
    except (OSError, SyntaxError, ValueError, struct.error):
        raise InvalidImageError from None
    logo.thumbnail(LOGO_BOUNDS)
    output = BytesIO()
    logo.save(output, "PNG", icc_profile=None)
    return output.getvalue()
