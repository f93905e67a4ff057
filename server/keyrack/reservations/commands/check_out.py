"""Check-out, which fixes the bill's quantities and tax, and its undo."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.dates import ONE_DAY
from keyrack.core.errors import InvalidFieldError
from keyrack.inventory.allocations import Allocation, revise_allocation
from keyrack.models.check_outs import CheckOutSnapshot
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.pricing.prices import apply_entered_price, calculate_discount, calculate_total_price
from keyrack.reservations.commands.editing import change_allocation, check_guest_list_fits
from keyrack.reservations.commands.revisions import Revision, revise_reservation
from keyrack.reservations.departure import calculate_actual_departure
from keyrack.reservations.events import ReservationChanged
from keyrack.reservations.status import (
    Correction,
    ReservationAction,
    find_early_departure,
    require_action,
    require_correction,
)

PRICE_FIELDS = ("night_prices", "total_price", "discount_amount", "discount_pct", "price_estimated")
# The attributes that CheckOutSnapshot shares with Reservation.
SNAPSHOT_FIELDS = (*PRICE_FIELDS, "adults", "children")
# A later change of one of these fields makes the snapshot obsolete.
SUPERSEDING_FIELDS = {"arrival", "departure", "unitName", "adults", "children"}


@dataclass(frozen=True, kw_only=True)
class CheckOutInput:
    """None keeps the stored value."""

    # End the stay today.
    shorten_stay: bool = False
    total_price: Decimal | None = None
    # The party that really stayed.
    adults: int | None = None
    children: int | None = None


async def check_out_reservation(
    scope: LockedScope, reservation: Reservation, values: CheckOutInput
) -> None:
    today = scope.get_today()
    async with revise_reservation(scope, reservation, HistoryAction.CHECKED_OUT) as revision:
        require_action(reservation, ReservationAction.CHECK_OUT, today)
        if values != CheckOutInput():
            scope.session.add(build_snapshot(reservation, revision.allocation))
        early_departure = find_early_departure(reservation, today)
        if values.shorten_stay and early_departure:
            revision.allocation = revise_allocation(
                revision.allocation, reservation.unit_id, reservation.arrival, early_departure
            )
            revision.night_prices = reservation.night_prices[: revision.allocation.night_count]
        apply_entered_price(reservation, values.total_price)
        reduce_party(reservation, values)
        reservation.status = ReservationStatus.CHECKED_OUT
        reservation.checked_out_at = scope.get_current_time()
        reservation.check_out_undoable_until = today + ONE_DAY
        reservation.actual_departure = calculate_actual_departure(reservation, today)


def reduce_party(reservation: Reservation, values: CheckOutInput) -> None:
    for name, count in [("adults", values.adults), ("children", values.children)]:
        if count is None:
            continue
        if count > (booked_count := getattr(reservation, name)):
            raise InvalidFieldError(
                name, "more_than_booked", f"{name} ({count}) exceeds the booked {booked_count}."
            )
        setattr(reservation, name, count)
        check_guest_list_fits(reservation)


def build_snapshot(reservation: Reservation, allocation: Allocation) -> CheckOutSnapshot:
    return CheckOutSnapshot(
        **{name: getattr(reservation, name) for name in SNAPSHOT_FIELDS},
        reservation_id=reservation.id,
        unit_ids=list(allocation.unit_ids_by_night.values()),
    )


async def undo_check_out(scope: LockedScope, reservation: Reservation) -> None:
    """Payments stay. A released night that another reservation holds raises OverlapError."""
    async with revise_reservation(scope, reservation, HistoryAction.CHECK_OUT_UNDONE) as revision:
        require_correction(reservation, Correction.UNDO_CHECK_OUT, scope.get_today())
        if snapshot := await scope.session.get(CheckOutSnapshot, reservation.id):
            await restore_snapshot(scope, reservation, revision, snapshot)
        reservation.status = ReservationStatus.CHECKED_IN
        reservation.actual_departure = reservation.check_out_undoable_until = None
        reservation.checked_out_at = None


async def restore_snapshot(
    scope: LockedScope, reservation: Reservation, revision: Revision, snapshot: CheckOutSnapshot
) -> None:
    allocation = Allocation(
        {
            reservation.arrival + timedelta(days=night_index): unit_id
            for night_index, unit_id in enumerate(snapshot.unit_ids)
        }
    )
    await change_allocation(scope, reservation, revision, allocation, override_restrictions=True)
    revision.night_prices = snapshot.night_prices
    for name in SNAPSHOT_FIELDS:
        setattr(reservation, name, getattr(snapshot, name))
    await scope.session.delete(snapshot)


async def update_check_out_snapshot(scope: LockedScope, event: ReservationChanged) -> None:
    """An undo must not overwrite an edit that was made after the check-out.

    The price of a shortened stay is an exception, because it does not cover the restored nights.
    """
    reservation = event.reservation
    if not reservation.check_out_undoable_until or event.action is HistoryAction.CHECKED_OUT:
        return
    snapshot = await scope.session.get(CheckOutSnapshot, reservation.id)
    if snapshot is None:
        return
    changed_fields = {change.field for change in event.changes}
    is_discount_changed = event.action is HistoryAction.DISCOUNT_CHANGED
    is_shortened = len(snapshot.unit_ids) > reservation.night_count
    if changed_fields & SUPERSEDING_FIELDS:
        await scope.session.delete(snapshot)
    elif is_shortened and is_discount_changed:
        snapshot.price_estimated = reservation.price_estimated
        snapshot.discount_pct = reservation.discount_pct
        snapshot.discount_amount = calculate_discount(reservation, snapshot.night_prices)
        snapshot.total_price = calculate_total_price(reservation, snapshot.night_prices)
    elif not is_shortened and (is_discount_changed or "totalPrice" in changed_fields):
        for name in PRICE_FIELDS:
            setattr(snapshot, name, getattr(reservation, name))
