"""Reservations as rows of the Dashboard."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select, true

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY
from keyrack.models.reservations import Night, Reservation, ReservationStatus
from keyrack.models.units import Unit
from keyrack.reports.dashboard.schemas import DashboardStay
from keyrack.reservations.status import ReservationAction, list_allowed_actions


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


async def load_stays(
    scope: PropertyScope,
    day: date,
    *conditions: ColumnElement[bool],
    order_by: Sequence[SQLColumnExpression[object]] = (),
    limit: int | None = None,
) -> list[DashboardStay]:
    """Load the reservations that match `conditions`, each with its unit nearest to `day`."""
    # From the last night on, and without night rows, `Reservation.unit_id` applies.
    # LIMIT keeps this an index lookup per reservation.
    nearest_night = (
        select(Night.unit_id)
        .where(
            Reservation.departure > day + ONE_DAY,
            Night.reservation_id == Reservation.id,
            Night.date == func.greatest(day, Reservation.arrival),
        )
        .limit(1)
        .lateral()
    )
    rows = await scope.session.execute(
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
        .outerjoin_from(Reservation, nearest_night, true())
        .join(Unit, Unit.id == func.coalesce(nearest_night.c.unit_id, Reservation.unit_id))
        .where(Reservation.property_id == scope.property.id, *conditions)
        .order_by(*order_by)
        .limit(limit)
    )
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
