from datetime import date, timedelta

from sqlalchemy import func, or_

from keyrack.access.scope import PropertyScope
from keyrack.dashboard.attention import list_attention_items
from keyrack.dashboard.schemas import DashboardResponse, DashboardStay
from keyrack.dashboard.stays import PICKED_DATE, STAY_QUERY, load_stays
from keyrack.occupancy.service import list_daily_occupancy
from keyrack.reservations.models import (
    MAX_NIGHT_COUNT,
    SOLD_STATUSES,
    Reservation,
    ReservationStatus,
)
from keyrack.units.models import Unit

NEWEST_RESERVATION_COUNT = 5
DAYS_PER_WEEK = 7

# `search_text` starts with the normalized name, and normalizing it again is a third of the query.
NORMALIZED_NAME = func.left(Reservation.search_text, func.length(Reservation.main_guest_name))
NAME_ORDER = (NORMALIZED_NAME, Unit.sort_index)

SOLD_STAYS_QUERY = STAY_QUERY.where(Reservation.status.in_(SOLD_STATUSES))

TODAY_STAYS_QUERY = SOLD_STAYS_QUERY.where(
    or_(
        Reservation.arrival == PICKED_DATE,
        Reservation.departure == PICKED_DATE,
        Reservation.status == ReservationStatus.CHECKED_IN,
    )
).order_by(*NAME_ORDER)

OTHER_DATE_STAYS_QUERY = SOLD_STAYS_QUERY.where(
    Reservation.arrival <= PICKED_DATE,
    # The upper bound is redundant, but ends the index scan for a date that is years ago.
    Reservation.departure.between(PICKED_DATE, PICKED_DATE + MAX_NIGHT_COUNT),
).order_by(*NAME_ORDER)

NEXT_ARRIVAL_QUERY = (
    SOLD_STAYS_QUERY.where(Reservation.arrival > PICKED_DATE)
    .order_by(Reservation.arrival, Unit.sort_index)
    .limit(1)
)

NEWEST_QUERY = STAY_QUERY.order_by(Reservation.created_at.desc(), Reservation.id.desc()).limit(
    NEWEST_RESERVATION_COUNT
)


async def load_dashboard(scope: PropertyScope, day: date) -> DashboardResponse:
    today = scope.get_today()
    day_index = (day - today).days % DAYS_PER_WEEK
    week_start = day - timedelta(days=day_index)
    week_end = week_start + timedelta(days=DAYS_PER_WEEK - 1)
    daily_occupancy = await list_daily_occupancy(scope, week_start, week_end)

    stays_query = TODAY_STAYS_QUERY if day == today else OTHER_DATE_STAYS_QUERY
    stays = await load_stays(scope, stays_query, day)
    arrivals = [stay for stay in stays if stay.arrival == day]
    return DashboardResponse(
        date=day,
        occupancy_pct=daily_occupancy[day_index].occupancy_pct,
        daily_occupancy=daily_occupancy,
        arrivals=arrivals,
        departures=[stay for stay in stays if stay.departure == day],
        in_house=[stay for stay in stays if is_in_house(stay, day, today)],
        newest_reservations=await load_stays(scope, NEWEST_QUERY, day),
        next_arrival=None if arrivals else await find_next_arrival(scope, day),
        attention_items=await list_attention_items(scope, stays) if day == today else [],
    )


def is_in_house(stay: DashboardStay, day: date, today: date) -> bool:
    if day == today:
        return stay.status is ReservationStatus.CHECKED_IN
    return stay.arrival <= day < stay.departure


async def find_next_arrival(scope: PropertyScope, day: date) -> DashboardStay | None:
    stays = await load_stays(scope, NEXT_ARRIVAL_QUERY, day)
    return stays[0] if stays else None
