"""Records who changed what on a reservation, and when."""

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.billing.events import BillChanged
from keyrack.models.history import HistoryEntry
from keyrack.reservations.events import ReservationChanged


def build_history_row(scope: PropertyScope, event: ReservationChanged) -> dict[str, object]:
    return {
        "reservation_id": event.reservation.id,
        "user_id": scope.actor.user_id,
        "action": event.action,
        "version": event.reservation.version,
        "changes": [change.model_dump(mode="json") for change in event.changes],
        "overridden_violations": [
            item.model_dump(mode="json") for item in event.overridden_violations
        ],
        "details": event.details,
        "created_at": scope.get_current_time(),
    }


async def record_reservation_history(scope: LockedScope, event: ReservationChanged) -> None:
    scope.session.add(HistoryEntry(**build_history_row(scope, event)))


async def record_bill_history(scope: LockedScope, event: BillChanged) -> None:
    await record_reservation_history(
        scope, ReservationChanged(event.reservation, event.action, details=event.details)
    )
