"""Assembles the Dashboard of one date."""

from datetime import date, timedelta
from operator import attrgetter

from sqlalchemy import ARRAY, Uuid, bindparam, exists, func, select, union_all

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import match_any_row
from keyrack.inventory.occupancy import list_daily_occupancy
from keyrack.inventory.unit_nights import NightUse, build_night_use, match_units_in_service
from keyrack.models.nights import Night
from keyrack.models.payments import Payment
from keyrack.models.reservations import SOLD_STATUSES, Reservation, ReservationStatus
from keyrack.models.units import Unit
from keyrack.reports.dashboard.attention import build_attention_item, list_findings
from keyrack.reports.dashboard.first_steps import list_first_steps
from keyrack.reports.dashboard.schemas import (
    DashboardResponse,
    DashboardStay,
    NamedUnit,
    UnavailableUnit,
)
from keyrack.reports.dashboard.stays import (
    DAY,
    PROPERTY_ID,
    STAYS_QUERY,
    add_unit_readiness,
    load_stays,
    run_query,
)

NEWEST_RESERVATION_COUNT = 5
DAYS_PER_WEEK = 7

# `search_text` starts with the normalized name, and normalizing it again is a third of the query.
NORMALIZED_NAME = func.left(Reservation.search_text, func.length(Reservation.main_guest_name))
RESERVATION_IDS = select(Reservation.id).where(Reservation.property_id == PROPERTY_ID)
# Each stay that arrives, departs or is in the house on DAY has one of these two nights.
# A reused plan cannot estimate the rows of a date range, so each night has its own query.
DAY_IDS = [
    select(Night.reservation_id).where(
        Night.property_id == PROPERTY_ID, Night.date == night, Night.sold
    )
    for night in (DAY - 1, DAY)
]
NEWEST_IDS = RESERVATION_IDS.order_by(Reservation.created_at.desc(), Reservation.id.desc()).limit(
    NEWEST_RESERVATION_COUNT
)
ATTENTION_IDS = select(func.unnest(bindparam("attention_ids", type_=ARRAY(Uuid)), type_=Uuid))
# These have neither night, but are in the house today.
OVERDUE_IDS = RESERVATION_IDS.where(
    Reservation.status == ReservationStatus.CHECKED_IN, Reservation.departure < bindparam("today")
)
# Loads the stays of all lists at once.
LISTED_STAYS_QUERY = STAYS_QUERY.where(
    match_any_row(Reservation.id, union_all(*DAY_IDS, OVERDUE_IDS, NEWEST_IDS, ATTENTION_IDS))
).order_by(NORMALIZED_NAME, Unit.sort_index)
NEXT_ARRIVAL_QUERY = (
    STAYS_QUERY.where(
        Reservation.property_id == PROPERTY_ID,
        Reservation.status.in_(SOLD_STATUSES),
        Reservation.arrival > DAY,
    )
    .order_by(Reservation.arrival, Unit.sort_index)
    .limit(1)
)
SOLD_UNIT_IDS = select(Night.unit_id).where(
    Night.property_id == PROPERTY_ID, Night.date == DAY, Night.sold
)
UNSOLD_UNITS_QUERY = (
    select(Unit.id, Unit.name, build_night_use(DAY).label("use"))
    .where(match_units_in_service(PROPERTY_ID, DAY), Unit.id.not_in(SOLD_UNIT_IDS))
    .order_by(Unit.sort_index)
)
HAS_PAYMENTS_QUERY = select(exists().where(Payment.property_id == PROPERTY_ID, Payment.date == DAY))


async def load_dashboard(scope: PropertyScope, day: date) -> DashboardResponse:
    today = scope.get_today()
    day_index = (day - today).days % DAYS_PER_WEEK
    week_start = day - timedelta(days=day_index)
    week_end = week_start + timedelta(days=DAYS_PER_WEEK - 1)
    daily_occupancy = await list_daily_occupancy(scope, week_start, week_end)
    units = (await run_query(scope, day, UNSOLD_UNITS_QUERY)).all()

    findings = await list_findings(scope) if day == today else []
    attention_ids = [stay_id for finding in findings for stay_id in finding.list_shown_ids()]
    stays = await load_stays(
        scope, day, LISTED_STAYS_QUERY, today=today, attention_ids=attention_ids
    )
    if day <= today:
        await add_unit_readiness(scope, stays)
    stays_by_id = {stay.id: stay for stay in stays}
    sold_stays = [stay for stay in stays if stay.status in SOLD_STATUSES]
    arrivals = [stay for stay in sold_stays if stay.arrival == day]
    newest_stays = sorted(stays, key=attrgetter("created_at", "id"), reverse=True)
    return DashboardResponse(
        date=day,
        occupancy_pct=daily_occupancy[day_index].occupancy_pct,
        daily_occupancy=daily_occupancy,
        free_units=[NamedUnit(id=id, name=name) for id, name, use in units if use == NightUse.FREE],
        unavailable_units=[
            UnavailableUnit(id=id, name=name, use=use)
            for id, name, use in units
            if use != NightUse.FREE
        ],
        arrivals=arrivals,
        departures=[stay for stay in sold_stays if get_leaving_date(stay) == day],
        in_house=[stay for stay in sold_stays if is_in_house(stay, day, today)],
        newest_reservations=newest_stays[:NEWEST_RESERVATION_COUNT],
        next_arrival=None if arrivals else await find_next_arrival(scope, day),
        attention_items=[build_attention_item(finding, stays_by_id) for finding in findings],
        has_payments=(await run_query(scope, day, HAS_PAYMENTS_QUERY)).scalar_one(),
        first_steps=await list_first_steps(scope, has_reservations=bool(stays)),
    )


def get_leaving_date(stay: DashboardStay) -> date:
    """An early check-out can keep the booked dates."""
    return stay.actual_departure or stay.departure


def is_in_house(stay: DashboardStay, day: date, today: date) -> bool:
    if day == today:
        return stay.status is ReservationStatus.CHECKED_IN
    if day > today and stay.status is ReservationStatus.CHECKED_OUT:
        return False
    return stay.arrival <= day < get_leaving_date(stay)


async def find_next_arrival(scope: PropertyScope, day: date) -> DashboardStay | None:
    stays = await load_stays(scope, day, NEXT_ARRIVAL_QUERY)
    return stays[0] if stays else None
