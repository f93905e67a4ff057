"""Sends the queued mail, with retries."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from aiosmtplib import SMTPDataError, SMTPRecipientsRefused
from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.context import AppContext
from keyrack.core.mail.outbox import QueuedMail
from keyrack.core.mail.smtp import send_mail

# The delay doubles after each failure, so the last attempt is about 23 hours after the first.
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_ATTEMPTS = 14

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class MailFinished:
    """Event: the SMTP server has accepted a message, or no further attempt will be made."""

    mail_id: UUID
    is_sent: bool


async def send_queued_mail(context: AppContext) -> None:
    """Send each due message in its own transaction, so that a crash repeats at most one."""
    while True:
        async with context.session_factory.begin() as session:
            mail = await session.scalar(
                select(QueuedMail)
                .where(QueuedMail.next_attempt_at <= context.get_current_time())
                .order_by(QueuedMail.next_attempt_at)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if mail is None:
                return
            await attempt_delivery(context, session, mail)


async def attempt_delivery(context: AppContext, session: AsyncSession, mail: QueuedMail) -> None:
    mail.attempt_count += 1
    try:
        await send_mail(context, mail)
    # An uncaught exception would leave this message first in the queue and block the others.
    except Exception as error:
        # The error's message can quote the recipient's address.
        cause = f"{type(error).__name__}, SMTP code {getattr(error, 'code', None)}"
        logger.warning("Attempt %d to send mail %s failed: %s", mail.attempt_count, mail.id, cause)
        if mail.attempt_count < MAX_ATTEMPTS and not is_permanent_failure(error):
            retry_delay = FIRST_RETRY_DELAY * 2 ** (mail.attempt_count - 1)
            mail.next_attempt_at = context.get_current_time() + retry_delay
            return
        logger.error("Mail %s is undeliverable and was discarded.", mail.id)
        await finish_mail(context, session, mail, is_sent=False)
    else:
        await finish_mail(context, session, mail, is_sent=True)


async def finish_mail(
    context: AppContext, session: AsyncSession, mail: QueuedMail, *, is_sent: bool
) -> None:
    # After a lock timeout, the rollback would leave `mail` queued, and it would be sent again.
    await session.execute(text("SET LOCAL lock_timeout = 0"))
    await session.delete(mail)
    for handle_event in context.event_handlers[MailFinished]:
        await handle_event(context, session, MailFinished(mail.id, is_sent))


def is_permanent_failure(error: Exception) -> bool:
    if isinstance(error, SMTPRecipientsRefused):
        return error.recipients[0].code >= 500
    return isinstance(error, SMTPDataError) and error.code >= 500
