"""Moves of several reservations at once, in which each can take nights that another leaves."""

from collections.abc import Sequence
from contextlib import AsyncExitStack
from dataclasses import dataclass, field

from sqlalchemy import and_, delete, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.database import match_any
from keyrack.core.dates import ONE_DAY
from keyrack.inventory.allocations import Allocation, get_added_nights
from keyrack.inventory.availability import OverlapError, check_violations, load_availability
from keyrack.inventory.rate_table import load_rate_table
from keyrack.inventory.restrictions import Violation, find_violations
from keyrack.models.history import HistoryAction
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.reservations.commands.revisions import revise_reservation


@dataclass(kw_only=True)
class JointMove:
    """`allocation` has as many nights as `previous_allocation`, and each keeps its price."""

    reservation: Reservation
    previous_allocation: Allocation
    allocation: Allocation
    history_details: dict[str, str] = field(default_factory=dict)
    violations: list[Violation] = field(default_factory=list)


async def check_joint_moves(
    scope: PropertyScope, moves: Sequence[JointMove], *, override_restrictions: bool
) -> None:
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

    for move in moves:
        added_nights = get_added_nights(move.allocation, move.previous_allocation)
        availability.check_nights(added_nights, move.reservation.party_size)
        # An earlier move can have taken a night that this reservation keeps.
        if conflict := availability.find_conflict(move.allocation.unit_ids_by_night):
            raise OverlapError(conflict.reservation_id)
        availability.hold_nights(move.allocation, move.reservation.id)
        move.violations = find_violations(rates, move.allocation, move.previous_allocation)
    violations = [violation for move in moves for violation in move.violations]
    check_violations(violations, override_restrictions=override_restrictions)


async def apply_joint_moves(
    scope: LockedScope,
    moves: Sequence[JointMove],
    action: HistoryAction,
    *,
    keeps_bills: bool = False,
) -> None:
    """Store `moves`, which must fit together."""
    moves = [move for move in moves if move.allocation != move.previous_allocation]
    # All old nights are deleted before any revision ends and writes its new ones.
    async with AsyncExitStack() as stack:
        for move in reversed(moves):
            revision = await stack.enter_async_context(
                revise_reservation(scope, move.reservation, action)
            )
            revision.allocation = move.allocation
            revision.keeps_bill = keeps_bills
            revision.overridden_violations = move.violations
            revision.history_details = move.history_details
        is_moved_night = match_any(Night.reservation_id, [move.reservation.id for move in moves])
        await scope.session.execute(delete(Night).where(is_moved_night))
