"""The owner's side of an invite: creating, resending and listing."""

from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.accounts.team.codes import compute_code_digest, generate_invite_code
from keyrack.accounts.team.members import list_members
from keyrack.accounts.team.schemas import InviteResponse, IssuedInvite
from keyrack.core.app_links.links import build_app_link
from keyrack.core.context import AppContext
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.core.mail.delivery import MailFinished
from keyrack.core.mail.outbox import queue_mail
from keyrack.core.mail.rendering import render_mail
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit
from keyrack.models.properties import Invite, Role
from keyrack.models.users import User

INVITE_LIFETIME = timedelta(days=7)
MAX_TEAM_SIZE = 100

INVITES_PER_INVITER = RateLimit("invites_per_inviter", 30, timedelta(hours=1))
INVITES_PER_RECIPIENT = RateLimit("invites_per_recipient", 10, timedelta(hours=1))


class TeamLimitError(ApiError):
    code = "team_limit_reached"


def build_invite_response(invite: Invite, now: datetime) -> InviteResponse:
    return InviteResponse(
        id=invite.id,
        email=invite.email,
        role=invite.role,
        expires_at=invite.expires_at,
        expired=invite.expires_at <= now,
        is_undeliverable=invite.is_undeliverable,
    )


async def list_invites(scope: PropertyScope) -> list[InviteResponse]:
    now = scope.get_current_time()
    return [build_invite_response(invite, now) for invite in await load_invites(scope)]


async def load_invites(scope: PropertyScope) -> list[Invite]:
    query = select(Invite).where(Invite.property_id == scope.property.id).order_by(Invite.email)
    return list(await scope.session.scalars(query))


async def create_invite(scope: LockedScope, inviter: User, email: str, role: Role) -> IssuedInvite:
    member_emails = {member.email for member in await list_members(scope)}
    if email in member_emails:
        raise InvalidFieldError("email", "member_exists", "A member already has this email.")

    invites_by_email = {invite.email: invite for invite in await load_invites(scope)}
    invite = invites_by_email.get(email)
    if invite is None:
        if len(member_emails) + len(invites_by_email) >= MAX_TEAM_SIZE:
            raise TeamLimitError(f"A property has at most {MAX_TEAM_SIZE} members and invites.")
        invite = Invite(property_id=scope.property.id, email=email)
    invite.role = role
    return await issue_invite(scope, inviter, invite)


async def issue_invite(scope: LockedScope, inviter: User, invite: Invite) -> IssuedInvite:
    """Store `invite` with a new code, which invalidates its previous one, and mail the code."""
    context, session = scope.context, scope.session
    await enforce_rate_limit(context, INVITES_PER_INVITER, str(inviter.id))
    await enforce_rate_limit(context, INVITES_PER_RECIPIENT, invite.email)

    now = scope.get_current_time()
    invite_code = generate_invite_code()
    invite.code_digest = compute_code_digest(context.cipher, invite_code)
    invite.inviter_id = inviter.id
    invite.expires_at = now + INVITE_LIFETIME
    session.add(invite)
    await session.flush()

    recipient = await session.scalar(select(User).where(User.email == invite.email))
    language = (recipient or inviter).language
    invite_url = build_app_link(context.settings, "invites", invite_code, language)
    content = render_mail(
        f"invite_{invite.role}",
        language,
        property_name=scope.property.name,
        inviter_name=inviter.display_name,
        invite_url=invite_url,
        invite_code=invite_code,
        lifetime_days=INVITE_LIFETIME.days,
    )
    invite.mail_id = queue_mail(context, session, invite.email, content)
    invite.is_undeliverable = False
    return IssuedInvite(
        **build_invite_response(invite, now).model_dump(),
        invite_code=invite_code,
        invite_url=invite_url,
    )


async def record_invite_outcome(
    _context: AppContext, session: AsyncSession, event: MailFinished
) -> None:
    if not event.is_sent:
        statement = update(Invite).filter_by(mail_id=event.mail_id)
        await session.execute(statement.values(is_undeliverable=True))
