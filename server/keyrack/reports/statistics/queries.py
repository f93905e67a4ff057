"""The parts of the statistics queries. Exports use them too, so both select the same rows.

They are built once, and take their values from `build_parameters`.

Straight after an import, PostgreSQL expects one row for any condition on the new property. A join
of two tables that both have such a condition then compares every pair of rows. So each query
restricts only one table by property, and reaches the others by key.
"""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Date,
    Integer,
    Numeric,
    Row,
    Select,
    Text,
    Uuid,
    and_,
    bindparam,
    case,
    cast,
    func,
    or_,
    select,
)
from sqlalchemy.orm import QueryableAttribute

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import match_any_row
from keyrack.core.dates import Period
from keyrack.core.money import get_minor_unit
from keyrack.core.prepared_queries import execute_prepared
from keyrack.models.nights import Night
from keyrack.models.payments import Payment
from keyrack.models.properties import Property
from keyrack.models.reservations import (
    CANCELLED_STATUSES,
    MAX_NIGHT_COUNT,
    SOLD_STATUSES,
    Reservation,
)

PROPERTY_ID = bindparam("property_id", type_=Uuid)
FIRST_DATE = bindparam("first_date", type_=Date)
LAST_DATE = bindparam("last_date", type_=Date)
AS_OF = bindparam("as_of", type_=Date)
TIME_ZONE = bindparam("time_zone", type_=Text)
MINOR_UNIT = bindparam("minor_unit", type_=Numeric)
MINOR_UNIT_COUNT = bindparam("minor_unit_count", type_=Integer)
BASIS_POINT_COUNT = 10_000
# Shorter periods share a plan. A longer one gets its own, which can scan a table in parallel.
MAX_PREPARED_DURATION = timedelta(days=62)


def build_parameters(
    property: Property, period: Period, as_of: date | None = None
) -> dict[str, Any]:
    """`as_of` selects the bookings at the end of that date. None selects the current ones."""
    minor_unit = get_minor_unit(property.currency)
    return {
        "property_id": property.id,
        "first_date": period.first_date,
        "last_date": period.last_date,
        "as_of": as_of or date.max,
        "time_zone": property.time_zone,
        "minor_unit": minor_unit,
        "minor_unit_count": int(1 / minor_unit),
    }


