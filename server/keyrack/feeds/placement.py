"""Applies a feed's events to reservations and blocks. Callers hold the property's lock."""

from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select

from keyrack.access.scope import PropertyScope
from keyrack.blocks.models import Block, BlockReason
from keyrack.channels.models import Channel
from keyrack.core.dates import ONE_DAY
from keyrack.feeds.models import CalendarFeed, EventStatus, FeedEvent
from keyrack.history.models import HistoryAction
from keyrack.rates.table import load_rate_table
from keyrack.reservations.creation import create_reservation
from keyrack.reservations.editing import change_stay
from keyrack.reservations.models import Night, Reservation, ReservationStatus
from keyrack.reservations.pricing import calculate_default_price
from keyrack.reservations.revisions import revise_reservation
from keyrack.reservations.schemas import ReservationCreate, VersionedRequest
from keyrack.reservations.stay import Stay, move_stay, revise_stay
from keyrack.reservations.transitions import cancel_reservation
from keyrack.units.models import Unit

OPEN_STATUSES = (ReservationStatus.CONFIRMED, ReservationStatus.CHECKED_IN)


class ChangeKind(StrEnum):
    """Why a feed changes a reservation. It is the `kind` in the history entry's details."""

    SYNC = "sync"
    RESOLUTION = "resolution"
    CONVERSION = "conversion"
    SPLIT = "split"


def has_final_reservation(event: FeedEvent) -> bool:
    return event.reservation is not None and event.reservation.status not in OPEN_STATUSES


def is_cancellable(scope: PropertyScope, reservation: Reservation) -> bool:
    """A cancellation is final, so a feed never cancels a stay that may have begun."""
    is_confirmed = reservation.status is ReservationStatus.CONFIRMED
    return is_confirmed and reservation.arrival >= scope.get_today()


async def place_booking(
    scope: PropertyScope,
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
    """A stay in progress starts after the past nights that other stays had in the unit."""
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
    scope: PropertyScope, feed: CalendarFeed, event: FeedEvent, kind: ChangeKind, unit_id: UUID
) -> Reservation:
    channel = await scope.session.get_one(Channel, feed.channel_id)
    request = ReservationCreate(
        unit_id=unit_id,
        channel_id=channel.id,
        arrival=await find_arrival(scope, event, unit_id),
        departure=event.departure,
        adults=1,
        main_guest_name=event.guest_name or channel.name,
        external_reference=event.booking_number,
        override_restrictions=True,
    )
    reservation = await create_reservation(scope, request, {"kind": kind})
    reservation.price_estimated = True
    return reservation


async def revise_booking(
    scope: PropertyScope,
    event: FeedEvent,
    reservation: Reservation,
    kind: ChangeKind,
    unit_id: UUID | None,
) -> None:
    async with revise_reservation(
        scope, reservation, HistoryAction.EDITED, expected_version=reservation.version
    ) as revision:
        revision.history_details = {"kind": kind}
        arrival = reservation.arrival
        if reservation.status is not ReservationStatus.CHECKED_IN:
            arrival = await find_arrival(scope, event, unit_id or reservation.unit_id)
        stay = revise_stay(revision.stay, reservation.unit_id, arrival, event.departure)
        if unit_id is not None:
            stay = move_stay(stay, unit_id, scope.get_today())
        await change_stay(scope, reservation, revision, stay, override_restrictions=True)
        if reservation.price_estimated:
            await estimate_price(scope, reservation, stay)


async def estimate_price(scope: PropertyScope, reservation: Reservation, stay: Stay) -> None:
    unit_ids = set(stay.unit_ids_by_night.values())
    units = [await scope.session.get_one(Unit, unit_id) for unit_id in unit_ids]
    rates = await load_rate_table(scope.session, units, stay.arrival, stay.last_night)
    reservation.total_price = calculate_default_price(rates, stay)


def write_event_block(scope: PropertyScope, feed: CalendarFeed, event: FeedEvent) -> None:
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


async def delete_event_block(scope: PropertyScope, event: FeedEvent) -> None:
    block, event.block = event.block, None
    # The block's foreign key would cascade to the event.
    await scope.session.flush()
    if block is not None:
        await scope.session.delete(block)


async def remove_event(scope: PropertyScope, event: FeedEvent) -> None:
    """Forget an event that the channel no longer has, and put its nights back on sale."""
    reservation = event.reservation
    if reservation is not None and is_cancellable(scope, reservation):
        request = VersionedRequest(version=reservation.version)
        await cancel_reservation(scope, reservation, request, {"kind": ChangeKind.SYNC})
    await delete_event_block(scope, event)
    await scope.session.delete(event)
