"""Finds the rows that are already stored: imported before, entered by hand, or from a feed."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Sequence
from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    and_,
    any_,
    exists,
    func,
    or_,
    select,
    union_all,
)

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import match_any
from keyrack.integrations.imports.listings import ListingMap
from keyrack.integrations.imports.rows import ImportRow, Problem, filter_rows
from keyrack.integrations.imports.schemas import RowOutcome
from keyrack.models.feeds import FeedEvent
from keyrack.models.imports import ImportedRow
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.reservations.contacts.matching import is_same_name


class StoredReservation(NamedTuple):
    id: UUID
    reference: str
    external_reference: str | None
    channel_id: UUID
    unit_id: UUID
    arrival: date
    departure: date
    main_guest_name: str
    status: ReservationStatus
    fingerprint: bytes | None
    is_incomplete_feed_booking: bool

    @property
    def is_cancelled(self) -> bool:
        return self.status is ReservationStatus.CANCELLED


STORED_RESERVATION_QUERY = select(
    Reservation.id,
    Reservation.reference,
    Reservation.external_reference,
    Reservation.channel_id,
    Reservation.unit_id,
    Reservation.arrival,
    Reservation.departure,
    Reservation.main_guest_name,
    Reservation.status,
    ImportedRow.fingerprint,
    and_(
        exists().where(FeedEvent.reservation_id == Reservation.id),
        ImportedRow.fingerprint.is_(None),
        or_(Reservation.price_estimated, Reservation.contact_id.is_(None)),
    ),
).outerjoin_from(Reservation, ImportedRow)


async def load_stored_reservations(
    scope: PropertyScope, rows: Sequence[ImportRow]
) -> list[StoredReservation]:
    references = [row.reference for row in rows if row.reference]
    numbers = [row.external_reference for row in rows if row.external_reference]
    fingerprints = [row.fingerprint for row in rows]
    stored_ids = select(Reservation.id).where(Reservation.property_id == scope.property.id)
    row_property_id = (
        select(Reservation.property_id)
        .where(Reservation.id == ImportedRow.reservation_id)
        .correlate(ImportedRow)
        .scalar_subquery()
    )
    # Each part uses its own index. An OR over both tables would scan them.
    candidate_ids = union_all(
        stored_ids.where(Reservation.arrival.in_({row.arrival for row in rows})),
        stored_ids.where(match_any(Reservation.reference, references)),
        stored_ids.where(match_any(Reservation.external_reference, numbers)),
        select(ImportedRow.reservation_id).where(
            match_any(ImportedRow.fingerprint, fingerprints),
            row_property_id == scope.property.id,
        ),
    )
    is_candidate = Reservation.id == any_(func.array(candidate_ids.scalar_subquery()))
    result = await scope.session.execute(STORED_RESERVATION_QUERY.where(is_candidate))
    return [StoredReservation(*values) for values in result]


# A shorter `external_reference` is a sheet's own counter, which another sheet can repeat.
MIN_UNIQUE_NUMBER_LENGTH = 6


type KeyFunction = Callable[[ImportRow | StoredReservation], Hashable]
type MatchCondition = Callable[[ImportRow, StoredReservation], bool]


def reject_repeated_rows(rows: list[ImportRow]) -> None:
    """Reject a repeated `fingerprint`, unless the rows have no number and may be two rooms."""
    first_row_numbers: dict[bytes, int] = {}
    for row in rows:
        if row.external_reference or row.reference:
            first_row_number = first_row_numbers.setdefault(row.fingerprint, row.row_number)
            if first_row_number != row.row_number:
                row.add_error(Problem("repeated_row", other_row_number=first_row_number))


def add_sheet_unit_to_fingerprints(rows: list[ImportRow], listing_map: ListingMap) -> None:
    """Add the unit to the `fingerprint` of rows without `listing_name`, as in a unit's sheet."""
    unit_ids = listing_map.list_unit_ids("")
    for row in rows:
        if len(unit_ids) == 1 and not row.listing_name:
            row.fingerprint = row.compute_fingerprint(unit_ids[0])


def get_booking_key(item: ImportRow | StoredReservation) -> Hashable:
    number = item.external_reference or ""
    return number.upper() if len(number) >= MIN_UNIQUE_NUMBER_LENGTH else None


def get_dates(item: ImportRow | StoredReservation) -> Hashable:
    return (item.arrival, item.departure)


