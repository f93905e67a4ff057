import asyncio
import threading

import pytest

from keyrack.core.threads import run_in_thread


def test_cancellation_takes_effect_after_the_thread_has_finished():
    started_event, release_event = threading.Event(), threading.Event()

    def wait_for_release():
        started_event.set()
        release_event.wait()

    async def cancel_running_task():
        task = asyncio.create_task(run_in_thread(wait_for_release))
        await asyncio.to_thread(started_event.wait)
        task.cancel()
        _, pending_tasks = await asyncio.wait([task], timeout=0.1)
        release_event.set()
        await asyncio.wait([task])
        return bool(pending_tasks), task.cancelled()

    assert asyncio.run(cancel_running_task()) == (True, True)


def test_exception_of_the_thread_is_raised():
    with pytest.raises(ValueError, match="invalid literal"):
        asyncio.run(run_in_thread(int, "text"))
