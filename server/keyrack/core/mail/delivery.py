"""Sends the queued mail, with retries."""

import logging
from datetime import timedelta

from aiosmtplib import SMTPRecipientsRefused
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.context import AppContext
from keyrack.core.mail.outbox import QueuedMail
from keyrack.core.mail.smtp import send_mail

# The delay doubles after each failure, so the last attempt is about 23 hours after the first.
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_ATTEMPTS = 14

logger = logging.getLogger(__name__)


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
    await session.delete(mail)


def is_permanent_failure(error: Exception) -> bool:
    return isinstance(error, SMTPRecipientsRefused) and error.recipients[0].code >= 500
