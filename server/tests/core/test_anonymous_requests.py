import asyncio

import pytest

from keyrack.core import anonymous_requests
from keyrack.core.anonymous_requests import AnonymousRequestScheduler

UNREACHED_TIMEOUT_SECONDS = 3600


@pytest.fixture
def scheduler(monkeypatch):
    monkeypatch.setattr(anonymous_requests, "TIME_SLICE_SECONDS", UNREACHED_TIMEOUT_SECONDS)
    monkeypatch.setattr(anonymous_requests, "MAX_IDLE_WAIT_SECONDS", UNREACHED_TIMEOUT_SECONDS)
    return AnonymousRequestScheduler()


async def run_ready_tasks():
    for _ in range(20):
        await asyncio.sleep(0)


async def run_request(scheduler, events):
    async with scheduler.acquire_slot():
        events.append("start")
        await run_ready_tasks()
        events.append("end")


def test_requests_run_one_at_a_time(scheduler):
    events = []

    async def run_requests():
        await asyncio.gather(*(run_request(scheduler, events) for _ in range(5)))

    asyncio.run(run_requests())

    assert events == ["start", "end"] * 5


def test_queued_request_pauses_for_a_multiple_of_the_previous_cpu_time(scheduler, monkeypatch):
    pauses, sleep = [], asyncio.sleep
    cpu_times = iter([10, 12, 20, 21])

    async def record_pause(seconds):
        pauses.append(seconds)
        await sleep(0)

    async def run_requests():
        await asyncio.gather(run_request(scheduler, []), run_request(scheduler, []))

    monkeypatch.setattr(anonymous_requests.time, "process_time", lambda: next(cpu_times))
    monkeypatch.setattr(asyncio, "sleep", record_pause)

    asyncio.run(run_requests())

    assert list(filter(None, pauses)) == [2 * anonymous_requests.PAUSE_FACTOR]


def test_slow_request_lets_the_next_one_start_after_its_time_slice(scheduler, monkeypatch):
    monkeypatch.setattr(anonymous_requests, "TIME_SLICE_SECONDS", 0)
    events = []

    async def run_requests():
        async with scheduler.acquire_slot():
            await run_request(scheduler, events)

    asyncio.run(run_requests())

    assert events == ["start", "end"]


def test_request_waits_for_a_signed_in_one(scheduler):
    events = []

    async def run_requests():
        with scheduler.track_signed_in_request():
            task = asyncio.create_task(run_request(scheduler, events))
            await run_ready_tasks()
            events.append("signed-in end")
        await task

    asyncio.run(run_requests())

    assert events == ["signed-in end", "start", "end"]


def test_wait_for_a_signed_in_request_is_bounded(scheduler, monkeypatch):
    monkeypatch.setattr(anonymous_requests, "MAX_IDLE_WAIT_SECONDS", 0)
    events = []

    with scheduler.track_signed_in_request():
        asyncio.run(run_request(scheduler, events))

    assert events == ["start", "end"]


def test_failed_request_releases_its_slot(scheduler):
    events = []

    async def run_requests():
        with pytest.raises(ValueError, match="failed"):
            async with scheduler.acquire_slot():
                raise ValueError("failed")
        await run_request(scheduler, events)

    asyncio.run(run_requests())

    assert events == ["start", "end"]
