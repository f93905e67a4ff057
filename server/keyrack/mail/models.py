from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.models import Record


class QueuedMail(Record):
    """A message in the outbox. The row is deleted when it is sent or its retries are exhausted."""

    __tablename__ = "queued_mail"

    recipient: Mapped[str]
    encrypted_subject: Mapped[bytes]
    encrypted_body: Mapped[bytes]
    attempt_count: Mapped[int]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
