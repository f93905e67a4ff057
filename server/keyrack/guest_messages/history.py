"""The list of what was sent to a reservation's guest."""

from datetime import datetime
from uuid import UUID

from pydantic import Field
from sqlalchemy import select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.schemas import Schema
from keyrack.guest_messages.audience import load_group_members
from keyrack.models.guest_messages import GuestMessage, MessageKind, MessageMedium, MessageStatus
from keyrack.models.reservations import Reservation
from keyrack.models.users import User

MAX_LISTED_MESSAGE_COUNT = 100


class MessageResponse(Schema):
    id: UUID
    kind: MessageKind
    medium: MessageMedium
    status: MessageStatus
    recipient: str
    subject: str
    body: str
    attachment_name: str | None
    payer_reservation_id: UUID | None = Field(description="Set if it was for the whole group.")
    is_automatic: bool
    user_name: str | None = Field(description="Null if automatic, or if the account is deleted.")
    created_at: datetime


async def list_messages(scope: PropertyScope, reservation: Reservation) -> list[MessageResponse]:
    rows = await scope.session.execute(
        select(GuestMessage, User.display_name)
        .outerjoin(User)
        .where(GuestMessage.reservation_id == reservation.id)
        .order_by(GuestMessage.sequence_number.desc())
        .limit(MAX_LISTED_MESSAGE_COUNT)
    )
    payer, *_ = await load_group_members(scope, reservation)
    decrypt_text = scope.context.cipher.decrypt_text
    return [
        MessageResponse(
            id=message.id,
            kind=message.kind,
            medium=message.medium,
            status=message.status,
            recipient=decrypt_text(message.encrypted_recipient),
            subject=decrypt_text(message.encrypted_subject),
            body=decrypt_text(message.encrypted_body),
            attachment_name=message.attachment_name,
            payer_reservation_id=payer.id if message.is_for_group else None,
            is_automatic=message.is_automatic,
            user_name=user_name,
            created_at=message.created_at,
        )
        for message, user_name in rows
    ]
