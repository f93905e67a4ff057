"""A property's members and their roles."""

from uuid import UUID

from sqlalchemy import delete, func, select

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.accounts.properties.host_profile import release_reply_address
from keyrack.accounts.team.schemas import MemberResponse
from keyrack.core.errors import ApiError, NotFoundError
from keyrack.models.properties import Invite, Membership, Role
from keyrack.models.users import User


class LastOwnerError(ApiError):
    code = "last_owner"


async def list_members(scope: PropertyScope) -> list[MemberResponse]:
    is_owner = Membership.role == Role.OWNER
    is_last_owner = is_owner & (func.count().filter(is_owner).over() == 1)
    rows = await scope.session.execute(
        select(
            Membership.user_id,
            User.display_name,
            User.email,
            Membership.role,
            is_last_owner.label("last_owner"),
        )
        .join(User)
        .where(Membership.property_id == scope.property.id)
        .order_by(is_owner.desc(), User.display_name, User.email)
    )
    return [MemberResponse.model_validate(row) for row in rows]


async def change_role(scope: LockedScope, user_id: UUID, role: Role) -> MemberResponse:
    membership = await load_membership(scope, user_id)
    if membership.role is Role.OWNER and role is not Role.OWNER:
        await release_ownership(scope, user_id)
    membership.role = role
    return next(member for member in await list_members(scope) if member.user_id == user_id)


async def remove_member(scope: LockedScope, user_id: UUID) -> None:
    if user_id != scope.actor.user_id:
        scope.require_permission(Permission.MANAGE_TEAM)
    membership = await load_membership(scope, user_id)
    if membership.role is Role.OWNER:
        await release_ownership(scope, user_id)
    await scope.session.delete(membership)


async def load_membership(scope: LockedScope, user_id: UUID) -> Membership:
    membership = await scope.session.get(Membership, (user_id, scope.property.id))
    if membership is None:
        raise NotFoundError(f"User {user_id} is not a member of property {scope.property.id}.")
    return membership


async def release_ownership(scope: LockedScope, user_id: UUID) -> None:
    """Require another owner, and revoke the invites whose codes `user_id` has seen."""
    other_owner_id = await scope.session.scalar(
        select(Membership.user_id).where(
            Membership.property_id == scope.property.id,
            Membership.role == Role.OWNER,
            Membership.user_id != user_id,
        )
    )
    if other_owner_id is None:
        raise LastOwnerError(f"User {user_id} is the last owner of property {scope.property.id}.")
    await scope.session.execute(
        delete(Invite).where(Invite.property_id == scope.property.id, Invite.inviter_id == user_id)
    )
    await release_reply_address(scope, user_id)
