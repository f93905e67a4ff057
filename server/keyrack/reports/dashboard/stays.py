"""Reservations as rows of the Dashboard.

The Dashboard's queries are built once, with PROPERTY_ID and DAY as parameters. Building them for
each request doubled its time in Python.
"""

from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    Date,
    Result,
    Select,
    Uuid,
    bindparam,
    func,
    select,
    true,
)

from keyrack.accounts.access.scope import PropertyScope
from keyrack.models.reservations import Night, Reservation, ReservationStatus
from keyrack.models.units import Unit
from keyrack.reports.dashboard.schemas import DashboardStay
from keyrack.reservations.status import ReservationAction, list_allowed_actions

type StaysQuery = Select[*tuple[Any, ...]]

PROPERTY_ID: BindParameter[UUID] = bindparam("property_id", type_=Uuid())
DAY: BindParameter[date] = bindparam("day", type_=Date)

# From the last night on, and without night rows, `Reservation.unit_id` applies.
# LIMIT keeps this an index lookup per reservation.
NEAREST_NIGHT = (
    select(Night.unit_id)
    .where(
        Reservation.departure > DAY + 1,
        Night.reservation_id == Reservation.id,
        Night.date == func.greatest(DAY, Reservation.arrival),
    )
    .limit(1)
    .lateral()
)
# The columns of StayRow. Each stay has its unit nearest to DAY.
STAYS_QUERY: StaysQuery = (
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
        Reservation.balance,
        Reservation.payments_unknown,
        Unit.id,
        Unit.name,
    )
    .outerjoin_from(Reservation, NEAREST_NIGHT, true())
    .join(Unit, Unit.id == func.coalesce(NEAREST_NIGHT.c.unit_id, Reservation.unit_id))
    .where(Reservation.property_id == PROPERTY_ID)
)


class StayRow(NamedTuple):
    id: UUID
    reference: str
    main_guest_name: str
    guest_country: str | None
    status: ReservationStatus
    nights_released: bool
    arrival: date
    departure: date
    version: int
    balance: Decimal
    payments_unknown: bool
    unit_id: UUID
    unit_name: str


async def run_query[*Columns](
    scope: PropertyScope, day: date, query: Select[*Columns]
) -> Result[*Columns]:
    return await scope.session.execute(query, {"property_id": scope.property.id, "day": day})


async def load_stays(scope: PropertyScope, day: date, query: StaysQuery) -> list[DashboardStay]:
    """Run `query`, which extends STAYS_QUERY."""
    rows = await run_query(scope, day, query)
    today = scope.get_today()
    return [
        DashboardStay(**row._asdict(), due_action=get_due_action(row, today))
        for row in map(StayRow._make, rows)
    ]


def get_due_action(row: StayRow, today: date) -> ReservationAction | None:
    allowed_actions = list_allowed_actions(row, today)
    if ReservationAction.CHECK_IN in allowed_actions:
        return ReservationAction.CHECK_IN
    if ReservationAction.CHECK_OUT in allowed_actions and row.departure <= today:
        return ReservationAction.CHECK_OUT
    return None
