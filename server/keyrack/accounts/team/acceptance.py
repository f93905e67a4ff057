"""The invited person's side of an invite. Its code alone grants access, under any e-mail."""

from dataclasses import replace
from datetime import timedelta

from sqlalchemy import delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import Actor, LockedScope, PropertyScope, change_property
from keyrack.accounts.properties.creation import check_property_limit
from keyrack.accounts.properties.responses import PropertyResponse, build_property_response
from keyrack.accounts.team.codes import compute_code_digest
from keyrack.accounts.team.schemas import InvitePreview
from keyrack.core.context import AppContext
from keyrack.core.errors import ApiError
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit
from keyrack.models.properties import Invite, Membership, Property
from keyrack.models.users import User

INVITE_CODES_PER_ADDRESS = RateLimit("invite_codes_per_address", 60, timedelta(minutes=15))


class AlreadyMemberError(ApiError):
    code = "already_member"


class InvalidInviteCodeError(ApiError):
    code = "invalid_invite_code"

    def __init__(self) -> None:
        super().__init__("inviteCode is unknown, used, revoked or expired.")


async def verify_invite_code(
    context: AppContext, session: AsyncSession, invite_code: str, client_address: str
) -> Invite:
    await enforce_rate_limit(context, INVITE_CODES_PER_ADDRESS, client_address)
    invite = await session.scalar(
        select(Invite).where(
            Invite.code_digest == compute_code_digest(context.cipher, invite_code),
            Invite.expires_at > context.get_current_time(),
        )
    )
    if invite is None:
        raise InvalidInviteCodeError
    return invite


async def build_invite_preview(session: AsyncSession, invite: Invite) -> InvitePreview:
    property = await session.get_one(Property, invite.property_id)
    inviter = await session.get_one(User, invite.inviter_id)
    return InvitePreview(
        property_id=property.id,
        property_name=property.name,
        inviter_name=inviter.display_name,
        email=invite.email,
        role=invite.role,
    )


async def has_pending_invite(context: AppContext, session: AsyncSession, email: str) -> bool:
    query = select(Invite.id).where(
        Invite.email == email, Invite.expires_at > context.get_current_time()
    )
    return await session.scalar(query.limit(1)) is not None


async def accept_invite(
    context: AppContext, session: AsyncSession, user: User, invite: Invite
) -> PropertyResponse:
    property = await session.get_one(Property, invite.property_id)
    async with change_property(PropertyScope(context, session, property)) as scope:
        await add_invited_member(scope, user, invite)
    return build_property_response(replace(scope, actor=Actor(user.id, role=invite.role)))


async def add_invited_member(scope: LockedScope, user: User, invite: Invite) -> None:
    query = select(Membership.property_id).where(Membership.user_id == user.id)
    property_ids = set(await scope.session.scalars(query))
    if invite.property_id in property_ids:
        raise AlreadyMemberError(f"The user is already a member of property {invite.property_id}.")
    check_property_limit(len(property_ids))

    # An invite to `user.email` is obsolete too.
    deleted_digests = await scope.session.scalars(
        delete(Invite)
        .where(Invite.property_id == invite.property_id)
        .where(or_(Invite.id == invite.id, Invite.email == user.email))
        .returning(Invite.code_digest)
    )
    # `invite` can be used, revoked or resent while this transaction waits for the lock.
    if invite.code_digest not in deleted_digests.all():
        raise InvalidInviteCodeError
    scope.session.add(Membership(user_id=user.id, property_id=invite.property_id, role=invite.role))