async def list_period_rows(
    scope: PropertyScope, query: Select[*tuple[Any, ...]], parameters: dict[str, Any]
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Run `query`, which must be built once, with the result of `build_parameters`."""
    if parameters["last_date"] - parameters["first_date"] < MAX_PREPARED_DURATION:
        return (await execute_prepared(scope.session, query, parameters)).all()
    return (await scope.session.execute(query, parameters)).all()


IS_NIGHT_IN_PERIOD = and_(Night.date.between(FIRST_DATE, LAST_DATE), Night.sold)
MATCH_SOLD_NIGHTS = and_(Night.property_id == PROPERTY_ID, IS_NIGHT_IN_PERIOD)
MATCH_PAYMENTS = and_(
    Payment.property_id == PROPERTY_ID,
    Payment.date.between(FIRST_DATE, LAST_DATE),
    Payment.voided_at.is_(None),
)
# Options and closures were never sold, and a restored reservation is counted as its copy.
IS_BOOKING = and_(
    Reservation.hold_until.is_(None),
    ~Reservation.converted_to_block,
    Reservation.rebooked_as_id.is_(None),
)
# The lower bound follows from a condition on the departure, but it keeps the planner from starting
# parallel workers for a single month. IS TRUE keeps it from being an index condition. Otherwise a
# reused plan could pick the index of arrivals, and fetch a year of stays.
ARRIVES_BY_LAST_DATE = and_(
    (Reservation.arrival >= FIRST_DATE - MAX_NIGHT_COUNT).is_(True),
    Reservation.arrival <= LAST_DATE,
)
# The bookings of any status whose dates include a night of the period.
MATCH_BOOKINGS = and_(
    Reservation.property_id == PROPERTY_ID,
    ARRIVES_BY_LAST_DATE,
    # The upper bound follows from the arrival, but it ends the index scan early.
    Reservation.departure.between(FIRST_DATE + 1, LAST_DATE + MAX_NIGHT_COUNT),
    IS_BOOKING,
)

IS_SOLD = Reservation.status.in_(SOLD_STATUSES)
IS_DATED = Reservation.booked_on.is_not(None)
# Without a booking date, a stay counts from the first date on which it certainly existed.
START_DATE = func.coalesce(
    Reservation.booked_on,
    func.least(cast(func.timezone(TIME_ZONE, Reservation.created_at), Date), Reservation.arrival),
    type_=Date,
)
# Null for a sold stay, and for a cancellation without a date.
END_DATE = case(
    (Reservation.cancelled_on.is_not(None), func.greatest(Reservation.cancelled_on, START_DATE))
)
IS_UNDATED_CANCELLATION = and_(
    Reservation.status.in_(CANCELLED_STATUSES), Reservation.cancelled_on.is_(None)
)
HAS_STARTED = START_DATE <= AS_OF
IS_ON_THE_BOOKS = and_(HAS_STARTED, or_(IS_SOLD, (END_DATE > AS_OF).is_(True)))

STAY_LENGTH = cast(Reservation.departure - Reservation.arrival, Integer)
LEAD_TIME = case((IS_DATED, func.greatest(Reservation.arrival - Reservation.booked_on, 0)))

# `split_amount` in SQL, in minor units: the first REMAINDER nights have SHARE + 1, the rest SHARE.
TOTAL = cast(Reservation.total_price * MINOR_UNIT_COUNT, BigInteger)
SHARE = TOTAL // STAY_LENGTH
REMAINDER = TOTAL % STAY_LENGTH
FIRST_INDEX = func.greatest(FIRST_DATE - Reservation.arrival, 0, type_=Integer)
FIRST_OFFSET = func.greatest(Reservation.arrival - FIRST_DATE, 0, type_=Integer)
END_INDEX = func.least(LAST_DATE + 1 - Reservation.arrival, STAY_LENGTH, type_=Integer)
LARGER_SHARE_COUNT = func.greatest(func.least(REMAINDER, END_INDEX) - FIRST_INDEX, 0, type_=Integer)


def build_commission(minor_units: ColumnElement[int]) -> ColumnElement[int]:
    """Commission is rounded per night, half up, so that adjacent periods add up."""
    basis_points = cast(Reservation.commission_pct * 100, Integer)
    return (minor_units * basis_points + BASIS_POINT_COUNT // 2) // BASIS_POINT_COUNT


# The part of a reservation that is in the period. It needs no Night rows, which a cancellation
# has released.
PERIOD_NIGHT_COUNT = END_INDEX - FIRST_INDEX
IS_WHOLLY_IN_PERIOD = and_(Reservation.arrival >= FIRST_DATE, Reservation.departure <= LAST_DATE)
PERIOD_REVENUE: ColumnElement[Decimal] = case(
    (IS_WHOLLY_IN_PERIOD, Reservation.total_price),
    else_=MINOR_UNIT * (PERIOD_NIGHT_COUNT * SHARE + LARGER_SHARE_COUNT),
)
PERIOD_COMMISSION: ColumnElement[Decimal] = MINOR_UNIT * case(
    (Reservation.commission_pct == 0, 0),
    else_=(PERIOD_NIGHT_COUNT - LARGER_SHARE_COUNT) * build_commission(SHARE)
    + LARGER_SHARE_COUNT * build_commission(SHARE + 1),
)
NIGHT_COMMISSION: ColumnElement[Decimal] = MINOR_UNIT * build_commission(
    cast(Night.amount * MINOR_UNIT_COUNT, BigInteger)
)


def match_reservation_ids(
    column: QueryableAttribute[UUID], *conditions: ColumnElement[bool]
) -> ColumnElement[bool]:
    return match_any_row(column, select(Reservation.id).where(*conditions).correlate(None))
