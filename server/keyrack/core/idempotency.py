"""The stored outcome of each write that a user sent with an Idempotency-Key header."""

from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import ForeignKey, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.sql.dml import ReturningInsert

from keyrack.core.tables import Base

KEY_LIFETIME = timedelta(hours=24)


class IdempotencyKey(Base):
    __tablename__ = "idempotency_key"

    # An immediate check would lock the user's row while the write waits for a property's lock, and
    # deadlock with an account deletion or e-mail change that holds that lock.
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_account.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED"),
        primary_key=True,
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    request_digest: Mapped[str]
    # Null only inside the transaction that claims the key.
    encrypted_response: Mapped[bytes | None]
    # The user needs `permission` on `property_id` to read the response again.
    property_id: Mapped[UUID | None]
    permission: Mapped[str | None]
    expires_at: Mapped[datetime]


@cache
def build_claim_statement() -> ReturningInsert[IdempotencyKey]:
    """Built once, because every write runs it. An expired key is replaced."""
    values: dict[str, object] = {
        "request_digest": bindparam("digest"),
        "encrypted_response": None,
        "property_id": None,
        "expires_at": bindparam("expiry_time"),
    }
    return (
        insert(IdempotencyKey)
        .values(user_id=bindparam("caller_id"), key=bindparam("claimed_key"), **values)
        .on_conflict_do_update(
            index_elements=[IdempotencyKey.user_id, IdempotencyKey.key],
            set_=values,
            where=IdempotencyKey.expires_at <= bindparam("now"),
        )
        .returning(IdempotencyKey)
        .execution_options(dml_strategy="orm")
    )


async def claim_key(
    session: AsyncSession, user_id: UUID, key: str, request_digest: str, now: datetime
) -> IdempotencyKey:
    """Insert `key` or return its stored row. The insert waits for a concurrent duplicate."""
    parameters = {
        "caller_id": user_id,
        "claimed_key": key,
        "digest": request_digest,
        "now": now,
        "expiry_time": now + KEY_LIFETIME,
    }
    claimed_key = await session.scalar(build_claim_statement(), parameters)
    return claimed_key or await session.get_one(IdempotencyKey, (user_id, key))
