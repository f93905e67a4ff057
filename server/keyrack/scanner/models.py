from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.models import PropertyRecord
from keyrack.guests.models import Guest


class DocumentCopy(PropertyRecord):
    """A photo that a guest agreed to have kept.

    The row holds the only key to the photo's file, so deleting it makes the file unreadable.
    """

    __tablename__ = "document_copy"
    __table_args__ = (Index(None, "property_id"),)

    guest_id: Mapped[UUID] = mapped_column(ForeignKey(Guest.id, ondelete="CASCADE"), unique=True)
    encrypted_file_key: Mapped[bytes]
    created_at: Mapped[datetime]
