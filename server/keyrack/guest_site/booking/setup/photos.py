"""The booking page's photos. Each is stored as JPEG files of several sizes, without metadata."""

import asyncio
import hashlib
import struct
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from enum import StrEnum, auto
from io import BytesIO
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from PIL import Image, ImageCms, ImageOps
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import (
    LockedScope,
    PropertyScope,
    change_property_in_new_transaction,
)
from keyrack.core.context import AppContext
from keyrack.core.errors import ApiError, InvalidFieldError, NotFoundError
from keyrack.core.images import InvalidImageError, read_image_header
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit
from keyrack.core.stored_files import delete_files_without_row, load_directory, write_file
from keyrack.guest_site.booking.setup.listings import list_photos
from keyrack.models.booking_page import Photo
from keyrack.models.units import Unit

MAX_PHOTO_FILE_SIZE_BYTES = 10 * 1024 * 1024
# A JPEG decoder scales a larger photo down while it reads.
MAX_DECODED_PIXEL_COUNT = 16_000_000
MAX_JPEG_PIXEL_COUNT = 64_000_000
MAX_PHOTOS_PER_SUBJECT = 12
MAX_PHOTOS_PER_PROPERTY = 200
JPEG_QUALITY = 80
UPLOAD_LIMIT = RateLimit("page_photo", max_attempts=60, window=timedelta(minutes=1))

# One thread bounds the memory that Pillow uses.
EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo")


class PhotoSize(StrEnum):
    LARGE = auto()
    SMALL = auto()


# The longer edge in pixels, largest first.
EDGE_LENGTHS = {PhotoSize.LARGE: 1600, PhotoSize.SMALL: 720}

type PhotoFiles = dict[PhotoSize, bytes]


class PhotoLimitError(ApiError):
    code = "photo_limit_reached"


async def upload_photo(scope: PropertyScope, unit_id: UUID | None, file: BinaryIO) -> Photo:
    """End the transaction of `scope`, so that a queued photo holds no database connection."""
    await enforce_rate_limit(scope.context, UPLOAD_LIMIT, str(scope.actor.user_id))
    await scope.session.close()
    files = await asyncio.wrap_future(EXECUTOR.submit(encode_sizes, file))
    async with change_property_in_new_transaction(scope) as locked_scope:
        return await add_photo(locked_scope, unit_id, files)


def encode_sizes(file: BinaryIO) -> PhotoFiles:
    try:
        image = decode_photo(file)
    except (OSError, SyntaxError, ValueError, struct.error):
        raise InvalidImageError from None
    files = {}
    for size, edge_length in EDGE_LENGTHS.items():
        image.thumbnail((edge_length, edge_length))
        output = BytesIO()
        image.save(output, "JPEG", quality=JPEG_QUALITY, progressive=True)
        files[size] = output.getvalue()
    return files


def decode_photo(file: BinaryIO) -> Image.Image:
    """Return upright sRGB pixels on white, in a new image that has none of the file's metadata."""
    image = read_image_header(file)
    file_pixel_count = image.width * image.height
    edge_length = EDGE_LENGTHS[PhotoSize.LARGE]
    scale = min(edge_length / max(image.size), 1)
    image.draft(None, (max(round(image.width * scale), 1), max(round(image.height * scale), 1)))
    if (
        file_pixel_count > MAX_JPEG_PIXEL_COUNT
        or image.width * image.height > MAX_DECODED_PIXEL_COUNT
    ):
        raise InvalidFieldError("file", "photo_too_large", f"file has {file_pixel_count} pixels.")
    ImageOps.exif_transpose(image, in_place=True)
    source = image.convert("RGBA")
    source.thumbnail((edge_length, edge_length))
    pixels = Image.new("RGB", source.size, "white")
    pixels.paste(source, mask=source)
    return convert_to_srgb(pixels, image.info.get("icc_profile"))


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Phones use a wider colour space, whose values would look dull without their profile."""
    if not icc_profile:
        return image
    try:
        ImageCms.profileToProfile(
            image, BytesIO(icc_profile), ImageCms.createProfile("sRGB"), inPlace=True
        )
    # The profile is damaged, or is not for RGB. The values are then taken as sRGB.
    except ImageCms.PyCMSError:
        return image
    image.info.clear()
    return image


async def load_photo_directory(context: AppContext, session: AsyncSession, size: PhotoSize) -> Path:
    return await load_directory(context, session, "photos") / size


async def find_photo_file(
    context: AppContext, session: AsyncSession, photo_id: UUID, size: PhotoSize
) -> Path:
    path = await load_photo_directory(context, session, size) / str(photo_id)
    if await session.get(Photo, photo_id) is None or not await asyncio.to_thread(path.is_file):
        raise NotFoundError(f"Photo {photo_id} was not found.")
    return path


async def add_photo(scope: LockedScope, unit_id: UUID | None, files: PhotoFiles) -> Photo:
    """Append a photo of the unit `unit_id`, or of the property for None, unless it is there."""
    if unit_id is not None:
        await scope.load_referenced_record(Unit, unit_id, field="unitId")
    photos = await list_photos(scope)
    subject_photos = {photo.digest: photo for photo in photos if photo.unit_id == unit_id}
    digest = hashlib.sha256(files[PhotoSize.LARGE]).hexdigest()
    if digest in subject_photos:
        return subject_photos[digest]
    if len(subject_photos) >= MAX_PHOTOS_PER_SUBJECT or len(photos) >= MAX_PHOTOS_PER_PROPERTY:
        raise PhotoLimitError(
            f"The limits are {MAX_PHOTOS_PER_SUBJECT} photos of one subject, "
            f"and {MAX_PHOTOS_PER_PROPERTY} in all."
        )
    photo = Photo(
        property_id=scope.property.id,
        unit_id=unit_id,
        sort_index=photos[-1].sort_index + 1 if photos else 0,
        digest=digest,
    )
    scope.session.add(photo)
    await scope.session.flush()
    for size, jpeg in files.items():
        directory = await load_photo_directory(scope.context, scope.session, size)
        await asyncio.to_thread(write_file, directory / str(photo.id), jpeg)
    return photo


async def make_cover(scope: LockedScope, photo: Photo) -> None:
    """Put `photo` before the other photos of its subject."""
    photo.sort_index = (await list_photos(scope))[0].sort_index - 1


async def delete_photo(scope: LockedScope, photo: Photo) -> None:
    """`delete_orphaned_photos` later removes the files."""
    await scope.session.delete(photo)


async def delete_orphaned_photos(context: AppContext) -> None:
    for size in PhotoSize:
        async with context.session_factory.begin() as session:
            directory = await load_photo_directory(context, session, size)
        await delete_files_without_row(context, directory, Photo)
