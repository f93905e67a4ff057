"""Facilities and their serial numbers."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import CompoundSelect, exists, func, select, union

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.database import Bound
from keyrack.core.errors import InvalidFieldError
from keyrack.integrations.eturizem.protocol.problems import Failure
from keyrack.integrations.eturizem.restores import (
    RESTORE_FAILURE,
    confirm_facility,
    is_awaiting_confirmation,
)
from keyrack.models.guests import RegistrationProblem
from keyrack.models.properties import Membership
from keyrack.models.registration import (
    GuestRecord,
    RegistrationAccount,
    SerialCounter,
    UnitFacility,
)


def select_facility_ids(property_ids: Collection[Bound[UUID]]) -> CompoundSelect[int]:
    return union(
        select(RegistrationAccount.facility_id).where(
            RegistrationAccount.property_id.in_(property_ids)
        ),
        select(UnitFacility.facility_id).where(UnitFacility.property_id.in_(property_ids)),
    )


async def require_own_facility(scope: PropertyScope, facility_id: int) -> None:
    facility_ids = await scope.session.scalars(select_facility_ids([scope.property.id]))
    if facility_id not in facility_ids.all():
        raise InvalidFieldError(
            "facilityId", "not_found", f"Facility {facility_id} is not in this property."
        )


async def load_unit_facility_ids(scope: PropertyScope) -> dict[UUID, int]:
    rows = await scope.session.scalars(
        select(UnitFacility).where(UnitFacility.property_id == scope.property.id)
    )
    return {row.unit_id: row.facility_id for row in rows}


async def load_counter(scope: LockedScope, facility_id: int, year: int) -> SerialCounter:
    key = {"property_id": scope.property.id, "facility_id": facility_id, "year": year}
    counter = await scope.session.get(SerialCounter, key)
    if counter is None:
        counter = SerialCounter(**key, next_serial_number=1)
        scope.session.add(counter)
    return counter


async def has_counter(scope: PropertyScope, facility_id: int, *, last_year: int) -> bool:
    condition = exists().where(
        SerialCounter.property_id == scope.property.id,
        SerialCounter.facility_id == facility_id,
        SerialCounter.year <= last_year,
    )
    return bool(await scope.session.scalar(select(condition)))


async def find_numbering_failure(
    scope: PropertyScope, facility_id: int, year: int
) -> Failure | None:
    """Fail after a restore, and in a `year` before the first SerialCounter."""
    if await is_awaiting_confirmation(scope):
        return RESTORE_FAILURE
    if year >= scope.get_today().year or await has_counter(scope, facility_id, last_year=year):
        return None
    message = f"Facility {facility_id} was set up or restored after {year}."
    return Failure(RegistrationProblem.SERIAL_NUMBER_UNKNOWN, message)


async def allocate_serial_number(scope: LockedScope, facility_id: int, year: int) -> int:
    counter = await load_counter(scope, facility_id, year)
    serial_number = counter.next_serial_number
    counter.next_serial_number += 1
    return serial_number


async def configure_facility(
    scope: LockedScope, facility_id: int, next_serial_number: int | None
) -> None:
    """Without `next_serial_number`, a new facility starts at 1 and a known one is unchanged."""
    await check_facility_is_unshared(scope, facility_id)
    year = scope.get_today().year
    if next_serial_number or not await has_counter(scope, facility_id, last_year=year):
        await confirm_facility(scope, facility_id)
    counter = await load_counter(scope, facility_id, year)
    if next_serial_number is None:
        return
    last_used_number = await scope.session.scalar(
        select(func.max(GuestRecord.serial_number)).where(
            GuestRecord.property_id == scope.property.id,
            GuestRecord.year == year,
            GuestRecord.facility_id == facility_id,
        )
    )
    if last_used_number and next_serial_number <= last_used_number:
        raise InvalidFieldError(
            "nextSerialNumber",
            "serial_number_used",
            f"nextSerialNumber must be greater than {last_used_number}.",
        )
    counter.next_serial_number = next_serial_number


async def check_facility_is_unshared(scope: PropertyScope, facility_id: int) -> None:
    """Refuse a `facility_id` of another property, which would reuse its serial numbers."""
    other_property_ids = await scope.session.scalars(
        select(Membership.property_id).where(
            Membership.user_id == scope.actor.user_id, Membership.property_id != scope.property.id
        )
    )
    used_ids = await scope.session.scalars(select_facility_ids(other_property_ids.all()))
    if facility_id in used_ids.all():
        raise InvalidFieldError(
            "facilityId", "facility_in_use", f"Another property has facilityId {facility_id}."
        )
