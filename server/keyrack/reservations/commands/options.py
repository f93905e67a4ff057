"""Options: reservations with the status TENTATIVE, which end unless they are confirmed."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy import select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.billing.events import BillChanged
from keyrack.core.dates import get_day_start
from keyrack.core.errors import InvalidFieldError
from keyrack.core.money import validate_amount
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import IS_BOOKING_REQUEST, Reservation, ReservationStatus
from keyrack.reservations.booking_dates import choose_booking_date
from keyrack.reservations.commands.revisions import revise_reservation
from keyrack.reservations.events import ReservationChanged
from keyrack.reservations.status import InvalidTransitionError, ReservationAction, require_action

# A shorter hold is reminded of at half its duration.
REMINDER_LEAD_TIME = timedelta(hours=24)


@dataclass(frozen=True)
class HoldInput:
    hold_until: datetime
    requested_deposit: Decimal | None


def apply_hold(scope: PropertyScope, reservation: Reservation, values: HoldInput) -> None:
    now = scope.get_current_time()
    if values.hold_until <= now:
        raise InvalidFieldError("holdUntil", "hold_in_past", f"holdUntil must be after {now}.")
    if values.hold_until > get_day_start(reservation.departure, scope.property.time_zone):
        raise InvalidFieldError(
            "holdUntil", "hold_after_stay", f"holdUntil must be before {reservation.departure}."
        )
    deposit = values.requested_deposit
    reservation.requested_deposit = (
        validate_amount(deposit, reservation.currency, field="requestedDeposit")
        if deposit
        else None
    )
    reservation.status = ReservationStatus.TENTATIVE
    schedule_hold_end(reservation, values.hold_until, now)


def schedule_hold_end(reservation: Reservation, hold_until: datetime, now: datetime) -> None:
    reservation.hold_until = hold_until
    reservation.hold_reminder_at = hold_until - min(REMINDER_LEAD_TIME, (hold_until - now) / 2)


async def limit_hold_to_stay(scope: LockedScope, event: ReservationChanged) -> None:
    """An option that has moved to earlier dates ends with its last night at the latest."""
    reservation = event.reservation
    if reservation.status is ReservationStatus.TENTATIVE and reservation.hold_until:
        stay_end = get_day_start(reservation.departure, scope.property.time_zone)
        if reservation.hold_until > stay_end:
            schedule_hold_end(reservation, stay_end, scope.get_current_time())


async def extend_hold(scope: LockedScope, reservation: Reservation, values: HoldInput) -> None:
    async with revise_reservation(scope, reservation, HistoryAction.HOLD_CHANGED) as revision:
        require_action(reservation, ReservationAction.EXTEND_HOLD, scope.get_today())
        apply_hold(scope, reservation, values)
        revision.history_details = {"holdUntil": values.hold_until.isoformat()}


async def confirm_option(scope: LockedScope, reservation: Reservation) -> None:
    async with revise_reservation(scope, reservation, HistoryAction.CONFIRMED):
        require_action(reservation, ReservationAction.CONFIRM, scope.get_today())
        reservation.status = ReservationStatus.CONFIRMED
        reservation.hold_until = reservation.hold_reminder_at = None
        reservation.booked_on = choose_booking_date(scope.get_today(), reservation.arrival)


async def confirm_paid_option(scope: LockedScope, event: BillChanged) -> None:
    """The guest of a booking request pays for all of its units under the reference of one."""
    reservation = event.reservation
    is_option = reservation.status is ReservationStatus.TENTATIVE
    if not is_option or event.action is not HistoryAction.PAYMENT_ADDED:
        return
    options = (
        await list_request_members(scope, reservation)
        if reservation.is_booking_request
        else [reservation]
    )
    for option in options:
        await confirm_option(scope, option)


async def list_request_members(
    scope: PropertyScope, reservation: Reservation
) -> Sequence[Reservation]:
    """List the reservations that wait for the same answer as `reservation`, including it."""
    if not reservation.is_booking_request:
        raise InvalidTransitionError(f"Reservation {reservation.reference} is no waiting request.")
    members = await scope.session.scalars(
        select(Reservation)
        .where(Reservation.booking_order_id == reservation.booking_order_id, IS_BOOKING_REQUEST)
        .order_by(Reservation.created_at, Reservation.id)
    )
    return members.all()
