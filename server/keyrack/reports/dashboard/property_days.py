"""Today's figures of all of a user's properties, for the property switcher."""

from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Date, ScalarSelect, Uuid, bindparam, func, select

from keyrack.accounts.access.caller import Caller
from keyrack.accounts.access.permissions import Permission
from keyrack.core.money import calculate_percentage
from keyrack.inventory.unit_nights import NightUse, build_night_use, match_units_in_service
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.reports.dashboard.schemas import PropertyDay
from keyrack.reports.dashboard.stays import LEAVING_DATE

# Each property has its own date, because time zones differ.
DAYS = select(
    func.unnest(bindparam("property_ids", type_=ARRAY(Uuid)), type_=Uuid).label("property_id"),
    func.unnest(bindparam("dates", type_=ARRAY(Date)), type_=Date).label("date"),
).subquery()
NIGHT_USES = (
    select(build_night_use(DAYS.c.date))
    .select_from(Unit)
    .where(match_units_in_service(DAYS.c.property_id, DAYS.c.date))
    .scalar_subquery()
)


def select_stay_count(
    night: ColumnElement[Any], condition: ColumnElement[bool]
) -> ScalarSelect[int]:
    """Count the stays that have sold `night` and match `condition`."""
    return (
        select(func.count())
        .select_from(Night)
        .join(Reservation)
        .where(Night.property_id == DAYS.c.property_id, Night.date == night, Night.sold, condition)
        .scalar_subquery()
    )


DAYS_QUERY = select(
    DAYS.c.property_id,
    func.array(NIGHT_USES),
    select_stay_count(DAYS.c.date, Reservation.arrival == DAYS.c.date),
    select_stay_count(DAYS.c.date - 1, DAYS.c.date == LEAVING_DATE),
)


async def list_property_days(caller: Caller) -> list[PropertyDay]:
    """Leave out the properties whose reservations `caller` may not see."""
    scopes = [
        scope
        for scope in caller.scopes.values()
        if scope.has_permission(Permission.VIEW_RESERVATIONS)
    ]
    parameters = {
        "property_ids": [scope.property.id for scope in scopes],
        "dates": [scope.get_today() for scope in scopes],
    }
    rows = await caller.session.execute(DAYS_QUERY, parameters)
    return [
        PropertyDay(
            property_id=property_id,
            occupancy_pct=calculate_percentage(uses.count(NightUse.SOLD), len(uses)),
            free_unit_count=uses.count(NightUse.FREE),
            arrival_count=arrival_count,
            departure_count=departure_count,
        )
        for property_id, uses, arrival_count, departure_count in rows
    ]
