"""Revenue from extras and fees, which is reported beside that of the accommodation."""

from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement, and_, case, func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import Period
from keyrack.core.money import round_amount
from keyrack.models.charges import Charge, ChargeKind
from keyrack.models.extras import NIGHTLY_UNITS, ExtraCategory
from keyrack.models.reservations import MAX_NIGHT_COUNT, Reservation, ReservationStatus
from keyrack.reports.statistics.queries import (
    ARRIVES_BY_LAST_DATE,
    FIRST_DATE,
    IS_WHOLLY_IN_PERIOD,
    LAST_DATE,
    MINOR_UNIT,
    PROPERTY_ID,
    STAY_LENGTH,
    build_parameters,
    list_period_rows,
    match_reservation_ids,
)

IS_NIGHTLY = Charge.pricing_unit.in_(NIGHTLY_UNITS)
IS_TAX = Charge.category == ExtraCategory.LOCAL_TAX


def match_charges(*reservation_conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match the charges with a night or a service date in the period. Join their reservation."""
    return and_(
        match_reservation_ids(
            Charge.reservation_id,
            Reservation.property_id == PROPERTY_ID,
            Reservation.status != ReservationStatus.TENTATIVE,
            ARRIVES_BY_LAST_DATE,
            Reservation.departure.between(FIRST_DATE, LAST_DATE + MAX_NIGHT_COUNT),
            *reservation_conditions,
        ),
        Charge.voided_at.is_(None),
        case(
            (IS_NIGHTLY, Reservation.departure > FIRST_DATE),
            else_=Charge.service_date.between(FIRST_DATE, LAST_DATE),
        ),
    )


def build_amount_before(day: ColumnElement[date]) -> ColumnElement[Decimal]:
    """Rounding the running total makes adjacent periods add up."""
    earlier_count = func.least(func.greatest(day - Reservation.arrival, 0), STAY_LENGTH)
    return func.round(Charge.amount * earlier_count / STAY_LENGTH, func.scale(MINOR_UNIT))


# For sums, which the stays without a priced charge do not change.
MATCH_PRICED_CHARGES = match_charges(Reservation.charge_amount > 0)
# A charge per night is spread over the stay's nights.
CHARGE_AMOUNT = case(
    (~IS_NIGHTLY | IS_WHOLLY_IN_PERIOD, Charge.amount),
    else_=build_amount_before(LAST_DATE + 1) - build_amount_before(FIRST_DATE),
)
REVENUE_QUERY = (
    select(Charge.kind, func.sum(CHARGE_AMOUNT).label("amount"))
    .join_from(Charge, Reservation)
    .where(MATCH_PRICED_CHARGES, ~IS_TAX)
    .group_by(Charge.kind)
)


async def sum_charge_revenue(scope: PropertyScope, period: Period) -> dict[ChargeKind, Decimal]:
    rows = await list_period_rows(scope, REVENUE_QUERY, build_parameters(scope.property, period))
    amounts = {row.kind: row.amount for row in rows}
    return {
        kind: round_amount(amounts.get(kind, 0), scope.property.currency) for kind in ChargeKind
    }
