"""Admits signed-in requests, so that no property takes a process's connections, memory or threads.

A route is a READ or a WRITE by its method, unless its `dependencies` name another workload.
"""

import asyncio
import time
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager, suppress
from dataclasses import dataclass
from uuid import UUID

from fastapi import Depends, Request
from starlette.requests import ClientDisconnect

from keyrack.accounts.access.caller import Caller, load_device_caller
from keyrack.core.concurrency import ConcurrencyLimit, hold_slots
from keyrack.core.errors import BusyError

# The app waits 15 seconds for the response to a write.
WRITE_DEADLINE_SECONDS = 14


@dataclass(frozen=True)
class Workload:
    """The limits of one kind of request in one server process."""

    name: str
    max_count_per_property: int
    # For all properties together. A request with this limit stops when its client disconnects.
    max_count: int | None = None
    max_waiting_count: int = 200
    max_wait_seconds: float = 8

    async def __call__(self) -> None:
        """As a dependency, a workload only marks its route for `find_workload`."""


READ = Workload("read", max_count_per_property=3)
WRITE = Workload("write", max_count_per_property=3)
# It calls another service or changes very many rows, and finishes even without its client.
SLOW_WRITE = Depends(Workload("slow write", max_count_per_property=2))
# It reads up to five years of nights, which keeps one of PostgreSQL's processes busy.
REPORT = Depends(Workload("report", max_count_per_property=2, max_count=6, max_waiting_count=50))
# It takes up to about a second of CPU time, as for a PDF, a photo or a search for moves.
COMPUTATION = Depends(
    Workload("computation", max_count_per_property=1, max_count=3, max_waiting_count=20)
)
# It reads or writes a file of up to 100,000 rows.
FILE_TRANSFER = Depends(
    Workload(
        "file", max_count_per_property=1, max_count=2, max_waiting_count=3, max_wait_seconds=12
    )
)


def find_workload(request: Request) -> Workload:
    for item in request.scope["route"].dependencies:
        if isinstance(item.dependency, Workload):
            return item.dependency
    return READ if request.method == "GET" else WRITE


async def find_tenant_id(request: Request, caller: Caller) -> UUID:
    """Return the id of the request's property, or of its user if only a record tells which."""
    if len(caller.scopes) == 1:
        return next(iter(caller.scopes))
    requested_id = request.query_params.get("propertyId") or await read_body_property_id(request)
    return next((key for key in caller.scopes if str(key) == requested_id), caller.user.id)


async def read_body_property_id(request: Request) -> object:
    """FastAPI has already read and parsed the body of a route that declares one."""
    if request.scope["route"].body_field is None:
        return None
    if request.headers.get("Content-Type", "").startswith("multipart/"):
        return (await request.form()).get("propertyId")
    with suppress(ValueError, AttributeError, RuntimeError):
        return (await request.json()).get("propertyId")
    return None


def list_limits(caller: Caller, workload: Workload, tenant_id: UUID) -> list[ConcurrencyLimit]:
    max_counts = {tenant_id: workload.max_count_per_property, None: workload.max_count}
    return [
        caller.context.limits.setdefault(
            (workload, key),
            ConcurrencyLimit(max_running_count=count, max_waiting_count=workload.max_waiting_count),
        )
        for key, count in max_counts.items()
        if count is not None
    ]


@asynccontextmanager
async def admit_caller(request: Request, caller: Caller) -> AsyncIterator[Caller]:
    """Hold a slot of the route's workload during the block. The wait holds no connection."""
    start_time = time.monotonic()
    workload = find_workload(request)
    limits = list_limits(caller, workload, await find_tenant_id(request, caller))
    must_wait = any(limit.semaphore.locked() for limit in limits)
    async with AsyncExitStack() as stack:
        if workload.max_count is not None:
            await stack.enter_async_context(stop_on_disconnect(request))
        if must_wait:
            await caller.session.close()
        await stack.enter_async_context(
            hold_slots(limits, timeout_seconds=workload.max_wait_seconds)
        )
        if must_wait:
            caller = await load_device_caller(
                caller.context, caller.session, caller.device_session_id
            )
        with caller.context.anonymous_scheduler.track_signed_in_request():
            yield caller

    # The request's transaction commits next.
    if workload is WRITE:
        if await request.is_disconnected():
            raise ClientDisconnect
        if time.monotonic() - start_time > WRITE_DEADLINE_SECONDS:
            raise BusyError(f"The write took more than {WRITE_DEADLINE_SECONDS} seconds.")


@asynccontextmanager
async def stop_on_disconnect(request: Request) -> AsyncIterator[None]:
    """Cancel the block when the client disconnects. The request's body must have been read."""
    timeout = asyncio.timeout(None)

    async def expire_on_disconnect() -> None:
        while (await request.receive())["type"] != "http.disconnect":
            continue
        timeout.reschedule(0)

    try:
        async with timeout:
            watcher = asyncio.create_task(expire_on_disconnect())
            try:
                yield
            finally:
                watcher.cancel()
    except TimeoutError:
        if timeout.expired():
            raise ClientDisconnect from None
        raise
