from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import PropertyRecord
from keyrack.models.contacts import Contact
from keyrack.models.reservations import Reservation


class RegistrationProblem(StrEnum):
    WRONG_CREDENTIALS = auto()
    CERTIFICATE_EXPIRED = auto()
    CERTIFICATE_REFUSED = auto()
    FACILITY_REFUSED = auto()
    DATABASE_RESTORED = auto()
    SERVICE_UNAVAILABLE = auto()
    UNCONFIRMED = auto()
    SERIAL_NUMBER_TAKEN = auto()
    SERIAL_NUMBER_UNKNOWN = auto()
    INVALID_FIRST_NAME = auto()
    INVALID_LAST_NAME = auto()
    INVALID_BIRTH_DATE = auto()
    UNSUPPORTED_SEX = auto()
    INVALID_NATIONALITY = auto()
    DOCUMENT_KIND_REQUIRED = auto()
    INVALID_DOCUMENT_TYPE = auto()
    INVALID_DOCUMENT_NUMBER = auto()
    INVALID_STAY_DATES = auto()
    INVALID_TAX_CATEGORY = auto()
    INVALID_TAX_RATE = auto()
    MONTHLY_REPORT_MISSING = auto()
    INVALID_REPORT_PERIOD = auto()
    INVALID_EXTRA_BED_COUNT = auto()
    INVALID_OPEN_DAY_COUNT = auto()
    INVALID_SOLD_NIGHT_COUNT = auto()
    REJECTED = auto()


class Sex(StrEnum):
    MALE = "M"
    FEMALE = "F"
    UNSPECIFIED = "X"


class DocumentType(StrEnum):
    PASSPORT = "passport"
    ID_CARD = "id_card"
    OTHER = "other"


class DocumentKind(StrEnum):
    """The documents of type OTHER that eTurizem accepts."""

    DRIVING_LICENCE = "driving_licence"
    BORDER_PASS = "border_pass"
    TREATY_TRAVEL_DOCUMENT = "treaty_travel_document"
    FIREARMS_LICENCE = "firearms_licence"
    ADMINISTRATIVE_DOCUMENT = "administrative_document"
    CHILD_WITHOUT_DOCUMENT = "child_without_document"


class RegistrationStatus(StrEnum):
    NOT_SENT = "not_sent"
    SENT = "sent"
    FAILED = "failed"


class Guest(PropertyRecord):
    """One person on one reservation."""

    __tablename__ = "guest"
    __table_args__ = (
        Index(None, "property_id"),
        Index(
            None,
            "property_id",
            "registration_due_at",
            postgresql_where="registration_due_at IS NOT NULL",
        ),
    )

    reservation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE"), index=True
    )
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Contact.id, ondelete="SET NULL"), index=True
    )
    sort_index: Mapped[int]
    first_name: Mapped[str]
    last_name: Mapped[str]
    birth_date: Mapped[date]
    sex: Mapped[Sex]
    nationality: Mapped[str]
    address_country: Mapped[str | None]
    document_type: Mapped[DocumentType]
    document_kind: Mapped[DocumentKind | None]
    encrypted_document_number: Mapped[bytes]
    # A keyed hash, which finds the same document on another stay without decrypting any.
    document_digest: Mapped[str | None] = mapped_column(index=True)
    registration_status: Mapped[RegistrationStatus] = mapped_column(
        server_default=RegistrationStatus.NOT_SENT.value
    )
    registration_problem: Mapped[RegistrationProblem | None]
    registration_error: Mapped[str | None]
    registration_error_code: Mapped[str | None]
    registration_pending: Mapped[bool] = mapped_column(default=False, server_default=false())
    # A copy of `GuestRecord.is_possibly_stored`, and false without a record.
    is_reported: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Set from the arrival, or from a change, until the service has accepted the guest.
    registration_due_at: Mapped[datetime | None]
    # Null follows the guest's age.
    tax_category: Mapped[int | None]
    is_added_online: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Counts the edits of the person and the document. Registration and `tax_category` keep it.
    version: Mapped[int] = mapped_column(server_default="1")
    created_at: Mapped[datetime]

    @property
    def is_erased(self) -> bool:
        """The person has left the directory and the search, and the law requires this entry."""
        return self.contact_id is None

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}"


class DocumentCopy(PropertyRecord):
    """A photo that a guest agreed to have kept.

    The row holds the only key to the photo's file, so deleting it makes the file unreadable.
    """

    __tablename__ = "document_copy"
    __table_args__ = (Index(None, "property_id"),)

    guest_id: Mapped[UUID] = mapped_column(ForeignKey(Guest.id, ondelete="CASCADE"), unique=True)
    encrypted_file_key: Mapped[bytes]
    created_at: Mapped[datetime]
