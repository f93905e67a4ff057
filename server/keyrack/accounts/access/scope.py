"""The first argument of every function that reads or changes a property."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field, replace
from datetime import date, datetime
from functools import cache
from typing import Self
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, select, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.permissions import PERMISSIONS_BY_ROLE, Permission
from keyrack.core.concurrency import ConcurrencyLimit, hold_slots
from keyrack.core.context import AppContext
from keyrack.core.database import is_lock_timeout
from keyrack.core.dates import get_local_date
from keyrack.core.errors import (
    BusyError,
    ForbiddenError,
    InvalidFieldError,
    NotFoundError,
    UnauthorizedError,
)
from keyrack.core.prepared_queries import execute_prepared
from keyrack.core.tables import PropertyRecord
from keyrack.models.properties import Membership, Property, Role
from keyrack.models.users import DeviceSession

SYSTEM_QUEUE_TIMEOUT_SECONDS = 15
# Built once, because every write runs them.
LOCK_QUERY = (
    select(Property)
    .where(Property.id == bindparam("property_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
ACTOR_QUERY = select(
    select(Membership.role)
    .filter_by(user_id=bindparam("user_id"), property_id=bindparam("property_id"))
    .scalar_subquery(),
    exists().where(DeviceSession.id == bindparam("device_session_id")),
)


class UnknownReferenceError(InvalidFieldError):
    def __init__(self, model: type[PropertyRecord], record_id: UUID | None, field: str) -> None:
        message = f"{model.__name__} {record_id} is not in this property."
        super().__init__(field, "not_found", message)


@cache
def select_by_id[Model: PropertyRecord](model: type[Model]) -> Select[Model]:
    query = select(model).where(model.id == bindparam("record_id"))
    return query.execution_options(populate_existing=True)


async def fetch_record[Model: PropertyRecord](
    session: AsyncSession, model: type[Model], record_id: UUID
) -> Model | None:
    """Unlike `session.get`, always read the stored row."""
    result = await execute_prepared(session, select_by_id(model), {"record_id": record_id})
    return result.scalar_one_or_none()


@dataclass(frozen=True)
class Actor:
    """Who acts in a scope. Without `user_id` it is the system, such as a job or a feed's poll."""

    user_id: UUID | None = None
    device_session_id: UUID | None = None
    role: Role | None = None


SYSTEM_ACTOR = Actor()


@dataclass(frozen=True)
class PropertyChanged:
    """Event: any data of the scope's property has changed."""


@dataclass(frozen=True)
class PropertyScope:
    """One transaction on one property."""

    context: AppContext
    session: AsyncSession
    property: Property
    actor: Actor = SYSTEM_ACTOR
    # The permission that the request's route declares. `lock_property` checks it again.
    route_permission: Permission | None = None
    notifications_suppressed: bool = False

    def suppress_notifications(self) -> Self:
        """Return a scope whose ReservationChanged events notify nobody."""
        return replace(self, notifications_suppressed=True)

    def get_current_time(self) -> datetime:
        return self.context.get_current_time()

    def get_today(self) -> date:
        return get_local_date(self.get_current_time(), self.property.time_zone)

    def has_permission(self, permission: Permission) -> bool:
        return self.actor.role is not None and permission in PERMISSIONS_BY_ROLE[self.actor.role]

    def require_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            raise ForbiddenError(
                f"Permission {permission} on property {self.property.id} is required."
            )

    async def load_referenced_record[Model: PropertyRecord](
        self, model: type[Model], record_id: UUID, *, field: str
    ) -> Model:
        """Load the record that the request field `field` names. It must be this property's."""
        record = await self.session.get(model, record_id)
        if record is None or record.property_id != self.property.id:
            raise UnknownReferenceError(model, record_id, field)
        return record


type DeferredCommand = Callable[[LockedScope], Awaitable[None]]


@dataclass(frozen=True)
class LockedScope(PropertyScope):
    """A scope whose transaction holds the property's lock. Every command takes one."""

    deferred_commands: list[DeferredCommand] = field(default_factory=list)

    def defer_command(self, command: DeferredCommand) -> None:
        """Run `command` once at the end of the `change_property` block, in this transaction."""
        if command not in self.deferred_commands:
            self.deferred_commands.append(command)

    async def reload_record[Model: PropertyRecord](
        self, model: type[Model], record_id: UUID
    ) -> Model:
        """Read a record of the property again, because it can change before the lock is held."""
        record = await fetch_record(self.session, model, record_id)
        if record is None or record.property_id != self.property.id:
            raise NotFoundError(f"{model.__name__} {record_id} was not found.")
        return record

    async def publish_event(self, event: object) -> None:
        """Call the handlers that `main.py` lists for `event`, in order, in this transaction."""
        for handle_event in self.context.event_handlers[type(event)]:
            await handle_event(self, event)


