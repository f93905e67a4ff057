"""The one dependency through which routes authenticate a user and reach a property's data."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.access.scope import Actor, PropertyScope
from keyrack.auth.models import DeviceSession, User
from keyrack.auth.tokens import decode_access_token
from keyrack.core.context import AppContext, RequestContext, RequestSession
from keyrack.core.errors import NotFoundError, UnauthorizedError
from keyrack.core.models import PropertyRecord
from keyrack.properties.models import Membership, Property

USER_WITH_MEMBERSHIPS = (
    select(User, Membership.role, Property)
    .join_from(DeviceSession, User)
    .outerjoin(Membership)
    .outerjoin(Property)
    .where(DeviceSession.id == bindparam("device_session_id"))
    .order_by(Property.created_at, Property.name)
)


@dataclass(frozen=True)
class Access:
    """The signed-in user, with a scope for each property that they are a member of.

    Another property, or a record of one, is reported as not found, so that ids reveal nothing.
    """

    context: AppContext
    session: AsyncSession
    user: User
    device_session_id: UUID
    scopes: dict[UUID, PropertyScope]

    def get_member_scope(self, property_id: UUID) -> PropertyScope:
        if property_id not in self.scopes:
            raise NotFoundError(f"Property {property_id} was not found.")
        return self.scopes[property_id]

    def get_owner_scope(self, property_id: UUID) -> PropertyScope:
        scope = self.get_member_scope(property_id)
        scope.require_owner()
        return scope

    async def load_record[Model: PropertyRecord](
        self, model: type[Model], record_id: UUID
    ) -> tuple[PropertyScope, Model]:
        record = await self.session.get(model, record_id, populate_existing=True)
        if record is None or record.property_id not in self.scopes:
            raise NotFoundError(f"{model.__name__} {record_id} was not found.")
        return self.scopes[record.property_id], record

    async def lock_record[Model: PropertyRecord](
        self, model: type[Model], record_id: UUID
    ) -> tuple[PropertyScope, Model]:
        """Lock the record's property, and return the record as it is once the lock is held."""
        property_id = await self.session.scalar(
            select(model.property_id).where(model.id == record_id)
        )
        if property_id is None or property_id not in self.scopes:
            raise NotFoundError(f"{model.__name__} {record_id} was not found.")
        await self.scopes[property_id].lock_property()
        return await self.load_record(model, record_id)


async def load_access(context: AppContext, session: AsyncSession, access_token: str) -> Access:
    device_session_id = decode_access_token(context, access_token)
    result = await session.execute(USER_WITH_MEMBERSHIPS, {"device_session_id": device_session_id})
    rows = result.all()
    if not rows:
        raise UnauthorizedError("The access token has been revoked.")
    scopes = {
        property.id: PropertyScope(context, session, property, Actor(user, role, device_session_id))
        for user, role, property in rows
        if property is not None
    }
    return Access(context, session, rows[0].User, device_session_id, scopes)


async def authenticate_request(
    context: RequestContext,
    session: RequestSession,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> Access:
    if bearer is None:
        raise UnauthorizedError("The Authorization header must carry a bearer token.")
    return await load_access(context, session, bearer.credentials)


RequestAccess = Annotated[Access, Depends(authenticate_request)]
