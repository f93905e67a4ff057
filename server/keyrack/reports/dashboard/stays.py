"""Reservations as rows of the Dashboard.

The Dashboard's queries are built once, with PROPERTY_ID and DAY as parameters, and are prepared.
Building and planning them would take longer than running them.
"""

from collections.abc import Iterable
from datetime import date
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    BindParameter,
    Date,
    Result,
    Select,
    Uuid,
    bindparam,
    case,
    func,
    select,
    true,
)

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import list_dicts
from keyrack.core.prepared_queries import execute_prepared
from keyrack.models.channels import CHANNEL_KIND, Channel
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.reports.dashboard.schemas import DashboardStay
from keyrack.reservations.contacts.stay_columns import GUEST_NOTE, STAY_NUMBER
from keyrack.reservations.housekeeping.turnover import load_turnovers, needs_ready_unit
from keyrack.reservations.status import ReservationAction, list_allowed_actions

type StaysQuery = Select[*tuple[Any, ...]]

PROPERTY_ID: BindParameter[UUID] = bindparam("property_id", type_=Uuid())
DAY: BindParameter[date] = bindparam("day", type_=Date)

# The day on which the guests leave, or really left.
LEAVING_DATE = func.coalesce(Reservation.actual_departure, Reservation.departure)
# From the last night on, and without night rows, `Reservation.unit_id` applies.
# LIMIT keeps this an index lookup per reservation.
NEAREST_NIGHT = (
    select(Night.unit_id)
    .where(
        Reservation.departure > func.least(DAY + 1, LEAVING_DATE),
        Night.reservation_id == Reservation.id,
        Night.date == func.least(func.greatest(DAY, Reservation.arrival), LEAVING_DATE - 1),
    )
    .limit(1)
    .lateral()
)
STAY_LIST = TypeAdapter(list[DashboardStay])
STORED_FIELDS = DashboardStay.model_fields.keys() - {"unit_id"}
# The columns of DashboardStay. Each stay has its unit nearest to DAY.
STAYS_QUERY: StaysQuery = (
    select(
        *(item for item in Reservation.__table__.columns if item.name in STORED_FIELDS),
        Unit.id.label("unit_id"),
        Unit.name.label("unit_name"),
        Channel.name.label("channel_name"),
        CHANNEL_KIND.label("channel_kind"),
        case((Reservation.arrival == DAY, STAY_NUMBER)).label("stay_number"),
        case((Reservation.arrival == DAY, GUEST_NOTE)).label("guest_note"),
    )
    .outerjoin_from(Reservation, NEAREST_NIGHT, true())
    .join(Unit, Unit.id == func.coalesce(NEAREST_NIGHT.c.unit_id, Reservation.unit_id))
    .join(Channel, Channel.id == Reservation.channel_id)
)


async def run_query[*Columns](
    scope: PropertyScope, day: date, query: Select[*Columns], **parameters: object
) -> Result[*Columns]:
    parameters |= {"property_id": scope.property.id, "day": day}
    return await execute_prepared(scope.session, query, parameters)


async def load_stays(
    scope: PropertyScope, day: date, query: StaysQuery, **parameters: object
) -> list[DashboardStay]:
    """Run `query`, which extends STAYS_QUERY."""
    stays = STAY_LIST.validate_python(list_dicts(await run_query(scope, day, query, **parameters)))
    today = scope.get_today()
    for stay in stays:
        if due_action := get_due_action(stay, today):
            stay.due_action = due_action
    return stays


def get_due_action(stay: DashboardStay, today: date) -> ReservationAction | None:
    allowed_actions = list_allowed_actions(stay, today)
    if ReservationAction.CHECK_IN in allowed_actions:
        return ReservationAction.CHECK_IN
    if ReservationAction.CHECK_OUT in allowed_actions and stay.departure <= today:
        return ReservationAction.CHECK_OUT
    return None


async def add_unit_readiness(scope: PropertyScope, stays: Iterable[DashboardStay]) -> None:
    today = scope.get_today()
    stays = [
        stay
        for stay in stays
        if needs_ready_unit(stay.status, stay.arrival, stay.departure, today)
        or stay.actual_departure == today
    ]
    turnovers = await load_turnovers(scope, {stay.unit_id for stay in stays})
    for stay in stays:
        stay.unit_readiness = turnovers[stay.unit_id].readiness
