from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.auth.models import User
from keyrack.core.models import Base


class IdempotencyKey(Base):
    __tablename__ = "idempotency_key"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_digest: Mapped[str]
    # Null only inside the transaction that claims the key.
    encrypted_response: Mapped[bytes | None]
    expires_at: Mapped[datetime]
