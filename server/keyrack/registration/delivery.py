"""One attempt to send a record: a committed lease, the call, then a transaction for the result."""

from dataclasses import dataclass, field, replace
from datetime import timedelta
from uuid import UUID

from keyrack.access.scope import PropertyScope
from keyrack.core.context import AppContext
from keyrack.guests.models import Guest, RegistrationStatus
from keyrack.registration.accounts import load_credentials, open_locked_scope, update_stop_problem
from keyrack.registration.client import Credentials, submit_row
from keyrack.registration.guest_rows import CANCELLED_STATUS, decrypt_row
from keyrack.registration.guest_status import mark_failed, mark_settled
from keyrack.registration.models import GuestRecord
from keyrack.registration.problems import (
    ACCOUNT_PROBLEMS,
    INCONCLUSIVE_PROBLEMS,
    Failure,
    RegistrationProblem,
)
from keyrack.registration.records import cancel_record
from keyrack.registration.soap import GUEST_BOOK_TAG, Receipt, Row

# Longer than the greatest value of ETURIZEM_TIMEOUT_SECONDS.
LEASE_DURATION = timedelta(minutes=2)
# The last delay repeats until the service answers.
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (0.5, 1, 2, 4, 8, 15, 30)]


@dataclass(frozen=True)
class Attempt:
    property_id: UUID
    record_id: UUID
    credentials: Credentials
    row: Row = field(repr=False)
    was_possibly_stored: bool


async def start_attempt(scope: PropertyScope, record: GuestRecord) -> Attempt | None:
    """Lease `record`, or return None if another attempt is running."""
    now = scope.get_current_time()
    if record.lease_expires_at and record.lease_expires_at > now:
        return None
    attempt = Attempt(
        property_id=record.property_id,
        record_id=record.id,
        credentials=await load_credentials(scope),
        row=decrypt_row(scope.context.cipher, record),
        was_possibly_stored=record.is_possibly_stored,
    )
    record.lease_expires_at = now + LEASE_DURATION
    record.next_attempt_at = now
    record.is_possibly_stored = True
    record.attempt_count += 1
    return attempt


async def submit_attempt(context: AppContext, attempt: Attempt) -> Receipt | Failure:
    outcome = await submit_row(context, attempt.credentials, GUEST_BOOK_TAG, attempt.row)
    # A cancellation keeps its former facility, so it would stop the account after every correction.
    if (
        isinstance(outcome, Failure)
        and outcome.problem is RegistrationProblem.FACILITY_REFUSED
        and attempt.row["status"] == CANCELLED_STATUS
    ):
        return replace(outcome, problem=RegistrationProblem.REJECTED)
    return outcome


async def complete_attempt(context: AppContext, attempt: Attempt) -> Guest | None:
    """Send the row of a committed attempt. Return the record's guest, if it has one."""
    outcome = await submit_attempt(context, attempt)

    async with open_locked_scope(context, attempt.property_id) as scope:
        await update_stop_problem(scope, attempt.credentials, outcome)
        record = await scope.session.get_one(GuestRecord, attempt.record_id)
        guest = await scope.session.get(Guest, record.guest_id) if record.guest_id else None
        record.lease_expires_at = None
        if isinstance(outcome, Receipt):
            record.accepted_at = scope.get_current_time()
            record.package_guid = outcome.package_guid or record.package_guid
        elif outcome.problem not in INCONCLUSIVE_PROBLEMS:
            record.is_possibly_stored = attempt.was_possibly_stored

        if record.is_cancelled and not record.is_possibly_stored:
            record.next_attempt_at = None
        # A change during the call has queued another row, or has withdrawn this one.
        if record.next_attempt_at and decrypt_row(context.cipher, record) == attempt.row:
            await apply_outcome(scope, record, guest, outcome)
        return guest


async def apply_outcome(
    scope: PropertyScope, record: GuestRecord, guest: Guest | None, outcome: Receipt | Failure
) -> None:
    if isinstance(outcome, Receipt):
        record.next_attempt_at = None
        if guest:
            mark_settled(guest, RegistrationStatus.SENT)
        return

    now = scope.get_current_time()
    if outcome.problem is RegistrationProblem.SERVICE_UNAVAILABLE:
        delay_index = min(max(record.attempt_count, 1), len(RETRY_DELAYS)) - 1
        record.next_attempt_at = now + RETRY_DELAYS[delay_index]
    elif outcome.problem is RegistrationProblem.SERIAL_NUMBER_TAKEN and not record.accepted_at:
        # The key is another portal user's, so a retry needs a new one.
        record.is_possibly_stored = False
        await cancel_record(scope, record)
    elif outcome.problem not in ACCOUNT_PROBLEMS:
        record.next_attempt_at = None
        record.rejected_at = now
    if guest:
        mark_failed(guest, outcome, will_retry=record.next_attempt_at is not None)
