"""Whether units are clean after their last guests.

A departure without a check-out stores no event. It is derived from the nights, and so follows
every later change of the stay, such as an added night or a no-show.
"""

from collections.abc import Collection
from datetime import date, datetime
from enum import StrEnum
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ARRAY,
    BindParameter,
    ColumnElement,
    Date,
    ScalarSelect,
    Select,
    Uuid,
    any_,
    bindparam,
    case,
    func,
    or_,
    select,
    true,
)
from sqlalchemy.orm import aliased

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY
from keyrack.core.fields import MIN_DATE
from keyrack.core.prepared_queries import execute_prepared
from keyrack.inventory.unit_nights import match_units_in_service
from keyrack.models.cleaning import CleaningEvent, CleaningStatus
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.models.units import Unit


class Readiness(StrEnum):
    """Whether a unit can take arriving guests."""

    READY = "ready"
    DIRTY = "dirty"
    OCCUPIED = "occupied"


class Turnover(NamedTuple):
    unit_id: UUID
    unit_name: str
    # The fields of the unit's latest CleaningEvent. All are None if it has none.
    event_id: UUID | None
    event_status: CleaningStatus | None
    event_date: date | None
    event_time: datetime | None
    event_user_id: UUID | None
    checked_out_id: UUID | None
    # The latest departure after `event_date` whose time has passed without a check-out.
    unrecorded_departure: date | None
    # True if guests are due to leave today, and the check-out time has not passed.
    awaits_departure: bool
    # True if guests are still checked in on or after their departure day.
    has_departing_guests: bool

    @property
    def is_dirty(self) -> bool:
        return self.event_status is CleaningStatus.DIRTY or self.unrecorded_departure is not None

    @property
    def readiness(self) -> Readiness:
        if self.awaits_departure or (self.is_dirty and self.has_departing_guests):
            return Readiness.OCCUPIED
        return Readiness.DIRTY if self.is_dirty else Readiness.READY


PROPERTY_ID: BindParameter[UUID] = bindparam("property_id", type_=Uuid())
TODAY: BindParameter[date] = bindparam("today", type_=Date)
# The last date whose check-out time has passed.
DUE_DATE: BindParameter[date] = bindparam("due_date", type_=Date)

LATEST_EVENT = (
    select(CleaningEvent)
    .where(CleaningEvent.unit_id == Unit.id)
    .order_by(CleaningEvent.sequence_number.desc())
    .limit(1)
    .lateral()
)
# A cleaning covers the departure of its own day, also if the guests left before the check-out time.
FIRST_UNCOVERED_NIGHT = func.coalesce(LATEST_EVENT.c.date, MIN_DATE)


def select_last_departure(
    first_night: ColumnElement[date], last_date: ColumnElement[date]
) -> ScalarSelect[date]:
    """The last date up to `last_date` on which a stay leaves the unit; null if it checked out."""
    next_night = aliased(Night)
    next_holder_id = (
        select(next_night.reservation_id)
        .where(next_night.unit_id == Night.unit_id, next_night.date == Night.date + 1)
        .scalar_subquery()
    )
    is_unrecorded = (
        select(
            or_(
                Reservation.status != ReservationStatus.CHECKED_OUT,
                Reservation.actual_departure > Night.date + 1,
            )
        )
        .where(Reservation.id == Night.reservation_id)
        .scalar_subquery()
    )
    return (
        select(case((is_unrecorded, Night.date + 1)))
        .where(
            Night.unit_id == Unit.id,
            Night.date >= first_night,
            Night.date < last_date,
            Night.sold,
            Night.reservation_id.is_distinct_from(next_holder_id),
        )
        .order_by(Night.date.desc())
        .limit(1)
        .correlate_except(Night)
        .scalar_subquery()
    )


DEPARTING_UNIT_IDS = select(Reservation.unit_id).where(
    Reservation.property_id == PROPERTY_ID,
    Reservation.status == ReservationStatus.CHECKED_IN,
    Reservation.departure <= TODAY,
)
# The columns of Turnover. It is built once, because the Dashboard runs it.
TURNOVER_QUERY: Select[*tuple[Any, ...]] = select(
    Unit.id,
    Unit.name,
    LATEST_EVENT.c.id,
    LATEST_EVENT.c.status,
    LATEST_EVENT.c.date,
    LATEST_EVENT.c.created_at,
    LATEST_EVENT.c.user_id,
    LATEST_EVENT.c.checked_out_id,
    select_last_departure(FIRST_UNCOVERED_NIGHT, DUE_DATE),
    select_last_departure(func.greatest(FIRST_UNCOVERED_NIGHT, DUE_DATE), TODAY).is_not(None),
    Unit.id.in_(DEPARTING_UNIT_IDS),
).outerjoin_from(Unit, LATEST_EVENT, true())
SOME_UNITS_QUERY = TURNOVER_QUERY.where(Unit.id == any_(bindparam("unit_ids", type_=ARRAY(Uuid))))
ALL_UNITS_QUERY = TURNOVER_QUERY.where(match_units_in_service(PROPERTY_ID, TODAY)).order_by(
    Unit.sort_index
)


def build_parameters(scope: PropertyScope) -> dict[str, object]:
    now = scope.get_current_time().astimezone(ZoneInfo(scope.property.time_zone))
    today = now.date()
    return {
        "property_id": scope.property.id,
        "today": today,
        "due_date": today if now.time() >= scope.property.check_out_time else today - ONE_DAY,
    }


async def list_turnovers(scope: PropertyScope) -> list[Turnover]:
    """Return one item for each unit that is in service today, in the units' order."""
    rows = await execute_prepared(scope.session, ALL_UNITS_QUERY, build_parameters(scope))
    return list(map(Turnover._make, rows))


async def load_turnovers(scope: PropertyScope, unit_ids: Collection[UUID]) -> dict[UUID, Turnover]:
    if not unit_ids:
        return {}
    parameters = build_parameters(scope) | {"unit_ids": list(unit_ids)}
    rows = await execute_prepared(scope.session, SOME_UNITS_QUERY, parameters)
    return {turnover.unit_id: turnover for turnover in map(Turnover._make, rows)}


def needs_ready_unit(
    status: ReservationStatus, arrival: date, departure: date, today: date
) -> bool:
    """False from the departure day on, when the unit's status describes this stay itself."""
    return status is ReservationStatus.CONFIRMED and arrival <= today < departure
