"""The queue of outgoing mail."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.context import AppContext
from keyrack.core.mail.rendering import MailContent
from keyrack.core.tables import Record


@dataclass(frozen=True)
class Attachment:
    """A PDF file."""

    file_name: str
    content: bytes


@dataclass(frozen=True)
class Author:
    """Someone on whose behalf the server sends a message."""

    name: str
    reply_address: str


class QueuedMail(Record):
    """A message in the outbox. The row is deleted when it is sent or its retries are exhausted."""

    __tablename__ = "queued_mail"

    recipient: Mapped[str]
    encrypted_subject: Mapped[bytes]
    encrypted_body: Mapped[bytes]
    author_name: Mapped[str | None]
    reply_address: Mapped[str | None]
    attachment_name: Mapped[str | None]
    encrypted_attachment: Mapped[bytes | None]
    attempt_count: Mapped[int]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)


def queue_mail(
    context: AppContext,
    session: AsyncSession,
    recipient: str,
    content: MailContent,
    *,
    author: Author | None = None,
    attachment: Attachment | None = None,
) -> UUID:
    """Add a message to the outbox, and return the `mail_id` that its MailFinished event will have.

    It is sent only if the transaction of `session` commits.
    """
    mail = QueuedMail(
        id=uuid4(),
        recipient=recipient,
        encrypted_subject=context.cipher.encrypt_text(content.subject),
        encrypted_body=context.cipher.encrypt_text(content.body),
        attempt_count=0,
        next_attempt_at=context.get_current_time(),
    )
    if author:
        mail.author_name, mail.reply_address = author.name, author.reply_address
    if attachment:
        mail.attachment_name = attachment.file_name
        mail.encrypted_attachment = context.cipher.encrypt_bytes(attachment.content)
    session.add(mail)
    return mail.id
