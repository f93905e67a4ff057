"""Finds the rows that are already stored: imported before, entered by hand, or from a feed."""

from collections import defaultdict
from collections.abc import Callable, Collection, Hashable, Iterable, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import any_, func, select, union_all

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import match_any
from keyrack.integrations.imports.listings import ListingMap
from keyrack.integrations.imports.rows import ImportRow, Match, Problem, list_unmatched_rows
from keyrack.integrations.imports.stored_reservations import (
    StoredReservation,
    load_stored_reservations,
)
from keyrack.models.imports import ImportedRow
from keyrack.models.reservations import SOLD_STATUSES, Reservation
from keyrack.reservations.contacts.matching import is_same_name

# A shorter `external_reference` is a sheet's own counter, which another sheet can repeat.
MIN_UNIQUE_NUMBER_LENGTH = 6

type KeyFunction = Callable[[ImportRow | StoredReservation], Hashable]
type MatchCondition = Callable[[ImportRow, StoredReservation], bool]


async def load_candidates(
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
    return await load_stored_reservations(scope, is_candidate)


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


def get_fingerprint(item: ImportRow | StoredReservation) -> Hashable:
    return item.fingerprint


def get_dates(item: ImportRow | StoredReservation) -> Hashable:
    return (item.arrival, item.departure)


def group_reservations(
    stored_reservations: Iterable[StoredReservation], get_key: KeyFunction
) -> dict[Hashable, list[StoredReservation]]:
    groups = defaultdict(list)
    for stored in stored_reservations:
        if key := get_key(stored):
            groups[key].append(stored)
    return groups


@dataclass
class ReservationMatcher:
    """Sets `ImportRow.match`. A reservation matches at most one row of a file."""

    listing_map: ListingMap
    matched_ids: set[UUID] = field(default_factory=set)
    # The candidates of all batches that no row has matched, by id.
    unmatched_reservations: dict[UUID, StoredReservation] = field(default_factory=dict)
    # True if the file repeats a row of an earlier import.
    has_imported_row: bool = False

    def match_batch(self, rows: Sequence[ImportRow], candidates: list[StoredReservation]) -> None:
        # From the most certain match to the least certain.
        criteria: list[tuple[KeyFunction, list[MatchCondition]]] = [
            # Rooms of one type in one booking have equal fingerprints.
            (get_fingerprint, [has_same_cancellation, has_same_party_size, has_same_price]),
            (get_fingerprint, [has_same_cancellation, has_same_party_size]),
            (get_fingerprint, [has_same_cancellation]),
            (get_fingerprint, []),
            (lambda stored: stored.reference, [has_same_dates]),
            (lambda stored: stored.reference, [has_same_guest]),
            (get_booking_key, [has_same_dates, self.has_listed_unit]),
            (get_booking_key, [has_same_dates]),
            (get_dates, [has_same_cancellation, self.has_listed_unit, has_same_guest]),
            (get_dates, [has_same_cancellation, is_same_feed_booking, self.has_listed_unit]),
            (get_dates, [has_same_cancellation, is_same_erased_stay, self.has_listed_unit]),
        ]
        for get_key, conditions in criteria:
            self.match_by_key(rows, candidates, get_key, conditions)
        self.add_candidates(candidates)

    def add_candidates(self, candidates: list[StoredReservation]) -> None:
        self.unmatched_reservations |= {
            stored.id: stored for stored in candidates if stored.id not in self.matched_ids
        }

    def match_by_key(
        self,
        rows: Sequence[ImportRow],
        candidates: Collection[StoredReservation],
        get_key: KeyFunction,
        conditions: list[MatchCondition],
        *,
        is_certain: bool = True,
    ) -> None:
        if not candidates or not (rows := list_unmatched_rows(rows)):
            return
        groups = group_reservations(candidates, get_key)
        for row in rows:
            for stored in groups.get(get_key(row), []):
                is_match = stored.id not in self.matched_ids and all(
                    condition(row, stored) for condition in conditions
                )
                if is_match:
                    self.record_match(row, stored, is_certain=is_certain)
                    break

    def record_match(self, row: ImportRow, stored: StoredReservation, *, is_certain: bool) -> None:
        row.match = Match(stored, is_certain)
        self.matched_ids.add(stored.id)
        self.unmatched_reservations.pop(stored.id, None)
        self.has_imported_row |= row.fingerprint == stored.fingerprint

    def has_listed_unit(self, row: ImportRow, stored: StoredReservation) -> bool:
        return stored.unit_id in self.listing_map.list_departure_unit_ids(row)

    def warn_of_missing_rooms(self, rows: list[ImportRow]) -> None:
        """Warn of each sold reservation that has a row's booking number, but no row of its own."""
        groups = group_reservations(self.unmatched_reservations.values(), get_booking_key)
        for row in rows:
            for stored in groups.pop(get_booking_key(row), []):
                if stored.status in SOLD_STATUSES:
                    row.warnings += (Problem("room_not_in_file", value=stored.reference),)


def has_same_cancellation(row: ImportRow, stored: StoredReservation) -> bool:
    return row.is_cancelled == stored.is_cancelled


def has_same_party_size(row: ImportRow, stored: StoredReservation) -> bool:
    return row.party_size == (stored.imported_party_size or stored.adults + stored.children)


def has_same_price(row: ImportRow, stored: StoredReservation) -> bool:
    return row.total_price in (stored.imported_price, stored.total_price)


def has_same_dates(row: ImportRow, stored: StoredReservation) -> bool:
    return get_dates(row) == get_dates(stored)


def has_same_channel(row: ImportRow, stored: StoredReservation) -> bool:
    return row.channel_id == stored.channel_id or not row.has_channel_name


def has_other_number(row: ImportRow, stored: StoredReservation) -> bool:
    return len({get_booking_key(row), get_booking_key(stored)} - {None}) > 1


def has_same_guest(row: ImportRow, stored: StoredReservation) -> bool:
    return not has_other_number(row, stored) and is_same_name(
        row.main_guest_name, stored.main_guest_name
    )


def is_same_feed_booking(row: ImportRow, stored: StoredReservation) -> bool:
    return (
        stored.is_incomplete_feed_booking
        and has_same_channel(row, stored)
        and not has_other_number(row, stored)
    )


def is_same_erased_stay(row: ImportRow, stored: StoredReservation) -> bool:
    """`stored` has no name to compare, and creating the row would store the erased one again."""
    return (
        stored.is_booker_erased
        and has_same_channel(row, stored)
        and not has_other_number(row, stored)
    )
