from datetime import timedelta

from sqlalchemy import delete

from keyrack.auth.models import DeviceSession, RefreshToken
from keyrack.core.context import AppContext
from keyrack.core.scheduler import Job
from keyrack.idempotency.models import IdempotencyKey
from keyrack.rate_limits.models import RateLimitCounter


async def delete_expired_rows(context: AppContext) -> None:
    now = context.get_current_time()
    async with context.session_factory.begin() as session:
        for model in (DeviceSession, RefreshToken, IdempotencyKey, RateLimitCounter):
            await session.execute(delete(model).where(model.expires_at <= now))


JOBS = [Job(delete_expired_rows, timedelta(hours=1))]
