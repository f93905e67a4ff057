"""Stores the changes of a unit's cleaning status: by a member, or by a change of a stay."""

from datetime import date
from uuid import UUID

from sqlalchemy import delete, exists, select

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.errors import NotFoundError
from keyrack.inventory.allocations import Allocation, Segment, list_segments
from keyrack.models.cleaning import CleaningEvent, CleaningStatus
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.models.units import Unit
from keyrack.reservations.commands.revisions import revise_reservation
from keyrack.reservations.events import ReservationChanged


def build_event(scope: LockedScope, unit_id: UUID, status: CleaningStatus) -> CleaningEvent:
    return CleaningEvent(
        property_id=scope.property.id,
        unit_id=unit_id,
        status=status,
        user_id=scope.actor.user_id,
        date=scope.get_today(),
        created_at=scope.get_current_time(),
    )


async def is_marked_today(scope: LockedScope, unit_id: UUID, status: CleaningStatus) -> bool:
    """Whether the unit's latest event is today's, and sets `status`."""
    latest_event = await scope.session.scalar(
        select(CleaningEvent)
        .filter_by(unit_id=unit_id)
        .order_by(CleaningEvent.sequence_number.desc())
        .limit(1)
    )
    return (
        latest_event is not None
        and (latest_event.status, latest_event.date) == (status, scope.get_today())
        # The undo of a check-out deletes its event, and must leave a member's own.
        and latest_event.checked_out_id is None
    )


async def set_cleaning_status(
    scope: LockedScope, unit: Unit, status: CleaningStatus, *, covers_departure: bool
) -> None:
    """A repetition of today's latest change stores nothing, and so keeps its author and time."""
    if not await is_marked_today(scope, unit.id, status):
        event = build_event(scope, unit.id, status)
        event.covers_departure = covers_departure and status is CleaningStatus.CLEAN
        scope.session.add(event)


async def undo_cleaning(scope: LockedScope, event: CleaningEvent) -> None:
    if event.status is not CleaningStatus.CLEAN:
        raise NotFoundError(f"CleaningEvent {event.id} is not a cleaning.")
    await scope.session.delete(event)


async def set_cleaning_note(scope: LockedScope, reservation: Reservation, note: str) -> None:
    async with revise_reservation(
        scope.suppress_notifications(), reservation, HistoryAction.EDITED
    ):
        reservation.cleaning_note = note


async def update_cleaning_status(scope: LockedScope, event: ReservationChanged) -> None:
    """Mark as dirty the units that guests have left, or that need a new preparation."""
    reservation, today = event.reservation, scope.get_today()
    if event.previous_allocation is None or event.allocation is None:
        return
    if event.action is HistoryAction.CHECKED_OUT:
        await record_check_out(scope, reservation, event.previous_allocation)
    elif event.action is HistoryAction.CHECK_OUT_UNDONE:
        await scope.session.execute(delete(CleaningEvent).filter_by(checked_out_id=reservation.id))
    elif reservation.status is ReservationStatus.CHECKED_IN:
        previous_unit_id = get_nearest_unit_id(event.previous_allocation, today)
        if previous_unit_id != get_nearest_unit_id(event.allocation, today):
            scope.session.add(build_event(scope, previous_unit_id, CleaningStatus.DIRTY))
    elif reservation.status is ReservationStatus.CONFIRMED and reservation.arrival == today:
        unit_id = event.allocation.unit_ids_by_night[today]
        is_moved = event.previous_allocation.unit_ids_by_night.get(today) != unit_id
        is_note_changed = any(change.field == "cleaningNote" for change in event.changes)
        if reservation.cleaning_note and (is_moved or is_note_changed):
            await reopen_cleaned_unit(scope, unit_id)


async def reopen_cleaned_unit(scope: LockedScope, unit_id: UUID) -> None:
    """A unit that was cleaned today has no task, so no cleaner would see a new cleaning note."""
    if await is_marked_today(scope, unit_id, CleaningStatus.CLEAN):
        scope.session.add(build_event(scope, unit_id, CleaningStatus.DIRTY))


def get_nearest_unit_id(allocation: Allocation, day: date) -> UUID:
    return allocation.unit_ids_by_night[allocation.get_nearest_night(day)]


async def record_check_out(
    scope: LockedScope, reservation: Reservation, allocation: Allocation
) -> None:
    """On the day of a planned move, the guests can have used both units."""
    last_day = min(scope.get_today(), allocation.departure)
    for segment in list_segments(allocation.unit_ids_by_night):
        is_used = segment.arrival <= last_day <= segment.departure
        if is_used and not await is_departure_covered(scope, segment):
            event = build_event(scope, segment.unit_id, CleaningStatus.DIRTY)
            event.checked_out_id = reservation.id
            scope.session.add(event)


async def is_departure_covered(scope: LockedScope, segment: Segment) -> bool:
    """Whether the unit was cleaned after the guests had left, before the desk recorded that."""
    has_cleaning = exists().where(
        CleaningEvent.unit_id == segment.unit_id,
        CleaningEvent.date >= segment.departure,
        CleaningEvent.covers_departure,
    )
    return bool(await scope.session.scalar(select(has_cleaning)))
