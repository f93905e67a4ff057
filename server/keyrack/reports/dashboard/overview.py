"""Assembles the Dashboard of one date."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_, func, or_

from keyrack.accounts.access.scope import PropertyScope
from keyrack.inventory.occupancy import list_daily_occupancy
from keyrack.models.reservations import (
    MAX_NIGHT_COUNT,
    SOLD_STATUSES,
    Reservation,
    ReservationStatus,
)
from keyrack.models.units import Unit
from keyrack.reports.dashboard.attention import list_attention_items
from keyrack.reports.dashboard.schemas import DashboardResponse, DashboardStay
from keyrack.reports.dashboard.stays import load_stays

NEWEST_RESERVATION_COUNT = 5
DAYS_PER_WEEK = 7

# `search_text` starts with the normalized name, and normalizing it again is a third of the query.
NORMALIZED_NAME = func.left(Reservation.search_text, func.length(Reservation.main_guest_name))
NAME_ORDER = (NORMALIZED_NAME, Unit.sort_index)
NEWEST_FIRST = (Reservation.created_at.desc(), Reservation.id.desc())
IS_SOLD = Reservation.status.in_(SOLD_STATUSES)


async def load_dashboard(scope: PropertyScope, day: date) -> DashboardResponse:
    today = scope.get_today()
    day_index = (day - today).days % DAYS_PER_WEEK
    week_start = day - timedelta(days=day_index)
    week_end = week_start + timedelta(days=DAYS_PER_WEEK - 1)
    daily_occupancy = await list_daily_occupancy(scope, week_start, week_end)

    stays = await load_stays(scope, day, IS_SOLD, match_day(day, today), order_by=NAME_ORDER)
    arrivals = [stay for stay in stays if stay.arrival == day]
    return DashboardResponse(
        date=day,
        occupancy_pct=daily_occupancy[day_index].occupancy_pct,
        daily_occupancy=daily_occupancy,
        arrivals=arrivals,
        departures=[stay for stay in stays if stay.departure == day],
        in_house=[stay for stay in stays if is_in_house(stay, day, today)],
        newest_reservations=await load_stays(
            scope, day, order_by=NEWEST_FIRST, limit=NEWEST_RESERVATION_COUNT
        ),
        next_arrival=None if arrivals else await find_next_arrival(scope, day),
        attention_items=await list_attention_items(scope, stays) if day == today else [],
    )


def match_day(day: date, today: date) -> ColumnElement[bool]:
    """Match the reservations that arrive, depart or are in the house on `day`."""
    if day == today:
        is_checked_in = Reservation.status == ReservationStatus.CHECKED_IN
        return or_(Reservation.arrival == day, Reservation.departure == day, is_checked_in)
    # The upper bound is redundant, but ends the index scan for a `day` that is years ago.
    last_departure = day + timedelta(days=MAX_NIGHT_COUNT)
    return and_(Reservation.arrival <= day, Reservation.departure.between(day, last_departure))


def is_in_house(stay: DashboardStay, day: date, today: date) -> bool:
    if day == today:
        return stay.status is ReservationStatus.CHECKED_IN
    return stay.arrival <= day < stay.departure


async def find_next_arrival(scope: PropertyScope, day: date) -> DashboardStay | None:
    stays = await load_stays(
        scope,
        day,
        IS_SOLD,
        Reservation.arrival > day,
        order_by=(Reservation.arrival, Unit.sort_index),
        limit=1,
    )
    return stays[0] if stays else None
