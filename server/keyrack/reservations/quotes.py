"""Which units are free for given dates, and at what price."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from keyrack.access.scope import PropertyScope
from keyrack.rates.table import load_rate_table
from keyrack.reservations.models import Night, Reservation
from keyrack.reservations.nights import load_stay
from keyrack.reservations.pricing import calculate_default_price
from keyrack.reservations.restrictions import find_violations
from keyrack.reservations.schemas import AvailabilityQuery, UnitAvailability
from keyrack.reservations.stay import build_stay, get_added_nights, revise_stay, validate_stay_dates
from keyrack.units.service import list_units


async def list_unit_availability(
    scope: PropertyScope, query: AvailabilityQuery
) -> list[UnitAvailability]:
    """Quote every unit that is in service on all the nights it would gain, in display order."""
    validate_stay_dates(query.arrival, query.departure)
    previous_stay = None
    if query.reservation_id is not None:
        reservation = await scope.load_referenced_record(
            Reservation, query.reservation_id, field="reservationId"
        )
        previous_stay = await load_stay(scope.session, reservation)

    units = {unit.id: unit for unit in await list_units(scope)}
    rates = await load_rate_table(scope.session, units.values(), query.arrival, query.departure)
    booked_nights = await load_booked_nights(scope, query)

    quotes = []
    for unit in units.values():
        if previous_stay is not None and query.keep_earlier_units:
            stay = revise_stay(previous_stay, unit.id, query.arrival, query.departure)
        else:
            stay = build_stay(unit.id, query.arrival, query.departure)
        added_nights = get_added_nights(stay, previous_stay).items()
        if not all(units[unit_id].is_in_service(night) for night, unit_id in added_nights):
            continue
        is_booked = any(night in booked_nights.get(unit_id, ()) for night, unit_id in added_nights)
        quotes.append(
            UnitAvailability(
                unit_id=unit.id,
                unit_name=unit.name,
                max_guests=unit.max_guests,
                is_free=not is_booked,
                total_price=calculate_default_price(rates, stay),
                violations=find_violations(rates, stay, previous_stay),
            )
        )
    return quotes


async def load_booked_nights(
    scope: PropertyScope, query: AvailabilityQuery
) -> dict[UUID, set[date]]:
    """Return the queried nights that other reservations hold, by unit id."""
    rows = await scope.session.execute(
        select(Night.unit_id, func.array_agg(Night.date))
        .where(
            Night.property_id == scope.property.id,
            Night.date >= query.arrival,
            Night.date < query.departure,
            Night.reservation_id.is_distinct_from(query.reservation_id),
        )
        .group_by(Night.unit_id)
    )
    return {unit_id: set(nights) for unit_id, nights in rows}
