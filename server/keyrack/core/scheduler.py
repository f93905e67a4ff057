"""Recurring background work."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from keyrack.core.context import AppContext
from keyrack.core.logs import assign_request_id


@dataclass(frozen=True)
class Job:
    """Every server process runs every job, so `run` must be safe to run concurrently."""

    run: Callable[[AppContext], Awaitable[None]]
    interval: timedelta


async def run_job(job: Job, context: AppContext) -> None:
    assign_request_id()
    await job.run(context)


def start_scheduler(context: AppContext, jobs: Sequence[Job]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        seconds = job.interval.total_seconds()
        scheduler.add_job(
            run_job, "interval", [job, context], name=job.run.__name__, seconds=seconds
        )
    scheduler.start()
    return scheduler
