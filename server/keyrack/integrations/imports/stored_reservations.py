"""The stored reservations that the rows of a file can match."""

from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, exists, or_, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import match_any
from keyrack.inventory.allocations import Allocation
from keyrack.models.feeds import FeedEvent
from keyrack.models.imports import ImportedRow
from keyrack.models.nights import Night
from keyrack.models.reservations import ARRIVED_STATUSES, Reservation, ReservationStatus


class StoredReservation(NamedTuple):
    id: UUID
    version: int
    reference: str
    external_reference: str | None
    channel_id: UUID
    unit_id: UUID
    arrival: date
    departure: date
    main_guest_name: str
    is_booker_erased: bool
    adults: int
    children: int
    listed_guest_count: int
    total_price: Decimal
    price_estimated: bool
    paid_amount: Decimal
    status: ReservationStatus
    imported_as_checked_out: bool
    booked_on: date | None
    cancelled_on: date | None
    fingerprint: bytes | None
    imported_price: Decimal | None
    imported_party_size: int | None
    imported_status: ReservationStatus | None
    is_incomplete_feed_booking: bool

    @property
    def is_cancelled(self) -> bool:
        return self.status is ReservationStatus.CANCELLED

    @property
    def has_assumed_check_out(self) -> bool:
        return self.imported_as_checked_out and self.status is ReservationStatus.CHECKED_OUT

    @property
    def can_assume_check_out(self) -> bool:
        """True for an imported reservation that has no listed guest and no payment."""
        is_confirmed = self.status is ReservationStatus.CONFIRMED
        has_desk_entries = self.listed_guest_count > 0 or self.paid_amount != 0
        return is_confirmed and self.fingerprint is not None and not has_desk_entries

    @property
    def has_check_in(self) -> bool:
        return self.status in ARRIVED_STATUSES and not self.has_assumed_check_out


STORED_RESERVATION_QUERY = select(
    Reservation.id,
    Reservation.version,
    Reservation.reference,
    # The booking number of a rebooked reservation must match only its replacement.
    case((Reservation.rebooked_as_id.is_(None), Reservation.external_reference)),
    Reservation.channel_id,
    Reservation.unit_id,
    Reservation.arrival,
    Reservation.departure,
    Reservation.main_guest_name,
    Reservation.is_booker_erased,
    Reservation.adults,
    Reservation.children,
    Reservation.listed_guest_count,
    Reservation.total_price,
    Reservation.price_estimated,
    Reservation.paid_amount,
    Reservation.status,
    Reservation.imported_as_checked_out,
    Reservation.booked_on,
    Reservation.cancelled_on,
    ImportedRow.fingerprint,
    ImportedRow.total_price,
    ImportedRow.party_size,
    ImportedRow.status,
    and_(
        exists().where(FeedEvent.reservation_id == Reservation.id),
        ImportedRow.fingerprint.is_(None),
        or_(Reservation.price_estimated, Reservation.contact_id.is_(None)),
    ),
).outerjoin_from(Reservation, ImportedRow)


async def load_stored_reservations(
    scope: PropertyScope, *conditions: ColumnElement[bool]
) -> list[StoredReservation]:
    """`conditions` must select only reservations of `scope.property`."""
    result = await scope.session.execute(STORED_RESERVATION_QUERY.where(*conditions))
    return list(map(StoredReservation._make, result))


async def load_allocations(
    scope: PropertyScope, reservation_ids: Iterable[UUID]
) -> dict[UUID, Allocation]:
    """The result lacks the reservations that hold no nights."""
    nights = await scope.session.execute(
        select(Night.reservation_id, Night.date, Night.unit_id)
        .where(match_any(Night.reservation_id, reservation_ids))
        .order_by(Night.date)
    )
    allocations: dict[UUID, Allocation] = {}
    for reservation_id, night, unit_id in nights:
        allocations.setdefault(reservation_id, Allocation({})).unit_ids_by_night[night] = unit_id
    return allocations
