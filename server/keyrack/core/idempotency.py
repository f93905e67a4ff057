"""The stored outcome of each write that a user sent with an Idempotency-Key header."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, bindparam, null, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.prepared_queries import execute_prepared
from keyrack.core.tables import Base, get_table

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


KEY_TABLE = get_table(IdempotencyKey)
CLAIMED_VALUES: dict[str, object] = {
    "request_digest": bindparam("digest"),
    "encrypted_response": null(),
    "property_id": null(),
    "expires_at": bindparam("expiry_time"),
}
# An expired key is replaced.
CLAIM_STATEMENT = (
    insert(KEY_TABLE)
    .values(user_id=bindparam("caller_id"), key=bindparam("claimed_key"), **CLAIMED_VALUES)
    .on_conflict_do_update(
        index_elements=[KEY_TABLE.c.user_id, KEY_TABLE.c.key],
        set_=CLAIMED_VALUES,
        where=KEY_TABLE.c.expires_at <= bindparam("now"),
    )
    .returning(KEY_TABLE.c.key)
)
RESPONSE_STATEMENT = (
    update(KEY_TABLE)
    .filter_by(user_id=bindparam("caller_id"), key=bindparam("claimed_key"))
    .values(
        encrypted_response=bindparam("response"),
        property_id=bindparam("granted_property_id"),
        permission=bindparam("granted_permission"),
    )
)


async def claim_key(
    session: AsyncSession, user_id: UUID, key: str, request_digest: str, now: datetime
) -> IdempotencyKey | None:
    """Insert `key`, or else return its stored row. The insert waits for a concurrent duplicate."""
    parameters = {
        "caller_id": user_id,
        "claimed_key": key,
        "digest": request_digest,
        "now": now,
        "expiry_time": now + KEY_LIFETIME,
    }
    if (await execute_prepared(session, CLAIM_STATEMENT, parameters)).first():
        return None
    return await session.get_one(IdempotencyKey, (user_id, key))


async def store_response(
    session: AsyncSession,
    user_id: UUID,
    key: str,
    encrypted_response: bytes,
    *,
    property_id: UUID | None,
    permission: str | None,
) -> None:
    parameters = {
        "caller_id": user_id,
        "claimed_key": key,
        "response": encrypted_response,
        "granted_property_id": property_id,
        "granted_permission": permission,
    }
    await execute_prepared(session, RESPONSE_STATEMENT, parameters)