async def lock_property(scope: PropertyScope) -> LockedScope:
    """Serialize the transaction of `scope` with the property's other writes, until it ends.

    There is one lock per property, so no lock order can cause a deadlock.
    """
    result = await execute_prepared(scope.session, LOCK_QUERY, {"property_id": scope.property.id})
    property = result.scalar_one_or_none()
    if property is None:
        raise NotFoundError(f"Property {scope.property.id} was not found.")
    actor = await reload_actor(scope)
    locked_scope = LockedScope(**vars(replace(scope, property=property, actor=actor)))
    if scope.route_permission is not None:
        locked_scope.require_permission(scope.route_permission)
    return locked_scope


async def reload_actor(scope: PropertyScope) -> Actor:
    """Read the actor's role and device session again. Both can end during a wait for the lock."""
    actor = scope.actor
    if actor.user_id is None:
        return actor
    parameters = vars(actor) | {"property_id": scope.property.id}
    result = await execute_prepared(scope.session, ACTOR_QUERY, parameters)
    role, is_signed_in = result.one()
    if actor.device_session_id is not None and not is_signed_in:
        raise UnauthorizedError("The access token has been revoked.")
    if role is None:
        raise NotFoundError(f"Property {scope.property.id} was not found.")
    return replace(actor, role=role)


@asynccontextmanager
async def change_property(scope: PropertyScope) -> AsyncIterator[LockedScope]:
    """Lock the property and publish PropertyChanged for the commands of the block."""
    async with publish_change(await lock_property(scope)) as locked_scope:
        yield locked_scope


@asynccontextmanager
async def publish_change(locked_scope: LockedScope) -> AsyncIterator[LockedScope]:
    """Publish PropertyChanged before the block, and run its deferred commands after it."""
    # Published first, so that a phone learns of the change before it receives any push about it.
    await locked_scope.publish_event(PropertyChanged())
    yield locked_scope
    while locked_scope.deferred_commands:
        run_command = locked_scope.deferred_commands.pop(0)
        await run_command(locked_scope)


@asynccontextmanager
async def change_property_in_new_transaction(scope: PropertyScope) -> AsyncIterator[LockedScope]:
    """Run `change_property` as the actor of `scope`, and commit at the end of the block."""
    async with (
        scope.context.session_factory.begin() as session,
        change_property(replace(scope, session=session)) as locked_scope,
    ):
        yield locked_scope


@asynccontextmanager
async def change_property_as_system(
    context: AppContext, property_id: UUID, *, has_timeout: bool = True
) -> AsyncIterator[LockedScope]:
    """Run `change_property` in a new transaction, which commits at the end of the block.

    Only one such change per property holds a connection. A timeout in their queue or on a lock
    raises BusyError. `has_timeout=False` is for an outcome that cannot be obtained again.
    """
    limit = context.limits.setdefault(
        (SYSTEM_ACTOR, property_id), ConcurrencyLimit(max_running_count=1)
    )
    timeout_seconds = SYSTEM_QUEUE_TIMEOUT_SECONDS if has_timeout else None
    try:
        async with (
            hold_slots([limit], timeout_seconds=timeout_seconds),
            context.session_factory.begin() as session,
        ):
            if not has_timeout:
                await session.execute(text("SET LOCAL lock_timeout = 0"))
            property = await session.get(Property, property_id)
            if property is None:
                raise NotFoundError(f"Property {property_id} was not found.")
            async with change_property(PropertyScope(context, session, property)) as scope:
                yield scope
    except OperationalError as error:
        if is_lock_timeout(error):
            raise BusyError(f"Property {property_id} is locked.") from None
        raise


@asynccontextmanager
async def change_property_in_job(
    context: AppContext, property_id: UUID
) -> AsyncIterator[LockedScope]:
    """Like `change_property_as_system`, but without a wait: a lock raises BusyError at once.

    So does a deleted property. A recurring job leaves it to its next run, and serves the others.
    """
    async with context.session_factory.begin() as session:
        property = await session.get(
            Property, property_id, with_for_update={"key_share": True, "skip_locked": True}
        )
        if property is None:
            raise BusyError(f"Property {property_id} is locked or deleted.")
        async with publish_change(LockedScope(context, session, property)) as scope:
            yield scope
