"""The parts of the statistics queries. Exports use them too, so both select the same rows."""

from datetime import timedelta
from decimal import Decimal

from babel.numbers import get_currency_precision
from sqlalchemy import ColumnElement, and_, func

from keyrack.core.dates import Period
from keyrack.models.payments import Payment
from keyrack.models.properties import Property
from keyrack.models.reservations import MAX_NIGHT_COUNT, Night, Reservation


def match_sold_nights(property: Property, period: Period) -> ColumnElement[bool]:
    return and_(
        Night.property_id == property.id,
        Night.date.between(period.first_date, period.last_date),
        Night.sold,
    )


def match_payments(property: Property, period: Period) -> ColumnElement[bool]:
    return and_(
        Payment.property_id == property.id,
        Payment.date.between(period.first_date, period.last_date),
        Payment.voided_at.is_(None),
    )


def match_reservations(property: Property, period: Period) -> ColumnElement[bool]:
    """Match the reservations of any status whose dates include a night of `period`."""
    return and_(
        Reservation.property_id == property.id,
        Reservation.arrival <= period.last_date,
        Reservation.departure > period.first_date,
        # Implied by the condition on `arrival`, but it ends the index scan early.
        Reservation.departure <= period.last_date + timedelta(days=MAX_NIGHT_COUNT),
    )


def match_bookings(property: Property, period: Period) -> ColumnElement[bool]:
    """Like `match_reservations`, without options and closures, which were never sold."""
    return and_(
        match_reservations(property, period),
        Reservation.hold_until.is_(None),
        ~Reservation.converted_to_block,
    )


def build_night_commission(currency: str) -> ColumnElement[Decimal]:
    """Commission is rounded per night, so that adjacent periods add up."""
    commission = Night.amount * Reservation.commission_pct * Decimal("0.01")
    return func.round(commission, get_currency_precision(currency))
