"""What a user can do about one guest's registration. Callers hold the property's lock."""

from keyrack.access.scope import PropertyScope
from keyrack.core.errors import ApiError
from keyrack.guests.models import Guest, RegistrationStatus
from keyrack.registration.availability import require_enabled
from keyrack.registration.delivery import complete_attempt, start_attempt
from keyrack.registration.guest_status import mark_settled
from keyrack.registration.records import (
    cancel_record,
    find_record,
    load_reported_stay,
    update_record,
)
from keyrack.reservations.errors import InvalidTransitionError
from keyrack.reservations.models import SOLD_STATUSES, Reservation


class RegistrationBeforeArrivalError(ApiError):
    code = "registration_before_arrival"


async def register_guest(scope: PropertyScope, guest: Guest) -> Guest:
    """Send `guest` and return it with the result. This commits the transaction of `scope`."""
    require_enabled(scope.property)
    reservation = await scope.session.get_one(Reservation, guest.reservation_id)
    if reservation.status not in SOLD_STATUSES:
        raise InvalidTransitionError(
            f"A guest of a reservation with status {reservation.status} cannot be registered."
        )
    if reservation.arrival > scope.get_today():
        raise RegistrationBeforeArrivalError(f"arrival ({reservation.arrival}) is in the future.")
    if guest.registration_status is RegistrationStatus.SENT and not guest.registration_pending:
        return guest

    stay = await load_reported_stay(scope, reservation)
    record = await update_record(scope, stay, guest, await find_record(scope, guest))
    attempt = await start_attempt(scope, record) if record else None
    if attempt is None:
        return guest
    guest.registration_pending = True
    # Makes the serial number durable, and releases the lock and the connection during the call.
    await scope.session.commit()
    return await complete_attempt(scope.context, attempt) or guest


async def mark_guest_registered(scope: PropertyScope, guest: Guest) -> None:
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
