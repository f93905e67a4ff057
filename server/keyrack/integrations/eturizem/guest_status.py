"""The registration columns of a guest, which screens read without joining the records."""

from keyrack.integrations.eturizem.protocol.problems import Failure
from keyrack.models.guests import Guest, RegistrationStatus


def set_status(guest: Guest, status: RegistrationStatus, failure: Failure | None = None) -> None:
    guest.registration_status = status
    guest.registration_problem = failure.problem if failure else None
    guest.registration_error = failure.message if failure else None
    guest.registration_error_code = failure.error_code if failure else None


def mark_settled(guest: Guest, status: RegistrationStatus) -> None:
    """Record that nothing more has to be sent for `guest`."""
    set_status(guest, status)
    guest.registration_pending = False
    guest.registration_due_at = None


def mark_pending(guest: Guest, *, was_accepted: bool) -> None:
    set_status(guest, RegistrationStatus.SENT if was_accepted else RegistrationStatus.NOT_SENT)
    guest.registration_pending = True


def mark_failed(guest: Guest, failure: Failure, *, will_retry: bool) -> None:
    set_status(guest, RegistrationStatus.FAILED, failure)
    guest.registration_pending = will_retry
