"""Who owes what. `Reservation.balance` is a generated column, which defines the amount."""

from decimal import Decimal

from sqlalchemy import ColumnElement, and_, bindparam, func, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import ApiError
from keyrack.core.money import round_amount
from keyrack.core.prepared_queries import execute_prepared
from keyrack.models.payments import MoneyRecord
from keyrack.models.reservations import Reservation, ReservationStatus

IS_UNPAID = and_(
    Reservation.balance > 0,
    ~Reservation.payments_unknown,
    Reservation.status != ReservationStatus.TENTATIVE,
)
IS_REFUND_DUE = and_(Reservation.balance < 0, ~Reservation.payments_unknown)
BALANCE_QUERY = select(Reservation.balance).filter_by(id=bindparam("reservation_id"))


class BalanceChangedError(ApiError):
    code = "balance_changed"
    status_code = 409


async def load_balance(scope: PropertyScope, reservation: Reservation) -> Decimal:
    parameters = {"reservation_id": reservation.id}
    return (await execute_prepared(scope.session, BALANCE_QUERY, parameters)).scalar_one()


async def sum_balances(
    scope: PropertyScope, *conditions: ColumnElement[bool]
) -> tuple[int, Decimal]:
    """Return the count and the total balance of the reservations that match `conditions`."""
    query = select(func.count(), func.sum(Reservation.balance)).where(*conditions)
    reservation_count, total = (await scope.session.execute(query)).one()
    return reservation_count, round_amount(total or 0, scope.property.currency)


async def check_balance(
    scope: PropertyScope, reservation: Reservation, expected_balance: Decimal | None
) -> None:
    """Detect another user's charge or payment, which `version` does not. None checks nothing."""
    if expected_balance is None:
        return
    balance = await load_balance(scope, reservation)
    if balance != expected_balance:
        raise BalanceChangedError(
            f"expectedBalance is {expected_balance}, but the balance would be {balance}.",
            balance=balance,
        )


def mark_voided(scope: LockedScope, record: MoneyRecord, reason: str) -> None:
    record.voided_at = scope.get_current_time()
    record.voided_by = scope.actor.user_id
    record.void_reason = reason
