"""Which units are free for given dates, and at what price."""

from sqlalchemy import select

from keyrack.access.scope import PropertyScope
from keyrack.rates.table import load_rate_table
from keyrack.reservations.models import Night, Reservation
from keyrack.reservations.nights import load_stay
from keyrack.reservations.pricing import calculate_default_price
from keyrack.reservations.restrictions import find_violations
from keyrack.reservations.schemas import AvailabilityQuery, UnitAvailability
from keyrack.reservations.stay import build_stay, validate_stay_dates
from keyrack.units.service import list_units


async def list_unit_availability(
    scope: PropertyScope, query: AvailabilityQuery
) -> list[UnitAvailability]:
    """Quote every unit that is in service on all the nights, in display order."""
    validate_stay_dates(query.arrival, query.departure)
    previous_stay = None
    if query.reservation_id is not None:
        reservation = await scope.load_referenced_record(
            Reservation, query.reservation_id, field="reservationId"
        )
        previous_stay = await load_stay(scope.session, reservation)

    units = await list_units(scope)
    rates = await load_rate_table(scope.session, units, query.arrival, query.departure)
    booked_unit_ids = set(
        await scope.session.scalars(
            select(Night.unit_id)
            .distinct()
            .where(
                Night.property_id == scope.property.id,
                Night.date >= query.arrival,
                Night.date < query.departure,
                Night.reservation_id.is_distinct_from(query.reservation_id),
            )
        )
    )

    quotes = []
    for unit in units:
        stay = build_stay(unit.id, query.arrival, query.departure)
        if all(unit.is_in_service(night) for night in stay.unit_ids_by_night):
            quotes.append(
                UnitAvailability(
                    unit_id=unit.id,
                    unit_name=unit.name,
                    max_guests=unit.max_guests,
                    is_free=unit.id not in booked_unit_ids,
                    total_price=calculate_default_price(rates, stay),
                    violations=find_violations(rates, stay, previous_stay),
                )
            )
    return quotes
