"""Stops a restored database from reusing the serial numbers that were sent after its backup."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    and_,
    delete,
    exists,
    func,
    insert,
    or_,
    select,
    tuple_,
    update,
)

from keyrack.accounts.access.scope import LockedScope, PropertyScope, change_property_in_job
from keyrack.core.context import AppContext
from keyrack.core.errors import BusyError
from keyrack.integrations.eturizem.accounts import load_account, stop_account
from keyrack.integrations.eturizem.protocol.problems import Failure
from keyrack.models.guests import RegistrationProblem
from keyrack.models.properties import Property
from keyrack.models.registration import (
    HAS_ORIGINAL_STAMP,
    RegistrationAccount,
    SerialConfirmation,
    SerialCounter,
    UnitFacility,
)

RESTORE_FAILURE = Failure(
    RegistrationProblem.DATABASE_RESTORED,
    "The database may have been restored, and nextSerialNumber has not been confirmed since.",
)
# A database that no server has used for longer cannot be told from a restored copy.
MAX_DOWNTIME = timedelta(minutes=30)
IS_VALID_CONFIRMATION = and_(
    HAS_ORIGINAL_STAMP, SerialConfirmation.renewed_at > func.now() - MAX_DOWNTIME
)


def match_confirmed(
    property_id: SQLColumnExpression[UUID] | UUID, facility_id: SQLColumnExpression[int] | int
) -> ColumnElement[bool]:
    return (
        exists()
        .where(
            SerialConfirmation.property_id == property_id,
            SerialConfirmation.facility_id == facility_id,
            IS_VALID_CONFIRMATION,
        )
        .correlate_except(SerialConfirmation)
    )


# Matches a RegistrationAccount of which any facility has no valid SerialConfirmation.
AWAITS_CONFIRMATION = or_(
    ~match_confirmed(RegistrationAccount.property_id, RegistrationAccount.facility_id),
    exists().where(
        UnitFacility.property_id == RegistrationAccount.property_id,
        ~match_confirmed(UnitFacility.property_id, UnitFacility.facility_id),
    ),
)


async def is_awaiting_confirmation(scope: PropertyScope) -> bool:
    query = select(RegistrationAccount.property_id).where(
        RegistrationAccount.property_id == scope.property.id, AWAITS_CONFIRMATION
    )
    return await scope.session.scalar(query) is not None


async def is_facility_confirmed(scope: PropertyScope, facility_id: int) -> bool:
    return bool(await scope.session.scalar(select(match_confirmed(scope.property.id, facility_id))))


async def confirm_facility(scope: LockedScope, facility_id: int) -> None:
    """Record that this year's SerialCounter is right. Those of earlier years remain unknown."""
    if await is_facility_confirmed(scope, facility_id):
        return
    key = {"property_id": scope.property.id, "facility_id": facility_id}
    await scope.session.execute(
        delete(SerialCounter).filter_by(**key).where(SerialCounter.year < scope.get_today().year)
    )
    await scope.session.execute(delete(SerialConfirmation).filter_by(**key))
    await scope.session.execute(insert(SerialConfirmation).values(key))


async def renew_confirmations(context: AppContext) -> None:
    key_columns = (SerialConfirmation.property_id, SerialConfirmation.facility_id)
    # Waiting for a row could deadlock with a request that deletes several.
    keys = select(*key_columns).where(IS_VALID_CONFIRMATION).with_for_update(skip_locked=True)
    async with context.session_factory.begin() as session:
        await session.execute(
            update(SerialConfirmation)
            .where(tuple_(*key_columns).in_(keys))
            .values(renewed_at=func.now())
        )


async def stop_restored_accounts(context: AppContext) -> None:
    """Notify the owners once. Sending does not depend on this job: it checks for itself."""
    query = (
        select(RegistrationAccount.property_id)
        .join(Property)
        .where(
            Property.registration_enabled,
            RegistrationAccount.stop_problem.is_(None),
            AWAITS_CONFIRMATION,
        )
    )
    async with context.session_factory.begin() as session:
        property_ids = (await session.scalars(query)).all()
    for property_id in property_ids:
        with suppress(BusyError):
            async with change_property_in_job(context, property_id) as scope:
                if await is_awaiting_confirmation(scope):
                    await stop_account(scope, await load_account(scope), RESTORE_FAILURE.problem)
