"""Finds the reservations of rows whose dates, unit or name have changed in the file."""

from bisect import bisect_left
from datetime import date, timedelta
from difflib import SequenceMatcher
from operator import attrgetter

from sqlalchemy import func

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import match_any
from keyrack.core.threads import run_in_thread
from keyrack.integrations.imports.matching.identical import (
    MIN_UNIQUE_NUMBER_LENGTH,
    MatchCondition,
    ReservationMatcher,
    get_booking_key,
    get_dates,
    group_reservations,
    has_other_number,
    has_same_dates,
    has_same_guest,
    has_same_party_size,
    is_same_feed_booking,
)
from keyrack.integrations.imports.rows import ImportRow, list_unmatched_rows
from keyrack.integrations.imports.stored_reservations import (
    StoredReservation,
    load_stored_reservations,
)
from keyrack.models.reservations import CANCELLED_STATUSES, SOLD_STATUSES, Reservation
from keyrack.reservations.contacts.matching import normalize_name

MAX_ARRIVAL_DISTANCE = timedelta(days=7)
# How far a mistyped month puts an arrival outside the period of the corrected file.
PERIOD_MARGIN = timedelta(days=31)
# A row is compared with this many earlier and later reservations of its guest.
NEIGHBOUR_COUNT = 4
MIN_NAME_SIMILARITY = 0.8


async def match_corrected_rows(
    scope: PropertyScope, rows: list[ImportRow], matcher: ReservationMatcher
) -> None:
    """Call this after `match_batch` has seen all `rows`, so that unchanged rows match first."""
    new_rows = list_unmatched_rows(rows)
    if not new_rows:
        return
    conditions = [
        Reservation.property_id == scope.property.id,
        Reservation.status.not_in(CANCELLED_STATUSES),
        ~Reservation.is_unnamed,
        match_any(Reservation.main_guest_name, {row.main_guest_name for row in new_rows}),
    ]
    if all(map(get_booking_key, new_rows)):
        number_length = func.length(func.coalesce(Reservation.external_reference, ""))
        conditions.append(number_length < MIN_UNIQUE_NUMBER_LENGTH)
    matcher.add_candidates(await load_stored_reservations(scope, *conditions))
    if matcher.unmatched_reservations:
        await run_in_thread(match_remaining_rows, rows, matcher)


def match_remaining_rows(rows: list[ImportRow], matcher: ReservationMatcher) -> None:
    candidates = matcher.unmatched_reservations.values()
    criteria: list[list[MatchCondition]] = [
        [has_same_guest, matcher.has_listed_unit, has_same_party_size],
        [has_same_guest, matcher.has_listed_unit],
        [has_same_guest],
        [is_same_feed_booking],
    ]
    for conditions in criteria:
        matcher.match_by_key(rows, candidates, get_booking_key, conditions)
    matcher.match_by_key(rows, candidates, get_booking_key, [], is_certain=False)
    match_by_guest(rows, matcher)
    matcher.match_by_key(
        rows,
        candidates,
        get_dates,
        [matcher.has_listed_unit, can_correct, has_similar_name],
        is_certain=False,
    )


def match_by_guest(rows: list[ImportRow], matcher: ReservationMatcher) -> None:
    """Pair rows with their guests' reservations that the file lacks, nearest arrivals first."""
    arrivals = [row.get_dates()[0] for row in rows]
    first_date, last_date = min(arrivals) - PERIOD_MARGIN, max(arrivals) + PERIOD_MARGIN

    def is_plausible(row: ImportRow, stored: StoredReservation) -> bool:
        arrival, departure = row.get_dates()
        # The sheet of one unit does not correct the reservations of another.
        if not row.listing_name and not matcher.has_listed_unit(row, stored):
            return False
        if arrival < stored.departure and stored.arrival < departure:
            return True
        if stored.fingerprint is None:
            return False
        if matcher.has_imported_row:
            return first_date <= stored.arrival <= last_date or is_same_day(arrival, stored.arrival)
        return get_distance(row, stored) <= MAX_ARRIVAL_DISTANCE

    get_arrival = attrgetter("arrival")
    groups = group_reservations(
        sorted(matcher.unmatched_reservations.values(), key=attrgetter("arrival", "id")),
        get_name_key,
    )
    pairs = []
    for row in list_unmatched_rows(rows):
        group = groups.get(get_name_key(row), [])
        index = bisect_left(group, get_arrival(row), key=get_arrival)
        for stored in group[max(0, index - NEIGHBOUR_COUNT) : index + NEIGHBOUR_COUNT]:
            if can_correct(row, stored) and is_plausible(row, stored):
                pairs.append((row, stored))
    pairs.sort(key=lambda pair: (get_distance(*pair), not matcher.has_listed_unit(*pair)))
    for row, stored in pairs:
        if row.match is None and stored.id not in matcher.matched_ids:
            matcher.record_match(row, stored, is_certain=False)


def can_correct(row: ImportRow, stored: StoredReservation) -> bool:
    """A row with a `reference` or another booking number is a reservation of its own."""
    return (
        stored.status not in CANCELLED_STATUSES
        and not row.reference
        and not has_other_number(row, stored)
        and (row.status in SOLD_STATUSES or has_same_dates(row, stored))
    )


def has_similar_name(row: ImportRow, stored: StoredReservation) -> bool:
    name, stored_name = get_name_key(row), get_name_key(stored)
    shorter_words, longer_words = sorted([set(name.split()), set(stored_name.split())], key=len)
    similarity = SequenceMatcher(a=name, b=stored_name).ratio()
    return shorter_words <= longer_words or similarity >= MIN_NAME_SIMILARITY


def get_name_key(item: ImportRow | StoredReservation) -> str:
    return normalize_name(item.main_guest_name)


def get_distance(row: ImportRow, stored: StoredReservation) -> timedelta:
    return abs(row.get_dates()[0] - stored.arrival)


def is_same_day(first_date: date, second_date: date) -> bool:
    """Compare without the year."""
    return (first_date.month, first_date.day) == (second_date.month, second_date.day)
