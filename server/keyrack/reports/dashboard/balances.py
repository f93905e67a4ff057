"""The debts and the refunds due, which stay on the Dashboard until they are settled."""

from sqlalchemy import and_, func, or_, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.balance import IS_REFUND_DUE, match_debts
from keyrack.models.reservations import Reservation
from keyrack.reports.dashboard.schemas import MAX_ATTENTION_STAY_COUNT, AttentionItem, AttentionKind
from keyrack.reports.dashboard.stays import load_stays


async def list_balance_items(scope: PropertyScope) -> list[AttentionItem]:
    """Each item lists the stays that departed last."""
    today = scope.get_today()
    sign = func.sign(Reservation.balance)
    latest_first = (Reservation.departure.desc(), Reservation.id.desc())
    is_unsettled = and_(
        Reservation.property_id == scope.property.id, or_(match_debts(today), IS_REFUND_DUE)
    )
    totals = await scope.session.execute(
        select(func.count(), func.sum(Reservation.balance)).where(is_unsettled).group_by(sign)
    )
    items = []
    for stay_count, balance_total in totals.all():
        is_debt = balance_total > 0
        stays = await load_stays(
            scope,
            today,
            match_debts(today) if is_debt else IS_REFUND_DUE,
            order_by=latest_first,
            limit=MAX_ATTENTION_STAY_COUNT,
        )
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
