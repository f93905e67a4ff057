"""Applies a feed's events to reservations and blocks."""

from datetime import date, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.billing.charges.editing import list_charges
from keyrack.core.dates import ONE_DAY
from keyrack.inventory.allocations import move_allocation, revise_allocation
from keyrack.models.blocks import Block, BlockReason
from keyrack.models.feeds import CalendarFeed, EventStatus, FeedEvent
from keyrack.models.history import HistoryAction, HistoryEntry
from keyrack.models.nights import Night
from keyrack.models.reservations import ACTIVE_STATUSES, Reservation, ReservationStatus
from keyrack.pricing.default_prices import validate_default_price
from keyrack.pricing.prices import calculate_total_price
from keyrack.reservations.commands.creation import ReservationInput, create_reservation
from keyrack.reservations.commands.editing import change_allocation
from keyrack.reservations.commands.rebooking import rebook_reservation
from keyrack.reservations.commands.revisions import revise_reservation
from keyrack.reservations.commands.transitions import cancel_reservation

# Without a booking number, the same dates can also be the new booking of another guest.
MAX_UNNUMBERED_ABSENCE = timedelta(hours=24)
# The attributes of Reservation that are empty until someone enters them for one guest.
GUEST_DETAIL_FIELDS = (
    "listed_guest_count",
    "submitted_guest_count",
    "paid_amount",
    "phone",
    "email",
    "note",
    "cleaning_note",
    "arrival_time",
    "group_id",
)


class ChangeKind(StrEnum):
    """Why a feed changes a reservation. It is the `kind` in the history entry's details."""

    SYNC = "sync"
    RESOLUTION = "resolution"
    CONVERSION = "conversion"
    SPLIT = "split"


def has_final_reservation(event: FeedEvent) -> bool:
    return event.reservation is not None and event.reservation.status not in ACTIVE_STATUSES


def is_cancellable(scope: PropertyScope, reservation: Reservation) -> bool:
    """A feed may cancel only a confirmed `reservation` whose `arrival` is not in the past."""
    is_confirmed = reservation.status is ReservationStatus.CONFIRMED
    return is_confirmed and reservation.arrival >= scope.get_today()


async def apply_booking(
    scope: LockedScope,
    feed: CalendarFeed,
    event: FeedEvent,
    kind: ChangeKind,
    unit_id: UUID | None = None,
) -> Reservation:
    """Create the event's reservation or apply its dates, in `unit_id` if that is given.

    If the stay does not fit, this raises OverlapError or InvalidFieldError before it writes.
    """
    if event.reservation is None:
        event.reservation = await create_booking(scope, feed, event, kind, unit_id or feed.unit_id)
    elif not has_final_reservation(event):
        await revise_booking(scope, event, event.reservation, kind, unit_id)
    event.status = EventStatus.RESERVED
    await delete_event_block(scope, event)
    return event.reservation


async def find_arrival(scope: PropertyScope, event: FeedEvent, unit_id: UUID) -> date:
    """Return `event.arrival`, or the day after the last past night that is held in `unit_id`."""
    today = scope.get_today()
    if not event.arrival < today < event.departure:
        return event.arrival
    last_night = await scope.session.scalar(
        select(func.max(Night.date)).where(
            Night.unit_id == unit_id,
            Night.date >= event.arrival,
            Night.date < today,
            Night.reservation_id.is_distinct_from(event.reservation and event.reservation.id),
        )
    )
    return last_night + ONE_DAY if last_night else event.arrival


async def create_booking(
    scope: LockedScope, feed: CalendarFeed, event: FeedEvent, kind: ChangeKind, unit_id: UUID
) -> Reservation:
    if cancellation := await find_cancellation(scope, feed, event):
        reservation = await rebook_reservation(
            scope, cancellation, unit_id=unit_id, override_restrictions=True
        )
        is_identified = event.booking_number or event.guest_name
        has_details = await has_guest_details(scope, reservation)
        event.is_return_unconfirmed = has_details and not is_identified
        return reservation
    values = ReservationInput(
        unit_id=unit_id,
        channel_id=feed.channel_id,
        arrival=await find_arrival(scope, event, unit_id),
        departure=event.departure,
        adults=1,
        main_guest_name=event.guest_name,
        external_reference=event.booking_number,
    )
    reservation = await create_reservation(
        scope, values, override_restrictions=True, history_details={"kind": kind}
    )
    reservation.price_estimated = True
    return reservation


