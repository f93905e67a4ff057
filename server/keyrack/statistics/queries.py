"""The parts of the statistics queries. Exports use them too, so both select the same rows.

Queries are module constants with bind parameters, so that no request has to build them.
"""

from decimal import Decimal

from babel.numbers import get_currency_precision
from sqlalchemy import Date, Integer, Text, Uuid, and_, bindparam, func

from keyrack.access.scope import PropertyScope
from keyrack.payments.models import Payment
from keyrack.reservations.models import MAX_NIGHT_COUNT, Night, Reservation
from keyrack.statistics.periods import Period

PROPERTY_ID = bindparam("property_id", type_=Uuid())
TIME_ZONE = bindparam("time_zone", type_=Text)
FRACTION_DIGITS = bindparam("fraction_digits", type_=Integer)
FIRST_DATE = bindparam("first_date", type_=Date)
LAST_DATE = bindparam("last_date", type_=Date)

SOLD_NIGHT_IN_PERIOD = and_(
    Night.property_id == PROPERTY_ID, Night.date.between(FIRST_DATE, LAST_DATE), Night.sold
)
PAYMENT_IN_PERIOD = and_(
    Payment.property_id == PROPERTY_ID, Payment.date.between(FIRST_DATE, LAST_DATE)
)
# A reservation of any status whose dates include a night of the period.
RESERVATION_IN_PERIOD = and_(
    Reservation.property_id == PROPERTY_ID,
    Reservation.arrival <= LAST_DATE,
    Reservation.departure > FIRST_DATE,
    # Implied by the condition on `arrival`, but it ends the index scan early.
    Reservation.departure <= LAST_DATE + MAX_NIGHT_COUNT,
)

# Commission is rounded per night, so that adjacent periods add up.
NIGHT_COMMISSION = func.round(
    Night.amount * Reservation.commission_pct * Decimal("0.01"), FRACTION_DIGITS
)


def build_parameters(scope: PropertyScope, period: Period) -> dict[str, object]:
    return {
        "property_id": scope.property.id,
        "time_zone": scope.property.time_zone,
        "fraction_digits": get_currency_precision(scope.property.currency),
        "first_date": period.first_date,
        "last_date": period.last_date,
    }
