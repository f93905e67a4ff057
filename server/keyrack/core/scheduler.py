"""Recurring background work."""

import logging
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from keyrack.core.context import AppContext
from keyrack.core.database import CONNECTION_ERRORS, is_lock_timeout
from keyrack.core.logs import assign_request_id, describe_exception

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    """Every server process runs every job, so `run` must be safe to run concurrently."""

    run: Callable[[AppContext], Awaitable[None]]
    interval: timedelta


async def run_job(job: Job, context: AppContext) -> None:
    assign_request_id()
    try:
        await job.run(context)
    # During an outage, a traceback for each run would fill the log.
    except CONNECTION_ERRORS as error:
        if is_lock_timeout(error):
            logger.warning("Job %s timed out on a lock, and will run again.", job.run.__name__)
            return
        cause = describe_exception(error.__cause__ or error)
        logger.error("Job %s cannot reach PostgreSQL: %s", job.run.__name__, cause)


def start_scheduler(context: AppContext, jobs: Sequence[Job]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        seconds = job.interval.total_seconds()
        scheduler.add_job(
            run_job, "interval", [job, context], name=job.run.__name__, seconds=seconds
        )
    scheduler.start()
    return scheduler
