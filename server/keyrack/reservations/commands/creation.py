"""Booking a new reservation."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, time
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import aliased

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.billing.opening import BillOpener, load_booking_terms
from keyrack.core.json_inserts import build_json_insert, encode_records, encode_rows
from keyrack.core.money import split_amount, sum_amounts
from keyrack.core.prepared_queries import execute_prepared
from keyrack.core.tables import get_table
from keyrack.inventory.allocations import (
    Allocation,
    build_allocation,
    move_allocation,
    validate_move_date,
)
from keyrack.inventory.availability import check_availability
from keyrack.inventory.nights import apply_allocation, build_night_rows
from keyrack.models.channels import Channel
from keyrack.models.charges import Charge
from keyrack.models.contacts import Contact
from keyrack.models.history import HistoryAction
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.models.tax_lines import TaxLine
from keyrack.pricing.default_prices import list_amounts, price_nights, validate_default_price
from keyrack.pricing.prices import apply_entered_price, apply_night_prices
from keyrack.reservations.booking_dates import choose_booking_date
from keyrack.reservations.commands.options import HoldInput, apply_hold
from keyrack.reservations.contacts.main_guests import choose_main_contact
from keyrack.reservations.events import ReservationChanged
from keyrack.reservations.references import generate_reference, replace_used_reference

# The attributes of ReservationInput that are stored as they are.
PLAIN_FIELDS = (
    "adults",
    "children",
    "guest_country",
    "phone",
    "email",
    "external_reference",
    "note",
)
NEW_RESERVATION = (
    build_json_insert(Reservation, "reservations").returning(get_table(Reservation)).cte()
)
# PostgreSQL checks the foreign keys at the end of the statement, so the order is free.
INSERT_STATEMENT = select(aliased(Reservation, NEW_RESERVATION)).add_cte(
    build_json_insert(Contact, "contacts").cte(),
    build_json_insert(Night, "nights").cte(),
    build_json_insert(Charge, "charges").cte(),
    build_json_insert(TaxLine, "tax_lines").cte(),
)


@dataclass(frozen=True, kw_only=True)
class ReservationInput:
    unit_id: UUID
    arrival: date
    departure: date
    adults: int
    children: int = 0
    # None if the source of the booking does not name the guest.
    main_guest_name: str | None
    guest_country: str | None = None
    phone: str | None = None
    email: str | None = None
    # None matches a contact by name with `email` or `phone`.
    contact_id: UUID | None = None
    # None means the default channel.
    channel_id: UUID | None = None
    external_reference: str | None = None
    note: str = ""
    is_pinned: bool = False
    child_ages: Sequence[int] = ()
    arrival_time: time | None = None


async def create_reservation(
    scope: LockedScope,
    values: ReservationInput,
    *,
    total_price: Decimal | None = None,
    hold: HoldInput | None = None,
    later_unit: tuple[UUID, date] | None = None,
    group_id: UUID | None = None,
    booking_order_id: UUID | None = None,
    override_restrictions: bool = False,
    history_details: dict[str, str] | None = None,
) -> Reservation:
    """Without `total_price`, the stay has its default price.

    `hold` makes an option. `later_unit` is the id of a second unit and the first night in it.
    """
    allocation = build_allocation(values.unit_id, values.arrival, values.departure)
    if later_unit:
        validate_move_date(allocation, later_unit[1])
        allocation = move_allocation(allocation, *later_unit)
    channel, bill_opener = await load_booking_terms(scope, values.channel_id)
    rates, violations = await check_availability(
        scope,
        allocation,
        party_size=values.adults + values.children,
        override_restrictions=override_restrictions,
    )
    night_prices = list_amounts(price_nights(scope.property, rates, allocation, values))
    default_price = sum_amounts(night_prices, scope.property.currency)
    if total_price is None:
        validate_default_price(default_price)
    reservation = build_reservation(scope, values, channel, allocation, default_price)
    reservation.group_id = group_id
    reservation.booking_order_id = booking_order_id
    apply_entered_price(reservation, total_price)
    apply_night_prices(reservation, night_prices)
    if hold:
        apply_hold(scope, reservation, hold)
    await replace_used_reference(scope, reservation)
    contact = await choose_main_contact(scope, reservation, values.contact_id)
    reservation = await insert_reservation(scope, reservation, allocation, contact, bill_opener)
    await scope.publish_event(
        ReservationChanged(
            reservation,
            HistoryAction.CREATED,
            overridden_violations=violations,
            details=history_details or {},
        )
    )
    return reservation


async def insert_reservation(
    scope: LockedScope,
    draft: Reservation,
    allocation: Allocation,
    contact: Contact | None,
    bill_opener: BillOpener,
) -> Reservation:
    """Store `draft` with its nights, its bill and a new `contact`. Return the stored entity."""
    draft.contact_id = contact.id if contact else None
    charges, tax_lines = bill_opener.open_bills([draft])
    parameters = {
        "reservations": encode_records([draft]),
        "contacts": encode_records([contact] if contact and contact not in scope.session else []),
        "nights": encode_rows(build_night_rows(draft, allocation)),
        "charges": encode_records(charges),
        "tax_lines": encode_records(tax_lines),
    }
    return (await execute_prepared(scope.session, INSERT_STATEMENT, parameters)).scalar_one()


def build_reservation(
    scope: PropertyScope,
    values: ReservationInput,
    channel: Channel,
    allocation: Allocation,
    total_price: Decimal,
    *,
    model: type[Reservation] = Reservation,
) -> Reservation:
    """Build a confirmed reservation without checking or storing it.

    A bulk insert passes a `model` from `create_plain_class`.
    """
    now = scope.get_current_time()
    reservation = model(
        **{name: getattr(values, name) for name in PLAIN_FIELDS},
        id=uuid4(),
        property_id=scope.property.id,
        reference=generate_reference(),
        channel_id=channel.id,
        commission_pct=channel.commission_pct,
        channel_collects=channel.collects_payment,
        total_price=total_price,
        night_prices=split_amount(total_price, allocation.night_count, scope.property.currency),
        discount_amount=Decimal(0),
        charge_amount=Decimal(0),
        tax_amount=Decimal(0),
        currency=scope.property.currency,
        status=ReservationStatus.CONFIRMED,
        version=1,
        booked_on=choose_booking_date(scope.get_today(), allocation.arrival),
        created_at=now,
        updated_at=now,
    )
    apply_allocation(reservation, allocation)
    apply_stay_details(reservation, values)
    set_main_guest_name(reservation, values.main_guest_name, channel)
    return reservation


def apply_stay_details(reservation: Reservation, values: ReservationInput) -> None:
    reservation.is_pinned = values.is_pinned
    reservation.child_ages = list(values.child_ages[: values.children])
    reservation.arrival_time = values.arrival_time


def set_main_guest_name(reservation: Reservation, name: str | None, channel: Channel) -> None:
    """`channel.name` is the placeholder for a missing `name`, in requests and in export files."""
    reservation.main_guest_name = name or channel.name
    reservation.is_unnamed = name in (None, channel.name)
