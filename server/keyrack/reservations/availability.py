"""The checks that a new or changed stay must pass. Callers hold the property's lock."""

from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select, tuple_

from keyrack.access.scope import PropertyScope
from keyrack.core.errors import InvalidFieldError
from keyrack.rates.table import RateTable, load_rate_table
from keyrack.reservations.errors import OverlapError, RestrictionViolationError
from keyrack.reservations.models import Night
from keyrack.reservations.restrictions import Violation, find_violations
from keyrack.reservations.stay import Stay, get_added_nights
from keyrack.reservations.summaries import load_summary
from keyrack.units.models import Unit

FIRST_CONFLICT_QUERY = (
    select(Night.reservation_id)
    .where(tuple_(Night.date, Night.unit_id).in_(bindparam("nights")))
    .order_by(Night.date)
    .limit(1)
)


async def check_availability(
    scope: PropertyScope,
    stay: Stay,
    *,
    guest_count: int,
    previous_stay: Stay | None = None,
    override_restrictions: bool = False,
) -> tuple[RateTable, list[Violation]]:
    """Check what `stay` adds to `previous_stay`. Return its rates and the overridden violations."""
    units = {
        unit_id: await scope.load_referenced_record(Unit, unit_id, field="unitId")
        for unit_id in set(stay.unit_ids_by_night.values())
    }
    added_nights = get_added_nights(stay, previous_stay)
    check_capacity({units[unit_id] for unit_id in added_nights.values()}, guest_count)
    check_service_dates(units, added_nights)
    await check_overlap(scope, added_nights)

    rates = await load_rate_table(scope.session, units.values(), stay.arrival, stay.departure)
    violations = find_violations(rates, stay, previous_stay)
    if violations and not override_restrictions:
        codes = ", ".join(sorted({violation.code for violation in violations}))
        raise RestrictionViolationError(f"The stay violates: {codes}.", violations=violations)
    return rates, violations


def check_capacity(units: Iterable[Unit], guest_count: int) -> None:
    for unit in units:
        if guest_count > unit.max_guests:
            raise InvalidFieldError(
                "adults",
                "too_many_guests",
                f"adults + children is {guest_count}; maxGuests of the unit is {unit.max_guests}.",
            )


def check_service_dates(units: dict[UUID, Unit], unit_ids_by_night: dict[date, UUID]) -> None:
    for night, unit_id in unit_ids_by_night.items():
        if not units[unit_id].is_in_service(night):
            raise InvalidFieldError(
                "unitId", "unit_not_in_service", f"Unit {unit_id} is not in service on {night}."
            )


async def check_overlap(scope: PropertyScope, unit_ids_by_night: dict[date, UUID]) -> None:
    if not unit_ids_by_night:
        return
    parameters = {"nights": list(unit_ids_by_night.items())}
    conflicting_id = await scope.session.scalar(FIRST_CONFLICT_QUERY, parameters)
    if conflicting_id is not None:
        conflict = await load_summary(scope.session, conflicting_id)
        raise OverlapError(
            f"The stay overlaps {conflict.reference} ({conflict.arrival} to {conflict.departure}).",
            conflicting_reservation=conflict,
        )
