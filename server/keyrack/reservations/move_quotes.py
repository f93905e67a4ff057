"""The units that a stay can move to from a given night, and the price that each proposes."""

from datetime import date

from keyrack.access.scope import PropertyScope
from keyrack.reservations.actions import require_action
from keyrack.reservations.models import Reservation
from keyrack.reservations.nights import load_stay, sum_amounts_before
from keyrack.reservations.quotes import list_unit_availability
from keyrack.reservations.restrictions import Restriction
from keyrack.reservations.schemas import AvailabilityQuery, ReservationAction, UnitAvailability
from keyrack.reservations.stay import move_stay, validate_move_date

ARRIVAL_RESTRICTIONS = {Restriction.MIN_STAY, Restriction.CLOSED_TO_ARRIVAL}


async def list_move_quotes(
    scope: PropertyScope, reservation: Reservation, from_date: date
) -> list[UnitAvailability]:
    """Price the nights before `from_date` as agreed, and the others at the new unit's rates."""
    require_action(reservation, ReservationAction.MOVE, scope.get_today())
    stay = await load_stay(scope.session, reservation)
    validate_move_date(stay, from_date)
    moved_nights_query = AvailabilityQuery(
        property_id=scope.property.id,
        arrival=from_date,
        departure=stay.departure,
        reservation_id=reservation.id,
    )
    quotes = await list_unit_availability(scope, moved_nights_query)
    earlier_amount = sum_amounts_before(reservation, from_date)
    for quote in quotes:
        quote.total_price += earlier_amount
        # A mid-stay move is not an arrival.
        if from_date > stay.arrival:
            quote.violations = [
                violation
                for violation in quote.violations
                if violation.code not in ARRIVAL_RESTRICTIONS
            ]
    return [quote for quote in quotes if move_stay(stay, quote.unit_id, from_date) != stay]
