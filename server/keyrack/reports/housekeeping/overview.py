"""Assembles the cleaning list of today and tomorrow."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date, time, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select, true

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import match_any
from keyrack.core.dates import ONE_DAY
from keyrack.core.prepared_queries import execute_prepared
from keyrack.models.cleaning import CleaningStatus
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation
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
from keyrack.reservations.housekeeping.turnover import Turnover, list_turnovers, load_turnovers

# A task names the next guests if they arrive within this time from today.
ARRIVAL_HORIZON = timedelta(days=2)

SOLD_NIGHTS = (
    select(
        Night.unit_id,
        Night.reservation_id,
        func.range_agg(func.daterange(Night.date, Night.date + 1)).label("ranges"),
    )
    .where(
        Night.property_id == bindparam("property_id"),
        Night.date.between(bindparam("first_night"), bindparam("last_night")),
        Night.sold,
    )
    .group_by(Night.unit_id, Night.reservation_id)
    .subquery()
)
# LIMIT keeps this an index lookup per stay.
STAY = select(Reservation).where(Reservation.id == SOLD_NIGHTS.c.reservation_id).limit(1).lateral()
NIGHT_RANGE = func.unnest(SOLD_NIGHTS.c.ranges)
# The columns of UnitStay.
STAYS_QUERY = (
    select(
        SOLD_NIGHTS.c.unit_id,
        func.lower(NIGHT_RANGE).label("start"),
        func.upper(NIGHT_RANGE),
        STAY.c.status,
        STAY.c.arrival,
        STAY.c.arrival_time,
        STAY.c.adults,
        STAY.c.children,
        STAY.c.cleaning_note,
    )
    .join_from(SOLD_NIGHTS, STAY, true())
    .order_by("start")
)


async def load_housekeeping(scope: PropertyScope) -> HousekeepingResponse:
    today = scope.get_today()
    schedules = await load_schedules(scope, await list_turnovers(scope))
    return HousekeepingResponse(
        date=today,
        items=await build_items(scope, schedules),
        today_tasks=sort_tasks(schedule.plan_today(today) for schedule in schedules),
        tomorrow_tasks=sort_tasks(item.plan_tomorrow(today + ONE_DAY) for item in schedules),
    )


async def load_housekeeping_item(scope: PropertyScope, unit: Unit) -> HousekeepingItem:
    turnovers = await load_turnovers(scope, [unit.id])
    [item] = await build_items(scope, await load_schedules(scope, turnovers.values()))
    return item


async def load_schedules(scope: PropertyScope, turnovers: Iterable[Turnover]) -> list[UnitSchedule]:
    today = scope.get_today()
    parameters = {
        "property_id": scope.property.id,
        "first_night": today - ONE_DAY,
        "last_night": today + ARRIVAL_HORIZON,
    }
    rows = await execute_prepared(scope.session, STAYS_QUERY, parameters)
    stays_by_unit = defaultdict(list)
    for stay in map(UnitStay._make, rows):
        stays_by_unit[stay.unit_id].append(stay)
    return [
        UnitSchedule(scope.property, turnover, stays_by_unit[turnover.unit_id])
        for turnover in turnovers
    ]


async def build_items(
    scope: PropertyScope, schedules: list[UnitSchedule]
) -> list[HousekeepingItem]:
    today = scope.get_today()
    cleanings = await load_cleanings(scope, [schedule.turnover for schedule in schedules])
    return [
        HousekeepingItem(
            unit_id=schedule.turnover.unit_id,
            unit_name=schedule.turnover.unit_name,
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

    def get_sort_key(task: CleaningTask) -> tuple[int, date, time]:
        rank = urgencies.index(task.urgency)
        if party := task.arriving_party:
            return rank, party.date, party.time
        # Guests who have checked in already have waited longest.
        return rank, date.min if task.staying_party else date.max, time.min

    return sorted(filter(None, tasks), key=get_sort_key)
