"""Schedules anonymous requests, so that signed-in ones keep most of a process's CPU and pool."""

import asyncio
import time
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress

from keyrack.core.concurrency import ConcurrencyLimit, hold_slots

MAX_WAITING_COUNT = 200
# After this time, a request that waits for a lock or a PDF no longer keeps the next one waiting.
TIME_SLICE_SECONDS = 0.25
# A queue of anonymous requests gets at most 1 / (1 + PAUSE_FACTOR) of the CPU.
PAUSE_FACTOR = 3
# How long a request lets signed-in ones finish first. An import can run for minutes.
MAX_IDLE_WAIT_SECONDS = 0.05


class AnonymousRequestScheduler:
    def __init__(self) -> None:
        self.connection_limit = ConcurrencyLimit(
            max_running_count=3, max_waiting_count=MAX_WAITING_COUNT
        )
        # Writes can wait for a property's lock, so they leave one connection to reads.
        self.write_limit = ConcurrencyLimit(
            max_running_count=2, max_waiting_count=MAX_WAITING_COUNT
        )
        self.time_slice_lock = asyncio.Lock()
        self.last_cpu_seconds = 0.0
        self.signed_in_count = 0
        self.idle_event = asyncio.Event()
        self.idle_event.set()

    @contextmanager
    def track_signed_in_request(self) -> Iterator[None]:
        self.signed_in_count += 1
        self.idle_event.clear()
        try:
            yield
        finally:
            self.signed_in_count -= 1
            if self.signed_in_count == 0:
                self.idle_event.set()

    @asynccontextmanager
    async def acquire_slot(self, *, is_write: bool = False) -> AsyncIterator[None]:
        """Wait in arrival order. Raise BusyError at once if the queue is full."""
        limits = [self.write_limit, self.connection_limit] if is_write else [self.connection_limit]
        async with hold_slots(limits, timeout_seconds=None):
            started_event, finished_event = asyncio.Event(), asyncio.Event()
            task = asyncio.create_task(self.run_time_slice(started_event, finished_event))
            try:
                await started_event.wait()
                yield
            finally:
                finished_event.set()
                await task

    async def run_time_slice(
        self, started_event: asyncio.Event, finished_event: asyncio.Event
    ) -> None:
        """Set `started_event`, and start no other request until `finished_event` or a timeout."""
        is_queued = self.time_slice_lock.locked()
        async with self.time_slice_lock:
            if is_queued:
                await asyncio.sleep(self.last_cpu_seconds * PAUSE_FACTOR)
            await wait_for_event(self.idle_event, MAX_IDLE_WAIT_SECONDS)
            start_cpu_seconds = time.process_time()
            started_event.set()
            await wait_for_event(finished_event, TIME_SLICE_SECONDS)
            self.last_cpu_seconds = time.process_time() - start_cpu_seconds


async def wait_for_event(event: asyncio.Event, timeout_seconds: float) -> None:
    with suppress(TimeoutError):
        await asyncio.wait_for(event.wait(), timeout_seconds)
