from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.auth.models import User
from keyrack.core.models import PropertyRecord
from keyrack.properties.models import Role


class Invite(PropertyRecord):
    """A pending invite. Accepting or revoking it deletes the row."""

    __tablename__ = "invite"
    __table_args__ = (UniqueConstraint("property_id", "email"),)

    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    code_digest: Mapped[str] = mapped_column(unique=True)
    # The owner who was shown the current code.
    inviter_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
