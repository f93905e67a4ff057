"""Splits a reservation that Booking.com's calendar made of several back-to-back bookings."""

from collections import defaultdict
from datetime import date

from sqlalchemy import exists, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.integrations.imports.matching.identical import (
    ReservationMatcher,
    has_same_channel,
    has_same_guest,
)
from keyrack.integrations.imports.rows import ImportRow
from keyrack.integrations.imports.schemas import RowOutcome
from keyrack.integrations.imports.stored_reservations import (
    StoredReservation,
    load_stored_reservations,
)
from keyrack.models.feeds import EventStatus, FeedEvent
from keyrack.models.reservations import ACTIVE_STATUSES, SOLD_STATUSES, Reservation

BOOKING_COM_UID_SUFFIX = "@booking.com"


async def load_booking_com_ranges(scope: PropertyScope) -> list[StoredReservation]:
    """Load the reservations that have the dates of their event in a Booking.com calendar."""
    has_event = exists().where(
        FeedEvent.reservation_id == Reservation.id,
        FeedEvent.status == EventStatus.RESERVED,
        FeedEvent.arrival == Reservation.arrival,
        FeedEvent.departure == Reservation.departure,
        FeedEvent.uid.endswith(BOOKING_COM_UID_SUFFIX),
    )
    reservations = await load_stored_reservations(
        scope,
        Reservation.property_id == scope.property.id,
        Reservation.status.in_(ACTIVE_STATUSES),
        has_event,
    )
    return sorted(reservations, key=lambda stored: (stored.departure - stored.arrival, stored.id))


def match_merged_rows(
    rows: list[ImportRow], ranges: list[StoredReservation], matcher: ReservationMatcher
) -> list[list[ImportRow]]:
    """Return the rows of each merged reservation. One matches it, and the others are new."""
    rows_by_arrival = defaultdict(list)
    for row in rows:
        if row.outcome is RowOutcome.CREATE and row.status in SOLD_STATUSES and not row.moves:
            rows_by_arrival[row.get_dates()[0]].append(row)

    sequences = []
    for stored in ranges:
        parts = find_consecutive_rows(rows_by_arrival, stored, matcher)
        if len(parts) > 1 and (main_row := select_main_row(parts, stored, matcher)):
            matcher.record_match(main_row, stored, is_certain=True)
            for row in parts:
                row.merged_reservation = stored
            sequences.append(parts)
    return sequences


def find_consecutive_rows(
    rows_by_arrival: dict[date, list[ImportRow]],
    stored: StoredReservation,
    matcher: ReservationMatcher,
) -> list[ImportRow]:
    """Return rows that hold exactly the nights of `stored`, so that a split frees no night."""
    sequences: dict[date, list[ImportRow]] = {stored.arrival: []}
    arrivals = [stored.arrival]
    while arrivals:
        arrival = arrivals.pop(0)
        for row in sorted(rows_by_arrival.get(arrival, []), key=lambda row: not row.match):
            _, departure = row.get_dates()
            if (
                departure <= stored.departure
                and departure not in sequences
                and (row.match is None or row.match.stored.id == stored.id)
                and row.merged_reservation is None
                and has_same_channel(row, stored)
                and matcher.has_listed_unit(row, stored)
            ):
                sequences[departure] = [*sequences[arrival], row]
                arrivals.append(departure)
    return sequences.get(stored.departure, [])


def select_main_row(
    parts: list[ImportRow], stored: StoredReservation, matcher: ReservationMatcher
) -> ImportRow | None:
    """Select the row that keeps `stored`, with its guests and payments."""
    if stored.id in matcher.matched_ids:
        return next((row for row in parts if row.match), None)
    default_row = parts[0] if stored.is_incomplete_feed_booking else None
    return next((row for row in parts if has_same_guest(row, stored)), default_row)


async def split_feed_events(scope: LockedScope, rows: list[ImportRow]) -> None:
    """Give each stored part its own FeedEvent, so that the feed can cancel it alone."""
    for row in rows:
        if row.merged_reservation is None:
            continue
        is_merged_event = FeedEvent.reservation_id == row.merged_reservation.id
        event = (await scope.session.scalars(select(FeedEvent).where(is_merged_event))).one()
        if row.outcome is RowOutcome.CREATE:
            event = FeedEvent(
                property_id=event.property_id,
                feed_id=event.feed_id,
                uid=event.uid,
                status=event.status,
                reservation_id=row.created_reservation_id,
            )
        event.arrival, event.departure = row.get_dates()
        event.previous_arrival = event.previous_departure = None
        scope.session.add(event)
