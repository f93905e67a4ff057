"""What dropping a bar on another unit, date or stay would do. Nothing here writes."""

from datetime import date

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.errors import ApiError
from keyrack.inventory.allocations import Allocation, build_allocation, move_allocation
from keyrack.inventory.availability import check_availability
from keyrack.inventory.nights import load_allocation
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.pricing.prices import propose_revised_price
from keyrack.reports.calendar.schemas import (
    MoveProposal,
    MoveProposalQuery,
    ProposedSwapMove,
    SwapQuery,
)
from keyrack.reports.reservations.summaries import load_summary
from keyrack.reservations.commands.swaps import SwapInput, plan_swap
from keyrack.reservations.segments import find_movable_segment


class DatesNotMovableError(ApiError):
    code = "dates_not_movable"


async def propose_move(
    scope: PropertyScope, reservation: Reservation, query: MoveProposalQuery
) -> MoveProposal:
    """Raise the errors of the move. With OVERRIDE_RESTRICTIONS, return violations instead."""
    today = scope.get_today()
    allocation = await load_allocation(scope.session, reservation)
    moved_allocation, from_date, to_date = plan_move(reservation, allocation, query, today)
    rates, violations = await check_availability(
        scope,
        moved_allocation,
        party_size=reservation.party_size,
        previous_allocation=allocation,
        override_restrictions=scope.has_permission(Permission.OVERRIDE_RESTRICTIONS),
    )

    proposed_price = propose_revised_price(
        scope.property, rates, reservation, allocation, moved_allocation
    )
    arrival = moved_allocation.arrival
    return MoveProposal(
        reservation=await load_summary(scope.session, reservation.id),
        arrival=arrival,
        departure=moved_allocation.departure,
        from_date=from_date,
        to_date=to_date,
        moves_into_past=arrival != allocation.arrival and arrival < today,
        proposed_price=proposed_price,
        price_difference=proposed_price - reservation.total_price,
        violations=violations,
    )


def plan_move(
    reservation: Reservation, allocation: Allocation, query: MoveProposalQuery, today: date
) -> tuple[Allocation, date, date]:
    """Return the allocation after the move, and the first and last night that have moved."""
    segment = find_movable_segment(reservation, allocation, query.night, today)
    offset = query.target_night - query.night
    if not offset:
        moved_nights = (segment.arrival, segment.last_night)
        return move_allocation(allocation, query.unit_id, *moved_nights), *moved_nights

    is_in_several_units = len(set(allocation.unit_ids_by_night.values())) > 1
    if reservation.status is ReservationStatus.CHECKED_IN or is_in_several_units:
        raise DatesNotMovableError(
            "targetNight must equal night for a stay that is checked in or in several units."
        )
    shifted_allocation = build_allocation(
        query.unit_id, allocation.arrival + offset, allocation.departure + offset
    )
    return shifted_allocation, shifted_allocation.arrival, shifted_allocation.last_night


async def propose_swap(
    scope: PropertyScope, reservation: Reservation, query: SwapQuery
) -> list[ProposedSwapMove]:
    """Raise the errors of the swap. With OVERRIDE_RESTRICTIONS, return violations instead."""
    can_override = scope.has_permission(Permission.OVERRIDE_RESTRICTIONS)
    moves = await plan_swap(scope, reservation, SwapInput(query.night, query.unit_id, can_override))
    return [
        ProposedSwapMove(
            reservation=await load_summary(scope.session, move.reservation.id),
            unit_id=move.unit_id,
            from_date=move.segment.arrival,
            to_date=move.segment.last_night,
            violations=move.violations,
        )
        for move in moves
    ]
