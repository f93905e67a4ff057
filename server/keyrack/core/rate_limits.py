"""Fixed-window rate limits, counted in PostgreSQL so that all server processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.context import AppContext
from keyrack.core.errors import RateLimitedError
from keyrack.core.tables import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counter"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


def build_counter_key(context: AppContext, limit: RateLimit, subject: str) -> str:
    return context.cipher.compute_digest(f"{limit.name}:{subject}".encode())


async def enforce_rate_limit(context: AppContext, limit: RateLimit, subject: str) -> None:
    """Count one attempt by `subject`. The count commits at once, so a failed request keeps it."""
    now = context.get_current_time()
    window_end = now + limit.window
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(
            key=build_counter_key(context, limit, subject), attempt_count=1, expires_at=window_end
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    async with context.autonomous_engine.begin() as connection:
        attempt_count, expires_at = (await connection.execute(statement)).one()
    if attempt_count > limit.max_attempts * context.runtime.rate_limit_multiplier:
        raise RateLimitedError(limit.name, math.ceil((expires_at - now).total_seconds()))


async def reset_rate_limit(context: AppContext, limit: RateLimit, subject: str) -> None:
    key = build_counter_key(context, limit, subject)
    async with context.autonomous_engine.begin() as connection:
        await connection.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))