async def has_guest_details(scope: PropertyScope, reservation: Reservation) -> bool:
    """Whether `reservation` holds anything that would be wrong for another guest."""
    is_placeholder = reservation.is_unnamed and reservation.price_estimated
    return (
        not is_placeholder
        or any(getattr(reservation, name) for name in GUEST_DETAIL_FIELDS)
        or any(not charge.is_automatic for charge in await list_charges(scope, reservation))
    )


async def find_cancellation(
    scope: PropertyScope, feed: CalendarFeed, event: FeedEvent
) -> Reservation | None:
    """Return the stay that a poll cancelled while `event` was missing from the feed."""
    query = (
        select(Reservation)
        .filter_by(
            property_id=scope.property.id,
            status=ReservationStatus.CANCELLED,
            channel_id=feed.channel_id,
            arrival=event.arrival,
            departure=event.departure,
            rebooked_as_id=None,
        )
        .join(HistoryEntry)
        .where(
            HistoryEntry.action == HistoryAction.CANCELLED,
            HistoryEntry.details.contains({"kind": ChangeKind.SYNC}),
        )
    )
    if event.booking_number:
        query = query.where(Reservation.external_reference == event.booking_number)
    else:
        query = query.where(
            Reservation.unit_id == feed.unit_id,
            Reservation.main_guest_name.icontains(event.guest_name or "", autoescape=True),
            HistoryEntry.created_at > scope.get_current_time() - MAX_UNNUMBERED_ABSENCE,
        )
    reservations = await scope.session.scalars(query.order_by(HistoryEntry.created_at.desc()))
    return reservations.first()


async def revise_booking(
    scope: LockedScope,
    event: FeedEvent,
    reservation: Reservation,
    kind: ChangeKind,
    unit_id: UUID | None,
) -> None:
    async with revise_reservation(scope, reservation, HistoryAction.EDITED) as revision:
        revision.history_details = {"kind": kind}
        arrival = reservation.arrival
        if reservation.status is not ReservationStatus.CHECKED_IN:
            arrival = await find_arrival(scope, event, unit_id or reservation.unit_id)
        allocation = revise_allocation(
            revision.allocation, reservation.unit_id, arrival, event.departure
        )
        if unit_id is not None:
            allocation = move_allocation(allocation, unit_id, scope.get_today())
        await change_allocation(
            scope, reservation, revision, allocation, override_restrictions=True
        )
        if reservation.price_estimated:
            estimate = calculate_total_price(reservation, revision.night_prices)
            validate_default_price(estimate)
            reservation.total_price = estimate


def write_event_block(scope: LockedScope, feed: CalendarFeed, event: FeedEvent) -> None:
    if event.block is None:
        event.block = Block(
            property_id=feed.property_id,
            unit_id=feed.unit_id,
            channel_id=feed.channel_id,
            reason=BlockReason.OTHER,
            note="",
            created_at=scope.get_current_time(),
        )
    event.block.first_date = event.arrival
    event.block.last_date = event.departure - ONE_DAY


async def delete_event_block(scope: LockedScope, event: FeedEvent) -> None:
    block, event.block = event.block, None
    # Flush `event.block_id = None` first, because deleting the block cascades to its FeedEvent.
    await scope.session.flush()
    if block is not None:
        await scope.session.delete(block)


async def remove_event(scope: LockedScope, event: FeedEvent) -> None:
    """Delete `event` and its block, and cancel its reservation if `is_cancellable` allows.

    If the reservation remains active, `event` remains as UNLISTED.
    """
    reservation = event.reservation
    if reservation is not None and is_cancellable(scope, reservation):
        # `feedId` is the stay's only link to its feed once `event` is deleted.
        details = {"kind": ChangeKind.SYNC, "feedId": str(event.feed_id)}
        await cancel_reservation(scope, reservation, details)
    await delete_event_block(scope, event)
    if reservation is None or has_final_reservation(event):
        await scope.session.delete(event)
        return
    event.status = EventStatus.UNLISTED
    event.missing_since = event.missing_since or scope.get_current_time()
    event.previous_arrival = event.previous_departure = None
