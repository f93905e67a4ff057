from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.fields import GuestLanguage
from keyrack.core.tables import Base, PropertyRecord


class Contact(PropertyRecord):
    """One person of the guest directory: a main guest, a listed guest or both, on any stays."""

    __tablename__ = "contact"
    __table_args__ = (
        # A search for a common name scans this index alone. A rare name uses the trigram index.
        Index(None, "property_id", "last_booked_at", "id", postgresql_include=["search_text"]),
        Index(None, "email_key", postgresql_where="email_key IS NOT NULL"),
        Index(None, "phone_key", postgresql_where="phone_key IS NOT NULL"),
        Index(
            None, "alias_keys", postgresql_using="gin", postgresql_where="alias_keys IS NOT NULL"
        ),
        Index(
            None,
            "property_id",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    name: Mapped[str]
    country: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    language: Mapped[GuestLanguage | None] = mapped_column(Text)
    # Shown on each of the person's stays.
    note: Mapped[str] = mapped_column(default="", server_default="")
    version: Mapped[int] = mapped_column(default=1, server_default="1")
    # The keys of `keyrack.reservations.contacts.matching`. Each includes the name.
    email_key: Mapped[str | None]
    phone_key: Mapped[str | None]
    # The keys of merged contacts and of the name before an edit. Null without any.
    alias_keys: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    # The creation time of the person's newest reservation, which orders the directory.
    last_booked_at: Mapped[datetime]
    # 600 characters fit into a B-tree index entry.
    search_text: Mapped[str] = mapped_column(
        Computed("left(build_search_text(name, email, phone), 600)", persisted=True)
    )


class DismissedDuplicate(Base):
    """Two contacts that a user has declared to be different people. Each order has a row."""

    __tablename__ = "dismissed_duplicate"

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey(Contact.id, ondelete="CASCADE"), primary_key=True
    )
    other_contact_id: Mapped[UUID] = mapped_column(
        ForeignKey(Contact.id, ondelete="CASCADE"), primary_key=True, index=True
    )
