"""Assembles the Dashboard of one date."""

from datetime import date, timedelta

from sqlalchemy import func, or_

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
from keyrack.reports.dashboard.stays import DAY, STAYS_QUERY, load_stays

NEWEST_RESERVATION_COUNT = 5
DAYS_PER_WEEK = 7

# `search_text` starts with the normalized name, and normalizing it again is a third of the query.
NORMALIZED_NAME = func.left(Reservation.search_text, func.length(Reservation.main_guest_name))
NAME_ORDER = (NORMALIZED_NAME, Unit.sort_index)
SOLD_STAYS_QUERY = STAYS_QUERY.where(Reservation.status.in_(SOLD_STATUSES))
# The stays that arrive, depart or are in the house on DAY.
TODAY_QUERY = SOLD_STAYS_QUERY.order_by(*NAME_ORDER).where(
    or_(
        Reservation.arrival == DAY,
        Reservation.departure == DAY,
        Reservation.status == ReservationStatus.CHECKED_IN,
    )
)
# The upper bound is redundant, but ends the index scan for a DAY that is years ago.
OTHER_DAY_QUERY = SOLD_STAYS_QUERY.order_by(*NAME_ORDER).where(
    Reservation.arrival <= DAY, Reservation.departure.between(DAY, DAY + MAX_NIGHT_COUNT)
)
NEXT_ARRIVAL_QUERY = (
    SOLD_STAYS_QUERY.where(Reservation.arrival > DAY)
    .order_by(Reservation.arrival, Unit.sort_index)
    .limit(1)
)
NEWEST_QUERY = STAYS_QUERY.limit(NEWEST_RESERVATION_COUNT).order_by(
    Reservation.created_at.desc(), Reservation.id.desc()
)


async def load_dashboard(scope: PropertyScope, day: date) -> DashboardResponse:
    today = scope.get_today()
    day_index = (day - today).days % DAYS_PER_WEEK
    week_start = day - timedelta(days=day_index)
    week_end = week_start + timedelta(days=DAYS_PER_WEEK - 1)
    daily_occupancy = await list_daily_occupancy(scope, week_start, week_end)

    stays = await load_stays(scope, day, TODAY_QUERY if day == today else OTHER_DAY_QUERY)
    arrivals = [stay for stay in stays if stay.arrival == day]
    return DashboardResponse(
        date=day,
        occupancy_pct=daily_occupancy[day_index].occupancy_pct,
        daily_occupancy=daily_occupancy,
        arrivals=arrivals,
        departures=[stay for stay in stays if stay.departure == day],
        in_house=[stay for stay in stays if is_in_house(stay, day, today)],
        newest_reservations=await load_stays(scope, day, NEWEST_QUERY),
        next_arrival=None if arrivals else await find_next_arrival(scope, day),
        attention_items=await list_attention_items(scope, stays) if day == today else [],
    )


def is_in_house(stay: DashboardStay, day: date, today: date) -> bool:
    if day == today:
        return stay.status is ReservationStatus.CHECKED_IN
    return stay.arrival <= day < stay.departure


async def find_next_arrival(scope: PropertyScope, day: date) -> DashboardStay | None:
    stays = await load_stays(scope, day, NEXT_ARRIVAL_QUERY)
    return stays[0] if stays else None
