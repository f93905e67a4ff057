"""Queues the row that the service should hold for one guest."""

from dataclasses import replace
from decimal import Decimal

from sqlalchemy import func, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.billing.tourist_tax.rates import find_tax_rate, list_tax_rates
from keyrack.integrations.eturizem.arrivals import (
    REPORTING_PERIOD,
    find_arrival_time,
    is_arrival_time_current,
)
from keyrack.integrations.eturizem.facilities import allocate_serial_number, find_numbering_failure
from keyrack.integrations.eturizem.guest_rows import (
    CANCELLED_STATUS,
    ReportedStay,
    build_guest_row,
    decrypt_row,
    encrypt_row,
    find_unreportable_value,
)
from keyrack.integrations.eturizem.guest_status import mark_failed, mark_pending
from keyrack.integrations.eturizem.protocol.problems import INCONCLUSIVE_PROBLEMS
from keyrack.integrations.eturizem.protocol.soap import Row
from keyrack.models.guests import Guest, RegistrationStatus
from keyrack.models.nights import Night
from keyrack.models.registration import GuestRecord, RegistrationAccount, UnitFacility
from keyrack.models.reservations import Reservation, ReservationStatus


async def load_reported_stay(scope: PropertyScope, reservation: Reservation) -> ReportedStay:
    """Load the `facility_id` and `tax_rate` of the first night of `reservation`."""
    unit_facility_id = (
        select(UnitFacility.facility_id)
        .join(Night, Night.unit_id == UnitFacility.unit_id)
        .where(Night.reservation_id == reservation.id, Night.date == reservation.arrival)
        .scalar_subquery()
    )
    facility_ids = await scope.session.scalars(
        select(func.coalesce(unit_facility_id, RegistrationAccount.facility_id)).where(
            RegistrationAccount.property_id == scope.property.id
        )
    )
    rates = await list_tax_rates(scope)
    rate = find_tax_rate(rates, reservation.arrival) or rates[-1]
    arrived_at = await find_arrival_time(scope, reservation)
    return ReportedStay(reservation, facility_ids.one(), arrived_at, rate.amount)


async def find_record(scope: PropertyScope, guest: Guest) -> GuestRecord | None:
    records = await scope.session.scalars(select(GuestRecord).filter_by(guest_id=guest.id))
    return records.one_or_none()


async def find_guest(scope: PropertyScope, record: GuestRecord) -> Guest | None:
    return await scope.session.get(Guest, record.guest_id) if record.guest_id else None


async def set_possibly_stored(scope: LockedScope, record: GuestRecord, value: bool) -> None:
    record.is_possibly_stored = value
    if guest := await find_guest(scope, record):
        guest.is_reported = value


async def update_record(
    scope: LockedScope, stay: ReportedStay, guest: Guest, record: GuestRecord | None
) -> GuestRecord | None:
    """Queue the guest's row if it has changed. Return its record, or None if it is unreportable."""
    if record and has_departed_registered(guest, stay.reservation):
        # Keep the reported `facility_id` and `tax_rate`. Other values would count as a new, late
        # registration.
        reported_rate = Decimal(decrypt_row(scope.context.cipher, record)["ttVisina"])
        stay = replace(stay, facility_id=record.facility_id, tax_rate=reported_rate)

    # A changed `arrived_at` counts as a new, late registration, so it changes only with the arrival
    # date.
    if record and is_arrival_time_current(record.arrived_at, stay.reservation):
        stay = replace(stay, arrived_at=record.arrived_at)

    needs_new_key = not record or (record.facility_id, record.year) != (stay.facility_id, stay.year)
    failure = find_unreportable_value(guest)
    if needs_new_key:
        failure = await find_numbering_failure(scope, stay.facility_id, stay.year) or failure
    if failure:
        set_deadline(scope, stay, guest, record)
        mark_failed(guest, failure, will_retry=False)
        if record:
            record.next_attempt_at = None
        return None

    if record and needs_new_key:
        await cancel_record(scope, record)
        record = None
    previous_row = decrypt_row(scope.context.cipher, record) if record else None
    record = record or await build_record(scope, stay, guest)
    record.arrived_at = stay.arrived_at

    row = build_guest_row(scope.context.cipher, stay, guest, record)
    if row != previous_row or was_unreportable(guest):
        queue_row(scope, record, row)
        set_deadline(scope, stay, guest, record)
        mark_pending(guest, was_accepted=record.accepted_at is not None)
        scope.session.add(record)
        await scope.session.flush()
    return record


def has_departed_registered(guest: Guest, reservation: Reservation) -> bool:
    return (
        guest.registration_status is RegistrationStatus.SENT
        and reservation.status is ReservationStatus.CHECKED_OUT
    )


def was_unreportable(guest: Guest) -> bool:
    """Return whether the guest's stored failure was found without a call to the service."""
    return (
        guest.registration_problem not in (None, *INCONCLUSIVE_PROBLEMS)
        and guest.registration_error_code is None
        and not guest.registration_pending
    )


def set_deadline(
    scope: PropertyScope, stay: ReportedStay, guest: Guest, record: GuestRecord | None
) -> None:
    """Set `registration_due_at` from `stay.arrived_at`, or from now if `record` was accepted."""
    start_time = scope.get_current_time() if record and record.accepted_at else stay.arrived_at
    guest.registration_due_at = guest.registration_due_at or start_time + REPORTING_PERIOD


async def build_record(scope: LockedScope, stay: ReportedStay, guest: Guest) -> GuestRecord:
    return GuestRecord(
        property_id=guest.property_id,
        reservation_id=guest.reservation_id,
        guest_id=guest.id,
        facility_id=stay.facility_id,
        year=stay.year,
        serial_number=await allocate_serial_number(scope, stay.facility_id, stay.year),
    )


def queue_row(scope: LockedScope, record: GuestRecord, row: Row) -> None:
    record.encrypted_row = encrypt_row(scope.context.cipher, row)
    record.next_attempt_at = scope.get_current_time()
    record.attempt_count = 0
    record.rejected_at = None


async def cancel_record(scope: LockedScope, record: GuestRecord) -> None:
    """Unlink `record` from its guest and queue its cancellation. `serial_number` stays used."""
    if guest := await find_guest(scope, record):
        guest.is_reported = False
    record.guest_id = None
    record.is_cancelled = True
    record.next_attempt_at = None
    if record.is_possibly_stored:
        row = decrypt_row(scope.context.cipher, record)
        queue_row(scope, record, row | {"status": CANCELLED_STATUS})
    await scope.session.flush()
