"""Runs CPU-bound work of a request that can be cancelled."""

import asyncio
from collections.abc import Callable

from starlette.concurrency import run_in_threadpool


async def run_in_thread[**Parameters, Result](
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Like `run_in_threadpool`, but a cancellation takes effect only when `function` has returned.

    A thread cannot be stopped, so its request must keep its slot and its open files until then.
    """
    task = asyncio.create_task(run_in_threadpool(function, *args, **kwargs))
    try:
        await asyncio.wait([task])
    except asyncio.CancelledError:
        await asyncio.gather(task, return_exceptions=True)
        raise
    return task.result()
