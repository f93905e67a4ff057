"""Applies the moves of a reassignment, all or none."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.database import match_any
from keyrack.core.errors import InvalidFieldError, VersionConflictError
from keyrack.core.night_ranges import NightRange, get_range
from keyrack.inventory.allocations import build_allocation
from keyrack.inventory.availability import has_capacity, load_availability
from keyrack.inventory.nights import load_allocation
from keyrack.inventory.rate_table import load_rate_table
from keyrack.inventory.reassignment.planning import match_movable_reservations
from keyrack.models.history import HistoryAction
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.reservations.commands.joint_moves import JointMove, apply_joint_moves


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
    is_other_night = Night.date.between(*dates) & ~match_any(
        Night.reservation_id, [item.id for item in targets]
    )
    availability = await load_availability(scope, targets.values(), is_other_night)
    joint_moves = []
    for reservation, unit in targets.items():
        previous_allocation = await load_allocation(scope.session, reservation)
        allocation = build_allocation(unit.id, *get_range(reservation))
        is_in_one_unit = len(set(previous_allocation.unit_ids_by_night.values())) == 1
        if not is_in_one_unit or not availability.is_free(rates, allocation.unit_ids_by_night):
            raise InvalidMoveError(reservation, unit)
        availability.hold_nights(allocation, reservation.id)
        joint_moves.append(
            JointMove(
                reservation=reservation,
                previous_allocation=previous_allocation,
                allocation=allocation,
                history_details={"kind": "reassignment", "fromDate": str(allocation.arrival)},
            )
        )
    await apply_joint_moves(scope, joint_moves, HistoryAction.MOVED, keeps_bills=True)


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
