"""Bounds how many tasks of one kind a server process runs at once."""

import asyncio
import math
from collections.abc import AsyncIterator, Sequence
from contextlib import ExitStack, asynccontextmanager

from keyrack.core.errors import BusyError


class ConcurrencyLimit:
    def __init__(self, *, max_running_count: int, max_waiting_count: float = math.inf) -> None:
        self.semaphore = asyncio.Semaphore(max_running_count)
        self.max_waiting_count = max_waiting_count
        self.waiting_count = 0

    async def wait_for_slot(self) -> None:
        if self.semaphore.locked() and self.waiting_count >= self.max_waiting_count:
            raise BusyError(f"{self.max_waiting_count} requests are already waiting.")
        self.waiting_count += 1
        try:
            await self.semaphore.acquire()
        finally:
            self.waiting_count -= 1


@asynccontextmanager
async def hold_slots(
    limits: Sequence[ConcurrencyLimit], *, timeout_seconds: float | None
) -> AsyncIterator[None]:
    """Hold a slot of each of `limits` during the block. Slots are granted in arrival order.

    Raise BusyError if a queue is full, or if the wait exceeds `timeout_seconds`.
    """
    with ExitStack() as stack:
        try:
            async with asyncio.timeout(timeout_seconds):
                for limit in limits:
                    await limit.wait_for_slot()
                    stack.callback(limit.semaphore.release)
        except TimeoutError:
            raise BusyError(f"No slot became free within {timeout_seconds} seconds.") from None
        yield
