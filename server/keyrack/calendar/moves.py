"""What dropping a bar on another unit or date would do. Nothing here writes."""

from datetime import date

from keyrack.access.scope import PropertyScope
from keyrack.calendar.schemas import MoveProposal, MoveProposalQuery
from keyrack.core.dates import ONE_DAY
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.reservations.actions import require_action
from keyrack.reservations.availability import check_availability
from keyrack.reservations.editing import count_guests
from keyrack.reservations.models import Reservation, ReservationStatus
from keyrack.reservations.nights import load_stay, sum_amounts_before
from keyrack.reservations.pricing import calculate_default_price
from keyrack.reservations.schemas import ReservationAction
from keyrack.reservations.stay import Stay, build_stay, move_stay
from keyrack.reservations.summaries import load_summary


class DatesNotMovableError(ApiError):
    code = "dates_not_movable"


async def propose_move(
    scope: PropertyScope, reservation: Reservation, query: MoveProposalQuery
) -> MoveProposal:
    """Raise what the write would raise, except for the restrictions that an owner can override."""
    require_action(reservation, ReservationAction.MOVE, scope.get_today())
    stay = await load_stay(scope.session, reservation)
    moved_stay, from_date = plan_move(reservation, stay, query, scope.get_today())
    rates, violations = await check_availability(
        scope,
        moved_stay,
        guest_count=count_guests(reservation),
        previous_stay=stay,
        override_restrictions=scope.is_owner(),
    )

    has_same_dates = moved_stay.arrival == stay.arrival
    kept_amount = sum_amounts_before(reservation, from_date) if has_same_dates else 0
    moved_nights = build_stay(query.unit_id, from_date, moved_stay.departure)
    proposed_price = kept_amount + calculate_default_price(rates, moved_nights)
    return MoveProposal(
        reservation=await load_summary(scope.session, reservation.id),
        arrival=moved_stay.arrival,
        departure=moved_stay.departure,
        from_date=from_date,
        proposed_price=proposed_price,
        price_difference=proposed_price - reservation.total_price,
        violations=violations,
    )


def plan_move(
    reservation: Reservation, stay: Stay, query: MoveProposalQuery, today: date
) -> tuple[Stay, date]:
    """Return the stay after the move, and its first night in the target unit."""
    if query.night not in stay.unit_ids_by_night:
        raise InvalidFieldError(
            "night", "date_outside_stay", f"{query.night} is not a night of the stay."
        )
    is_checked_in = reservation.status is ReservationStatus.CHECKED_IN

    if offset := query.target_night - query.night:
        if is_checked_in or len(set(stay.unit_ids_by_night.values())) > 1:
            raise DatesNotMovableError(
                "targetNight must equal night for a stay that is checked in or in several units."
            )
        shifted_stay = build_stay(query.unit_id, stay.arrival + offset, stay.departure + offset)
        return shifted_stay, shifted_stay.arrival

    from_date = find_segment_start(stay, query.night)
    if is_checked_in:
        # Past nights stay in the unit where the guest spent them.
        from_date = min(max(from_date, today), stay.last_night)
    return move_stay(stay, query.unit_id, from_date), from_date


def find_segment_start(stay: Stay, night: date) -> date:
    """Return the first of the consecutive nights that share the unit of `night`."""
    unit_id = stay.unit_ids_by_night[night]
    while stay.unit_ids_by_night.get(night - ONE_DAY) == unit_id:
        night -= ONE_DAY
    return night
