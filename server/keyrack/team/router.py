from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import PropertyId, RecordId
from keyrack.core.context import RequestContext, RequestSession
from keyrack.idempotency.dependency import RequestIdempotency
from keyrack.properties.schemas import PropertyResponse
from keyrack.rate_limits.service import ClientAddress
from keyrack.team import acceptance, invites, members
from keyrack.team.models import Invite
from keyrack.team.schemas import (
    InviteCodeRequest,
    InviteCreate,
    InvitePreview,
    IssuedInvite,
    MemberResponse,
    MemberUpdate,
    ReceivedInviteStatus,
    TeamResponse,
)

router = APIRouter(prefix="/team", tags=["team"])

UserId = Annotated[UUID, Path(alias="userId")]


@router.get("")
async def get_team(property_id: PropertyId, access: RequestAccess) -> TeamResponse:
    """List the members, owners first, and the invites that have not been accepted."""
    scope = access.get_owner_scope(property_id)
    return TeamResponse(
        members=await members.list_members(scope), invites=await invites.list_invites(scope)
    )


@router.post("/invites", status_code=201)
async def create_invite(
    body: InviteCreate, access: RequestAccess, idempotency: RequestIdempotency
) -> IssuedInvite:
    """Mail an invite. It replaces the property's pending invite to the same `email`."""
    scope = access.get_owner_scope(body.property_id)
    return await idempotency.run_once(
        body, IssuedInvite, lambda: invites.create_invite(scope, access.user, body)
    )


@router.get("/invites/received")
async def get_received_invite_status(access: RequestAccess) -> ReceivedInviteStatus:
    """Report whether the caller's e-mail is invited. E-mails are unverified, so not by whom."""
    is_invited = await acceptance.has_pending_invite(
        access.context, access.session, access.user.email
    )
    return ReceivedInviteStatus(has_pending_invite=is_invited)


@router.post("/invites/preview")
async def preview_invite(
    body: InviteCodeRequest,
    context: RequestContext,
    session: RequestSession,
    address: ClientAddress,
) -> InvitePreview:
    """Describe an invite without using it."""
    invite = await acceptance.verify_invite_code(context, session, body.invite_code, address)
    return await acceptance.build_invite_preview(session, invite)


@router.post("/invites/accept")
async def accept_invite(
    body: InviteCodeRequest,
    access: RequestAccess,
    idempotency: RequestIdempotency,
    address: ClientAddress,
) -> PropertyResponse:
    """Join the invite's property with the invite's role."""
    context, session = access.context, access.session

    async def join_property() -> PropertyResponse:
        invite = await acceptance.verify_invite_code(context, session, body.invite_code, address)
        return await acceptance.accept_invite(context, session, access.user, invite)

    return await idempotency.run_once(body, PropertyResponse, join_property)


@router.post("/invites/{id}/resend")
async def resend_invite(invite_id: RecordId, access: RequestAccess) -> IssuedInvite:
    """Mail a new code with a new expiry. The previous code stops working."""
    scope, invite = await access.lock_record(Invite, invite_id)
    scope.require_owner()
    return await invites.issue_invite(scope, access.user, invite)


@router.delete("/invites/{id}", status_code=204)
async def revoke_invite(invite_id: RecordId, access: RequestAccess) -> None:
    scope, invite = await access.lock_record(Invite, invite_id)
    scope.require_owner()
    await scope.session.delete(invite)


@router.put("/members/{userId}")
async def update_member(
    user_id: UserId, property_id: PropertyId, body: MemberUpdate, access: RequestAccess
) -> MemberResponse:
    """Change a member's role. Demoting the last owner is refused with `last_owner`."""
    return await members.change_role(access.get_owner_scope(property_id), user_id, body.role)


@router.delete("/members/{userId}", status_code=204)
async def remove_member(user_id: UserId, property_id: PropertyId, access: RequestAccess) -> None:
    """An owner removes any member, and staff only themselves. The last owner cannot leave."""
    await members.remove_member(access.get_member_scope(property_id), user_id)
