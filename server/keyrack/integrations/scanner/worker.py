"""Processes photos off the event loop, one at a time, which bounds a server process's memory."""

import asyncio
import ctypes
import platform
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from fastapi import UploadFile

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit
from keyrack.integrations.scanner.photos import validate_photo

PHOTO_LIMIT = RateLimit("document_photo", max_attempts=30, window=timedelta(minutes=1))

# The parameter's number in glibc's malloc.h.
M_MMAP_THRESHOLD = -3
MMAP_THRESHOLD_BYTES = 1024 * 1024


def set_mmap_threshold() -> None:
    """Make glibc return freed images to the operating system. See mallopt(3).

    By default it raises the threshold to the largest freed block, and retains up to 60 MB.
    """
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).mallopt(M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTES)


executor = ThreadPoolExecutor(
    max_workers=1, thread_name_prefix="scanner", initializer=set_mmap_threshold
)


async def process_photo[Result](
    scope: PropertyScope, upload: UploadFile, process: Callable[[bytes], Result]
) -> Result:
    """End the request's transaction and return `process(content)`.

    Queued photos would otherwise hold every pooled connection, and block other requests.
    """
    await enforce_rate_limit(scope.context, PHOTO_LIMIT, str(scope.actor.user_id))
    await scope.session.close()
    await asyncio.to_thread(validate_photo, upload.file)
    return await asyncio.wrap_future(executor.submit(lambda: process(upload.file.read())))
