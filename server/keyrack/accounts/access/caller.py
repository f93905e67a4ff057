"""The signed-in user of a request, and the only way from a route to a property's data."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from dataclasses import dataclass, field, replace
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import (
    Actor,
    LockedScope,
    PropertyScope,
    change_property,
    fetch_record,
)
from keyrack.accounts.access.tokens import decode_access_token
from keyrack.core.context import AppContext
from keyrack.core.errors import NotFoundError, UnauthorizedError
from keyrack.core.prepared_queries import execute_prepared
from keyrack.core.tables import PropertyRecord
from keyrack.models.properties import Membership, Property
from keyrack.models.users import DeviceSession, User

# Built once, because every request runs it.
CALLER_QUERY = (
    select(User, Membership.role, Property)
    .join_from(DeviceSession, User)
    .outerjoin(Membership)
    .outerjoin(Property)
    .where(DeviceSession.id == bindparam("device_session_id"))
    .order_by(Property.created_at, Property.name)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class Caller:
    context: AppContext
    session: AsyncSession
    user: User
    device_session_id: UUID
    # One scope for each property that `user` is a member of, oldest property first.
    scopes: dict[UUID, PropertyScope]
    # The scopes that PropertyAccess has granted during this request.
    granted_scopes: list[PropertyScope] = field(default_factory=list)


async def load_caller(context: AppContext, session: AsyncSession, access_token: str) -> Caller:
    return await load_device_caller(context, session, decode_access_token(context, access_token))


async def lock_account(caller: Caller) -> Caller:
    """Serialize the transaction with the user's sign-ins and account changes; reload `caller`.

    To prevent a deadlock, a transaction takes this lock before any property's lock.
    """
    await caller.session.execute(
        select(User.id).where(User.id == caller.user.id).with_for_update(key_share=True)
    )
    return await load_device_caller(caller.context, caller.session, caller.device_session_id)


async def load_device_caller(
    context: AppContext, session: AsyncSession, device_session_id: UUID
) -> Caller:
    result = await execute_prepared(session, CALLER_QUERY, {"device_session_id": device_session_id})
    rows = result.all()
    if not rows:
        raise UnauthorizedError("The access token has been revoked.")
    scopes = {
        property.id: PropertyScope(
            context, session, property, Actor(user.id, device_session_id, role)
        )
        for user, role, property in rows
        if property is not None
    }
    return Caller(context, session, rows[0].User, device_session_id, scopes)


@dataclass(frozen=True)
class PropertyAccess:
    """Grants the scopes in which `caller` has `permission`.

    A property that `caller` is no member of, or a record of one, raises NotFoundError, so that ids
    reveal nothing.
    """

    caller: Caller
    permission: Permission

    def get_scope(self, property_id: UUID) -> PropertyScope:
        if property_id not in self.caller.scopes:
            raise NotFoundError(f"Property {property_id} was not found.")
        scope = replace(self.caller.scopes[property_id], route_permission=self.permission)
        scope.require_permission(self.permission)
        self.caller.granted_scopes.append(scope)
        return scope

    async def load_record[Model: PropertyRecord](
        self, model: type[Model], record_id: UUID
    ) -> tuple[PropertyScope, Model]:
        record = await fetch_record(self.caller.session, model, record_id)
        if record is None or record.property_id not in self.caller.scopes:
            raise NotFoundError(f"{model.__name__} {record_id} was not found.")
        return self.get_scope(record.property_id), record

    def change_property(self, property_id: UUID) -> AbstractAsyncContextManager[LockedScope]:
        return change_property(self.get_scope(property_id))

    @asynccontextmanager
    async def change_record[Model: PropertyRecord](
        self, model: type[Model], record_id: UUID
    ) -> AsyncIterator[tuple[LockedScope, Model]]:
        """Run `change_property` on the record's property, and load the record under its lock."""
        async with self.change_property(await self.find_property_id(model, record_id)) as scope:
            yield scope, await scope.reload_record(model, record_id)

    async def find_property_id(self, model: type[PropertyRecord], record_id: UUID) -> UUID:
        """A caller with one property needs no query, because `reload_record` checks the record."""
        scopes = list(self.caller.scopes.values())
        if len(scopes) == 1 and scopes[0].has_permission(self.permission):
            return scopes[0].property.id
        query = select(model.property_id).where(model.id == record_id)
        property_id = await self.caller.session.scalar(query)
        if property_id is None or property_id not in self.caller.scopes:
            raise NotFoundError(f"{model.__name__} {record_id} was not found.")
        return property_id

    @asynccontextmanager
    async def preview_record_change[Model: PropertyRecord](
        self, model: type[Model], record_id: UUID
    ) -> AsyncIterator[tuple[LockedScope, Model]]:
        """Run `change_record`, and roll back its writes and events at the end of the block."""
        async with self.caller.session.begin_nested() as savepoint:
            async with self.change_record(model, record_id) as scope_and_record:
                yield scope_and_record
            await savepoint.rollback()
