import asyncio

import pytest

from keyrack.core.concurrency import ConcurrencyLimit, hold_slots
from keyrack.core.errors import BusyError


async def use_slots(*limits, timeout_seconds=None):
    async with hold_slots(limits, timeout_seconds=timeout_seconds):
        await asyncio.sleep(0.01)


def test_full_queue_refuses_at_once():
    limit = ConcurrencyLimit(max_running_count=0, max_waiting_count=0)

    with pytest.raises(BusyError, match="already waiting"):
        asyncio.run(use_slots(limit))


def test_timeout_releases_the_slots_that_were_granted():
    free_limit, full_limit = (ConcurrencyLimit(max_running_count=count) for count in (1, 0))

    with pytest.raises(BusyError, match="within 0 seconds"):
        asyncio.run(use_slots(free_limit, full_limit, timeout_seconds=0))

    assert (free_limit.semaphore.locked(), full_limit.waiting_count) == (False, 0)


def test_timeout_does_not_apply_to_the_block():
    limit = ConcurrencyLimit(max_running_count=1)

    asyncio.run(use_slots(limit, timeout_seconds=0))

    assert not limit.semaphore.locked()
