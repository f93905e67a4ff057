"""Change of a user's e-mail. Only the new mailbox learns whether it already has an account."""

from datetime import timedelta

from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError

from keyrack.accounts.access.caller import Caller, lock_account
from keyrack.accounts.users.mailed_codes import (
    CODE_LIFETIME_MINUTES,
    delete_mailed_codes,
    is_code_valid,
    issue_code,
)
from keyrack.accounts.users.profile import change_member_properties, require_current_password
from keyrack.accounts.users.schemas import EmailChangeRequest, EmailCodeRequest
from keyrack.core.errors import InvalidFieldError
from keyrack.core.mail.outbox import queue_mail
from keyrack.core.mail.rendering import render_mail
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit
from keyrack.models.users import EmailChange, User

EMAIL_CODES_PER_USER = RateLimit("email_codes_per_user", 5, timedelta(hours=1))
EMAIL_CODES_PER_RECIPIENT = RateLimit("email_codes_per_recipient", 5, timedelta(hours=1))
EMAIL_CODE_ATTEMPTS_PER_USER = RateLimit("email_code_attempts_per_user", 10, timedelta(hours=1))


async def send_email_code(caller: Caller, request: EmailCodeRequest) -> None:
    caller = await lock_account(caller)
    context, session, user = caller.context, caller.session, caller.user
    await require_current_password(caller, request.current_password)
    if request.new_email == user.email:
        raise InvalidFieldError("newEmail", "email_unchanged", "newEmail is the current email.")
    await enforce_rate_limit(context, EMAIL_CODES_PER_USER, str(user.id))
    await enforce_rate_limit(context, EMAIL_CODES_PER_RECIPIENT, request.new_email)

    # A taken address gets a code too, unsent: a previous code that stayed valid would reveal it.
    code = await issue_code(context, session, EmailChange, user, request.new_email)
    if await session.scalar(select(exists().where(User.email == request.new_email))):
        content = render_mail("email_taken", user.language)
    else:
        content = render_mail(
            "email_code", user.language, code=code, lifetime_minutes=CODE_LIFETIME_MINUTES
        )
    queue_mail(context, session, request.new_email, content)


async def change_email(caller: Caller, request: EmailChangeRequest) -> None:
    caller = await lock_account(caller)
    context, session, user = caller.context, caller.session, caller.user
    await enforce_rate_limit(context, EMAIL_CODE_ATTEMPTS_PER_USER, str(user.id))
    if not await is_code_valid(
        context, session, EmailChange, user, email=request.new_email, code=request.email_code
    ):
        raise InvalidFieldError(
            "emailCode", "invalid_email_code", "emailCode is incorrect, used or expired."
        )

    await change_member_properties(caller)
    await delete_mailed_codes(session, user)
    content = render_mail("email_changed", user.language, new_email=request.new_email)
    queue_mail(context, session, user.email, content)
    user.email = request.new_email
    try:
        await session.flush()
    except IntegrityError:
        raise InvalidFieldError(
            "newEmail", "email_taken", "A user has taken newEmail since the code was sent."
        ) from None
