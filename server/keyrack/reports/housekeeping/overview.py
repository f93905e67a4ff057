"""Assembles the cleaning list of today and tomorrow."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date, time, timedelta
from uuid import UUID

from sqlalchemy import Date, bindparam, func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import match_any
from keyrack.core.dates import ONE_DAY
from keyrack.inventory.availability import HELD_NIGHTS
from keyrack.inventory.unit_nights import match_units_in_service
from keyrack.models.cleaning import CleaningStatus
from keyrack.models.reservations import Night, Reservation
from keyrack.models.units import Unit
from keyrack.models.users import User
from keyrack.reports.housekeeping.schemas import (
    Cleaning,
    CleaningTask,
    HousekeepingItem,
    HousekeepingResponse,
    Urgency,
)
from keyrack.reports.housekeeping.tasks import UnitSchedule, UnitStay
from keyrack.reservations.housekeeping.turnover import Turnover, load_turnovers

# A task names the next guests if they arrive within this time from today.
ARRIVAL_HORIZON = timedelta(days=2)

UNITS_QUERY = (
    select(Unit.id, Unit.name)
    .where(match_units_in_service(bindparam("property_id"), bindparam("day", type_=Date)))
    .order_by(Unit.sort_index)
)
SOLD_RANGES = (
    select(Night.unit_id, Night.reservation_id, HELD_NIGHTS.label("nights"))
    .where(
        Night.property_id == bindparam("property_id"),
        Night.date.between(bindparam("first_night"), bindparam("last_night")),
        Night.sold,
    )
    .group_by(Night.unit_id, Night.reservation_id)
    .subquery()
)
# The columns of UnitStay.
STAYS_QUERY = (
    select(
        SOLD_RANGES.c.unit_id,
        func.lower(SOLD_RANGES.c.nights),
        func.upper(SOLD_RANGES.c.nights),
        Reservation.status,
        Reservation.arrival,
        Reservation.arrival_time,
        Reservation.adults,
        Reservation.children,
        Reservation.cleaning_note,
    )
    .join_from(SOLD_RANGES, Reservation, Reservation.id == SOLD_RANGES.c.reservation_id)
    .order_by(SOLD_RANGES.c.nights)
)


async def load_housekeeping(scope: PropertyScope) -> HousekeepingResponse:
    today = scope.get_today()
    rows = await scope.session.execute(
        UNITS_QUERY, {"property_id": scope.property.id, "day": today}
    )
    schedules = await load_schedules(scope, {row.id: row.name for row in rows})
    return HousekeepingResponse(
        date=today,
        items=await build_items(scope, schedules),
        today_tasks=sort_tasks(schedule.plan_today(today) for schedule in schedules),
        tomorrow_tasks=sort_tasks(item.plan_tomorrow(today + ONE_DAY) for item in schedules),
    )


async def load_housekeeping_item(scope: PropertyScope, unit: Unit) -> HousekeepingItem:
    [item] = await build_items(scope, await load_schedules(scope, {unit.id: unit.name}))
    return item


async def load_schedules(scope: PropertyScope, unit_names: dict[UUID, str]) -> list[UnitSchedule]:
    today = scope.get_today()
    turnovers = await load_turnovers(scope, unit_names)
    parameters = {
        "property_id": scope.property.id,
        "first_night": today - ONE_DAY,
        "last_night": today + ARRIVAL_HORIZON,
    }
    stays_by_unit = defaultdict(list)
    for stay in map(UnitStay._make, await scope.session.execute(STAYS_QUERY, parameters)):
        stays_by_unit[stay.unit_id].append(stay)
    return [
        UnitSchedule(scope.property, name, turnovers[unit_id], stays_by_unit[unit_id])
        for unit_id, name in unit_names.items()
    ]


async def build_items(
    scope: PropertyScope, schedules: list[UnitSchedule]
) -> list[HousekeepingItem]:
    today = scope.get_today()
    cleanings = await load_cleanings(scope, [schedule.turnover for schedule in schedules])
    return [
        HousekeepingItem(
            unit_id=schedule.turnover.unit_id,
            unit_name=schedule.unit_name,
            status=CleaningStatus.DIRTY if schedule.is_dirty(today) else CleaningStatus.CLEAN,
            cleaning=cleanings.get(schedule.turnover.unit_id),
        )
        for schedule in schedules
    ]


async def load_cleanings(scope: PropertyScope, turnovers: list[Turnover]) -> dict[UUID, Cleaning]:
    """Return today's cleanings by unit id."""
    cleaned_today = (CleaningStatus.CLEAN, scope.get_today())
    turnovers = [
        item for item in turnovers if (item.event_status, item.event_date) == cleaned_today
    ]
    user_names: dict[UUID | None, str] = {}
    if user_ids := {item.event_user_id for item in turnovers if item.event_user_id}:
        query = select(User.id, User.display_name).where(match_any(User.id, user_ids))
        user_names = {row.id: row.display_name for row in await scope.session.execute(query)}
    return {
        item.unit_id: Cleaning(
            id=item.event_id,
            cleaned_at=item.event_time,
            user_name=user_names.get(item.event_user_id),
        )
        for item in turnovers
    }


def sort_tasks(tasks: Iterable[CleaningTask | None]) -> list[CleaningTask]:
    """Order by urgency, then by the next arrival. Equal tasks keep the order of their units."""
    urgencies = list(Urgency)

    def get_rank(task: CleaningTask) -> tuple[int, date, time]:
        rank = urgencies.index(task.urgency)
        if party := task.arriving_party:
            return rank, party.date, party.time
        # Guests who have checked in already have waited longest.
        return rank, date.min if task.staying_party else date.max, time.min

    return sorted(filter(None, tasks), key=get_rank)
