from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from keyrack.api.common.access import PUBLIC
from keyrack.api.common.dependencies import RequestSession
from keyrack.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health", dependencies=[PUBLIC])
async def check_health(session: RequestSession) -> HealthResponse:
    """Answer 200 when the database answers."""
    await session.execute(select(1))
    return HealthResponse(status="ok")
