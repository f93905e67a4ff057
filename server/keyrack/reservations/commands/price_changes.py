"""Changes to what the guest owes for the accommodation."""

from keyrack.accounts.access.scope import LockedScope
from keyrack.billing.charges.editing import require_sold_status
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import Reservation
from keyrack.pricing.prices import DiscountInput, apply_discount
from keyrack.reservations.commands.revisions import revise_reservation


async def set_discount(scope: LockedScope, reservation: Reservation, values: DiscountInput) -> None:
    async with revise_reservation(scope, reservation, HistoryAction.DISCOUNT_CHANGED) as revision:
        require_sold_status(reservation)
        apply_discount(reservation, values)
        revision.history_details = {
            "amount": str(reservation.discount_amount),
            "reason": values.reason,
        }


async def set_channel_collection(
    scope: LockedScope, reservation: Reservation, channel_collects: bool
) -> None:
    async with revise_reservation(
        scope.suppress_notifications(), reservation, HistoryAction.EDITED
    ):
        reservation.channel_collects = channel_collects
