"""Sends guest records. An attempt commits a lease, calls the service, then stores the result."""

import logging
from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, or_, select

from keyrack.accounts.access.scope import (
    LockedScope,
    change_property_as_system,
    change_property_in_job,
)
from keyrack.accounts.properties.registration import SLOVENIA
from keyrack.core.context import AppContext
from keyrack.core.errors import BusyError
from keyrack.integrations.eturizem.accounts import load_credentials, update_stop_problem
from keyrack.integrations.eturizem.guest_rows import CANCELLED_STATUS, decrypt_row
from keyrack.integrations.eturizem.guest_status import mark_failed, mark_settled
from keyrack.integrations.eturizem.protocol.client import Credentials, submit_row
from keyrack.integrations.eturizem.protocol.problems import (
    ACCOUNT_PROBLEMS,
    INCONCLUSIVE_PROBLEMS,
    Failure,
)
from keyrack.integrations.eturizem.protocol.soap import GUEST_BOOK_TAG, Receipt, Row
from keyrack.integrations.eturizem.records import (
    cancel_record,
    find_guest,
    load_reported_stay,
    set_possibly_stored,
    update_record,
)
from keyrack.integrations.eturizem.restores import AWAITS_CONFIRMATION
from keyrack.models.guests import Guest, RegistrationProblem, RegistrationStatus
from keyrack.models.properties import Property
from keyrack.models.registration import GuestRecord, RegistrationAccount
from keyrack.models.reservations import Reservation

# Longer than the greatest value of ETURIZEM_TIMEOUT_SECONDS.
LEASE_DURATION = timedelta(minutes=2)
# The last delay repeats until the service answers.
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (0.5, 1, 2, 4, 8, 15, 30)]
MAX_RECORDS_PER_RUN = 50

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Attempt:
    property_id: UUID
    record_id: UUID
    credentials: Credentials
    row: Row = field(repr=False)
    was_possibly_stored: bool


async def start_attempt(scope: LockedScope, record: GuestRecord) -> Attempt | None:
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
    record.attempt_count += 1
    await set_possibly_stored(scope, record, True)
    return attempt


async def submit_attempt(context: AppContext, attempt: Attempt) -> Receipt | Failure:
    outcome = await submit_row(context, attempt.credentials, GUEST_BOOK_TAG, attempt.row)
    # A cancelled row keeps its old facility id, so FACILITY_REFUSED would set `stop_problem` again
    # after each correction.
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

    async with change_property_as_system(context, attempt.property_id, has_timeout=False) as scope:
        await update_stop_problem(scope, attempt.credentials, outcome)
        record = await scope.session.get_one(GuestRecord, attempt.record_id)
        guest = await find_guest(scope, record)
        record.lease_expires_at = None
        if isinstance(outcome, Receipt):
            record.accepted_at = scope.get_current_time()
            record.package_guid = outcome.package_guid or record.package_guid
        elif outcome.problem not in INCONCLUSIVE_PROBLEMS:
            await set_possibly_stored(scope, record, attempt.was_possibly_stored)

        if record.is_cancelled and not record.is_possibly_stored:
            record.next_attempt_at = None
        # Skip the outcome if `record` got another row, or was withdrawn, during the call.
        if record.next_attempt_at and decrypt_row(context.cipher, record) == attempt.row:
            await apply_outcome(scope, record, guest, outcome)
        return guest


async def apply_outcome(
    scope: LockedScope, record: GuestRecord, guest: Guest | None, outcome: Receipt | Failure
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
        # Another portal user has this `serial_number`, so a retry needs a new GuestRecord.
        record.is_possibly_stored = False
        await cancel_record(scope, record)
    elif outcome.problem not in ACCOUNT_PROBLEMS:
        record.next_attempt_at = None
        record.rejected_at = now
    if guest:
        mark_failed(guest, outcome, will_retry=record.next_attempt_at is not None)


def select_due_records(now: datetime) -> Select[GuestRecord]:
    return (
        select(GuestRecord)
        .join(Property, Property.id == GuestRecord.property_id)
        .join(RegistrationAccount, RegistrationAccount.property_id == Property.id)
        .where(
            GuestRecord.next_attempt_at <= now,
            or_(GuestRecord.lease_expires_at.is_(None), GuestRecord.lease_expires_at <= now),
            Property.country_code == SLOVENIA,
            Property.registration_enabled,
            RegistrationAccount.stop_problem.is_(None),
            ~AWAITS_CONFIRMATION,
        )
        .order_by(GuestRecord.next_attempt_at, GuestRecord.serial_number)
    )


async def send_due_records(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        query = select_due_records(context.get_current_time()).limit(MAX_RECORDS_PER_RUN)
        records = (await session.scalars(query)).all()
    skipped_property_ids = set()
    for record in records:
        if record.property_id in skipped_property_ids:
            continue
        try:
            async with change_property_in_job(context, record.property_id) as scope:
                attempt = await start_due_attempt(scope, record.id)
            if attempt:
                await complete_attempt(context, attempt)
        # The property's later records wait too, which keeps their order.
        except BusyError:
            skipped_property_ids.add(record.property_id)
        # An uncaught exception would leave this record first in the queue and block the others.
        except Exception:
            logger.exception("Sending guest record %s failed.", record.id)


async def start_due_attempt(scope: LockedScope, record_id: UUID) -> Attempt | None:
    """Lease the record if it is still due, with the current facility and tax rate in its row."""
    record = await scope.session.scalar(
        select_due_records(scope.get_current_time()).where(GuestRecord.id == record_id)
    )
    if record and record.guest_id:
        guest = await scope.session.get_one(Guest, record.guest_id)
        reservation = await scope.session.get_one(Reservation, record.reservation_id)
        stay = await load_reported_stay(scope, reservation)
        record = await update_record(scope, stay, guest, record)
    return await start_attempt(scope, record) if record else None
