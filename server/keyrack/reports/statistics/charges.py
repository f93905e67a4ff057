"""Revenue from extras and fees, which is reported beside that of the accommodation."""

from datetime import date, timedelta
from decimal import Decimal

from babel.numbers import get_currency_precision
from sqlalchemy import ColumnElement, and_, case, func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY, Period
from keyrack.core.money import round_amount
from keyrack.models.charges import Charge, ChargeKind
from keyrack.models.extras import NIGHTLY_UNITS, ExtraCategory
from keyrack.models.properties import Property
from keyrack.models.reservations import MAX_NIGHT_COUNT, Reservation, ReservationStatus

IS_NIGHTLY = Charge.pricing_unit.in_(NIGHTLY_UNITS)


async def sum_charge_revenue(scope: PropertyScope, period: Period) -> dict[ChargeKind, Decimal]:
    rows = await scope.session.execute(
        select(Charge.kind, func.sum(build_charge_revenue(scope.property, period)))
        .join_from(Charge, Reservation)
        .where(match_charges(scope.property, period))
        .group_by(Charge.kind)
    )
    amounts = dict(rows.all())
    return {
        kind: round_amount(amounts.get(kind, 0), scope.property.currency) for kind in ChargeKind
    }


def match_charges(property: Property, period: Period) -> ColumnElement[bool]:
    """Match the charges with a night or a service date in `period`. It needs their reservation."""
    return and_(
        Charge.property_id == property.id,
        Charge.voided_at.is_(None),
        Reservation.property_id == property.id,
        Reservation.status != ReservationStatus.TENTATIVE,
        Reservation.arrival <= period.last_date,
        Reservation.departure.between(
            period.first_date, period.last_date + timedelta(days=MAX_NIGHT_COUNT)
        ),
        case(
            (IS_NIGHTLY, Reservation.departure > period.first_date),
            else_=Charge.service_date.between(period.first_date, period.last_date),
        ),
    )


def build_charge_revenue(property: Property, period: Period) -> ColumnElement[Decimal]:
    """A charge per night is spread over the stay's nights. A tax is never revenue."""
    night_count = Reservation.departure - Reservation.arrival

    def build_amount_before(day: date) -> ColumnElement[Decimal]:
        """Rounding the running total makes adjacent periods add up."""
        earlier_count = func.least(func.greatest(day - Reservation.arrival, 0), night_count)
        amount = Charge.amount * earlier_count / night_count
        return func.round(amount, get_currency_precision(property.currency))

    amount_in_period = build_amount_before(period.last_date + ONE_DAY) - build_amount_before(
        period.first_date
    )
    return case(
        (Charge.category == ExtraCategory.LOCAL_TAX, round_amount(0, property.currency)),
        (IS_NIGHTLY, amount_in_period),
        else_=Charge.amount,
    )
