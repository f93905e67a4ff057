from uuid import UUID

from sqlalchemy import delete, select

from keyrack.access.scope import PropertyScope
from keyrack.auth.models import User
from keyrack.core.errors import ApiError, NotFoundError
from keyrack.properties.models import Membership, Role
from keyrack.team.models import Invite
from keyrack.team.schemas import MemberResponse

MEMBERS = select(Membership.user_id, User.display_name, User.email, Membership.role).join(User)


class LastOwnerError(ApiError):
    code = "last_owner"


async def list_members(scope: PropertyScope) -> list[MemberResponse]:
    rows = await scope.session.execute(
        MEMBERS.where(Membership.property_id == scope.property.id).order_by(
            Membership.role != Role.OWNER, User.display_name, User.email
        )
    )
    return [MemberResponse.model_validate(row) for row in rows]


async def change_role(scope: PropertyScope, user_id: UUID, role: Role) -> MemberResponse:
    membership = await lock_membership(scope, user_id)
    if membership.role is Role.OWNER and role is not Role.OWNER:
        await release_ownership(scope, user_id)
    membership.role = role
    rows = await scope.session.execute(
        MEMBERS.where(Membership.property_id == scope.property.id, Membership.user_id == user_id)
    )
    return MemberResponse.model_validate(rows.one())


async def remove_member(scope: PropertyScope, user_id: UUID) -> None:
    if user_id != scope.get_user_id():
        scope.require_owner()
    membership = await lock_membership(scope, user_id)
    if membership.role is Role.OWNER:
        await release_ownership(scope, user_id)
    await scope.session.delete(membership)


async def lock_membership(scope: PropertyScope, user_id: UUID) -> Membership:
    await scope.lock_property()
    membership = await scope.session.get(Membership, (user_id, scope.property.id))
    if membership is None:
        raise NotFoundError(f"User {user_id} is not a member of property {scope.property.id}.")
    return membership


async def release_ownership(scope: PropertyScope, user_id: UUID) -> None:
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
