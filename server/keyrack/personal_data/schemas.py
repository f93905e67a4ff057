"""One person's data as a file that the owner can hand to them. It names nobody else."""

from datetime import date, datetime
from decimal import Decimal

from pydantic import Field

from keyrack.core.fields import GuestLanguage, LocalTime
from keyrack.core.schemas import Schema
from keyrack.models.guest_messages import MessageMedium, MessageStatus
from keyrack.models.guests import DocumentKind, DocumentType, Sex
from keyrack.models.history import HistoryAction
from keyrack.models.payments import PaymentKind, PaymentMethod
from keyrack.models.reservations import ReservationStatus
from keyrack.reports.bills.lines import BillLine
from keyrack.reports.guests import GuestResponse
from keyrack.reservations.events import FieldChange


class ExportedContact(Schema):
    name: str
    country: str | None
    phone: str | None
    email: str | None
    language: GuestLanguage | None
    note: str
    alias_keys: list[str] | None = Field(description="Other names, each with an address.")


class ExportedStay(Schema):
    reference: str
    arrival: date
    departure: date
    status: ReservationStatus


class ExportedPayment(Schema):
    kind: PaymentKind
    amount: Decimal
    date: date
    method: PaymentMethod
    note: str
    voided_at: datetime | None
    void_reason: str


class ExportedPayer(Schema):
    payer_name: str
    payer_street: str
    payer_town: str
    payer_vat_id: str
    invoice_number: str


class ExportedOrder(Schema):
    ordered_at: datetime | None
    total_amount: Decimal
    accepted_terms: str | None


class ExportedChange(Schema):
    action: HistoryAction
    changes: list[FieldChange]
    details: dict[str, str]
    created_at: datetime


class ExportedBooking(ExportedStay):
    external_reference: str | None
    channel_name: str
    unit_name: str
    group_name: str | None
    created_at: datetime
    adults: int
    children: int
    child_ages: list[int]
    arrival_time: LocalTime | None
    main_guest_name: str
    guest_country: str | None
    guest_language: GuestLanguage | None
    phone: str | None
    email: str | None
    note: str
    cleaning_note: str
    currency: str
    bill_lines: list[BillLine]
    bill_amount: Decimal
    balance: Decimal
    payments: list[ExportedPayment]
    payer: ExportedPayer | None
    order: ExportedOrder | None = Field(description="Set for a stay from the booking page.")
    guest_link_created_at: datetime | None
    history: list[ExportedChange]


class ExportedGuestEntry(GuestResponse):
    stay: ExportedStay
    tax_category: int | None
    registered_values: dict[str, str] | None = Field(description="The row sent to eTurizem.")
    document_photo: str | None = Field(description="A data URI.")


class ExportedSubmission(Schema):
    first_name: str
    last_name: str
    birth_date: date = Field(repr=False)
    sex: Sex
    nationality: str
    address_country: str | None
    document_type: DocumentType
    document_kind: DocumentKind | None
    document_number: str | None = Field(repr=False)


class ExportedMessage(Schema):
    medium: MessageMedium
    status: MessageStatus
    recipient: str
    subject: str
    body: str
    attachment_name: str | None
    created_at: datetime


class PersonExport(Schema):
    property_name: str
    exported_at: datetime
    person: ExportedContact
    bookings: list[ExportedBooking] = Field(description="The stays as main guest.")
    guest_entries: list[ExportedGuestEntry]
    cancelled_registrations: list[dict[str, str]] = Field(description="Rows sent to eTurizem.")
    pending_check_ins: list[ExportedSubmission] = Field(description="Not accepted by the desk yet.")
    messages: list[ExportedMessage]
