"""Applies an UPDATE row to its stored reservation."""

from keyrack.accounts.access.scope import LockedScope
from keyrack.billing.opening import add_opening_lines, remove_opening_lines
from keyrack.integrations.imports.differences import PRICE_FIELDS
from keyrack.integrations.imports.rows import ImportRow
from keyrack.inventory.allocations import revise_allocation
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import SOLD_STATUSES, Reservation, ReservationStatus
from keyrack.pricing.prices import apply_entered_price
from keyrack.reservations.commands.creation import ReservationInput
from keyrack.reservations.commands.editing import change_allocation, change_guest_fields
from keyrack.reservations.commands.options import confirm_option
from keyrack.reservations.commands.revisions import revise_reservation
from keyrack.reservations.commands.transitions import cancel_reservation, mark_no_show

HISTORY_DETAILS = {"kind": "import"}


async def update_from_row(scope: LockedScope, row: ImportRow) -> None:
    stored = row.get_match().stored
    reservation = await scope.session.get_one(Reservation, stored.id)
    if stored.status is ReservationStatus.TENTATIVE and row.status in SOLD_STATUSES:
        await confirm_option(scope, reservation)
    async with revise_reservation(scope, reservation, HistoryAction.EDITED) as revision:
        revision.history_details = HISTORY_DETAILS
        if stored.has_assumed_check_out and row.status is not stored.status:
            reservation.status = ReservationStatus.CONFIRMED
            reservation.imported_as_checked_out = False
        elif stored.can_assume_check_out and row.status is ReservationStatus.CHECKED_OUT:
            reservation.status = ReservationStatus.CHECKED_OUT
            reservation.imported_as_checked_out = True
        await change_guest_fields(scope, reservation, build_input(reservation, row))
        apply_row_price(reservation, row)
        allocation = revise_allocation(revision.allocation, row.get_unit_id(), *row.get_dates())
        await change_allocation(
            scope, reservation, revision, allocation, override_restrictions=True
        )
        if row.created_at:
            # The `created_at` of a feed's reservation is the time of a poll, not of the booking.
            reservation.created_at = min(reservation.created_at, row.created_at)

    if row.is_status_update and row.is_cancelled:
        await cancel_reservation(scope, reservation, HISTORY_DETAILS)
    elif row.is_status_update:
        await mark_no_show(scope, reservation, release_nights=row.nights_released, fee_amount=None)
    elif reservation.imported_as_checked_out and not stored.imported_as_checked_out:
        await remove_opening_lines(scope, reservation)
    elif stored.imported_as_checked_out and not reservation.imported_as_checked_out:
        await add_opening_lines(scope, reservation)


def build_input(reservation: Reservation, row: ImportRow) -> ReservationInput:
    """The contact details, the booking number and the note of `row` only fill empty fields."""
    return ReservationInput(
        unit_id=reservation.unit_id,
        arrival=reservation.arrival,
        departure=reservation.departure,
        adults=row.adults,
        children=row.children,
        main_guest_name=row.main_guest_name,
        contact_id=reservation.contact_id,
        guest_country=reservation.guest_country or row.guest_country,
        phone=reservation.phone or row.phone,
        email=reservation.email or row.email,
        external_reference=reservation.external_reference or row.external_reference,
        note=reservation.note or row.note,
    )


def apply_row_price(reservation: Reservation, row: ImportRow) -> None:
    if not row.get_match().updated_fields & PRICE_FIELDS:
        return
    is_first_price = row.get_match().stored.is_incomplete_feed_booking
    has_other_basis = row.price_is_payout != reservation.price_is_payout
    if (is_first_price or has_other_basis) and row.channel_id == reservation.channel_id:
        assert row.commission_pct is not None
        reservation.commission_pct = row.commission_pct
    apply_entered_price(reservation, row.total_price)
    reservation.price_estimated = row.price_estimated
    reservation.price_is_payout = row.price_is_payout
