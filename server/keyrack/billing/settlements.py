"""Marks all unpaid stays up to a date as paid, for an owner who has not recorded payments."""

from collections.abc import Mapping, Sequence
from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    and_,
    func,
    insert,
    literal,
    select,
    update,
)

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.billing.balance import IS_UNPAID, sum_balances
from keyrack.core.database import match_any
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.core.schemas import Schema
from keyrack.core.tables import Base
from keyrack.models.history import HistoryAction, HistoryEntry
from keyrack.models.payments import Payment, PaymentKind, PaymentMethod, Settlement
from keyrack.models.reservations import Reservation

SETTLEMENT_METHOD = PaymentMethod.OTHER
MAX_LISTED_SETTLEMENT_COUNT = 20


class SettlementChangedError(ApiError):
    code = "settlement_changed"
    status_code = 409


class NothingToSettleError(ApiError):
    code = "nothing_to_settle"


class SettlementTotals(Schema):
    stay_count: int
    amount: Decimal


def match_settled_stays(scope: PropertyScope, last_date: date) -> ColumnElement[bool]:
    if last_date > scope.get_today():
        raise InvalidFieldError(
            "lastDate", "payment_date_in_future", f"lastDate ({last_date}) is after today."
        )
    is_in_property = Reservation.property_id == scope.property.id
    return and_(is_in_property, IS_UNPAID, Reservation.departure <= last_date)


async def preview_settlement(scope: PropertyScope, last_date: date) -> SettlementTotals:
    stay_count, amount = await sum_balances(scope, match_settled_stays(scope, last_date))
    return SettlementTotals(stay_count=stay_count, amount=amount)


async def list_settlements(scope: PropertyScope) -> Sequence[Settlement]:
    """List the latest settlements that are not voided, newest first."""
    query = select(Settlement).filter_by(property_id=scope.property.id, voided_at=None)
    settlements = await scope.session.scalars(
        query.order_by(Settlement.created_at.desc()).limit(MAX_LISTED_SETTLEMENT_COUNT)
    )
    return settlements.all()


async def settle_stays(
    scope: LockedScope, last_date: date, expected_amount: Decimal | None
) -> Settlement:
    """Record each stay's balance as a payment on its departure day."""
    totals = await preview_settlement(scope, last_date)
    if not totals.stay_count:
        raise NothingToSettleError(f"No unpaid stay has a departure up to {last_date}.")
    if expected_amount not in (None, totals.amount):
        raise SettlementChangedError(
            f"expectedAmount is {expected_amount}, but {totals.amount} is unpaid.", **dict(totals)
        )
    now = scope.get_current_time()
    settlement = Settlement(
        **dict(totals), property_id=scope.property.id, last_date=last_date, created_at=now
    )
    scope.session.add(settlement)
    await scope.session.flush()
    columns = {
        "id": func.gen_random_uuid(),
        "property_id": Reservation.property_id,
        "reservation_id": Reservation.id,
        "kind": literal(PaymentKind.PAYMENT.value),
        "amount": Reservation.balance,
        "date": Reservation.departure,
        "method": literal(SETTLEMENT_METHOD.value),
        "settlement_id": literal(settlement.id),
        "created_at": literal(now),
        "created_by": literal(scope.actor.user_id),
    }
    await insert_selected_rows(scope, Payment, columns, match_settled_stays(scope, last_date))
    is_new_payment = and_(
        Payment.settlement_id == settlement.id, Payment.reservation_id == Reservation.id
    )
    await record_history(scope, is_new_payment, HistoryAction.PAYMENT_ADDED)
    await add_paid_amounts(scope, is_new_payment, Payment.amount)
    return settlement


async def void_settlement(scope: LockedScope, settlement: Settlement) -> None:
    """Void its payments, except one that a later refund needs. A second call changes nothing."""
    if settlement.voided_at:
        return
    settlement.voided_at = scope.get_current_time()
    connection = await scope.session.connection()
    is_own_payment = Payment.reservation_id == Reservation.id
    payment_ids = await connection.scalars(
        update(Payment)
        .where(
            Payment.settlement_id == settlement.id,
            Payment.voided_at.is_(None),
            is_own_payment,
            Payment.amount <= Reservation.paid_amount,
        )
        .values(voided_at=settlement.voided_at, voided_by=scope.actor.user_id)
        .returning(Payment.id)
    )
    is_voided_payment = and_(match_any(Payment.id, payment_ids), is_own_payment)
    await record_history(scope, is_voided_payment, HistoryAction.PAYMENT_REMOVED)
    await add_paid_amounts(scope, is_voided_payment, -Payment.amount)


async def add_paid_amounts(
    scope: LockedScope, condition: ColumnElement[bool], amount: SQLColumnExpression[Decimal]
) -> None:
    connection = await scope.session.connection()
    await connection.execute(
        update(Reservation).where(condition).values(paid_amount=Reservation.paid_amount + amount)
    )


async def record_history(
    scope: LockedScope, condition: ColumnElement[bool], action: HistoryAction
) -> None:
    """Write the entries of BillChanged in one statement, because there can be 100,000."""
    columns = {
        "reservation_id": Reservation.id,
        "user_id": literal(scope.actor.user_id),
        "action": literal(action.value),
        "version": Reservation.version,
        "details": func.jsonb_build_object(
            *("kind", Payment.kind),
            *("amount", Payment.amount.cast(Text)),
            *("method", Payment.method),
        ),
        "created_at": literal(scope.get_current_time()),
    }
    await insert_selected_rows(scope, HistoryEntry, columns, condition)


async def insert_selected_rows(
    scope: LockedScope,
    model: type[Base],
    columns: Mapping[str, Any],
    condition: ColumnElement[bool],
) -> None:
    rows = select(*columns.values()).where(condition)
    await scope.session.execute(insert(model).from_select(list(columns), rows))
