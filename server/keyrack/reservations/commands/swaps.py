"""Exchanges the units of a stay and of the stays that are in its way. Dates and bills stay."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import ApiError, VersionConflictError
from keyrack.inventory.allocations import Segment, move_allocation
from keyrack.inventory.nights import load_allocation
from keyrack.models.history import HistoryAction
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.reservations.commands.joint_moves import (
    JointMove,
    apply_joint_moves,
    check_joint_moves,
)
from keyrack.reservations.segments import find_movable_segment

MAX_SWAPPED_STAY_COUNT = 10


class SwapNotPossibleError(ApiError):
    code = "swap_not_possible"


@dataclass(frozen=True)
class SwapInput:
    """The segment of the reservation that includes `night` goes to `unit_id`."""

    night: date
    unit_id: UUID
    override_restrictions: bool = False


@dataclass(kw_only=True)
class SwapMove(JointMove):
    # The nights that move, with the unit that they leave.
    segment: Segment
    unit_id: UUID


async def swap_units(
    scope: LockedScope, reservation: Reservation, values: SwapInput, versions: Mapping[UUID, int]
) -> None:
    """`versions` must have the stored version of each reservation that moves, and no other."""
    if versions.get(reservation.id) != reservation.version:
        raise VersionConflictError(
            f"Reservation {reservation.id} has version {reservation.version}."
        )
    moves = await plan_swap(scope, reservation, values)
    if versions != {move.reservation.id: move.reservation.version for move in moves}:
        raise VersionConflictError("stays differs from the stored reservations in the two units.")
    await apply_joint_moves(scope, moves, HistoryAction.MOVED, keeps_bills=True)


async def plan_swap(
    scope: PropertyScope, reservation: Reservation, values: SwapInput
) -> list[SwapMove]:
    """Return the move of `reservation`, then those of the others by date. It writes nothing."""
    unit = await scope.load_referenced_record(Unit, values.unit_id, field="unitId")
    first_move = await plan_move(scope, reservation, values.night, unit.id)
    segment = first_move.segment
    last_night = func.max(Night.date)
    query = (
        select(Reservation, last_night)
        .join(Night)
        .where(Night.unit_id == unit.id, Night.date.between(segment.arrival, segment.last_night))
        .group_by(Reservation.id)
        .order_by(last_night)
    )
    other_stays = (await scope.session.execute(query)).all()
    if unit.id == segment.unit_id or not 1 <= len(other_stays) < MAX_SWAPPED_STAY_COUNT:
        raise SwapNotPossibleError(
            f"unitId must be another unit with 1 to {MAX_SWAPPED_STAY_COUNT - 1} stays from "
            f"{segment.arrival} to {segment.last_night}."
        )

    moves = [first_move]
    for other_reservation, night in other_stays:
        moves.append(await plan_move(scope, other_reservation, night, segment.unit_id))
    await check_joint_moves(scope, moves, override_restrictions=values.override_restrictions)
    return moves


async def plan_move(
    scope: PropertyScope, reservation: Reservation, night: date, unit_id: UUID
) -> SwapMove:
    allocation = await load_allocation(scope.session, reservation)
    segment = find_movable_segment(reservation, allocation, night, scope.get_today())
    return SwapMove(
        reservation=reservation,
        previous_allocation=allocation,
        allocation=move_allocation(allocation, unit_id, segment.arrival, segment.last_night),
        history_details={"kind": "swap", "fromDate": str(segment.arrival)},
        segment=segment,
        unit_id=unit_id,
    )
