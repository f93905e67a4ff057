"""Money received, by the date of the payment."""

from sqlalchemy import func, select

from keyrack.access.scope import PropertyScope
from keyrack.payments.models import Payment
from keyrack.statistics.periods import Period
from keyrack.statistics.queries import (
    PAYMENT_IN_PERIOD,
    build_parameters,
)
from keyrack.statistics.schemas import MethodPayments

NET_AMOUNT = func.sum(Payment.signed_amount)
METHOD_QUERY = (
    select(Payment.method, NET_AMOUNT)
    .where(PAYMENT_IN_PERIOD)
    .group_by(Payment.method)
    .order_by(NET_AMOUNT.desc(), Payment.method)
)


async def list_method_payments(scope: PropertyScope, period: Period) -> list[MethodPayments]:
    rows = await scope.session.execute(METHOD_QUERY, build_parameters(scope, period))
    return [MethodPayments(method=method, amount=amount) for method, amount in rows]
