from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_

from keyrack.access.scope import PropertyScope
from keyrack.dashboard.schemas import DashboardResponse
from keyrack.occupancy.service import list_daily_occupancy
from keyrack.reservations.models import SOLD_STATUSES, Reservation, ReservationStatus
from keyrack.reservations.schemas import ReservationSummary
from keyrack.reservations.summaries import SUMMARY_QUERY, load_summaries

NEWEST_RESERVATION_COUNT = 5


async def load_dashboard(scope: PropertyScope, day: date) -> DashboardResponse:
    daily_occupancy = await list_daily_occupancy(scope, day, day + timedelta(days=6))
    return DashboardResponse(
        date=day,
        occupancy_pct=daily_occupancy[0].occupancy_pct,
        daily_occupancy=daily_occupancy,
        arrivals=await list_sold_stays(scope, Reservation.arrival == day),
        departures=await list_sold_stays(scope, Reservation.departure == day),
        in_house=await list_sold_stays(scope, match_in_house(day, scope.get_today())),
        newest_reservations=await list_newest_reservations(scope),
    )


def match_in_house(day: date, today: date) -> ColumnElement[bool]:
    if day == today:
        return Reservation.status == ReservationStatus.CHECKED_IN
    return and_(Reservation.arrival <= day, Reservation.departure > day)


async def list_sold_stays(
    scope: PropertyScope, condition: ColumnElement[bool]
) -> list[ReservationSummary]:
    query = SUMMARY_QUERY.where(
        Reservation.property_id == scope.property.id,
        Reservation.status.in_(SOLD_STATUSES),
        condition,
    ).order_by(Reservation.main_guest_name, Reservation.id)
    return await load_summaries(scope.session, query)


async def list_newest_reservations(scope: PropertyScope) -> list[ReservationSummary]:
    query = (
        SUMMARY_QUERY.where(Reservation.property_id == scope.property.id)
        .order_by(Reservation.created_at.desc(), Reservation.id.desc())
        .limit(NEWEST_RESERVATION_COUNT)
    )
    return await load_summaries(scope.session, query)
