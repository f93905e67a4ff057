"""Verification of the address that guests reply to. Sign-up is open, so it must be proven."""

from datetime import timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.accounts.properties.host_profile import load_host_profile
from keyrack.accounts.users.mailed_codes import (
    CODE_LIFETIME_MINUTES,
    compute_code_digest,
    generate_code,
)
from keyrack.core.context import AppContext
from keyrack.core.errors import InvalidFieldError
from keyrack.core.mail.delivery import MailFinished
from keyrack.core.mail.outbox import queue_mail
from keyrack.core.mail.rendering import render_mail
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit
from keyrack.messaging.broadcasts import PropertyBroadcast, send_broadcast
from keyrack.models.guest_messages import ReplyAddressChange
from keyrack.models.users import User

CODES_PER_USER = RateLimit("reply_address_codes_per_user", 5, timedelta(hours=1))
CODES_PER_RECIPIENT = RateLimit("reply_address_codes_per_recipient", 5, timedelta(hours=1))
ATTEMPTS_PER_ADDRESS = RateLimit("reply_address_attempts_per_address", 10, timedelta(hours=1))


async def find_pending_change(scope: PropertyScope) -> ReplyAddressChange | None:
    change = await scope.session.get(ReplyAddressChange, scope.property.id)
    return change if change and change.expires_at > scope.get_current_time() else None


async def send_reply_address_code(scope: LockedScope, user: User, address: str) -> None:
    """The code replaces the property's previous one. The mail holds no text that a user typed."""
    context = scope.context
    if not address.isascii():
        raise InvalidFieldError("address", "address_not_ascii", "Reply-To needs an ASCII address.")
    await enforce_rate_limit(context, CODES_PER_USER, str(user.id))
    await enforce_rate_limit(context, CODES_PER_RECIPIENT, address)
    code = generate_code()
    content = render_mail(
        "reply_address_code", user.language, code=code, lifetime_minutes=CODE_LIFETIME_MINUTES
    )
    await scope.session.merge(
        ReplyAddressChange(
            property_id=scope.property.id,
            address=address,
            code_digest=compute_code_digest(context, ReplyAddressChange, address, code),
            expires_at=scope.get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            mail_id=queue_mail(context, scope.session, address, content),
            is_undeliverable=False,
        )
    )


async def confirm_reply_address(scope: LockedScope, address: str, code: str) -> None:
    await enforce_rate_limit(scope.context, ATTEMPTS_PER_ADDRESS, address)
    change = await find_pending_change(scope)
    code_digest = compute_code_digest(scope.context, ReplyAddressChange, address, code)
    if change is None or change.code_digest != code_digest:
        raise InvalidFieldError(
            "emailCode", "invalid_email_code", "emailCode is incorrect, used or expired."
        )
    profile = await load_host_profile(scope)
    profile.reply_address = address
    scope.session.add(profile)
    await scope.session.delete(change)


async def record_code_outcome(
    _context: AppContext, session: AsyncSession, event: MailFinished
) -> None:
    if event.is_sent:
        return
    property_id = await session.scalar(
        update(ReplyAddressChange)
        .filter_by(mail_id=event.mail_id)
        .values(is_undeliverable=True)
        .returning(ReplyAddressChange.property_id)
    )
    if property_id:
        broadcast = PropertyBroadcast(property_id=property_id, origin_session_id=None)
        await send_broadcast(session, broadcast)
