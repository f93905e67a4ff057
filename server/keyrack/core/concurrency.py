"""Bounds how many requests of one kind a server process runs at once."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from keyrack.core.errors import RETRY_AFTER_SECONDS, ApiError


class OverloadedError(ApiError):
    code = "overloaded"
    status_code = 503

    def __init__(self, max_waiting_count: int) -> None:
        super().__init__(f"{max_waiting_count} requests are already waiting.")
        self.headers["Retry-After"] = str(RETRY_AFTER_SECONDS)


class ConcurrencyLimit:
    def __init__(self, *, max_running_count: int, max_waiting_count: int) -> None:
        self.semaphore = asyncio.Semaphore(max_running_count)
        self.max_waiting_count = max_waiting_count
        self.waiting_count = 0

    @asynccontextmanager
    async def acquire_slot(self) -> AsyncIterator[None]:
        """Wait in arrival order. Raise OverloadedError at once if the queue is full."""
        if self.semaphore.locked() and self.waiting_count >= self.max_waiting_count:
            raise OverloadedError(self.max_waiting_count)
        self.waiting_count += 1
        try:
            await self.semaphore.acquire()
        finally:
            self.waiting_count -= 1
        try:
            yield
        finally:
            self.semaphore.release()
