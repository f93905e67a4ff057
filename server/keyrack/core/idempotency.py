"""The stored outcome of each write that a user sent with an Idempotency-Key header."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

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


async def claim_key(
    session: AsyncSession, user_id: UUID, key: str, request_digest: str, now: datetime
) -> IdempotencyKey:
    """Insert `key` or return its stored row. The insert waits for a concurrent duplicate."""
    values = {
        "request_digest": request_digest,
        "encrypted_response": None,
        "property_id": None,
        "expires_at": now + KEY_LIFETIME,
    }
    claimed_key = await session.scalar(
        insert(IdempotencyKey)
        .values(user_id=user_id, key=key, **values)
        .on_conflict_do_update(
            index_elements=[IdempotencyKey.user_id, IdempotencyKey.key],
            set_=values,
            where=IdempotencyKey.expires_at <= now,
        )
        .returning(IdempotencyKey)
    )
    return claimed_key or await session.get_one(IdempotencyKey, (user_id, key))
