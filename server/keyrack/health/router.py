from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from keyrack.core.context import RequestSession
from keyrack.core.errors import ApiError
from keyrack.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


class DatabaseUnavailableError(ApiError):
    code = "database_unavailable"
    status_code = 503


@router.get("/health")
async def check_health(session: RequestSession) -> HealthResponse:
    """Answer 200 when the database answers."""
    try:
        await session.execute(select(1))
    except OperationalError:
        raise DatabaseUnavailableError("PostgreSQL does not answer.") from None
    return HealthResponse(status="ok")
