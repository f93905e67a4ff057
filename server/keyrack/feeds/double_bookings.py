"""Bookings that a channel has sold although their unit is taken or out of service."""

from datetime import date
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, func, select

from keyrack.access.scope import PropertyScope
from keyrack.channels.models import Channel
from keyrack.core.errors import InvalidFieldError
from keyrack.feeds.alerts import alert_double_booking
from keyrack.feeds.errors import FeedStateError
from keyrack.feeds.listing import is_overlapping
from keyrack.feeds.models import CalendarFeed, EventStatus, FeedEvent
from keyrack.feeds.placement import ChangeKind, is_cancellable, place_booking, write_event_block
from keyrack.feeds.schemas import DoubleBooking
from keyrack.reservations.errors import OverlapError
from keyrack.reservations.models import Night, Reservation
from keyrack.reservations.schemas import ReservationSummary
from keyrack.reservations.summaries import SUMMARY_QUERY, load_summaries
from keyrack.units.models import Unit

MAX_LISTED_COUNT = 100
UNPLACED_STATUSES = (EventStatus.PENDING, EventStatus.CONFLICT)


async def place_bookings(
    scope: PropertyScope, feed: CalendarFeed, events: list[FeedEvent], kind: ChangeKind
) -> None:
    """Place the listed bookings among `events`, and alert about each new double booking."""
    unplaced_events = [
        event for event in events if event.status in UNPLACED_STATUSES and not event.missing_since
    ]
    # One booking's new dates can free the nights that another one needs.
    while True:
        failed_events = [
            event for event in unplaced_events if not await try_placement(scope, feed, event, kind)
        ]
        if len(failed_events) == len(unplaced_events):
            break
        unplaced_events = failed_events

    # A booking that replaces one of these stays pending until that cancellation is confirmed.
    missing_reservations = [
        event.reservation
        for event in events
        if event.missing_since and event.reservation and is_cancellable(scope, event.reservation)
    ]
    for event in failed_events:
        write_event_block(scope, feed, event)
        # Each poll tries again, because the nights may become free.
        feed.reconcile_at = scope.get_current_time()
        is_rebooking = any(is_overlapping(event, missing) for missing in missing_reservations)
        if event.status is EventStatus.PENDING and not is_rebooking:
            event.status = EventStatus.CONFLICT
            await alert_double_booking(scope, feed, event)


async def try_placement(
    scope: PropertyScope, feed: CalendarFeed, event: FeedEvent, kind: ChangeKind
) -> bool:
    try:
        await place_booking(scope, feed, event, kind)
    except (OverlapError, InvalidFieldError):
        return False
    return True


def build_open_condition(
    property_id: UUID | BindParameter[UUID], today: date | BindParameter[date]
) -> ColumnElement[bool]:
    return and_(
        FeedEvent.property_id == property_id,
        FeedEvent.status == EventStatus.CONFLICT,
        FeedEvent.departure > today,
    )


async def list_double_bookings(scope: PropertyScope) -> list[DoubleBooking]:
    """List the MAX_LISTED_COUNT double bookings that arrive first."""
    conflicting_ids = select(func.array_agg(Night.reservation_id.distinct())).where(
        Night.unit_id == Unit.id,
        Night.date >= FeedEvent.arrival,
        Night.date < FeedEvent.departure,
        Night.reservation_id.is_distinct_from(FeedEvent.reservation_id),
    )
    result = await scope.session.execute(
        select(
            FeedEvent.id,
            FeedEvent.arrival,
            FeedEvent.departure,
            FeedEvent.reservation_id,
            FeedEvent.booking_number.label("external_reference"),
            func.coalesce(Reservation.main_guest_name, FeedEvent.guest_name).label("guest_name"),
            Unit.id.label("unit_id"),
            Unit.name.label("unit_name"),
            Channel.name.label("channel_name"),
            conflicting_ids.label("conflicting_ids"),
        )
        .join_from(FeedEvent, CalendarFeed)
        .join(Channel, Channel.id == CalendarFeed.channel_id)
        .outerjoin(Reservation, Reservation.id == FeedEvent.reservation_id)
        .join(Unit, Unit.id == func.coalesce(Reservation.unit_id, CalendarFeed.unit_id))
        .where(build_open_condition(scope.property.id, scope.get_today()))
        .order_by(FeedEvent.arrival, Unit.sort_index, FeedEvent.id)
        .limit(MAX_LISTED_COUNT)
    )
    rows = result.mappings().all()
    reservation_ids = {item for row in rows for item in row["conflicting_ids"] or []}
    query = SUMMARY_QUERY.where(Reservation.id.in_(reservation_ids)).order_by(Reservation.arrival)
    summaries = await load_summaries(scope.session, query)

    def select_summaries(ids: list[UUID] | None) -> list[ReservationSummary]:
        return [summary for summary in summaries if summary.id in (ids or [])]

    return [
        DoubleBooking(**row, conflicting_reservations=select_summaries(row["conflicting_ids"]))
        for row in rows
    ]


def require_conflict(event: FeedEvent) -> None:
    if event.status is not EventStatus.CONFLICT:
        raise FeedStateError(f"Event {event.id} has status {event.status}; expected conflict.")


async def assign_unit(scope: PropertyScope, event: FeedEvent, unit_id: UUID) -> Reservation:
    require_conflict(event)
    feed = await scope.session.get_one(CalendarFeed, event.feed_id)
    return await place_booking(scope, feed, event, ChangeKind.RESOLUTION, unit_id)


def dismiss_double_booking(event: FeedEvent) -> None:
    """The event's nights stay blocked for as long as the channel lists it."""
    require_conflict(event)
    event.status = EventStatus.DISMISSED
