"""Recurring background work."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from keyrack.core.context import AppContext


@dataclass(frozen=True)
class Job:
    """Every server process runs every job, so `run` must be safe to run concurrently."""

    run: Callable[[AppContext], Awaitable[None]]
    interval: timedelta


def start_scheduler(context: AppContext, jobs: Sequence[Job]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(job.run, "interval", [context], seconds=job.interval.total_seconds())
    scheduler.start()
    return scheduler
