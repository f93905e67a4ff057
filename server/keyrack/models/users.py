from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.fields import Language
from keyrack.core.tables import Base, Record

SignOutReason = Literal[
    "account_deleted", "password_changed", "password_reset", "session_expired", "token_reused"
]


class User(Record):
    __tablename__ = "user_account"

    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str]
    # The language of the mail that the user receives.
    language: Mapped[Language] = mapped_column(Text, server_default="en")
    created_at: Mapped[datetime]


class DeviceSession(Record):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "device_session"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    # The generation of the newest refresh token.
    token_generation: Mapped[int]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class RefreshToken(Base):
    """Replaced tokens are kept until they expire, so that their reuse is detected."""

    __tablename__ = "refresh_token"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    device_session_id: Mapped[UUID] = mapped_column(
        ForeignKey(DeviceSession.id, ondelete="CASCADE"), index=True
    )
    generation: Mapped[int]
    expires_at: Mapped[datetime]


class RevokedToken(Base):
    """Tells the holder of a refresh token why it was signed out. It references no user."""

    __tablename__ = "revoked_token"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    reason: Mapped[SignOutReason] = mapped_column(Text)
    expires_at: Mapped[datetime]


class PasswordReset(Base):
    """The newest password reset code of a user."""

    __tablename__ = "password_reset"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    code_digest: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class EmailChange(Base):
    """The newest e-mail change code of a user. `code_digest` also covers the new address."""

    __tablename__ = "email_change"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    code_digest: Mapped[str]
    expires_at: Mapped[datetime]
