from datetime import date, datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ForeignKey,
    Index,
    Text,
    UniqueConstraint,
    func,
    literal_column,
)
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import Base, PropertyRecord
from keyrack.models.guests import Guest, RegistrationProblem
from keyrack.models.properties import Property
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit


class RegistrationAccount(Base):
    """A property's access to eTurizem. The username is a column of the property."""

    __tablename__ = "registration_account"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey(Property.id, ondelete="CASCADE"), primary_key=True
    )
    encrypted_password: Mapped[bytes]
    encrypted_certificate: Mapped[bytes]
    encrypted_key_password: Mapped[bytes]
    certificate_name: Mapped[str]
    certificate_expires_at: Mapped[datetime]
    facility_id: Mapped[int]
    register_at_check_in: Mapped[bool]
    # While this is set, nothing is sent in the background.
    stop_problem: Mapped[RegistrationProblem | None]
    created_at: Mapped[datetime]


class UnitFacility(Base):
    """A unit that belongs to another facility than the account's."""

    __tablename__ = "unit_facility"

    unit_id: Mapped[UUID] = mapped_column(ForeignKey(Unit.id, ondelete="CASCADE"), primary_key=True)
    property_id: Mapped[UUID] = mapped_column(index=True)
    facility_id: Mapped[int]


class SerialCounter(Base):
    __tablename__ = "serial_counter"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey(Property.id, ondelete="CASCADE"), primary_key=True
    )
    facility_id: Mapped[int] = mapped_column(primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True)
    next_serial_number: Mapped[int]


def build_stamp(transaction_id_sql: str) -> ColumnElement[str]:
    database_oid_sql = "(SELECT oid FROM pg_database WHERE datname = current_database())"
    return literal_column(f"({database_oid_sql} || '/' || {transaction_id_sql})", Text)


CURRENT_STAMP = build_stamp("pg_current_xact_id()::xid")


class SerialConfirmation(Base):
    """Says that a facility's SerialCounter is right. No restore brings back a valid row.

    - `stamp` names the database and the transaction that inserted the row. A dump is restored by
      another transaction, which PostgreSQL stores in the row's `xmin`.
    - PostgreSQL empties an unlogged table when it recovers from a base backup or a disk snapshot.
    - A copy of a stopped cluster, or a snapshot with memory, has an old `renewed_at`.

    An UPDATE must set `stamp` again, and a migration that rewrites this table invalidates it.
    """

    __tablename__ = "serial_confirmation"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey(Property.id, ondelete="CASCADE"), primary_key=True
    )
    facility_id: Mapped[int] = mapped_column(primary_key=True)
    stamp: Mapped[str] = mapped_column(default=CURRENT_STAMP, onupdate=CURRENT_STAMP)
    # By PostgreSQL's clock. A running server renews each valid row.
    renewed_at: Mapped[datetime] = mapped_column(server_default=func.now())


HAS_ORIGINAL_STAMP = SerialConfirmation.stamp == build_stamp("serial_confirmation.xmin")


class GuestRecord(PropertyRecord):
    """The row that the service should hold under one key. It outlives a removed guest."""

    __tablename__ = "guest_record"
    __table_args__ = (
        UniqueConstraint("property_id", "year", "facility_id", "serial_number"),
        Index(None, "next_attempt_at", postgresql_where="next_attempt_at IS NOT NULL"),
        Index(None, "property_id", "rejected_at", postgresql_where="rejected_at IS NOT NULL"),
    )

    reservation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE"), index=True
    )
    # Null once the record is cancelled, so a guest has at most one valid record.
    guest_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Guest.id, ondelete="SET NULL"), unique=True
    )
    facility_id: Mapped[int]
    year: Mapped[int]
    serial_number: Mapped[int]
    arrived_at: Mapped[datetime]
    encrypted_row: Mapped[bytes]
    is_cancelled: Mapped[bool] = mapped_column(default=False)
    # False while the service has refused every attempt, so that there is nothing to cancel.
    is_possibly_stored: Mapped[bool] = mapped_column(default=False)
    # Null when there is nothing to send.
    next_attempt_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Excludes other senders during an attempt, and expires if the sender crashes.
    lease_expires_at: Mapped[datetime | None]
    accepted_at: Mapped[datetime | None]
    rejected_at: Mapped[datetime | None]
    package_guid: Mapped[str | None]


class MonthlyReport(Base):
    """The figures that the service last accepted for one facility and month."""

    __tablename__ = "monthly_report"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey(Property.id, ondelete="CASCADE"), primary_key=True
    )
    # The first day of the month.
    month: Mapped[date] = mapped_column(primary_key=True)
    facility_id: Mapped[int] = mapped_column(primary_key=True)
    operating_status: Mapped[int]
    extra_bed_count: Mapped[int]
    sold_night_count: Mapped[int]
    open_day_count: Mapped[int]
    # What Keyrack counted when the owner reviewed the report. The owner can send other figures.
    counted_sold_night_count: Mapped[int]
    counted_open_day_count: Mapped[int]
    sent_at: Mapped[datetime]
    package_guid: Mapped[str | None]


class DeletionRecord(PropertyRecord):
    """The record of one erasure of guest data. It names no guest."""

    __tablename__ = "deletion_record"
    __table_args__ = (Index(None, "property_id"),)

    last_year: Mapped[int]
    guest_count: Mapped[int]
    # The reservations whose booker was erased.
    booker_count: Mapped[int] = mapped_column(server_default="0")
    # A copy of `User.display_name`, because this row outlives the User.
    user_name: Mapped[str]
    created_at: Mapped[datetime]
