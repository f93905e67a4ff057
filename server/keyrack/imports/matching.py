"""Finds the rows that are already stored: imported before, entered by hand, or from a feed."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from keyrack.contacts.matching import is_same_name
from keyrack.imports.listings import ListingMap
from keyrack.imports.rows import ImportRow, Problem, filter_rows
from keyrack.imports.schemas import RowOutcome
from keyrack.imports.stored_stays import StoredStay

# A shorter number is a sheet's own counter, which the next year's sheet repeats.
MIN_UNIQUE_NUMBER_LENGTH = 6


type KeyFunction = Callable[[ImportRow | StoredStay], Hashable]
type MatchCondition = Callable[[ImportRow, StoredStay], bool]


def reject_repeated_rows(rows: list[ImportRow]) -> None:
    """Equal rows without a booking number can be two rooms of one guest, and are kept."""
    first_row_numbers: dict[bytes, int] = {}
    for row in rows:
        if row.external_reference or row.reference:
            first_row_number = first_row_numbers.setdefault(row.fingerprint, row.row_number)
            if first_row_number != row.row_number:
                row.add_error(Problem("repeated_row", other_row_number=first_row_number))


def add_sheet_unit_to_fingerprints(rows: list[ImportRow], listing_map: ListingMap) -> None:
    """With a sheet per unit, a guest who booked two units has an equal row in two sheets."""
    unit_ids = listing_map.list_unit_ids("")
    for row in rows:
        if len(unit_ids) == 1 and not row.listing_name:
            row.fingerprint = row.compute_fingerprint(unit_ids[0])


def get_dates(stay: ImportRow | StoredStay) -> Hashable:
    return (stay.arrival, stay.departure)


def get_booking_key(stay: ImportRow | StoredStay) -> Hashable:
    number = stay.external_reference or ""
    return number.upper() if len(number) >= MIN_UNIQUE_NUMBER_LENGTH else None


def group_stays(stays: list[StoredStay], get_key: KeyFunction) -> dict[Hashable, list[StoredStay]]:
    groups = defaultdict(list)
    for stay in stays:
        if key := get_key(stay):
            groups[key].append(stay)
    return groups


def has_same_cancellation(row: ImportRow, stay: StoredStay) -> bool:
    return row.is_cancelled == stay.is_cancelled


def has_same_dates(row: ImportRow, stay: StoredStay) -> bool:
    return get_dates(row) == get_dates(stay)


@dataclass
class StayMatcher:
    """Pairs rows with stored reservations. A reservation matches at most one row of a file."""

    listing_map: ListingMap
    matched_ids: set[UUID] = field(default_factory=set)

    def match_rows(self, rows: Sequence[ImportRow], stays: list[StoredStay]) -> None:
        # From the most certain match to the least certain.
        criteria: list[tuple[KeyFunction, list[MatchCondition]]] = [
            (lambda stay: stay.fingerprint, [has_same_cancellation]),
            (lambda stay: stay.fingerprint, []),
            (lambda stay: stay.reference, [has_same_dates]),
            (lambda stay: stay.reference, [has_same_guest]),
            (get_booking_key, [has_same_dates, self.has_listed_unit]),
            (get_booking_key, [has_same_dates]),
            (get_dates, [has_same_cancellation, self.has_listed_unit, has_same_guest]),
            (get_dates, [has_same_cancellation, is_same_feed_booking, self.has_listed_unit]),
        ]
        for get_key, conditions in criteria:
            groups = group_stays(stays, get_key)
            for row in filter_rows(rows, RowOutcome.CREATE):
                for stay in groups.get(get_key(row), []):
                    is_match = stay.id not in self.matched_ids and all(
                        condition(row, stay) for condition in conditions
                    )
                    if is_match:
                        self.matched_ids.add(stay.id)
                        record_match(row, stay)
                        break
        reject_rescheduled_rows(filter_rows(rows, RowOutcome.CREATE), stays)

    def has_listed_unit(self, row: ImportRow, stay: StoredStay) -> bool:
        return stay.unit_id in self.listing_map.list_unit_ids(*row.listing_names)


def has_other_number(row: ImportRow, stay: StoredStay) -> bool:
    return len({get_booking_key(row), get_booking_key(stay)} - {None}) > 1


def has_same_guest(row: ImportRow, stay: StoredStay) -> bool:
    return not has_other_number(row, stay) and is_same_name(
        row.main_guest_name, stay.main_guest_name
    )


def is_same_feed_booking(row: ImportRow, stay: StoredStay) -> bool:
    has_same_channel = row.channel_id == stay.channel_id or not row.has_channel_name
    return stay.is_incomplete_feed_stay and has_same_channel and not has_other_number(row, stay)


def record_match(row: ImportRow, stay: StoredStay) -> None:
    """An edit made in Keyrack since the import is no conflict. A change in the file is one."""
    row.unit_id = stay.unit_id
    is_same_row = row.fingerprint == stay.fingerprint
    if row.is_cancelled and not stay.is_cancelled:
        row.add_error(Problem("cancelled_in_file", value=stay.reference))
    elif not is_same_row and not has_same_dates(row, stay):
        row.add_error(Problem("dates_differ", value=stay.reference))
    elif not is_same_row and not has_same_cancellation(row, stay):
        row.add_error(Problem("cancelled_in_keyrack", value=stay.reference))
    elif stay.is_incomplete_feed_stay and row.reference != stay.reference:
        row.outcome, row.stored_reservation_id = RowOutcome.UPDATE, stay.id
    else:
        row.outcome = RowOutcome.DUPLICATE
        if stay.fingerprint is None and not stay.is_incomplete_feed_stay:
            row.stored_reservation_id = stay.id


def reject_rescheduled_rows(rows: list[ImportRow], stays: list[StoredStay]) -> None:
    groups = group_stays(stays, get_booking_key)
    for row in rows:
        booked_stays = groups.get(get_booking_key(row), [])
        if booked_stays and not any(has_same_dates(row, stay) for stay in booked_stays):
            row.add_error(Problem("dates_differ", value=booked_stays[0].reference))
