from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.context import AppContext
from keyrack.mail.models import QueuedMail
from keyrack.mail.rendering import MailContent


def queue_mail(
    context: AppContext, session: AsyncSession, recipient: str, content: MailContent
) -> None:
    """Add a message to the outbox. It is sent only if the transaction of `session` commits."""
    session.add(
        QueuedMail(
            recipient=recipient,
            encrypted_subject=context.cipher.encrypt_text(content.subject),
            encrypted_body=context.cipher.encrypt_text(content.body),
            attempt_count=0,
            next_attempt_at=context.get_current_time(),
        )
    )
