from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from keyrack.accounts.access.caller import lock_account
from keyrack.accounts.properties.responses import PropertyResponse
from keyrack.accounts.team import acceptance, invites, members
from keyrack.accounts.team.schemas import (
    InvitePreview,
    InviteResponse,
    IssuedInvite,
    MemberResponse,
)
from keyrack.api.common.access import PUBLIC, CanLeaveProperty, CanManageTeam, SignedInCaller
from keyrack.api.common.dependencies import (
    ClientAddress,
    PropertyId,
    RecordId,
    RequestContext,
    RequestSession,
)
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.core.fields import Email, OneTimeCode
from keyrack.core.schemas import Schema
from keyrack.models.properties import Invite, Role

router = APIRouter(prefix="/team", tags=["team"], route_class=IdempotentRoute)

UserId = Annotated[UUID, Path(alias="userId")]


class InviteCreate(Schema):
    property_id: UUID
    email: Email
    role: Role


class InviteCodeRequest(Schema):
    invite_code: OneTimeCode


class MemberUpdate(Schema):
    role: Role


class ReceivedInviteStatus(Schema):
    has_pending_invite: bool


class TeamResponse(Schema):
    members: list[MemberResponse]
    invites: list[InviteResponse]


@router.get("")
async def get_team(property_id: PropertyId, access: CanManageTeam) -> TeamResponse:
    """List the members, owners first, and the invites that have not been accepted."""
    scope = access.get_scope(property_id)
    return TeamResponse(
        members=await members.list_members(scope), invites=await invites.list_invites(scope)
    )


@router.post("/invites", status_code=201, dependencies=[RUN_ONCE])
async def create_invite(body: InviteCreate, access: CanManageTeam) -> IssuedInvite:
    """Mail an invite. It replaces the property's pending invite to the same `email`."""
    async with access.change_property(body.property_id) as scope:
        return await invites.create_invite(scope, access.caller.user, body.email, body.role)


@router.get("/invites/received")
async def get_received_invite_status(caller: SignedInCaller) -> ReceivedInviteStatus:
    """Report whether the caller's e-mail is invited. E-mails are unverified, so not by whom."""
    is_invited = await acceptance.has_pending_invite(
        caller.context, caller.session, caller.user.email
    )
    return ReceivedInviteStatus(has_pending_invite=is_invited)


@router.post("/invites/preview", dependencies=[PUBLIC])
async def preview_invite(
    body: InviteCodeRequest,
    context: RequestContext,
    session: RequestSession,
    address: ClientAddress,
) -> InvitePreview:
    """Describe an invite without using it."""
    invite = await acceptance.verify_invite_code(context, session, body.invite_code, address)
    return await acceptance.build_invite_preview(session, invite)


@router.post("/invites/accept", dependencies=[RUN_ONCE])
async def accept_invite(
    body: InviteCodeRequest, caller: SignedInCaller, address: ClientAddress
) -> PropertyResponse:
    """Join the invite's property with the invite's role."""
    caller = await lock_account(caller)
    context, session = caller.context, caller.session
    invite = await acceptance.verify_invite_code(context, session, body.invite_code, address)
    return await acceptance.accept_invite(context, session, caller.user, invite)


@router.post("/invites/{id}/resend", dependencies=[RUN_ONCE])
async def resend_invite(invite_id: RecordId, access: CanManageTeam) -> IssuedInvite:
    """Mail a new code with a new expiry. The previous code stops working."""
    async with access.change_record(Invite, invite_id) as (scope, invite):
        return await invites.issue_invite(scope, access.caller.user, invite)


@router.delete("/invites/{id}", status_code=204, dependencies=[RUN_ONCE])
async def revoke_invite(invite_id: RecordId, access: CanManageTeam) -> None:
    async with access.change_record(Invite, invite_id) as (scope, invite):
        await scope.session.delete(invite)


@router.put("/members/{userId}", dependencies=[RUN_ONCE])
async def update_member(
    user_id: UserId, property_id: PropertyId, body: MemberUpdate, access: CanManageTeam
) -> MemberResponse:
    """Change a member's role. Demoting the last owner is refused with `last_owner`."""
    async with access.change_property(property_id) as scope:
        return await members.change_role(scope, user_id, body.role)


@router.delete("/members/{userId}", status_code=204, dependencies=[RUN_ONCE])
async def remove_member(user_id: UserId, property_id: PropertyId, access: CanLeaveProperty) -> None:
    """An owner removes any member, and staff only themselves. The last owner cannot leave."""
    async with access.change_property(property_id) as scope:
        await members.remove_member(scope, user_id)
