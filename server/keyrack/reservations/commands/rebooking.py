"""Restores a cancellation or a no-show as a new reservation. The old one keeps its status."""

from dataclasses import fields
from decimal import Decimal
from uuid import UUID

from sqlalchemy import update

from keyrack.accounts.access.scope import LockedScope
from keyrack.billing.stay_changes import restore_bill
from keyrack.core.night_ranges import get_range
from keyrack.inventory.allocations import Allocation, build_allocation
from keyrack.inventory.availability import check_availability
from keyrack.inventory.channels import load_channel
from keyrack.inventory.nights import load_allocation, write_allocation
from keyrack.models.bill_documents import BillDetails
from keyrack.models.feeds import FeedEvent
from keyrack.models.guest_site import GuestLink
from keyrack.models.guest_submissions import GuestSubmission
from keyrack.models.guests import Guest
from keyrack.models.history import HistoryAction
from keyrack.models.imports import ImportedRow
from keyrack.models.payments import Payment
from keyrack.models.reservations import Reservation
from keyrack.reservations.commands.creation import ReservationInput, build_reservation
from keyrack.reservations.commands.revisions import revise_reservation
from keyrack.reservations.events import ReservationChanged
from keyrack.reservations.references import replace_used_reference
from keyrack.reservations.status import Correction, require_correction

# The attributes that carry over besides those of ReservationInput.
COPIED_FIELDS = (
    "contact_id",
    "group_id",
    "is_unnamed",
    "is_booker_erased",
    "guest_language",
    "requested_deposit",
    "cleaning_note",
    "night_prices",
    "discount_amount",
    "discount_pct",
    "discount_reason",
    "price_estimated",
    "price_is_payout",
    "commission_pct",
    "channel_collects",
)
# The rows that move to the new reservation, and the values that the old one has without them.
MOVED_MODELS = (Guest, GuestLink, GuestSubmission, Payment, BillDetails, FeedEvent, ImportedRow)
EMPTIED_FIELDS = {
    "listed_guest_count": 0,
    "submitted_guest_count": 0,
    "guest_names": "",
    "paid_amount": Decimal(0),
    "channel_paid_amount": Decimal(0),
}


async def rebook_reservation(
    scope: LockedScope,
    original: Reservation,
    *,
    unit_id: UUID | None = None,
    override_restrictions: bool = False,
) -> Reservation:
    """`unit_id` replaces the stay's units. If the stay does not fit, this raises before writing."""
    require_correction(original, Correction.REBOOK, scope.get_today())
    previous_allocation = await load_allocation(scope.session, original)
    allocation = build_allocation(unit_id, *get_range(original)) if unit_id else previous_allocation
    _, violations = await check_availability(
        scope,
        allocation,
        party_size=original.party_size,
        previous_allocation=None if original.nights_released else previous_allocation,
        override_restrictions=override_restrictions,
    )
    reservation = await build_copy(scope, original, allocation)
    async with revise_reservation(scope, original, HistoryAction.NIGHTS_RELEASED):
        original.nights_released = True
    await write_allocation(scope, reservation, allocation)
    await move_records(scope, original, reservation)
    await restore_bill(scope, original, reservation)
    async with revise_reservation(scope, original, HistoryAction.REBOOKED) as revision:
        original.rebooked_as_id = reservation.id
        revision.history_details = {"reference": reservation.reference}
    details = {"kind": "rebooking", "reference": original.reference}
    await scope.publish_event(
        ReservationChanged(
            reservation, HistoryAction.CREATED, overridden_violations=violations, details=details
        )
    )
    return reservation


async def build_copy(
    scope: LockedScope, original: Reservation, allocation: Allocation
) -> Reservation:
    values = ReservationInput(
        **{item.name: getattr(original, item.name) for item in fields(ReservationInput)}
    )
    channel = await load_channel(scope, original.channel_id)
    reservation = build_reservation(scope, values, channel, allocation, original.total_price)
    for name in COPIED_FIELDS:
        setattr(reservation, name, getattr(original, name))
    # An option that ended was never sold, so its copy is booked today.
    if original.hold_until is None:
        reservation.booked_on = original.booked_on
    await replace_used_reference(scope, reservation)
    return reservation


async def move_records(scope: LockedScope, original: Reservation, reservation: Reservation) -> None:
    for model in MOVED_MODELS:
        statement = update(model).filter_by(reservation_id=original.id)
        await scope.session.execute(statement.values(reservation_id=reservation.id))
    for name, empty_value in EMPTIED_FIELDS.items():
        setattr(reservation, name, getattr(original, name))
        setattr(original, name, empty_value)
