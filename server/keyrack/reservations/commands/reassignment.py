"""Applies the moves of a reassignment, all or none."""

from collections.abc import Sequence
from contextlib import AsyncExitStack
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.database import match_any
from keyrack.core.errors import InvalidFieldError, VersionConflictError
from keyrack.core.night_ranges import NightRange, get_range
from keyrack.inventory.allocations import build_allocation
from keyrack.inventory.availability import has_capacity, load_availability
from keyrack.inventory.rate_table import load_rate_table
from keyrack.inventory.reassignment.planning import match_movable_reservations
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import Night, Reservation
from keyrack.models.units import Unit
from keyrack.reservations.commands.revisions import revise_reservation


class InvalidMoveError(InvalidFieldError):
    def __init__(self, reservation: Reservation, unit: Unit) -> None:
        message = f"Reservation {reservation.id} may not move to unit {unit.id}."
        super().__init__("moves", "invalid_move", message)


@dataclass(frozen=True)
class MoveInput:
    reservation_id: UUID
    version: int
    unit_id: UUID


async def apply_moves(scope: LockedScope, moves: Sequence[MoveInput]) -> None:
    """Each stay keeps its dates and its whole bill. Restrictions on arrivals do not apply."""
    if not moves:
        return
    if len({move.reservation_id for move in moves}) < len(moves):
        raise InvalidFieldError("moves", "invalid_move", "moves lists a reservationId twice.")
    targets = dict([await load_move(scope, move) for move in moves])
    dates = NightRange(
        min(item.arrival for item in targets), max(item.departure for item in targets)
    )
    rates = await load_rate_table(scope.session, targets.values(), *dates)
    # Two stays can swap units, so every revision starts before any night is written.
    async with AsyncExitStack() as stack:
        revisions = [
            await stack.enter_async_context(revise_reservation(scope, item, HistoryAction.MOVED))
            for item in targets
        ]
        is_moved_night = match_any(Night.reservation_id, [item.id for item in targets])
        await scope.session.execute(delete(Night).where(is_moved_night))
        availability = await load_availability(scope, targets.values(), Night.date.between(*dates))
        for (reservation, unit), revision in zip(targets.items(), revisions, strict=True):
            allocation = build_allocation(unit.id, *get_range(reservation))
            is_in_one_unit = len(set(revision.allocation.unit_ids_by_night.values())) == 1
            if not is_in_one_unit or not availability.is_free(rates, allocation.unit_ids_by_night):
                raise InvalidMoveError(reservation, unit)
            availability.hold_nights(allocation, reservation.id)
            revision.allocation = allocation
            revision.keeps_bill = True
            revision.history_details = {"kind": "reassignment", "fromDate": str(allocation.arrival)}


async def load_move(scope: LockedScope, move: MoveInput) -> tuple[Reservation, Unit]:
    reservation = await scope.load_referenced_record(
        Reservation, move.reservation_id, field="moves"
    )
    if reservation.version != move.version:
        raise VersionConflictError(
            f"Reservation {reservation.id} has version {reservation.version}, not {move.version}."
        )
    unit = await scope.load_referenced_record(Unit, move.unit_id, field="moves")
    current_unit = await scope.session.get_one(Unit, reservation.unit_id)
    is_movable = await scope.session.scalar(
        select(match_movable_reservations(scope.get_today())).where(
            Reservation.id == reservation.id
        )
    )
    is_in_group = (
        unit.unit_group_id is not None and unit.unit_group_id == current_unit.unit_group_id
    )
    is_fitting = unit is not current_unit and has_capacity(unit, reservation.party_size)
    if not (is_movable and is_in_group and is_fitting):
        raise InvalidMoveError(reservation, unit)
    return reservation, unit
