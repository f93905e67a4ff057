"""Reservations as dashboard rows, read without ORM entities."""

from datetime import date
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Date, Select, bindparam, func, select, true

from keyrack.access.scope import PropertyScope
from keyrack.dashboard.schemas import DashboardStay
from keyrack.reservations.actions import list_allowed_actions
from keyrack.reservations.models import Night, Reservation
from keyrack.reservations.schemas import ReservationAction
from keyrack.units.models import Unit

STAY_LIST_ADAPTER = TypeAdapter(list[DashboardStay])

PICKED_DATE = bindparam("picked_date", type_=Date)

# The night of the picked date, or the first night of a later stay. From the last night on, and for
# released nights, `Reservation.unit_id` applies. The limit keeps this an index lookup per row.
NEAREST_NIGHT = (
    select(Night.unit_id)
    .where(
        Reservation.departure > PICKED_DATE + 1,
        Night.reservation_id == Reservation.id,
        Night.date == func.greatest(PICKED_DATE, Reservation.arrival),
    )
    .limit(1)
    .lateral()
)

STAY_QUERY = (
    select(
        Reservation.id,
        Reservation.reference,
        Reservation.main_guest_name,
        Reservation.guest_country,
        Reservation.status,
        Reservation.nights_released,
        Reservation.arrival,
        Reservation.departure,
        Reservation.version,
        Unit.id.label("unit_id"),
        Unit.name.label("unit_name"),
    )
    .outerjoin_from(Reservation, NEAREST_NIGHT, true())
    .join(Unit, Unit.id == func.coalesce(NEAREST_NIGHT.c.unit_id, Reservation.unit_id))
    .where(Reservation.property_id == bindparam("property_id"))
)


async def load_stays(
    scope: PropertyScope, query: Select[*tuple[Any, ...]], picked_date: date
) -> list[DashboardStay]:
    """Run `query`, which extends STAY_QUERY."""
    today = scope.get_today()
    rows = await scope.session.execute(
        query, {"property_id": scope.property.id, "picked_date": picked_date}
    )
    column_names = tuple(rows.keys())
    return STAY_LIST_ADAPTER.validate_python(
        [
            dict(zip(column_names, row, strict=True), due_action=get_due_action(row, today))
            for row in rows
        ]
    )


def get_due_action(row: Any, today: date) -> ReservationAction | None:
    """`row` has the Reservation attributes that STAY_QUERY selects."""
    allowed_actions = list_allowed_actions(row, today)
    if ReservationAction.CHECK_IN in allowed_actions:
        return ReservationAction.CHECK_IN
    if ReservationAction.CHECK_OUT in allowed_actions and row.departure <= today:
        return ReservationAction.CHECK_OUT
    return None
