import asyncio
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from keyrack.api.common.access import PUBLIC
from keyrack.api.common.dependencies import RequestContext
from keyrack.core.context import AppContext
from keyrack.core.database import CONNECTION_ERRORS
from keyrack.core.errors import DatabaseUnavailableError
from keyrack.core.schemas import Schema

TIMEOUT_SECONDS = 3

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health", dependencies=[PUBLIC])
async def check_health(context: RequestContext) -> HealthResponse:
    """Answer 200 when the database answers within 3 seconds, else 503."""
    # Cancelling a query waits for PostgreSQL too, so a late probe runs on and serves later checks.
    if context.health_probe is None or context.health_probe.done():
        context.health_probe = asyncio.create_task(probe_database(context))
    probe = context.health_probe
    await asyncio.wait([probe], timeout=TIMEOUT_SECONDS)
    if not (probe.done() and probe.result()):
        raise DatabaseUnavailableError("PostgreSQL does not answer.")
    return HealthResponse(status="ok")


async def probe_database(context: AppContext) -> bool:
    try:
        async with context.autonomous_engine.connect() as connection:
            await connection.execute(select(1))
    except CONNECTION_ERRORS:
        return False
    return True
