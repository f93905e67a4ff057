import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, or_, select

from keyrack.access.scope import PropertyScope
from keyrack.core.context import AppContext
from keyrack.core.scheduler import Job
from keyrack.guests.models import Guest
from keyrack.properties.models import Property
from keyrack.registration.accounts import open_locked_scope
from keyrack.registration.availability import SLOVENIA
from keyrack.registration.delivery import Attempt, complete_attempt, start_attempt
from keyrack.registration.models import GuestRecord, RegistrationAccount
from keyrack.registration.records import load_reported_stay, update_record
from keyrack.reservations.models import Reservation

MAX_RECORDS_PER_RUN = 50

logger = logging.getLogger(__name__)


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
        )
        .order_by(GuestRecord.next_attempt_at, GuestRecord.serial_number)
    )


async def send_due_records(context: AppContext) -> None:
    async with context.session_factory() as session:
        query = select_due_records(context.get_current_time()).limit(MAX_RECORDS_PER_RUN)
        records = (await session.scalars(query)).all()
    for record in records:
        try:
            async with open_locked_scope(context, record.property_id) as scope:
                attempt = await start_due_attempt(scope, record.id)
            if attempt:
                await complete_attempt(context, attempt)
        # An uncaught exception would leave this record first in the queue and block the others.
        except Exception:
            logger.exception("Sending guest record %s failed.", record.id)


async def start_due_attempt(scope: PropertyScope, record_id: UUID) -> Attempt | None:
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


JOBS = [Job(send_due_records, timedelta(seconds=3))]
