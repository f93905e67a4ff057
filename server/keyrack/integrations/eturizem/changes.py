"""Keeps the service's records equal to a reservation's guest list."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.accounts.properties.registration import is_registration_enabled, is_registration_set_up
from keyrack.integrations.eturizem.accounts import load_account
from keyrack.integrations.eturizem.guest_status import mark_settled
from keyrack.integrations.eturizem.records import (
    cancel_record,
    find_record,
    load_reported_stay,
    set_deadline,
    update_record,
)
from keyrack.integrations.eturizem.restores import is_awaiting_confirmation
from keyrack.models.guests import Guest, RegistrationProblem, RegistrationStatus
from keyrack.models.history import HistoryAction
from keyrack.models.registration import GuestRecord
from keyrack.models.reservations import ARRIVED_STATUSES, SOLD_STATUSES, Reservation
from keyrack.reservations.events import ReservationChanged
from keyrack.reservations.guest_list import list_guests


async def queue_registration_changes(scope: LockedScope, event: ReservationChanged) -> None:
    """Queue the guest records that `event` creates, changes or cancels."""
    reservation, action = event.reservation, event.action
    concerns_guests = reservation.listed_guest_count > 0 or action is HistoryAction.GUEST_REMOVED
    if not is_registration_set_up(scope.property) or not concerns_guests:
        return
    guests = await list_guests(scope.session, reservation.id)
    is_withdrawn = (
        reservation.status not in SOLD_STATUSES or action is HistoryAction.CHECK_IN_UNDONE
    )
    if is_withdrawn or reservation.arrival > scope.get_today():
        for guest in guests:
            mark_settled(guest, RegistrationStatus.NOT_SENT)
        guests = []
    records_by_guest_id = await cancel_other_records(scope, reservation, guests)
    arriving_guests = list_arriving_guests(scope, reservation, guests, action)
    has_failure = any(guest.registration_status is RegistrationStatus.FAILED for guest in guests)
    if not (records_by_guest_id or arriving_guests or has_failure):
        return

    stay = await load_reported_stay(scope, reservation)
    is_automatic = bool(arriving_guests) and (await load_account(scope)).register_at_check_in
    for guest in guests:
        record = records_by_guest_id.get(guest.id)
        if record or guest.registration_status is RegistrationStatus.FAILED:
            await update_record(scope, stay, guest, record)
        elif guest in arriving_guests and guest.registration_status is RegistrationStatus.NOT_SENT:
            set_deadline(scope, stay, guest, None)
            if is_automatic:
                await update_record(scope, stay, guest, None)


def list_arriving_guests(
    scope: PropertyScope, reservation: Reservation, guests: Sequence[Guest], action: HistoryAction
) -> Sequence[Guest]:
    """Return the guests whose reporting period starts with `action`."""
    if not is_registration_enabled(scope.property) or reservation.status not in ARRIVED_STATUSES:
        return []
    if action is HistoryAction.GUEST_ADDED:
        return guests[-1:]
    return guests if action is HistoryAction.CHECKED_IN else []


async def cancel_other_records(
    scope: LockedScope, reservation: Reservation, guests: Sequence[Guest]
) -> dict[UUID | None, GuestRecord]:
    """Return the records of `guests` by guest id, and cancel the reservation's other records."""
    guest_ids = {guest.id for guest in guests}
    records = await scope.session.scalars(
        select(GuestRecord).filter_by(reservation_id=reservation.id, is_cancelled=False)
    )
    records_by_guest_id: dict[UUID | None, GuestRecord] = {}
    for record in records.all():
        if record.guest_id in guest_ids:
            records_by_guest_id[record.guest_id] = record
        else:
            await cancel_record(scope, record)
    return records_by_guest_id


async def resume_after_restore(scope: LockedScope) -> None:
    """Once every facility is confirmed, queue the guests who have waited for that."""
    if await is_awaiting_confirmation(scope):
        return
    account = await load_account(scope)
    if account.stop_problem is RegistrationProblem.DATABASE_RESTORED:
        account.stop_problem = None
    rows = await scope.session.execute(
        select(Guest, Reservation)
        .join_from(Guest, Reservation)
        .where(
            Guest.property_id == scope.property.id,
            Guest.registration_due_at.is_not(None),
            Guest.registration_problem == RegistrationProblem.DATABASE_RESTORED,
        )
        .order_by(Guest.registration_due_at, Guest.sort_index)
    )
    for guest, reservation in rows.all():
        stay = await load_reported_stay(scope, reservation)
        await update_record(scope, stay, guest, await find_record(scope, guest))
