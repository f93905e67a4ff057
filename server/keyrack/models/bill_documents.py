from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import Base
from keyrack.models.properties import Property
from keyrack.models.reservations import Reservation


class BillingProfile(Base):
    """What a property's PDFs say about it. Any text can be empty."""

    __tablename__ = "billing_profile"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey(Property.id, ondelete="CASCADE"), primary_key=True
    )
    company_name: Mapped[str]
    street: Mapped[str]
    # With its postcode.
    town: Mapped[str]
    vat_id: Mapped[str]
    iban: Mapped[str]
    accommodation_vat_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    footer: Mapped[str]
    logo_png: Mapped[bytes | None]


class BillDetails(Base):
    """What one reservation's PDFs say besides its bill. Any text can be empty."""

    __tablename__ = "bill_details"

    reservation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE"), primary_key=True
    )
    # Empty if the main guest pays.
    payer_name: Mapped[str]
    payer_street: Mapped[str]
    payer_town: Mapped[str]
    payer_vat_id: Mapped[str]
    # The number of the tax invoice, which another program issues.
    invoice_number: Mapped[str]
