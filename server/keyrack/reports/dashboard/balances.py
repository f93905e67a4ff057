"""The debts and the refunds due, which stay on the Dashboard until they are settled."""

from sqlalchemy import ColumnElement, and_, func, or_, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.balance import IS_REFUND_DUE, IS_UNPAID
from keyrack.models.reservations import ACTIVE_STATUSES, Reservation
from keyrack.reports.dashboard.schemas import MAX_ATTENTION_STAY_COUNT, AttentionItem, AttentionKind
from keyrack.reports.dashboard.stays import (
    DAY,
    PROPERTY_ID,
    STAYS_QUERY,
    StaysQuery,
    load_stays,
    run_query,
)

HAS_ENDED = or_(Reservation.departure <= DAY, Reservation.status.not_in(ACTIVE_STATUSES))
IS_DEBT = and_(IS_UNPAID, HAS_ENDED)
TOTALS_QUERY = (
    select(func.count(), func.sum(Reservation.balance))
    .where(Reservation.property_id == PROPERTY_ID, or_(IS_DEBT, IS_REFUND_DUE))
    .group_by(func.sign(Reservation.balance))
)


def select_latest_stays(condition: ColumnElement[bool]) -> StaysQuery:
    latest_first = (Reservation.departure.desc(), Reservation.id.desc())
    # The ids come from the index alone, which also holds every unpaid future stay.
    ids = select(Reservation.id).where(Reservation.property_id == PROPERTY_ID, condition)
    latest_ids = ids.order_by(*latest_first).limit(MAX_ATTENTION_STAY_COUNT)
    return STAYS_QUERY.where(Reservation.id.in_(latest_ids)).order_by(*latest_first)


DEBTS_QUERY = select_latest_stays(IS_DEBT)
REFUNDS_QUERY = select_latest_stays(IS_REFUND_DUE)


async def list_balance_items(scope: PropertyScope) -> list[AttentionItem]:
    today = scope.get_today()
    totals = await run_query(scope, today, TOTALS_QUERY)
    items = []
    for stay_count, balance_total in totals.all():
        is_debt = balance_total > 0
        stays = await load_stays(scope, today, DEBTS_QUERY if is_debt else REFUNDS_QUERY)
        items.append(
            AttentionItem(
                kind=AttentionKind.BALANCE_DUE if is_debt else AttentionKind.REFUND_DUE,
                count=stay_count,
                stays=stays,
                balances={stay.id: stay.balance for stay in stays},
                balance_total=balance_total,
            )
        )
    return items
