"""Money received, by the date of the payment."""

from sqlalchemy import func, select

from keyrack.access.scope import PropertyScope
from keyrack.payments.models import Payment
from keyrack.statistics.periods import Period, match_payments
from keyrack.statistics.schemas import MethodPayments


async def list_method_payments(scope: PropertyScope, period: Period) -> list[MethodPayments]:
    net_amount = func.sum(Payment.signed_amount)
    rows = await scope.session.execute(
        select(Payment.method, net_amount)
        .where(match_payments(scope, period))
        .group_by(Payment.method)
        .order_by(net_amount.desc(), Payment.method)
    )
    return [MethodPayments(method=method, amount=amount) for method, amount in rows]
