"""Keeps the service's records equal to a reservation's guest list."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from keyrack.access.scope import PropertyScope
from keyrack.guests.models import Guest, RegistrationStatus
from keyrack.guests.queries import list_guests
from keyrack.history.models import HistoryAction
from keyrack.registration.accounts import load_account
from keyrack.registration.arrivals import ARRIVED_STATUSES
from keyrack.registration.availability import is_enabled, is_set_up
from keyrack.registration.guest_status import mark_settled
from keyrack.registration.models import GuestRecord
from keyrack.registration.records import (
    cancel_record,
    load_reported_stay,
    set_deadline,
    update_record,
)
from keyrack.reservations.models import SOLD_STATUSES, Reservation


async def queue_registration_changes(
    scope: PropertyScope, reservation: Reservation, action: HistoryAction
) -> None:
    """Queue what `action` requires, in its transaction. The caller holds the property's lock."""
    concerns_guests = reservation.guest_names != "" or action is HistoryAction.GUEST_REMOVED
    if not is_set_up(scope.property) or not concerns_guests:
        return
    guests = await list_guests(scope.session, reservation.id)
    if reservation.status not in SOLD_STATUSES or reservation.arrival > scope.get_today():
        for guest in guests:
            mark_settled(guest, RegistrationStatus.NOT_SENT)
        guests = []
    records_by_guest_id = await cancel_other_records(scope, reservation, guests)
    if not guests:
        return

    stay = await load_reported_stay(scope, reservation)
    arriving_guests = list_arriving_guests(scope, reservation, guests, action)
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
    if not is_enabled(scope.property) or reservation.status not in ARRIVED_STATUSES:
        return []
    if action is HistoryAction.GUEST_ADDED:
        return guests[-1:]
    return guests if action is HistoryAction.CHECKED_IN else []


async def cancel_other_records(
    scope: PropertyScope, reservation: Reservation, guests: Sequence[Guest]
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
