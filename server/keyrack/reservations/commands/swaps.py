"""Exchanges the units of a stay and of the stays that are in its way. Dates and bills stay."""

from collections.abc import Mapping
from contextlib import AsyncExitStack
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from sqlalchemy import and_, delete, func, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.database import match_any
from keyrack.core.dates import ONE_DAY
from keyrack.core.errors import ApiError, VersionConflictError
from keyrack.inventory.allocations import Allocation, Segment, get_added_nights, move_allocation
from keyrack.inventory.availability import OverlapError, check_violations, load_availability
from keyrack.inventory.nights import load_allocation
from keyrack.inventory.rate_table import load_rate_table
from keyrack.inventory.restrictions import Violation, find_violations
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import Night, Reservation
from keyrack.models.units import Unit
from keyrack.reservations.commands.revisions import revise_reservation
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


@dataclass
class SwapMove:
    reservation: Reservation
    previous_allocation: Allocation
    # The nights that move, with the unit that they leave.
    segment: Segment
    unit_id: UUID
    violations: list[Violation] = field(default_factory=list)

    @property
    def allocation(self) -> Allocation:
        segment = self.segment
        return move_allocation(
            self.previous_allocation, self.unit_id, segment.arrival, segment.last_night
        )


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

    # Each stay takes nights of another, so every revision starts before any night is written.
    async with AsyncExitStack() as stack:
        for move in moves:
            revision = await stack.enter_async_context(
                revise_reservation(scope, move.reservation, HistoryAction.MOVED)
            )
            revision.allocation = move.allocation
            revision.keeps_bill = True
            revision.overridden_violations = move.violations
            revision.history_details = {"kind": "swap", "fromDate": str(move.segment.arrival)}
        await scope.session.execute(delete(Night).where(match_any(Night.reservation_id, versions)))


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
    await check_moves(scope, moves)
    violations = [violation for move in moves for violation in move.violations]
    check_violations(violations, override_restrictions=values.override_restrictions)
    return moves


async def plan_move(
    scope: PropertyScope, reservation: Reservation, night: date, unit_id: UUID
) -> SwapMove:
    allocation = await load_allocation(scope.session, reservation)
    segment = find_movable_segment(reservation, allocation, night, scope.get_today())
    return SwapMove(reservation, allocation, segment, unit_id)


async def check_moves(scope: PropertyScope, moves: list[SwapMove]) -> None:
    """Raise unless all of `moves` fit together, and set the `violations` of each."""
    allocations = [move.allocation for move in moves]
    unit_ids = {unit_id for item in allocations for unit_id in item.unit_ids_by_night.values()}
    units = (await scope.session.scalars(select(Unit).where(match_any(Unit.id, unit_ids)))).all()
    arrival = min(allocation.arrival for allocation in allocations)
    departure = max(allocation.departure for allocation in allocations)
    is_other_night = and_(
        Night.date.between(arrival, departure - ONE_DAY),
        ~match_any(Night.reservation_id, [move.reservation.id for move in moves]),
    )
    availability = await load_availability(scope, units, is_other_night)
    rates = await load_rate_table(scope.session, units, arrival, departure)

    for move, allocation in zip(moves, allocations, strict=True):
        added_nights = get_added_nights(allocation, move.previous_allocation)
        availability.check_nights(added_nights, move.reservation.party_size)
        # An earlier move can have taken a night that this reservation keeps.
        if conflict := availability.find_conflict(allocation.unit_ids_by_night):
            raise OverlapError(conflict.reservation_id)
        availability.hold_nights(allocation, move.reservation.id)
        move.violations = find_violations(rates, allocation, move.previous_allocation)
