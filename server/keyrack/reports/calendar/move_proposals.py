"""What dropping a bar on another unit or date would do. Nothing here writes."""

from datetime import date

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.inventory.allocations import Allocation, build_allocation, move_allocation
from keyrack.inventory.availability import check_availability
from keyrack.inventory.nights import load_allocation
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.pricing.prices import propose_revised_price
from keyrack.reports.calendar.schemas import MoveProposal, MoveProposalQuery
from keyrack.reports.reservations.summaries import load_summary
from keyrack.reservations.status import ReservationAction, require_action


class DatesNotMovableError(ApiError):
    code = "dates_not_movable"


async def propose_move(
    scope: PropertyScope, reservation: Reservation, query: MoveProposalQuery
) -> MoveProposal:
    """Raise the errors of the move. With OVERRIDE_RESTRICTIONS, return violations instead."""
    require_action(reservation, ReservationAction.MOVE, scope.get_today())
    allocation = await load_allocation(scope.session, reservation)
    moved_allocation, from_date = plan_move(reservation, allocation, query, scope.get_today())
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
    return MoveProposal(
        reservation=await load_summary(scope.session, reservation.id),
        arrival=moved_allocation.arrival,
        departure=moved_allocation.departure,
        from_date=from_date,
        proposed_price=proposed_price,
        price_difference=proposed_price - reservation.total_price,
        violations=violations,
    )


def plan_move(
    reservation: Reservation, allocation: Allocation, query: MoveProposalQuery, today: date
) -> tuple[Allocation, date]:
    """Return the allocation after the move, and its first night in the target unit."""
    if query.night not in allocation.unit_ids_by_night:
        raise InvalidFieldError(
            "night", "date_outside_stay", f"{query.night} is not a night of the stay."
        )
    is_checked_in = reservation.status is ReservationStatus.CHECKED_IN

    if offset := query.target_night - query.night:
        if is_checked_in or len(set(allocation.unit_ids_by_night.values())) > 1:
            raise DatesNotMovableError(
                "targetNight must equal night for a stay that is checked in or in several units."
            )
        shifted_allocation = build_allocation(
            query.unit_id, allocation.arrival + offset, allocation.departure + offset
        )
        return shifted_allocation, shifted_allocation.arrival

    from_date = find_segment_start(allocation, query.night)
    if is_checked_in:
        # A checked-in reservation moves from `today` at the earliest.
        from_date = min(max(from_date, today), allocation.last_night)
    return move_allocation(allocation, query.unit_id, from_date), from_date


def find_segment_start(allocation: Allocation, night: date) -> date:
    """Return the first of the consecutive nights that share the unit of `night`."""
    unit_id = allocation.unit_ids_by_night[night]
    while allocation.unit_ids_by_night.get(night - ONE_DAY) == unit_id:
        night -= ONE_DAY
    return night
