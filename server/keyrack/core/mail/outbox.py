"""The queue of outgoing mail."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.context import AppContext
from keyrack.core.mail.rendering import MailContent
from keyrack.core.tables import Record


class QueuedMail(Record):
    """A message in the outbox. The row is deleted when it is sent or its retries are exhausted."""

    __tablename__ = "queued_mail"

    recipient: Mapped[str]
    encrypted_subject: Mapped[bytes]
    encrypted_body: Mapped[bytes]
    attempt_count: Mapped[int]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)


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
