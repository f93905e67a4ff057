"""What dropping a bar on another unit, date or stay would do. Nothing here writes."""

from uuid import UUID

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.errors import ApiError
from keyrack.inventory.allocations import Allocation, Segment, build_allocation, move_allocation
from keyrack.inventory.availability import check_availability
from keyrack.inventory.restrictions import Violation
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.models.units import Unit
from keyrack.reports.calendar.schemas import (
    MoveProposal,
    MoveProposalQuery,
    ProposedMove,
    SwapQuery,
)
from keyrack.reports.quotes.revisions import load_revision_quoter
from keyrack.reports.quotes.units import get_party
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
    quoter = await load_revision_quoter(scope, reservation)
    allocation = quoter.stored_allocation
    segment = find_movable_segment(reservation, allocation, query.night, today)
    moved_allocation, moved_segment = plan_move(reservation, allocation, segment, query)
    rates, violations = await check_availability(
        scope,
        moved_allocation,
        party_size=reservation.party_size,
        previous_allocation=allocation,
        override_restrictions=scope.has_permission(Permission.OVERRIDE_RESTRICTIONS),
    )

    quote = quoter.quote_stay(rates, moved_allocation, get_party(reservation))
    move = await describe_move(scope, reservation, segment.unit_id, moved_segment, violations)
    arrival = moved_allocation.arrival
    return MoveProposal(
        **dict(move),
        arrival=arrival,
        departure=moved_allocation.departure,
        moves_into_past=arrival != allocation.arrival and arrival < today,
        proposed_price=quote.total_price,
        price_difference=quote.total_price - reservation.total_price,
        quote=quote,
    )


def plan_move(
    reservation: Reservation, allocation: Allocation, segment: Segment, query: MoveProposalQuery
) -> tuple[Allocation, Segment]:
    """Return `allocation` and its `segment` as they are after the move."""
    unit_id = query.unit_id
    offset = query.target_night - query.night
    if not offset:
        moved_allocation = move_allocation(allocation, unit_id, segment.arrival, segment.last_night)
        return moved_allocation, segment._replace(unit_id=unit_id)

    is_in_several_units = len(set(allocation.unit_ids_by_night.values())) > 1
    if reservation.status is ReservationStatus.CHECKED_IN or is_in_several_units:
        raise DatesNotMovableError(
            "targetNight must equal night for a stay that is checked in or in several units."
        )
    shifted_segment = Segment(unit_id, segment.arrival + offset, segment.departure + offset)
    return build_allocation(*shifted_segment), shifted_segment


async def propose_swap(
    scope: PropertyScope, reservation: Reservation, query: SwapQuery
) -> list[ProposedMove]:
    """Raise the errors of the swap. With OVERRIDE_RESTRICTIONS, return violations instead."""
    can_override = scope.has_permission(Permission.OVERRIDE_RESTRICTIONS)
    moves = await plan_swap(scope, reservation, SwapInput(query.night, query.unit_id, can_override))
    return [
        await describe_move(
            scope,
            move.reservation,
            move.segment.unit_id,
            move.segment._replace(unit_id=move.unit_id),
            move.violations,
        )
        for move in moves
    ]


async def describe_move(
    scope: PropertyScope,
    reservation: Reservation,
    source_unit_id: UUID,
    moved_segment: Segment,
    violations: list[Violation],
) -> ProposedMove:
    """It names the stored units, because the client's grid can be out of date."""
    source_unit = await scope.session.get_one(Unit, source_unit_id)
    target_unit = await scope.session.get_one(Unit, moved_segment.unit_id)
    return ProposedMove(
        reservation=await load_summary(scope.session, reservation.id),
        source_unit_name=source_unit.name,
        target_unit_name=target_unit.name,
        from_date=moved_segment.arrival,
        to_date=moved_segment.last_night,
        violations=violations,
    )