def group_reservations(
    stored_reservations: list[StoredReservation], get_key: KeyFunction
) -> dict[Hashable, list[StoredReservation]]:
    groups = defaultdict(list)
    for stored in stored_reservations:
        if key := get_key(stored):
            groups[key].append(stored)
    return groups


def has_same_cancellation(row: ImportRow, stored: StoredReservation) -> bool:
    return row.is_cancelled == stored.is_cancelled


def has_same_dates(row: ImportRow, stored: StoredReservation) -> bool:
    return get_dates(row) == get_dates(stored)


@dataclass
class ReservationMatcher:
    """Pairs rows with stored reservations. A reservation matches at most one row of a file."""

    listing_map: ListingMap
    matched_ids: set[UUID] = field(default_factory=set)

    def match_rows(
        self, rows: Sequence[ImportRow], stored_reservations: list[StoredReservation]
    ) -> None:
        # From the most certain match to the least certain.
        criteria: list[tuple[KeyFunction, list[MatchCondition]]] = [
            (lambda stored: stored.fingerprint, [has_same_cancellation]),
            (lambda stored: stored.fingerprint, []),
            (lambda stored: stored.reference, [has_same_dates]),
            (lambda stored: stored.reference, [has_same_guest]),
            (get_booking_key, [has_same_dates, self.has_listed_unit]),
            (get_booking_key, [has_same_dates]),
            (get_dates, [has_same_cancellation, self.has_listed_unit, has_same_guest]),
            (get_dates, [has_same_cancellation, is_same_feed_booking, self.has_listed_unit]),
        ]
        for get_key, conditions in criteria:
            groups = group_reservations(stored_reservations, get_key)
            for row in filter_rows(rows, RowOutcome.CREATE):
                for stored in groups.get(get_key(row), []):
                    is_match = stored.id not in self.matched_ids and all(
                        condition(row, stored) for condition in conditions
                    )
                    if is_match:
                        self.matched_ids.add(stored.id)
                        record_match(row, stored)
                        break
        reject_rescheduled_rows(filter_rows(rows, RowOutcome.CREATE), stored_reservations)

    def has_listed_unit(self, row: ImportRow, stored: StoredReservation) -> bool:
        return stored.unit_id in self.listing_map.list_unit_ids(*row.listing_names)


def has_other_number(row: ImportRow, stored: StoredReservation) -> bool:
    return len({get_booking_key(row), get_booking_key(stored)} - {None}) > 1


def has_same_guest(row: ImportRow, stored: StoredReservation) -> bool:
    return not has_other_number(row, stored) and is_same_name(
        row.main_guest_name, stored.main_guest_name
    )


def is_same_feed_booking(row: ImportRow, stored: StoredReservation) -> bool:
    has_same_channel = row.channel_id == stored.channel_id or not row.has_channel_name
    return (
        stored.is_incomplete_feed_booking and has_same_channel and not has_other_number(row, stored)
    )


def record_match(row: ImportRow, stored: StoredReservation) -> None:
    """Set `row.outcome`. A difference from `stored` is an error only if `fingerprint` differs."""
    row.unit_id = stored.unit_id
    is_same_row = row.fingerprint == stored.fingerprint
    if row.is_cancelled and not stored.is_cancelled:
        row.add_error(Problem("cancelled_in_file", value=stored.reference))
    elif not is_same_row and not has_same_dates(row, stored):
        row.add_error(Problem("dates_differ", value=stored.reference))
    elif not is_same_row and not has_same_cancellation(row, stored):
        row.add_error(Problem("cancelled_in_keyrack", value=stored.reference))
    elif stored.is_incomplete_feed_booking and row.reference != stored.reference:
        row.outcome, row.stored_reservation_id = RowOutcome.UPDATE, stored.id
    else:
        row.outcome = RowOutcome.DUPLICATE
        if stored.fingerprint is None and not stored.is_incomplete_feed_booking:
            row.stored_reservation_id = stored.id


def reject_rescheduled_rows(
    rows: list[ImportRow], stored_reservations: list[StoredReservation]
) -> None:
    groups = group_reservations(stored_reservations, get_booking_key)
    for row in rows:
        booked_reservations = groups.get(get_booking_key(row), [])
        if booked_reservations and not any(
            has_same_dates(row, stored) for stored in booked_reservations
        ):
            row.add_error(Problem("dates_differ", value=booked_reservations[0].reference))
