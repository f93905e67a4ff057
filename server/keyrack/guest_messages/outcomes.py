"""Shows on a reservation's list whether its mail has left the outbox."""

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.context import AppContext
from keyrack.core.mail.delivery import MailFinished
from keyrack.models.guest_messages import GuestMessage, MessageStatus


async def record_mail_outcome(
    context: AppContext, session: AsyncSession, event: MailFinished
) -> None:
    await session.execute(
        update(GuestMessage)
        .filter_by(mail_id=event.mail_id, status=MessageStatus.SENDING)
        .values(status=MessageStatus.SENT if event.is_sent else MessageStatus.FAILED)
    )
