"""What a user can do about one guest's registration."""

from uuid import UUID

from keyrack.accounts.access.scope import LockedScope, PropertyScope, change_property
from keyrack.accounts.properties.registration import require_registration_enabled
from keyrack.core.errors import ApiError
from keyrack.integrations.eturizem.delivery import Attempt, complete_attempt, start_attempt
from keyrack.integrations.eturizem.guest_status import mark_failed, mark_settled
from keyrack.integrations.eturizem.records import (
    cancel_record,
    find_record,
    load_reported_stay,
    update_record,
)
from keyrack.integrations.eturizem.restores import RESTORE_FAILURE, is_awaiting_confirmation
from keyrack.models.guests import Guest, RegistrationStatus
from keyrack.models.reservations import SOLD_STATUSES, Reservation
from keyrack.reservations.status import InvalidTransitionError


class RegistrationBeforeArrivalError(ApiError):
    code = "registration_before_arrival"


async def register_guest(scope: PropertyScope, guest_id: UUID) -> Guest:
    """Send the guest and return it with the result. This commits the transaction of `scope`."""
    async with change_property(scope) as locked_scope:
        guest = await locked_scope.reload_record(Guest, guest_id)
        attempt = await start_registration(locked_scope, guest)
    if attempt is None:
        return guest
    # The commit makes the serial number durable, and frees the lock and the connection.
    await scope.session.commit()
    return await complete_attempt(scope.context, attempt) or guest


async def start_registration(scope: LockedScope, guest: Guest) -> Attempt | None:
    """Return None if `guest` is already sent, is being sent or cannot be reported."""
    require_registration_enabled(scope.property)
    reservation = await scope.session.get_one(Reservation, guest.reservation_id)
    if reservation.status not in SOLD_STATUSES:
        raise InvalidTransitionError(
            f"A guest of a reservation with status {reservation.status} cannot be registered."
        )
    if reservation.arrival > scope.get_today():
        raise RegistrationBeforeArrivalError(f"arrival ({reservation.arrival}) is in the future.")
    if guest.registration_status is RegistrationStatus.SENT and not guest.registration_pending:
        return None

    stay = await load_reported_stay(scope, reservation)
    record = await update_record(scope, stay, guest, await find_record(scope, guest))
    if record and await is_awaiting_confirmation(scope):
        mark_failed(guest, RESTORE_FAILURE, will_retry=False)
        return None
    attempt = await start_attempt(scope, record) if record else None
    if attempt is not None:
        guest.registration_pending = True
    return attempt


async def mark_guest_registered(scope: LockedScope, guest: Guest) -> None:
    """Close a failure that the user has resolved on the AJPES portal."""
    if guest.registration_status is not RegistrationStatus.FAILED:
        raise InvalidTransitionError(
            f"registrationStatus is {guest.registration_status}; expected failed."
        )
    if record := await find_record(scope, guest):
        record.next_attempt_at = None
        if not record.is_possibly_stored:
            await cancel_record(scope, record)
    mark_settled(guest, RegistrationStatus.SENT)
