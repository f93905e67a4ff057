from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.auth.models import User
from keyrack.core.models import Base, Record


class Role(StrEnum):
    OWNER = "owner"
    STAFF = "staff"


class Property(Record):
    __tablename__ = "property"

    name: Mapped[str]
    country_code: Mapped[str]
    currency: Mapped[str]
    time_zone: Mapped[str]
    registration_username: Mapped[str | None]
    registration_enabled: Mapped[bool] = mapped_column(default=False, server_default=false())
    created_at: Mapped[datetime]


class Membership(Base):
    __tablename__ = "membership"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    property_id: Mapped[UUID] = mapped_column(
        ForeignKey(Property.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]
